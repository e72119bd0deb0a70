import { lte, sql } from 'drizzle-orm';
import type { Tx } from '../db/Database.ts';
import { prepared } from '../db/prepared.ts';
import { rateCounters } from '../db/tables/system.ts';
import { found } from './found.ts';

const hitQuery = prepared(tx => {
  const lapsed = lte(rateCounters.expiresAt, sql.placeholder('now'));
  return tx
    .insert(rateCounters)
    .values({ key: sql.placeholder('key'), hits: 1, expiresAt: sql.placeholder('windowEnd') })
    .onConflictDoUpdate({
      target: rateCounters.key,
      set: {
        hits: sql`case when ${lapsed} then 1 else ${rateCounters.hits} + 1 end`,
        expiresAt: sql`case when ${lapsed} then excluded.expires_at else ${rateCounters.expiresAt} end`,
      },
    })
    .returning();
});

/** Counts a hit in the key's window, or opens a new window that ends at `windowEnd`. */
export async function countHit(tx: Tx, key: string, now: Date, windowEnd: Date): Promise<{ hits: number; expiresAt: Date }> {
  const [counter] = await hitQuery(tx).execute({ key, now, windowEnd });
  return found(counter);
}

export async function deleteLapsedCounters(tx: Tx, now: Date): Promise<void> {
  await tx.delete(rateCounters).where(lte(rateCounters.expiresAt, now));
}
