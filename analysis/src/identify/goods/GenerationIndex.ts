import type { Brand, Model } from '../../types/goods.ts';
import type { Mention, Naming, Phrase } from './AliasIndex.ts';
import { isNumber, isPlural, keyOf } from './words.ts';

const UNITS = new Set('go to g l kg w v k h hz mm cm ah pouces % an ans mois en x fois ram d in sim m'.split(' '));
const SOLD_ALONG = new Set('manettes jeux batteries joycons coques controllers games mandos juegos'.split(' '));
const VARIANT_SUFFIXES = new Set('pro max ultra lite mini air fe mark'.split(' '));
const LAST_SEQUEL = 4;
const CHIP = 'm';

const hasGenerations = ({ kind }: Model): boolean => kind.sector.category === 'electronics' || ['kitchen', 'care'].includes(kind.sector.id);

/** The "2" of "Switch 2 manettes" counts controllers. */
export function endsOnCount({ end, words: name }: Mention<Model>, words: string[], named: Mention<Model>[]): boolean {
  const next = words[end] ?? '';
  if (name.length === 1) return isNumber(name[0]) && UNITS.has(next) && next.length > 1;
  const standsWithoutNumber = named.some(other => other.end === end - 1);
  return isNumber(name.at(-1)) && standsWithoutNumber && (SOLD_ALONG.has(next) || ['ans', 'mois'].includes(next));
}

/** A "Pixel 9 Ultra" is not a Pixel 9. */
export function hasUnknownSuffix({ entry, end, qualifiers }: Mention<Model>, words: string[]): boolean {
  const next = words[end] ?? '';
  const isNamedByVariant =
    ['phone', 'tablet', 'photo', 'wearable'].includes(entry.kind.sector.id) && !entry.kind.traits.includes('accessory');
  return isNamedByVariant && VARIANT_SUFFIXES.has(next) && !qualifiers.flat().includes(next);
}

/** The whole number at this position, unless it measures or counts something. */
function generationAt(words: string[], position: number): number | null {
  const [word, next = ''] = words.slice(words[position] === 'mark' ? position + 1 : position);
  const generation = Number(word);
  const counts = generation <= LAST_SEQUEL && (isPlural(next) || SOLD_ALONG.has(`${next}s`) || next === 'joy');
  return Number.isInteger(generation) && !UNITS.has(next) && !counts ? generation : null;
}

/** Apple's computers and tablets are numbered by their chip, wherever it stands in the title. */
function chipOf({ qualifiers }: Naming<Model>): string[] {
  const number = qualifiers.flat().find(qualifier => /^m\d$/.test(qualifier))?.[1];
  return number ? [CHIP, number] : [];
}

/** Knows how far each numbered series goes ("iphone" to 17), so that a later one is not mistaken for an old one. */
export class GenerationIndex {
  private readonly latest = new Map<string, Map<Brand, Naming<Model> & { generation: number }>>();

  constructor(namings: Naming<Model>[]) {
    for (const naming of namings.filter(({ entry }) => hasGenerations(entry))) {
      const words = [...naming.words, ...chipOf(naming)];
      const position = words.findIndex(isNumber);
      if (position < 1) continue;
      const stem = keyOf(words.slice(position < naming.words.length ? 0 : naming.words.length, position));
      const generation = Number(words[position]);
      const byBrand = this.latest.get(stem) ?? new Map();
      const known = byBrand.get(naming.entry.brand);
      // The date decides, since numbers do not always rise: the TM5 followed the TM31.
      const lead = known ? naming.entry.released - known.entry.released || generation - known.generation : 1;
      if (lead > 0) byBrand.set(naming.entry.brand, { ...naming, generation });
      this.latest.set(stem, byBrand);
    }
  }

  /** The known model that the text goes beyond: by a higher number ("iPhone 19") or by a sequel ("Steam Deck 2"). */
  findOutdated(words: string[], phrases: Phrase[], brands: Brand[], named: Mention<Model> | undefined): Model | null {
    if (named) {
      const sequel = hasGenerations(named.entry) && !named.entry.broad ? (generationAt(words, named.end) ?? 0) : 0;
      const isQualifier = named.qualifiers.flat().some(qualifier => parseInt(qualifier) === sequel);
      if (sequel >= 2 && sequel <= LAST_SEQUEL && !isQualifier) return named.entry;
    }
    const isPrecise = named && (named.words.some(isNumber) || named.qualifiers.length > 0);
    for (const { key, end } of isPrecise ? phrases.filter(phrase => phrase.key === CHIP) : phrases) {
      for (const [brand, { entry, famous, generation }] of this.latest.get(key) ?? []) {
        const stated = generationAt(words, end) ?? 0;
        const isNearSuccessor = stated > generation && stated <= generation * 1.25 + 3;
        if (isNearSuccessor && (brands.includes(brand) || (famous && key.length > 1))) return entry;
      }
    }
    return null;
  }
}
