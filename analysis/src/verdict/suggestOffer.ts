import { isDefect, isSeriousDefect } from '../knowledge/advice/signalRoles.ts';
import type { Estimate } from '../types/estimate.ts';
import type { Evidence } from '../types/evidence.ts';
import type { Offer, Situation } from '../types/situation.ts';

/** People bargain in round figures: [below this many cents, in steps of]. */
const STEPS = [
  [500, 50],
  [3_000, 100],
  [20_000, 500],
  [100_000, 1_000],
  [500_000, 5_000],
  [2_000_000, 10_000],
] as const;
const LARGEST_STEP = 50_000;

const USUAL_DISCOUNT = 0.08;
const DEFECT_DISCOUNT = 0.1;
const DEEPEST_ROUGH_DISCOUNT = 0.2;
const DEEPEST_REPAIR_DISCOUNT = 0.5;

function roundDown(cents: number): number {
  const step = STEPS.find(([below]) => cents < below)?.[1] ?? LARGEST_STEP;
  return Math.floor(cents / step) * step || Math.floor(cents);
}

function argue(asked: number, { lowCents, highCents, confidence, basis }: Estimate, { signals, agreedPrice, remarks }: Evidence): Offer {
  const middle = Math.sqrt(lowCents * highCents);
  const isRough = confidence === 'low' || basis.level !== 'model';
  const less = (discount: number): number => asked * (1 - discount);
  const defects = signals.filter(isDefect);
  const repairCents = Math.max(0, ...defects.map(defect => defect.repairCostCents ?? 0));

  if (asked > highCents) {
    // A rough range is no ground for asking the seller to halve the price.
    if (isRough && less(DEEPEST_ROUGH_DISCOUNT) > highCents)
      return { cents: roundDown(less(DEEPEST_ROUGH_DISCOUNT)), ground: 'rough_range' };
    if (!defects.length) return { cents: roundDown(Math.min(highCents, Math.max(middle, less(USUAL_DISCOUNT)))), ground: 'range_top' };
  }
  if (repairCents)
    return { cents: roundDown(Math.min(highCents, Math.max(asked - repairCents, less(DEEPEST_REPAIR_DISCOUNT)))), ground: 'repair_cost' };
  const ceiling = defects.some(isSeriousDefect) && !isRough ? middle : highCents;
  if (defects.length) return { cents: roundDown(Math.min(ceiling, less(DEFECT_DISCOUNT))), ground: 'defect' };
  if (agreedPrice) return { cents: asked, ground: 'agreed' };
  if (asked <= middle) return { cents: asked, ground: 'already_fair' };
  if (remarks.firm_price) return { cents: asked, ground: 'firm_price' };
  return { cents: roundDown(Math.max(middle, less(USUAL_DISCOUNT))), ground: 'range_middle' };
}

/** Never above the asked price. None for a gift, an ad that is gone or a price that is already suspect. */
export function suggestOffer({ ad, askedCents, estimate, evidence, note }: Situation): Offer | null {
  if (!askedCents || !estimate || ad.state === 'sold' || ad.state === 'removed') return null;
  if (evidence.signals.some(signal => signal.code === 'price_too_low')) return null;
  const offer = argue(askedCents, estimate, evidence);
  const budget = note?.budgetCents ?? Infinity;
  const isCredible = budget >= Math.min(estimate.lowCents, askedCents * (1 - USUAL_DISCOUNT));
  return budget < offer.cents && isCredible ? { cents: budget, ground: 'budget' } : offer;
}
