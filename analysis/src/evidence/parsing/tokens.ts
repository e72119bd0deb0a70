import type { Concept } from '../../knowledge/language/lexicon.ts';

/** A word in standard spelling, and the place in the text of what the seller typed. */
export interface Token {
  word: string;
  /** `#` for a number; `<link>`, `<email>` or `<phone>` for those. */
  stem: string;
  /** The word as the lexicon writes it to ask for this very spelling. */
  exact: string;
  isFiller: boolean;
  isNegative: boolean;
  start: number;
  end: number;
}

/** A concept said by the tokens of a clause from `from` up to, but not including, `to`. */
export interface Match {
  concept: Concept;
  from: number;
  to: number;
}

export const covers = (outer: Match, inner: Match): boolean => outer.from <= inner.from && inner.to <= outer.to;
