import type { Locale } from '../schemas/enums.ts';

export const toCents = (amount: number): number => Math.round(amount * 100);

export const toMajorUnits = (cents: number): number => cents / 100;

// Building an Intl formatter costs far more than using one.
const formatters = new Map<string, Intl.NumberFormat>();

/** Whole amounts drop their decimals, as ads write them. */
export function formatCents(cents: number, locale: Locale, currency = 'EUR'): string {
  const digits = cents % 100 === 0 ? 0 : 2;
  const key = `${locale}${currency}${digits}`;
  let formatter = formatters.get(key);
  if (!formatter) {
    formatter = new Intl.NumberFormat(locale, {
      style: 'currency',
      currency,
      minimumFractionDigits: digits,
      maximumFractionDigits: digits,
    });
    formatters.set(key, formatter);
  }
  return formatter.format(toMajorUnits(cents));
}
