import type { Quoted } from '../../types/evidence.ts';
import type { Passage } from '../../types/passage.ts';
import type { TextSpan } from './TextSpan.ts';
import type { Token } from './tokens.ts';

/** One clause, with the wider spans that give it its meaning. */
export interface Statement {
  passage: Passage;
  tokens: Token[];
  mood: 'assertion' | 'question' | 'condition';
  clause: TextSpan;
  /** The clause before and the two after, within the passage. */
  before: TextSpan;
  after: TextSpan;
  sentence: TextSpan;
  /** All that the speaker says in a row. */
  turn: TextSpan;
  /** The buyer's turn that this one answers. */
  asked: TextSpan;
  /** The words are the buyer's question, which the seller took on with a yes or a no. The quotes are of the answer. */
  isEcho: boolean;
  /** An echo's question, as the buyer wrote it. */
  question?: Quoted;
  clauseQuote: string;
  /** The whole sentence when it is short, else the clause. */
  sentenceQuote: string;
}

export function quoteClause({ clauseQuote, passage, question }: Statement): Quoted {
  return { quote: clauseQuote, source: passage.source, question };
}

export function quoteSentence({ sentenceQuote, passage, question }: Statement): Quoted {
  return { quote: sentenceQuote, source: passage.source, question };
}

export const isAssertion = ({ mood }: Statement): boolean => mood === 'assertion';
export const isMessage = ({ passage }: Statement): boolean => passage.field === 'message';

/** The clause in standard spelling, its words and numbers set apart by single spaces. */
export const wordingOf = ({ tokens }: Statement): string => tokens.map(({ word }) => word).join(' ');
