import { LIMITS } from '@analyser/contract/rules/limits';
import { fold } from '../text/fold.ts';

/** A trimmed, non-empty line and its place in the source. */
export interface Line {
  text: string;
  /** What patterns are matched against: see `toKey`. */
  key: string;
  start: number;
  end: number;
}

// Sites and chat exports pad their text with direction marks and zero-width characters.
const INVISIBLE = /[\u200B\u200C\u200E\u200F\u202A-\u202E\u2060-\u2069\uFFFC]/g;

/** Folded, with single spaces. */
export const toKey = (text: string): string => fold(text.replace(INVISIBLE, ' ')).replace(/\s+/g, ' ').trim();

export function splitLines(source: string): Line[] {
  return Array.from(source.replace(INVISIBLE, ' ').matchAll(/\S.*/g), ({ 0: run, index: start }) => {
    const end = start + run.trimEnd().length;
    const text = source.slice(start, end);
    return { text, key: toKey(text), start, end };
  });
}

export const countWords = (text: string): number => text.match(/[\p{L}\d]+/gu)?.length ?? 0;

const anyOf = (patterns: RegExp[]): string => `(?:${patterns.map(({ source }) => source).join('|')})`;

/** Matches a key that is wholly one of the patterns. */
export const wholly = (...patterns: RegExp[]): RegExp => new RegExp(`^${anyOf(patterns)}$`);

/** Matches a key that opens with one of the patterns. */
export const opensWith = (...patterns: RegExp[]): RegExp => new RegExp(`^[^a-z\\d]{0,8}${anyOf(patterns)}(?![a-z])`);

/** Cut between two words where it is too long. */
export function fitTitle(title: string, maxChars: number = LIMITS.titleChars): string {
  if (title.length <= maxChars) return title;
  const lastSpace = title.lastIndexOf(' ', maxChars);
  return title.slice(0, lastSpace > 0 ? lastSpace : maxChars).replace(/[\uD800-\uDBFF]$/, '');
}
