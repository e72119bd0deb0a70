import { toMajorUnits } from '@analyser/contract/rules/money';
import { REFERENCE_YEAR, yearOf } from '../../../src/pricing/goods/age.ts';
import { spreadGroup, usualSpread, type Calibration } from '../../../src/pricing/goods/estimateGoods.ts';
import { itemTerms, marketTerms } from '../../../src/pricing/goods/terms.ts';
import { valueGoods } from '../../../src/pricing/goods/valueGoods.ts';
import type { PricingInput } from '../../../src/types/estimate.ts';
import type { Listing } from '../listings.ts';
import { fitRegression, frequentTerms, predict, quantile, type Observation, type Terms } from '../regression.ts';

export interface Sample extends Listing {
  input: PricingInput;
}

interface GoodsObservation extends Observation {
  group: string;
  usualSpread: number;
}

/** In rows' worth of trust in the catalogue, by a term's first word. Market levels are left to the data. */
const PENALTIES: Record<string, number> = {
  market: 1,
  condition: 2,
  tier: 40,
  kind: 12,
  brand: 8,
  model: 10,
  word: 25,
  site: 0.3,
  date: 300,
};
const USUAL_PENALTY = 10;
const MIN_ROWS = 10;
const MIN_ROWS_FOR_A_WORD = 40;
const OUTLIER_FROM = 0.25;
const HALF_LIFE_YEARS = 4;
const SHARE_IN_RANGE = 0.7;
const ROWS_OF_TRUST_IN_USUAL_SPREAD = 25;
/** Most model-level rows are recent iPhones, whose prices agree more closely than those of other goods. */
const NARROWEST_SPREAD = 0.17;

function observe({ input, askedCents }: Sample): GoodsObservation[] {
  const { goods } = input.identity;
  if (!goods || goods.newerThanKnown) return [];
  const { euros } = valueGoods(input, goods);
  // An ad from elsewhere sets its own market's level, and never corrects the catalogue.
  const corrections = input.marketplace ? itemTerms(input, goods, euros) : {};
  return [
    {
      terms: { ...marketTerms(input, goods, euros), ...corrections },
      target: Math.log(toMajorUnits(askedCents) / euros),
      weight: 0.5 ** (Math.max(0, REFERENCE_YEAR - yearOf(input.asOf)) / HALF_LIFE_YEARS),
      group: spreadGroup(goods),
      usualSpread: usualSpread(goods),
    },
  ];
}

function withoutRareWords(observations: GoodsObservation[]): GoodsObservation[] {
  const common = new Set(frequentTerms(observations, MIN_ROWS_FOR_A_WORD));
  const isKept = ([term]: [string, number]): boolean => !term.startsWith('word:') || common.has(term);
  return observations.map(row => ({ ...row, terms: Object.fromEntries(Object.entries(row.terms).filter(isKept)) }));
}

function fitSpreads(observations: GoodsObservation[], coefficients: Terms): Calibration['spreads'] {
  const usualSpreads = new Map(observations.map(row => [row.group, row.usualSpread]));
  const spreads = [...usualSpreads].toSorted().flatMap(([group, usual]) => {
    const errors = observations
      .filter(row => row.group === group)
      .map(({ terms, target }) => Math.abs(target - predict(coefficients, terms)));
    if (errors.length < MIN_ROWS) return [];
    const trust = errors.length / (errors.length + ROWS_OF_TRUST_IN_USUAL_SPREAD);
    const spread = Math.max(NARROWEST_SPREAD, trust * quantile(errors, SHARE_IN_RANGE) + (1 - trust) * usual);
    return [[group, Number(spread.toFixed(3))] as const];
  });
  return Object.fromEntries(spreads);
}

export function calibrateGoods(samples: Sample[]): Calibration {
  const observations = withoutRareWords(samples.flatMap(observe));
  const penalty = (term: string): number => PENALTIES[term.replace(/:.*/, '')] ?? USUAL_PENALTY;
  const coefficients = fitRegression(observations, { penalty, minRows: MIN_ROWS, outlierFrom: OUTLIER_FROM });
  return { coefficients, spreads: fitSpreads(observations, coefficients) };
}
