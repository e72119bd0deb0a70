import { ApiError } from '@analyser/contract/schemas/errors';
import { and, eq, inArray, isNull, lt } from 'drizzle-orm';
import type { Tx } from '../db/Database.ts';
import { mediaFiles, type MediaRow } from '../db/tables/ads.ts';
import { found } from './found.ts';

const KEY = { storageKey: mediaFiles.storageKey };
const IS_UNATTACHED = isNull(mediaFiles.adId);

const keysOf = (rows: { storageKey: string }[]): string[] => rows.map(row => row.storageKey);

export async function insertImage(tx: Tx, image: typeof mediaFiles.$inferInsert): Promise<MediaRow> {
  const [inserted] = await tx.insert(mediaFiles).values(image).returning();
  return found(inserted);
}

export async function requireImage(tx: Tx, imageId: string): Promise<MediaRow> {
  const [image] = await tx.select().from(mediaFiles).where(eq(mediaFiles.id, imageId));
  return found(image);
}

/** An upload is taken once, so that deleting one ad or entry never takes an image from another. */
export async function attachImages(tx: Tx, imageIds: string[], parent: { adId: string; sellerEntryId?: string }): Promise<void> {
  for (const [position, imageId] of [...new Set(imageIds)].entries()) {
    const attached = await tx
      .update(mediaFiles)
      .set({ ...parent, position })
      .where(and(eq(mediaFiles.id, imageId), IS_UNATTACHED))
      .returning(KEY);
    if (!attached.length) throw new ApiError('not_found', { message: 'An image has expired or is already in use. Upload it again.' });
  }
}

export function listAdImages(tx: Tx, adId: string): Promise<Pick<MediaRow, 'storageKey' | 'sellerEntryId'>[]> {
  return tx
    .select({ ...KEY, sellerEntryId: mediaFiles.sellerEntryId })
    .from(mediaFiles)
    .where(eq(mediaFiles.adId, adId))
    .orderBy(mediaFiles.createdAt);
}

export async function listStorageKeys(tx: Tx, parent: 'adId' | 'sellerEntryId', parentId: string): Promise<string[]> {
  return keysOf(await tx.select(KEY).from(mediaFiles).where(eq(mediaFiles[parent], parentId)));
}

export async function listKnownKeys(tx: Tx, storageKeys: string[]): Promise<string[]> {
  return keysOf(await tx.select(KEY).from(mediaFiles).where(inArray(mediaFiles.storageKey, storageKeys)));
}

export async function deleteUpload(tx: Tx, imageId: string): Promise<string> {
  const [deleted] = await tx
    .delete(mediaFiles)
    .where(and(eq(mediaFiles.id, imageId), IS_UNATTACHED))
    .returning(KEY);
  return found(deleted).storageKey;
}

export async function deleteUploadsBefore(tx: Tx, cutoff: Date): Promise<string[]> {
  return keysOf(
    await tx
      .delete(mediaFiles)
      .where(and(IS_UNATTACHED, lt(mediaFiles.createdAt, cutoff)))
      .returning(KEY)
  );
}
