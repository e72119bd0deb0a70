import { nextTrigger } from '@analyser/contract/rules/reportStates';
import type { ApiInput, ApiOutput } from '@analyser/contract/schemas/api';
import { ApiError } from '@analyser/contract/schemas/errors';
import type { Report } from '@analyser/contract/schemas/report';
import { reviseAd } from '../../repositories/ads.ts';
import { markLines } from '../../repositories/checklists.ts';
import { listEntryIds } from '../../repositories/entries.ts';
import { requireLatestReport, requireReport, requireReportStatus } from '../../repositories/reports.ts';
import type { AdDetailService, DetailAndBalance } from '../ads/AdDetailService.ts';
import { claimRequest } from '../ads/claimRequest.ts';
import type { Platform } from '../Platform.ts';
import { presentReport } from './presentReport.ts';
import { inputsOf, requireIdle, type ReportScheduler } from './ReportScheduler.ts';

export class ReportService {
  constructor(
    private readonly platform: Platform,
    private readonly details: AdDetailService,
    private readonly scheduler: ReportScheduler
  ) {}

  get(userId: string, reportId: string): Promise<Report> {
    return this.platform.database.asUser(userId, async tx => presentReport(await requireReport(tx, reportId)));
  }

  status(userId: string, reportId: string): Promise<ApiOutput<'getReportStatus'>> {
    return this.platform.database.asUser(userId, tx => requireReportStatus(tx, reportId));
  }

  reassess(userId: string, { adId, idempotencyKey }: ApiInput<'reassess'>): Promise<DetailAndBalance> {
    return this.details.change(userId, adId, async (tx, ad) => {
      const { id, resent } = await claimRequest(tx, ad, 'reassess', idempotencyKey);
      if (resent) return;
      requireIdle(ad);
      // A site that has refused the page is not asked again.
      if (ad.fetchStatus === 'failed') throw new ApiError('content_needed');

      const latest = await requireLatestReport(tx, adId);
      const inputs = inputsOf(ad, await listEntryIds(tx, adId));
      const trigger = nextTrigger(latest, inputs);
      if (!trigger) throw new ApiError('nothing_new');
      await this.scheduler.queue(tx, ad, { id, version: latest.version + 1, trigger, inputs });
    });
  }

  setTicks(userId: string, { adId, ticks }: ApiInput<'setTicks'>): Promise<DetailAndBalance> {
    const lastWish = new Map(ticks.map(tick => [tick.key, tick.checked]));
    const keysToMark = (checked: boolean): string[] => [...lastWish.keys()].filter(key => lastWish.get(key) === checked);
    return this.details.change(userId, adId, async (tx, { readyReportId }) => {
      if (!readyReportId) return;
      const now = this.platform.clock();
      await markLines(tx, readyReportId, keysToMark(true), now);
      await markLines(tx, readyReportId, keysToMark(false), null);
      await reviseAd(tx, adId, now);
    });
  }
}
