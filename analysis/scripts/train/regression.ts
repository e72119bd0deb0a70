import { WEIGHT_SCALE } from '../../src/evidence/classifier/LinearModel.ts';

/** An example as one label sees it, with its features numbered. */
export interface Row {
  clauses: Int32Array[];
  holds: boolean;
}

export interface RegressionOptions {
  /** How fast each feature learns, as a multiple of the usual rate. */
  paces: Float32Array;
  /** How many features keep a weight. */
  size: number;
  /** The feature that is the vote of the label's own rule. */
  vote: number;
}

/** The log-odds of a clause before any feature counts. */
export const PRIOR = -3;
/** A rule is right until the examples show otherwise. */
const TRUST_IN_RULE = 5;
const RATE = 0.06;
const EPOCHS = 5;
const FIRST_SQUARED_ERROR = 0.1;
const NEGLIGIBLE_ERROR = 0.003;

export function scoreClause(weights: Float32Array, clause: Int32Array): number {
  let score = PRIOR;
  for (let at = 0; at < clause.length; at++) score += weights[clause[at] ?? 0] ?? 0;
  return score;
}

/** A feature learns faster the more unevenly it falls between the rows where the label holds and the others. */
function ratesFor(rows: Row[], paces: Float32Array): Float32Array {
  const seen = new Float32Array(paces.length);
  const held = new Float32Array(paces.length);
  for (const { clauses, holds } of rows) {
    for (const clause of clauses) {
      for (const feature of clause) {
        seen[feature] = (seen[feature] ?? 0) + 1;
        if (holds) held[feature] = (held[feature] ?? 0) + 1;
      }
    }
  }
  const share = rows.filter(({ holds }) => holds).length / rows.length;
  const lift = (feature: number): number => ((held[feature] ?? 0) + 0.5) / ((seen[feature] ?? 0) * share + 0.5);
  return paces.map((pace, feature) => RATE * pace * (1 + Math.abs(Math.log(lift(feature)))));
}

/** AdaGrad on a noisy-or: a row holds unless every one of its clauses fails to. */
function descend(rows: Row[], rates: Float32Array, weights: Float32Array, squaredErrors: Float32Array): void {
  for (let epoch = 0; epoch < EPOCHS; epoch++) {
    for (const { clauses, holds } of rows) {
      const chances = clauses.map(clause => 1 / (1 + Math.exp(-scoreClause(weights, clause))));
      const noneHolds = chances.reduce((product, chance) => product * (1 - chance), 1);
      const pull = holds ? -noneHolds / Math.max(1 - noneHolds, Number.EPSILON) : 1;
      clauses.forEach((clause, index) => {
        const error = pull * (chances[index] ?? 0);
        if (Math.abs(error) < NEGLIGIBLE_ERROR) return;
        for (const feature of clause) {
          const squared = (squaredErrors[feature] = (squaredErrors[feature] ?? 0) + error * error);
          weights[feature] = (weights[feature] ?? 0) - ((rates[feature] ?? 0) * error) / Math.sqrt(FIRST_SQUARED_ERROR + squared);
        }
      });
    }
  }
}

/** Logistic regression, fitted once on every feature and again on the most telling ones alone. */
export function fitWeights(rows: Row[], { paces, size, vote }: RegressionOptions): Float32Array {
  const rates = ratesFor(rows, paces);
  const weights = paces.map((_, feature) => (feature === vote ? TRUST_IN_RULE : 0));
  const squaredErrors = new Float32Array(paces.length);
  descend(rows, rates, weights, squaredErrors);

  const importances = weights.map((weight, feature) => Math.abs(weight) * (squaredErrors[feature] ?? 0) ** 0.25);
  const cut = importances.filter(Boolean).sort().at(-size) ?? 0;
  importances.forEach((importance, feature) => {
    if (importance <= cut && feature !== vote) rates[feature] = weights[feature] = 0;
  });
  descend(rows, rates, weights, squaredErrors);
  return weights.map(weight => Math.round(weight * WEIGHT_SCALE) / WEIGHT_SCALE);
}
