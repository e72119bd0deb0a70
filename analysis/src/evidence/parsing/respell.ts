import { NOT_TYPOS, OFTEN_MISTYPED, SHORTHANDS } from '../../knowledge/language/spellings.ts';
import { vocabulary } from './phrases.ts';
import { stemOf, wordSet } from './words.ts';

const ENGLISH_ENDINGS: Record<string, string> = { t: 'not', m: 'am', ll: 'will', ve: 'have', re: 'are', d: 'would', s: 'is' };
const ENGLISH_STUMPS: Record<string, string> = { ca: 'can', wo: 'will', ai: 'is' };
/** "lecran", "dorigine", "jvais", "menvoyer". Short remainders would split real words. */
const LOST_APOSTROPHE = /^(?:([ld]|qu)([aeiouh].{3,})|(j)(.{4,})|([smnt])([aeiou].{5,}))$/;
const MASKS: Record<string, string> = { 0: 'o', 1: 'i', 3: 'e', 4: 'a', '@': 'a' };
const MASKED_WORD = /\b(?=[a-z]{1,12}[0134@][a-z])[a-z0134@]{3,15}[a-z]\b/g;
const SHORTEST_BY_EAR = 5;
const TYPO_LENGTHS = { min: 6, max: 16 };

const standardWords = new Map(
  Object.entries(SHORTHANDS).flatMap(([standard, spellings]) =>
    spellings.split(' ').map(spelling => [spelling, standard.split(' ')] as const)
  )
);
const realWords = new Set([...vocabulary, ...wordSet(NOT_TYPOS)].map(stemOf));

/** Roughly how a French word sounds: "transpor", "fonctione" and "nikel" are typed by ear. */
function soundOf(word: string): string {
  return word
    .replace(/qu|ck/g, 'k')
    .replace(/e?au/g, 'o')
    .replace(/ph/g, 'f')
    .replace(/([^aeiou])\1/g, '$1')
    .replace(/[tdx]?s?$/, '');
}

const wordsBySound = new Map([...vocabulary].map(word => [soundOf(word), word]));

/** Two words are one slip apart (a letter added, dropped, changed or swapped) when they share one of these forms. */
function shortenings(word: string): string[] {
  return [word, ...Array.from({ length: word.length - 1 }, (_, index) => word.slice(0, index + 1) + word.slice(index + 2))];
}

const intendedWords = new Map([...wordSet(OFTEN_MISTYPED)].flatMap(word => shortenings(word).map(form => [form, word] as const)));

function expandContraction(word: string): string[] {
  const [head = '', ending = ''] = word.split("'");
  const stump = ending === 't' ? head.slice(0, -1) : head;
  return [(ending === 't' && ENGLISH_STUMPS[stump]) || stump, ENGLISH_ENDINGS[ending] ?? ending];
}

function restoreApostrophe(word: string): string[] | undefined {
  const [elided, rest] = LOST_APOSTROPHE.exec(word)?.slice(1).filter(Boolean) ?? [];
  return elided && rest && realWords.has(stemOf(rest)) ? [`${elided}e`, rest] : undefined;
}

function correctSlip(word: string): string {
  const heard = word.length >= SHORTEST_BY_EAR ? wordsBySound.get(soundOf(word)) : undefined;
  if (heard && heard.length > word.length) return heard;
  if (word.length < TYPO_LENGTHS.min || word.length > TYPO_LENGTHS.max) return word;
  return intendedWords.get(shortenings(word).find(form => intendedWords.has(form)) ?? '') ?? word;
}

/** The standard words for a folded word as typed. */
export function respell(word: string): string[] {
  if (word.includes("'")) return expandContraction(word);
  const standard = standardWords.get(word);
  if (standard) return standard;
  return realWords.has(stemOf(word)) ? [word] : (restoreApostrophe(word) ?? [correctSlip(word)]);
}

/** "C0ntrefaç0n" and "p@ypal" are spelt to get past the sites' filters. The text keeps its length. */
export function unmask(folded: string): string {
  return folded.replace(MASKED_WORD, typed => {
    const word = typed.replace(/[\d@]/g, sign => MASKS[sign] ?? sign);
    return realWords.has(stemOf(word)) ? word : typed;
  });
}
