import { hash } from 'node:crypto';
import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import pg from 'pg';
import type { ConstructorOptions } from 'pg-boss';
import type { Logger } from 'pino';
import { PATHS } from '../paths.ts';
import { StartupError } from '../StartupError.ts';
import { restrictTo, type DatabaseEngine, type Tx, type Work } from './Database.ts';
import { DRIZZLE_OPTIONS } from './schema.ts';

const CONNECT_TIMEOUT_MS = 15_000;
const QUEUE_POOL_SIZE = 4;

/** A list of ids makes a new statement for each length, so the long ones are not kept. */
const KEPT_UP_TO_PARAMETERS = 200;

/** Planning under the policies costs more than running most statements. PostgreSQL keeps the plan of one that has a name. */
function keepingPlans(connection: pg.Pool | pg.PoolClient): pg.PoolClient {
  const query = (statement: pg.QueryConfig, values: unknown[]): Promise<pg.QueryResult> => {
    const isKept = values.length > 0 && values.length <= KEPT_UP_TO_PARAMETERS;
    return connection.query({ ...statement, name: isKept ? hash('sha1', statement.text) : undefined }, values);
  };
  return { query } as pg.PoolClient;
}

export class PostgresDatabase implements DatabaseEngine {
  readonly queueConnection: ConstructorOptions;
  private readonly pool: pg.Pool;
  private readonly sessions = new WeakMap<pg.Pool | pg.PoolClient, Tx>();

  private constructor(connectionString: string, poolSize: number, logger: Logger) {
    this.queueConnection = { connectionString, max: QUEUE_POOL_SIZE };
    this.pool = new pg.Pool({ connectionString, max: poolSize, connectionTimeoutMillis: CONNECT_TIMEOUT_MS });
    // A lost connection emits on its client, and on the pool too if it was idle. Unheard, either would end the process.
    this.pool.on('connect', client => client.on('error', err => logger.warn({ err }, 'database connection lost')));
    this.pool.on('error', () => undefined);
  }

  static async open(connectionString: string, poolSize: number, logger: Logger): Promise<PostgresDatabase> {
    const database = new PostgresDatabase(connectionString, poolSize, logger);
    await database.pool.query('select 1').catch((error: NodeJS.ErrnoException) => {
      throw new StartupError(`DATABASE_URL: could not connect (${error.message || error.code})`);
    });
    await database.exclusively(() => migrate(drizzle(database.pool), { migrationsFolder: PATHS.migrations }));
    return database;
  }

  asUser<Result>(userId: string, work: Work<Result>): Promise<Result> {
    return this.transaction(`begin; ${restrictTo(userId)}`, work);
  }

  asSystem<Result>(work: Work<Result>): Promise<Result> {
    return this.transaction('begin', work);
  }

  systemStatement<Result>(work: Work<Result>): Promise<Result> {
    return work(this.sessionOn(this.pool));
  }

  async exclusively(setUp: () => Promise<void>): Promise<void> {
    const client = await this.pool.connect();
    try {
      await client.query(`select pg_advisory_lock(hashtext('set-up'))`);
      await setUp();
    } finally {
      // Closing the connection frees the lock.
      client.release(true);
    }
  }

  /** Autovacuum does it. */
  async vacuum(): Promise<void> {}

  /** The files are the operator's: see docs/privacy.md. */
  async compact(): Promise<void> {}

  close(): Promise<void> {
    return this.pool.end();
  }

  /** Drizzle's own takes a round trip more, and never releases a connection whose `begin` fails. */
  private async transaction<Result>(opening: string, work: Work<Result>): Promise<Result> {
    const client = await this.pool.connect();
    let broken = false;
    try {
      await client.query(opening);
      const result = await work(this.sessionOn(client));
      await client.query('commit');
      return result;
    } catch (error) {
      await client.query('rollback').catch(() => (broken = true));
      throw error;
    } finally {
      client.release(broken);
    }
  }

  private sessionOn(connection: pg.Pool | pg.PoolClient): Tx {
    const session = this.sessions.get(connection) ?? drizzle({ client: keepingPlans(connection), ...DRIZZLE_OPTIONS });
    this.sessions.set(connection, session);
    return session;
  }
}
