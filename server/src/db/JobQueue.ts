import { sql } from 'drizzle-orm';
import { fromDrizzle, PgBoss, type Queue } from 'pg-boss';
import type { Logger } from 'pino';
import type { DatabaseEngine, Tx } from './Database.ts';
import { RESTRICTED_ROLE } from './tables/columns.ts';

export interface ReportRef {
  userId: string;
  adId: string;
  reportId: string;
}

/** What deleted rows leave behind: their files and, for a whole ad, the records of its jobs. */
export interface Remains {
  userId: string;
  storageKeys: string[];
  adId?: string;
}

/** Jobs carry ids and nothing else. */
interface Jobs {
  analyse: ReportRef;
  /** Apart from `analyse`, so that a slow site never holds up pasted text. */
  'fetch-and-analyse': ReportRef;
  erase: Remains;
  purge: { userId: string };
  upkeep: Record<string, never>;
  'consume-purchase': { userId: string; purchaseToken: string };
  'collect-refunds': Record<string, never>;
}

type JobName = keyof Jobs;

/** Workers never wait for one another, but each new job makes every one of them query the queue. A batch starts and ends together. */
interface Pace {
  workers?: number;
  batchSize?: number;
}

interface UnfinishedJob {
  name: JobName;
  data: Jobs[JobName];
}

/** A job whose worker misses its heartbeats runs again, so every handler is safe to repeat. */
const PROMPT = { notify: true, heartbeatSeconds: 10, retryLimit: 5, retryDelay: 1, deleteAfterSeconds: 600 };
const PERSISTENT = { ...PROMPT, retryLimit: 50, retryBackoff: true, retryDelayMax: 3600 };
const PERIODIC = { notify: true, policy: 'short', retryLimit: 0, deleteAfterSeconds: 600 };

const QUEUES: Record<JobName, Omit<Queue, 'name'>> = {
  analyse: PROMPT,
  'fetch-and-analyse': PROMPT,
  erase: PERSISTENT,
  purge: PERSISTENT,
  'consume-purchase': PERSISTENT,
  'collect-refunds': PERIODIC,
  upkeep: PERIODIC,
};

/** Enough to add a job inside a user's transaction, and not to read anyone's. */
const SENDER_GRANTS = ['usage on schema pgboss', 'select on pgboss.queue', 'insert, select (id, start_after) on pgboss.job_common'];

const RECOVERY_SECONDS = 5;
const STOP_TIMEOUT_MS = 15_000;

export class JobQueue {
  private constructor(
    private readonly boss: PgBoss,
    private readonly logger: Logger
  ) {}

  static async open(database: DatabaseEngine, logger: Logger): Promise<JobQueue> {
    const boss = new PgBoss({
      ...database.queueConnection,
      useListenNotify: true,
      superviseIntervalSeconds: RECOVERY_SECONDS,
      monitorIntervalSeconds: RECOVERY_SECONDS,
      maintenanceIntervalSeconds: 600,
    });
    boss.on('error', err => logger.error({ err }, 'job queue error'));
    await database.exclusively(async () => {
      await boss.start();
      for (const [name, options] of Object.entries(QUEUES)) await boss.createQueue(name, options);
      for (const grant of SENDER_GRANTS) await database.systemStatement(tx => tx.execute(`grant ${grant} to ${RESTRICTED_ROLE}`));
    });
    return new JobQueue(boss, logger);
  }

  /** The job exists only if the transaction commits. */
  async send<Name extends JobName>(tx: Tx, name: Name, job: Jobs[Name]): Promise<void> {
    await this.boss.send(name, job, { db: fromDrizzle(tx, sql) });
  }

  async schedule(name: JobName, cron: string): Promise<void> {
    await this.boss.schedule(name, cron);
  }

  async work<Name extends JobName>(
    name: Name,
    { workers = 1, batchSize = 1 }: Pace,
    handle: (job: Jobs[Name]) => Promise<void>
  ): Promise<void> {
    const options = { localConcurrency: workers, batchSize, burstWhenBatchFull: true, notifyPollingIntervalSeconds: RECOVERY_SECONDS };
    await this.boss.work<Jobs[Name]>(name, options, async jobs => {
      try {
        await Promise.all(jobs.map(job => handle(job.data)));
      } catch (err) {
        this.logger.error({ err, job: name }, 'job failed');
        // pg-boss stores what is thrown, and the real error may quote a user's text.
        throw new Error('See the log');
      }
    });
  }

  /** Removes the record of every job about this user or ad, whatever its state. */
  async forget(tx: Tx, subject: { userId: string } | { adId: string }): Promise<void> {
    await tx.execute(sql`delete from pgboss.job where data @> ${JSON.stringify(subject)}::text::jsonb`);
  }

  /** Every job that is waiting, or was running when its process ended. */
  async unfinished(tx: Tx): Promise<UnfinishedJob[]> {
    const { rows } = await tx.execute(sql`select name, data from pgboss.job where state < 'completed' order by created_on`);
    return (rows as UnfinishedJob[]).filter(({ name }) => name in QUEUES);
  }

  /** Lets running jobs finish first. */
  close(): Promise<void> {
    return this.boss.stop({ timeout: STOP_TIMEOUT_MS });
  }
}
