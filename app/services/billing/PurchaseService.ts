import type { Pack } from '@analyser/contract/rules/packs';
import type { Api } from '@analyser/contract/schemas/api';
import { ApiError } from '@analyser/contract/schemas/errors';
import type { Logger } from '../diagnostics/createLogger';
import type { Billing, Payment, PaymentResult } from './Billing';

export interface PricedPack extends Pack {
  /** Null when no store sets the price: format `amountCents` then. */
  storePrice: string | null;
}

export interface PackList {
  isTest: boolean;
  packs: PricedPack[];
}

/** `unconfirmed`: the store took the money, the server has not said so yet, and the receipt will be sent again. */
export type PurchaseOutcome = { status: 'paid'; credits: number } | { status: 'pending' | 'unconfirmed' | 'failed' | 'cancelled' };

export class PurchaseService {
  /** Packs are sold through the first of `billings` whose receipts the server accepts. */
  constructor(
    private readonly api: Pick<Api, 'listPacks' | 'createPurchase'>,
    private readonly billings: readonly Billing[],
    private readonly logger: Logger
  ) {}

  /** Null when nothing can be bought from this device. */
  async listPacks(): Promise<PackList | null> {
    const { billing, packs } = await this.offer();
    if (!billing) return null;
    try {
      const prices = await billing.prices(packs.map(pack => pack.productId));
      const onSale = packs.filter(pack => pack.productId in prices).map(pack => ({ ...pack, storePrice: prices[pack.productId] ?? null }));
      return onSale.length > 0 ? { isTest: billing.store === 'test', packs: onSale } : null;
    } catch (error) {
      this.logger.warn('store_prices_failed', error);
      return null;
    }
  }

  /** Asks the server first, so that no money is taken while it is out of reach. Rejects only at that step. */
  async buy(pack: Pack, accountId: string): Promise<PurchaseOutcome> {
    const { billing } = await this.offer();
    if (!billing) throw new ApiError('purchases_unavailable');
    const result = await billing.pay(pack, accountId).catch((error: unknown): PaymentResult => {
      this.logger.error('payment_failed', error);
      return { status: 'failed' };
    });
    return result.status === 'paid' ? this.confirm(billing, result.payment) : result;
  }

  /** Gives the new balance, or null when nothing was confirmed. Another account's payment waits for that account. */
  async resendUnfinished(accountId: string): Promise<number | null> {
    let credits: number | null = null;
    for (const billing of this.billings) {
      const payments = await billing.unfinished().catch((error: unknown) => {
        this.logger.warn('store_payments_failed', error);
        return [];
      });
      for (const payment of payments.filter(unfinished => unfinished.accountId === accountId)) {
        const outcome = await this.confirm(billing, payment);
        if (outcome.status === 'paid') credits = outcome.credits;
      }
    }
    return credits;
  }

  /** Resends now and after every late payment, until the returned function is called. */
  watch(accountId: string, onCredits: (credits: number) => void): () => void {
    let watching = true;
    const resend = async (): Promise<void> => {
      const credits = await this.resendUnfinished(accountId);
      if (watching && credits !== null) onCredits(credits);
    };
    const stops = this.billings.map(billing => billing.onPayment(resend));
    void resend();
    return () => {
      watching = false;
      stops.forEach(stop => stop());
    };
  }

  private async offer(): Promise<{ billing: Billing | undefined; packs: Pack[] }> {
    const { stores, packs } = await this.api.listPacks();
    return { billing: this.billings.find(billing => stores.includes(billing.store)), packs };
  }

  /** A finished payment is gone from the store's list for good, so it is finished only on the server's last word. */
  private async confirm(billing: Billing, payment: Payment): Promise<PurchaseOutcome> {
    try {
      const { productId, proof } = payment;
      const { purchase, credits } = await this.api.createPurchase({ store: billing.store, productId, proof });
      if (purchase.status === 'pending') return { status: 'pending' };
      await billing.finish(payment).catch((error: unknown) => this.logger.warn('finish_failed', error));
      return purchase.status === 'paid' ? { status: 'paid', credits } : { status: 'failed' };
    } catch (error) {
      this.logger.error('purchase_unconfirmed', error);
      return { status: 'unconfirmed' };
    }
  }
}
