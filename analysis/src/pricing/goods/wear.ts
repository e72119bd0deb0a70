import type { PricingInput } from '../../types/estimate.ts';
import type { Condition } from '../../types/evidence.ts';
import type { Goods } from '../../types/goods.ts';

type Evidence = PricingInput['evidence'];

/** For a phone, against the usual ad; a curve's `conditionWeight` stretches them. Parts-only items are priced as dead. */
const CONDITION_FACTORS: Record<Condition, number> = {
  sealed: 1.19,
  like_new: 1.08,
  refurbished: 1.03,
  very_good: 1.02,
  good: 0.94,
  fair: 0.86,
  for_parts: 0.86,
};
const DEAD_FACTOR = 0.38;
const DEFECT_FACTORS: Record<string, number> = { cosmetic: 0.93, minor: 0.86, major: 0.65, dead: DEAD_FACTOR };
const SHARED_WEAR = 0.8;

const USUAL_BATTERY_PERCENT = 90;
const LOSS_PER_BATTERY_POINT = 0.005;

export function conditionFactor({ kind, model }: Goods, { condition }: Evidence): number {
  const weight = model?.collectable ? 1 : kind.sector.curve.conditionWeight;
  return condition ? CONDITION_FACTORS[condition.grade] ** weight : 1;
}

/** The worst defect sets the price: sellers often describe one fault in several sentences. */
export function defectFactor({ signals, condition }: Evidence): number {
  const factors = signals.filter(({ code }) => code === 'defect').map(({ variant }) => DEFECT_FACTORS[variant] ?? 1);
  return Math.min(condition?.grade === 'for_parts' ? DEAD_FACTOR : 1, ...factors);
}

/** A poor grade mostly restates the defect that explains it, so the lesser of the two counts for little. */
export function overlapFactor(condition: number, defects: number): number {
  return Math.max(Math.min(1, condition), defects) ** -SHARED_WEAR;
}

export function batteryFactor(percent: number | undefined): number {
  return 1 + LOSS_PER_BATTERY_POINT * ((percent ?? USUAL_BATTERY_PERCENT) - USUAL_BATTERY_PERCENT);
}
