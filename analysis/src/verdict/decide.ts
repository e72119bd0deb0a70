import { isDealBreaker, isDefect, isSeriousDefect } from '../knowledge/advice/signalRoles.ts';
import type { Signal, SignalCode, Topic } from '../types/evidence.ts';
import type { Decision, Offer, Reason, Situation } from '../types/situation.ts';
import { suggestOffer } from './suggestOffer.ts';

/** Signals of one family are one sign of a scam: a deposit by transfer is a single demand. */
const SCAM_FAMILIES: Partial<Record<SignalCode, string>> = {
  off_platform_payment: 'payment',
  advance_payment: 'payment',
  early_confirmation: 'payment',
  external_link: 'link',
  asks_sensitive_data: 'data',
  off_platform_contact: 'contact',
  seller_away: 'unseen',
  refuses_verification: 'unseen',
  pressure: 'pressure',
  price_too_low: 'price',
  counterfeit: 'origin',
  locked_device: 'origin',
  missing_papers: 'origin',
  not_the_item: 'story',
  contradiction: 'story',
};

/** Topics whose bad answer is the disclosed defect itself, which is negotiated and not checked. */
const DEFECT_TOPICS: readonly Topic[] = ['working_order', 'battery_health', 'accessories'];

const shareWords = (a: Signal, b: Signal): boolean => a.quote.includes(b.quote) || b.quote.includes(a.quote);

function independentSigns(signals: Signal[]): Signal[] {
  const signs: Signal[] = [];
  for (const signal of signals) {
    const family = SCAM_FAMILIES[signal.code];
    if (family && !signs.some(sign => SCAM_FAMILIES[sign.code] === family || shareWords(sign, signal))) signs.push(signal);
  }
  return signs;
}

function reasonToPass({ evidence: { signals } }: Situation): Reason | null {
  const signal = signals.find(isDealBreaker);
  if (signal) return { kind: 'deal_breaker', signal };
  const signs = independentSigns(signals);
  return signs.length >= 2 && signs.some(sign => !sign.proposed) ? { kind: 'scam_signs', signals: signs } : null;
}

function factsInTheWay({ product, evidence }: Situation): Reason | null {
  const essential = product.keyFacts.filter(fact => fact.essential).map(fact => fact.topic);
  const hasDefect = evidence.signals.some(isDefect);
  const denied = essential.find(topic => evidence.topics[topic]?.state === 'denied' && !(hasDefect && DEFECT_TOPICS.includes(topic)));
  if (denied) return { kind: 'denied_fact', topic: denied };
  // What only a language model read settles nothing, so an ad that gives it orders cannot clear itself.
  const unknown = essential.filter(topic => !evidence.topics[topic] || evidence.topics[topic].proposed);
  return unknown.length ? { kind: 'unknown_facts', topics: unknown } : null;
}

function reasonToCheck(situation: Situation): Reason | null {
  const { ad, askedCents, estimate, evidence, product } = situation;
  if (ad.state !== 'live') return { kind: 'unavailable' };
  const warning = evidence.signals.find(signal => !isDefect(signal));
  if (warning) return { kind: 'warning', signal: warning };
  const openDefect = evidence.signals.find(signal => signal.omittedByAd || (isSeriousDefect(signal) && !signal.repairCostCents));
  if (openDefect) return { kind: 'open_defect', signal: openDefect };
  if (!evidence.signals.length && situation.photoRemarks.some(remark => remark.showsDamage)) return { kind: 'damage_in_photo' };
  const point = product.weakPoints.find(({ ruinous, answered }) => ruinous && !answered);
  if (point) return { kind: 'weak_point', point };
  const facts = factsInTheWay(situation);
  if (facts) return facts;
  if (!estimate) return { kind: 'no_estimate' };
  if (situation.isOddlyCheap) return { kind: 'oddly_cheap' };
  return askedCents === null ? { kind: 'no_asked_price' } : null;
}

function reasonToNegotiate({ askedCents, estimate, evidence }: Situation, offer: Offer | null): Reason | null {
  if (!offer || !estimate || askedCents === null || offer.cents >= askedCents) return null;
  const signal = evidence.signals.find(isDefect);
  if (signal) return { kind: 'defect', signal };
  return askedCents > estimate.highCents ? { kind: 'overpriced' } : null;
}

/** First match wins: pass, check first, negotiate, buy. Every report passes here, so the spec's consistency rules always hold. */
export function decide(situation: Situation): Decision {
  const toPass = reasonToPass(situation);
  if (toPass) return { verdict: 'pass', reason: toPass, offer: null };
  const offer = suggestOffer(situation);
  const toCheck = reasonToCheck(situation);
  if (toCheck) return { verdict: 'check_first', reason: toCheck, offer };
  const toNegotiate = reasonToNegotiate(situation, offer);
  return toNegotiate ? { verdict: 'negotiate', reason: toNegotiate, offer } : { verdict: 'buy', reason: { kind: 'fair' }, offer };
}
