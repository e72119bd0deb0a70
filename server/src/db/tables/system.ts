import { integer, pgTable, text } from 'drizzle-orm/pg-core';
import { instant, primaryId } from './columns.ts';

export const challenges = pgTable('challenges', {
  id: primaryId(),
  challenge: text().notNull(),
  expiresAt: instant().notNull(),
}).enableRLS();

export const rateCounters = pgTable('rate_counters', {
  key: text().primaryKey(),
  hits: integer().notNull(),
  expiresAt: instant().notNull(),
}).enableRLS();

/** The few values that every process must agree on, and that outlive a restart. */
export const serverState = pgTable('server_state', {
  name: text({ enum: ['installation_id', 'local_signing_key', 'orphans_erased_at', 'compacted_at'] }).primaryKey(),
  value: text().notNull(),
}).enableRLS();
