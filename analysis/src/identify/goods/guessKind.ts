import { KINDS_BY_ID } from '../../knowledge/catalogue/kinds.ts';
import { SECTORS } from '../../knowledge/catalogue/sectors.ts';
import type { Brand, Kind } from '../../types/goods.ts';
import type { AdWords } from './adWords.ts';

/** Vinted writes a shoe size as a bare number, and a clothing size as "M / 38 / 10". */
export function shoeSize({ fit }: AdWords): number | null {
  const size = fit.length === 1 ? Number(fit[0]) : NaN;
  return size >= 16 && size <= 49 ? size : null;
}

function kindIdOfBrand({ factors }: Brand, { title, specifications }: AdWords): string | undefined {
  if (factors.has('phone') && [...title, ...specifications].includes('go')) return 'smartphone';
  const [mainSectorId = ''] = factors.keys();
  return factors.size <= 2 ? SECTORS.get(mainSectorId)?.usualKindId : undefined;
}

function guessKindId(ad: AdWords, brand: Brand | undefined): string | undefined {
  if (ad.fit.length > 0 && !brand?.factors.has('cycle')) return shoeSize(ad) ? 'shoes' : 'clothes';
  if (ad.hasGenre) return 'book';
  return brand && kindIdOfBrand(brand, ad);
}

/** For an ad that names no kind: what its attributes or its brand imply. */
export function guessKind(ad: AdWords, brand: Brand | undefined): Kind | undefined {
  return KINDS_BY_ID.get(guessKindId(ad, brand) ?? '');
}
