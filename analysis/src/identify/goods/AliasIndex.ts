import { parseAlias } from '../../knowledge/catalogue/aliases.ts';
import { extendKey, keyOf, wordsOfName } from './words.ts';

/** A run of words; `end` is exclusive. */
export interface Span {
  start: number;
  end: number;
}

export interface Phrase extends Span {
  key: string;
}

export interface Naming<Entry> {
  entry: Entry;
  words: string[];
  qualifiers: string[][];
  famous: boolean;
  ambiguous: boolean;
}

export interface Mention<Entry> extends Span, Naming<Entry> {
  /** How many characters of the text it accounts for. */
  weight: number;
}

const LONGEST_PHRASE = 7;
const OPENING_LENGTH = 3;
/** An alias that opens on plain letters, with no accent or choice, opens its key on the same ones. */
const PLAIN_FIRST_WORD = /^[~*]*([a-z]{4})/i;
/** Shorter names turn up by chance across two words, as "Lego" in "le go". */
const SHORTEST_SPLIT_NAME = 6;

/** Every short run of words, but for those that cut a number from its unit: "16 Go" names no 16-inch model, nor "Flip 5G" a Flip 5. */
export function phrasesOf(words: string[]): Phrase[] {
  const phrases: Phrase[] = [];
  for (let start = 0; start < words.length; start += 1) {
    let key = '';
    words.slice(start, start + LONGEST_PHRASE).forEach((word, offset) => {
      key = extendKey(key, word);
      const end = start + offset + 1;
      const hasUnit = words[end] === 'go' ? Boolean(Number(word)) : words[end] === 'g' && (word === '4' || word === '5');
      if (!hasUnit) phrases.push({ key, start, end });
    });
  }
  return phrases;
}

export const overlap = (a: Span, b: Span): boolean => a.start < b.end && b.start < a.end;

export const encloses = (a: Span, b: Span): boolean => a.start <= b.start && b.end <= a.end && a.end - a.start > b.end - b.start;

/** Finds catalogue entries by their aliases, at a cost that does not grow with the catalogue. */
export class AliasIndex<Entry> {
  private readonly byKey = new Map<string, Naming<Entry>[]>();
  /** By their first letters. Spelling out every alias at once would double the time to start. */
  private readonly waiting = new Map<string, { entry: Entry; pattern: string }[]>();

  constructor(entries: Iterable<Entry>, aliasesOf: (entry: Entry) => string[]) {
    for (const entry of entries) {
      for (const pattern of aliasesOf(entry)) {
        const opening = PLAIN_FIRST_WORD.exec(pattern)?.[1]?.slice(0, OPENING_LENGTH).toLowerCase();
        if (!opening) this.add(entry, pattern);
        else if (this.waiting.has(opening)) this.waiting.get(opening)?.push({ entry, pattern });
        else this.waiting.set(opening, [{ entry, pattern }]);
      }
    }
  }

  get namings(): Naming<Entry>[] {
    for (const opening of this.waiting.keys()) this.spellOut(opening);
    return [...this.byKey.values()].flat();
  }

  /** Earliest first and, from the same word, fullest first. Mentions may overlap. */
  find(phrases: Phrase[]): Mention<Entry>[] {
    const isSaid = (spelling: string): boolean => spelling === '' || phrases.some(({ key }) => key === spelling);
    const mentions: Mention<Entry>[] = [];
    for (const { key, start, end } of phrases) {
      this.spellOut(key.slice(0, OPENING_LENGTH));
      for (const naming of this.byKey.get(key) ?? []) {
        if (end - start > naming.words.length && /^\D+$/.test(key) && key.length < SHORTEST_SPLIT_NAME) continue;
        const found = naming.qualifiers.map(spellings => spellings.findLast(isSaid));
        if (!found.includes(undefined)) mentions.push({ ...naming, start, end, weight: key.length + found.join('').length });
      }
    }
    return mentions.sort((a, b) => a.start - b.start || b.weight - a.weight);
  }

  private spellOut(opening: string): void {
    this.waiting.get(opening)?.forEach(({ entry, pattern }) => this.add(entry, pattern));
    this.waiting.delete(opening);
  }

  private add(entry: Entry, pattern: string): void {
    const alias = parseAlias(pattern);
    const qualifiers = alias.qualifiers.map(spellings => spellings.map(wordsOfName).map(keyOf));
    for (const words of alias.spellings.map(wordsOfName)) {
      const key = keyOf(words);
      const naming = { entry, words, qualifiers, famous: alias.famous, ambiguous: alias.ambiguous };
      this.byKey.set(key, this.byKey.get(key)?.concat(naming) ?? [naming]);
    }
  }
}
