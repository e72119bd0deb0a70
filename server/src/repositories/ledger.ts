import { ApiError } from '@analyser/contract/schemas/errors';
import { eq } from 'drizzle-orm';
import type { Tx } from '../db/Database.ts';
import { violates } from '../db/databaseErrors.ts';
import { users } from '../db/tables/accounts.ts';
import { creditLedger, type LedgerRow } from '../db/tables/credits.ts';

/** The only way to change a balance: a trigger applies each entry to its user's row, whose check refuses an overdraft. */
export async function postToLedger(tx: Tx, entry: typeof creditLedger.$inferInsert): Promise<void> {
  try {
    await tx.insert(creditLedger).values(entry);
  } catch (error) {
    throw violates(error, 'credits_not_negative') ? new ApiError('no_credits') : error;
  }
}

/** The balance, which no other transaction can change until this one ends. */
export async function lockBalance(tx: Tx, userId: string): Promise<number> {
  const [user] = await tx.select({ credits: users.credits }).from(users).where(eq(users.id, userId)).for('no key update');
  if (!user) throw new ApiError('unauthorized');
  return user.credits;
}

export function listLedger(tx: Tx, userId: string): Promise<LedgerRow[]> {
  return tx.select().from(creditLedger).where(eq(creditLedger.userId, userId)).orderBy(creditLedger.sequence);
}
