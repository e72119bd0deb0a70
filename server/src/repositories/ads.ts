import { adSchema, type Ad } from '@analyser/contract/schemas/ad';
import type { Category } from '@analyser/contract/schemas/enums';
import { and, desc, eq, sql } from 'drizzle-orm';
import type { Tx } from '../db/Database.ts';
import { ads, type AdRow } from '../db/tables/ads.ts';
import { found } from './found.ts';

export type ListedAd = Pick<AdRow, keyof Ad>;
export type HistoryPosition = Pick<AdRow, 'createdAt' | 'id'>;

const LISTED_COLUMNS = Object.fromEntries(adSchema.keyof().options.map(name => [name, ads[name]])) as Pick<typeof ads, keyof Ad>;

/** Undefined when the user already has this ad. */
export async function insertAd(tx: Tx, ad: typeof ads.$inferInsert): Promise<AdRow | undefined> {
  const [inserted] = await tx.insert(ads).values(ad).onConflictDoNothing().returning();
  return inserted;
}

export async function requireAdByLink(tx: Tx, linkHash: string): Promise<AdRow> {
  const [ad] = await tx.select().from(ads).where(eq(ads.linkHash, linkHash));
  return found(ad);
}

/** Whoever changes an ad, or its reports, ticks or entries, takes this lock first. */
export async function lockAd(tx: Tx, adId: string): Promise<AdRow> {
  const [ad] = await tx.select().from(ads).where(eq(ads.id, adId)).for('update');
  return found(ad);
}

/** Call it after any change to what Ad Detail shows, even with no column to set: caches watch the revision. */
export async function reviseAd(tx: Tx, adId: string, now: Date, changes: Partial<AdRow> = {}): Promise<void> {
  await tx
    .update(ads)
    .set({ ...changes, revision: sql`${ads.revision} + 1`, updatedAt: now })
    .where(eq(ads.id, adId));
}

export function listAds(
  tx: Tx,
  { category, after, limit }: { category?: Category; after?: HistoryPosition; limit: number }
): Promise<ListedAd[]> {
  return tx
    .select(LISTED_COLUMNS)
    .from(ads)
    .where(
      and(
        category && eq(ads.category, category),
        after && sql`(${ads.createdAt}, ${ads.id}) < (${after.createdAt.toISOString()}::timestamptz, ${after.id}::uuid)`
      )
    )
    .orderBy(desc(ads.createdAt), desc(ads.id))
    .limit(limit);
}

export async function deleteAd(tx: Tx, adId: string): Promise<void> {
  await tx.delete(ads).where(eq(ads.id, adId));
}
