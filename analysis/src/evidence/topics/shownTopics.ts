import type { Topic, TopicEvidence } from '../../types/evidence.ts';
import type { FactName, ShownDocument } from '../../types/passage.ts';
import type { Deal } from '../deal.ts';
import { monthsBetween } from '../facts/dates.ts';

export type TopicStatement = TopicEvidence & { topic: Topic };

const VALID_INSPECTION_MONTHS = 6;
const SHOWN_BY_FACT: Partial<Record<FactName, Topic>> = {
  battery_percent: 'battery_health',
  battery_cycles: 'battery_health',
  imei: 'serial_number',
  vin: 'serial_number',
  serial: 'serial_number',
};

function shownByKind({ kind, facts, quote, source }: ShownDocument, { identity, asOf }: Deal): TopicStatement[] {
  if (kind === 'registration') return [{ topic: 'registration', state: 'shown', quote, source }];
  if (kind === 'invoice') {
    const isFromWorkshop = identity.category === 'vehicles' && !facts.some(({ name }) => name === 'product');
    return [{ topic: isFromWorkshop ? 'service_history' : 'proof_of_purchase', state: 'shown', quote, source }];
  }
  if (kind !== 'inspection') return [];
  const flaw = facts.find(
    ({ name, value }) => value === 'failed' || (name === 'inspection_date' && monthsBetween(String(value), asOf) > VALID_INSPECTION_MONTHS)
  );
  return [{ topic: 'inspection', state: flaw ? 'denied' : 'shown', quote: flaw?.quote ?? quote, source }];
}

/** What the seller's images establish. */
export function shownTopics(deal: Deal): TopicStatement[] {
  return deal.dossier.documents.flatMap(document => {
    const byFacts = document.facts.toReversed().flatMap(({ name, quote, source }): TopicStatement[] => {
      const topic = SHOWN_BY_FACT[name];
      return topic ? [{ topic, state: 'shown', quote, source }] : [];
    });
    return [...shownByKind(document, deal), ...byFacts];
  });
}
