import { toCents, toMajorUnits } from '@analyser/contract/rules/money';
import { REFERENCE_DATE } from '../../knowledge/catalogue/sectors.ts';
import type { EstimateBasis, PricingInput } from '../../types/estimate.ts';
import type { Goods } from '../../types/goods.ts';
import type { FactName } from '../../types/passage.ts';
import { ageFactor, agesFromRelease, dateFactor, statedAge, yearOf } from './age.ts';
import { bundleFactor, cataloguePrice } from './cataloguePrice.ts';
import { batteryFactor, conditionFactor, defectFactor, overlapFactor } from './wear.ts';

/** The catalogue's opinion, before calibration. */
interface Valuation {
  euros: number;
  basis: EstimateBasis;
}

const LEVELS = { model: 'model', line: 'brand', parts: 'brand', brand: 'brand', kind: 'kind' } as const;

/** Even sealed, a private seller must undercut the shops. */
const MOST_OF_NEW_PRICE = 0.92;
const LEAST_HEADROOM = 1.05;
const USUAL_SHARE_OF_NEW_PRICE = 0.45;
const STATED_PRICE_WEIGHT = 0.65;
const MOST_FROM_STATED_PRICE = 2;

function latestNumber({ evidence }: PricingInput, name: FactName): number | undefined {
  return Number(evidence.facts.findLast(fact => fact.name === name)?.value) || undefined;
}

/** How far youth and condition can lift a model above its used price. */
function headroom({ model }: Goods): number {
  return model && !model.collectable ? Math.max(LEAST_HEADROOM, (MOST_OF_NEW_PRICE * model.newPrice) / model.usedPrice) : Infinity;
}

/** A new price that the seller states is weak evidence, and capped so that inflating it earns little. */
function statedPriceFactor(newPriceCents: number | undefined, usedPrice: number): number {
  if (!newPriceCents) return 1;
  const pull = ((USUAL_SHARE_OF_NEW_PRICE * toMajorUnits(newPriceCents)) / usedPrice) ** STATED_PRICE_WEIGHT;
  return Math.min(MOST_FROM_STATED_PRICE, Math.max(1 / MOST_FROM_STATED_PRICE, pull));
}

function ageBasis(goods: Goods, ageYears: number | null, asOf: string): EstimateBasis['age'] {
  if (ageYears !== null && ageFactor(goods, ageYears) !== 1) return { ageYears, since: 'purchase' };
  if (!goods.model || goods.model.broad || !agesFromRelease(goods)) return undefined;
  return { ageYears: Math.max(0, yearOf(asOf) - goods.model.released), since: 'release' };
}

/** How closely the item was recognised. */
export function precisionOf({ model, brand, parts }: Goods): keyof typeof LEVELS {
  if (model) return model.broad ? 'line' : 'model';
  if (parts) return 'parts';
  return brand ? 'brand' : 'kind';
}

export function valueGoods(input: PricingInput, goods: Goods): Valuation {
  const { evidence, asOf } = input;
  const { model } = goods;
  const price = cataloguePrice(goods);
  const ageYears = statedAge(input);
  const batteryPercent = latestNumber(input, 'battery_percent');
  const statedNewPrice = model ? undefined : latestNumber(input, 'new_price_cents');
  const condition = conditionFactor(goods, evidence);
  const freshness = dateFactor(goods, asOf) * ageFactor(goods, ageYears) * condition * batteryFactor(batteryPercent);
  const defects = defectFactor(evidence);
  const state = Math.min(freshness * overlapFactor(condition, defects), headroom(goods)) * defects;
  return {
    euros: price * state * bundleFactor(goods, price) * statedPriceFactor(statedNewPrice, price),
    basis: {
      level: LEVELS[precisionOf(goods)],
      referenceDate: REFERENCE_DATE,
      newPriceCents: model && !model.broad ? toCents(model.newPrice) : statedNewPrice,
      age: ageBasis(goods, ageYears, asOf),
      batteryPercent,
      condition: evidence.condition?.grade,
      defects: defects < 1 || undefined,
      bundle: goods.extras.length > 0 || undefined,
      statedNewPrice: statedNewPrice ? true : undefined,
    },
  };
}
