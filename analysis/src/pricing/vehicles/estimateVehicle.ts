import type { Confidence } from '@analyser/contract/schemas/enums';
import CALIBRATION from '../../knowledge/catalogue/vehicles/calibration.json' with { type: 'json' };
import { isCarKind } from '../../knowledge/catalogue/vehicles/kinds.ts';
import { VEHICLE_REFERENCE_DATE } from '../../knowledge/catalogue/vehicles/makes.ts';
import type { Estimate, EstimateBasis, PricingInput } from '../../types/estimate.ts';
import type { Fact } from '../../types/passage.ts';
import type { Vehicle } from '../../types/vehicle.ts';
import { applyState, lowersValue } from './applyState.ts';
import { profileOf, type Profile } from './profile.ts';
import { valueVehicle, type Calibration, type Valuation } from './valueVehicle.ts';

/** The site knows the exact version and this week's ads, so its estimate outweighs ours. */
const SITE_ESTIMATE_WEIGHT = 0.65;
const LOWEST_EUROS = 100;
const CLASSIC_AGE_YEARS = 40;
const WIDEST_SPREAD = { high: 0.2, medium: 0.36 };
/** A price is implausible under both this share of the range's low end and this many spreads. Cheap vehicles do get sold for next to nothing. */
const FLOOR = { shareOfLow: 0.62, spreads: 3, fromEuros: 1100 };

/** The seller's latest figure stands. A document gives a past mileage, so it counts only when it is higher. */
function latestMileage(inAd: number | null, facts: Fact[]): number | null {
  return facts
    .filter(({ name, source }) => name === 'mileage_km' && source.kind === 'entry')
    .reduce((km, { value, shown }) => (shown ? Math.max(km ?? 0, Number(value)) : Number(value)), inAd);
}

function blendSiteEstimate(own: Valuation, site: PricingInput['ad']['siteEstimate']): Valuation {
  if (!site) return own;
  const blend = (ours: number, theirs: number): number => ours + SITE_ESTIMATE_WEIGHT * (theirs - ours);
  const [low, high] = [Math.log(site.lowCents / 100), Math.log(site.highCents / 100)];
  return { euros: Math.exp(blend(Math.log(own.euros), (low + high) / 2)), spread: blend(own.spread, Math.abs(high - low) / 2) };
}

function roundedCents(euros: number): number {
  const step = euros < 1000 ? 10 : euros < 5000 ? 50 : 100;
  return Math.round(euros / step) * step * 100;
}

function floorCentsOf({ euros, spread }: Valuation): number | null {
  const floor = euros * Math.min(FLOOR.shareOfLow * Math.exp(-spread), Math.exp(-FLOOR.spreads * spread));
  return floor >= FLOOR.fromEuros ? roundedCents(floor) : null;
}

/** An undated vehicle is judged too cheap only if it would be so at the oldest that it can be. With no mileage either, the ad may sell a part. */
function atItsOldest(vehicle: Vehicle): Vehicle | null {
  if (vehicle.registered !== null) return vehicle;
  const generation = vehicle.generation ?? vehicle.model?.generations.find(({ collectable }) => !collectable);
  return generation && vehicle.mileageKm !== null ? { ...vehicle, generation, registered: generation.fromYear + 0.5 } : null;
}

function confidenceOf({ reference, vehicle }: Profile, spread: number): Confidence {
  if (reference.level !== 'model' || spread > WIDEST_SPREAD.medium) return 'low';
  return spread > WIDEST_SPREAD.high || vehicle.registered === null ? 'medium' : 'high';
}

function basisOf({ vehicle, reference, ageYears, mileageKm, mileageKnown }: Profile, { ad, evidence }: PricingInput): EstimateBasis {
  return {
    level: reference.level,
    referenceDate: VEHICLE_REFERENCE_DATE,
    ...(reference.generation?.collectable === false && { newPriceCents: roundedCents(reference.price) }),
    ...(vehicle.registered !== null && { age: { ageYears, since: 'purchase' } }),
    ...(mileageKnown && { mileageKm }),
    ...(evidence.condition && { condition: evidence.condition.grade }),
    ...(evidence.signals.some(lowersValue) && { defects: true }),
    ...(ad.siteEstimate && { siteEstimate: true }),
  };
}

/** Null when the ad gives neither a model nor any figure to go on, or sells a classic car that the tables lack. */
export function estimateVehicle(input: PricingInput, vehicle: Vehicle, calibration: Calibration = CALIBRATION): Estimate | null {
  const { ad, evidence, marketplace, asOf } = input;
  const mileageKm = latestMileage(vehicle.mileageKm, evidence.facts);
  if ([vehicle.model, vehicle.registered, mileageKm, vehicle.displacementCc, ad.siteEstimate].every(fact => fact === null)) return null;

  const profile = profileOf({ ...vehicle, mileageKm }, asOf);
  if (profile.ageYears > CLASSIC_AGE_YEARS && profile.reference.level !== 'model' && isCarKind(vehicle.kind)) return null;

  const value = (each: Profile): Valuation =>
    applyState(blendSiteEstimate(valueVehicle(each, marketplace !== null, calibration), ad.siteEstimate), evidence);
  const { euros, spread } = value(profile);
  const middle = Math.max(euros, LOWEST_EUROS);
  const oldest = atItsOldest(profile.vehicle);
  return {
    lowCents: roundedCents(middle / Math.exp(spread)),
    highCents: roundedCents(middle * Math.exp(spread)),
    confidence: confidenceOf(profile, spread),
    floorCents: oldest && floorCentsOf(value(profileOf(oldest, asOf))),
    basis: basisOf(profile, input),
  };
}
