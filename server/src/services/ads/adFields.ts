import { categorise } from '@analyser/analysis/pipeline';
import { BLANK_AD, type AdFields } from '@analyser/analysis/types/ad';
import { LIMITS } from '@analyser/contract/rules/limits';
import { centsSchema } from '@analyser/contract/schemas/scalars';
import type { AdRow, Corrections } from '../../db/tables/ads.ts';
import { storable } from '../storable.ts';

export const hasContent = (ad: AdRow): boolean => ad.fetchStatus === 'fetched' || ad.fetchStatus === 'partial';

/** The columns of an ad that has just been read. What the buyer typed wins. */
export function columnsOf(
  read: AdFields,
  corrections: Corrections
): Partial<AdRow> & Pick<AdRow, 'title' | 'askedPriceCents' | 'category'> {
  const { category, ...typed } = corrections;
  const fields = storable({
    ...read,
    title: read.title?.slice(0, LIMITS.titleChars) ?? null,
    askedPriceCents: centsSchema.safeParse(read.askedPriceCents).data ?? null,
    ...typed,
  });
  const { title, askedPriceCents, currency, description, sellerName, photosCount, state, ...siteDetails } = fields;
  const columns = { title, askedPriceCents, currency, description, sellerName, photosCount, state, siteDetails };
  return { ...columns, corrections, category: category ?? categorise(fields) };
}

export function fieldsOf({ title, askedPriceCents, currency, description, sellerName, photosCount, state, siteDetails }: AdRow): AdFields {
  return { ...BLANK_AD, ...siteDetails, title, askedPriceCents, currency, description, sellerName, photosCount, state };
}
