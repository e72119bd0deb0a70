import type { Tx } from './Database.ts';

/** For a query that most requests run: each connection builds its SQL once, and PostgreSQL keeps its plan. */
export function prepared<Query>(name: string, build: (tx: Tx) => { prepare(name: string): Query }): (tx: Tx) => Query {
  const queries = new WeakMap<Tx, Query>();
  return tx => {
    const query = queries.get(tx) ?? build(tx).prepare(name);
    queries.set(tx, query);
    return query;
  };
}
