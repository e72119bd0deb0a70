import type { Account, LedgerEntry } from '@analyser/contract/schemas/account';
import type { UserRow } from '../../db/tables/accounts.ts';
import type { LedgerRow } from '../../db/tables/credits.ts';
import { formatDeletionCode } from './deletionCode.ts';

export function presentAccount({ id, authSubject, credits, locale, deletionCode, createdAt }: UserRow): Account {
  const signInMethod = authSubject.startsWith('passkey:') ? 'passkey' : 'device_key';
  return { id, signInMethod, credits, locale, deletionCode: formatDeletionCode(deletionCode), createdAt: createdAt.toISOString() };
}

export function presentLedgerEntry({ id, delta, reason, reportId, createdAt }: LedgerRow): LedgerEntry {
  return { id, delta, reason, reportId, createdAt: createdAt.toISOString() };
}
