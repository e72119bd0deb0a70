import { findPack, PACKS } from '@analyser/contract/rules/packs';
import type { ApiOutput } from '@analyser/contract/schemas/api';
import { storeSchema, type Store } from '@analyser/contract/schemas/enums';
import { ApiError } from '@analyser/contract/schemas/errors';
import type { PackOffer, Receipt } from '@analyser/contract/schemas/purchase';
import type { Tx } from '../../db/Database.ts';
import type { PurchaseRow } from '../../db/tables/credits.ts';
import type { Stores } from '../../gateways/receipts/configuredStores.ts';
import { ignoreGone } from '../../repositories/found.ts';
import { lockBalance, postToLedger } from '../../repositories/ledger.ts';
import { findPurchase, markRefunded, savePurchase, spendReceipt, type NewPurchase } from '../../repositories/purchases.ts';
import type { Platform } from '../Platform.ts';
import { sha256 } from '../sha256.ts';

const providerRefOf = (store: Store, reference: string): string => sha256(`${store}:${reference}`);

export class PurchaseService {
  constructor(
    private readonly platform: Platform,
    private readonly stores: Stores
  ) {}

  offer(): PackOffer {
    return { stores: storeSchema.options.filter(store => this.stores[store]), packs: [...PACKS] };
  }

  /** Safe to repeat: once a purchase has left `pending`, its receipt adds nothing. */
  async confirm(userId: string, receipt: Receipt): Promise<ApiOutput<'createPurchase'>> {
    const checked = await this.check(userId, receipt);
    if (checked.status === 'refunded') await this.refund(checked.providerRef);

    return this.platform.database.asUser(userId, async tx => {
      await lockBalance(tx, userId);
      const known = await findPurchase(tx, checked.providerRef);
      if (known && known.packSize !== checked.packSize) throw new ApiError('receipt_refused');
      const purchase = known && known.status !== 'pending' ? known : await this.record(tx, checked, receipt);
      return { purchase: { ...purchase, createdAt: purchase.createdAt.toISOString() }, credits: await lockBalance(tx, userId) };
    });
  }

  async takeAppStoreNotification(signedPayload: string): Promise<void> {
    const reference = await this.store('app_store').refundIn(signedPayload);
    if (reference) await this.refund(providerRefOf('app_store', reference));
  }

  async collectGooglePlayRefunds(): Promise<void> {
    for await (const reference of this.stores.google_play?.refunds() ?? []) await this.refund(providerRefOf('google_play', reference));
  }

  consumeOnGooglePlay(purchaseToken: string): Promise<void> {
    return this.store('google_play').consume(purchaseToken);
  }

  private store<Name extends Store>(name: Name): NonNullable<Stores[Name]> {
    const store = this.stores[name];
    if (!store) throw new ApiError('purchases_unavailable');
    return store;
  }

  /** The purchase as the store describes it, provided that this user made it, for this pack. */
  private async check(userId: string, receipt: Receipt): Promise<NewPurchase> {
    const { config, clock } = this.platform;
    const { reference, status, accountId, productId, quantity, isSandbox, price } = await this.store(receipt.store).check(receipt);
    const pack = findPack(productId);
    if (!pack || productId !== receipt.productId || accountId !== userId) throw new ApiError('receipt_refused');
    if (isSandbox && !config.ACCEPT_SANDBOX_PURCHASES) {
      throw new ApiError('receipt_refused', { message: 'This server does not accept sandbox purchases.' });
    }
    return {
      userId,
      store: receipt.store,
      providerRef: providerRefOf(receipt.store, reference),
      status,
      packSize: pack.size * quantity,
      ...(price ?? { amountCents: pack.amountCents * quantity, currency: pack.currency }),
      createdAt: clock(),
    };
  }

  private async record(tx: Tx, purchase: NewPurchase, receipt: Receipt): Promise<PurchaseRow> {
    if (purchase.status !== 'paid') return savePurchase(tx, purchase);
    const { userId, providerRef, packSize, createdAt } = purchase;
    // Spent, yet never credited to the one account that it names: its refund got here first.
    if (!(await spendReceipt(tx, providerRef))) return savePurchase(tx, { ...purchase, status: 'refunded' });

    await postToLedger(tx, { userId, delta: packSize, reason: 'purchase', createdAt });
    if (receipt.store === 'google_play') await this.platform.queue.send(tx, 'consume-purchase', { userId, purchaseToken: receipt.proof });
    return savePurchase(tx, purchase);
  }

  /** Takes back at most the credits left, once, and bars the receipt even if it has not been seen yet. */
  private refund(providerRef: string): Promise<void> {
    const { database, clock } = this.platform;
    return database.asSystem(async tx => {
      await spendReceipt(tx, providerRef);
      const purchase = await findPurchase(tx, providerRef);
      if (purchase?.status !== 'paid') return;
      const { userId, packSize } = purchase;
      // The user's row is locked before the purchase's, as a purge does, or the two would deadlock.
      const balance = await lockBalance(tx, userId).catch(ignoreGone);
      if (balance === undefined || !(await markRefunded(tx, providerRef))) return;
      const takenBack = Math.min(packSize, balance);
      if (takenBack > 0) await postToLedger(tx, { userId, delta: -takenBack, reason: 'refund_purchase', createdAt: clock() });
    });
  }
}
