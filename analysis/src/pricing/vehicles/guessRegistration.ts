import { VEHICLE_KINDS } from '../../knowledge/catalogue/vehicles/kinds.ts';
import type { Fuel, Generation, Vehicle } from '../../types/vehicle.ts';

const OLDEST_USUAL_AGE = 25;
const USE_BY_FUEL: Partial<Record<Fuel, number>> = { diesel: 1.15, petrol: 0.85, electric: 0.9 };
/** Standard deviations of the logs of a vehicle's yearly mileage and of its power, around what is usual for it. */
const MILEAGE_DEVIATION = 0.45;
const POWER_DEVIATION = 0.25;
/** Added to both mileages before they are compared, so that a few delivery kilometres mean "new". */
const MILEAGE_SLACK_KM = 3000;
/** Half the vehicles of a year are off the road by this age. */
const HALF_LIFE_YEARS = 18;
const STEP_YEARS = 0.5;

const likelihood = (ratio: number, deviation: number): number => Math.exp(-0.5 * (Math.log(ratio) / deviation) ** 2);

/** Vehicles are driven less as they get older. */
export function usualMileage({ kind, fuel }: Vehicle, ageYears: number): number {
  const yearlyKm = VEHICLE_KINDS[kind].yearlyKm * ((fuel && USE_BY_FUEL[fuel]) ?? 1);
  return yearlyKm * OLDEST_USUAL_AGE * (1 - Math.exp(-ageYears / OLDEST_USUAL_AGE));
}

function plausibility(vehicle: Vehicle, generation: Generation | null, ageYears: number): number {
  const { mileageKm, powerHp } = vehicle;
  const mileageRatio = mileageKm === null ? 1 : (mileageKm + MILEAGE_SLACK_KM) / (usualMileage(vehicle, ageYears) + MILEAGE_SLACK_KM);
  const powerRatio = powerHp && generation?.powerHp ? powerHp / generation.powerHp : 1;
  const survival = 1 / (1 + (ageYears / HALF_LIFE_YEARS) ** 6);
  return survival * likelihood(mileageRatio, MILEAGE_DEVIATION) * likelihood(powerRatio, POWER_DEVIATION);
}

/** For an ad with no year: the mean of the years when the model was sold, weighted by how well each suits the mileage and power. */
export function guessRegistration(vehicle: Vehicle, today: number): number {
  let total = 0;
  let weightedYears = 0;
  for (const generation of vehicle.generation ? [vehicle.generation] : (vehicle.model?.generations ?? [null])) {
    const first = generation ? generation.fromYear + 0.5 : today - OLDEST_USUAL_AGE;
    const last = Math.min((generation?.toYear ?? today) + 0.5, today);
    for (let year = last; year >= first; year -= STEP_YEARS) {
      const weight = plausibility(vehicle, generation, today - year);
      total += weight;
      weightedYears += weight * year;
    }
  }
  return total > 0 ? weightedYears / total : today;
}
