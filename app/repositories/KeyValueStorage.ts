import type { z } from 'zod';

export interface KeyValueStorage {
  get(key: string): Promise<string | null>;
  /** Writes all of the entries or none. */
  set(entries: [key: string, value: string][]): Promise<void>;
  remove(keys: string[]): Promise<void>;
  keys(): Promise<readonly string[]>;
}

/** Null for a value that is missing, damaged or of an older shape. */
export async function readChecked<Value>(storage: KeyValueStorage, key: string, schema: z.ZodType<Value>): Promise<Value | null> {
  try {
    const json = await storage.get(key);
    return json === null ? null : schema.parse(JSON.parse(json));
  } catch {
    return null;
  }
}

export async function removeWhere(storage: KeyValueStorage, matches: (key: string) => boolean): Promise<void> {
  const keys = (await storage.keys()).filter(matches);
  if (keys.length > 0) await storage.remove(keys);
}
