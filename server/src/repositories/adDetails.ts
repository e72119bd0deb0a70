import type { Version } from '@analyser/contract/schemas/report';
import { desc, sql } from 'drizzle-orm';
import type { Tx } from '../db/Database.ts';
import { prepared } from '../db/prepared.ts';
import { ads, mediaFiles, sellerEntries, type AdRow, type EntryRow, type MediaRow } from '../db/tables/ads.ts';
import { reports, type ReportRow } from '../db/tables/reports.ts';
import { WITH_CHECKLIST, type ReportWithChecklist } from './reports.ts';

export type ListedImage = Omit<MediaRow, 'readText'>;
export type ListedVersion = Pick<ReportRow, keyof Version>;

export interface AdDetailRow extends AdRow {
  owner: { credits: number };
  readyReport: ReportWithChecklist | null;
  versions: ListedVersion[];
  entries: EntryRow[];
  images: ListedImage[];
}

/** One statement, so that revision, report and balance come from the same instant. */
const detailsQuery = prepared(tx =>
  tx.query.ads.findMany({
    where: sql`${ads.id} = any(${sql.placeholder('adIds')}::uuid[])`,
    with: {
      owner: { columns: { credits: true } },
      readyReport: { with: WITH_CHECKLIST },
      versions: {
        columns: { id: true, version: true, trigger: true, status: true, verdict: true, errorCode: true, createdAt: true },
        orderBy: desc(reports.version),
      },
      entries: { orderBy: sellerEntries.sequence },
      images: { columns: { readText: false }, orderBy: mediaFiles.position },
    },
  })
);

export const findAdDetails = (tx: Tx, adIds: string[]): Promise<AdDetailRow[]> => detailsQuery(tx).execute({ adIds });
