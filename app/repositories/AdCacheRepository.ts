import { adDetailSchema, adSchema, type Ad, type AdDetail } from '@analyser/contract/schemas/ad';
import { z } from 'zod';
import { chunksOf } from '../utils/collections';
import { readChecked, removeWhere, type KeyValueStorage } from './KeyValueStorage';

const ROOT = 'cache/';
/** Android cannot read back a value over 2 MB. */
const ADS_PER_CHUNK = 250;

const chunkSchema = z.object({ ads: z.array(adSchema), isLast: z.boolean() });
const revisionsSchema = z.record(z.string(), z.int());

/** One user's History and reports on the device. */
export class AdCacheRepository {
  private revisions: Record<string, number> = {};
  private chunkCount = 0;

  constructor(
    private readonly storage: KeyValueStorage,
    private readonly userId: string
  ) {}

  static wipe(storage: KeyValueStorage): Promise<void> {
    return removeWhere(storage, key => key.startsWith(ROOT));
  }

  /** Null when History has never been saved. */
  async loadHistory(): Promise<Ad[] | null> {
    this.revisions = (await readChecked(this.storage, this.key('revisions'), revisionsSchema)) ?? {};
    const ads: Ad[] = [];
    for (;;) {
      const chunk = await readChecked(this.storage, this.key(`history/${this.chunkCount}`), chunkSchema);
      if (!chunk) return null;
      this.chunkCount += 1;
      ads.push(...chunk.ads);
      if (chunk.isLast) return ads;
    }
  }

  /** Also erases the reports of ads that are no longer listed. */
  async saveHistory(ads: Ad[]): Promise<void> {
    const chunks = ads.length > 0 ? chunksOf(ads, ADS_PER_CHUNK) : [[]];
    const listed = new Set(ads.map(ad => ad.id));
    const goneIds = Object.keys(this.revisions).filter(adId => !listed.has(adId));
    const staleKeys = goneIds.map(adId => this.key(`ad/${adId}`));
    for (let index = chunks.length; index < this.chunkCount; index++) staleKeys.push(this.key(`history/${index}`));
    for (const adId of goneIds) delete this.revisions[adId];
    this.chunkCount = chunks.length;

    await Promise.all([
      staleKeys.length > 0 && this.storage.remove(staleKeys),
      this.write(chunks.map((chunk, index) => [`history/${index}`, { ads: chunk, isLast: index === chunks.length - 1 }])),
    ]);
  }

  loadDetail(adId: string): Promise<AdDetail | null> {
    return readChecked(this.storage, this.key(`ad/${adId}`), adDetailSchema);
  }

  async saveDetails(details: AdDetail[]): Promise<void> {
    for (const { ad } of details) this.revisions[ad.id] = ad.revision;
    try {
      await this.write(details.map(detail => [`ad/${detail.ad.id}`, detail]));
    } catch (error) {
      for (const { ad } of details) this.revisions[ad.id] = -1;
      throw error;
    }
  }

  isStale(ad: Ad): boolean {
    return (this.revisions[ad.id] ?? -1) < ad.revision;
  }

  private write(values: [name: string, value: unknown][]): Promise<void> {
    const withIndex: typeof values = [...values, ['revisions', this.revisions]];
    return this.storage.set(withIndex.map(([name, value]) => [this.key(name), JSON.stringify(value)]));
  }

  private key(name: string): string {
    return `${ROOT}${this.userId}/${name}`;
  }
}
