import { BIAS, voteFeature } from '../../src/evidence/classifier/features.ts';
import { subjectOf } from '../../src/evidence/classifier/labels.ts';
import { WEIGHT_SCALE, type Weights } from '../../src/evidence/classifier/LinearModel.ts';
import type { Example } from './examples.ts';
import { fitWeights, PRIOR, type RegressionOptions, type Row, scoreClause } from './regression.ts';
import { hashOf } from './wordings.ts';

/** The examples in a fixed, shuffled order, with their features numbered. */
export interface Corpus {
  features: string[];
  paces: Float32Array;
  examples: { example: Example; fold: number; clauses: Int32Array[] }[];
}

/** How an example fared while it was held out of training. */
export interface Trial {
  example: Example;
  holds: boolean;
  /** The best score among the clauses that the label's rule voted for, and among the others. */
  scores: Thresholds;
}

/** The score above which a label holds, with and without its rule's vote. */
export interface Thresholds {
  voted: number;
  unvoted: number;
}

const FOLDS = 4;
const FEWEST_EXAMPLES = 2;
/** By a feature's tag. A rule knows more than any word, and one name more than a pair. */
const PACES: Record<string, number> = { bias: 20, rule: 8, answer: 4, c: 2, f: 2, w: 2, ww: 1.5, nc: 2, nf: 2 };
const WEIGHTS = { perExample: 3, perVariantExample: 1, most: 2000 };
/** The examples trick the rules far more often than real text does, so a vote always gets the benefit of the doubt. */
const THRESHOLDS = [-1, -2, -3].flatMap(voted => [0.5, 0, 1, -0.5, 2].map(unvoted => ({ voted, unvoted })));
/** How many misses one false alarm is worth. Accusing an honest seller costs more than missing one of a scammer's several signs. */
const FALSE_ALARM_COST = { signal: 2, topic: 0.7 };
/** Honest ads are full of the words of damage, so a defect needs more proof. */
const FALSE_DEFECT_COST = 3.5;
/** Conversations have the mix of plain and tricky wording that buyers meet, so they count for more in choosing a threshold. */
const WORTH = { sentence: 1, conversation: 5 };

export function buildCorpus(unordered: Example[]): Corpus {
  const counts = new Map<string, number>();
  for (const { clauses } of unordered) {
    for (const feature of new Set(clauses.flatMap(clause => [...clause.features]))) counts.set(feature, (counts.get(feature) ?? 0) + 1);
  }
  const features = [...counts].flatMap(([feature, count]) => (count >= FEWEST_EXAMPLES ? feature : [])).sort();
  const numbers = new Map(features.map((feature, index) => [feature, index]));
  const examples = unordered
    .map((example, index) => ({ example, rank: hashOf(`${index}`) }))
    .sort((a, b) => a.rank - b.rank)
    .map(({ example }) => ({
      example,
      // The wordings of one line are held out together.
      fold: hashOf(example.line) % FOLDS,
      clauses: example.clauses.map(clause => Int32Array.from([...clause.features].flatMap(feature => numbers.get(feature) ?? []))),
    }));
  return { features, examples, paces: Float32Array.from(features, feature => PACES[feature.split(':')[0] ?? ''] ?? 1) };
}

function problemOf(
  { examples, features, paces }: Corpus,
  label: string
): { rows: (Row & { example: Example; fold: number })[]; options: RegressionOptions } {
  const subject = subjectOf(label);
  const rows = examples.flatMap(({ example, fold, clauses }) => {
    const holds = example.truth.get(label);
    const candidates = clauses.filter((_, index) => example.clauses[index]?.subjects.has(subject));
    return holds === undefined || !(holds || candidates.length) ? [] : { example, fold, holds, clauses: candidates };
  });
  const allowance = label.includes('/') ? WEIGHTS.perVariantExample : WEIGHTS.perExample;
  return {
    rows,
    options: {
      paces,
      vote: features.indexOf(voteFeature(label)),
      size: Math.min(WEIGHTS.most, allowance * (1 + rows.filter(({ holds }) => holds).length)),
    },
  };
}

export function crossValidate(corpus: Corpus, label: string): Trial[] {
  const { rows, options } = problemOf(corpus, label);
  return Array.from({ length: FOLDS }, (_, heldOut) => {
    const weights = fitWeights(
      rows.filter(({ fold }) => fold !== heldOut),
      options
    );
    const best = (clauses: Int32Array[], isVoted: boolean): number =>
      Math.max(...clauses.filter(clause => clause.includes(options.vote) === isVoted).map(clause => scoreClause(weights, clause)));
    return rows
      .filter(({ fold }) => fold === heldOut)
      .map(({ example, clauses, holds }) => ({ example, holds, scores: { voted: best(clauses, true), unvoted: best(clauses, false) } }));
  }).flat();
}

export const passes = ({ scores }: Trial, { voted, unvoted }: Thresholds): boolean => scores.voted > voted || scores.unvoted > unvoted;

export function chooseThresholds(label: string, trials: Trial[]): Thresholds {
  const falseAlarm = label === 'defect' ? FALSE_DEFECT_COST : FALSE_ALARM_COST[label.includes('=') ? 'topic' : 'signal'];
  const costOf = (thresholds: Thresholds): number =>
    trials
      .filter(trial => passes(trial, thresholds) !== trial.holds)
      .reduce((sum, { example, holds }) => sum + WORTH[example.kind] * (holds ? 1 : falseAlarm), 0);
  return THRESHOLDS.reduce((best, other) => (costOf(other) < costOf(best) ? other : best));
}

/** A label's weights from all the examples, shifted so that both thresholds are at zero. */
export function trainLabel(corpus: Corpus, label: string, { voted, unvoted }: Thresholds): Weights[string] {
  const { rows, options } = problemOf(corpus, label);
  const weights = fitWeights(rows, options);
  const shifts: Record<string, number> = { [BIAS]: PRIOR - unvoted, [voteFeature(label)]: unvoted - voted };
  const byWeight: Weights[string] = {};
  corpus.features.forEach((feature, index) => {
    const weight = Math.round(WEIGHT_SCALE * ((weights[index] ?? 0) + (shifts[feature] ?? 0)));
    if (weight) byWeight[weight] = byWeight[weight] ? `${byWeight[weight]}|${feature}` : feature;
  });
  return byWeight;
}
