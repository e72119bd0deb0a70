export interface PriceRange {
  lowCents: number;
  highCents: number;
}

/** The share of the price bar on each side of the range. */
export const SIDE_SHARE = 0.22;

/**
 * Where a price stands on the bar, from 0 to 1. The scale is linear inside the range and tightens outside it,
 * so that the range stays readable however absurd the asked price is.
 */
export function placeOnBar(cents: number, { lowCents, highCents }: PriceRange): number {
  const halfRange = 0.5 - SIDE_SHARE;
  const offset = (halfRange * (2 * cents - lowCents - highCents)) / Math.max(highCents - lowCents, 1);
  const excess = Math.abs(offset) - halfRange;
  return 0.5 + (excess > 0 ? Math.sign(offset) * (halfRange + (SIDE_SHARE * excess) / (SIDE_SHARE + excess)) : offset);
}
