/** For each output, the weight of each feature, in tenths of a log-odds. */
export type Weights = Record<string, Record<string, number>>;

/** The log-odds of an output. Above zero, the output holds. */
export type Scores = (output: string) => number;

export const WEIGHT_SCALE = 10;

export class LinearModel {
  readonly #columns = new Map<string, number>();
  readonly #rows = new Map<string, { column: number; weight: number }[]>();

  constructor(weights: Weights) {
    for (const [output, features] of Object.entries(weights)) {
      const column = this.#columns.size;
      this.#columns.set(output, column);
      for (const [feature, weight] of Object.entries(features)) {
        if (!this.#rows.get(feature)?.push({ column, weight })) this.#rows.set(feature, [{ column, weight }]);
      }
    }
  }

  score(features: Iterable<string>): Scores {
    const sums = new Array<number>(this.#columns.size).fill(0);
    for (const feature of features) {
      for (const { column, weight } of this.#rows.get(feature) ?? []) sums[column] = (sums[column] ?? 0) + weight;
    }
    return output => (sums[this.#columns.get(output) ?? -1] ?? -Infinity) / WEIGHT_SCALE;
  }
}
