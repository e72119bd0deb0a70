#!/usr/bin/env node
import { existsSync } from 'node:fs';
import { StartupError } from '../StartupError.ts';

interface Command {
  summary: string;
  /** Commands load lazily, so that `analyse` does not pay for the server's libraries. */
  load: () => Promise<{ run: (args: string[]) => Promise<void> }>;
}

const COMMANDS = new Map<string, Command>([
  ['serve', { summary: 'Serve the API and the web app', load: () => import('./serve.ts') }],
  ['analyse', { summary: 'Analyse an ad from a text file, or cases from standard input', load: () => import('./analyse.ts') }],
  ['compact', { summary: 'Finish pending deletions and erase their bytes from the data folder', load: () => import('./compact.ts') }],
  ['backup', { summary: 'Save the embedded database and its images to a file', load: () => import('./backup.ts') }],
  ['restore', { summary: 'Fill an empty data folder from a backup', load: () => import('./restore.ts') }],
  ['move', { summary: 'Copy the embedded data to the PostgreSQL database at DATABASE_URL', load: () => import('./move.ts') }],
]);

const USAGE = [
  'Usage: secondhand-ad-analyser COMMAND',
  ...[...COMMANDS].map(([name, { summary }]) => `  ${name.padEnd(10)}${summary}`),
].join('\n');

const isUsageError = (error: unknown): error is Error =>
  error instanceof Error && 'code' in error && String(error.code).startsWith('ERR_PARSE_ARGS');

const [name = '', ...args] = process.argv.slice(2);
try {
  if (existsSync('.env')) process.loadEnvFile();
  const command = await COMMANDS.get(name)?.load();
  if (command) await command.run(args);
  else if (name === '--help' || name === '-h') process.stdout.write(`${USAGE}\n`);
  else throw new StartupError(USAGE);
} catch (error) {
  if (!(error instanceof StartupError || isUsageError(error))) throw error;
  process.stderr.write(`${error.message}\n`);
  process.exitCode = 1;
}
