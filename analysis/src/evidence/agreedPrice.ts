import type { Concept } from '../knowledge/language/lexicon.ts';
import type { Evidence } from '../types/evidence.ts';
import type { Deal } from './deal.ts';
import { isMessage, quoteSentence, type Statement } from './parsing/statement.ts';
import { wordSet } from './parsing/words.ts';

/** An amount below this share of the asked price is postage, a deposit or a discount, and no price. */
const LOWEST_SHARE = 0.5;
const OTHER_UNITS = wordSet('h heure heures pm am min minutes km cm go gb % jours days mois ans / :');

function amountsIn({ clause, tokens }: Statement, wanted: Concept): number[] {
  return clause.mentions
    .filter(({ concept, negated }) => concept === wanted && !negated)
    .flatMap(({ from, to }) =>
      tokens.filter(({ stem }, at) => at >= from && at < to && stem === '#' && !OTHER_UNITS.has(tokens[at + 1]?.word ?? ''))
    )
    .map(({ word }) => Math.round(Number(word) * 100));
}

export function findAgreedPrice({ statements, ad: { askedPriceCents } }: Deal): Evidence['agreedPrice'] {
  if (!askedPriceCents) return null;
  const prices = statements.filter(isMessage).flatMap(statement => {
    if (statement.clause.names('deposit', 'fee', 'bought')) return [];
    return amountsIn(statement, statement.isEcho ? 'priceOffer' : 'priceAgreement')
      .filter(cents => cents < askedPriceCents && cents >= askedPriceCents * LOWEST_SHARE)
      .map(cents => ({ cents, ...quoteSentence(statement) }));
  });
  return prices.at(-1) ?? null;
}
