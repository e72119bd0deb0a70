import { z } from 'zod';
import {
  buyingMethodSchema,
  categorySchema,
  checklistGroupSchema,
  confidenceSchema,
  localeSchema,
  reportStatusSchema,
  topicStateSchema,
  triggerSchema,
  verdictSchema,
} from './enums.ts';
import { findingSchema } from './finding.ts';
import { centsSchema, idSchema, instantSchema } from './scalars.ts';

export const checklistLineSchema = z.object({
  key: z.string(),
  group: checklistGroupSchema,
  text: z.string(),
  /** Says why, when the fact behind this line is contradicted. */
  conflict: z.string().nullable(),
});

export const checklistItemSchema = checklistLineSchema.extend({
  id: idSchema,
  checked: z.boolean(),
  checkedAt: instantSchema.nullable(),
  /** Was ticked in the previous version; `conflict` says why it no longer is. */
  reopened: z.boolean(),
});

export const changeSchema = z.object({
  kind: z.enum(['verdict', 'price', 'method', 'risk', 'settled', 'contradiction', 'none']),
  direction: z.enum(['better', 'worse', 'neutral']),
  text: z.string(),
});

export const priceAdviceSchema = z.object({
  /** The price that this version judged: the ad's, or one agreed in the chat. */
  askedCents: centsSchema.nullable(),
  currency: z.string(),
  lowCents: centsSchema.nullable(),
  highCents: centsSchema.nullable(),
  offerCents: centsSchema.nullable(),
  offerReason: z.string().nullable(),
  confidence: confidenceSchema.nullable(),
  /** What the range rests on; with no range, why not and what would help. */
  basis: z.array(z.string()),
  /** What the buyer pays with fees, in a sentence. */
  total: z.string().nullable(),
});

/** What the analysis concluded, worded in `locale`. */
export const reportContentSchema = z.object({
  locale: localeSchema,
  modelId: z.string(),
  buyingMethod: buyingMethodSchema,
  verdict: verdictSchema,
  /** Two sentences: the reason for the verdict, then the next step. */
  summary: z.string(),
  price: priceAdviceSchema,
  /** Ranked within each section. */
  findings: z.array(findingSchema),
  topics: z.record(z.string(), topicStateSchema),
  /** In the ad's language; null when there is nothing to ask or offer. */
  sellerMessage: z.string().nullable(),
  /** Since the previous version; empty on the first. */
  changes: z.array(changeSchema),
});

export const reportInputsSchema = z.object({
  buyingMethod: buyingMethodSchema,
  category: categorySchema,
  title: z.string().nullable(),
  askedPriceCents: centsSchema.nullable(),
  entryIds: z.array(idSchema),
});

export const failureCodeSchema = z.enum(['fetch_blocked', 'ad_removed', 'timeout', 'analysis_error']);

export const versionSchema = z.object({
  id: idSchema,
  version: z.int(),
  trigger: triggerSchema,
  status: reportStatusSchema,
  verdict: verdictSchema.nullable(),
  errorCode: failureCodeSchema.nullable(),
  createdAt: instantSchema,
});

export const reportSchema = versionSchema.extend({
  adId: idSchema,
  inputs: reportInputsSchema,
  /** Null until the report is ready. */
  content: reportContentSchema.nullable(),
  strengths: z.array(z.string()),
  pointsToCheck: z.array(z.string()),
  risks: z.array(z.string()),
  unconfirmed: z.array(z.string()),
  checklist: z.array(checklistItemSchema),
});

export type ChecklistLine = z.infer<typeof checklistLineSchema>;
export type ChecklistItem = z.infer<typeof checklistItemSchema>;
export type Change = z.infer<typeof changeSchema>;
export type PriceAdvice = z.infer<typeof priceAdviceSchema>;
export type ReportContent = z.infer<typeof reportContentSchema>;
export type ReportInputs = z.infer<typeof reportInputsSchema>;
export type FailureCode = z.infer<typeof failureCodeSchema>;
export type Version = z.infer<typeof versionSchema>;
export type Report = z.infer<typeof reportSchema>;
