import { z } from 'zod';
import { LIMITS } from '../rules/limits.ts';
import { imageSchema, sellerEntrySchema } from './entry.ts';
import {
  adStateSchema,
  buyingMethodSchema,
  categorySchema,
  fetchStatusSchema,
  marketplaceSchema,
  reportStatusSchema,
  verdictSchema,
} from './enums.ts';
import { reportSchema, versionSchema } from './report.ts';
import { centsSchema, idSchema, imageIdsSchema, instantSchema, textSchema } from './scalars.ts';

/** An ad as History lists it. The verdict and range are those of its last ready version, the status that of its latest. */
export const adSchema = z.object({
  id: idSchema,
  url: z.string(),
  marketplace: marketplaceSchema,
  externalId: z.string().nullable(),
  title: z.string().nullable(),
  askedPriceCents: centsSchema.nullable(),
  currency: z.string(),
  category: categorySchema,
  buyingMethod: buyingMethodSchema,
  fetchStatus: fetchStatusSchema,
  state: adStateSchema,
  latestStatus: reportStatusSchema,
  verdict: verdictSchema.nullable(),
  priceLowCents: centsSchema.nullable(),
  priceHighCents: centsSchema.nullable(),
  /** Grows with every change to the ad, its reports, ticks or entries, so a cache knows what is stale. */
  revision: z.int(),
  createdAt: instantSchema,
  updatedAt: instantSchema,
});

export const adDetailSchema = z.object({
  ad: adSchema,
  description: z.string().nullable(),
  sellerName: z.string().nullable(),
  photosCount: z.int().nullable(),
  note: z.string().nullable(),
  screenshots: z.array(imageSchema),
  /** Newest first, running and failed ones included. */
  versions: z.array(versionSchema),
  /** The last ready version. */
  report: reportSchema.nullable(),
  /** Oldest first. */
  entries: z.array(sellerEntrySchema),
});

export const titleSchema = textSchema(LIMITS.titleChars).trim().min(1);

export const suppliedContentSchema = z.object({
  pastedText: textSchema(LIMITS.pastedChars).optional(),
  imageIds: imageIdsSchema.optional(),
});

/** Supplied content with the buyer's corrections to what was read from it. */
export const reviewedContentSchema = suppliedContentSchema.extend({
  title: titleSchema.optional(),
  askedPriceCents: centsSchema.nullable().optional(),
});

export const adPreviewSchema = adSchema.pick({ title: true, askedPriceCents: true, currency: true });

export type Ad = z.infer<typeof adSchema>;
export type AdDetail = z.infer<typeof adDetailSchema>;
export type SuppliedContent = z.infer<typeof suppliedContentSchema>;
export type ReviewedContent = z.infer<typeof reviewedContentSchema>;
export type AdPreview = z.infer<typeof adPreviewSchema>;
