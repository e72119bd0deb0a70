import { execFile } from 'node:child_process';
import { chown, mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { freePort } from './throwaway.ts';

export interface Cluster {
  /** As a user who may create databases and roles, but is no superuser, as on a managed service. */
  url: string;
  start(): Promise<void>;
  /** Ends every backend with no checkpoint, so the next start recovers from the log. */
  crash(): Promise<void>;
  remove(): Promise<void>;
}

const NOBODY = 65_534;
const exec = promisify(execFile);

/** A running PostgreSQL cluster on loopback, in a temporary folder. */
export async function throwawayPostgres(): Promise<Cluster> {
  const programs = (await exec('pg_config', ['--bindir'])).stdout.trim();
  const folder = await mkdtemp(join(tmpdir(), 'analyser-postgres-'));
  const port = await freePort();

  // PostgreSQL refuses to run as root.
  const identity = process.getuid?.() === 0 ? { uid: NOBODY, gid: NOBODY } : undefined;
  if (identity) await chown(folder, identity.uid, identity.gid);

  async function run(program: string, ...args: string[]): Promise<void> {
    await exec(join(programs, program), args, { ...identity, cwd: folder });
  }

  const cluster: Cluster = {
    url: `postgres://analyser@127.0.0.1:${port}/postgres`,
    start: () => run('pg_ctl', 'start', '--pgdata=data', '--log=log', `--options=-h 127.0.0.1 -p ${port} -k '' -N 300`),
    crash: () => run('pg_ctl', 'stop', '--pgdata=data', '--mode=immediate'),
    remove: () => cluster.crash().finally(() => rm(folder, { recursive: true })),
  };
  await run('initdb', '--pgdata=data', '--username=postgres', '--auth=trust', '--encoding=UTF8', '--no-locale', '--no-sync');
  await cluster.start();
  await run('createuser', '--host=127.0.0.1', `--port=${port}`, '--username=postgres', '--createdb', '--createrole', 'analyser');
  return cluster;
}
