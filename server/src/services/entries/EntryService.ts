import { trapWarnings } from '@analyser/analysis/pipeline';
import { removeEntryQuotes } from '@analyser/contract/rules/findings';
import { LIMITS } from '@analyser/contract/rules/limits';
import type { ApiInput, ApiOutput } from '@analyser/contract/schemas/api';
import { ApiError } from '@analyser/contract/schemas/errors';
import { lockAd, reviseAd } from '../../repositories/ads.ts';
import { deleteEntry, insertEntry, listEntryIds } from '../../repositories/entries.ts';
import { attachImages, listStorageKeys } from '../../repositories/images.ts';
import { listReportContents, redactReport } from '../../repositories/reports.ts';
import type { AdDetailService, DetailAndBalance } from '../ads/AdDetailService.ts';
import { claimRequest } from '../ads/claimRequest.ts';
import type { Platform } from '../Platform.ts';
import { loadAnalysisInput } from '../reports/loadAnalysisInput.ts';

export class EntryService {
  constructor(
    private readonly platform: Platform,
    private readonly details: AdDetailService
  ) {}

  async add(userId: string, { adId, text, imageIds = [], idempotencyKey }: ApiInput<'addEntry'>): Promise<ApiOutput<'addEntry'>> {
    const entry = { userId, adId, text: text?.trim() || null, createdAt: this.platform.clock() };
    if (!entry.text && !imageIds.length) throw new ApiError('invalid_request', { message: 'An entry needs text or an image.' });

    const { input, ...saved } = await this.platform.database.asUser(userId, async tx => {
      const ad = await lockAd(tx, adId);
      const { id, resent } = await claimRequest(tx, ad, 'entry', idempotencyKey);
      const earlierIds = await listEntryIds(tx, adId);
      if (!resent) {
        if (earlierIds.length >= LIMITS.entriesPerAd) throw new ApiError('too_many_entries');
        await insertEntry(tx, { id, ...entry });
        await attachImages(tx, imageIds, { adId, sellerEntryId: id });
        await reviseAd(tx, adId, entry.createdAt);
      }
      const input = await loadAnalysisInput(tx, ad, [...earlierIds, id], entry.createdAt);
      return { input, entryId: id, ...(await this.details.within(tx, adId)) };
    });
    return { ...saved, warnings: trapWarnings(input, saved.entryId) };
  }

  delete(userId: string, { adId, entryId }: ApiInput<'deleteEntry'>): Promise<DetailAndBalance> {
    const { queue, clock } = this.platform;
    return this.details.change(userId, adId, async tx => {
      await queue.send(tx, 'erase', { userId, storageKeys: await listStorageKeys(tx, 'sellerEntryId', entryId) });
      const deletedId = await deleteEntry(tx, adId, entryId);
      for (const { id, content } of await listReportContents(tx, adId)) {
        if (content) await redactReport(tx, id, { ...content, findings: removeEntryQuotes(content.findings, deletedId) });
      }
      await reviseAd(tx, adId, clock());
    });
  }
}
