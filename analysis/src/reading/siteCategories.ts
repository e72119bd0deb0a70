import type { Category } from '@analyser/contract/schemas/enums';
import { toKey } from './lines.ts';

const CATEGORY_NAMES: [Category, RegExp][] = [
  ['other', /equipement (?:auto|moto|velo)|auto ?parts|velos|bicycles|jouets|toys|ameublement|furniture|bricolage|livres/],
  ['appliances', /electromenager|appliances/],
  ['vehicles', /voitures|motos|utilitaires|caravaning|vehicules|vehicles/],
  ['electronics', /electronique|electronics|ordinateurs|informatique|telephones|phones|consoles|tablettes|photo, audio|jeux video/],
  ['fashion', /vetements|chaussures|sacs|bagagerie|montres|clothing|clothes|shoes|bags/],
];

/** Our category for a breadcrumb or a site's category name. */
export function categoryOfTrail(trail: string): Category | null {
  const key = toKey(trail);
  return CATEGORY_NAMES.find(([, names]) => names.test(key))?.[0] ?? null;
}
