import { VOCABULARY } from './scan.ts';

/** Shorter words are one letter away from too many others. */
const SHORTEST_MENDED = 8;
const LONGEST_MENDED = 20;

const withoutEachLetter = (word: string): string[] => [...word].map((_, at) => word.slice(0, at) + word.slice(at + 1));

/** Two words are one slip apart when they match after losing at most a letter each. */
const BY_REMNANT = new Map(
  [...VOCABULARY]
    .filter(word => word.length >= SHORTEST_MENDED)
    .flatMap(word => [word, ...withoutEachLetter(word)].map(remnant => [remnant, word]))
);

function mend(word: string): string {
  if (word.length < SHORTEST_MENDED || word.length > LONGEST_MENDED || VOCABULARY.has(word)) return word;
  const candidates = [word, ...withoutEachLetter(word)].map(remnant => BY_REMNANT.get(remnant));
  return candidates.find(known => known?.startsWith(word.slice(0, 3))) ?? word;
}

/** Replaces long words that are one slip from a kind or a brand: "refrigirateur", "mototrola". */
export function mendTypos(words: string[]): string[] {
  return words.map(mend);
}
