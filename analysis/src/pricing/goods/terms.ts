import type { PricingInput } from '../../types/estimate.ts';
import type { Goods } from '../../types/goods.ts';
import { agesFromRelease, REFERENCE_YEAR, yearOf } from './age.ts';
import { brandPremium, featureWeight } from './cataloguePrice.ts';
import { conditionFactor } from './wear.ts';

/** The variables of the calibration, which corrects the logarithm of the catalogue's price. */
export type Terms = Record<string, number>;

/** A refurbisher's fixed costs weigh more on an item cheaper than this, in euros. */
const REFURBISHED_PIVOT = 200;
const LOCAL_APPAREL_PIVOT = 50;

/** What sets an ad's market apart from today's French private seller, for whom every one of these is zero. */
export function marketTerms({ ad, marketplace, evidence, asOf }: PricingInput, goods: Goods, euros: number): Terms {
  const { curve, category } = goods.kind.sector;
  const isElsewhere = marketplace === null;
  const isRefurbisher = evidence.condition?.grade === 'refurbished' && (ad.professional || (isElsewhere && !ad.description));
  // A model's date is already on its curve, and in fashion the files cannot tell a date from a source.
  const yearsBefore = agesFromRelease(goods) || category === 'fashion' ? 0 : Math.max(0, REFERENCE_YEAR - yearOf(asOf));
  return {
    [`market:elsewhere:${curve.id}:${goods.model ? 'model' : 'kind'}`]: Number(isElsewhere && !isRefurbisher),
    'market:refurbisher': Number(isRefurbisher),
    'market:refurbisher:cheapness': isRefurbisher ? Math.log(REFURBISHED_PIVOT / euros) : 0,
    'market:professional': Number(ad.professional),
    [`date:years-before:${category}`]: yearsBefore,
  };
}

/** Nobody meets a stranger to sell a 3 € top, so cheap clothes are dearer off Vinted. On Vinted, common title words refine the kind. */
function apparelTerms({ marketplace }: PricingInput, { kind, brand, model, words }: Goods, euros: number): Terms {
  if (marketplace !== 'vinted') return { 'site:local-apparel': Math.max(0, Math.log(LOCAL_APPAREL_PIVOT / euros)) };
  const terms = Object.fromEntries(words.map(word => [`word:${word}`, 1]));
  return brand && !model ? { ...terms, [`line:${brand.name}:${kind.id}`]: 1 } : terms;
}

/** Corrections to the catalogue's own figures. */
export function itemTerms(input: PricingInput, goods: Goods, euros: number): Terms {
  const { kind, brand, model, features, forChild } = goods;
  const condition = Math.log(conditionFactor(goods, input.evidence));
  const terms: Terms = {
    [`condition:${condition > 0 ? 'fresh' : 'worn'}:${kind.sector.curve.id}`]: condition,
    [model ? `model:${model.id}` : `kind:${kind.id}`]: 1,
    child: Number(forChild),
  };
  if (!model) terms[`tier:${kind.sector.id}`] = Math.log(brandPremium(goods));
  if (!model) terms[`brand:${kind.sector.id}:${brand?.name ?? (goods.unlistedBrand ? 'unlisted' : 'none')}`] = 1;
  for (const id of features) terms[`feature:${id}:${kind.sector.category}`] = featureWeight(goods);
  return kind.sector.curve.id === 'apparel' ? { ...terms, ...apparelTerms(input, goods, euros) } : terms;
}
