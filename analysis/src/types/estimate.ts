import type { Confidence, Marketplace } from '@analyser/contract/schemas/enums';
import type { AdFields } from './ad.ts';
import type { Condition, Evidence } from './evidence.ts';
import type { Identity } from './identity.ts';

/** The asked price is withheld, so that the range cannot depend on it. */
export interface PricingInput {
  ad: Omit<AdFields, 'askedPriceCents' | 'formerPriceCents' | 'totalWithFeesCents'>;
  marketplace: Marketplace | null;
  identity: Identity;
  evidence: Omit<Evidence, 'agreedPrice'>;
  /** ISO date. */
  asOf: string;
}

/** What an estimate used. A field is set only when it counted. */
export interface EstimateBasis {
  level: 'model' | 'brand' | 'kind' | 'successor' | 'language_model';
  /** Year and month of the reference prices, as `2027-01`. */
  referenceDate: string;
  newPriceCents?: number;
  /** `ageYears` counts from the model's release or from this item's purchase or registration. */
  age?: { ageYears: number; since: 'release' | 'purchase' };
  mileageKm?: number;
  batteryPercent?: number;
  condition?: Condition;
  defects?: boolean;
  bundle?: boolean;
  statedNewPrice?: boolean;
  siteEstimate?: boolean;
}

export interface Estimate {
  lowCents: number;
  highCents: number;
  confidence: Confidence;
  /** Below this, an asked price is implausible; null where the estimate is not sure enough to say so. */
  floorCents: number | null;
  basis: EstimateBasis;
}
