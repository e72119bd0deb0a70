import { CholeskyDecomposition, Matrix } from 'ml-matrix';

/** Named variables and their values; a variable that is absent is zero. */
export type Terms = Record<string, number>;

export interface Observation {
  terms: Terms;
  target: number;
  weight?: number;
}

export interface RegressionOptions {
  /** How strongly a term is pulled to zero, in rows' worth of evidence. Must be above zero. */
  penalty: (term: string) => number;
  /** A term seen on fewer rows is left out, so that no coefficient describes a handful of ads. */
  minRows: number;
  /** Residuals beyond this count linearly (Huber's loss), which keeps fakes and odd prices from steering the fit. */
  outlierFrom: number;
}

const REWEIGHTINGS = 6;

export function predict(coefficients: Terms, terms: Terms): number {
  return Object.entries(terms).reduce((sum, [term, value]) => sum + value * (coefficients[term] ?? 0), 0);
}

export function quantile(values: number[], share: number): number {
  return values.toSorted((a, b) => a - b)[Math.floor(share * (values.length - 1))] ?? NaN;
}

export function frequentTerms(observations: Observation[], minRows: number): string[] {
  const counts = new Map<string, number>();
  for (const [term, value] of observations.flatMap(({ terms }) => Object.entries(terms))) {
    if (value !== 0) counts.set(term, (counts.get(term) ?? 0) + 1);
  }
  return [...counts].flatMap(([term, count]) => (count >= minRows ? term : [])).toSorted();
}

function solveRidge(observations: Observation[], names: string[], penalty: RegressionOptions['penalty']): Terms {
  const columns = new Map(names.map((name, column) => [name, column]));
  const gram = Matrix.diag(names.map(penalty));
  const moments = Matrix.zeros(names.length, 1);
  for (const { terms, target, weight = 1 } of observations) {
    const cells = Object.entries(terms).flatMap(([term, value]) => {
      const column = columns.get(term);
      return column === undefined ? [] : { column, value };
    });
    for (const a of cells) {
      moments.set(a.column, 0, moments.get(a.column, 0) + weight * a.value * target);
      for (const b of cells) gram.set(a.column, b.column, gram.get(a.column, b.column) + weight * (a.value * b.value));
    }
  }
  const solution = new CholeskyDecomposition(gram).solve(moments);
  return Object.fromEntries(names.map((name, column) => [name, Number(solution.get(column, 0).toFixed(4))]));
}

/** Robust ridge regression on sparse, named terms. */
export function fitRegression(observations: Observation[], { penalty, minRows, outlierFrom }: RegressionOptions): Terms {
  const names = frequentTerms(observations, minRows);
  let coefficients = solveRidge(observations, names, penalty);
  for (let round = 0; round < REWEIGHTINGS; round += 1) {
    const reweighted = observations.map(({ terms, target, weight = 1 }) => {
      const residual = Math.abs(target - predict(coefficients, terms));
      return { terms, target, weight: weight * Math.min(1, outlierFrom / residual) };
    });
    coefficients = solveRidge(reweighted, names, penalty);
  }
  return coefficients;
}
