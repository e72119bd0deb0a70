import { brandFactor } from '../../knowledge/catalogue/brands.ts';
import { FEATURES } from '../../knowledge/catalogue/features.ts';
import type { Goods, SizeUnit } from '../../types/goods.ts';
import { computerPrice } from './computerPrice.ts';

/** Price grows as size raised to this power. */
const SIZE_POWER: Record<SizeUnit, number> = { gb: 0.4, in: 1.7, kg: 0.7, l: 0.5, cm: 0.9, seat: 0.6 };
/** Within one model, more storage does not also mean a newer device. */
const MODEL_STORAGE_POWER = 0.14;
/** Matching chairs, tyres or volumes keep their price in a set; anything else is bundled to clear it. */
const SET_POWER = 0.85;
const LOT_POWER = 0.62;
/** A part costs more when it belongs to something dear. */
const USUAL_HOST_PRICE = 200;
const HOST_POWER = 0.4;
/** A child's size saves more on a dear item than on a cheap one. */
const CHILD = { factor: 0.75, atEuros: 5, power: -0.25 };
/** Where a computer's parts give no year, its range also hints at its age. */
const BRAND_POWER_WITH_PARTS = { dated: 0.15, undated: 0.7 };
/** Extras fetch less than they would alone, and never more than a share of the item. */
const EXTRA_SHARE = 0.5;
const MOST_FROM_EXTRAS = { model: 0.6, other: 1 };

export function brandPremium({ brand, kind, model }: Goods): number {
  return (brand && !model && !kind.traits.includes('part') ? brandFactor(brand, kind) : null) ?? 1;
}

function sizeFactor({ kind: { usualSize }, model, size }: Goods): number {
  const reference = model ? model.size : usualSize?.value;
  if (!size || !usualSize || !reference) return 1;
  if (model && usualSize.unit === 'gb') return Math.max(0.5, size / reference) ** MODEL_STORAGE_POWER;
  return (size / reference) ** SIZE_POWER[usualSize.unit];
}

/** A dear brand's price already assumes fine materials, so they count for less as the brand rises. */
export function featureWeight(goods: Goods): number {
  return Math.max(1, brandPremium(goods)) ** -0.6;
}

export function bundleFactor({ extras, model }: Goods, price: number): number {
  const worth = extras.reduce((sum, { usedPrice, quantity }) => sum + usedPrice * quantity, 0);
  return 1 + Math.min(model ? MOST_FROM_EXTRAS.model : MOST_FROM_EXTRAS.other, (EXTRA_SHARE * worth) / price);
}

/** The item's price in euros on the reference date, at the usual age and in the usual condition. */
export function cataloguePrice(goods: Goods): number {
  const { kind, model, parts, quantity, forChild, features, hostPrice } = goods;
  const base = parts
    ? computerPrice(kind, parts) *
      brandPremium(goods) ** BRAND_POWER_WITH_PARTS[parts.processor?.year || parts.graphics ? 'dated' : 'undated']
    : (model ?? kind).usedPrice * brandPremium(goods);
  const materials = FEATURES.filter(({ id }) => features.includes(id)).reduce((product, { factor }) => product * factor, 1);
  const lot =
    ((quantity ?? kind.usualQuantity) / kind.usualQuantity) **
    (['furniture', 'motor', 'misc', 'media'].includes(kind.sector.id) || kind.id === 'firewood' || model ? SET_POWER : LOT_POWER);
  const host = ((hostPrice ?? USUAL_HOST_PRICE) / USUAL_HOST_PRICE) ** HOST_POWER;
  const child = forChild ? CHILD.factor * (base / CHILD.atEuros) ** CHILD.power : 1;
  return base * sizeFactor(goods) * materials ** featureWeight(goods) * lot * host * child;
}
