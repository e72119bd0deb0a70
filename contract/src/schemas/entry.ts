import { z } from 'zod';
import { idSchema, instantSchema } from './scalars.ts';

/** What was read from an image. `no_text` means that it was not judged. */
export const imageReadingSchema = z.object({
  kind: z.enum(['chat', 'invoice', 'battery', 'inspection', 'registration', 'odometer', 'label', 'qr_code', 'text', 'no_text']),
  /** The few lines that mattered, as read. */
  excerpts: z.array(z.string()),
});

export const signedUrlSchema = z.object({
  /** A path on the server, with its signature. */
  url: z.string(),
  expiresAt: instantSchema,
});

export const imageSchema = signedUrlSchema.extend({
  id: idSchema,
  width: z.int(),
  height: z.int(),
  bytes: z.int(),
  reading: imageReadingSchema,
});

export const sellerEntrySchema = z.object({
  id: idSchema,
  text: z.string().nullable(),
  images: z.array(imageSchema),
  usedInReportVersion: z.int().nullable(),
  createdAt: instantSchema,
});

export type ImageReading = z.infer<typeof imageReadingSchema>;
export type SignedUrl = z.infer<typeof signedUrlSchema>;
export type StoredImage = z.infer<typeof imageSchema>;
export type SellerEntry = z.infer<typeof sellerEntrySchema>;
