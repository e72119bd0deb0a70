import type { Estimate } from '../../src/types/estimate.ts';
import { quantile } from './regression.ts';

export interface Outcome {
  askedCents: number;
  estimate: Estimate | null;
}

/** One line of figures. A listing with no range counts as a miss. */
export function describeAccuracy(outcomes: Outcome[]): string {
  const priced = outcomes.flatMap(({ askedCents, estimate }) => (estimate ? { askedCents, ...estimate } : []));
  const close = priced.filter(({ askedCents, lowCents, highCents }) => Math.abs(Math.sqrt(lowCents * highCents) / askedCents - 1) <= 0.2);
  const inRange = priced.filter(({ askedCents, lowCents, highCents }) => askedCents >= lowCents && askedCents <= highCents);
  const figures = {
    priced: priced.length / outcomes.length,
    within20: close.length / outcomes.length,
    inRange: inRange.length / priced.length,
    highOverLow: quantile(
      priced.map(({ lowCents, highCents }) => highCents / lowCents),
      0.5
    ),
    underFloor: priced.filter(({ askedCents, floorCents }) => askedCents < (floorCents ?? 0)).length / outcomes.length,
  };
  return [`rows=${outcomes.length}`, ...Object.entries(figures).map(([name, value]) => `${name}=${value.toFixed(3)}`)].join(' ');
}
