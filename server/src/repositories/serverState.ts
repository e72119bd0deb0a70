import { eq } from 'drizzle-orm';
import type { Tx } from '../db/Database.ts';
import { serverState } from '../db/tables/system.ts';
import { found } from './found.ts';

type StateName = typeof serverState.$inferSelect.name;

/** The stored value. The first process to ask sets it to `initial`. */
export async function stateOf(tx: Tx, name: StateName, initial: string): Promise<string> {
  const [state] = await tx
    .insert(serverState)
    .values({ name, value: initial })
    .onConflictDoUpdate({ target: serverState.name, set: { name } })
    .returning();
  return found(state).value;
}

export async function setState(tx: Tx, name: StateName, value: string): Promise<void> {
  await tx.update(serverState).set({ value }).where(eq(serverState.name, name));
}
