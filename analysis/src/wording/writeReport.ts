import type { Locale } from '@analyser/contract/schemas/enums';
import type { Finding, Section } from '@analyser/contract/schemas/finding';
import { isPaymentTrap, rankSignals } from '../knowledge/advice/signalRoles.ts';
import { TOPIC_ADVICE } from '../knowledge/advice/topicAdvice.ts';
import type { Analysis, AnalysisInput } from '../types/analysis.ts';
import type { PlannedStep } from '../types/checklist.ts';
import type { Signal } from '../types/evidence.ts';
import type { Decision, Situation } from '../types/situation.ts';
import { changesSince } from './changes.ts';
import { toFinding, type Draft } from './findings/draft.ts';
import { pointsToCheck } from './findings/pointsToCheck.ts';
import { risks, signalDrafts } from './findings/risks.ts';
import { strengths } from './findings/strengths.ts';
import { unconfirmed } from './findings/unconfirmed.ts';
import { priceAdvice } from './priceAdvice.ts';
import { sellerMessage } from './sellerMessage.ts';
import { summarise } from './summary.ts';
import { VOICES, type Voice } from './voice.ts';

const RULES_ID = 'rules-2027.01';

function usesProposals({ evidence, estimate, photoRemarks }: Situation): boolean {
  const quoted = [...evidence.signals, ...Object.values(evidence.topics)];
  return quoted.some(({ proposed }) => proposed) || photoRemarks.length > 0 || estimate?.basis.level === 'language_model';
}

/** Two findings of one kind share their explanation, which is given with the first. */
function withoutRepeats(findings: Finding[]): Finding[] {
  const said = new Set<string | null>();
  const once = (sentence: string | null): string | null => {
    if (said.has(sentence)) return null;
    said.add(sentence);
    return sentence;
  };
  return findings.map(finding => ({ ...finding, why: once(finding.why), advice: once(finding.advice) }));
}

function conflictOf({ contradicted, topic }: PlannedStep, voice: Voice): string | null {
  if (!contradicted || !topic) return null;
  const { name } = TOPIC_ADVICE[topic];
  return voice.say({
    fr: `À revoir : une contradiction remet en cause ${name.fr}.`,
    en: `Check again: a contradiction casts doubt on ${name.en}.`,
  });
}

export function writeReport(
  { locale, previous, proposals }: AnalysisInput,
  situation: Situation,
  decision: Decision,
  steps: PlannedStep[]
): Pick<Analysis, 'content' | 'checklist'> {
  const voice = VOICES[locale];
  const { signals, topics } = situation.evidence;
  const section = (name: Section, drafts: Draft[]): Finding[] => drafts.map(draft => toFinding(draft, name, voice));
  const content = {
    locale,
    modelId: proposals && usesProposals(situation) ? `${RULES_ID}+${proposals.modelName}` : RULES_ID,
    buyingMethod: situation.buyingMethod,
    verdict: decision.verdict,
    summary: summarise(situation, decision, voice),
    price: priceAdvice(situation, decision, voice),
    findings: withoutRepeats([
      ...section('strengths', strengths(situation, decision, voice)),
      ...section('pointsToCheck', pointsToCheck(situation, decision, voice)),
      ...section('risks', risks(situation)),
      ...section('unconfirmed', unconfirmed(situation, decision)),
    ]),
    topics: Object.fromEntries(Object.entries(topics).map(([topic, { state }]) => [topic, state])),
    sellerMessage: sellerMessage(situation, decision, steps),
  };
  return {
    content: { ...content, changes: previous ? changesSince(previous, content, signals, voice) : [] },
    checklist: steps.map(step => ({ key: step.key, group: step.group, text: voice.say(step.text), conflict: conflictOf(step, voice) })),
  };
}

export function writeTrapWarnings(signals: Signal[], locale: Locale): Finding[] {
  return signalDrafts(rankSignals(signals.filter(isPaymentTrap))).map(draft => toFinding(draft, 'risks', VOICES[locale]));
}
