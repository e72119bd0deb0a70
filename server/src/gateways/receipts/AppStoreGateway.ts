import type { KeyObject } from 'node:crypto';
import { ApiError } from '@analyser/contract/schemas/errors';
import type { Receipt } from '@analyser/contract/schemas/purchase';
import { SignJWT } from 'jose';
import { z } from 'zod';
import { readSignedByApple } from './appleSignature.ts';
import { askStore, bearer } from './askStore.ts';
import type { ReceiptChecker, StorePayment } from './ReceiptChecker.ts';

export interface AppStoreSettings {
  bundleId: string;
  issuerId: string;
  keyId: string;
  privateKey: KeyObject;
  /** These two replace Apple's hosts and root with a stand-in's. */
  origin?: string;
  rootFingerprint?: string;
}

/** SHA-256 of "Apple Root CA - G3", which is valid until 2039. */
const APPLE_ROOT = '63:34:3A:BF:B8:9A:6A:03:EB:B5:7E:9B:3F:5F:A7:BE:7C:4F:5C:75:6F:30:17:B3:A8:C4:88:C3:65:3E:91:79';
const API_ORIGINS = { Production: 'https://api.storekit.apple.com', Sandbox: 'https://api.storekit-sandbox.apple.com' };

const transactionSchema = z.object({
  transactionId: z.string().regex(/^\d+$/),
  environment: z.enum(['Production', 'Sandbox']),
  bundleId: z.string(),
  productId: z.string(),
  type: z.literal('Consumable'),
  quantity: z.int().min(1),
  appAccountToken: z.string().toLowerCase().optional(),
  revocationDate: z.number().optional(),
  /** The total, in thousandths of `currency`. */
  price: z.int().optional(),
  currency: z.string().optional(),
});

const lookupSchema = z.object({ signedTransactionInfo: z.string() });
const notificationSchema = z.object({ notificationType: z.string(), data: lookupSchema.partial().optional() });

type Transaction = z.infer<typeof transactionSchema>;

const referenceOf = ({ environment, transactionId }: Transaction): string => `${environment}:${transactionId}`;

export class AppStoreGateway implements ReceiptChecker {
  constructor(private readonly settings: AppStoreSettings) {}

  /** The phone's copy of a transaction stays valid after a refund, so the App Store is asked for today's. */
  async check({ proof }: Receipt): Promise<StorePayment> {
    const transaction = await this.lookUp(await this.readTransaction(proof));
    const { productId, quantity, price, currency } = transaction;
    return {
      reference: referenceOf(transaction),
      status: transaction.revocationDate === undefined ? 'paid' : 'refunded',
      accountId: transaction.appAccountToken,
      productId,
      quantity,
      isSandbox: transaction.environment === 'Sandbox',
      price: price !== undefined && currency ? { amountCents: Math.round(price / 10), currency } : undefined,
    };
  }

  /** The reference of the payment that a server notification refunds, or null when it is about something else. */
  async refundIn(signedPayload: string): Promise<string | null> {
    const { notificationType, data } = await this.readSigned(signedPayload, notificationSchema);
    if (notificationType !== 'REFUND' || !data?.signedTransactionInfo) return null;
    return referenceOf(await this.readTransaction(data.signedTransactionInfo));
  }

  private async lookUp({ environment, transactionId }: Transaction): Promise<Transaction> {
    const url = `${this.settings.origin ?? API_ORIGINS[environment]}/inApps/v1/transactions/${transactionId}`;
    const { signedTransactionInfo } = await askStore(url, { headers: bearer(await this.apiToken()) }, lookupSchema);
    return this.readTransaction(signedTransactionInfo);
  }

  private async readTransaction(jws: string): Promise<Transaction> {
    const transaction = await this.readSigned(jws, transactionSchema);
    if (transaction.bundleId !== this.settings.bundleId) throw new ApiError('receipt_refused');
    return transaction;
  }

  private readSigned<Payload>(jws: string, schema: z.ZodType<Payload>): Promise<Payload> {
    return readSignedByApple(jws, this.settings.rootFingerprint ?? APPLE_ROOT, schema);
  }

  private apiToken(): Promise<string> {
    const { bundleId, issuerId, keyId, privateKey } = this.settings;
    return new SignJWT({ iss: issuerId, aud: 'appstoreconnect-v1', bid: bundleId })
      .setProtectedHeader({ alg: 'ES256', kid: keyId, typ: 'JWT' })
      .setIssuedAt()
      .setExpirationTime('5m')
      .sign(privateKey);
  }
}
