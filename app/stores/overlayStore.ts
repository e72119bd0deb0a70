import type { Pack } from '@analyser/contract/rules/packs';
import { createStore, type StoreApi } from 'zustand/vanilla';

export interface ToastMessage {
  tone: 'success' | 'danger' | 'info';
  text: string;
}

export type TestPaymentAnswer = 'paid' | 'failed' | 'cancelled';

export interface TestPayment {
  pack: Pack;
  answer: (answer: TestPaymentAnswer) => void;
}

export interface OverlayState {
  toast: ToastMessage | null;
  testPayment: TestPayment | null;
}

export type OverlayStore = StoreApi<OverlayState>;

export const createOverlayStore = (): OverlayStore => createStore<OverlayState>(() => ({ toast: null, testPayment: null }));

export function askTestPayment(store: OverlayStore, pack: Pack): Promise<TestPaymentAnswer> {
  return new Promise<TestPaymentAnswer>(answer => store.setState({ testPayment: { pack, answer } })).finally(() =>
    store.setState({ testPayment: null })
  );
}
