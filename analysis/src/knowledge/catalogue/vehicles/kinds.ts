import type { CarKind, OtherKind, VehicleKind } from '../../../types/vehicle.ts';
import type { Bilingual } from '../../../types/wording.ts';

interface KindFacts {
  typeId: string | null;
  label: Bilingual;
  /** Euros, for a typical new one at the reference date. */
  newPrice: number;
  yearlyKm: number;
}

/** Value, as a share of the price when new: `start × exp(-perYear × age - per10000Km × mileage / 10,000)`. */
interface ValueCurve {
  start: number;
  perYear: number;
  per10000Km: number;
}

const CAR: KindFacts = { typeId: 'car', label: { fr: 'Voiture', en: 'Car' }, newPrice: 29_000, yearlyKm: 14_000 };
const MOTORBIKE: KindFacts = { typeId: 'motorbike', label: { fr: 'Moto', en: 'Motorbike' }, newPrice: 8000, yearlyKm: 3800 };

const CAR_KINDS: Record<CarKind, KindFacts> = {
  car: CAR,
  city: { ...CAR, yearlyKm: 12_500 },
  compact: { ...CAR, yearlyKm: 16_000 },
  family: { ...CAR, yearlyKm: 18_000 },
  luxury: { ...CAR, yearlyKm: 17_000 },
  suv: { ...CAR, yearlyKm: 16_000 },
  mpv: { ...CAR, yearlyKm: 17_000 },
  sports: { ...CAR, yearlyKm: 10_000 },
  offroad: { ...CAR, yearlyKm: 16_000 },
  combi: { ...CAR, yearlyKm: 16_000 },
  van: { typeId: 'van', label: { fr: 'Utilitaire', en: 'Van' }, newPrice: 38_000, yearlyKm: 20_000 },
};

/** Too few listings exist to fit these curves, so they are model-labelled. */
export const OTHER_KINDS: Record<OtherKind, KindFacts & { curve: ValueCurve }> = {
  microcar: {
    typeId: 'microcar',
    label: { fr: 'Voiture sans permis', en: 'Microcar' },
    newPrice: 14_000,
    yearlyKm: 6000,
    curve: { start: 0.88, perYear: 0.04, per10000Km: 0.055 },
  },
  motorbike: { ...MOTORBIKE, curve: { start: 0.9, perYear: 0.03, per10000Km: 0.05 } },
  cruiser: { ...MOTORBIKE, newPrice: 19_000, yearlyKm: 2800, curve: { start: 0.88, perYear: 0.008, per10000Km: 0.04 } },
  scooter: {
    typeId: 'scooter',
    label: { fr: 'Scooter', en: 'Scooter' },
    newPrice: 2800,
    yearlyKm: 3200,
    curve: { start: 0.86, perYear: 0.04, per10000Km: 0.095 },
  },
  quad: {
    ...MOTORBIKE,
    typeId: null,
    label: { fr: 'Quad', en: 'Quad bike' },
    yearlyKm: 1000,
    curve: { start: 0.88, perYear: 0.04, per10000Km: 0.14 },
  },
  camper: {
    typeId: 'camper',
    label: { fr: 'Camping-car', en: 'Motorhome' },
    newPrice: 68_000,
    yearlyKm: 8000,
    curve: { start: 0.98, perYear: 0.022, per10000Km: 0.022 },
  },
  caravan: {
    typeId: 'caravan',
    label: { fr: 'Caravane', en: 'Caravan' },
    newPrice: 24_000,
    yearlyKm: 0,
    curve: { start: 0.92, perYear: 0.052, per10000Km: 0 },
  },
  boat: {
    typeId: null,
    label: { fr: 'Bateau', en: 'Boat' },
    newPrice: 28_000,
    yearlyKm: 0,
    curve: { start: 0.9, perYear: 0.04, per10000Km: 0 },
  },
  jetski: {
    typeId: null,
    label: { fr: 'Jet-ski', en: 'Jet ski' },
    newPrice: 17_000,
    yearlyKm: 0,
    curve: { start: 0.9, perYear: 0.055, per10000Km: 0 },
  },
};

export const VEHICLE_KINDS: Record<VehicleKind, KindFacts> = { ...CAR_KINDS, ...OTHER_KINDS };

export const isCarKind = (kind: VehicleKind): kind is CarKind => Object.hasOwn(CAR_KINDS, kind);

/** New price in euros by engine size, for a model that the tables lack: `at125Cc × (cc / 125) ^ exponent`. */
export const PRICE_BY_DISPLACEMENT: Partial<Record<VehicleKind, { at125Cc: number; exponent: number }>> = {
  motorbike: { at125Cc: 4200, exponent: 0.48 },
  scooter: { at125Cc: 3700, exponent: 0.62 },
  quad: { at125Cc: 2400, exponent: 0.9 },
};

/** What sellers call each kind. An earlier kind wins, so that a "fourgon aménagé" is not a van. */
export const KIND_WORDS: [VehicleKind, string][] = [
  ['camper', 'camping car, amenage, motorhome, campervan, camper conversion, capucine'],
  ['caravan', 'caravane, caravan'],
  ['jetski', 'jet ski, scooter des mers, scooter de mer, motomarine'],
  ['boat', 'bateau, voilier, semi rigide, peche promenade, catamaran, boat, sailboat'],
  ['quad', 'quad, ssv, atv'],
  ['scooter', 'scooter, scoot, maxi scooter, mobylette, cyclomoteur, moped'],
  [
    'motorbike',
    'moto, motocross, dirt bike, dirt 110, dirt 125, dirt 140, dirt 150, dirt ycf, supermotard, 50 a boite, pit bike, motorbike, motorcycle, mecaboite',
  ],
  ['microcar', 'sans permis, voiturette, vsp, quadricycle'],
  ['van', 'utilitaire, fourgon, fourgonnette, camionnette, camion, van'],
  ['car', 'voiture, vehicule, citadine, berline, monospace, cabriolet, suv, 4x4, pick up, car'],
];
