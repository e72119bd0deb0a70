import type { ImageReading } from '@analyser/contract/schemas/entry';
import type { Source } from '@analyser/contract/schemas/finding';
import type { ImageText } from './image.ts';

export interface EntryInput {
  id: string;
  text: string | null;
  images: ImageText[];
}

/** One field of the ad, or one speaker's turn in a conversation. */
export interface Passage {
  source: Source;
  field: 'title' | 'description' | 'attribute' | 'message';
  /** An attribute's label. */
  label?: string;
  speaker: 'seller' | 'buyer';
  /** An unbroken run of the source's text, so any slice of it is a true quote. */
  text: string;
}

export type FactName =
  | 'battery_percent'
  | 'battery_cycles'
  | 'mileage_km'
  | 'storage_gb'
  | 'ram_gb'
  | 'year'
  | 'size'
  | 'owners'
  | 'imei'
  | 'vin'
  | 'serial'
  | 'purchase_date'
  | 'new_price_cents'
  | 'inspection_date'
  | 'inspection_result'
  | 'product';

/** Dates are ISO strings; `inspection_result` is `passed` or `failed`; `product` is the line that names the item. */
export interface Fact {
  name: FactName;
  value: string | number;
  quote: string;
  source: Source;
  /** Read from a document or a screen, not merely said. */
  shown: boolean;
}

/** An image that is not a chat: an invoice, a battery screen, a label. */
export interface ShownDocument {
  source: Source;
  kind: ImageReading['kind'];
  /** The line that shows what the document is. */
  quote: string;
  lines: string[];
  facts: Fact[];
}

/** All that was said and shown, oldest first, with repeats and the sites' own notices left out. */
export interface Dossier {
  passages: Passage[];
  documents: ShownDocument[];
  qrCodes: { source: Source; content: string; onDocument: ImageReading['kind'] }[];
}
