import { toCents } from '@analyser/contract/rules/money';
import type { Confidence } from '@analyser/contract/schemas/enums';
import fitted from '../../knowledge/catalogue/calibration.json' with { type: 'json' };
import { REFERENCE_DATE } from '../../knowledge/catalogue/sectors.ts';
import type { Estimate, EstimateBasis, PricingInput } from '../../types/estimate.ts';
import type { Goods } from '../../types/goods.ts';
import { yearOf } from './age.ts';
import { cataloguePrice } from './cataloguePrice.ts';
import { itemTerms, marketTerms, type Terms } from './terms.ts';
import { precisionOf, valueGoods } from './valueGoods.ts';
import { defectFactor } from './wear.ts';

export interface Calibration {
  coefficients: Terms;
  /** By `spreadGroup`: half the width of a range, in natural logarithms. */
  spreads: Record<string, number>;
}

/** Model-labelled, for the groups that no listings cover. */
const USUAL_SPREADS = { model: 0.24, line: 0.38, parts: 0.38, brand: 0.48, kind: 0.7 };
const DEAR_FROM_EUROS = { model: 250, other: 60 };
/** A fault may cost more than it seems, which lowers only the bottom of the range. */
const DEFECT_DOUBT = 0.9;
const SPREAD_FOR_HIGH_CONFIDENCE = 0.33;
const SPREAD_FOR_MEDIUM_CONFIDENCE = 0.56;

/** A price is bait rather than a bargain this many half-widths under the range's middle, and never above a share of it. */
const FLOOR_IN_SPREADS = 2.7;
const HIGHEST_FLOOR_SHARE = 0.48;
/** The estimate from which a floor is safe: even a dear brand has its cheap line, and a bare kind is never sure enough. */
const FLOOR_FROM_EUROS = { model: 110, line: 250, parts: 250, brand: 350, kind: Infinity };

/** However wide the range of a branded item, a price this far under its bottom, both ways, is bait too. */
const FAR_BELOW = { share: 0.53, euros: 100 };

/** Model-labelled shares of the predecessor's new price. */
const SUCCESSOR = { withinYears: 2.5, floor: 0.4, low: 0.68, high: 1.05 };

/** Sellers of something dear look up its price, so they agree more. Wear never changes the group, or it could lift the top of a range. */
export function spreadGroup(goods: Goods): string {
  const precision = precisionOf(goods);
  const isDear = cataloguePrice(goods) >= DEAR_FROM_EUROS[precision === 'model' ? 'model' : 'other'];
  return `${goods.kind.sector.curve.id}:${precision}:${isDear ? 'dear' : 'cheap'}`;
}

export const usualSpread = (goods: Goods): number => USUAL_SPREADS[precisionOf(goods)];

function confidenceOf(spread: number, { level }: EstimateBasis): Confidence {
  if (level === 'kind' || spread > SPREAD_FOR_MEDIUM_CONFIDENCE) return 'low';
  return level === 'model' && spread <= SPREAD_FOR_HIGH_CONFIDENCE ? 'high' : 'medium';
}

function floorCentsOf(euros: number, spread: number, goods: Goods, basis: EstimateBasis): number | null {
  const isUnsure = goods.doubtful || (basis.defects && confidenceOf(spread, basis) !== 'high');
  if (isUnsure) return null;
  const low = euros / Math.exp(spread);
  const isSteady = euros >= FLOOR_FROM_EUROS[precisionOf(goods)];
  const steadyFloor = isSteady ? euros * Math.min(HIGHEST_FLOOR_SHARE, Math.exp(-FLOOR_IN_SPREADS * spread)) : 0;
  const farFloor = basis.level === 'kind' ? 0 : Math.min(low * FAR_BELOW.share, low - FAR_BELOW.euros);
  return toCents(Math.round(Math.max(steadyFloor, farFloor))) || null;
}

/** Rounds as people quote prices. */
function quotedCents(euros: number): number {
  const step = euros < 50 ? 1 : euros < 300 ? 5 : euros < 2000 ? 10 : 50;
  return toCents(Math.max(1, Math.round(euros / step) * step));
}

/** A model that has just replaced a recent one sells near what that one cost new, and not at its used price. */
function estimateSuccessor({ evidence, asOf }: PricingInput, { predecessor }: Goods): Estimate | null {
  if (!predecessor || yearOf(asOf) - predecessor.released > SUCCESSOR.withinYears) return null;
  const euros = predecessor.newPrice * defectFactor(evidence);
  return {
    lowCents: quotedCents(euros * SUCCESSOR.low),
    highCents: quotedCents(euros * SUCCESSOR.high),
    confidence: 'low',
    floorCents: euros < FLOOR_FROM_EUROS.brand ? null : quotedCents(euros * SUCCESSOR.floor),
    basis: { level: 'successor', referenceDate: REFERENCE_DATE, defects: euros < predecessor.newPrice || undefined },
  };
}

export function estimateGoods(input: PricingInput, { coefficients, spreads }: Calibration = fitted): Estimate | null {
  const { goods } = input.identity;
  if (!goods) return null;
  if (goods.newerThanKnown) return estimateSuccessor(input, goods);
  const { euros, basis } = valueGoods(input, goods);
  const terms = Object.entries({ ...marketTerms(input, goods, euros), ...itemTerms(input, goods, euros) });
  const middle = euros * Math.exp(terms.reduce((sum, [term, value]) => sum + value * (coefficients[term] ?? 0), 0));
  const spread = spreads[spreadGroup(goods)] ?? usualSpread(goods);
  const width = Math.exp(spread);
  return {
    lowCents: quotedCents((middle / width) * (basis.defects ? DEFECT_DOUBT : 1)),
    highCents: quotedCents(middle * width),
    confidence: confidenceOf(spread, basis),
    floorCents: floorCentsOf(middle, spread, goods, basis),
    basis,
  };
}
