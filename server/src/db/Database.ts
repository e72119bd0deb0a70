import type { PgDatabase, PgQueryResultHKT } from 'drizzle-orm/pg-core';
import pg from 'pg';
import type { ConstructorOptions } from 'pg-boss';
import type { Schema } from './schema.ts';
import { RESTRICTED_ROLE } from './tables/columns.ts';

/** What both drivers return for raw SQL. */
interface RawResult extends PgQueryResultHKT {
  type: { rows: unknown[] };
}

export type Tx = PgDatabase<RawResult, Schema>;
export type Work<Result> = (tx: Tx) => Promise<Result>;

/** Never call one of these from inside another's work: the embedded engine has one connection, and would wait for ever. */
export interface Database {
  /** A transaction in which the database shows and accepts only this user's rows. */
  asUser<Result>(userId: string, work: Work<Result>): Promise<Result>;
  /** A transaction that sees every row: for sign-in, receipts and upkeep. */
  asSystem<Result>(work: Work<Result>): Promise<Result>;
  /** As `asSystem`, for a lone statement, which spares the round trips of a transaction. */
  systemStatement<Result>(work: Work<Result>): Promise<Result>;
}

export interface DatabaseEngine extends Database {
  readonly queueConnection: ConstructorOptions;
  /** Runs set-up in one process at a time. */
  exclusively(setUp: () => Promise<void>): Promise<void>;
  /** Reclaims space, where the engine does not do so by itself. */
  vacuum(): Promise<void>;
  /** Rewrites the engine's files without their deleted bytes, where those files are ours. */
  compact(): Promise<void>;
  close(): Promise<void>;
}

/** Literals rather than parameters, so that it can share a round trip with `begin`. */
export const restrictTo = (userId: string): string =>
  `select set_config('role', '${RESTRICTED_ROLE}', true), set_config('app.user_id', ${pg.escapeLiteral(userId)}, true)`;
