import { parseAmount } from '@analyser/contract/rules/amounts';
import { titleSchema, type ReviewedContent } from '@analyser/contract/schemas/ad';
import { centsSchema } from '@analyser/contract/schemas/scalars';

/** A title and a price as typed; null for a field left untouched. */
export interface TypedCorrections {
  title: string | null;
  price: string | null;
}

export interface Corrections {
  values: Pick<ReviewedContent, 'title' | 'askedPriceCents'>;
  isTitleValid: boolean;
  isPriceValid: boolean;
  isValid: boolean;
}

/** An emptied price means that the ad gives none. */
function priceOf(typed: string): number | null | undefined {
  return typed.trim() === '' ? null : centsSchema.safeParse(parseAmount(typed)).data;
}

export function correctionsOf(typed: TypedCorrections): Corrections {
  const title = titleSchema.safeParse(typed.title).data;
  const askedPriceCents = typed.price === null ? undefined : priceOf(typed.price);
  const isTitleValid = typed.title === null || title !== undefined;
  const isPriceValid = typed.price === null || askedPriceCents !== undefined;
  return { values: { title, askedPriceCents }, isTitleValid, isPriceValid, isValid: isTitleValid && isPriceValid };
}
