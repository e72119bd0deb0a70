import type { PricingInput } from '../../types/estimate.ts';
import type { Condition, Signal, SignalVariant } from '../../types/evidence.ts';
import type { Valuation } from './valueVehicle.ts';

/** Shares of a sound vehicle's value, model-labelled. Nearly every seller says "very good", so it earns little. */
const KEPT_BY_CONDITION: Record<Condition, number> = {
  sealed: 1.04,
  like_new: 1.04,
  refurbished: 1.02,
  very_good: 1.02,
  good: 1,
  fair: 0.88,
  for_parts: 0.3,
};
const KEPT_BY_DEFECT: Partial<Record<SignalVariant, number>> = { cosmetic: 0.95, minor: 0.92, major: 0.65, dead: 0.3 };
/** What a vehicle sold without its inspection usually needs to pass it. */
const INSPECTION_WORK = { euros: 600, largestShare: 0.25 };
/** A wreck still sells for its parts. */
const LEAST_KEPT = 0.2;
/** The range widens with the share of the value that faults take away, since their cost is a guess. */
const SPREAD_PER_LOSS = 0.3;

export const lowersValue = ({ code, variant }: Signal): boolean =>
  code === 'defect' || (code === 'missing_papers' && variant === 'inspection');

function keptAfter({ code, variant, repairCostCents }: Signal, euros: number): number {
  if (code === 'missing_papers') return 1 - Math.min(INSPECTION_WORK.euros / euros, INSPECTION_WORK.largestShare);
  const usual = KEPT_BY_DEFECT[variant] ?? 1;
  return repairCostCents === undefined || variant === 'dead' ? usual : Math.max(0, 1 - repairCostCents / 100 / euros);
}

/** Allows for the stated condition, the admitted defects and a missing inspection. */
export function applyState({ euros, spread }: Valuation, { condition, signals }: PricingInput['evidence']): Valuation {
  const shares = signals.filter(lowersValue).map(signal => keptAfter(signal, euros));
  if (condition) shares.push(Math.min(1, KEPT_BY_CONDITION[condition.grade]));
  // Several phrases often describe one fault, so the worst counts in full and each next one half as much.
  const kept = shares.toSorted((a, b) => a - b).reduce((product, share, rank) => product * share ** (0.5 ** rank), 1);
  const share = Math.max(kept, LEAST_KEPT);
  const premium = condition ? Math.max(1, KEPT_BY_CONDITION[condition.grade]) : 1;
  return { euros: euros * share * premium, spread: spread + SPREAD_PER_LOSS * (1 - share) };
}
