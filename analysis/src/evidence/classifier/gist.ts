import { WORD_FAMILIES } from '../../knowledge/language/families.ts';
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

const secondPerson = wordSet('votre vos ton ta vous your you');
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
  const mentions = clause.mentions.filter(({ concept }) => concept !== 'transparent' && concept !== 'spokenVerb');
  const words: string[] = [];
  const families: string[] = [];
  let reach = 0;
  tokens.forEach((token, at) => {
    if (token.isFiller && !secondPerson.has(token.word)) return;
    const { isNegative } = token;
    // The parser knows what a negation denies only for the lexicon's words.
    const isInScope = mentions.find(({ from }) => from === at)?.negated ?? reach > 0;
    const sign = !isNegative && (isInScope || followsVerb.has(tokens[at + 1]?.word ?? '')) ? '!' : '';
    reach = isNegative ? NEGATION_REACH : reach - 1;
    words.push(sign + token.stem);
    families.push(...familiesOf(token).map(family => sign + family));
  });
  return {
    words,
    families: distinct(families),
    concepts: distinct(mentions.map(({ concept, negated }) => (negated ? `!${concept}` : concept))),
  };
}

export function mergeGists(gists: Gist[]): Gist {
  const all = (level: keyof Gist): string[] => distinct(gists.flatMap(gist => gist[level]));
  return { words: all('words'), families: all('families'), concepts: all('concepts') };
}
