import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { StartupError } from '../../StartupError.ts';

/** The database comes last, so that a restored folder that has one is complete. */
const PARTS = ['media', 'database'] as const;

export const partsIn = (dataDir: string): (typeof PARTS)[number][] => PARTS.filter(part => existsSync(join(dataDir, part)));

/** Opening a mistyped folder would create an empty database there, and the command would seem to succeed. */
export function requireDatabaseIn(dataDir: string): void {
  if (!partsIn(dataDir).includes('database')) throw new StartupError(`DATA_DIR: there is no embedded database in ${dataDir}`);
}
