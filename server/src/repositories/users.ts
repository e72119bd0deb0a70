import type { Locale } from '@analyser/contract/schemas/enums';
import { ApiError } from '@analyser/contract/schemas/errors';
import { and, eq, isNotNull, isNull, sql } from 'drizzle-orm';
import type { Tx } from '../db/Database.ts';
import { passkeys, tokens, users, type UserRow } from '../db/tables/accounts.ts';
import { ads, mediaFiles } from '../db/tables/ads.ts';

export interface PendingPurge {
  userId: string;
  requestedAt: Date;
}

export async function findUser(tx: Tx, by: 'id' | 'authSubject' | 'deletionCode', value: string): Promise<UserRow | undefined> {
  const [user] = await tx
    .select()
    .from(users)
    .where(and(eq(users[by], value), isNull(users.deletionRequestedAt)));
  return user;
}

/** The account can be deleted between the check of a token and the work that it allowed. */
export async function requireUser(tx: Tx, userId: string): Promise<UserRow> {
  const user = await findUser(tx, 'id', userId);
  if (!user) throw new ApiError('unauthorized');
  return user;
}

/** Undefined when the subject already has an account. */
export async function insertUser(tx: Tx, user: typeof users.$inferInsert): Promise<UserRow | undefined> {
  const [inserted] = await tx.insert(users).values(user).onConflictDoNothing().returning();
  return inserted;
}

export async function setLocale(tx: Tx, userId: string, locale: Locale): Promise<void> {
  await tx.update(users).set({ locale }).where(eq(users.id, userId));
}

/** From this commit on, the policies hide the account's rows and nothing signs in to it. */
export async function hideUser(tx: Tx, userId: string, now: Date): Promise<void> {
  await tx
    .update(users)
    .set({ deletionRequestedAt: now, authSubject: '', deletionCode: '' })
    .where(and(eq(users.id, userId), isNull(users.deletionRequestedAt)));
  await tx.delete(tokens).where(eq(tokens.userId, userId));
  await tx.delete(passkeys).where(eq(passkeys.userId, userId));
}

export function listPendingPurges(tx: Tx): Promise<PendingPurge[]> {
  return tx
    .select({ userId: users.id, requestedAt: sql`${users.deletionRequestedAt}`.mapWith(users.deletionRequestedAt) })
    .from(users)
    .where(isNotNull(users.deletionRequestedAt))
    .orderBy(users.deletionRequestedAt);
}

export async function deleteUserContent(tx: Tx, userId: string): Promise<void> {
  await tx.delete(ads).where(eq(ads.userId, userId));
  await tx.delete(mediaFiles).where(eq(mediaFiles.ownerId, userId));
}

/** Every user table cascades from this row. */
export async function deleteUser(tx: Tx, userId: string): Promise<void> {
  await tx.delete(users).where(eq(users.id, userId));
}

export async function countUsers(tx: Tx): Promise<number> {
  return tx.$count(users);
}
