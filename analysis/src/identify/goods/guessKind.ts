import { mainSectorOf, usualKindOf } from '../../knowledge/catalogue/brands.ts';
import { KINDS_BY_ID } from '../../knowledge/catalogue/kinds.ts';
import type { Brand, Kind } from '../../types/goods.ts';
import type { AdWords } from './adWords.ts';

const SHOE_SIZE = /\b(?:3[6-9]|4[0-7])\b/;
const PHONE_SPECIFICATION = /\b(?:(?:8|16|32|64|128|256|512) go|[45] g|(?:dual|double) sim)\b/;

/** Vinted writes a shoe size as a bare number, and a clothing size as "M / 38 / 10". */
export function shoeSize({ fit }: AdWords): number | null {
  const size = fit.length === 1 ? Number(fit[0]) : NaN;
  return size >= 16 && size <= 49 ? size : null;
}

function kindIdOfBrand(brand: Brand): string | undefined {
  return usualKindOf(brand)?.id ?? (brand.factors.size <= 2 ? mainSectorOf(brand)?.usualKindId : undefined);
}

function guessKindId(ad: AdWords, brand: Brand | undefined): string | undefined {
  if (ad.fit.length > 0 && !brand?.factors.has('cycle')) return shoeSize(ad) ? 'shoes' : 'clothes';
  if (ad.hasGenre) return 'book';
  const title = ad.title.join(' ');
  if (brand?.factors.has('clothing') && SHOE_SIZE.test(title)) return 'shoes';
  return (brand && kindIdOfBrand(brand)) ?? (PHONE_SPECIFICATION.test(title) ? 'smartphone' : undefined);
}

/** For an ad that names no kind: what its attributes or its brand imply. */
export function guessKind(ad: AdWords, brand: Brand | undefined): Kind | undefined {
  return KINDS_BY_ID.get(guessKindId(ad, brand) ?? '');
}
