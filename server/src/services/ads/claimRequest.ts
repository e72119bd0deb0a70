import { randomUUID } from 'node:crypto';
import type { Tx } from '../../db/Database.ts';
import type { AdRow } from '../../db/tables/ads.ts';
import { recordRequest } from '../../repositories/handledRequests.ts';
import { sha256 } from '../sha256.ts';

/**
 * Gives the id for what a request creates, the same one each time it is sent.
 * A refused request rolls its claim back, so its key can be used again.
 */
export async function claimRequest(tx: Tx, ad: AdRow, action: string, idempotencyKey: string): Promise<{ id: string; resent: boolean }> {
  const createdId = randomUUID();
  const id = await recordRequest(tx, { userId: ad.userId, adId: ad.id, keyHash: sha256(`${action}:${idempotencyKey}`), createdId });
  return { id, resent: id !== createdId };
}
