import type { Pack } from '@analyser/contract/rules/packs';
import type { Store } from '@analyser/contract/schemas/enums';
import type { Billing, Payment, PaymentResult } from './Billing';

/** What the Swift and Kotlin halves of `modules/store-billing` both expose. */
export interface StoreBillingModule {
  prices(productIds: string[]): Promise<Record<string, string>>;
  pay(productId: string, accountId: string): Promise<PaymentResult>;
  unfinished(): Promise<Payment[]>;
  finish(paymentId: string): Promise<void>;
  addListener(event: 'onPayment', listener: () => void): { remove(): void };
}

export class StoreBilling implements Billing {
  constructor(
    readonly store: Store,
    private readonly native: StoreBillingModule
  ) {}

  prices(productIds: string[]): Promise<Record<string, string>> {
    return this.native.prices(productIds);
  }

  pay(pack: Pack, accountId: string): Promise<PaymentResult> {
    return this.native.pay(pack.productId, accountId);
  }

  unfinished(): Promise<Payment[]> {
    return this.native.unfinished();
  }

  finish(payment: Payment): Promise<void> {
    return this.native.finish(payment.id);
  }

  onPayment(listener: () => void): () => void {
    const subscription = this.native.addListener('onPayment', listener);
    return () => subscription.remove();
  }
}
