import { once } from 'node:events';
import type { AdFields } from '@analyser/analysis/types/ad';
import type { AnalysisInput } from '@analyser/analysis/types/analysis';
import type { Source } from '@analyser/contract/schemas/finding';
import { reportContentSchema, type FailureCode } from '@analyser/contract/schemas/report';
import type { Assessor } from '../../assessment/Assessor.ts';
import type { ReportRef } from '../../db/JobQueue.ts';
import type { AdRow } from '../../db/tables/ads.ts';
import type { MediaStore } from '../../gateways/media/MediaStore.ts';
import type { PageSource } from '../../gateways/pages/PageSource.ts';
import { lockAd, reviseAd } from '../../repositories/ads.ts';
import { ignoreGone } from '../../repositories/found.ts';
import { listAdImages } from '../../repositories/images.ts';
import { updateRunningReport } from '../../repositories/reports.ts';
import { columnsOf, hasContent } from '../ads/adFields.ts';
import type { Platform } from '../Platform.ts';
import { storable } from '../storable.ts';
import { aboutAd, loadAnalysisInput } from './loadAnalysisInput.ts';
import { inputsOf, type ReportScheduler } from './ReportScheduler.ts';
import { saveAnalysis, type FinishedAnalysis } from './saveAnalysis.ts';

export interface AnalysisTools {
  pages: PageSource;
  assessor: Assessor;
  media: MediaStore;
}

interface Run {
  ref: ReportRef;
  /** As it was when the report was queued: later edits feed the next version. */
  ad: AdRow;
  input: AnalysisInput;
  timeLeftMs: number;
}

type Outcome = FinishedAnalysis | FailureCode;

const entryIdsOf = (input: AnalysisInput): string[] => input.entries.map(entry => entry.id);

/** Takes a report from queued to ready or failed. No transaction stays open while a site or a model is asked. */
export class AnalysisRunner {
  constructor(
    private readonly platform: Platform,
    private readonly scheduler: ReportScheduler,
    private readonly tools: AnalysisTools
  ) {}

  get asksModel(): boolean {
    return this.tools.assessor.asksModel;
  }

  async run(ref: ReportRef): Promise<void> {
    const { database, clock } = this.platform;
    try {
      const outcome = await this.inTime(await this.start(ref));
      if (typeof outcome === 'string') await this.scheduler.fail(ref, outcome);
      else await database.asUser(ref.userId, tx => saveAnalysis(tx, ref, outcome, clock()));
    } catch (error) {
      ignoreGone(error);
    }
  }

  private start(ref: ReportRef): Promise<Run> {
    const { config, database, clock } = this.platform;
    return database.asUser(ref.userId, async tx => {
      const current = await lockAd(tx, ref.adId);
      const report = await updateRunningReport(tx, ref.reportId, { status: 'analyzing' });
      const now = clock();
      await reviseAd(tx, ref.adId, now, { latestStatus: 'analyzing' });

      const { entryIds, ...snapshot } = report.inputs;
      const ad = { ...current, ...snapshot };
      const timeLeftMs = report.createdAt.getTime() + config.ANALYSIS_TIMEOUT_MS - now.getTime();
      return { ref, ad, input: await loadAnalysisInput(tx, ad, entryIds, now), timeLeftMs };
    });
  }

  private async inTime(run: Run): Promise<Outcome> {
    if (run.timeLeftMs <= 0) return 'timeout';
    const deadline = new AbortController();
    const timedOut = once(deadline.signal, 'abort').then((): Outcome => 'timeout');
    const timer = setTimeout(() => deadline.abort(), run.timeLeftMs);
    try {
      const outcome = await Promise.race([timedOut, hasContent(run.ad) ? this.assess(run) : this.fetchAndAssess(run, deadline.signal)]);
      // An aborted fetch looks like a blocked one.
      return deadline.signal.aborted ? 'timeout' : outcome;
    } finally {
      clearTimeout(timer);
    }
  }

  private async fetchAndAssess(run: Run, signal: AbortSignal): Promise<Outcome> {
    const page = await this.tools.pages.fetchAd(run.ad, signal).catch((err: unknown) => {
      if (!signal.aborted) this.platform.logger.error({ err }, 'page could not be read');
      return 'blocked' as const;
    });
    if (page === 'blocked') return 'fetch_blocked';
    if (page === 'removed') return 'ad_removed';
    const ad = await this.keepPage(run, page);
    return this.assess({ ...run, ad, input: { ...run.input, ...aboutAd(ad) } });
  }

  /** Stored before the analysis, so that a retry never fetches again. The snapshot gains what could not be known at queueing. */
  private keepPage({ ref, ad, input }: Run, page: AdFields): Promise<AdRow> {
    return this.platform.database.asUser(ref.userId, async tx => {
      const { corrections } = await lockAd(tx, ad.id);
      const columns = { ...columnsOf(page, corrections), fetchStatus: 'fetched' } as const;
      const fetched = { ...ad, ...columns };
      await updateRunningReport(tx, ref.reportId, { inputs: inputsOf(fetched, entryIdsOf(input)) });
      await reviseAd(tx, ad.id, this.platform.clock(), columns);
      return fetched;
    });
  }

  private async assess(run: Run): Promise<Outcome> {
    try {
      const { category, content, checklist } = await this.tools.assessor.assess(run.input, () => this.loadPhotos(run));
      const inputs = { ...inputsOf(run.ad, entryIdsOf(run.input)), category: run.input.chosenCategory ?? category };
      // A version can never be mended, so one that the API could not serve must not be stored.
      return storable({ inputs, content: reportContentSchema.parse(content), checklist });
    } catch (err) {
      this.platform.logger.error({ err }, 'analysis failed');
      return 'analysis_error';
    }
  }

  private async loadPhotos({ ref, input }: Run): Promise<{ source: Source; jpeg: Buffer }[]> {
    const sources = new Map<string | null, Source>([[null, { kind: 'ad' }]]);
    input.entries.forEach(({ id }, index) => sources.set(id, { kind: 'entry', entryId: id, number: index + 1, fromImage: true }));

    const photos = [];
    for (const image of await this.platform.database.asUser(ref.userId, tx => listAdImages(tx, ref.adId))) {
      const source = sources.get(image.sellerEntryId);
      const jpeg = source && (await this.tools.media.get(image.storageKey));
      if (source && jpeg) photos.push({ source, jpeg });
    }
    return photos;
  }
}
