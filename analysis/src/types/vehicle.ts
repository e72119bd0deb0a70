import type { Identity } from './identity.ts';

/** `combi` is a small van sold with or without rear seats; `offroad` covers pickups and true 4x4s. */
export type CarKind = 'car' | 'city' | 'compact' | 'family' | 'luxury' | 'suv' | 'mpv' | 'sports' | 'offroad' | 'combi' | 'van';
export type OtherKind = 'microcar' | 'motorbike' | 'cruiser' | 'scooter' | 'quad' | 'camper' | 'caravan' | 'boat' | 'jetski';
export type VehicleKind = CarKind | OtherKind;

export type Fuel = 'petrol' | 'diesel' | 'gas' | 'hybrid' | 'plug_in' | 'electric';
export type Gearbox = 'manual' | 'automatic';

export interface Generation {
  /** What sellers call it ("IV", "E46"); the first is shown. */
  codes: string[];
  fromYear: number;
  /** Null while on sale. */
  toYear: number | null;
  powerHp: number;
  /** The engine size that the price is for, where the model comes in several. */
  displacementCc: number | null;
  /** Euros: the list price of a mid-range version halfway through its run or, for a collectable, today's value. */
  price: number;
  collectable: boolean;
}

export interface VehicleModel {
  make: string;
  name: string;
  /** The words that name it or, for a version, that set it apart from its base model. */
  aliases: string[];
  /** The name means a vehicle even without its make: "Twingo", but not "Polo". */
  unmistakable: boolean;
  kind: VehicleKind;
  electric: boolean;
  /** Holds its value better than others of its kind. Cars need no such mark, since theirs is fitted. */
  prized: boolean;
  /** Oldest first. */
  generations: Generation[];
  /** Versions with a market of their own, such as a GTI. */
  versions: VehicleModel[];
}

export interface VehicleMake {
  name: string;
  aliases: string[];
  /** What it mostly builds. */
  kind: VehicleKind;
  /** Its new prices over those usual for its kind, for a model that the tables lack. */
  priceLevel: number;
  models: VehicleModel[];
}

/** What an ad says of a vehicle; null where it does not say. */
export interface Vehicle {
  kind: VehicleKind;
  make: VehicleMake | null;
  model: VehicleModel | null;
  generation: Generation | null;
  /** First registration as a fractional year: 2019.5 when only the year is known. */
  registered: number | null;
  mileageKm: number | null;
  powerHp: number | null;
  fiscalHp: number | null;
  /** The power that a badge ("320d") or an older car's engine size suggests. */
  impliedPowerHp: number | null;
  displacementCc: number | null;
  fuel: Fuel | null;
  gearbox: Gearbox | null;
  /** Ids of the trim levels, bodies and options named. */
  trims: string[];
  /** Sold by a dealer, going by the site or by the ad's own offers. */
  professional: boolean;
  /** The seller wrote next to nothing beyond the vehicle's name. */
  undescribed: boolean;
}

export type VehicleIdentity = Identity & { vehicle: Vehicle };
