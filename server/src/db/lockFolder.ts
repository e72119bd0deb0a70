import { mkdir, open, type FileHandle } from 'node:fs/promises';
import { join } from 'node:path';
import fileLocks from 'fs-native-extensions';
import { StartupError } from '../StartupError.ts';

/** Two processes on one folder lose rows with no error. The system frees this lock however its holder ends. */
export async function lockFolder(dataDir: string): Promise<FileHandle> {
  await mkdir(dataDir, { recursive: true, mode: 0o700 });
  const lock = await open(join(dataDir, 'database.lock'), 'a');
  if (fileLocks.tryLock(lock.fd)) return lock;
  await lock.close();
  throw new StartupError(`Another process is using ${dataDir}. Stop it first, or set DATA_DIR to another folder.`);
}
