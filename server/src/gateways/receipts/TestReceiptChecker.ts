import { readTestProof } from '@analyser/contract/rules/testProofs';
import { ApiError } from '@analyser/contract/schemas/errors';
import type { Receipt } from '@analyser/contract/schemas/purchase';
import type { ReceiptChecker, StorePayment } from './ReceiptChecker.ts';

/** Believes whatever it is told, so it exists only in local mode. */
export class TestReceiptChecker implements ReceiptChecker {
  async check({ productId, proof }: Receipt): Promise<StorePayment> {
    const payment = readTestProof(proof);
    if (!payment) throw new ApiError('receipt_refused');
    const { status, accountId, paymentId } = payment;
    return { reference: `${accountId}:${paymentId}`, status, accountId, productId, quantity: 1, isSandbox: false };
  }
}
