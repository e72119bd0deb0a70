import { LIMITS } from '@analyser/contract/rules/limits';
import { toMajorUnits } from '@analyser/contract/rules/money';
import { buyingMethodSchema, localeSchema, marketplaceSchema } from '@analyser/contract/schemas/enums';
import { textSchema } from '@analyser/contract/schemas/scalars';
import { z } from 'zod';

const imagePathsSchema = z.array(z.string()).max(LIMITS.imagesPerEntry).nullish();

const adSchema = z.object({
  title: textSchema(LIMITS.pastedChars).nullish(),
  askedPrice: z.number().min(0).max(toMajorUnits(LIMITS.priceCents)).nullish(),
  currency: z
    .string()
    .toUpperCase()
    .regex(/^[A-Z]{3}$/)
    .nullish(),
  description: textSchema(LIMITS.pastedChars).nullish(),
  photosCount: z.int().min(0).nullish(),
  attributes: z.record(z.string(), z.coerce.string().max(LIMITS.entryChars)).nullish(),
});

export const caseSchema = z.object({
  locale: localeSchema.default('fr'),
  asOf: z.iso.date().nullish(),
  marketplace: marketplaceSchema.nullish(),
  url: textSchema(LIMITS.linkChars).nullish(),
  buyingMethod: buyingMethodSchema.default('pickup'),
  ad: adSchema.nullish(),
  page: z.string().nullish(),
  pastedText: textSchema(LIMITS.pastedChars).nullish(),
  screenshots: imagePathsSchema,
  note: textSchema(LIMITS.noteChars).nullish(),
  sellerEntries: z
    .array(z.object({ text: textSchema(LIMITS.entryChars).nullish(), images: imagePathsSchema }))
    .max(LIMITS.entriesPerAd)
    .nullish(),
});

export type Case = z.infer<typeof caseSchema>;
