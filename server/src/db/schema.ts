import { relations } from 'drizzle-orm';
import { users } from './tables/accounts.ts';
import { ads, mediaFiles, sellerEntries } from './tables/ads.ts';
import { checklistItems, reports } from './tables/reports.ts';

const schema = {
  users,
  ads,
  sellerEntries,
  mediaFiles,
  reports,
  checklistItems,
  adRelations: relations(ads, ({ one, many }) => ({
    owner: one(users, { fields: [ads.userId], references: [users.id] }),
    readyReport: one(reports, { fields: [ads.readyReportId], references: [reports.id] }),
    versions: many(reports, { relationName: 'versions' }),
    entries: many(sellerEntries),
    images: many(mediaFiles),
  })),
  entryRelations: relations(sellerEntries, ({ one }) => ({ ad: one(ads, { fields: [sellerEntries.adId], references: [ads.id] }) })),
  mediaRelations: relations(mediaFiles, ({ one }) => ({ ad: one(ads, { fields: [mediaFiles.adId], references: [ads.id] }) })),
  reportRelations: relations(reports, ({ one, many }) => ({
    ad: one(ads, { fields: [reports.adId], references: [ads.id], relationName: 'versions' }),
    checklist: many(checklistItems),
  })),
  checklistRelations: relations(checklistItems, ({ one }) => ({
    report: one(reports, { fields: [checklistItems.reportId], references: [reports.id] }),
  })),
};

export const DRIZZLE_OPTIONS = { schema, casing: 'snake_case' } as const;

export type Schema = typeof schema;
