import { mkdtemp, rename, rm } from 'node:fs/promises';
import { join } from 'node:path';
import { extract } from 'tar';
import { lockFolder } from '../db/lockFolder.ts';
import { StartupError } from '../StartupError.ts';
import { backupArguments } from './data/backupArguments.ts';
import { partsIn } from './data/dataFolder.ts';

/** Unpacks aside first, so that a damaged file leaves nothing for a server to start on. */
async function unpack(file: string, dataDir: string): Promise<void> {
  if (partsIn(dataDir).length) throw new StartupError(`${dataDir} already holds data. Move it away, or set DATA_DIR to another folder.`);
  const draft = await mkdtemp(join(dataDir, 'restoring-'));
  try {
    extract({ file, cwd: draft, strict: true, preserveOwner: false, sync: true });
    if (!partsIn(draft).includes('database')) throw new Error('it holds no database');
    for (const part of partsIn(draft)) await rename(join(draft, part), join(dataDir, part));
  } catch (error) {
    throw new StartupError(`${file} could not be restored (${(error as Error).message})`);
  } finally {
    await rm(draft, { recursive: true });
  }
}

export async function run(args: string[]): Promise<void> {
  const { file, config } = backupArguments('restore', args);
  const lock = await lockFolder(config.DATA_DIR);
  await unpack(file, config.DATA_DIR).finally(() => lock.close());
  process.stdout.write(`Restored ${file} to ${config.DATA_DIR}.\n`);
}
