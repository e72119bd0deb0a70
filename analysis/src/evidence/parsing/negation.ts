import { FILLERS, NEGATION_LINKS, NEGATIVE_WORDS, SUBJECTS } from '../../knowledge/language/grammar.ts';
import { type Concept, FAULTS, UNPROTECTED_MEANS } from '../../knowledge/language/lexicon.ts';
import { covers, type Match, type Token } from './tokens.ts';
import { wordSet } from './words.ts';

const fillers = wordSet(FILLERS);
const links = wordSet(NEGATION_LINKS);
const negativeWords = wordSet(NEGATIVE_WORDS);
const subjects = wordSet(SUBJECTS);
const conjunctions = wordSet('et and ou or ni nor /');
const spokenNegations = wordSet('pas plus rien');

const LIST_TOKENS = 5;
const GRAMMATICAL: Concept[] = ['negator', 'lateNegator', 'spokenVerb', 'transparent', 'yes', 'no', 'courtesy', 'past'];
const LISTED: Concept[] = [...FAULTS, ...UNPROTECTED_MEANS, 'deposit', 'intermediary', 'messagingApp', 'accident', 'transparent'];
const VERBS: Concept[] = ['spokenVerb', 'willBeDone', 'sellersOwn', 'invitation', 'disclose', 'included', 'optional', 'comesBack'];
const PASSED_THROUGH: Concept[] = ['transparent', 'vitalPart', 'smallPart', 'account'];

interface Words {
  tokens: Token[];
  matches: Match[];
}

const wordAt = ({ tokens }: Words, at: number): string => tokens[at]?.word ?? '';
const isWithin = ({ matches }: Words, at: number, concepts: Concept[]): boolean =>
  matches.some(({ concept, from, to }) => from <= at && at < to && concepts.includes(concept));

function letsThrough(words: Words, at: number): boolean {
  const word = wordAt(words, at);
  return word !== ':' && (fillers.has(word) || links.has(word) || negativeWords.has(word) || isWithin(words, at, PASSED_THROUGH));
}

/** A negation takes the first thing that it meets and those linked to it. Sellers leave out commas, so it goes no further. */
function reachForward(words: Words, start: number): number {
  let at = start;
  for (;;) {
    while (at < words.tokens.length && letsThrough(words, at)) at++;
    if (at >= words.tokens.length || subjects.has(wordAt(words, at))) return at;
    const end = Math.max(at + 1, ...words.matches.filter(({ from }) => from === at).map(({ to }) => to));
    const isListed = wordAt(words, end) === 'et' && (wordAt(words, end + 1) === 'de' || isWithin(words, end + 1, [...FAULTS]));
    // "Aucun brin cassé": the fault qualifies the noun that is denied.
    if (at === start && /^aucun|^no$/.test(wordAt(words, at - 1)) && isWithin(words, end, [...FAULTS]) && !isWithin(words, at, [...FAULTS]))
      return end + 1;
    if (!links.has(wordAt(words, end)) && !isListed) return end;
    at = end + 1;
  }
}

/** "La boîte et la facture je les ai perdues": the things named just before a late negator. */
function reachBack(words: Words, end: number): Match[] {
  const endingAt = (at: number): Match[] => words.matches.filter(({ concept, to }) => to === at && !GRAMMATICAL.includes(concept));
  const isPassed = (word: string): boolean => fillers.has(word) || subjects.has(word) || word === 'malheureusement';
  let at = end;
  while (at > 0 && !endingAt(at).length && isPassed(wordAt(words, at - 1))) at--;
  const named = endingAt(at);
  let before = Math.min(at, ...named.map(({ from }) => from)) - 1;
  while (fillers.has(wordAt(words, before))) before--;
  return named.length && conjunctions.has(wordAt(words, before)) ? [...named, ...reachBack(words, before)] : named;
}

/** "Je ne prends que…" restricts and denies nothing. */
function isRestriction(words: Words, { from }: Match): boolean {
  const closing = words.tokens.slice(from + 1, from + 6).find(({ word }) => word === 'que' || (negativeWords.has(word) && word !== 'plus'));
  return wordAt(words, from) === 'ne' && closing?.word === 'que';
}

/** "Elle marche pas", but not "elle marche pas de rayure". */
function isSpokenNegation(words: Words, { concept, to }: Match): boolean {
  return VERBS.includes(concept) && spokenNegations.has(wordAt(words, to)) && !['de', 'que'].includes(wordAt(words, to + 1));
}

function negationStart(words: Words, match: Match): number[] {
  if (match.concept === 'negator') return isRestriction(words, match) ? [] : [match.to];
  return isSpokenNegation(words, match) ? [match.from] : [];
}

/** "…, choc ou fissure": the rest of a list that began under a negation. */
function continuesList(words: Words): boolean {
  const isAlternative = words.tokens.some(({ word }) => ['ou', 'or', 'ni'].includes(word)) && isWithin(words, 0, [...FAULTS]);
  if (words.tokens.length <= LIST_TOKENS && (isAlternative || (wordAt(words, 0) === 'de' && !isWithin(words, 1, ['slight', 'severe']))))
    return true;
  return words.tokens.every(({ word }, at) => links.has(word) || conjunctions.has(word) || isWithin(words, at, LISTED));
}

export interface Negation {
  denied: Set<Match>;
  /** The negation ran to the end of the clause, so a list may carry it into the next. */
  staysOpen: boolean;
}

export function findNegation(tokens: Token[], matches: Match[], wasOpen: boolean): Negation {
  const words = { tokens, matches };

  const scopes = matches.flatMap(match => negationStart(words, match)).map(from => ({ from, to: reachForward(words, from) }));
  if (wasOpen && continuesList(words)) scopes.push({ from: 0, to: tokens.length });

  const isInScope = ({ from }: Match): boolean => scopes.some(scope => scope.from <= from && from < scope.to);
  const lateNegators = matches.filter(
    match =>
      match.concept === 'lateNegator' && !matches.some(other => other.concept === 'negator' && other.to > match.to && covers(other, match))
  );
  // A phrase that holds its own negation ("charge plus") already means what it says.
  const isDeniable = ({ from, to }: Match): boolean => !tokens.slice(from, to).some(({ word }) => negativeWords.has(word) && word !== 'ni');
  const denied = [
    ...matches.filter(match => isInScope(match) || isSpokenNegation(words, match)),
    ...lateNegators.flatMap(({ from }) => reachBack(words, from)),
    // "150 oui, Wero non."
    ...(tokens.at(-1)?.word === 'non' && tokens.at(-2)?.word !== 'ou' ? reachBack(words, tokens.length - 1) : []),
  ].filter(isDeniable);
  const startsList = denied.some(({ concept }) => concept !== 'transparent' && LISTED.includes(concept));
  return { denied: new Set(denied), staysOpen: startsList && scopes.some(({ to }) => to >= tokens.length) };
}
