import { parseAlias } from '../../knowledge/catalogue/aliases.ts';
import { MODELS } from '../../knowledge/catalogue/models.ts';
import { fold } from '../../text/fold.ts';
import type { Model } from '../../types/goods.ts';

interface Naming {
  model: Model;
  famous: boolean;
}

const LONGEST_NAME_WORDS = 5;
const BRAND_REACH = 80;

const squeeze = (key: string): string => key.replace(/[^a-z\d]/g, '');

function indexNames(): Map<string, Naming[]> {
  const index = new Map<string, Naming[]>();
  for (const model of MODELS) {
    for (const { spellings, qualifiers, famous } of model.aliases.map(parseAlias)) {
      const names = qualifiers.reduce((starts, endings) => starts.flatMap(start => endings.map(ending => start + ending)), spellings);
      for (const name of names.map(fold).map(squeeze)) index.set(name, [...(index.get(name) ?? []), { model, famous }]);
    }
  }
  return index;
}

/** Built on first use, since few ads need it. */
let namings: Map<string, Naming[]> | undefined;

/** The model of the catalogue whose whole name ends a folded text. It tells a model's number from a price. */
export function modelEnding(key: string): Model | undefined {
  const index = (namings ??= indexNames());
  const near = key.slice(-BRAND_REACH);
  const words = near.split(' ').slice(-LONGEST_NAME_WORDS);
  const isSaid = (alias: string): boolean => parseAlias(alias).spellings.some(spelling => near.includes(fold(spelling).trim()));
  return words
    .flatMap((_, from) => index.get(squeeze(words.slice(from).join(''))) ?? [])
    .find(({ model, famous }) => famous || model.brand.aliases.some(isSaid))?.model;
}
