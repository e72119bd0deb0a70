import type { Category } from '@analyser/contract/schemas/enums';
import type { Finding } from '@analyser/contract/schemas/finding';
import { planChecklist } from './checklist/planChecklist.ts';
import { gatherEvidence } from './evidence/gatherEvidence.ts';
import { identify } from './identify/identify.ts';
import { modelNamedIn } from './identify/modelNamedIn.ts';
import { estimatePrice } from './pricing/estimatePrice.ts';
import { readDossier } from './reading/readDossier.ts';
import { describeSituation } from './situation/describeSituation.ts';
import { withProposedEvidence, withProposedRange } from './situation/proposals.ts';
import type { AdFields } from './types/ad.ts';
import type { Analysis, AnalysisInput } from './types/analysis.ts';
import type { Situation } from './types/situation.ts';
import { decide } from './verdict/decide.ts';
import { rangeObstacle } from './verdict/rangeRules.ts';
import { writeReport, writeTrapWarnings } from './wording/writeReport.ts';

const TRAP_CONTEXT_ENTRIES = 5;

/** Some keyboards and PDFs spell "é" as two code points; the stages expect one. */
const composed = (text: string | null): string | null => text?.normalize() ?? null;

function composedAd(ad: AdFields): AdFields {
  const attributes = Object.entries(ad.attributes).map(([label, value]) => [label.normalize(), value.normalize()]);
  return { ...ad, title: composed(ad.title), description: composed(ad.description), attributes: Object.fromEntries(attributes) };
}

function study(input: AnalysisInput): Situation {
  const { marketplace, buyingMethod, asOf, proposals } = input;
  const ad = composedAd(input.ad);
  const dossier = readDossier(
    ad,
    input.entries.map(entry => ({ ...entry, text: composed(entry.text) }))
  );
  const identity = identify(ad, input.chosenCategory);
  const found = gatherEvidence({ dossier, ad, identity, buyingMethod, marketplace, asOf, modelNamedIn });
  const evidence = withProposedEvidence(found, dossier.passages, proposals);

  const obstacle = rangeObstacle(ad, evidence);
  const estimate = obstacle
    ? null
    : withProposedRange(estimatePrice({ ad, marketplace, identity, evidence: found, asOf }), proposals, asOf);
  const noRangeReason = obstacle ?? (identity.goods?.newerThanKnown ? 'newer_model' : 'unknown_product');
  const findings = { identity, evidence, estimate, noRangeReason };
  return describeSituation({ ...input, ad, note: composed(input.note) }, dossier.passages, findings);
}

export function analyse(input: AnalysisInput): Analysis {
  const situation = study(input);
  const decision = decide(situation);
  return {
    category: situation.identity.category,
    wantsRange: !rangeObstacle(situation.ad, situation.evidence) && situation.estimate?.basis.level !== 'model',
    signals: situation.evidence.signals,
    ...writeReport(input, situation, decision, planChecklist(situation, decision)),
  };
}

/** The payment traps in one seller entry, read in the light of the ad and of the few entries before it. */
export function trapWarnings(input: AnalysisInput, entryId: string): Finding[] {
  const position = input.entries.findIndex(({ id }) => id === entryId);
  // Older entries are emptied rather than dropped, which keeps the numbering.
  const entries = input.entries
    .slice(0, position + 1)
    .map((entry, index) => (position - index > TRAP_CONTEXT_ENTRIES ? { ...entry, text: null, images: [] } : entry));
  const { signals } = study({ ...input, entries }).evidence;
  return writeTrapWarnings(
    signals.filter(({ source }) => source.kind === 'entry' && source.entryId === entryId),
    input.locale
  );
}

export const categorise = (ad: AdFields): Category => identify(composedAd(ad), null).category;
