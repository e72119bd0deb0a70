import { TOPIC_ADVICE } from '../../knowledge/advice/topicAdvice.ts';
import type { Evidence, Topic } from '../../types/evidence.ts';
import type { Situation } from '../../types/situation.ts';
import type { Bilingual } from '../../types/wording.ts';
import type { Draft } from './draft.ts';
import { batteryPercent } from './figures.ts';

/** Claims that raise a price, so they are worth a proof on any product. */
const SELLING_POINTS: readonly Topic[] = ['authenticity', 'proof_of_purchase', 'warranty'];

function claimText(topic: Topic, evidence: Evidence): Bilingual {
  const percent = topic === 'battery_health' && batteryPercent(evidence);
  if (!percent) return TOPIC_ADVICE[topic].claimed;
  return {
    fr: `La batterie est annoncée à ${percent} %, sans capture pour l'instant.`,
    en: `The battery is said to be at ${percent}%, with no screenshot so far.`,
  };
}

/** Key facts left unsaid, and claims that nothing shows yet. The gaps that hold the verdict back come first. */
export function unconfirmed({ product, evidence, note }: Situation): Draft[] {
  const gaps = (essential: boolean): Draft[] =>
    product.keyFacts
      .filter(fact => fact.essential === essential && !evidence.topics[fact.topic])
      .map(({ topic }) => ({
        code: 'unknown',
        subject: topic,
        severity: essential ? 'caution' : 'info',
        text: TOPIC_ADVICE[topic].unknown,
        why: TOPIC_ADVICE[topic].why,
      }));
  const ofInterest = [...(note?.wishes ?? []), ...product.keyFacts].flatMap(({ topic }) => topic ?? []);
  const claims = [...new Set([...ofInterest, ...SELLING_POINTS])].flatMap((topic): Draft[] => {
    const claim = evidence.topics[topic];
    return claim?.state === 'claimed'
      ? [{ code: 'claimed', subject: topic, text: claimText(topic, evidence), why: TOPIC_ADVICE[topic].why, quotes: [claim] }]
      : [];
  });
  return [...gaps(true), ...claims, ...gaps(false)];
}
