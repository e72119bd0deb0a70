import type { Ad, AdDetail } from '@analyser/contract/schemas/ad';
import { AdCacheRepository } from '../../repositories/AdCacheRepository';
import type { KeyValueStorage } from '../../repositories/KeyValueStorage';
import { setCredits } from '../../stores/accountStore';
import type { Stores } from '../../stores/createStores';
import { filterRecord } from '../../utils/collections';
import type { Logger } from '../diagnostics/createLogger';
import type { DraftService } from '../drafts/DraftService';

const newestFirst = (a: Ad, b: Ad): number => Number(a.createdAt < b.createdAt) - Number(a.createdAt > b.createdAt);

/** The one way into the ads store and the cache. Replies come in any order, so the highest revision wins. */
export class AdRecordService {
  private cache: AdCacheRepository | null = null;
  /** A reply that was on its way must not bring a deleted ad back. */
  private readonly deletedIds = new Set<string>();

  constructor(
    private readonly stores: Pick<Stores, 'ads' | 'account'>,
    private readonly storage: KeyValueStorage,
    private readonly drafts: DraftService,
    private readonly logger: Logger
  ) {}

  async open(userId: string): Promise<void> {
    this.cache = new AdCacheRepository(this.storage, userId);
    const ads = await this.cache.loadHistory();
    if (ads) this.stores.ads.setState({ ads, isListed: true });
  }

  async wipe(): Promise<void> {
    this.cache = null;
    this.deletedIds.clear();
    this.stores.ads.setState(this.stores.ads.getInitialState());
    await AdCacheRepository.wipe(this.storage);
  }

  async openCached(adId: string): Promise<void> {
    if (this.stores.ads.getState().details[adId]) return;
    const detail = await this.cache?.loadDetail(adId);
    if (detail && this.cache) this.show(detail);
  }

  receive({ detail, credits }: { detail: AdDetail; credits: number }): void {
    if (!this.show(detail)) return;
    this.receiveBalance(credits);
    this.save(cache => cache.saveDetails([detail]));
    this.list([detail.ad]);
  }

  receiveBalance(credits: number): void {
    setCredits(this.stores.account, credits);
  }

  /** Keeps reports for offline reading, without holding them all in memory. */
  receiveForCache(details: AdDetail[]): void {
    const current = details.filter(detail => !this.deletedIds.has(detail.ad.id) && this.isStale(detail.ad));
    this.save(cache => cache.saveDetails(current));
    for (const detail of current) if (this.stores.ads.getState().details[detail.ad.id]) this.show(detail);
  }

  list(received: Ad[]): void {
    const byId = new Map(this.stores.ads.getState().ads.map(ad => [ad.id, ad]));
    for (const ad of received) if (ad.revision > (byId.get(ad.id)?.revision ?? -1)) byId.set(ad.id, ad);
    const ads = [...byId.values()].filter(ad => !this.deletedIds.has(ad.id)).sort(newestFirst);
    this.stores.ads.setState({ ads });
    this.save(cache => cache.saveHistory(ads));
  }

  forget(adIds: string[]): void {
    for (const adId of adIds) {
      this.deletedIds.add(adId);
      this.drafts.discardForAd(adId);
    }
    this.stores.ads.setState(({ details }) => ({ details: filterRecord(details, adId => !this.deletedIds.has(adId)) }));
    this.list([]);
  }

  latestVersionId(adId: string): string | undefined {
    return this.stores.ads.getState().details[adId]?.versions[0]?.id;
  }

  needsContent(adId: string): boolean {
    return this.stores.ads.getState().ads.some(ad => ad.id === adId && ad.fetchStatus === 'failed');
  }

  isStale(ad: Ad): boolean {
    return this.cache?.isStale(ad) ?? false;
  }

  private show(detail: AdDetail): boolean {
    const { id, revision } = detail.ad;
    const { details } = this.stores.ads.getState();
    if (this.deletedIds.has(id) || revision < (details[id]?.ad.revision ?? -1)) return false;
    this.stores.ads.setState({ details: { ...details, [id]: detail } });
    return true;
  }

  /** A full disk costs offline reading, never the action itself. */
  private save(write: (cache: AdCacheRepository) => Promise<void>): void {
    if (this.cache) write(this.cache).catch(error => this.logger.warn('cache_write_failed', error));
  }
}
