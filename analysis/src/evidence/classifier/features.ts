import { isMessage, type Statement } from '../parsing/statement.ts';
import type { Gist } from './gist.ts';
import type { Votes } from './votes.ts';

interface Context {
  own: Gist;
  /** The nearest clauses of the same sentence. */
  near: Gist;
  /** The buyer's question. */
  asked: Gist;
  /** The yes or no that opens the reply. */
  answer?: string;
  /** A copy of such an item is a model or a decoration, and no fake. */
  isUnbranded: boolean;
}

export const BIAS = 'bias';
export const voteFeature = (label: string): string => `rule:${label}`;

/** Bounds the features of one clause, so that time stays linear. */
const MOST_PAIRED = 12;

/** A feature is a tag and one name or two. Tags: `w` word, `f` family, `c` concept; `n` near the clause, `q` in the question. */
export function featuresOf(statement: Statement, votes: Votes, { own, near, asked, answer, isUnbranded }: Context): Set<string> {
  const features = new Set([BIAS, `mood:${statement.isEcho ? 'echo' : statement.mood}`, `field:${isMessage(statement) ? 'chat' : 'ad'}`]);
  const add = (tag: string, names: string[]): void => names.forEach(name => features.add(`${tag}:${name}`));
  const addPairs = (tag: string, names: string[], partnersOf: (index: number) => string[]): void =>
    names.forEach((name, index) => partnersOf(index).forEach(partner => features.add(`${tag}:${name} ${partner}`)));

  for (const [label, reading] of votes) add('rule', reading ? [label, `${label}/${reading.variant} ${reading.firm}`] : [label]);
  if (answer) {
    add('answer', [answer]);
    addPairs('aq', [answer], () => asked.families.slice(0, MOST_PAIRED));
  }
  if (isUnbranded) add('item', ['unbranded']);
  add('w', own.words);
  add('f', own.families);
  add('c', own.concepts);
  add('nw', near.words);
  add('nf', near.families);
  add('nc', near.concepts);
  add('qf', asked.families);
  add('qc', asked.concepts);

  const stems = ['^', ...statement.tokens.map(({ stem }) => stem), '$'];
  const families = own.families.slice(0, MOST_PAIRED).sort();
  addPairs('ww', stems, index => stems.slice(index + 1, index + 2));
  addPairs('ff', families, index => families.slice(index + 1));
  addPairs('cq', own.concepts.slice(0, MOST_PAIRED), () => asked.concepts.slice(0, MOST_PAIRED));
  return features;
}
