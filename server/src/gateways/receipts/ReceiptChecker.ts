import type { PurchaseStatus } from '@analyser/contract/schemas/enums';
import type { Receipt } from '@analyser/contract/schemas/purchase';

/** A payment in the store's own words, not the app's. */
export interface StorePayment {
  /** Unique within the store, and the same in its refund notices. */
  reference: string;
  status: PurchaseStatus;
  accountId: string | undefined;
  productId: string;
  quantity: number;
  /** Made by a store tester or reviewer, for no money. */
  isSandbox: boolean;
  /** The total paid, where the store tells it. */
  price?: { amountCents: number; currency: string };
}

export interface ReceiptChecker {
  /** Rejects with `receipt_refused`, or with `store_unreachable` when the same receipt may pass later. */
  check(receipt: Receipt): Promise<StorePayment>;
}
