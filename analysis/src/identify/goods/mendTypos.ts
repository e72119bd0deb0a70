import { BRANDS } from '../../knowledge/catalogue/brands.ts';
import { KINDS } from '../../knowledge/catalogue/kinds.ts';
import { MODELS } from '../../knowledge/catalogue/models.ts';
import { fold } from '../../text/fold.ts';

/** Shorter words are one letter away from too many others. */
const SHORTEST_MENDED = 8;
const LONGEST_MENDED = 20;
const SHARED_OPENING = 3;
/** Everyday words that are one slip from a name in the catalogue. */
const SOUND_WORDS = new Set('magnifico magnifici magnifique original originale confortable complete excellent'.split(' '));

const ALIASES = [KINDS.map(({ aliases }) => Object.values(aliases)), [...BRANDS.values(), ...MODELS].map(({ aliases }) => aliases)];
const VOCABULARY = new Set(fold(ALIASES.join()).match(/[a-z]{7,}/g));
const LONG_WORDS = [...VOCABULARY].filter(word => word.length >= SHORTEST_MENDED);

const isSound = (word: string): boolean =>
  SOUND_WORDS.has(word) || [word, `${word}s`, word.replace(/s$/, '')].some(form => VOCABULARY.has(form));

const remnantsOf = (word: string): string[] => [word, ...[...word].map((_, at) => word.slice(0, at) + word.slice(at + 1))];

/** Two words are one slip apart when they match after losing at most a letter each. */
function mend(word: string): string {
  if (word.length < SHORTEST_MENDED || word.length > LONGEST_MENDED || isSound(word)) return word;
  const opening = word.slice(0, SHARED_OPENING);
  const remnants = new Set(remnantsOf(word));
  return LONG_WORDS.find(known => known.startsWith(opening) && remnantsOf(known).some(remnant => remnants.has(remnant))) ?? word;
}

/** Replaces long words that are one slip from a kind or a brand: "refrigirateur", "mototrola". */
export function mendTypos(words: string[]): string[] {
  return words.map(mend);
}
