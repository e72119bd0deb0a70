import type { Signal, SignalCode } from '../../types/evidence.ts';

const PAYMENT_TRAPS: readonly SignalCode[] = [
  'external_link',
  'asks_sensitive_data',
  'advance_payment',
  'off_platform_payment',
  'early_confirmation',
];

/** Gravest first. */
const RANKING: readonly SignalCode[] = [
  ...PAYMENT_TRAPS,
  'counterfeit',
  'locked_device',
  'not_the_item',
  'seller_away',
  'contradiction',
  'missing_papers',
  'price_too_low',
  'refuses_verification',
  'off_platform_contact',
  'pressure',
  'hidden_dealer',
  'defect',
];

export const isPaymentTrap = (signal: Signal): boolean => PAYMENT_TRAPS.includes(signal.code);

export const isDefect = (signal: Signal): boolean => signal.code === 'defect';

export const isSeriousDefect = (signal: Signal): boolean => isDefect(signal) && (signal.variant === 'major' || signal.variant === 'dead');

/** Enough on its own to walk away. Honest sellers sometimes ask for an ID copy, so that request only warns. */
export function isDealBreaker(signal: Signal): boolean {
  if (!signal.firm || signal.variant === 'identity') return false;
  return isPaymentTrap(signal) || signal.code === 'counterfeit' || signal.code === 'locked_device';
}

export function rankSignals(signals: readonly Signal[]): Signal[] {
  const rank = (signal: Signal): number => RANKING.indexOf(signal.code) + (isDealBreaker(signal) ? 0 : RANKING.length);
  return signals.toSorted((a, b) => rank(a) - rank(b) || Number(isSeriousDefect(b)) - Number(isSeriousDefect(a)));
}
