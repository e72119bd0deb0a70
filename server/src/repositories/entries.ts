import type { EntryInput } from '@analyser/analysis/types/passage';
import { and, eq, inArray, isNull } from 'drizzle-orm';
import type { Tx } from '../db/Database.ts';
import { mediaFiles, sellerEntries } from '../db/tables/ads.ts';
import { found } from './found.ts';

export async function insertEntry(tx: Tx, entry: typeof sellerEntries.$inferInsert): Promise<void> {
  await tx.insert(sellerEntries).values(entry);
}

export async function listEntryIds(tx: Tx, adId: string): Promise<string[]> {
  const entries = await tx
    .select({ id: sellerEntries.id })
    .from(sellerEntries)
    .where(eq(sellerEntries.adId, adId))
    .orderBy(sellerEntries.sequence);
  return entries.map(entry => entry.id);
}

/** Oldest first, each with the text that was read from its images. */
export async function listEntryInputs(tx: Tx, entryIds: string[]): Promise<EntryInput[]> {
  if (!entryIds.length) return [];
  const rows = await tx
    .select({ id: sellerEntries.id, text: sellerEntries.text, image: mediaFiles.readText })
    .from(sellerEntries)
    .leftJoin(mediaFiles, eq(mediaFiles.sellerEntryId, sellerEntries.id))
    .where(inArray(sellerEntries.id, entryIds))
    .orderBy(sellerEntries.sequence, mediaFiles.position);

  const entries = new Map(rows.map(({ id, text }): [string, EntryInput] => [id, { id, text, images: [] }]));
  for (const { id, image } of rows) if (image) entries.get(id)?.images.push(image);
  return [...entries.values()];
}

/** An entry remembers the first version that used it. */
export async function markEntriesUsed(tx: Tx, entryIds: string[], version: number): Promise<void> {
  if (!entryIds.length) return;
  await tx
    .update(sellerEntries)
    .set({ usedInReportVersion: version })
    .where(and(inArray(sellerEntries.id, entryIds), isNull(sellerEntries.usedInReportVersion)));
}

/** Returns the id as reports spell it, since a request may write it in capitals. */
export async function deleteEntry(tx: Tx, adId: string, entryId: string): Promise<string> {
  const [deleted] = await tx
    .delete(sellerEntries)
    .where(and(eq(sellerEntries.id, entryId), eq(sellerEntries.adId, adId)))
    .returning({ id: sellerEntries.id });
  return found(deleted).id;
}
