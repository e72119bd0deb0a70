import { generationsOnSale } from '../../knowledge/catalogue/vehicles/generations.ts';
import { isCarKind, PRICE_BY_DISPLACEMENT, VEHICLE_KINDS } from '../../knowledge/catalogue/vehicles/kinds.ts';
import { listPriceIn } from '../../knowledge/catalogue/vehicles/listPrices.ts';
import { VEHICLE_REFERENCE_YEAR } from '../../knowledge/catalogue/vehicles/makes.ts';
import type { Generation, Vehicle, VehicleModel } from '../../types/vehicle.ts';
import { guessRegistration, usualMileage } from './guessRegistration.ts';

/** The new vehicle that an estimate starts from. */
interface Reference {
  level: 'model' | 'brand' | 'kind';
  /** Euros: the list price in the year of registration, or a collectable's value today. */
  price: number;
  powerHp: number;
  generation: Generation | null;
}

/** A vehicle on a given day, with usual values for what its ad leaves out. */
export interface Profile {
  vehicle: Vehicle;
  /** The day of the analysis, as a fractional year. */
  today: number;
  ageYears: number;
  mileageKm: number;
  mileageKnown: boolean;
  reference: Reference;
}

const MS_PER_YEAR = 365.25 * 24 * 3600 * 1000;
const USUAL_CAR_POWER_HP = 115;
const CAMPER_OVER_VAN = 1.35;
/** Within one model, twice the engine size costs about a third more. */
const DISPLACEMENT_EXPONENT = 0.42;
/** Further than this from every known generation, a vehicle only shares its name with the model. */
const FURTHEST_GENERATION_YEARS = 3;
/** Under 1,000 km on a car of this age, the seller meant thousands or did not want to say. */
const DOUBTFUL_MILEAGE = { belowKm: 1000, fromAgeYears: 4 };

const lastYearOf = ({ toYear }: Generation): number => toYear ?? VEHICLE_REFERENCE_YEAR;

function priceIn(year: number, generation: Generation): number {
  if (generation.collectable) return generation.price;
  return listPriceIn(year, generation.price, (generation.fromYear + lastYearOf(generation) + 1) / 2);
}

function nearestGeneration({ generations }: VehicleModel, year: number): Generation | undefined {
  const distance = (each: Generation): number => Math.max(each.fromYear + 0.5 - year, year - lastYearOf(each) - 0.5);
  return generations.filter(each => distance(each) <= FURTHEST_GENERATION_YEARS).toSorted((a, b) => distance(a) - distance(b))[0];
}

function modelReference({ model, generation: known, kind, displacementCc }: Vehicle, year: number): Reference | null {
  const generation = known ?? (model && nearestGeneration(model, year));
  if (!generation) return null;
  const { powerHp } = generation;
  const sizeRatio = displacementCc && generation.displacementCc ? displacementCc / generation.displacementCc : 1;
  const price = priceIn(year, generation) * sizeRatio ** DISPLACEMENT_EXPONENT;
  const isConvertedVan = model?.kind !== kind;
  return isConvertedVan
    ? { level: 'brand', price: price * CAMPER_OVER_VAN, powerHp, generation: null }
    : { level: 'model', price, powerHp, generation };
}

/** The middle of the make's range of cars in that year. */
function makeReference({ make, kind }: Vehicle, year: number): Reference | null {
  if (!make || kind === 'van' || !isCarKind(kind)) return null;
  const range = make.models
    .filter(model => isCarKind(model.kind))
    .flatMap(model => generationsOnSale(model, year))
    .filter(({ collectable }) => !collectable)
    .toSorted((a, b) => a.price - b.price);
  const middle = range[(range.length - 1) >> 1];
  return middle ? { level: 'brand', price: priceIn(year, middle), powerHp: middle.powerHp, generation: null } : null;
}

function kindReference({ kind, make, displacementCc }: Vehicle, year: number): Reference {
  const scale = PRICE_BY_DISPLACEMENT[kind];
  const price = scale && displacementCc ? scale.at125Cc * (displacementCc / 125) ** scale.exponent : VEHICLE_KINDS[kind].newPrice;
  return {
    level: 'kind',
    price: listPriceIn(year, price * (make?.priceLevel ?? 1), VEHICLE_REFERENCE_YEAR),
    powerHp: USUAL_CAR_POWER_HP,
    generation: null,
  };
}

export function profileOf(stated: Vehicle, asOf: string): Profile {
  const today = 1970 + Date.parse(asOf) / MS_PER_YEAR;
  const isFromTheFuture = stated.registered !== null && stated.registered > today + 1;
  const vehicle = isFromTheFuture ? { ...stated, registered: null } : stated;
  const year = Math.min(vehicle.registered ?? guessRegistration(vehicle, today), today);
  const ageYears = today - year;
  const isDoubtful =
    isCarKind(vehicle.kind) && (vehicle.mileageKm ?? 0) < DOUBTFUL_MILEAGE.belowKm && ageYears > DOUBTFUL_MILEAGE.fromAgeYears;
  const mileageKm = isDoubtful ? null : vehicle.mileageKm;
  return {
    vehicle,
    today,
    ageYears,
    mileageKm: mileageKm ?? usualMileage(vehicle, ageYears),
    mileageKnown: mileageKm !== null,
    reference: modelReference(vehicle, year) ?? makeReference(vehicle, year) ?? kindReference(vehicle, year),
  };
}
