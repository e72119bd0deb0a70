import { PRICE_PRIORS, SPREAD_PRIORS } from '../../knowledge/catalogue/vehicles/carPriors.ts';
import { isCarKind, OTHER_KINDS } from '../../knowledge/catalogue/vehicles/kinds.ts';
import type { OtherKind } from '../../types/vehicle.ts';
import { carTerms, spreadTerms, type Terms } from './carTerms.ts';
import { usualMileage } from './guessRegistration.ts';
import type { Profile } from './profile.ts';
import { runningValue } from './runningValue.ts';

/** What the fit adds to the priors. */
export interface Calibration {
  price: Terms;
  spread: Terms;
}

/** What a sound vehicle is worth. Its range runs from `euros / exp(spread)` to `euros × exp(spread)`. */
export interface Valuation {
  euros: number;
  spread: number;
}

/** About three prices in four lie within this many mean errors of the estimate. */
const SPREAD_PER_MEAN_ERROR = 1.35;
/** Each other site has a price level of its own, which the errors left after fitting it do not show. */
const OTHER_SITE_SPREAD = 0.025;

const COLLECTABLE = { spread: 0.38, usualAgeYears: 25, mileageEffect: 0.25 };
const CURVE_SPREAD = { base: 0.13, perYear: 0.006, noModel: 0.13, noYear: 0.12, noMileage: 0.04 };
/** Boats of one name differ more than any other vehicle, by length and engine. */
const BOAT_SPREAD = 0.4;
/** The yearly loss that an ageing battery adds. */
const BATTERY_AGEING = 0.05;
/** Past this age, charm makes up for the years. */
const LAST_AGEING_YEAR: Partial<Record<OtherKind, number>> = { motorbike: 24, caravan: 30 };
/** A 50 cc engine wears this many times faster than a larger one. */
const MOPED = { cc: 50, highestHp: 5, wear: 2.5 };
const PRIZED_SHARE_OF_LOSS = 0.6;
const INTEGRAL_OVER_USUAL_CAMPER = 1.2;

function weigh(terms: Terms, priors: Terms, corrections: Terms): number {
  return Object.entries(terms).reduce((sum, [name, value]) => sum + value * ((priors[name] ?? 0) + (corrections[name] ?? 0)), 0);
}

function valueCar(profile: Profile, onOurSites: boolean, calibration: Calibration): Valuation {
  const { level, wear } = carTerms(profile, onOurSites);
  const effectOf = (terms: Terms): number => weigh(terms, PRICE_PRIORS, calibration.price);
  // Whatever the fit found, no band of age or mileage may add value.
  const loss = wear.reduce((sum, band) => sum + Math.min(0, effectOf(band)), 0);
  return {
    euros: runningValue(profile) + profile.reference.price * Math.exp(effectOf(level) + loss),
    spread:
      SPREAD_PER_MEAN_ERROR * weigh(spreadTerms(profile, onOurSites), SPREAD_PRIORS, calibration.spread) +
      (onOurSites ? 0 : OTHER_SITE_SPREAD),
  };
}

function valueCollectable({ vehicle, reference, mileageKm, mileageKnown }: Profile): Valuation {
  const use = mileageKnown ? Math.min(mileageKm / usualMileage(vehicle, COLLECTABLE.usualAgeYears), 3) : 1;
  return { euros: reference.price * Math.exp(COLLECTABLE.mileageEffect * (1 - use)), spread: COLLECTABLE.spread };
}

function valueByCurve({ vehicle, reference, ageYears, mileageKm, mileageKnown }: Profile, kind: OtherKind): Valuation {
  const { start, perYear, per10000Km } = OTHER_KINDS[kind].curve;
  const yearlyLoss = perYear + (vehicle.fuel === 'electric' ? BATTERY_AGEING : 0);
  const isMoped =
    (kind === 'scooter' || kind === 'motorbike') && (vehicle.displacementCc === MOPED.cc || reference.powerHp <= MOPED.highestHp);
  const wear = (per10000Km * (isMoped ? MOPED.wear : 1) * mileageKm) / 10_000;
  const loss = yearlyLoss * Math.min(ageYears, LAST_AGEING_YEAR[kind] ?? Infinity) + wear;
  const spread =
    CURVE_SPREAD.base +
    CURVE_SPREAD.perYear * ageYears +
    (reference.level === 'model' ? 0 : CURVE_SPREAD.noModel) +
    (vehicle.registered === null ? CURVE_SPREAD.noYear : 0) +
    (mileageKnown ? 0 : CURVE_SPREAD.noMileage) +
    (kind === 'boat' ? BOAT_SPREAD : 0);
  const body = kind === 'camper' && vehicle.trims.includes('integralCamper') ? INTEGRAL_OVER_USUAL_CAMPER : 1;
  return { euros: reference.price * body * start * Math.exp(-loss * (vehicle.model?.prized ? PRIZED_SHARE_OF_LOSS : 1)), spread };
}

export function valueVehicle(profile: Profile, onOurSites: boolean, calibration: Calibration): Valuation {
  const { kind } = profile.vehicle;
  if (profile.reference.generation?.collectable) return valueCollectable(profile);
  return isCarKind(kind) ? valueCar(profile, onOurSites, calibration) : valueByCurve(profile, kind);
}
