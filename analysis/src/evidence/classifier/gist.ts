import { WORD_FAMILIES } from '../../knowledge/language/families.ts';
import { FILLERS, NEGATIVE_WORDS } from '../../knowledge/language/grammar.ts';
import type { Statement } from '../parsing/statement.ts';
import type { Token } from '../parsing/tokens.ts';
import { stemOf, wordSet } from '../parsing/words.ts';

/** What a clause says, at three levels of detail. A leading "!" marks what is denied. */
export interface Gist {
  words: string[];
  families: string[];
  concepts: string[];
}

const ROOT_LETTERS = { min: 4, max: 12 };
/** How many words after a negative one count as denied. */
const NEGATION_REACH = 3;

const fillers = wordSet(FILLERS);
const negativeWords = wordSet(NEGATIVE_WORDS);
const followsVerb = wordSet('pas plus jamais');

const familiesByEntry = new Map<string, string[]>();
for (const [family, words] of Object.entries(WORD_FAMILIES)) {
  for (const word of wordSet(words)) {
    const entry = word.endsWith('*') ? word : stemOf(word);
    familiesByEntry.set(entry, [...(familiesByEntry.get(entry) ?? []), family]);
  }
}

function familiesOf({ word, stem }: Token): string[] {
  const families = [...(familiesByEntry.get(stem) ?? [])];
  for (let length = ROOT_LETTERS.min; length <= Math.min(word.length, ROOT_LETTERS.max); length++) {
    families.push(...(familiesByEntry.get(`${word.slice(0, length)}*`) ?? []));
  }
  return families;
}

const distinct = (names: string[]): string[] => [...new Set(names)];

export function gistOf({ tokens, clause }: Statement): Gist {
  const content = tokens.filter(({ word }) => !fillers.has(word) || ['votre', 'vos', 'ton', 'ta', 'your', 'vous', 'you'].includes(word));
  const words: string[] = [];
  const families: string[] = [];
  let deniedUntil = -1;
  content.forEach((token, index) => {
    const isNegative = negativeWords.has(token.word);
    if (isNegative) deniedUntil = index + NEGATION_REACH;
    const sign = !isNegative && (index <= deniedUntil || followsVerb.has(content[index + 1]?.word ?? '')) ? '!' : '';
    words.push(sign + token.stem);
    families.push(...familiesOf(token).map(family => sign + family));
  });
  const concepts = clause.mentions
    .filter(({ concept }) => concept !== 'transparent' && concept !== 'spokenVerb')
    .map(({ concept, negated }) => (negated ? `!${concept}` : concept));
  return { words, families: distinct(families), concepts: distinct(concepts) };
}

export function mergeGists(gists: Gist[]): Gist {
  const all = (level: keyof Gist): string[] => distinct(gists.flatMap(gist => gist[level]));
  return { words: all('words'), families: all('families'), concepts: all('concepts') };
}
