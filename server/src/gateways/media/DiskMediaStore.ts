import { mkdir, readdir, readFile, rm, stat, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import type { MediaStore, StoredFile } from './MediaStore.ts';

/** Any file or folder can be erased by another job while this one looks at it. */
function unlessMissing<Result>(reading: Promise<Result>): Promise<Result | null> {
  return reading.catch((error: NodeJS.ErrnoException) => {
    if (error.code === 'ENOENT') return null;
    throw error;
  });
}

export class DiskMediaStore implements MediaStore {
  constructor(private readonly root: string) {}

  async put(key: string, jpeg: Buffer): Promise<void> {
    const path = join(this.root, key);
    await mkdir(dirname(path), { recursive: true, mode: 0o700 });
    await writeFile(path, jpeg, { mode: 0o600, flush: true });
  }

  get(key: string): Promise<Buffer | null> {
    return unlessMissing(readFile(join(this.root, key)));
  }

  async remove(keys: string[]): Promise<void> {
    await Promise.all(keys.map(key => rm(join(this.root, key), { force: true })));
  }

  removeFolder(folder: string): Promise<void> {
    return rm(join(this.root, folder), { recursive: true, force: true });
  }

  async *list(): AsyncIterable<StoredFile[]> {
    for (const folder of await this.namesIn('.')) {
      const files: StoredFile[] = [];
      for (const name of await this.namesIn(folder)) {
        const stats = await unlessMissing(stat(join(this.root, folder, name)));
        if (stats) files.push({ key: `${folder}/${name}`, storedAt: stats.mtime });
      }
      yield files;
    }
  }

  /** File managers leave hidden files in any folder that they show. */
  private async namesIn(folder: string): Promise<string[]> {
    const names = await unlessMissing(readdir(join(this.root, folder)));
    return names?.filter(name => !name.startsWith('.')) ?? [];
  }
}
