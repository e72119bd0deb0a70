// Runs a command beside a throwaway PostgreSQL cluster on loopback, whose address it gets as TEST_POSTGRES_URL.
import { execFileSync } from 'node:child_process';
import { chownSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { freePort, runGivenCommand } from './throwaway.ts';

const NOBODY = 65_534;

const programs = execFileSync('pg_config', ['--bindir'], { encoding: 'utf8' }).trim();
const folder = mkdtempSync(join(tmpdir(), 'analyser-postgres-'));
const port = await freePort();

// PostgreSQL refuses to run as root.
const identity = process.getuid?.() === 0 ? { uid: NOBODY, gid: NOBODY } : undefined;
if (identity) chownSync(folder, identity.uid, identity.gid);

function run(program: string, ...args: string[]): void {
  execFileSync(join(programs, program), args, { ...identity, cwd: folder, stdio: ['ignore', 'ignore', 'inherit'] });
}

run('initdb', '--pgdata=data', '--username=postgres', '--auth=trust', '--encoding=UTF8', '--no-locale', '--no-sync');
run('pg_ctl', 'start', '--pgdata=data', '--log=log', `--options=-h 127.0.0.1 -p ${port} -k '' -N 300`);
try {
  // Not a superuser, as on a managed service.
  run('createuser', '--host=127.0.0.1', `--port=${port}`, '--username=postgres', '--createdb', '--createrole', 'analyser');
  await runGivenCommand({ TEST_POSTGRES_URL: `postgres://analyser@127.0.0.1:${port}/postgres` });
} finally {
  run('pg_ctl', 'stop', '--pgdata=data', '--mode=immediate');
  rmSync(folder, { recursive: true });
}
