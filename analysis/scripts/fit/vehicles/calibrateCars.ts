import { PRICE_PRIORS, SPREAD_PRIORS } from '../../../src/knowledge/catalogue/vehicles/carPriors.ts';
import { isCarKind } from '../../../src/knowledge/catalogue/vehicles/kinds.ts';
import { carTerms, spreadTerms } from '../../../src/pricing/vehicles/carTerms.ts';
import { runningValue } from '../../../src/pricing/vehicles/runningValue.ts';
import { profileOf, type Profile } from '../../../src/pricing/vehicles/profile.ts';
import { valueVehicle, type Calibration } from '../../../src/pricing/vehicles/valueVehicle.ts';
import type { Vehicle } from '../../../src/types/vehicle.ts';
import type { Listing } from '../listings.ts';
import { fitRegression, predict, type Observation, type Terms } from '../regression.ts';

export interface VehicleListing extends Listing {
  vehicle: Vehicle | null;
}

interface Car {
  profile: Profile;
  onOurSites: boolean;
  euros: number;
}

const MIN_ROWS = 8;
const OUTLIER_FROM = 0.12;
/** Ads from the sites that the estimate is for are few, so each counts for more. */
const OUR_SITES_WEIGHT = 2;
/** An error beyond this is a wreck or a slip of the keyboard, and says nothing more about the spread. */
const LARGEST_ERROR = 0.6;

/** The first pattern that matches a term gives its penalty. Terms that grow with age are larger, and so are their penalties. */
const PENALTIES: [RegExp, number][] = [
  [/^base$/, 1],
  [/^ageing:(otherSite|professional)$/, 3000],
  [/^ageing:model:/, 1000],
  [/^ageing:/, 500],
  [/^usage:/, 1000],
  [/^(age|mileage):/, 100],
  [/^(otherSite|professional|wetBelt|privateWetBelt|frenchSports)$|^date:/, 150],
  [/^trim:/, 15],
  [/^(make|model|generation):/, 4],
];
const USUAL_PENALTY = 8;

/** The price fit bends towards the few ads from our sites, so their errors understate those of ads that it has not seen. */
const spreadPenalty = (term: string): number => (term === 'ourSites' ? 3000 : 50);

function addUp(sets: Terms[]): Terms {
  const sum: Terms = {};
  for (const [name, value] of sets.flatMap(terms => Object.entries(terms))) sum[name] = (sum[name] ?? 0) + value;
  return sum;
}

/** The terms move only the part of a price above the running value, so the model is made linear around the priors. */
function priceObservation({ profile, onOurSites, euros }: Car): Observation {
  const { level, wear } = carTerms(profile, onOurSites);
  const terms = addUp([level, ...wear]);
  const depreciated = profile.reference.price * Math.exp(predict(PRICE_PRIORS, terms));
  const expected = runningValue(profile) + depreciated;
  const sensitivity = depreciated / expected;
  return {
    terms: Object.fromEntries(Object.entries(terms).map(([name, value]) => [name, value * sensitivity])),
    target: Math.log(euros / expected),
    weight: onOurSites ? OUR_SITES_WEIGHT : 1,
  };
}

function spreadObservation({ profile, onOurSites, euros }: Car, price: Terms): Observation {
  const error = Math.abs(Math.log(euros / valueVehicle(profile, onOurSites, { price, spread: {} }).euros));
  const terms = spreadTerms(profile, onOurSites);
  return { terms, target: Math.min(error, LARGEST_ERROR) - predict(SPREAD_PRIORS, terms) };
}

/** Fits corrections to the priors: first of the price, then of the error that is left. */
export function calibrateCars(listings: VehicleListing[]): Calibration {
  const cars = listings
    .flatMap(({ vehicle, asOf, marketplace, askedCents }) =>
      vehicle && isCarKind(vehicle.kind)
        ? { profile: profileOf(vehicle, asOf), onOurSites: marketplace !== null, euros: askedCents / 100 }
        : []
    )
    .filter(({ profile }) => !profile.reference.generation?.collectable);
  const price = fitRegression(cars.map(priceObservation), {
    penalty: term => PENALTIES.find(([pattern]) => pattern.test(term))?.[1] ?? USUAL_PENALTY,
    minRows: MIN_ROWS,
    outlierFrom: OUTLIER_FROM,
  });
  const errors = cars.map(car => spreadObservation(car, price));
  return { price, spread: fitRegression(errors, { penalty: spreadPenalty, minRows: MIN_ROWS, outlierFrom: LARGEST_ERROR }) };
}
