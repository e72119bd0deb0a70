import { isNumber } from './words.ts';

const WITH = new Set(['+', 'avec', 'with', 'con', 'mit']);
const AND = new Set([',', 'et', 'and', 'y']);
const LIKE = new Set('style type facon tipo stile inspire'.split(' '));
const ABOUT = new Set([...LIKE, ...'pour for para voor compatible sans without sin'.split(' ')]);

/** Counted, these come with the item even where no word joins them to it: "table 6 chaises". */
const COUNTED_EXTRAS = new Set('chaises chairs tabourets stools fauteuils jeux games objectifs lenses'.split(' '));

function lengthBefore(words: string[], ends: (word: string) => boolean): number {
  const end = words.findIndex(ends);
  return end === -1 ? words.length : end;
}

/** How many words name what is sold, before what it fits, resembles or comes with: one in "coque pour iPhone". */
export const subjectLength = (words: string[]): number => lengthBefore(words, word => WITH.has(word) || ABOUT.has(word));

/** The same with what it comes with, where its maker may still be named: "machine à café avec broyeur De'Longhi". */
export const offerLength = (words: string[]): number => lengthBefore(words, word => ABOUT.has(word));

/** Whether the name at this position is only what the item resembles: "table style Knoll". */
export const isImitated = (words: string[], position: number): boolean => LIKE.has(words[position - 1] ?? '');

/** Whether the name at this position is only what the item fits or resembles. */
export const isAside = (words: string[], position: number): boolean =>
  words.slice(Math.max(0, position - 2), position).some(word => ABOUT.has(word));

/** The words of each thing that comes with the item: "2 manettes" and "fifa" in "PS5 avec 2 manettes et FIFA". */
export function extrasOf(words: string[], itemEnd: number): string[][] {
  const extras: string[][] = [];
  let current: string[] | null = null;
  for (const [at, word] of [...words.entries()].slice(itemEnd)) {
    const isCount = isNumber(word) && COUNTED_EXTRAS.has(words[at + 1] ?? '');
    if (isCount || WITH.has(word) || (current && AND.has(word))) {
      current = isCount ? [word] : [];
      extras.push(current);
    } else if (ABOUT.has(word)) current = null;
    else current?.push(word);
  }
  return extras;
}
