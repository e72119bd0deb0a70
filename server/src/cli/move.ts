import { parseArgs } from 'node:util';
import { loadConfig } from '../config.ts';
import { copyRows } from '../db/copyRows.ts';
import type { MediaStore } from '../gateways/media/MediaStore.ts';
import { countUsers } from '../repositories/users.ts';
import { StartupError } from '../StartupError.ts';
import { mediaRootOf, wire, type Backend } from '../wiring.ts';
import { partsIn, requireDatabaseIn } from './data/dataFolder.ts';

async function copyImages(source: MediaStore, target: MediaStore): Promise<void> {
  for await (const files of source.list()) {
    for (const { key } of files) {
      const jpeg = await source.get(key);
      if (jpeg) await target.put(key, jpeg);
    }
  }
}

/** Images go first, then rows and jobs in one transaction, so a copy that is cut short can be run again. */
async function copy(source: Backend, target: Backend): Promise<void> {
  await copyImages(source.gateways.media, target.gateways.media);
  await source.database.asSystem(from =>
    target.database.asSystem(async to => {
      await copyRows(from, to);
      for (const { name, data } of await source.queue.unfinished(from)) await target.queue.send(to, name, data);
    })
  );
}

async function move(source: Backend, target: Backend): Promise<void> {
  if (await target.database.systemStatement(countUsers)) throw new StartupError('DATABASE_URL: this database already holds accounts.');
  await copy(source, target).catch((err: unknown) => {
    // A failed query quotes its rows, which the logger leaves out.
    target.logger.error({ err }, 'move failed');
    throw new StartupError('The move failed, and no account was copied. It can be run again.');
  });
  const images = `${source.config.S3_BUCKET ?? `${source.config.DATA_DIR}/media`}/${await mediaRootOf(source)}`;
  process.stdout.write(
    `Accounts copied to PostgreSQL: ${await target.database.systemStatement(countUsers)}.\n` +
      `Deletions no longer reach the old copy. Once the server runs well, remove:\n  ${source.config.DATA_DIR}/database\n  ${images}\n`
  );
}

export async function run(args: string[]): Promise<void> {
  parseArgs({ args });
  const { DATA_DIR, DATABASE_URL } = loadConfig(process.env);
  if (!DATABASE_URL) throw new StartupError('DATABASE_URL: set it to the empty PostgreSQL database to move to.');
  requireDatabaseIn(DATA_DIR);

  // With images on disk, any S3 settings are those of their new home.
  const oldImages = partsIn(DATA_DIR).includes('media') ? { S3_BUCKET: '', S3_ENDPOINT: '' } : {};
  const source = await wire({ ...process.env, ...oldImages, DATABASE_URL: '', ROLE: 'all' });
  try {
    const target = await wire(process.env);
    await move(source, target).finally(target.close);
  } finally {
    await source.close();
  }
}
