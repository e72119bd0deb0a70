import { adKey, parseAdLink } from '@analyser/contract/rules/links';
import { isRunning } from '@analyser/contract/rules/reportStates';
import type { AdPreview, ReviewedContent } from '@analyser/contract/schemas/ad';
import type { ApiInput } from '@analyser/contract/schemas/api';
import { ApiError } from '@analyser/contract/schemas/errors';
import type { Tx } from '../../db/Database.ts';
import type { AdRow } from '../../db/tables/ads.ts';
import { deleteAd, insertAd, lockAd, requireAdByLink, reviseAd } from '../../repositories/ads.ts';
import { listEntryIds } from '../../repositories/entries.ts';
import { attachImages, listStorageKeys } from '../../repositories/images.ts';
import { lockBalance } from '../../repositories/ledger.ts';
import { deleteFailedReports, requireLatestReport } from '../../repositories/reports.ts';
import type { Platform } from '../Platform.ts';
import { inputsOf, requireIdle, type ReportScheduler } from '../reports/ReportScheduler.ts';
import { sha256 } from '../sha256.ts';
import { columnsOf, hasContent } from './adFields.ts';
import { claimRequest } from './claimRequest.ts';
import type { DetailAndBalance, AdDetailService } from './AdDetailService.ts';
import { readContent } from './readContent.ts';

const FIRST_VERSION = { version: 1, trigger: 'initial' } as const;

export class AdService {
  constructor(
    private readonly platform: Platform,
    private readonly details: AdDetailService,
    private readonly scheduler: ReportScheduler
  ) {}

  /** The link may not have been typed yet. */
  async preview(userId: string, { url, ...content }: ApiInput<'previewAd'>): Promise<AdPreview> {
    const marketplace = parseAdLink(url)?.marketplace ?? null;
    const fields = await this.platform.database.asUser(userId, tx => readContent(tx, content, marketplace));
    const { title, askedPriceCents } = columnsOf(fields, {});
    return { title, askedPriceCents, currency: fields.currency };
  }

  async create(userId: string, { url, buyingMethod, note, content, idempotencyKey }: ApiInput<'createAd'>): Promise<DetailAndBalance> {
    const link = parseAdLink(url);
    if (!link) throw new ApiError('unsupported_site');
    const now = this.platform.clock();
    const linkHash = sha256(adKey(link));
    const unread = { ...link, userId, linkHash, buyingMethod, note: note?.trim() || null, createdAt: now, updatedAt: now };

    return this.platform.database.asUser(userId, async tx => {
      const created = await insertAd(tx, unread);
      const ad = created ?? (await requireAdByLink(tx, linkHash));
      const { id, resent } = await claimRequest(tx, ad, 'create', idempotencyKey);
      if (!resent) {
        if (!created) throw new ApiError('duplicate_ad', { adId: ad.id });
        const filled = content ? await this.fill(tx, ad, content) : ad;
        await this.scheduler.queue(tx, filled, { id, ...FIRST_VERSION, inputs: inputsOf(filled, []) });
      }
      return this.details.within(tx, ad.id);
    });
  }

  /** The attempts so far analysed nothing, so this report takes their place as version 1. Their ledger entries stay. */
  supplyContent(userId: string, { adId, content, idempotencyKey }: ApiInput<'supplyContent'>): Promise<DetailAndBalance> {
    return this.details.change(userId, adId, async (tx, ad) => {
      const { id, resent } = await claimRequest(tx, ad, 'supply', idempotencyKey);
      if (resent) return;
      requireIdle(ad);
      if (hasContent(ad)) throw new ApiError('nothing_new');
      const filled = await this.fill(tx, ad, content);
      await deleteFailedReports(tx, adId);
      await this.scheduler.queue(tx, filled, { id, ...FIRST_VERSION, inputs: inputsOf(filled, await listEntryIds(tx, adId)) });
    });
  }

  update(userId: string, { adId, buyingMethod, ...typed }: ApiInput<'updateAd'>): Promise<DetailAndBalance> {
    return this.details.change(userId, adId, (tx, ad) =>
      reviseAd(tx, adId, this.platform.clock(), { ...typed, buyingMethod, corrections: { ...ad.corrections, ...typed } })
    );
  }

  /** Returns the balance. */
  delete(userId: string, adId: string): Promise<number> {
    const { database, queue } = this.platform;
    return database.asUser(userId, async tx => {
      const ad = await lockAd(tx, adId);
      if (isRunning(ad.latestStatus)) await this.scheduler.refund(tx, userId, (await requireLatestReport(tx, adId)).id);
      await queue.send(tx, 'erase', { userId, adId: ad.id, storageKeys: await listStorageKeys(tx, 'adId', adId) });
      await deleteAd(tx, adId);
      return lockBalance(tx, userId);
    });
  }

  private async fill(tx: Tx, ad: AdRow, { pastedText, imageIds = [], ...typed }: ReviewedContent): Promise<AdRow> {
    const fields = await readContent(tx, { pastedText, imageIds }, ad.marketplace);
    // A copy made earlier does not know what the site has said since.
    const state = ad.state === 'removed' ? ad.state : fields.state;
    const columns = { ...columnsOf({ ...fields, state }, { ...ad.corrections, ...typed }), fetchStatus: 'partial' } as const;
    await attachImages(tx, imageIds, { adId: ad.id });
    await reviseAd(tx, ad.id, this.platform.clock(), columns);
    return { ...ad, ...columns };
  }
}
