import { z } from 'zod';
import type { Brand, Kind, Sector } from '../../types/goods.ts';
import { labelOf } from './aliases.ts';
import { APPLIANCE_BRANDS } from './brands/appliances.ts';
import { ELECTRONICS_BRANDS } from './brands/electronics.ts';
import { FASHION_BRANDS } from './brands/fashion.ts';
import { OTHER_BRANDS } from './brands/other.ts';
import { KINDS_BY_ID } from './kinds.ts';
import { SECTORS } from './sectors.ts';
import { APPLIANCE_SPECIALITIES } from './specialities/appliances.ts';
import { ELECTRONICS_SPECIALITIES } from './specialities/electronics.ts';
import { FASHION_SPECIALITIES } from './specialities/fashion.ts';
import { HOME_SPECIALITIES } from './specialities/home.ts';
import { LEISURE_SPECIALITIES } from './specialities/leisure.ts';
import { aliasesCell, numberCell, readTable, referenceCell, wordsCell } from './table.ts';

const TIERS = [ELECTRONICS_BRANDS, APPLIANCE_BRANDS, FASHION_BRANDS, OTHER_BRANDS];
const SPECIALITIES = [ELECTRONICS_SPECIALITIES, APPLIANCE_SPECIALITIES, FASHION_SPECIALITIES, HOME_SPECIALITIES, LEISURE_SPECIALITIES];

const tierHeading = z.tuple([wordsCell.pipe(z.array(referenceCell(SECTORS))), numberCell, z.literal('faked').optional()]);
const tierRow = z.tuple([aliasesCell]);
const specialityHeading = z.tuple([referenceCell(KINDS_BY_ID)]);
const specialityRow = z.tuple([aliasesCell, numberCell]);

/** A brand may stand in several tiers, one for each sector that it sells in, and have several specialities. */
function readBrands(): Map<string, Brand> {
  const brands = new Map<string, Brand>();
  const brandCalled = (aliases: string[]): Brand => {
    const name = labelOf(aliases);
    const brand = brands.get(name) ?? { name, aliases, factors: new Map(), specialities: new Map(), oftenFaked: false };
    brand.aliases = [...new Set([...brand.aliases, ...aliases.slice(1)])];
    brands.set(name, brand);
    return brand;
  };
  for (const [[sectors, factor, faked], [aliases]] of TIERS.flatMap(table => readTable(table, tierHeading, tierRow))) {
    const brand = brandCalled(aliases);
    for (const { id } of sectors) brand.factors.set(id, factor);
    brand.oftenFaked ||= Boolean(faked);
  }
  for (const [[kind], [aliases, usedPrice]] of SPECIALITIES.flatMap(table => readTable(table, specialityHeading, specialityRow))) {
    brandCalled(aliases).specialities.set(kind, usedPrice);
  }
  return brands;
}

export const BRANDS = readBrands();

/** A maker of dear saddles also asks more for its other riding gear, though by less. */
const SIDELINE_POWER = 0.6;

/** What the brand's items of this kind fetch against unbranded ones; null where it is not known to sell. */
export function brandFactor({ factors, specialities }: Brand, kind: Kind): number | null {
  const { id, clothingBrandPower } = kind.sector;
  const [own, tier, clothing] = [specialities.get(kind), factors.get(id), factors.get('clothing')];
  if (own) return own / kind.usedPrice;
  if (tier) return tier;
  if (clothing && clothingBrandPower) return clothing ** clothingBrandPower;
  const [neighbour, usedPrice = 0] = [...specialities].find(([{ sector }]) => sector === kind.sector) ?? [];
  return neighbour ? (usedPrice / neighbour.usedPrice) ** SIDELINE_POWER : null;
}

/** What a brand sells when an ad does not say: its first speciality if it stands in no tier, or the only one in its only sector. */
export function usualKindOf({ factors, specialities }: Brand): Kind | undefined {
  const [first] = specialities.keys();
  const isNarrow = specialities.size === 1 && factors.size === 1 && !first?.sector.usualKindId && factors.has(first?.sector.id ?? '');
  return factors.size === 0 || isNarrow ? first : undefined;
}

export function mainSectorOf(brand: Brand): Sector | undefined {
  const [id = ''] = brand.factors.keys();
  return SECTORS.get(id) ?? usualKindOf(brand)?.sector;
}
