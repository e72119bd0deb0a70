import { isPaymentTrap } from '../../knowledge/advice/signalRoles.ts';
import { TOPIC_ADVICE } from '../../knowledge/advice/topicAdvice.ts';
import type { Evidence, Topic } from '../../types/evidence.ts';
import type { Decision, Situation } from '../../types/situation.ts';
import type { Bilingual } from '../../types/wording.ts';
import type { Draft } from './draft.ts';
import { batteryPercent } from './figures.ts';

/** Claims that raise a price, so they are worth a proof on any product. */
const SELLING_POINTS: readonly Topic[] = ['authenticity', 'proof_of_purchase', 'warranty'];

const KEPT_ON_A_PASS = 3;

const ITEM_UNSEEN: Draft = {
  code: 'item_unseen',
  severity: 'caution',
  text: { fr: 'Rien ne prouve que le vendeur possède cet article.', en: 'Nothing proves that the seller has this item.' },
  why: {
    fr: "Les fausses annonces reprennent les photos et le texte d'une vraie.",
    en: 'Fake ads reuse the photos and the text of a real one.',
  },
};

function claimText(topic: Topic, evidence: Evidence): Bilingual {
  const percent = topic === 'battery_health' && batteryPercent(evidence);
  if (!percent) return TOPIC_ADVICE[topic].claimed;
  return {
    fr: `La batterie est annoncée à ${percent} %, sans capture pour l'instant.`,
    en: `The battery is said to be at ${percent}%, with no screenshot so far.`,
  };
}

/** What matters for this product and this buyer: an accessory named on a T-shirt does not. */
export function topicsOfInterest({ product, note }: Situation): Topic[] {
  return [...new Set([...[...(note?.wishes ?? []), ...product.keyFacts].flatMap(({ topic }) => topic ?? []), ...SELLING_POINTS])];
}

/** Key facts left unsaid, and claims that nothing shows yet. The gaps that hold the verdict back come first. */
function openPoints(situation: Situation): Draft[] {
  const { product, evidence } = situation;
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
  const claims = topicsOfInterest(situation).flatMap((topic): Draft[] => {
    const claim = evidence.topics[topic];
    return claim?.state === 'claimed'
      ? [{ code: 'claimed', subject: topic, text: claimText(topic, evidence), why: TOPIC_ADVICE[topic].why, quotes: [claim] }]
      : [];
  });
  return [...gaps(true), ...claims, ...gaps(false)];
}

/** Once the deal is off, the details of the item would only bury the risks. */
export function unconfirmed(situation: Situation, { verdict }: Decision): Draft[] {
  if (verdict !== 'pass') return openPoints(situation);
  return [...(situation.evidence.signals.some(isPaymentTrap) ? [ITEM_UNSEEN] : []), ...openPoints(situation)].slice(0, KEPT_ON_A_PASS);
}
