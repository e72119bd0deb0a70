import { and, eq } from 'drizzle-orm';
import type { Tx } from '../db/Database.ts';
import { handledRequests } from '../db/tables/ads.ts';
import { found } from './found.ts';

/** Records the request, unless its key is known. Returns the id that the first request with this key created. */
export async function recordRequest(tx: Tx, request: typeof handledRequests.$inferInsert): Promise<string> {
  const [recorded] = await tx.insert(handledRequests).values(request).onConflictDoNothing().returning();
  if (recorded) return recorded.createdId;
  const [first] = await tx
    .select()
    .from(handledRequests)
    .where(and(eq(handledRequests.adId, request.adId), eq(handledRequests.keyHash, request.keyHash)));
  return found(first).createdId;
}
