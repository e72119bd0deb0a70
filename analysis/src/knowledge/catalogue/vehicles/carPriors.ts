import type { Fuel, VehicleKind } from '../../../types/vehicle.ts';
import { TRIMS } from './trims.ts';

/** Bands of age in years, each with the yearly change in the log of the price. Past the last, age costs nothing more. */
export const AGE_BANDS = [
  { from: 0, to: 1, prior: -0.08 },
  { from: 1, to: 3, prior: -0.05 },
  { from: 3, to: 6, prior: -0.045 },
  { from: 6, to: 10, prior: -0.055 },
  { from: 10, to: 15, prior: -0.08 },
  { from: 15, to: 20, prior: -0.07 },
  { from: 20, to: 25, prior: -0.03 },
];

/** Bands of mileage in units of 10,000 km, each with the change per unit. */
export const MILEAGE_BANDS = [
  { from: 0, to: 1, prior: -0.04 },
  { from: 1, to: 5, prior: -0.03 },
  { from: 5, to: 10, prior: -0.028 },
  { from: 10, to: 15, prior: -0.03 },
  { from: 15, to: 20, prior: -0.035 },
  { from: 20, to: 28, prior: -0.035 },
  { from: 28, to: 50, prior: -0.015 },
];

/**
 * The level of used car prices by date: straight lines between these points, flat outside them.
 * Prices rose by about a fifth during the shortage of new cars of 2021 to 2023, and have eased since.
 * `runningValue` is what any car that still runs is worth, in euros, however old and worn.
 */
export const MARKET_LEVELS = [
  { year: 2020.5, prior: -0.13, runningValue: 500 },
  { year: 2022.2, prior: 0.02, runningValue: 600 },
  { year: 2023.2, prior: 0.08, runningValue: 800 },
  { year: 2025, prior: 0.02, runningValue: 900 },
  { year: 2026, prior: 0, runningValue: 1100 },
];

/** How the running value differs from one car to another. Model-labelled. */
export const RUNNING_VALUE = {
  byKind: { offroad: 3.2, sports: 2.5, van: 1.7, luxury: 1.6, combi: 1.2, suv: 1.2 } as Partial<Record<VehicleKind, number>>,
  /** Old cars of the first makes stay in demand, at home and for export. Parts for the others are hard to find. */
  byMake: [
    { makes: ['Audi', 'BMW', 'Honda', 'Lexus', 'Mercedes-Benz', 'Porsche', 'Toyota', 'Volkswagen'], factor: 1.6 },
    { makes: ['Chevrolet', 'Chrysler', 'Lancia', 'Rover', 'SsangYong'], factor: 0.65 },
  ],
  /** These engines are expected to go further. */
  byFuel: { diesel: 1.2, hybrid: 1.8 } as Partial<Record<Fuel, number>>,
  /** For a small car or an SUV, which few had. */
  fourWheelDrive: 1.7,
  /** Near the end of its life, a car is ever less likely to pass its next inspection. */
  wornOut: { fromKm: 220_000, lossPer10000Km: 0.04, fromYears: 20, lossPerYear: 0.04, largestLoss: 0.7 },
  /** An old car that its seller finds nothing to say about is often one that needs work. */
  undescribed: 0.75,
};

/** The 1.0 and 1.2 PureTech engines, whose timing belt decays in its oil, sell at a discount since the fault became widely known. */
export const WET_BELT = { makes: ['Peugeot', 'Citroën', 'DS'], builtFrom: 2014, builtUntil: 2023, highestPowerHp: 131, knownFrom: 2024 };

/** Model-labelled effects on the log of a car's price. The fit adds its corrections to them, so they stand where listings are few. */
export const PRICE_PRIORS: Record<string, number> = {
  base: -0.13,
  power: 0.45,
  fiscalPower: 0.35,
  impliedPower: 0.3,
  wetBelt: -0.1,
  privateWetBelt: -0.08,
  frenchSports: 0.06,
  automatic: 0.06,
  'fuel:hybrid': 0.04,
  'ageing:fuel:electric': -0.06,
  professional: 0.08,
  'ageing:professional': 0.008,
  otherSite: 0.07,
  'ageing:otherSite': 0.002,
  ...Object.fromEntries(AGE_BANDS.map(({ from, prior }) => [`age:${from}`, prior])),
  ...Object.fromEntries(MILEAGE_BANDS.map(({ from, prior }) => [`mileage:${from}`, prior])),
  ...Object.fromEntries(MARKET_LEVELS.map(({ year, prior }) => [`date:${year}`, prior])),
  ...Object.fromEntries(Object.entries(TRIMS).map(([id, { prior }]) => [`trim:${id}`, prior])),
};

/** Model-labelled parts of the mean error on the log of a car's price, corrected by the fit in the same way. */
export const SPREAD_PRIORS: Record<string, number> = {
  base: 0.06,
  age: 0.003,
  oldAge: 0.015,
  highMileage: 0.003,
  ourSites: 0.035,
  noYear: 0.05,
  noMileage: 0.06,
  noYearNorMileage: 0.15,
  noPower: 0.02,
  noModel: 0.15,
  noMake: 0.1,
};
