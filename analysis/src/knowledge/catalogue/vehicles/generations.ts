import type { Generation, VehicleModel } from '../../../types/vehicle.ts';

/** The generations that a vehicle first registered in `year` can belong to, oldest first. */
export function generationsOnSale(model: VehicleModel, year: number, graceYears = 0): Generation[] {
  return model.generations.filter(({ fromYear, toYear }) => year >= fromYear && Math.floor(year) <= (toYear ?? Infinity) + graceYears);
}
