import type { Locale, TopicState } from '@analyser/contract/schemas/enums';
import type { Source } from '@analyser/contract/schemas/finding';
import type { Fact } from './passage.ts';

/** Each signal with its variants, which choose the wording. The first variant is the general one. */
export const SIGNAL_VARIANTS = {
  off_platform_payment: ['other', 'transfer', 'friends_and_family', 'instant_app', 'prepaid', 'crypto', 'fake_secure_payment'],
  advance_payment: ['deposit', 'fee', 'pay_again'],
  off_platform_contact: ['other'],
  external_link: ['link', 'qr_code', 'lookalike'],
  seller_away: ['other'],
  pressure: ['other'],
  asks_sensitive_data: ['card', 'code', 'password', 'identity'],
  refuses_verification: ['refused', 'dodged'],
  counterfeit: ['other'],
  locked_device: ['account', 'blacklist', 'ban', 'found', 'unpaid', 'managed'],
  missing_papers: ['registration', 'inspection', 'lien'],
  not_the_item: ['other', 'empty_box', 'dummy', 'rental', 'wanted'],
  /** `cosmetic`: looks only. `minor`: a small fault or missing part. `major`: a repair of unknown cost. `dead`: sold for parts. */
  defect: ['minor', 'cosmetic', 'major', 'dead'],
  contradiction: ['other', 'mileage', 'storage', 'size', 'year', 'battery', 'product', 'owners', 'condition', 'serial', 'topic'],
  price_too_low: ['other'],
  early_confirmation: ['other'],
  hidden_dealer: ['other'],
} as const;

export type SignalCode = keyof typeof SIGNAL_VARIANTS;
/** A signal that one clause can carry. The others come from comparing. */
export type SaidCode = Exclude<SignalCode, 'contradiction' | 'price_too_low'>;
export type SignalVariant<Code extends SignalCode = SignalCode> = (typeof SIGNAL_VARIANTS)[Code][number];

export const TOPICS = [
  'proof_of_purchase',
  'warranty',
  'working_order',
  'accessories',
  'battery_health',
  'account_unlocked',
  'serial_number',
  'service_history',
  'inspection',
  'registration',
  'accident_free',
  'timing_belt',
  'authenticity',
  'measurements',
] as const;

export type Topic = (typeof TOPICS)[number];

export interface Quoted {
  quote: string;
  source: Source;
  /** The buyer's question, when the quote is a short answer that says nothing without it. */
  question?: Quoted;
  /** Proposed by the operator's language model, not found by the rules. */
  proposed?: true;
}

export interface Signal extends Quoted {
  code: SignalCode;
  variant: SignalVariant;
  /** Demanded or admitted outright, as against hinted at or offered as one choice among safe ones. */
  firm: boolean;
  /** The topic that is refused, missing or contradicted. */
  topic?: Topic;
  /** A contradiction's earlier statement. */
  against?: Quoted;
  /** A defect that the ad did not mention. */
  omittedByAd?: boolean;
  /** A defect's repair cost, when the seller states it. */
  repairCostCents?: number;
}

export interface TopicEvidence extends Quoted {
  state: Exclude<TopicState, 'unknown'>;
}

export type Condition = 'sealed' | 'like_new' | 'very_good' | 'good' | 'fair' | 'for_parts' | 'refurbished';

/** Things the seller says that are neither a signal nor a topic. */
export type RemarkCode =
  | 'offers_test'
  | 'no_damage'
  | 'light_wear'
  | 'past_repair'
  | 'first_owner'
  | 'firm_price'
  | 'negotiable'
  | 'pickup_only'
  | 'delivery_only';

export interface Evidence {
  signals: Signal[];
  topics: Partial<Record<Topic, TopicEvidence>>;
  /** Oldest first. */
  facts: Fact[];
  remarks: Partial<Record<RemarkCode, Quoted>>;
  condition: (Quoted & { grade: Condition }) | null;
  /** The last price that the seller proposed or accepted in the conversation. */
  agreedPrice: (Quoted & { cents: number }) | null;
  /** The language that the ad is written in. */
  language: Locale;
}
