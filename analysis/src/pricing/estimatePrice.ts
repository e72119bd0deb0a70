import type { Estimate, PricingInput } from '../types/estimate.ts';
import { estimateGoods } from './goods/estimateGoods.ts';
import { estimateVehicle } from './vehicles/estimateVehicle.ts';

/** What French private sellers ask for such an item on the given day, in euros; null without a basis. */
export function estimatePrice(input: PricingInput): Estimate | null {
  if (input.ad.currency !== 'EUR') return null;
  const { vehicle } = input.identity;
  return vehicle ? estimateVehicle(input, vehicle) : estimateGoods(input);
}
