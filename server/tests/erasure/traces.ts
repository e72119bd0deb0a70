import { readdirSync, readFileSync } from 'node:fs';
import { join, relative } from 'node:path';
import { keysIn } from '../support/mediaStoreRules.ts';

/** From the catalogue, so that a table added later is searched too. */
export async function tablesHolding(server, needle) {
  const tables = await server.query`select format('%I.%I', schemaname, tablename) as name from pg_tables
    where schemaname not in ('pg_catalog', 'information_schema') order by 1`;
  const search = tables.map(({ name }) => `(select '${name}' as name from ${name} row where row::text ilike '%${needle}%' limit 1)`);
  const { rows } = await server.backend.database.systemStatement(tx => tx.execute(search.join(' union all ')));
  return rows.map(row => row.name);
}

/** Images are re-encoded, so each is read rather than compared. */
async function imagesHolding(server, needle) {
  const { media, imageReader } = server.backend.gateways;
  const keys = [];
  for (const key of await keysIn(media)) {
    const jpeg = await media.get(key);
    if (jpeg && (key + JSON.stringify(await imageReader.read(jpeg))).includes(needle)) keys.push(key);
  }
  return keys;
}

export const NO_TRACE = { tables: [], images: [], logs: [] };

export async function tracesOf(server, needle) {
  return {
    tables: await tablesHolding(server, needle),
    images: await imagesHolding(server, needle),
    logs: server.logs.filter(line => line.includes(needle)),
  };
}

/** Synchronous, so that an embedded database in this process cannot move bytes meanwhile. */
export function filesHolding(folder, needle) {
  return readdirSync(folder, { recursive: true, withFileTypes: true })
    .filter(entry => entry.isFile())
    .map(entry => join(entry.parentPath, entry.name))
    .filter(path => readFileSync(path).includes(needle))
    .map(path => relative(folder, path));
}
