import type { Evidence } from '../types/evidence.ts';
import { findAgreedPrice } from './agreedPrice.ts';
import { judge } from './classifier/judge.ts';
import { gradeCondition } from './condition.ts';
import { findContradictions } from './contradictions/findContradictions.ts';
import { type EvidenceInput, parseDeal } from './deal.ts';
import { gatherFacts } from './facts/gatherFacts.ts';
import { languageOf } from './language.ts';
import { gatherRemarks } from './remarks.ts';
import { findSignals } from './signals/findSignals.ts';
import { settleTopics, topicHistory } from './topics/topicHistory.ts';

/** What the seller asserts, admits and shows, each piece with its quote. */
export function gatherEvidence(input: EvidenceInput): Evidence {
  const deal = parseDeal(input);
  const judgements = judge(deal);
  const signals = findSignals(deal, judgements);
  const facts = gatherFacts(deal);
  const history = topicHistory(deal, judgements);
  return {
    signals: [...signals, ...findContradictions(deal, judgements, facts, history)],
    topics: settleTopics(history),
    facts,
    remarks: gatherRemarks(deal, signals),
    condition: gradeCondition(deal, signals),
    agreedPrice: findAgreedPrice(deal),
    language: languageOf(input.ad),
  };
}
