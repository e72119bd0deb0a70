import type { AdState, Category } from '@analyser/contract/schemas/enums';

/** An ad as read from a page, pasted text or screenshots. */
export interface AdFields {
  title: string | null;
  /** 0 for a gift, null when unknown. */
  askedPriceCents: number | null;
  /** ISO 4217. */
  currency: string;
  description: string | null;
  photosCount: number | null;
  /** Label to value, as the site shows them. */
  attributes: Record<string, string>;
  state: AdState;
  /** The site files it as a wanted ad. */
  wanted: boolean;
  /** Where the site files it. Sellers misfile ads, so this is a hint. */
  siteCategory: Category | null;
  sellerName: string | null;
  professional: boolean;
  /** `score` runs from 0 to 1. */
  sellerRating: { score: number; count: number } | null;
  /** Whether the site offers its own delivery for this ad; null when unknown. */
  shippable: boolean | null;
  formerPriceCents: number | null;
  /** The price with the site's buyer protection, without postage. */
  totalWithFeesCents: number | null;
  /** Leboncoin's own estimate for a car. */
  siteEstimate: { lowCents: number; highCents: number } | null;
}

export const BLANK_AD: AdFields = {
  title: null,
  askedPriceCents: null,
  currency: 'EUR',
  description: null,
  photosCount: null,
  attributes: {},
  state: 'live',
  wanted: false,
  siteCategory: null,
  sellerName: null,
  professional: false,
  sellerRating: null,
  shippable: null,
  formerPriceCents: null,
  totalWithFeesCents: null,
  siteEstimate: null,
};
