import { brandFactor } from '../../knowledge/catalogue/brands.ts';
import { FEATURES } from '../../knowledge/catalogue/features.ts';
import type { Brand, Goods, Kind } from '../../types/goods.ts';
import type { AdWords } from './adWords.ts';
import { findItem, isAccessory, type Item } from './findItem.ts';
import { shoeSize } from './guessKind.ts';
import { isDoubtful } from './isDoubtful.ts';
import { readParts } from './readParts.ts';
import { countBefore, readQuantity } from './readQuantity.ts';
import { readSize } from './readSize.ts';
import type { Recognition } from './recognise.ts';
import { scan, type Scan } from './scan.ts';
import { extrasOf } from './splitTitle.ts';
import { isNumber } from './words.ts';

const CHILD =
  /\b(?:enfants?|bebe|fille|garcon|junior|kids?|baby|girls|boys|nin[oa]|bambin[oa]|bimb[oa]|kinder|(?<!garantie? |a |de )(?:1[0-4]|\d) (?:ans|years|anos|anni)|(?<!garantie? |a )\d\d? (?:mois|months))\b/;
const SMALLEST_ADULT_SHOE = 35;
/** What sellers put in the brand field when there is none. */
const NO_BRAND =
  /^(?:(?:sans|sin|senza|no|ohne|geen)\b|aucune|autre|inconnu|unbranded|unknown|sonstige|onbekend|merkloos|fashion$|local$|boutique)/;

/** The first brand that sells this kind, or its own narrower line: "Asus ROG" over "Asus". */
function chooseBrand(brands: Brand[], kind: Kind): Brand | null {
  // The brand beside a case or a charger is that of the device that it fits, unless it is known for them.
  const isFitted = isAccessory(kind) && kind.sector.id === 'gadget';
  const [first, ...others] = brands.filter(brand => (isFitted ? brand.specialities.has(kind) : brandFactor(brand, kind)));
  return first ? (others.find(({ name }) => name.startsWith(`${first.name} `)) ?? first) : null;
}

function isForChild({ sector, traits }: Kind, ad: AdWords): boolean {
  if (traits.includes('child') || !(sector.category === 'fashion' || ['cycle', 'sport'].includes(sector.id))) return false;
  const size = sector.id === 'shoes' ? shoeSize(ad) : null;
  return size ? size < SMALLEST_ADULT_SHOE : CHILD.test([...ad.title, ...ad.fit].join(' '));
}

function readFeatures(kind: Kind, headline: string, description: string): string[] {
  return FEATURES.filter(({ appliesTo }) => appliesTo.includes(kind.sector.id) || appliesTo.includes(kind.id))
    .filter(({ pattern, described }) => pattern.test(headline) || described?.test(description))
    .map(({ id }) => id);
}

function readExtras({ end }: Item, { words }: Scan, brands: Brand[]): Goods['extras'] {
  return extrasOf(words, end).flatMap(extra => {
    const item = findItem(scan(extra, brands), brands);
    if (!item || item.kind.traits.some(trait => trait === 'part' || trait === 'vague')) return [];
    const quantity = (countBefore(extra, item.start) ?? 1) - Number(item.kind.traits.includes('supplied'));
    return quantity > 0 ? { usedPrice: (item.model ?? item.kind).usedPrice, quantity } : [];
  });
}

/** Reads all that moves the recognised item's price. */
export function describeGoods(item: Item, { title, brands, newerThanKnown, predecessor }: Recognition, ad: AdWords): Goods {
  const { kind, model } = item;
  const headline = [...ad.title, ',', ...ad.specifications];
  const text = headline.join(' ');
  const brand = model?.brand ?? chooseBrand(brands, kind);
  const isPricedByParts = kind.sector.id === 'computer' && !model && brand?.name !== 'Apple';
  return {
    kind,
    brand,
    model,
    newerThanKnown,
    predecessor,
    doubtful: isDoubtful(item, title),
    size: readSize(kind, text) ?? readSize(kind, ad.opening.join(' '), 'with unit'),
    quantity: readQuantity(item, ad.title),
    forChild: isForChild(kind, ad),
    features: model ? [] : readFeatures(kind, text, ad.description.join(' ')),
    words: ad.title.filter(word => word.length > 2 && !isNumber(word)),
    unlistedBrand: !brand && ad.brand.length > 0 && !NO_BRAND.test(ad.brand.join(' ')),
    hostPrice: item.host?.usedPrice ?? null,
    parts: isPricedByParts ? readParts([...headline, ',', ...ad.description]) : null,
    extras: kind.sector.category === 'fashion' ? [] : readExtras(item, title, brands),
  };
}
