import type { BuyingMethod, Marketplace, Verdict } from '@analyser/contract/schemas/enums';
import type { AdFields } from './ad.ts';
import type { Proposals } from './analysis.ts';
import type { Estimate } from './estimate.ts';
import type { Evidence, Signal, Topic } from './evidence.ts';
import type { Identity } from './identity.ts';
import type { KeyFact, ProductType, Question, WeakPoint } from './productType.ts';
import type { Bilingual } from './wording.ts';

/** Something that buyers worry about or need, and how to ask for it. */
export interface Wish extends Pick<Question, 'id' | 'topic'> {
  /** Runs on the folded note. */
  pattern: RegExp;
  name: Bilingual;
  ask: Bilingual;
  /** For a wish that is not a topic: the seller's words that answer it. */
  answeredBy?: RegExp;
}

export interface BuyerNote {
  text: string;
  budgetCents: number | null;
  wishes: (Wish & { answered: boolean })[];
}

/** A product type cut down to what applies to this ad, this stake and this buying method. */
export interface Product extends Omit<ProductType, 'keyFacts' | 'weakPoints' | 'samples'> {
  keyFacts: (KeyFact & { essential: boolean })[];
  weakPoints: (WeakPoint & { answered: boolean })[];
}

export type NoRangeReason = 'too_little' | 'currency' | 'not_the_item' | 'newer_model' | 'unknown_product';

/** How money and item change hands: what protects the buyer, and the steps that follow from it. */
export interface Route {
  /** `unsure`: the buyer must see whether the site offers its payment. `in_person`: the item is seen before any money moves. */
  cover: 'covered' | 'none' | 'unsure' | 'in_person';
  text: Bilingual;
  why: Bilingual;
  payment: Bilingual;
  /** A delivery's last step. */
  release?: Bilingual;
}

/** Everything known about the deal, before it is judged. */
export interface Situation {
  ad: AdFields;
  marketplace: Marketplace | null;
  buyingMethod: BuyingMethod;
  asOf: string;
  identity: Identity;
  evidence: Evidence;
  /** The ad's price, or the one agreed in the conversation. */
  askedCents: number | null;
  stakeEuros: number;
  estimate: Estimate | null;
  /** Far below a range that is not sure enough to call the price a bait, with no signal to account for it. */
  isOddlyCheap: boolean;
  noRangeReason: NoRangeReason;
  product: Product;
  route: Route;
  note: BuyerNote | null;
  photoRemarks: Proposals['photoRemarks'];
}

export type Reason =
  | { kind: 'deal_breaker' | 'warning' | 'open_defect' | 'defect'; signal: Signal }
  | { kind: 'scam_signs'; signals: Signal[] }
  | { kind: 'unknown_facts'; topics: Topic[] }
  | { kind: 'denied_fact'; topic: Topic }
  | { kind: 'weak_point'; point: WeakPoint }
  | { kind: 'unavailable' | 'damage_in_photo' | 'no_estimate' | 'no_asked_price' | 'oddly_cheap' | 'overpriced' | 'fair' };

export interface Offer {
  cents: number;
  ground: 'range_top' | 'rough_range' | 'range_middle' | 'repair_cost' | 'defect' | 'budget' | 'already_fair' | 'agreed' | 'firm_price';
}

export interface Decision {
  verdict: Verdict;
  reason: Reason;
  offer: Offer | null;
}
