import { ApiError } from '@analyser/contract/schemas/errors';
import type { z } from 'zod';

const TIMEOUT_MS = 8_000;

/** The store gave no usable answer. The cause's code tells the operator an outage from a wrong key. */
export class StoreError extends ApiError {
  constructor(readonly httpStatus: number | undefined) {
    super('store_unreachable');
    this.cause = { name: 'StoreReply', code: String(httpStatus ?? 'none') };
  }
}

export const bearer = (token: string): Record<string, string> => ({ authorization: `Bearer ${token}` });

export async function askStore<Reply>(url: string, request: RequestInit, replySchema: z.ZodType<Reply>): Promise<Reply> {
  const response = await fetch(url, { ...request, redirect: 'error', signal: AbortSignal.timeout(TIMEOUT_MS) }).catch(() => undefined);
  const reply = replySchema.safeParse(await response?.json().catch(() => undefined));
  if (!response?.ok || !reply.success) throw new StoreError(response?.status);
  return reply.data;
}
