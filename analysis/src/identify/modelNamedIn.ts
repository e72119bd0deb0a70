import type { NamedModel } from '../types/identity.ts';
import { findItem } from './goods/findItem.ts';
import { scan } from './goods/scan.ts';
import { wordsOf } from './goods/words.ts';

const LONGEST_TEXT = 400;

/** The first precise model that a sentence or an invoice line names. */
export function modelNamedIn(text: string): NamedModel | null {
  const model = findItem({ ...scan(wordsOf(text.slice(0, LONGEST_TEXT))), kinds: [] }, [])?.model;
  return model && !model.broad ? { modelId: model.id, kindId: model.kind.id } : null;
}
