import { z } from 'zod';
import { purchaseStatusSchema, storeSchema } from './enums.ts';
import { centsSchema, idSchema, instantSchema } from './scalars.ts';

export const packOfferSchema = z.object({
  /** Whose receipts this server accepts; none means that purchases are unavailable. */
  stores: z.array(storeSchema),
  packs: z.array(z.object({ productId: z.string(), size: z.int(), amountCents: centsSchema, currency: z.string() })),
});

export const receiptSchema = z.object({
  store: storeSchema,
  productId: z.string().max(100),
  /** App Store: the signed transaction. Google Play: the purchase token. Test: `<paid|pending|failed>:<account id>:<unique id>`. */
  proof: z.string().min(1).max(20_000),
});

export const purchaseSchema = z.object({
  id: idSchema,
  store: storeSchema,
  packSize: z.int(),
  amountCents: centsSchema,
  currency: z.string(),
  status: purchaseStatusSchema,
  createdAt: instantSchema,
});

export type PackOffer = z.infer<typeof packOfferSchema>;
export type Receipt = z.infer<typeof receiptSchema>;
export type Purchase = z.infer<typeof purchaseSchema>;
