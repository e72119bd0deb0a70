import type { Passage } from '../../types/passage.ts';
import { findNegation } from './negation.ts';
import { findPhrases } from './phrases.ts';
import { isCondition, segment, type SentenceTokens } from './segment.ts';
import type { Statement } from './statement.ts';
import { TextSpan } from './TextSpan.ts';
import { tokenise } from './tokenise.ts';
import type { Match, Token } from './tokens.ts';
import { wordSet } from './words.ts';

const SHORT_SENTENCE = 140;
const conjunctions = wordSet('et mais donc puis car and but so then');
export const SILENCE = new TextSpan([]);

interface Clause {
  tokens: Token[];
  span: TextSpan;
}

function withoutHarmless(matches: Match[]): Match[] {
  const harmless = matches.filter(({ concept }) => concept === 'harmless');
  const isMasked = (match: Match): boolean =>
    harmless.some(idiom => idiom.from < match.to && (match.to <= idiom.to || (match.concept === 'negator' && match.from < idiom.to)));
  return matches.filter(match => match.concept === 'no' || !isMasked(match));
}

function readClauses(sentence: SentenceTokens, opensReply: boolean): Clause[] {
  let negationOpen = false;
  return sentence.clauses.map((tokens, index) => {
    // The "non" that opens a reply answers the buyer and denies nothing after it.
    const isAnswer = ({ concept, from }: Match): boolean => concept === 'negator' && from === 0 && tokens[0]?.word === 'non';
    const matches = withoutHarmless(findPhrases(tokens)).filter(match => !(opensReply && index === 0 && isAnswer(match)));
    const { denied, staysOpen } = findNegation(tokens, matches, negationOpen);
    negationOpen = staysOpen;
    return {
      tokens,
      span: new TextSpan(
        matches.map(match => ({
          concept: match.concept,
          from: match.from,
          to: match.to,
          negated: denied.has(match),
          stem: tokens[match.from]?.stem ?? '',
        }))
      ),
    };
  });
}

/** A warning asserts nothing, but "there are scammers about, so I ask for a deposit" still makes its demand. */
function withoutWarnings(clauses: Clause[]): Clause[] {
  const warning = clauses.findLastIndex(({ span }) => span.says('warning'));
  if (warning < 0) return clauses;
  const demand = clauses.findIndex(({ span }, index) => index > warning && span.says('demand', 'only'));
  return demand < 0 ? [] : clauses.slice(demand);
}

function parseSentence(passage: Passage, sentenceTokens: SentenceTokens, opensReply: boolean): Statement[] {
  const quote = (tokens: Token[]): string => passage.text.slice(tokens[0]?.start, tokens.at(-1)?.end);
  const clauses = withoutWarnings(readClauses(sentenceTokens, opensReply));
  const sentence = TextSpan.over(clauses.map(({ span }) => span));
  const whole = quote(sentenceTokens.clauses.flat());
  const isShort = whole.length <= SHORT_SENTENCE;

  return clauses.map(({ tokens, span }, index) => {
    // Sellers run an admission into a question: "l'écran est fêlé, ça vous va ?"
    const isAsking = sentenceTokens.isQuestion && (passage.speaker === 'buyer' || index === clauses.length - 1);
    return {
      passage,
      tokens,
      mood: isAsking ? 'question' : isCondition(tokens) ? 'condition' : 'assertion',
      clause: span,
      before: SILENCE,
      after: SILENCE,
      sentence,
      turn: SILENCE,
      asked: SILENCE,
      isEcho: false,
      clauseQuote: quote(tokens.length > 1 && conjunctions.has(tokens[0]?.word ?? '') ? tokens.slice(1) : tokens),
      sentenceQuote: isShort ? whole : quote(tokens),
    };
  });
}

export function parsePassage(passage: Passage): Statement[] {
  const sentences = segment(tokenise(passage.text));
  const statements = sentences.flatMap((sentence, index) => parseSentence(passage, sentence, index === 0 && passage.field === 'message'));
  statements.forEach((statement, index) => {
    statement.before = statements[index - 1]?.clause ?? SILENCE;
    statement.after = TextSpan.over(statements.slice(index + 1, index + 3).map(({ clause }) => clause));
  });
  return statements;
}
