import type { PricingInput } from '../../types/estimate.ts';
import type { Goods } from '../../types/goods.ts';
import { agesFromRelease, REFERENCE_YEAR, yearOf } from './age.ts';
import { brandPremium, featureWeight } from './cataloguePrice.ts';
import { conditionFactor } from './wear.ts';

/** The variables of the calibration, which corrects the logarithm of the catalogue's price. */
export type Terms = Record<string, number>;

/** A refurbisher's fixed costs weigh more on an item cheaper than this, in euros. */
const REFURBISHED_PIVOT = 200;

/** What sets an ad's market apart from today's French private seller, for whom every one of these is zero. */
export function marketTerms({ ad, marketplace, evidence, asOf }: PricingInput, goods: Goods, euros: number): Terms {
  const { curve, category } = goods.kind.sector;
  const isElsewhere = marketplace === null;
  const isRefurbisher = evidence.condition?.grade === 'refurbished' && (ad.professional || (isElsewhere && !ad.description));
  // A model's date is already on its curve; the clamp keeps a trend from being extrapolated.
  const yearsBefore = agesFromRelease(goods) ? 0 : Math.max(0, REFERENCE_YEAR - yearOf(asOf));
  return {
    [`market:elsewhere:${curve.id}:${goods.model ? 'model' : 'kind'}`]: Number(isElsewhere && !isRefurbisher),
    'market:refurbisher': Number(isRefurbisher),
    'market:refurbisher:cheapness': isRefurbisher ? Math.log(REFURBISHED_PIVOT / euros) : 0,
    'market:professional': Number(ad.professional),
    [`market:years-before:${category}`]: yearsBefore,
  };
}

/** Corrections to the catalogue's own figures. */
export function itemTerms({ evidence }: PricingInput, goods: Goods): Terms {
  const { kind, brand, model, features, forChild } = goods;
  const condition = Math.log(conditionFactor(goods, evidence));
  const terms: Terms = {
    [`condition:${condition > 0 ? 'fresh' : 'worn'}:${kind.sector.curve.id}`]: condition,
    [model ? `model:${model.id}` : `kind:${kind.id}`]: 1,
    child: Number(forChild),
  };
  if (!model) terms[`tier:${kind.sector.id}`] = Math.log(brandPremium(goods));
  if (!model) terms[`brand:${kind.sector.id}:${brand?.name ?? 'none'}`] = 1;
  for (const id of features) terms[`feature:${id}:${kind.sector.category}`] = featureWeight(goods);
  return terms;
}
