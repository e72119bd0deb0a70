import type { Locale } from '@analyser/contract/schemas/enums';
import { capitalise, parseAlias } from '../../knowledge/catalogue/aliases.ts';
import { fold } from '../../text/fold.ts';
import type { Goods, Kind } from '../../types/goods.ts';
import type { Bilingual } from '../../types/wording.ts';
import { phrasesOf } from './AliasIndex.ts';
import { keyOf, wordsOfName } from './words.ts';

const BYTE = { fr: 'o', en: 'B' };

function sizeLabel({ kind, size }: Goods, locale: Locale): string {
  if (!size) return '';
  if (kind.usualSize?.unit === 'in') return ` ${size}"`;
  if (kind.usualSize?.unit !== 'gb') return '';
  return size >= 1000 ? ` ${Math.round(size / 1000)} T${BYTE[locale]}` : ` ${size} G${BYTE[locale]}`;
}

/** Minor kinds gather several things of like price, so an epilator is called by its own alias and not "Shaver". */
function kindLabel({ label, aliases, typeId, sector }: Kind, title: string[], locale: Locale): string {
  if (typeId !== null && !['accessory', 'tool', 'furniture', 'clothing'].includes(sector.id)) return label[locale];
  const keys = new Set(phrasesOf(title).map(({ key }) => key));
  const plainAliases = aliases[locale].map(parseAlias).filter(({ qualifiers, ambiguous }) => qualifiers.length === 0 && !ambiguous);
  const used = plainAliases.flatMap(({ spellings }) => spellings).find(spelling => keys.has(keyOf(wordsOfName(spelling))));
  return used ? capitalise(used.trim().replace(/ +/g, ' ').replace(' d ', " d'")) : label[locale];
}

function nameOf({ kind, brand, model }: Goods, title: string[], locale: Locale): string {
  if (model) return model.label;
  const name = kindLabel(kind, title, locale);
  if (!brand || fold(name).includes(fold(brand.name))) return name;
  return locale === 'fr' ? `${name} ${brand.name}` : `${brand.name} ${name.replace(/^[A-Z](?=[a-z]+\b)/, letter => letter.toLowerCase())}`;
}

/** What was recognised, in the catalogue's words. */
export function labelGoods(goods: Goods, title: string[]): Bilingual {
  const labelIn = (locale: Locale): string => nameOf(goods, title, locale) + sizeLabel(goods, locale);
  return { fr: labelIn('fr'), en: labelIn('en') };
}
