import { createHash } from 'node:crypto';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { gunzipSync } from 'node:zlib';
import { toCents } from '@analyser/contract/rules/money';
import { categorySchema, marketplaceSchema, type Category, type Marketplace } from '@analyser/contract/schemas/enums';
import { z } from 'zod';
import { BLANK_AD, type AdFields } from '../../src/types/ad.ts';

export interface Listing {
  id: string;
  source: string;
  asOf: string;
  /** Null for an ad from none of the three supported sites. */
  marketplace: Marketplace | null;
  category: Category;
  /** The ad without its price. */
  ad: AdFields;
  askedCents: number;
  /** One row in five, chosen by a hash of its id, is kept out of the fit to validate it. */
  heldOut: boolean;
}

const rowSchema = z.object({
  id: z.string(),
  source: z.string(),
  asOf: z.iso.date(),
  marketplace: marketplaceSchema.nullable().default(null),
  ad: z.object({
    title: z.string().normalize(),
    askedPrice: z.number().positive(),
    description: z.string().normalize().nullable().default(null),
    attributes: z.record(z.string(), z.coerce.string()).default({}),
  }),
  expect: z.object({ category: categorySchema }),
});

function parseListing(line: string): Listing {
  const { ad, expect, ...row } = rowSchema.parse(JSON.parse(line));
  const { askedPrice, ...fields } = ad;
  return {
    ...row,
    category: expect.category,
    ad: { ...BLANK_AD, ...fields },
    askedCents: toCents(askedPrice),
    heldOut: createHash('sha256').update(row.id).digest().readUInt8() % 5 === 0,
  };
}

/** Reads every `*.jsonl.gz` file of a folder, in a stable order. */
export function loadListings(folder: string): Listing[] {
  return readdirSync(folder)
    .filter(name => name.endsWith('.jsonl.gz'))
    .toSorted()
    .flatMap(name => String(gunzipSync(readFileSync(join(folder, name)))).split('\n'))
    .filter(line => line.trim())
    .map(parseListing);
}
