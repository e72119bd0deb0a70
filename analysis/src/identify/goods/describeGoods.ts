import { brandFactor } from '../../knowledge/catalogue/brands.ts';
import { FEATURES } from '../../knowledge/catalogue/features.ts';
import type { Brand, Goods, Kind } from '../../types/goods.ts';
import type { AdWords } from './adWords.ts';
import { findItem, isAccessory, type Item } from './findItem.ts';
import { shoeSize } from './guessKind.ts';
import { readParts } from './readParts.ts';
import { countBefore, readQuantity } from './readQuantity.ts';
import { readSize } from './readSize.ts';
import type { Recognition } from './recognise.ts';
import { scan, type Scan } from './scan.ts';
import { extrasOf, subjectLength } from './splitTitle.ts';
import { isNumber } from './words.ts';

const CHILD =
  /\b(?:enfants?|bebe|fille|garcon|junior|kids?|baby|girls|boys|nin[oa]|bambin[oa]|bimb[oa]|kinder|(?<!garantie? |a |de )(?:1[0-4]|\d) (?:ans|years|anos|anni)|(?<!garantie? |a )\d\d? (?:mois|months))\b/;
const SMALLEST_ADULT_SHOE = 35;
/** What sellers put in the brand field when there is none. */
const NO_BRAND =
  /^(?:(?:sans|sin|senza|no|ohne|geen)\b|aucune|autre|inconnu|unbranded|unknown|sonstige|onbekend|merkloos|fashion$|local$|boutique)/;

/** Words that may open a title without naming anything. */
const PREAMBLE = new Set(
  `, vend vends vendo vente selling urgent superbe magnifique beau belle tres joli jolie grand grande neuf neuve new nouveau nouvelle
  authentique veritable genuine original pack mon ma un une le la les de promo rare vintage`.split(/\s+/)
);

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

/** An unknown word before the item ("Nappe HDMI PS5") or an accessory right after it ("PS5 FIFA 23") may be what is really sold. */
function isDoubtful(item: Item, { words, kinds, brands }: Scan): boolean {
  const isKnown = (word: string, at: number): boolean => PREAMBLE.has(word) || brands.some(({ start, end }) => at >= start && at < end);
  const followers = kinds.filter(({ start }) => start >= item.end && start < Math.min(item.end + 2, subjectLength(words)));
  const hasAccessory = followers.some(({ entry }) => isAccessory(entry) && entry.id !== 'battery');
  return item.end === 0 || hasAccessory || !words.slice(0, item.start).every(isKnown);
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
export function describeGoods(item: Item, { title, brands, newerThanKnown }: Recognition, ad: AdWords): Goods {
  const { kind, model } = item;
  const headline = [...ad.title, ',', ...ad.specifications];
  const text = headline.join(' ');
  const brand = model?.brand ?? chooseBrand(brands, kind);
  const features = model ? [] : FEATURES.filter(({ sectorIds, pattern }) => sectorIds.includes(kind.sector.id) && pattern.test(text));
  const isPricedByParts = kind.sector.id === 'computer' && !model && brand?.name !== 'Apple';
  return {
    kind,
    brand,
    model,
    newerThanKnown,
    doubtful: isDoubtful(item, title),
    size: readSize(kind, text) ?? readSize(kind, ad.opening.join(' '), 'with unit'),
    quantity: readQuantity(item, ad.title),
    forChild: isForChild(kind, ad),
    features: features.map(({ id }) => id),
    words: ad.title.filter(word => word.length > 2 && !isNumber(word)),
    unlistedBrand: !brand && ad.brand.length > 0 && !NO_BRAND.test(ad.brand.join(' ')),
    hostPrice: item.host?.usedPrice ?? null,
    parts: isPricedByParts ? readParts([...headline, ',', ...ad.description]) : null,
    extras: kind.sector.category === 'fashion' ? [] : readExtras(item, title, brands),
  };
}
