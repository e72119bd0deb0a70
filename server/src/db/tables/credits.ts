import { sql } from 'drizzle-orm';
import { bigint, index, integer, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { ownerId } from './accounts.ts';
import { instant, ownerOnly, primaryId } from './columns.ts';
import { ledgerReason, purchaseStatus, store } from './enums.ts';

export const creditLedger = pgTable(
  'credit_ledger',
  {
    id: primaryId(),
    userId: ownerId(),
    sequence: bigint({ mode: 'number' }).generatedByDefaultAsIdentity(),
    delta: integer().notNull(),
    reason: ledgerReason().notNull(),
    /** Null once the report is deleted. Drizzle cannot express that key, so the guards migration adds it. */
    reportId: uuid(),
    createdAt: instant().notNull(),
  },
  table => [
    index('credit_ledger_by_user').on(table.userId, table.sequence),
    uniqueIndex('credit_ledger_once_per_report')
      .on(table.reportId, table.reason)
      .where(sql`report_id is not null`),
    ownerOnly(table.userId),
  ]
);

export const purchases = pgTable(
  'purchases',
  {
    id: primaryId(),
    userId: ownerId(),
    store: store().notNull(),
    /** A hash of the store's id for the purchase. */
    providerRef: text().notNull().unique('purchases_provider_ref'),
    packSize: integer().notNull(),
    amountCents: integer().notNull(),
    currency: text().notNull(),
    status: purchaseStatus().notNull(),
    createdAt: instant().notNull(),
  },
  table => [index('purchases_by_user').on(table.userId), ownerOnly(table.userId)]
);

/** Outlives the account, so that a receipt is never spent twice. It has no date or owner that could link it to anyone. */
export const spentReceipts = pgTable('spent_receipts', { hash: text().primaryKey() });

export type LedgerRow = typeof creditLedger.$inferSelect;
export type PurchaseRow = typeof purchases.$inferSelect;
