import type { AdFields } from '@analyser/analysis/types/ad';
import type { AdLink } from '@analyser/contract/rules/links';

export interface PageSource {
  /** Any failure to get the page is `blocked`. Rejects only when `signal` aborts. */
  fetchAd(link: AdLink, signal: AbortSignal): Promise<AdFields | 'removed' | 'blocked'>;
}
