import type { Evidence } from '../types/evidence.ts';
import { findAgreedPrice } from './agreedPrice.ts';
import { gradeCondition } from './condition.ts';
import { findContradictions } from './contradictions/findContradictions.ts';
import type { Deal, EvidenceInput } from './deal.ts';
import { gatherFacts } from './facts/gatherFacts.ts';
import { languageOf } from './language.ts';
import { parseDossier } from './parsing/parseDossier.ts';
import { TextSpan } from './parsing/TextSpan.ts';
import { gatherRemarks } from './remarks.ts';
import { findSignals } from './signals/findSignals.ts';
import { settleTopics, topicHistory } from './topics/topicHistory.ts';

/** What the seller asserts, admits and shows, each piece with its quote. */
export function gatherEvidence(input: EvidenceInput): Evidence {
  const exchanges = parseDossier(input.dossier.passages);
  const statements = exchanges.flatMap(({ reply }) => reply);
  const deal: Deal = { ...input, exchanges, statements, seller: TextSpan.over(statements.map(({ clause }) => clause)) };

  const signals = findSignals(deal);
  const facts = gatherFacts(deal);
  const history = topicHistory(deal);
  return {
    signals: [...signals, ...findContradictions(deal, facts, history)],
    topics: settleTopics(history),
    facts,
    remarks: gatherRemarks(deal, signals),
    condition: gradeCondition(deal, signals),
    agreedPrice: findAgreedPrice(deal),
    language: languageOf(input.ad),
  };
}
