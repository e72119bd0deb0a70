import type { Pack } from '@analyser/contract/rules/packs';
import type { Store } from '@analyser/contract/schemas/enums';

/** Money that a store has taken. The store keeps listing it, across restarts, until it is finished. */
export interface Payment {
  id: string;
  productId: string;
  /** What the server checks with the store. */
  proof: string;
  /** Missing from a payment made outside the app. */
  accountId?: string | null;
}

/** `pending` waits for a parent's approval or a cash payment; `onPayment` tells when it goes through. */
export type PaymentResult = { status: 'paid'; payment: Payment } | { status: 'pending' | 'failed' | 'cancelled' };

export interface Billing {
  readonly store: Store;
  /** By product id, as the store writes them for this user. Null means the list price; a product left out is not on sale. */
  prices(productIds: string[]): Promise<Record<string, string | null>>;
  pay(pack: Pack, accountId: string): Promise<PaymentResult>;
  unfinished(): Promise<Payment[]>;
  finish(payment: Payment): Promise<void>;
  /** Tells of payments that complete outside `pay`, until the returned function is called. */
  onPayment(listener: () => void): () => void;
}
