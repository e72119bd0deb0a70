import { adSchema, type Ad } from '@analyser/contract/schemas/ad';
import type { Category } from '@analyser/contract/schemas/enums';
import { and, desc, eq, sql, type SQL } from 'drizzle-orm';
import type { Tx } from '../db/Database.ts';
import { prepared } from '../db/prepared.ts';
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

const lockQuery = prepared(tx =>
  tx
    .select()
    .from(ads)
    .where(eq(ads.id, sql.placeholder('adId')))
    .for('update')
);

/** Whoever changes an ad, or its reports, ticks or entries, takes this lock first. */
export async function lockAd(tx: Tx, adId: string): Promise<AdRow> {
  const [ad] = await lockQuery(tx).execute({ adId });
  return found(ad);
}

/** Call it after any change to what Ad Detail shows, even with no column to set: caches watch the revision. */
export async function reviseAd(tx: Tx, adId: string, now: Date, changes: Partial<AdRow> = {}): Promise<void> {
  await tx
    .update(ads)
    .set({ ...changes, revision: sql`${ads.revision} + 1`, updatedAt: now })
    .where(eq(ads.id, adId));
}

const TOP_OF_HISTORY = { createdAt: 'infinity', id: '00000000-0000-0000-0000-000000000000' };

function historyQuery(filter?: SQL): (tx: Tx) => { execute(values: Record<string, unknown>): Promise<ListedAd[]> } {
  const isOlder = sql`(${ads.createdAt}, ${ads.id}) < (${sql.placeholder('createdAt')}::timestamptz, ${sql.placeholder('id')}::uuid)`;
  return prepared(tx =>
    tx
      .select(LISTED_COLUMNS)
      .from(ads)
      .where(and(filter, isOlder))
      .orderBy(desc(ads.createdAt), desc(ads.id))
      .limit(sql.placeholder('limit'))
  );
}

const wholeHistory = historyQuery();
const categoryHistory = historyQuery(eq(ads.category, sql.placeholder('category')));

export function listAds(
  tx: Tx,
  { category, after, limit }: { category?: Category; after?: HistoryPosition; limit: number }
): Promise<ListedAd[]> {
  return (category ? categoryHistory : wholeHistory)(tx).execute({ category, limit, ...(after ?? TOP_OF_HISTORY) });
}

export async function deleteAd(tx: Tx, adId: string): Promise<void> {
  await tx.delete(ads).where(eq(ads.id, adId));
}
