import type { AdFields } from '../types/ad.ts';
import type { Evidence } from '../types/evidence.ts';
import type { NoRangeReason } from '../types/situation.ts';

/** Why this ad may have no range, whatever could be estimated for it. */
export function rangeObstacle(ad: AdFields, evidence: Evidence): NoRangeReason | null {
  const known = [ad.title?.trim(), ad.askedPriceCents !== null, ad.description?.trim() || ad.photosCount].filter(Boolean);
  if (known.length < 2) return 'too_little';
  if (ad.currency !== 'EUR') return 'currency';
  return evidence.signals.some(signal => signal.code === 'not_the_item' && signal.firm) ? 'not_the_item' : null;
}
