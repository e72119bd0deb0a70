import { createHmac } from 'node:crypto';
import { countHit } from '../repositories/rateCounters.ts';
import type { Platform } from './Platform.ts';
import { after } from './time.ts';

/** Counts in the database, so that a limit holds however many processes serve the API. */
export class RateLimiter {
  constructor(
    private readonly platform: Platform,
    private readonly signingKey: string
  ) {}

  /** Keys hold network addresses, so they are stored only as a keyed hash. */
  async hit(key: string, windowMs: number): Promise<{ current: number; ttl: number }> {
    const now = this.platform.clock();
    const storedKey = createHmac('sha256', this.signingKey).update(`rate:${key}`).digest('base64url');
    const counter = await this.platform.database.systemStatement(tx => countHit(tx, storedKey, now, after(now, windowMs)));
    return { current: counter.hits, ttl: counter.expiresAt.getTime() - now.getTime() };
  }
}
