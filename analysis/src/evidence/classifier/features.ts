import { isMessage, type Statement } from '../parsing/statement.ts';
import type { Gist } from './gist.ts';
import type { Votes } from './votes.ts';

export interface Context {
  own: Gist;
  /** The nearest clauses of the same sentence. */
  around: Gist;
  /** The buyer's question. */
  asked: Gist;
}

export const BIAS = 'bias';
export const voteFeature = (label: string): string => `rule:${label}`;

const ROOT_LETTERS = 5;
/** These bound the features of one clause, so that time stays linear. */
const MOST_CROSSED = 12;
const MOST_CONTEXT_WORDS = 16;

/** Each feature is a tag and one name or two. Tags: `w` word, `f` family, `c` concept; then `n` for next to it, `q` for in the question. */
export function featuresOf(statement: Statement, votes: Votes, { own, around, asked }: Context): Set<string> {
  const field = isMessage(statement) ? 'chat' : 'ad';
  const features = new Set([BIAS, `mood:${statement.isEcho ? 'echo' : statement.mood}`, `field:${field}`]);
  const add = (tag: string, names: string[]): void => names.forEach(name => features.add(`${tag}:${name}`));
  const cross = (tag: string, left: string[], right: string[]): void => {
    for (const one of left.slice(0, MOST_CROSSED)) for (const other of right.slice(0, MOST_CROSSED)) features.add(`${tag}:${one} ${other}`);
  };
  const pair = (tag: string, names: string[], reach: number): void =>
    names.forEach((name, index) => cross(tag, [name], names.slice(index + 1, index + 1 + reach)));

  for (const [label, reading] of votes) add('rule', reading ? [label, `${label}/${reading.variant} ${reading.firm}`] : [label]);
  add('w', own.words);
  add(
    'root',
    own.words.filter(word => word.length > ROOT_LETTERS).map(word => word.slice(0, ROOT_LETTERS))
  );
  pair('run', ['^', ...statement.tokens.map(({ stem }) => stem), '$'], 1);
  pair('ww', own.words, 2);
  add('nw', around.words.slice(0, MOST_CONTEXT_WORDS));
  add('qw', asked.words.slice(-MOST_CONTEXT_WORDS));
  for (const [tag, level] of [
    ['f', 'families'],
    ['c', 'concepts'],
  ] as const) {
    add(tag, own[level]);
    pair(tag + tag, own[level].toSorted(), MOST_CROSSED);
    add(`n${tag}`, around[level]);
    cross(`${tag}n`, own[level], around[level]);
    add(`q${tag}`, asked[level]);
    cross(`${tag}q`, own[level], asked[level]);
  }
  return features;
}
