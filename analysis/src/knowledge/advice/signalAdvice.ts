import type { Signal } from '../../types/evidence.ts';
import type { SignalAdvice, SignalAdviceTable } from '../../types/wording.ts';
import { CONDUCT_ADVICE } from './conductAdvice.ts';
import { ITEM_ADVICE } from './itemAdvice.ts';
import { PAYMENT_ADVICE } from './paymentAdvice.ts';

const ADVICE: SignalAdviceTable = { ...PAYMENT_ADVICE, ...CONDUCT_ADVICE, ...ITEM_ADVICE };

export function adviceFor({ code, variant }: Pick<Signal, 'code' | 'variant'>): SignalAdvice {
  const { variants, ...general }: SignalAdvice & { variants?: Partial<Record<string, Partial<SignalAdvice>>> } = ADVICE[code];
  return { ...general, ...variants?.[variant] };
}
