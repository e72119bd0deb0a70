import type { AnalysisInput } from '@analyser/analysis/types/analysis';
import type { Tx } from '../../db/Database.ts';
import type { AdRow } from '../../db/tables/ads.ts';
import { listEntryInputs } from '../../repositories/entries.ts';
import { requireReport } from '../../repositories/reports.ts';
import { requireUser } from '../../repositories/users.ts';
import { fieldsOf } from '../ads/adFields.ts';

export function aboutAd(ad: AdRow): Pick<AnalysisInput, 'ad' | 'marketplace' | 'buyingMethod' | 'chosenCategory' | 'note'> {
  const { marketplace, buyingMethod, note } = ad;
  return { ad: fieldsOf(ad), marketplace, buyingMethod, note, chosenCategory: ad.corrections.category ? ad.category : null };
}

export async function loadAnalysisInput(tx: Tx, ad: AdRow, entryIds: string[], now: Date): Promise<AnalysisInput> {
  return {
    ...aboutAd(ad),
    asOf: now.toISOString().slice(0, 10),
    locale: (await requireUser(tx, ad.userId)).locale,
    entries: await listEntryInputs(tx, entryIds),
    previous: ad.readyReportId ? (await requireReport(tx, ad.readyReportId)).content : null,
  };
}
