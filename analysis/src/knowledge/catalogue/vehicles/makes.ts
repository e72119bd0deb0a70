import type { VehicleMake } from '../../../types/vehicle.ts';
import { parseTable } from './parseTable.ts';
import { AMERICAN_CARS } from './tables/americanCars.ts';
import { ASIAN_CARS } from './tables/asianCars.ts';
import { EUROPEAN_CARS } from './tables/europeanCars.ts';
import { FRENCH_CARS } from './tables/frenchCars.ts';
import { GERMAN_CARS } from './tables/germanCars.ts';
import { LEISURE_VEHICLES } from './tables/leisureVehicles.ts';
import { TWO_WHEELERS } from './tables/twoWheelers.ts';

/** When the tables, kinds and curves were written. All their values are model-labelled. */
export const VEHICLE_REFERENCE_DATE = '2027-01';
export const VEHICLE_REFERENCE_YEAR = Number.parseInt(VEHICLE_REFERENCE_DATE);

/** Cars come first, so that a make that builds both, or a name that two makes use, means a car unless the ad says otherwise. */
const TABLES = [FRENCH_CARS, GERMAN_CARS, EUROPEAN_CARS, AMERICAN_CARS, ASIAN_CARS, TWO_WHEELERS, LEISURE_VEHICLES];

function mergeByName(makes: VehicleMake[]): Map<string, VehicleMake> {
  const merged = new Map<string, VehicleMake>();
  for (const make of makes) {
    const earlier = merged.get(make.name);
    merged.set(make.name, earlier ? { ...earlier, models: [...earlier.models, ...make.models] } : make);
  }
  return merged;
}

export const VEHICLE_MAKES: ReadonlyMap<string, VehicleMake> = mergeByName(TABLES.flatMap(parseTable));
