import { z } from 'zod';
import { LIMITS } from '../rules/limits.ts';
import {
  accessSchema,
  accountSchema,
  challengeSchema,
  deletionProofSchema,
  ledgerEntrySchema,
  serverInfoSchema,
  signInProofSchema,
} from './account.ts';
import { adDetailSchema, adPreviewSchema, adSchema, reviewedContentSchema, suppliedContentSchema, titleSchema } from './ad.ts';
import { imageSchema, signedUrlSchema } from './entry.ts';
import { buyingMethodSchema, categorySchema, localeSchema, reportStatusSchema } from './enums.ts';
import { findingSchema } from './finding.ts';
import { packOfferSchema, purchaseSchema, receiptSchema } from './purchase.ts';
import { reportSchema } from './report.ts';
import { centsSchema, idempotencyKeySchema, idSchema, imageIdsSchema, textSchema } from './scalars.ts';

export interface Endpoint {
  method: 'GET' | 'POST' | 'PATCH' | 'DELETE';
  path: string;
  summary: string;
  /** Needs no bearer token. */
  open?: true;
  params?: z.ZodObject;
  query?: z.ZodObject;
  body?: z.ZodObject;
  /** The body is a multipart form with one part, `file`. */
  upload?: true;
  response: z.ZodType;
}

const done = z.object({ done: z.literal(true) });
const ofAd = z.object({ adId: idSchema });
const ofReport = z.object({ reportId: idSchema });
const ofImage = z.object({ imageId: idSchema });
const once = z.object({ idempotencyKey: idempotencyKeySchema });
const link = textSchema(LIMITS.linkChars);
const detailAndBalance = z.object({ detail: adDetailSchema, credits: z.int() });

