import type { ChecklistGroup } from '@analyser/contract/schemas/enums';
import { isPaymentTrap } from '../knowledge/advice/signalRoles.ts';
import { TOPIC_ADVICE } from '../knowledge/advice/topicAdvice.ts';
import type { PlannedStep, Step } from '../types/checklist.ts';
import type { SignalVariant, Topic } from '../types/evidence.ts';
import type { Decision, Situation } from '../types/situation.ts';
import { dealStep, stepsBeforePaying } from './beforePaying.ts';
import { followUps, questionsFor } from './questions.ts';

const LONGEST = 16;
const SHORTEST = 6;

/** How many questions, product checks and proofs a deal is worth. */
const LIGHT_EFFORT = { questions: 2, checks: 2, proofs: 1 };
const EFFORTS = [
  { fromEuros: 150, questions: 5, checks: 6, proofs: 2 },
  { fromEuros: 40, questions: 3, checks: 3, proofs: 2 },
];

const CONTRADICTED_TOPIC: Partial<Record<SignalVariant, Topic>> = {
  battery: 'battery_health',
  serial: 'serial_number',
  product: 'proof_of_purchase',
  mileage: 'service_history',
  condition: 'working_order',
};

function contradictedTopics({ evidence }: Situation): Topic[] {
  return evidence.signals.flatMap(({ code, topic, variant }) =>
    code === 'contradiction' ? (topic ?? CONTRADICTED_TOPIC[variant] ?? []) : []
  );
}

/** Contradicted facts come first, so that a line ticked before the contradiction stays in view and reopens. */
function proofsToSee({ product, evidence }: Situation, contradicted: Topic[]): Step[] {
  const keyTopics = product.keyFacts.map(fact => fact.topic);
  const open = keyTopics.filter(topic => (evidence.topics[topic]?.state ?? 'claimed') === 'claimed');
  const topics = new Set([...keyTopics.filter(topic => contradicted.includes(topic)), ...open]);
  return [...topics].map(topic => ({ key: `confirm:${topic}`, text: TOPIC_ADVICE[topic].proof, topic }));
}

export function planChecklist(situation: Situation, { verdict }: Decision): PlannedStep[] {
  const passing = verdict === 'pass';
  const effort = EFFORTS.find(({ fromEuros }) => !passing && situation.stakeEuros >= fromEuros) ?? LIGHT_EFFORT;
  const contradicted = contradictedTopics(situation);

  const questions = (passing ? followUps(situation) : questionsFor(situation)).slice(0, effort.questions);
  const proofs = proofsToSee(situation, contradicted).slice(0, effort.proofs);
  const rescue = passing && situation.evidence.signals.some(isPaymentTrap) ? [dealStep('reportAd'), dealStep('alreadyPaid')] : [];
  const taken = questions.length + proofs.length + rescue.length + stepsBeforePaying(situation, 0).length;
  const checks = Math.max(SHORTEST - taken, Math.min(effort.checks, LONGEST - taken));

  const inGroup = (group: ChecklistGroup, steps: Step[]): PlannedStep[] =>
    steps.map(step => ({ ...step, group, contradicted: step.topic !== undefined && contradicted.includes(step.topic) }));
  return [
    ...inGroup('ask_seller', questions),
    ...inGroup('before_paying', [...rescue, ...stepsBeforePaying(situation, checks)]),
    ...inGroup('unconfirmed', proofs),
  ];
}
