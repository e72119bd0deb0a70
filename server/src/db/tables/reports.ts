import type { Verdict } from '@analyser/contract/schemas/enums';
import type { ReportContent, ReportInputs } from '@analyser/contract/schemas/report';
import { sql } from 'drizzle-orm';
import { boolean, check, index, integer, jsonb, pgTable, text, unique, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { ads } from './ads.ts';
import { instant, ownedParent, ownerOnly, primaryId } from './columns.ts';
import { checklistGroup, failureCode, reportStatus, reportTrigger } from './enums.ts';

export const IS_RUNNING = sql`status in ('queued', 'analyzing')`;

export const reports = pgTable(
  'reports',
  {
    id: primaryId(),
    userId: uuid().notNull(),
    adId: uuid().notNull(),
    version: integer().notNull(),
    trigger: reportTrigger().notNull(),
    status: reportStatus().notNull().default('queued'),
    errorCode: failureCode(),
    inputs: jsonb().$type<ReportInputs>().notNull(),
    content: jsonb().$type<ReportContent>(),
    verdict: text()
      .$type<Verdict>()
      .generatedAlwaysAs(sql`content ->> 'verdict'`),
    priceLowCents: integer().generatedAlwaysAs(sql`(content #>> '{price,lowCents}')::integer`),
    priceHighCents: integer().generatedAlwaysAs(sql`(content #>> '{price,highCents}')::integer`),
    suggestedOfferCents: integer().generatedAlwaysAs(sql`(content #>> '{price,offerCents}')::integer`),
    summary: text().generatedAlwaysAs(sql`content ->> 'summary'`),
    modelId: text().generatedAlwaysAs(sql`content ->> 'modelId'`),
    createdAt: instant().notNull(),
  },
  table => [
    unique('reports_owned').on(table.id, table.userId),
    unique('reports_version').on(table.adId, table.version),
    uniqueIndex('reports_one_run_per_ad').on(table.adId).where(IS_RUNNING),
    check('ready_has_content', sql`(status = 'ready') = (content is not null)`),
    check('failed_has_code', sql`(status = 'failed') = (error_code is not null)`),
    ownedParent('reports_ad', [table.adId, table.userId], ads),
    ownerOnly(table.userId),
  ]
);

export const checklistItems = pgTable(
  'checklist_items',
  {
    id: primaryId(),
    userId: uuid().notNull(),
    reportId: uuid().notNull(),
    position: integer().notNull(),
    key: text().notNull(),
    group: checklistGroup().notNull(),
    text: text().notNull(),
    conflict: text(),
    reopened: boolean().notNull(),
    checked: boolean().notNull(),
    checkedAt: instant(),
  },
  table => [
    index('checklist_items_by_report').on(table.reportId, table.position),
    ownedParent('checklist_items_report', [table.reportId, table.userId], reports),
    ownerOnly(table.userId),
  ]
);

export type ReportRow = typeof reports.$inferSelect;
export type ChecklistRow = typeof checklistItems.$inferSelect;
