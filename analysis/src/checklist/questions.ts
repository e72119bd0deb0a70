import { adviceFor } from '../knowledge/advice/signalAdvice.ts';
import type { Step } from '../types/checklist.ts';
import type { Situation } from '../types/situation.ts';

const PROOFS_AT_MOST = 2;

export function followUps({ evidence }: Situation): Step[] {
  return evidence.signals.flatMap((signal, index) => {
    const { ask } = adviceFor(signal);
    const isFirstOfItsKind = evidence.signals.findIndex(({ code }) => code === signal.code) === index;
    return ask && isFirstOfItsKind && !signal.repairCostCents
      ? [{ key: `follow-up:${signal.code}:${signal.variant}`, text: ask, topic: signal.topic }]
      : [];
  });
}

/** What to ask the seller, most useful first: one question a topic, and none that has been answered. */
export function questionsFor(situation: Situation): Step[] {
  const { product, evidence, note, buyingMethod } = situation;
  const unknownFacts = (essential: boolean): Step[] =>
    product.keyFacts
      .filter(fact => fact.essential === essential && (!evidence.topics[fact.topic] || evidence.topics[fact.topic]?.proposed))
      .map(({ topic, ask }) => ({ key: `ask:${topic}`, text: ask, topic }));
  const wishes = (note?.wishes ?? [])
    .filter(wish => !wish.answered)
    .map(({ id, topic, ask }) => ({
      key: `ask:${topic ?? id}`,
      text: product.keyFacts.find(fact => fact.topic === topic)?.ask ?? ask,
      topic,
    }));
  const weakPoints = product.weakPoints
    .filter(({ answered }) => !answered)
    .map(({ id, ask, topic }) => ({ key: `ask:weak-point:${id}`, text: ask, topic }));
  const proofs: Step[] = (buyingMethod === 'delivery' ? product.proofs : [])
    .filter(({ topic }) => !topic || (evidence.topics[topic]?.state ?? 'claimed') === 'claimed')
    .slice(0, PROOFS_AT_MOST)
    .map(proof => ({ key: `proof:${product.id}:${proof.id}`, text: proof, topic: proof.topic }));
  const others = product.questions.map(question => ({ key: `ask:${product.id}:${question.id}`, text: question, topic: question.topic }));

  const ranked = [
    ...followUps(situation),
    ...weakPoints.slice(0, 1),
    ...wishes,
    ...unknownFacts(true),
    ...proofs,
    ...others.slice(0, 1),
    ...unknownFacts(false),
    ...weakPoints.slice(1),
    ...others.slice(1),
  ];
  // Any seller will say that an item is genuine, so its photos are asked for along with the question.
  const standsApart = (step: Step): boolean => !step.topic || (step.topic === 'authenticity' && proofs.includes(step));
  return ranked.filter(step => standsApart(step) || ranked.find(({ topic }) => topic === step.topic) === step);
}
