const STATUSES = ['paid', 'pending', 'failed'] as const;

/** A payment that moves no money. Only the fake and a server in local mode accept its proof. */
export interface TestPayment {
  status: (typeof STATUSES)[number];
  accountId: string;
  paymentId: string;
}

export const writeTestProof = ({ status, accountId, paymentId }: TestPayment): string => `${status}:${accountId}:${paymentId}`;

export function readTestProof(proof: string): TestPayment | null {
  const [word, accountId, paymentId, ...surplus] = proof.split(':');
  const status = STATUSES.find(known => known === word);
  return status && accountId && paymentId && surplus.length === 0 ? { status, accountId, paymentId } : null;
}
