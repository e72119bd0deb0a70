import { createWriteStream, existsSync } from 'node:fs';
import { rename, rm } from 'node:fs/promises';
import { pipeline } from 'node:stream/promises';
import { create as createArchive } from 'tar';
import { lockFolder } from '../db/lockFolder.ts';
import { StartupError } from '../StartupError.ts';
import { wire } from '../wiring.ts';
import { backupArguments } from './data/backupArguments.ts';
import { partsIn, requireDatabaseIn } from './data/dataFolder.ts';

/** The file gets its name only once it is whole. */
async function writeArchive(dataDir: string, file: string): Promise<void> {
  const draft = `${file}.partial`;
  try {
    const archive = createArchive({ cwd: dataDir, gzip: true, follow: true, strict: true }, partsIn(dataDir));
    await pipeline(archive, createWriteStream(draft, { mode: 0o600, flush: true }));
    await rename(draft, file);
  } catch (error) {
    if (existsSync(draft)) await rm(draft);
    throw new StartupError(`The backup could not be written (${(error as Error).message})`);
  }
}

export async function run(args: string[]): Promise<void> {
  const { file, config } = backupArguments('backup', args);
  if (existsSync(file)) throw new StartupError(`${file} already exists. Choose another name.`);
  requireDatabaseIn(config.DATA_DIR);

  // Otherwise the backup would keep the bytes of what users have already deleted.
  const { services, close } = await wire(process.env);
  await services.upkeep.compactNow().finally(close);

  const lock = await lockFolder(config.DATA_DIR);
  await writeArchive(config.DATA_DIR, file).finally(() => lock.close());
  process.stdout.write(`Saved ${config.DATA_DIR} to ${file}${config.S3_BUCKET ? ', without the images in S3' : ''}.\n`);
}