/** The server's routes, its OpenAPI document, the client and the fake all derive from this table. */
export const ENDPOINTS = {
  getServerInfo: { method: 'GET', path: '/api/server', summary: 'What this server supports', open: true, response: serverInfoSchema },
  createChallenge: {
    method: 'POST',
    path: '/api/challenges',
    summary: 'Start a passkey ceremony',
    open: true,
    body: z.object({ method: z.enum(['passkey', 'new_passkey']) }),
    response: challengeSchema,
  },
  signIn: {
    method: 'POST',
    path: '/api/tokens',
    summary: 'Sign in; a new user gets the sign-up credits',
    open: true,
    body: z.object({ proof: signInProofSchema, locale: localeSchema }),
    response: accessSchema,
  },
  signOut: { method: 'DELETE', path: '/api/tokens/current', summary: 'Revoke this token', response: done },
  getAccount: { method: 'GET', path: '/api/account', summary: 'Identity, balance and language', response: accountSchema },
  updateAccount: {
    method: 'PATCH',
    path: '/api/account',
    summary: 'Set the language of later reports',
    body: z.object({ locale: localeSchema }),
    response: accountSchema,
  },
  getLedger: {
    method: 'GET',
    path: '/api/account/ledger',
    summary: 'The balance and its entries, oldest first',
    response: z.object({ credits: z.int(), entries: z.array(ledgerEntrySchema) }),
  },
  createExport: {
    method: 'POST',
    path: '/api/account/exports',
    summary: 'A short-lived link to a ZIP of all the data',
    response: signedUrlSchema,
  },
  deleteAccount: { method: 'DELETE', path: '/api/account', summary: 'Hide the account at once and erase it', response: done },
  requestDeletion: {
    method: 'POST',
    path: '/api/deletion-requests',
    summary: 'Delete an account without signing in',
    open: true,
    body: z.object({ proof: deletionProofSchema }),
    response: done,
  },
  listAds: {
    method: 'GET',
    path: '/api/ads',
    summary: 'A page of History, newest first',
    query: z.object({
      category: categorySchema.optional(),
      cursor: z.string().max(100).optional(),
      limit: z.coerce.number<number>().int().min(1).max(LIMITS.adsPerPage).default(20),
    }),
    response: z.object({ ads: z.array(adSchema), nextCursor: z.string().nullable() }),
  },
  getAdDetails: {
    method: 'POST',
    path: '/api/ad-details',
    summary: 'Several ads in full, for the offline cache; unknown ids are left out',
    body: z.object({ adIds: z.array(idSchema).max(LIMITS.detailsPerRequest) }),
    response: z.object({ details: z.array(adDetailSchema) }),
  },
  previewAd: {
    method: 'POST',
    path: '/api/ad-previews',
    summary: 'Read pasted text or screenshots, free of charge',
    body: suppliedContentSchema.extend({ url: link }),
    response: adPreviewSchema,
  },
  createAd: {
    method: 'POST',
    path: '/api/ads',
    summary: 'Spend a credit on a new ad; with content, no page is fetched',
    body: once.extend({
      url: link,
      buyingMethod: buyingMethodSchema,
      note: textSchema(LIMITS.noteChars).optional(),
      content: reviewedContentSchema.optional(),
    }),
    response: detailAndBalance,
  },
  getAd: {
    method: 'GET',
    path: '/api/ads/:adId',
    summary: 'An ad with its report, versions and seller entries',
    params: ofAd,
    response: detailAndBalance,
  },
  updateAd: {
    method: 'PATCH',
    path: '/api/ads/:adId',
    summary: 'Edit what the next version will use, free of charge',
    params: ofAd,
    body: z
      .object({ category: categorySchema, buyingMethod: buyingMethodSchema, title: titleSchema, askedPriceCents: centsSchema.nullable() })
      .partial(),
    response: detailAndBalance,
  },
  deleteAd: {
    method: 'DELETE',
    path: '/api/ads/:adId',
    summary: 'Erase an ad; a running report is refunded',
    params: ofAd,
    response: z.object({ credits: z.int() }),
  },
  supplyContent: {
    method: 'POST',
    path: '/api/ads/:adId/content',
    summary: 'Spend a credit on text or screenshots after a failed fetch',
    params: ofAd,
    body: once.extend({ content: reviewedContentSchema }),
    response: detailAndBalance,
  },
  reassess: {
    method: 'POST',
    path: '/api/ads/:adId/reports',
    summary: 'Spend a credit on a new version, or retry a failed one',
    params: ofAd,
    body: once,
    response: detailAndBalance,
  },
  setTicks: {
    method: 'PATCH',
    path: '/api/ads/:adId/checklist',
    summary: 'Tick or untick lines of the last ready version; unknown keys are ignored',
    params: ofAd,
    body: z.object({ ticks: z.array(z.object({ key: textSchema(200), checked: z.boolean() })).max(100) }),
    response: detailAndBalance,
  },
  addEntry: {
    method: 'POST',
    path: '/api/ads/:adId/entries',
    summary: 'Save seller info, free of charge, and warn of any payment trap in it',
    params: ofAd,
    body: once.extend({ text: textSchema(LIMITS.entryChars).optional(), imageIds: imageIdsSchema.optional() }),
    response: detailAndBalance.extend({ entryId: idSchema, warnings: z.array(findingSchema) }),
  },
  deleteEntry: {
    method: 'DELETE',
    path: '/api/ads/:adId/entries/:entryId',
    summary: 'Erase a seller entry, and its quotes in every version',
    params: ofAd.extend({ entryId: idSchema }),
    response: detailAndBalance,
  },
  getReport: {
    method: 'GET',
    path: '/api/reports/:reportId',
    summary: 'Any version of a report',
    params: ofReport,
    response: reportSchema,
  },
  getReportStatus: {
    method: 'GET',
    path: '/api/reports/:reportId/status',
    summary: 'Poll a running report',
    params: ofReport,
    response: z.object({ status: reportStatusSchema }),
  },
  uploadImage: {
    method: 'POST',
    path: '/api/images',
    summary: 'Store and read an image; it is erased after a day unless an ad or entry takes it',
    upload: true,
    response: imageSchema,
  },
  getImage: {
    method: 'GET',
    path: '/api/images/:imageId',
    summary: 'Renew the signed URL of an image',
    params: ofImage,
    response: imageSchema,
  },
  discardImage: {
    method: 'DELETE',
    path: '/api/images/:imageId',
    summary: 'Erase an upload that no ad or entry has taken',
    params: ofImage,
    response: done,
  },
  listPacks: { method: 'GET', path: '/api/packs', summary: 'Credit packs, and the stores that sell them', response: packOfferSchema },
  createPurchase: {
    method: 'POST',
    path: '/api/purchases',
    summary: 'Validate a receipt and credit it once; safe to resend',
    body: receiptSchema,
    response: z.object({ purchase: purchaseSchema, credits: z.int() }),
  },
} as const satisfies Record<string, Endpoint>;

export type Endpoints = typeof ENDPOINTS;
export type EndpointName = keyof Endpoints;
