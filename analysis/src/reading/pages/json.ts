import { LIMITS } from '@analyser/contract/rules/limits';
import { toCents } from '@analyser/contract/rules/money';
import { storableText } from '@analyser/contract/schemas/scalars';

// The sites change their data without notice. Each field is read on its own, so one that moves costs that field and not the ad.

export type JsonObject = Record<string, unknown>;

const isContainer = (value: unknown): value is JsonObject => typeof value === 'object' && value !== null;

export function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return null;
  }
}

/** Every object inside a value, outermost first. */
export function objectsIn(root: unknown): JsonObject[] {
  const containers = isContainer(root) ? [root] : [];
  for (const container of containers) {
    for (const child of Object.values(container)) if (isContainer(child)) containers.push(child);
  }
  return containers.filter(container => !Array.isArray(container));
}

/** The value at a dotted path. */
export const at = (root: unknown, path: string): unknown =>
  path.split('.').reduce((value, key) => (isContainer(value) ? value[key] : undefined), root);

export function textAt(root: unknown, path: string): string | null {
  const value = at(root, path);
  return typeof value === 'string' || typeof value === 'number' ? storableText(String(value)).normalize().trim() || null : null;
}

export function numberAt(root: unknown, path: string): number | null {
  const value = Number(textAt(root, path) ?? NaN);
  return value >= 0 && value <= LIMITS.priceCents ? value : null;
}

export function integerAt(root: unknown, path: string): number | null {
  const value = numberAt(root, path);
  return Number.isInteger(value) ? value : null;
}

/** An amount in major units, bare or as `{amount}`. */
export function centsAt(root: unknown, path: string): number | null {
  const amount = numberAt(root, path) ?? numberAt(root, `${path}.amount`);
  return amount !== null && toCents(amount) <= LIMITS.priceCents ? toCents(amount) : null;
}

export const currencyAt = (root: unknown, path: string): string | null => textAt(root, path)?.match(/^[A-Z]{3}$/)?.[0] ?? null;

export function listAt(root: unknown, path: string): unknown[] | null {
  const value = at(root, path);
  return Array.isArray(value) ? value : null;
}

/** The first value found, trying each path in turn on all the objects. */
export function firstAt<Value>(read: (root: unknown, path: string) => Value | null, roots: unknown[], ...paths: string[]): Value | null {
  return paths.flatMap(path => roots.map(root => read(root, path))).find(value => value !== null) ?? null;
}

/** Attributes from the pairs that have both a label and a value. */
export const attributesFrom = (pairs: (string | null | undefined)[][]): Record<string, string> =>
  Object.fromEntries(pairs.flatMap(([label, value]) => (label && value ? [[label, value]] : [])));
