import type { Analysis } from '@analyser/analysis/types/analysis';
import { removeEntryQuotes } from '@analyser/contract/rules/findings';
import { carryTicks } from '@analyser/contract/rules/ticks';
import type { ReportInputs } from '@analyser/contract/schemas/report';
import type { Tx } from '../../db/Database.ts';
import type { ReportRef } from '../../db/JobQueue.ts';
import { lockAd, reviseAd } from '../../repositories/ads.ts';
import { insertChecklist, listChecklist } from '../../repositories/checklists.ts';
import { listEntryIds, markEntriesUsed } from '../../repositories/entries.ts';
import { updateRunningReport } from '../../repositories/reports.ts';
import { presentChecklistItem } from './presentReport.ts';

export interface FinishedAnalysis extends Pick<Analysis, 'content' | 'checklist'> {
  inputs: ReportInputs;
}

/** The buyer went on while the analysis ran, so ticks, entries and category are read again here, under the ad's lock. */
export async function saveAnalysis(tx: Tx, ref: ReportRef, { inputs, content, checklist }: FinishedAnalysis, now: Date): Promise<void> {
  const ad = await lockAd(tx, ref.adId);
  const remaining = new Set(inputs.entryIds.length ? await listEntryIds(tx, ad.id) : []);
  const findings = inputs.entryIds.filter(id => !remaining.has(id)).reduce(removeEntryQuotes, content.findings);
  const { version } = await updateRunningReport(tx, ref.reportId, { status: 'ready', inputs, content: { ...content, findings } });

  const previous = ad.readyReportId ? await listChecklist(tx, ad.readyReportId) : [];
  await insertChecklist(tx, ref, carryTicks(checklist, previous.map(presentChecklistItem)));
  await markEntriesUsed(tx, inputs.entryIds, version);
  await reviseAd(tx, ad.id, now, {
    latestStatus: 'ready',
    readyReportId: ref.reportId,
    category: ad.corrections.category ?? inputs.category,
    verdict: content.verdict,
    priceLowCents: content.price.lowCents,
    priceHighCents: content.price.highCents,
  });
}
