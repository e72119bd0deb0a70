import type { KeyObject } from 'node:crypto';
import { ApiError } from '@analyser/contract/schemas/errors';
import type { Receipt } from '@analyser/contract/schemas/purchase';
import { SignJWT } from 'jose';
import { z } from 'zod';
import { askStore, bearer, StoreError } from './askStore.ts';
import type { ReceiptChecker, StorePayment } from './ReceiptChecker.ts';

export interface GooglePlaySettings {
  packageName: string;
  clientEmail: string;
  privateKey: KeyObject;
  /** Replaces Google's hosts with a stand-in's. */
  origin?: string;
}

const OAUTH_ORIGIN = 'https://oauth2.googleapis.com';
const API_ORIGIN = 'https://androidpublisher.googleapis.com';
const SCOPE = 'https://www.googleapis.com/auth/androidpublisher';
const TOKEN_MARGIN_MS = 60_000;
/** Google refuses a start more than 30 days back. */
const VOIDED_WINDOW_MS = 29 * 24 * 3_600_000;

/** A token becomes a path segment, so no other spelling of it may reach the same purchase. */
const PURCHASE_TOKEN = /^[\w-][\w.-]*$/;
const BAD_TOKEN_STATUSES = new Set<number | undefined>([400, 404, 410]);
const STATUSES = { PURCHASED: 'paid', PENDING: 'pending', CANCELLED: 'failed' } as const;

const accessSchema = z.object({ access_token: z.string(), expires_in: z.number() });

const purchaseSchema = z.object({
  purchaseStateContext: z.object({ purchaseState: z.enum(['PURCHASED', 'PENDING', 'CANCELLED']) }),
  productLineItem: z.tuple([
    z.object({
      productId: z.string(),
      productOfferDetails: z.object({ quantity: z.int().min(1).default(1), consumptionState: z.string().optional() }),
    }),
  ]),
  obfuscatedExternalAccountId: z.string().optional(),
  testPurchaseContext: z.object({}).optional(),
});

const voidedPageSchema = z.object({
  voidedPurchases: z.array(z.object({ purchaseToken: z.string() })).default([]),
  tokenPagination: z.object({ nextPageToken: z.string().optional() }).optional(),
});

export class GooglePlayGateway implements ReceiptChecker {
  private access = { token: '', usableUntil: 0 };

  constructor(
    private readonly settings: GooglePlaySettings,
    private readonly now: () => Date
  ) {}

  async check({ proof }: Receipt): Promise<StorePayment> {
    const purchase = await this.lookUp(proof);
    if (!purchase) throw new ApiError('receipt_refused');
    const [{ productId, productOfferDetails }] = purchase.productLineItem;
    return {
      reference: proof,
      status: STATUSES[purchase.purchaseStateContext.purchaseState],
      accountId: purchase.obfuscatedExternalAccountId,
      productId,
      quantity: productOfferDetails.quantity,
      isSandbox: purchase.testPurchaseContext !== undefined,
    };
  }

  /** Google refunds a purchase left unconsumed for three days. The phone consumes it too, and may have been first. */
  async consume(purchaseToken: string): Promise<void> {
    const purchase = await this.lookUp(purchaseToken);
    if (purchase?.purchaseStateContext.purchaseState !== 'PURCHASED') return;
    const [{ productId, productOfferDetails }] = purchase.productLineItem;
    if (productOfferDetails.consumptionState === 'CONSUMPTION_STATE_CONSUMED') return;
    await this.ask('POST', `products/${productId}/tokens/${purchaseToken}:consume`, z.unknown());
  }

  /** The references of recently refunded payments. Reading the whole window each time makes up for any missed run. */
  async *refunds(): AsyncGenerator<string> {
    const query = new URLSearchParams({ startTime: String(this.now().getTime() - VOIDED_WINDOW_MS) });
    do {
      const page = await this.ask('GET', `voidedpurchases?${query}`, voidedPageSchema);
      yield* page.voidedPurchases.map(voided => voided.purchaseToken);
      query.set('token', page.tokenPagination?.nextPageToken ?? '');
    } while (query.get('token'));
  }

  private async lookUp(purchaseToken: string): Promise<z.infer<typeof purchaseSchema> | null> {
    if (!PURCHASE_TOKEN.test(purchaseToken)) return null;
    // Fetched apart, because a 400 about our key says nothing against the receipt.
    const headers = bearer(await this.accessToken());
    return askStore(this.urlOf(`productsv2/tokens/${purchaseToken}`), { headers }, purchaseSchema).catch((error: unknown) => {
      if (error instanceof StoreError && BAD_TOKEN_STATUSES.has(error.httpStatus)) return null;
      throw error;
    });
  }

  private async ask<Reply>(method: string, path: string, replySchema: z.ZodType<Reply>): Promise<Reply> {
    return askStore(this.urlOf(path), { method, headers: bearer(await this.accessToken()) }, replySchema);
  }

  private urlOf(path: string): string {
    const { origin = API_ORIGIN, packageName } = this.settings;
    return `${origin}/androidpublisher/v3/applications/${packageName}/purchases/${path}`;
  }

  private async accessToken(): Promise<string> {
    const now = this.now().getTime();
    if (now < this.access.usableUntil) return this.access.token;

    const { origin = OAUTH_ORIGIN, clientEmail, privateKey } = this.settings;
    const assertion = await new SignJWT({ iss: clientEmail, aud: `${OAUTH_ORIGIN}/token`, scope: SCOPE })
      .setProtectedHeader({ alg: 'RS256', typ: 'JWT' })
      .setIssuedAt()
      .setExpirationTime('30m')
      .sign(privateKey);
    const body = new URLSearchParams({ grant_type: 'urn:ietf:params:oauth:grant-type:jwt-bearer', assertion });
    const granted = await askStore(`${origin}/token`, { method: 'POST', body }, accessSchema);
    this.access = { token: granted.access_token, usableUntil: now + granted.expires_in * 1000 - TOKEN_MARGIN_MS };
    return this.access.token;
  }
}
