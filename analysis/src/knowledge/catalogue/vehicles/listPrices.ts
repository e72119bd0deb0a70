const USUAL_YEARLY_RISE = 0.018;
const SURGE = { from: 2021, to: 2024, extraYearlyRise: 0.03 };

function logPriceLevel(year: number): number {
  const surgeYears = Math.min(Math.max(year, SURGE.from), SURGE.to) - SURGE.from;
  return year * USUAL_YEARLY_RISE + surgeYears * SURGE.extraYearlyRise;
}

/** Carries a new vehicle's list price from one year to another. */
export function listPriceIn(year: number, price: number, priceYear: number): number {
  return price * Math.exp(logPriceLevel(year) - logPriceLevel(priceYear));
}
