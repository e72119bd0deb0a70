import { createHmac, timingSafeEqual } from 'node:crypto';
import type { SignedUrl } from '@analyser/contract/schemas/entry';
import { ApiError } from '@analyser/contract/schemas/errors';
import type { Clock } from '../Platform.ts';
import { after, SECOND } from '../time.ts';

export const EXPORT_PATH = '/api/downloads/export';

export const imagePath = (imageId: string): string => `/api/downloads/images/${imageId}`;

export interface Grant {
  owner: string;
  expires: string;
  signature: string;
}

/** A URL names its owner, and is served in that owner's transaction: it dies with the row, however long it had to run. */
export class UrlSigner {
  constructor(
    private readonly key: string,
    private readonly ttlSeconds: number,
    private readonly clock: Clock
  ) {}

  sign(path: string, owner: string): SignedUrl {
    const expiresAt = after(this.clock(), this.ttlSeconds * SECOND);
    const expires = String(expiresAt.getTime());
    const query = new URLSearchParams({ owner, expires, signature: this.signatureOf(path, owner, expires) });
    return { url: `${path}?${query}`, expiresAt: expiresAt.toISOString() };
  }

  /** Returns the owner. */
  verify(path: string, { owner, expires, signature }: Grant): string {
    const expected = Buffer.from(this.signatureOf(path, owner, expires));
    const given = Buffer.from(signature);
    const genuine = given.length === expected.length && timingSafeEqual(given, expected);
    if (genuine && Number(expires) > this.clock().getTime()) return owner;
    throw new ApiError('forbidden', { message: 'This link has expired or is not valid. Ask the app for a new one.' });
  }

  private signatureOf(...signed: [path: string, owner: string, expires: string]): string {
    return createHmac('sha256', this.key).update(JSON.stringify(signed)).digest('base64url');
  }
}
