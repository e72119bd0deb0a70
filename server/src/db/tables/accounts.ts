import { sql, type NotNull } from 'drizzle-orm';
import { bigint, check, index, integer, pgTable, text, uniqueIndex, uuid, type PgUUIDBuilderInitial } from 'drizzle-orm/pg-core';
import { instant, ownerOnly, primaryId } from './columns.ts';
import { locale } from './enums.ts';

export const users = pgTable(
  'users',
  {
    id: primaryId(),
    /** `passkey:` or `device_key:`, then a hash of the credential's id or of the key. */
    authSubject: text().notNull(),
    deletionCode: text().notNull(),
    /** Written only by the ledger's trigger. */
    credits: integer().notNull().default(0),
    locale: locale().notNull(),
    createdAt: instant().notNull(),
    deletionRequestedAt: instant(),
  },
  table => [
    uniqueIndex('users_auth_subject')
      .on(table.authSubject)
      .where(sql`deletion_requested_at is null`),
    uniqueIndex('users_deletion_code')
      .on(table.deletionCode)
      .where(sql`deletion_requested_at is null`),
    index('users_awaiting_purge')
      .on(table.deletionRequestedAt)
      .where(sql`deletion_requested_at is not null`),
    check('credits_not_negative', sql`credits >= 0`),
    ownerOnly(table.id),
  ]
);

export const ownerId = (): NotNull<PgUUIDBuilderInitial<''>> =>
  uuid()
    .notNull()
    .references(() => users.id, { onDelete: 'cascade' });

export const tokens = pgTable('tokens', { hash: text().primaryKey(), userId: ownerId(), expiresAt: instant().notNull() }, table => [
  index('tokens_user').on(table.userId),
  ownerOnly(table.userId),
]);

export const passkeys = pgTable(
  'passkeys',
  {
    credentialId: text().primaryKey(),
    userId: ownerId(),
    /** COSE, in base64url. */
    publicKey: text().notNull(),
    counter: bigint({ mode: 'number' }).notNull(),
  },
  table => [index('passkeys_user').on(table.userId), ownerOnly(table.userId)]
);

export type UserRow = typeof users.$inferSelect;
export type PasskeyRow = typeof passkeys.$inferSelect;
