import type { Category } from '@analyser/contract/schemas/enums';
import type { Topic } from './evidence.ts';
import type { Bilingual } from './wording.ts';

/** Patterns run on folded text (see `fold`): lower case, no accents. */
export interface Applicability {
  /** Applies only when the ad's title, attributes or description match. */
  when?: RegExp;
  /** Does not apply when they match. */
  unless?: RegExp;
  /** Applies only when at least this much money is at stake. */
  fromEuros?: number;
  /** Applies only from this age, or when the age is unknown. */
  fromAgeYears?: number;
}

/** A checklist line. It holds no amount of money, since ticks carry over by text. */
export interface Check extends Bilingual, Applicability {
  /** Unique within its product type, and stable. */
  id: string;
  /** The topic that it verifies. */
  topic?: Topic;
}

/** A question about something that is not a topic, as the buyer would send it. */
export interface Question extends Check {
  /** The question leaves once the seller's words match. */
  answeredBy: RegExp;
}

export interface KeyFact extends Applicability {
  topic: Topic;
  /** From this much at stake, not knowing it holds the verdict at "check first"; absent, it never does. */
  blocksFromEuros?: number;
  /** The buyer can check it at a pickup, so it blocks only a delivery. */
  checkableOnSite: boolean;
  /** As the buyer would send it. */
  ask: Bilingual;
}

/** A fault known on a model or engine. */
export interface WeakPoint extends Applicability {
  id: string;
  /** Applies only to these years, or when the year is unknown. */
  years?: [from: number, to: number];
  /** The weak point, in one sentence. */
  text: Bilingual;
  why: Bilingual;
  /** How to detect it, item in hand. */
  check: Bilingual;
  ask: Bilingual;
  /** The question leaves once the seller's words match. */
  answeredBy: RegExp;
  /** Its question replaces this topic's general one. */
  topic?: Topic;
  /** So frequent and so costly that the verdict stays at "check first" until the seller has spoken of it. */
  ruinous?: true;
}

/** Lists are ranked: a short report keeps their first lines. */
export interface ProductType {
  id: string;
  category: Category;
  /** `parcel` can be posted; `bulky` cannot; `installed` and `vehicle` must also be seen working at the seller's address. */
  handling: 'parcel' | 'bulky' | 'installed' | 'vehicle';
  keyFacts: KeyFact[];
  questions: Question[];
  /** Pickup: tests to do before paying. */
  onSite: Check[];
  /** Delivery: photos or videos to request, as the buyer would send it. */
  proofs: Check[];
  /** Delivery: what to check before releasing the money. */
  onReceipt: Check[];
  weakPoints: WeakPoint[];
  /** Titles that must be recognised as this type. */
  samples: string[];
}
