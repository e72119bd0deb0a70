import { and, eq } from 'drizzle-orm';
import type { Tx } from '../db/Database.ts';
import { purchases, spentReceipts, type PurchaseRow } from '../db/tables/credits.ts';
import { found } from './found.ts';

export type NewPurchase = typeof purchases.$inferInsert;

export async function findPurchase(tx: Tx, providerRef: string): Promise<PurchaseRow | undefined> {
  const [purchase] = await tx.select().from(purchases).where(eq(purchases.providerRef, providerRef));
  return purchase;
}

/** A purchase that is already known only changes status. */
export async function savePurchase(tx: Tx, purchase: NewPurchase): Promise<PurchaseRow> {
  const [saved] = await tx
    .insert(purchases)
    .values(purchase)
    .onConflictDoUpdate({ target: purchases.providerRef, set: { status: purchase.status } })
    .returning();
  return found(saved);
}

/** Undefined unless the purchase was paid until now. */
export async function markRefunded(tx: Tx, providerRef: string): Promise<PurchaseRow | undefined> {
  const [refunded] = await tx
    .update(purchases)
    .set({ status: 'refunded' })
    .where(and(eq(purchases.providerRef, providerRef), eq(purchases.status, 'paid')))
    .returning();
  return refunded;
}

/** True for the first caller only. A simultaneous one waits for that caller's commit. */
export async function spendReceipt(tx: Tx, hash: string): Promise<boolean> {
  const inserted = await tx.insert(spentReceipts).values({ hash }).onConflictDoNothing().returning();
  return inserted.length > 0;
}
