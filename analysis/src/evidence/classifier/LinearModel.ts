/** For each output, each weight in tenths of a log-odds, with the features that have it joined by "|". */
export type Weights = Record<string, Record<string, string>>;

/** The log-odds of an output. Above zero, the output holds. */
export type Scores = (output: string) => number;

export const WEIGHT_SCALE = 10;

export class LinearModel {
  readonly #columns = new Map<string, number>();
  readonly #rows = new Map<string, { column: number; weight: number }[]>();

  constructor(weights: Weights) {
    for (const [output, byWeight] of Object.entries(weights)) {
      const column = this.#columns.size;
      this.#columns.set(output, column);
      for (const [weight, features] of Object.entries(byWeight)) {
        const cell = { column, weight: Number(weight) };
        for (const feature of features.split('|')) if (!this.#rows.get(feature)?.push(cell)) this.#rows.set(feature, [cell]);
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
