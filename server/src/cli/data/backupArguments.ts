import { parseArgs } from 'node:util';
import { loadConfig, type Config } from '../../config.ts';
import { StartupError } from '../../StartupError.ts';
import { typedPath } from '../typedPath.ts';

export function backupArguments(command: 'backup' | 'restore', args: string[]): { file: string; config: Config } {
  const [file, ...surplus] = parseArgs({ args, allowPositionals: true }).positionals;
  if (!file || surplus.length) throw new StartupError(`Usage: ${command} FILE.tgz`);
  const config = loadConfig(process.env);
  if (config.DATABASE_URL)
    throw new StartupError(`DATABASE_URL is set, and ${command} is for the embedded database. Use PostgreSQL's own tools.`);
  return { file: typedPath(file), config };
}
