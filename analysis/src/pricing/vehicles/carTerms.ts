import { AGE_BANDS, MILEAGE_BANDS, WET_BELT } from '../../knowledge/catalogue/vehicles/carPriors.ts';
import { marketLevelsAt } from './marketLevels.ts';
import type { Profile } from './profile.ts';

/** Named variables of the price model and their values; one that is absent is zero. */
export type Terms = Record<string, number>;

export interface CarTerms {
  level: Terms;
  /** One set for each band of age or mileage that the car has entered, in proportion to how far it has gone through it. */
  wear: Terms[];
}

const USUAL_NEW_PRICE = 30_000;
/** A stated power further than this from the model's, as a log ratio, is taken for a slip. */
const POWER_GAP = { lowest: -0.6, highest: 1.1 };
const OLD_FROM_YEARS = 9;
const HIGH_MILEAGE_FROM = 12;

const clamp = (value: number, lowest: number, highest: number): number => Math.min(Math.max(value, lowest), highest);

/** French fiscal horsepower grows with real power: 4 CV is about 85 hp, 10 CV about 180 hp. */
const powerOfFiscal = (fiscalHp: number): number => 27 * fiscalHp ** 0.82;

function scaled(prefix: string, terms: Terms, factor: number): Terms {
  return Object.fromEntries(Object.entries(terms).map(([name, value]) => [`${prefix}:${name}`, value * factor]));
}

function powerTerms({ vehicle: { powerHp, fiscalHp, impliedPowerHp, fuel, kind }, reference }: Profile): Terms {
  const gapOf = (hp: number): number => clamp(Math.log(hp / reference.powerHp), POWER_GAP.lowest, POWER_GAP.highest);
  if (powerHp) {
    const gap = gapOf(powerHp);
    return {
      power: gap,
      highPower: Math.max(0, gap - 0.25),
      ...scaled('power', { [fuel ?? 'petrol']: 1, [kind]: 1, [reference.level]: 1 }, gap),
    };
  }
  // The fiscal rating leaves out most of an electric motor's power.
  if (fiscalHp && fuel !== 'electric') return { fiscalPower: gapOf(powerOfFiscal(fiscalHp)) };
  return impliedPowerHp ? { impliedPower: gapOf(impliedPowerHp) } : {};
}

function hasWetBelt({ vehicle: { make, fuel, powerHp }, today, ageYears }: Profile): boolean {
  const { makes, builtFrom, builtUntil, highestPowerHp, knownFrom } = WET_BELT;
  const built = today - ageYears;
  const isPureTech = makes.includes(make?.name ?? '') && fuel === 'petrol' && (powerHp ?? 0) <= highestPowerHp;
  return isPureTech && built >= builtFrom && built < builtUntil && today >= knownFrom;
}

/** What sets both a car's price level and how fast it ages. */
function groupTerms({ vehicle: { kind, make, model, fuel, professional, registered }, reference }: Profile, onOurSites: boolean): Terms {
  return {
    [`kind:${kind}`]: 1,
    ...(make && { [`make:${make.name}`]: 1 }),
    ...(model && { [`model:${model.make} ${model.name}`]: 1 }),
    ...(fuel ? { [`fuel:${fuel}`]: 1 } : { 'fuel:petrol': 0.5, 'fuel:diesel': 0.5 }),
    listPrice: Math.log(reference.price / USUAL_NEW_PRICE),
    // Ads from other sites are mostly dealers' stock, which is younger than an age guessed from its mileage.
    ...(onOurSites ? { professional: Number(professional) } : { otherSite: 1, undatedStock: Number(registered === null) }),
  };
}

function gearboxShare({ vehicle, reference }: Profile): number {
  if (vehicle.gearbox) return Number(vehicle.gearbox === 'automatic');
  if (vehicle.fuel === 'electric' || vehicle.fuel === 'hybrid' || vehicle.fuel === 'plug_in') return 1;
  // Unstated, it is the likelier the dearer the car.
  return clamp(reference.price / USUAL_NEW_PRICE - 0.7, 0, 1);
}

/** The variables that explain the log of a car's price over its list price. */
export function carTerms(profile: Profile, onOurSites: boolean): CarTerms {
  const { vehicle, reference, ageYears, mileageKm, today } = profile;
  const { model, fuel, trims } = vehicle;
  const power = powerTerms(profile);
  const dates = Object.fromEntries(marketLevelsAt(today).map(({ year, share }) => [`date:${year}`, share]));
  // Each of the other sites was captured at one date. Its own price level must not pass for that of the French market then.
  const elsewhere = onOurSites ? {} : scaled('otherSite', dates, 1);
  const groups = { ...groupTerms(profile, onOurSites), ...elsewhere, automatic: gearboxShare(profile) };
  const level = {
    base: 1,
    ...groups,
    ...dates,
    ...power,
    // With no dealer's warranty, the buyer bears the belt's whole risk.
    ...(hasWetBelt(profile) && { wetBelt: 1, privateWetBelt: Number(onOurSites && !vehicle.professional) }),
    // The French tax on a first registration makes fast cars dearer than abroad.
    frenchSports: Number(onOurSites && vehicle.kind === 'sports'),
    // Electric cars follow a market of their own, moved by subsidies and cuts in list prices.
    ...(fuel === 'electric' && { ...scaled('electric', dates, 1), electricVersion: Number(!model?.electric) }),
    ...(model && reference.generation && { [`generation:${model.make} ${model.name} ${reference.generation.fromYear}`]: 1 }),
    ...Object.fromEntries(trims.map(trim => [`trim:${trim}`, 1])),
  };
  const ageing = { ...groups, power: power.power ?? power.fiscalPower ?? power.impliedPower ?? 0 };
  const usage = { [`kind:${vehicle.kind}`]: 1, diesel: Number(fuel === 'diesel') };
  const years = AGE_BANDS.filter(({ from }) => ageYears > from).map(({ from, to }) => {
    const span = Math.min(ageYears, to) - from;
    return { [`age:${from}`]: span, ...scaled('ageing', ageing, span) };
  });
  const distances = MILEAGE_BANDS.filter(({ from }) => mileageKm / 10_000 > from).map(({ from, to }) => {
    const span = Math.min(mileageKm / 10_000, to) - from;
    return { [`mileage:${from}`]: span, ...scaled('usage', usage, span) };
  });
  return { level, wear: [...years, ...distances] };
}

/** The variables that explain how far real prices lie from the estimate. */
export function spreadTerms({ vehicle, reference, ageYears, mileageKm, mileageKnown }: Profile, onOurSites: boolean): Terms {
  const noYear = vehicle.registered === null;
  return {
    base: 1,
    age: Math.min(ageYears, OLD_FROM_YEARS),
    oldAge: clamp(ageYears - OLD_FROM_YEARS, 0, 15),
    highMileage: clamp(mileageKm / 10_000 - HIGH_MILEAGE_FROM, 0, 20),
    ourSites: Number(onOurSites),
    noYear: Number(noYear),
    noMileage: Number(!mileageKnown),
    noYearNorMileage: Number(noYear && !mileageKnown),
    noPower: Number(!vehicle.powerHp && !vehicle.fiscalHp),
    noModel: Number(reference.level !== 'model'),
    noMake: Number(reference.level === 'kind'),
  };
}
