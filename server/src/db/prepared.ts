import type { Tx } from './Database.ts';

/** For a query that most requests run: Drizzle builds its SQL once for each connection. Naming it is left to the engine. */
export function prepared<Query>(build: (tx: Tx) => { prepare(name: string): Query }): (tx: Tx) => Query {
  const queries = new WeakMap<Tx, Query>();
  return tx => {
    const query = queries.get(tx) ?? build(tx).prepare('');
    queries.set(tx, query);
    return query;
  };
}
