import { REFERENCE_DATE } from '../../knowledge/catalogue/sectors.ts';
import { fold } from '../../text/fold.ts';
import type { PricingInput } from '../../types/estimate.ts';
import type { Curve, Goods } from '../../types/goods.ts';

const TIME_AGO = /\bachete\w* (?:\w+ ){0,3}il y a (\d\d?|un) (an|mois)|\bbought (?:\w+ ){0,3}(\d\d?|a) (year|month)s? ago/;
const TITLE_YEAR = /\b(?!2000)20[0-3]\d\b(?! ?(?:€|eur|w\b))/;

/** Sellers mostly state an age that flatters, and a model's used price already reflects its generation. */
const AGE_WEIGHT = 0.75;
const AGE_WEIGHT_WITH_MODEL = 0.5;
const USUAL_SHARE_OF_MODEL_AGE = 0.6;
const USED_SHARE_AT_LAUNCH = 0.85;

/** An ISO year, month or day as a fractional year. */
export function yearOf(date: string): number {
  const [year = NaN, month = 7, day = 1] = date.split('-').map(part => parseInt(part));
  return year + (month - 1) / 12 + (day - 1) / 365;
}

export const REFERENCE_YEAR = yearOf(REFERENCE_DATE);

function retention({ rate, floor }: Curve, ageYears: number): number {
  return floor + (1 - floor) * Math.exp(-rate * Math.max(0, ageYears));
}

/** Electronics and small appliances are superseded; a sofa or a pair of trainers only wears. */
export function agesFromRelease({ kind: { sector }, model }: Goods): boolean {
  const isSuperseded = sector.category === 'electronics' || ['kitchen', 'care', 'ride'].includes(sector.id);
  return isSuperseded && model !== null && !model.collectable;
}

/** Carries a model's used price from the reference date to the day of the analysis. */
export function dateFactor(goods: Goods, asOf: string): number {
  const { kind, model } = goods;
  if (!model || !agesFromRelease(goods)) return 1;
  const { curve } = kind.sector;
  const onDay = retention(curve, yearOf(asOf) - model.released);
  const onReference = retention(curve, REFERENCE_YEAR - model.released);
  if (onDay <= onReference) return onDay / onReference;
  // Looking back, a model that has held its value well only climbs to what it fetched at launch.
  const atLaunch = Math.max(1, (USED_SHARE_AT_LAUNCH * model.newPrice) / model.usedPrice);
  return Math.min(onDay / onReference, 1 + ((atLaunch - 1) * (onDay - onReference)) / (1 - onReference));
}

/** How long ago the seller says that the item was bought or made. */
export function statedAge({ ad, evidence, asOf }: PricingInput): number | null {
  const dated = evidence.facts.findLast(({ name }) => name === 'purchase_date') ?? evidence.facts.findLast(({ name }) => name === 'year');
  const date = dated?.value ?? TITLE_YEAR.exec(fold(ad.title ?? ''))?.[0];
  if (date) return Math.max(0, yearOf(asOf) - yearOf(String(date)));
  const [count, unit = ''] =
    TIME_AGO.exec(fold(ad.description ?? ''))
      ?.slice(1)
      .filter(Boolean) ?? [];
  return count ? (Number(count) || 1) / (unit.startsWith('mo') ? 12 : 1) : null;
}

/** What an item of this age fetches against the usual one on sale. */
export function ageFactor({ kind, model, parts }: Goods, ageYears: number | null): number {
  // An appliance stays on sale for years, so its model says less of its age than a phone's does.
  const isDatedByModel = kind.sector.category === 'electronics' && model !== null && !model.broad;
  const isDatedOtherwise = isDatedByModel || Boolean(parts?.processor?.year ?? parts?.graphics);
  if (ageYears === null || model?.collectable || isDatedOtherwise) return 1;
  const { curve } = kind.sector;
  const usualAge = Math.min(curve.usualAgeYears, model ? USUAL_SHARE_OF_MODEL_AGE * (REFERENCE_YEAR - model.released) : Infinity);
  return (retention(curve, ageYears) / retention(curve, usualAge)) ** (model ? AGE_WEIGHT_WITH_MODEL : AGE_WEIGHT);
}
