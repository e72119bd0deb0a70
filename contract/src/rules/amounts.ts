import { LIMITS } from './limits.ts';

const CURRENCY_MARK = /^(?:[€$£]|eur)|(?:[€$£]|euros?|eur|e)$/;
/** Thousands come in groups of three and cents in one or two digits, so "1.250" and "1,250" are both a thousand and more. */
const AMOUNT = /^([1-9]\d{0,2}(?:[.,]\d{3})+|\d+)(?:(?:[.,€e]|euros?)(\d{1,2})|[.,]-?)?$/;

/** A typed price ("1 250,50 €", "1.250", "8€50") in cents; null when it is not one, or is above the limit. */
export function parseAmount(text: string): number | null {
  const compact = text.toLowerCase().replace(/[\s'’]/g, '');
  const [, units, decimals = ''] = AMOUNT.exec(compact.replace(CURRENCY_MARK, '')) ?? [];
  if (!units) return null;
  const cents = Number(units.replace(/\D/g, '')) * 100 + Number(decimals.padEnd(2, '0'));
  return cents <= LIMITS.priceCents ? cents : null;
}
