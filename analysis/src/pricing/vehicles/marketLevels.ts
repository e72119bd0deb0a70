import { MARKET_LEVELS } from '../../knowledge/catalogue/vehicles/carPriors.ts';

type MarketLevel = (typeof MARKET_LEVELS)[number];

/** The dated levels on either side of a day, each with its share of that day's market. */
export function marketLevelsAt(today: number): (MarketLevel & { share: number })[] {
  const before = MARKET_LEVELS.findLast(({ year }) => year <= today);
  const after = MARKET_LEVELS.find(({ year }) => year > today);
  if (!before || !after) return [before, after].flatMap(level => (level ? { ...level, share: 1 } : []));
  const progress = (today - before.year) / (after.year - before.year);
  return [
    { ...before, share: 1 - progress },
    { ...after, share: progress },
  ];
}
