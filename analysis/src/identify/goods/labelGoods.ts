import type { Locale } from '@analyser/contract/schemas/enums';
import { capitalise, labelOf, parseAlias } from '../../knowledge/catalogue/aliases.ts';
import { withBrand } from '../../knowledge/catalogue/models.ts';
import { fold } from '../../text/fold.ts';
import type { Goods, Kind, Model } from '../../types/goods.ts';
import type { Bilingual } from '../../types/wording.ts';
import { phrasesOf } from './AliasIndex.ts';
import { keyOf, wordsOfName } from './words.ts';

const BYTE = { fr: 'o', en: 'B' };

function isNamedIn(words: string[]): (name: string) => boolean {
  const keys = new Set(phrasesOf(words).map(({ key }) => key));
  return name => keys.has(keyOf(wordsOfName(name)));
}

function sizeLabel({ kind, size }: Goods, locale: Locale): string {
  if (!size) return '';
  if (kind.usualSize?.unit === 'in') return ` ${size}"`;
  if (kind.usualSize?.unit !== 'gb') return '';
  return size >= 1000 ? ` ${Math.round(size / 1000)} T${BYTE[locale]}` : ` ${size} G${BYTE[locale]}`;
}

/** Minor kinds gather several things of like price, so an epilator is called by its own alias and not "Shaver". */
function kindLabel({ label, aliases, typeId, sector }: Kind, title: string[], locale: Locale): string {
  if (typeId !== null && !['accessory', 'tool', 'furniture', 'clothing'].includes(sector.id)) return label[locale];
  const plainAliases = aliases[locale].map(parseAlias).filter(({ qualifiers, ambiguous }) => qualifiers.length === 0 && !ambiguous);
  const used = plainAliases.flatMap(({ spellings }) => spellings).find(isNamedIn(title));
  return used ? capitalise(used.trim().replace(/ +/g, ' ').replace(' d ', " d'")) : label[locale];
}

/** Siblings of like price share a row, so the one that the title names is shown: a "B30" is not called "B22". */
function modelLabel({ aliases, brand }: Model, title: string[]): string {
  const { spellings, qualifiers } = parseAlias(aliases[0] ?? '');
  const said = [...spellings, ...qualifiers.flat()].filter(isNamedIn(title));
  return withBrand(labelOf(aliases, isNamedIn(wordsOfName(said.join(', ')))), brand);
}

function nameOf({ kind, brand, model }: Goods, title: string[], locale: Locale): string {
  if (model) return modelLabel(model, title);
  const name = kindLabel(kind, title, locale);
  if (!brand || fold(name).includes(fold(brand.name))) return name;
  return locale === 'fr' ? `${name} ${brand.name}` : `${brand.name} ${name.replace(/^[A-Z](?=[a-z]+\b)/, letter => letter.toLowerCase())}`;
}

/** What was recognised, in the catalogue's words. */
export function labelGoods(goods: Goods, title: string[]): Bilingual {
  const labelIn = (locale: Locale): string => nameOf(goods, title, locale) + sizeLabel(goods, locale);
  return { fr: labelIn('fr'), en: labelIn('en') };
}
