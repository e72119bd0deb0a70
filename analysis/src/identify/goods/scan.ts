import { brandFactor, BRANDS } from '../../knowledge/catalogue/brands.ts';
import { KINDS } from '../../knowledge/catalogue/kinds.ts';
import { MODELS } from '../../knowledge/catalogue/models.ts';
import type { Brand, Kind, Model } from '../../types/goods.ts';
import { AliasIndex, encloses, overlap, phrasesOf, type Mention } from './AliasIndex.ts';
import { endsOnCount, GenerationIndex, hasUnknownSuffix } from './GenerationIndex.ts';
import { isImitated } from './splitTitle.ts';

/** The catalogue entries that a piece of text names, in reading order. */
export interface Scan {
  words: string[];
  kinds: Mention<Kind>[];
  /** Those of `kinds` that are named in English, and those that are named in another language; a word may be both. */
  englishKinds: Mention<Kind>[];
  nativeKinds: Mention<Kind>[];
  brands: Mention<Brand>[];
  models: Mention<Model>[];
  /** The latest known model of a series whose later generation the text names. */
  outdated: Model | null;
}

/** Sellers drop or swap the small words of a French name: "vélo route", "casque pour vélo". */
const withLooseLinks = (alias: string): string => alias.replace(/ (?:de |à |en |d')(?![^[{]*[\]}])/g, ' [de/d/à/en/pour] ');

const kindIndex = new AliasIndex(KINDS, ({ aliases }) => [...aliases.fr.map(withLooseLinks), ...aliases.other]);
const englishKindIndex = new AliasIndex(KINDS, ({ aliases }) => aliases.en);
const brandIndex = new AliasIndex(BRANDS.values(), ({ aliases }) => aliases.map(alias => alias.replace(/(?<=\w) ?& ?/, ' [et/and/y] ')));
const modelIndex = new AliasIndex(MODELS, ({ aliases }) => aliases);
const generations = new GenerationIndex(modelIndex.namings);

/** Drops what is only a piece of a fuller name: the "table" of "table de mixage". */
function fullest<Entry>(mentions: Mention<Entry>[]): Mention<Entry>[] {
  const kept: Mention<Entry>[] = [];
  for (const mention of mentions.toSorted((a, b) => a.start - b.start || b.weight - a.weight)) {
    const last = kept.at(-1);
    if (!last || !overlap(last, mention) || (last.start === mention.start && last.weight === mention.weight)) kept.push(mention);
  }
  return kept;
}

/** The "balance" of "New Balance" is no pair of scales, nor the "pull" of "Pull&Bear" a jumper; but an "Ice-Watch" is a watch. */
function isInBrandName(kind: Mention<Kind>, brands: Mention<Brand>[]): boolean {
  return brands.some(brand => encloses(brand, kind) && (kind.end < brand.end || !brandFactor(brand.entry, kind.entry)));
}

/** Fashion sellers borrow famous names for look-alikes, so there another brand rules the model out. */
function isCredible({ entry, famous }: Mention<Model>, brands: Brand[]): boolean {
  if (brands.includes(entry.brand)) return true;
  return famous && !(entry.kind.sector.category === 'fashion' && brands.some(brand => brandFactor(brand, entry.kind)));
}

/** `statedBrands` are known from elsewhere in the ad. */
export function scan(words: string[], statedBrands: Brand[] = []): Scan {
  const phrases = phrasesOf(words);
  const nativeKinds = kindIndex.find(phrases);
  const englishKinds = englishKindIndex.find(phrases);
  const allKinds = [...nativeKinds, ...englishKinds];
  const brands = brandIndex.find(phrases).filter(brand => !brand.ambiguous || !allKinds.some(kind => encloses(kind, brand)));
  const allBrands = [...statedBrands, ...brands.filter(({ start }) => !isImitated(words, start)).map(({ entry }) => entry)];
  const kinds = fullest(allKinds.filter(kind => !isInBrandName(kind, brands)));
  const named = modelIndex.find(phrases).filter(mention => isCredible(mention, allBrands));
  const models = named.filter(mention => !endsOnCount(mention, words, named));
  const unknownVariants = fullest(models).filter(mention => hasUnknownSuffix(mention, words));
  return {
    words,
    kinds,
    englishKinds,
    nativeKinds,
    brands: fullest(brands),
    models: models.filter(mention => !unknownVariants.some(variant => overlap(variant, mention))),
    outdated: generations.findOutdated(words, phrases, allBrands, fullest(models)[0]),
  };
}
