import { sql, type SQL } from 'drizzle-orm';
import type { Tx } from './Database.ts';

const BATCH_ROWS = 200;

/** These describe an installation or the last few minutes, and each database keeps its own. */
const NOT_COPIED = new Set(['server_state', 'rate_counters', 'challenges']);

async function valuesOf(tx: Tx, query: SQL): Promise<string[]> {
  const { rows } = await tx.execute(query);
  return (rows as { value: string }[]).map(row => row.value);
}

/** From the catalogue, so that a table added later cannot be forgotten. */
const TABLES_PARENTS_FIRST = sql`
  with recursive descent (id, depth) as (
    select oid, 0 from pg_class where relkind = 'r' and relnamespace = 'public'::regnamespace
    union
    select conrelid, depth + 1 from descent join pg_constraint on confrelid = id and conrelid <> id
  )
  select relname as value from descent join pg_class on oid = id group by relname order by max(depth)`;

const columnsOf = (tx: Tx, table: string, condition: SQL): Promise<string[]> =>
  valuesOf(
    tx,
    sql`select column_name as value from information_schema.columns where table_schema = 'public' and table_name = ${table} and ${condition}`
  );

/** Rows travel as JSON text that only the two databases parse, so no driver rounds a number or a date. */
async function copyTable(source: Tx, target: Tx, name: string): Promise<void> {
  const table = sql.identifier(name);
  const written = await columnsOf(source, name, sql`is_generated = 'NEVER'`);
  const columns = sql.join(
    written.map(column => sql.identifier(column)),
    sql`, `
  );
  const nextBatch = (): Promise<string[]> => valuesOf(source, sql.raw(`fetch ${BATCH_ROWS} from copied`));

  await source.execute(sql`declare copied cursor for select to_jsonb(${table})::text as value from ${table}`);
  // The ledger's trigger would add each entry to a balance that already counts it.
  await target.execute(sql`alter table ${table} disable trigger user`);
  for (let rows = await nextBatch(); rows.length; rows = await nextBatch()) {
    const batch = sql`jsonb_populate_recordset(null::${table}, ${`[${rows.join()}]`}::text::jsonb)`;
    await target.execute(sql`insert into ${table} (${columns}) select ${columns} from ${batch}`);
  }
  await target.execute(sql`alter table ${table} enable trigger user`);
  await source.execute(sql`close copied`);

  for (const counter of await columnsOf(source, name, sql`is_identity = 'YES'`)) {
    await target.execute(sql`select setval(pg_get_serial_sequence(${name}, ${counter}), max(${sql.identifier(counter)})) from ${table}`);
  }
}

/** Copies all the data between two databases that have had the same migrations. */
export async function copyRows(source: Tx, target: Tx): Promise<void> {
  for (const table of await valuesOf(source, TABLES_PARENTS_FIRST)) {
    if (!NOT_COPIED.has(table)) await copyTable(source, target, table);
  }
}
