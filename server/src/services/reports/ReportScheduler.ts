import { isRunning } from '@analyser/contract/rules/reportStates';
import { ApiError } from '@analyser/contract/schemas/errors';
import type { FailureCode, ReportInputs } from '@analyser/contract/schemas/report';
import type { Tx } from '../../db/Database.ts';
import type { ReportRef } from '../../db/JobQueue.ts';
import type { AdRow } from '../../db/tables/ads.ts';
import type { ReportRow } from '../../db/tables/reports.ts';
import { lockAd, reviseAd } from '../../repositories/ads.ts';
import { ignoreGone } from '../../repositories/found.ts';
import { postToLedger } from '../../repositories/ledger.ts';
import { insertReport, listRunningSince, updateRunningReport } from '../../repositories/reports.ts';
import { hasContent } from '../ads/adFields.ts';
import type { Platform } from '../Platform.ts';
import { before } from '../time.ts';

/** What a failure tells about the ad itself. */
const AD_AFTER: Partial<Record<FailureCode, Partial<AdRow>>> = {
  fetch_blocked: { fetchStatus: 'failed' },
  ad_removed: { fetchStatus: 'failed', state: 'removed' },
};

export function inputsOf({ buyingMethod, category, title, askedPriceCents }: AdRow, entryIds: string[]): ReportInputs {
  return { buyingMethod, category, title, askedPriceCents, entryIds };
}

export function requireIdle(ad: AdRow): void {
  if (isRunning(ad.latestStatus)) throw new ApiError('analysis_running');
}

/** Where reports meet credits: one is spent when a report is queued, and returned if it never becomes ready. */
export class ReportScheduler {
  constructor(private readonly platform: Platform) {}

  /** Report, job and debit commit together or not at all. The debit comes last, as it locks the user's row. */
  async queue(tx: Tx, ad: AdRow, report: Pick<ReportRow, 'id' | 'version' | 'trigger' | 'inputs'>): Promise<void> {
    const { userId, id: adId } = ad;
    const createdAt = this.platform.clock();
    await insertReport(tx, { ...report, userId, adId, createdAt });
    await reviseAd(tx, adId, createdAt, { latestStatus: 'queued' });
    await this.platform.queue.send(tx, hasContent(ad) ? 'analyse' : 'fetch-and-analyse', { userId, adId, reportId: report.id });
    await postToLedger(tx, { userId, delta: -1, reason: 'analysis', reportId: report.id, createdAt });
  }

  refund(tx: Tx, userId: string, reportId: string): Promise<void> {
    return postToLedger(tx, { userId, delta: 1, reason: 'refund_failed_analysis', reportId, createdAt: this.platform.clock() });
  }

  /** Does nothing to a report that has already ended or been deleted. */
  fail({ userId, adId, reportId }: ReportRef, errorCode: FailureCode): Promise<void> {
    const { database, clock } = this.platform;
    const failing = database.asUser(userId, async tx => {
      await lockAd(tx, adId);
      await updateRunningReport(tx, reportId, { status: 'failed', errorCode });
      await reviseAd(tx, adId, clock(), { latestStatus: 'failed', ...AD_AFTER[errorCode] });
      await this.refund(tx, userId, reportId);
    });
    return failing.catch(ignoreGone);
  }

  /** A worker times its own report out. This is for those whose worker died, or never came. */
  async failOverdue(): Promise<void> {
    const { config, database, clock } = this.platform;
    const overdue = await database.systemStatement(tx => listRunningSince(tx, before(clock(), config.ANALYSIS_TIMEOUT_MS)));
    for (const report of overdue) await this.fail(report, 'timeout');
  }
}
