import type { Category } from '@analyser/contract/schemas/enums';
import type { Goods } from './goods.ts';
import type { Vehicle } from './vehicle.ts';
import type { Bilingual } from './wording.ts';

/** What is for sale. */
export interface Identity {
  category: Category;
  /** A product type's id; null gets the category's checks. */
  typeId: string | null;
  /** What was recognised, in the catalogue's words and never the seller's: "Apple iPhone 13 Pro 128 Go", "Lave-linge Bosch". */
  label: Bilingual | null;
  /** When the model came out or, for a vehicle, when this one was first registered. */
  year: number | null;
  /** The brand or model is often counterfeited. */
  oftenFaked: boolean;
  /** Set for a whole motor vehicle. */
  vehicle?: Vehicle;
  /** Set for anything else of a known kind. */
  goods?: Goods;
}

/** A catalogue model named in a piece of text. Two different models of one kind cannot both be the item. */
export interface NamedModel {
  modelId: string;
  kindId: string;
}
