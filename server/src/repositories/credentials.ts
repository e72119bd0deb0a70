import { and, eq, gt, isNull, lt, sql } from 'drizzle-orm';
import type { Tx } from '../db/Database.ts';
import { prepared } from '../db/prepared.ts';
import { passkeys, tokens, users, type PasskeyRow } from '../db/tables/accounts.ts';
import { challenges } from '../db/tables/system.ts';

export async function insertToken(tx: Tx, token: typeof tokens.$inferInsert): Promise<void> {
  await tx.insert(tokens).values(token);
}

/** The join covers a token that was issued while its account was being hidden. */
const tokenQuery = prepared(tx =>
  tx
    .select({ userId: tokens.userId, expiresAt: tokens.expiresAt })
    .from(tokens)
    .innerJoin(users, eq(users.id, tokens.userId))
    .where(and(eq(tokens.hash, sql.placeholder('hash')), isNull(users.deletionRequestedAt)))
);

export async function findToken(tx: Tx, hash: string): Promise<{ userId: string; expiresAt: Date } | undefined> {
  const [token] = await tokenQuery(tx).execute({ hash });
  return token;
}

export async function deleteToken(tx: Tx, hash: string): Promise<void> {
  await tx.delete(tokens).where(eq(tokens.hash, hash));
}

export async function deleteTokensExpiredBefore(tx: Tx, cutoff: Date): Promise<void> {
  await tx.delete(tokens).where(lt(tokens.expiresAt, cutoff));
}

export async function insertPasskey(tx: Tx, passkey: PasskeyRow): Promise<void> {
  await tx.insert(passkeys).values(passkey);
}

export async function findPasskey(tx: Tx, credentialId: string): Promise<PasskeyRow | undefined> {
  const [passkey] = await tx.select().from(passkeys).where(eq(passkeys.credentialId, credentialId));
  return passkey;
}

export async function setPasskeyCounter(tx: Tx, credentialId: string, counter: number): Promise<void> {
  await tx.update(passkeys).set({ counter }).where(eq(passkeys.credentialId, credentialId));
}

export async function insertChallenge(tx: Tx, challenge: typeof challenges.$inferInsert): Promise<void> {
  await tx.insert(challenges).values(challenge);
}

/** A challenge is answered once, rightly or not. */
export async function takeChallenge(tx: Tx, id: string, now: Date): Promise<string | undefined> {
  const [taken] = await tx
    .delete(challenges)
    .where(and(eq(challenges.id, id), gt(challenges.expiresAt, now)))
    .returning();
  return taken?.challenge;
}

export async function deleteExpiredChallenges(tx: Tx, now: Date): Promise<void> {
  await tx.delete(challenges).where(lt(challenges.expiresAt, now));
}
