import { LIMITS } from '@analyser/contract/rules/limits';
import type { Ad } from '@analyser/contract/schemas/ad';
import type { Api } from '@analyser/contract/schemas/api';
import type { AdsStore } from '../../stores/adsStore';
import { chunksOf } from '../../utils/collections';
import { createQueue } from '../../utils/createQueue';
import type { Logger } from '../diagnostics/createLogger';
import type { AdRecordService } from './AdRecordService';

/** Pages through History, and keeps the report of every listed ad in the cache. */
export class HistoryService {
  private readonly paging = createQueue();
  private readonly caching = createQueue();

  constructor(
    private readonly api: Api,
    private readonly store: AdsStore,
    private readonly records: AdRecordService,
    private readonly logger: Logger
  ) {}

  /** Lists again as far as History reached, which also finds the ads deleted on another device. */
  refresh(): Promise<void> {
    return this.paging(async () => {
      const known = this.store.getState().ads;
      const oldestKnown = known.at(-1)?.createdAt ?? '';
      const unseen = new Set(known.map(ad => ad.id));
      let cursor: string | null = null;
      let reached: string;
      do {
        const ads = await this.listPage(cursor);
        for (const ad of ads) unseen.delete(ad.id);
        cursor = this.store.getState().nextCursor;
        reached = ads.at(-1)?.createdAt ?? '';
      } while (cursor && unseen.size > 0 && reached >= oldestKnown);
      if (unseen.size > 0) this.records.forget([...unseen]);
      this.cacheReports();
    });
  }

  loadMore(): Promise<void> {
    const asked = this.store.getState().nextCursor;
    return this.paging(async () => {
      if (!asked || asked !== this.store.getState().nextCursor) return;
      await this.listPage(asked);
      this.cacheReports();
    });
  }

  private async listPage(cursor: string | null): Promise<Ad[]> {
    const { ads, nextCursor } = await this.api.listAds({ cursor: cursor ?? undefined, limit: LIMITS.adsPerPage });
    this.records.list(ads);
    this.store.setState({ nextCursor, isListed: true });
    return ads;
  }

  private cacheReports(): void {
    this.caching(async () => {
      const stale = this.store.getState().ads.filter(ad => this.records.isStale(ad));
      for (const ads of chunksOf(stale, LIMITS.detailsPerRequest)) {
        const { details } = await this.api.getAdDetails({ adIds: ads.map(ad => ad.id) });
        this.records.receiveForCache(details);
      }
    }).catch(error => this.logger.warn('cache_fill_failed', error));
  }
}
