import type { Ad, AdDetail } from '@analyser/contract/schemas/ad';
import { createStore, type StoreApi } from 'zustand/vanilla';

export interface AdsState {
  /** History as far as it has been paged, newest first. */
  ads: Ad[];
  /** Tells an empty History from one that has not come yet. */
  isListed: boolean;
  nextCursor: string | null;
  /** The ads opened since launch; the others wait in the cache. */
  details: Record<string, AdDetail>;
}

export type AdsStore = StoreApi<AdsState>;

export const createAdsStore = (): AdsStore => createStore<AdsState>(() => ({ ads: [], isListed: false, nextCursor: null, details: {} }));
