import { sql, type HasDefault, type IsPrimaryKey, type NotNull } from 'drizzle-orm';
import {
  foreignKey,
  pgPolicy,
  pgRole,
  timestamp,
  uuid,
  type AnyPgColumn,
  type ForeignKeyBuilder,
  type PgPolicy,
  type PgTimestampBuilderInitial,
  type PgUUIDBuilderInitial,
} from 'drizzle-orm/pg-core';

export const RESTRICTED_ROLE = 'app_user';

export const primaryId = (): HasDefault<IsPrimaryKey<NotNull<PgUUIDBuilderInitial<''>>>> => uuid().primaryKey().defaultRandom();

export const instant = (): PgTimestampBuilderInitial<''> => timestamp({ withTimezone: true, precision: 3 });

/** `current_owner()` is null once the account's deletion was requested, which hides all its rows at once. */
export function ownerOnly(owner: AnyPgColumn): PgPolicy {
  return pgPolicy('owner_only', { to: pgRole(RESTRICTED_ROLE).existing(), using: sql`${owner} = (select current_owner())` });
}

/** Foreign keys ignore row-level security: without the owner in the key, anyone could attach a row to another user's. */
export function ownedParent(
  name: string,
  columns: [parentId: AnyPgColumn, owner: AnyPgColumn],
  parent: { id: AnyPgColumn; userId: AnyPgColumn }
): ForeignKeyBuilder {
  return foreignKey({ name, columns, foreignColumns: [parent.id, parent.userId] }).onDelete('cascade');
}
