import type { Concept } from '../../knowledge/language/lexicon.ts';
import type { Topic, TopicEvidence } from '../../types/evidence.ts';
import type { FactName, ShownDocument } from '../../types/passage.ts';
import type { Deal } from '../deal.ts';
import { monthsBetween } from '../facts/dates.ts';
import { parsePassage } from '../parsing/parsePassage.ts';

export type TopicStatement = TopicEvidence & {
  topic: Topic;
  /** Only the classifier read it so. */
  isUnbacked?: boolean;
};

const VALID_INSPECTION_MONTHS = 6;
const SHOWN_BY_FACT: Partial<Record<FactName, Topic>> = {
  battery_percent: 'battery_health',
  battery_cycles: 'battery_health',
  imei: 'serial_number',
  vin: 'serial_number',
  serial: 'serial_number',
};

/** The first line of a document that affirms the concept. Work that is only advised does not count. */
export function lineSaying({ lines, source }: ShownDocument, concept: Concept): string | undefined {
  return lines.find(text =>
    parsePassage({ text, source, field: 'description', speaker: 'seller' }).some(
      ({ clause }) => clause.says(concept) && !clause.says('due')
    )
  );
}

function shownByInvoice(invoice: ShownDocument, { identity }: Deal): TopicStatement[] {
  const { facts, quote, source } = invoice;
  const isVehicle = identity.category === 'vehicles';
  const isFromWorkshop = !facts.some(({ name }) => name === 'product') && (isVehicle || lineSaying(invoice, 'labour'));
  const belt = isVehicle && lineSaying(invoice, 'timingKit');
  return [
    { topic: isFromWorkshop ? 'service_history' : 'proof_of_purchase', state: 'shown', quote, source },
    ...(belt ? [{ topic: 'timing_belt', state: 'shown', quote: belt, source } as const] : []),
  ];
}

function shownByKind(document: ShownDocument, deal: Deal): TopicStatement[] {
  const { kind, facts, quote, source } = document;
  if (kind === 'registration') return [{ topic: 'registration', state: 'shown', quote, source }];
  if (kind === 'invoice') return shownByInvoice(document, deal);
  if (kind !== 'inspection') return [];
  const flaw = facts.find(
    ({ name, value }) =>
      value === 'failed' || (name === 'inspection_date' && monthsBetween(String(value), deal.asOf) > VALID_INSPECTION_MONTHS)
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
