import { CLAUSE_OPENERS, CLAUSE_STARTS, CONDITION_OPENERS, SUBJECTS, WEAK_OPENERS } from '../../knowledge/language/grammar.ts';
import type { Token } from './tokens.ts';
import { wordSet } from './words.ts';

export interface SentenceTokens {
  clauses: Token[][];
  isQuestion: boolean;
}

const SENTENCE_ENDS = new Set(['\n', '.', '!', '?', ';', '•', '|']);
/** Text with no punctuation is cut at these lengths, which bounds the work done on each piece. */
const CLAUSE_TOKENS = 50;
const SENTENCE_CLAUSES = 16;

const openers = wordSet(CLAUSE_OPENERS);
const weakOpeners = wordSet(WEAK_OPENERS);
const clauseStarts = wordSet(CLAUSE_STARTS);
const conditionOpeners = wordSet(CONDITION_OPENERS);
const subjects = wordSet(SUBJECTS);

export function isCondition([first, second]: Token[]): boolean {
  return conditionOpeners.has(first?.word ?? '') && second !== undefined;
}

function opensClause({ word }: Token, next: Token | undefined, current: Token[]): boolean {
  if (openers.has(word)) return true;
  if (conditionOpeners.has(word)) return !['meme', 'even', 'que', 'only'].includes(current.at(-1)?.word ?? '');
  if (subjects.has(word)) return current.length > 2 && isCondition(current) && current.at(-1)?.word !== 'que';
  return weakOpeners.has(word) && clauseStarts.has(next?.word ?? '');
}

export function segment(tokens: Token[]): SentenceTokens[] {
  const sentences: SentenceTokens[] = [];
  let clauses: Token[][] = [];
  let clause: Token[] = [];

  const endSentence = (isQuestion: boolean): void => {
    if (clauses.length) sentences.push({ clauses, isQuestion });
    clauses = [];
  };
  const endClause = (): void => {
    if (clause.length) clauses.push(clause);
    if (clauses.length === SENTENCE_CLAUSES) endSentence(false);
    clause = [];
  };

  tokens.forEach((token, index) => {
    const endsSentence = SENTENCE_ENDS.has(token.stem);
    const isPause = endsSentence || token.stem === ',';
    if (isPause || clause.length === CLAUSE_TOKENS || opensClause(token, tokens[index + 1], clause)) endClause();
    if (endsSentence) endSentence(token.stem === '?');
    if (!isPause) clause.push(token);
  });
  endClause();
  endSentence(false);
  return sentences;
}
