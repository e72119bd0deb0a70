import type { AdFields } from '@analyser/analysis/types/ad';
import type { ImageText } from '@analyser/analysis/types/image';
import type { ImageReading } from '@analyser/contract/schemas/entry';
import type { Category } from '@analyser/contract/schemas/enums';
import { bigint, index, integer, jsonb, pgTable, primaryKey, text, unique, uuid } from 'drizzle-orm/pg-core';
import { ownerId } from './accounts.ts';
import { instant, ownedParent, ownerOnly, primaryId } from './columns.ts';
import { adState, buyingMethod, category, fetchStatus, marketplace, reportStatus, verdict } from './enums.ts';

/** What the buyer typed, which wins over whatever is read. */
export interface Corrections {
  title?: string;
  askedPriceCents?: number | null;
  category?: Category;
}

type SiteDetails = Omit<AdFields, 'title' | 'askedPriceCents' | 'currency' | 'description' | 'sellerName' | 'photosCount' | 'state'>;

export const ads = pgTable(
  'ads',
  {
    id: primaryId(),
    userId: ownerId(),
    url: text().notNull(),
    /** The same for every link to one ad. A hash, since a link can be too long to index. */
    linkHash: text().notNull(),
    marketplace: marketplace().notNull(),
    externalId: text(),
    title: text(),
    askedPriceCents: integer(),
    currency: text().notNull().default('EUR'),
    description: text(),
    sellerName: text(),
    photosCount: integer(),
    state: adState().notNull().default('live'),
    siteDetails: jsonb().$type<SiteDetails>(),
    corrections: jsonb().$type<Corrections>().notNull().default({}),
    note: text(),
    category: category().notNull().default('other'),
    buyingMethod: buyingMethod().notNull(),
    fetchStatus: fetchStatus().notNull().default('pending'),
    // Copied from the reports, so that a page of History is one index scan.
    latestStatus: reportStatus().notNull().default('queued'),
    readyReportId: uuid(),
    verdict: verdict(),
    priceLowCents: integer(),
    priceHighCents: integer(),
    revision: integer().notNull().default(0),
    createdAt: instant().notNull(),
    updatedAt: instant().notNull(),
  },
  table => [
    unique('ads_owned').on(table.id, table.userId),
    unique('ads_link').on(table.linkHash, table.userId),
    index('ads_history').on(table.userId, table.createdAt, table.id),
    index('ads_history_by_category').on(table.userId, table.category, table.createdAt, table.id),
    ownerOnly(table.userId),
  ]
);

export const sellerEntries = pgTable(
  'seller_entries',
  {
    id: primaryId(),
    userId: uuid().notNull(),
    adId: uuid().notNull(),
    sequence: bigint({ mode: 'number' }).generatedByDefaultAsIdentity(),
    text: text(),
    usedInReportVersion: integer(),
    createdAt: instant().notNull(),
  },
  table => [
    unique('seller_entries_owned').on(table.id, table.userId),
    index('seller_entries_by_ad').on(table.adId, table.sequence),
    ownedParent('seller_entries_ad', [table.adId, table.userId], ads),
    ownerOnly(table.userId),
  ]
);

/** With no ad, an upload that waits to be taken; with an ad and no entry, a screenshot of the ad. */
export const mediaFiles = pgTable(
  'media_files',
  {
    id: primaryId(),
    ownerId: ownerId(),
    adId: uuid(),
    sellerEntryId: uuid(),
    position: integer().notNull().default(0),
    storageKey: text().notNull().unique('media_files_storage_key'),
    width: integer().notNull(),
    height: integer().notNull(),
    bytes: integer().notNull(),
    readText: jsonb().$type<ImageText>().notNull(),
    reading: jsonb().$type<ImageReading>().notNull(),
    createdAt: instant().notNull(),
  },
  table => [
    index('media_files_by_owner').on(table.ownerId),
    index('media_files_by_ad').on(table.adId),
    index('media_files_by_entry').on(table.sellerEntryId),
    ownedParent('media_files_ad', [table.adId, table.ownerId], ads),
    ownedParent('media_files_entry', [table.sellerEntryId, table.ownerId], sellerEntries),
    ownerOnly(table.ownerId),
  ]
);

/** Requests already carried out, by a hash of their idempotency key. No request or reply is kept. */
export const handledRequests = pgTable(
  'handled_requests',
  { keyHash: text().notNull(), userId: uuid().notNull(), adId: uuid().notNull(), createdId: uuid().notNull() },
  table => [
    primaryKey({ name: 'handled_requests_key', columns: [table.adId, table.keyHash] }),
    ownedParent('handled_requests_ad', [table.adId, table.userId], ads),
    ownerOnly(table.userId),
  ]
);

export type AdRow = typeof ads.$inferSelect;
export type EntryRow = typeof sellerEntries.$inferSelect;
export type MediaRow = typeof mediaFiles.$inferSelect;
