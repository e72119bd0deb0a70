import { randomUUID } from 'node:crypto';
import { describeImage } from '@analyser/analysis/reading/describeImage';
import type { StoredImage } from '@analyser/contract/schemas/entry';
import { cleanImage } from '../../gateways/images/cleanImage.ts';
import type { ImageReader } from '../../gateways/images/ImageReader.ts';
import type { MediaStore } from '../../gateways/media/MediaStore.ts';
import { found } from '../../repositories/found.ts';
import { deleteUpload, insertImage, requireImage } from '../../repositories/images.ts';
import { requireUser } from '../../repositories/users.ts';
import type { Platform } from '../Platform.ts';
import { storable } from '../storable.ts';
import { presentImage } from './presentImage.ts';
import type { UrlSigner } from './UrlSigner.ts';

export class ImageService {
  constructor(
    private readonly platform: Platform,
    private readonly store: MediaStore,
    private readonly reader: ImageReader,
    private readonly signer: UrlSigner
  ) {}

  /** The file is stored before its row, so a crash leaves at worst an orphan for the sweep, never a row without a file. */
  async upload(ownerId: string, bytes: Buffer): Promise<StoredImage> {
    const { jpeg, width, height } = await cleanImage(bytes);
    const readText = await this.reader.read(jpeg);
    const id = randomUUID();
    const storageKey = `${ownerId}/${id}.jpg`;
    const image = storable({ id, ownerId, storageKey, width, height, bytes: jpeg.length, readText, reading: describeImage(readText) });

    await this.store.put(storageKey, jpeg);
    try {
      return await this.platform.database.asUser(ownerId, async tx => {
        await requireUser(tx, ownerId);
        return presentImage(await insertImage(tx, { ...image, createdAt: this.platform.clock() }), this.signer);
      });
    } catch (error) {
      // The account may have been purged while the image was being read.
      await this.store.remove([storageKey]);
      throw error;
    }
  }

  get(userId: string, imageId: string): Promise<StoredImage> {
    return this.platform.database.asUser(userId, async tx => presentImage(await requireImage(tx, imageId), this.signer));
  }

  async download(userId: string, imageId: string): Promise<Buffer> {
    const image = await this.platform.database.asUser(userId, tx => requireImage(tx, imageId));
    return found(await this.store.get(image.storageKey));
  }

  discard(userId: string, imageId: string): Promise<void> {
    const { database, queue } = this.platform;
    return database.asUser(userId, async tx => queue.send(tx, 'erase', { userId, storageKeys: [await deleteUpload(tx, imageId)] }));
  }
}
