import { z } from 'zod';
import type { Brand, Sector } from '../../types/goods.ts';
import { labelOf } from './aliases.ts';
import { APPLIANCE_BRANDS } from './brands/appliances.ts';
import { ELECTRONICS_BRANDS } from './brands/electronics.ts';
import { FASHION_BRANDS } from './brands/fashion.ts';
import { OTHER_BRANDS } from './brands/other.ts';
import { SECTORS } from './sectors.ts';
import { aliasesCell, numberCell, readTable, referenceCell, wordsCell } from './table.ts';

const TABLES = [ELECTRONICS_BRANDS, APPLIANCE_BRANDS, FASHION_BRANDS, OTHER_BRANDS];

const heading = z.tuple([wordsCell.pipe(z.array(referenceCell(SECTORS))), numberCell, z.literal('faked').optional()]);
const row = z.tuple([aliasesCell]);

/** A brand may stand in several tiers, one for each sector that it sells in. */
function readBrands(): Map<string, Brand> {
  const brands = new Map<string, Brand>();
  for (const [[sectors, factor, faked], [aliases]] of TABLES.flatMap(table => readTable(table, heading, row))) {
    const name = labelOf(aliases);
    const known = brands.get(name);
    brands.set(name, {
      name,
      aliases: [...new Set([...(known?.aliases ?? []), ...aliases])],
      factors: new Map([...(known?.factors ?? []), ...sectors.map(({ id }) => [id, factor] as const)]),
      oftenFaked: Boolean(faked ?? known?.oftenFaked),
    });
  }
  return brands;
}

export const BRANDS = readBrands();

/** What the brand's items fetch against unbranded ones; null where it is not known to sell. */
export function brandFactor({ factors }: Brand, { id, clothingBrandPower }: Sector): number | null {
  const clothing = factors.get('clothing');
  return factors.get(id) ?? (clothing && clothingBrandPower ? clothing ** clothingBrandPower : null);
}
