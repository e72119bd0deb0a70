import { sql } from 'drizzle-orm';
import { prepareWebApp } from '../../src/cli/serve/prepareWebApp.ts';
import { createLogger } from '../../src/logger.ts';
import { listen } from '../../src/main.ts';
import { wire } from '../../src/wiring.ts';
import { connect, eventually, signIn } from './buyer.ts';
import { newStorage } from './storage.ts';

/**
 * The real server, in this process, on a free loopback port and a database of its own.
 * Give it a `storage` to restart it, or to run two on one database.
 */
export async function startServer(env = {}, { storage = undefined, clockAheadMs = 0 } = {}) {
  const ownStorage = storage ? null : await newStorage();
  const logs = [];
  const backend = await wire(
    { ...(storage ?? ownStorage).env, ...env },
    { clock: () => new Date(Date.now() + clockAheadMs), logger: createLogger('info', { write: line => logs.push(line) }) }
  );
  const running = await listen(backend, await prepareWebApp(backend.config));
  const url = `http://localhost:${running.port}`;
  return {
    url,
    backend,
    logs,
    /** The API with no token. */
    api: connect(url, null),
    signIn: options => signIn(url, options),
    /** Runs SQL with no row-level security, as a template tag. */
    query: async (strings, ...values) => (await backend.database.systemStatement(tx => tx.execute(sql(strings, ...values)))).rows,
    jobsDone() {
      return eventually(async () => !(await this.query`select from pgboss.job where state < 'completed'`).length);
    },
    advanceClock: ms => (clockAheadMs += ms),
    async stop() {
      await running.stop();
      await ownStorage?.remove();
    },
  };
}

/** Starts a server, does something with it and stops it. */
export async function withServer(env, options, use) {
  const server = await startServer(env, options);
  return use(server).finally(server.stop);
}

/** A server for the enclosing file or `describe`. `env` may be a function, for settings that an earlier hook provides. */
export function useServer(env = {}) {
  const server = {};
  beforeAll(async () => Object.assign(server, await startServer(typeof env === 'function' ? env() : env)));
  afterAll(() => server.stop?.());
  return server;
}
