import type { Category } from '@analyser/contract/schemas/enums';
import type { Bilingual } from './wording.ts';

/** How a family of goods loses value: towards `floor`, by `rate` a year. */
export interface Curve {
  id: string;
  rate: number;
  floor: number;
  /** The age of the usual item on sale, which the catalogue's used prices describe. */
  usualAgeYears: number;
  /** How much the item's condition moves its price; 1 for a phone. */
  conditionWeight: number;
}

/** Kinds that share their brands and their way of ageing. */
export interface Sector {
  id: string;
  category: Category;
  curve: Curve;
  /** What an ad sells when it names only a brand of this sector. */
  usualKindId?: string;
  /** Sellers use this sector's kinds for one another: a "cafetière" may be any coffee machine. */
  looselyNamed?: boolean;
  /** Clothing brands count here too, with their factor raised to this power. */
  clothingBrandPower?: number;
}

export type SizeUnit = 'gb' | 'in' | 'kg' | 'l' | 'cm' | 'seat';

/** See docs/pricing.md for what each trait does. */
export type KindTrait = 'accessory' | 'part' | 'general' | 'vague' | 'dominant' | 'supplied' | 'child';

/** Catalogue prices are in euros, as a French private seller asks on the reference date. */
export interface Kind {
  id: string;
  label: Bilingual;
  aliases: Record<'fr' | 'en' | 'other', string[]>;
  sector: Sector;
  typeId: string | null;
  /** For an unbranded item of the usual size and quantity. */
  usedPrice: number;
  usualSize: { unit: SizeUnit; value: number } | null;
  usualQuantity: number;
  traits: KindTrait[];
}

export interface Brand {
  name: string;
  aliases: string[];
  /** By sector id: what its items fetch against unbranded ones. */
  factors: Map<string, number>;
  /** The kinds that it is known for, with what its own fetch. */
  specialities: Map<Kind, number>;
  oftenFaked: boolean;
}

export interface Model {
  id: string;
  label: string;
  aliases: string[];
  brand: Brand;
  kind: Kind;
  /** A fractional year. */
  released: number;
  newPrice: number;
  usedPrice: number;
  /** The size that the prices are for, in the kind's unit. */
  size: number | null;
  /** The name covers several generations, such as a bare "MacBook Air". */
  broad: boolean;
  collectable: boolean;
  oftenFaked: boolean;
}

export interface ComputerParts {
  /** `tier` is 3, 5, 7 or 9 as the makers number them, and 1 for the entry ranges. */
  processor: { tier: number; year: number | null } | null;
  graphics: Model | null;
  memoryGb: number | null;
}

/** What an ad says of anything but a motor vehicle. */
export interface Goods {
  kind: Kind;
  brand: Brand | null;
  model: Model | null;
  /** The title names a generation newer than any in the catalogue. */
  newerThanKnown: boolean;
  /** For such a model: the same version one generation earlier, where the catalogue has it. */
  predecessor: Model | null;
  /** The title may be selling something that merely goes with the item. */
  doubtful: boolean;
  /** In the kind's unit. */
  size: number | null;
  quantity: number | null;
  forChild: boolean;
  /** Ids of the materials and styles named. */
  features: string[];
  /** The title's words, for the calibration of fashion. */
  words: string[];
  /** The ad states a brand that the catalogue lacks. */
  unlistedBrand: boolean;
  /** For a part: the used price of what it belongs to. */
  hostPrice: number | null;
  parts: ComputerParts | null;
  /** What the title sells along with the item. */
  extras: { usedPrice: number; quantity: number }[];
}
