import { fold } from '../../text/fold.ts';

const TOKEN = /\d[.,]\d{1,2}(?!\d)|\d+|[a-z]+|\+/g;
const LONGEST_PHRASE = 5;

/** Runs of letters or of digits, so that "MT07", "MT-07" and "mt 07" agree. An engine size such as "1.5" stays whole. */
export function tokenise(text: string): string[] {
  return fold(text).match(TOKEN) ?? [];
}

export interface PhraseMatch<Value> {
  values: Value[];
  start: number;
  /** The index of the token after the phrase. */
  end: number;
}

const isDigit = (character = ''): boolean => character >= '0' && character <= '9';

/** Spacing is dropped ("T-Max" is "tmax"), except between numbers, which must not merge into another number. */
const extend = (key: string, token: string): string => (isDigit(key.at(-1)) && isDigit(token[0]) ? `${key} ${token}` : key + token);

/** Finds known phrases in a list of tokens, in a time that does not depend on how many it knows. */
export class PhraseIndex<Value> {
  private readonly values = new Map<string, Value[]>();

  constructor(entries: [value: Value, phrases: string[]][]) {
    for (const [value, phrases] of entries) {
      for (const phrase of phrases) {
        const key = tokenise(phrase).reduce(extend, '');
        this.values.set(key, [...(this.values.get(key) ?? []), value]);
      }
    }
  }

  /** Every match, leftmost first, then longest first. */
  findAll(tokens: string[]): PhraseMatch<Value>[] {
    const matches: PhraseMatch<Value>[] = [];
    for (let start = 0; start < tokens.length; start++) {
      let key = '';
      tokens.slice(start, start + LONGEST_PHRASE).forEach((token, offset) => {
        key = extend(key, token);
        const values = this.values.get(key);
        if (values) matches.push({ values, start, end: start + offset + 1 });
      });
    }
    return matches.sort((a, b) => a.start - b.start || b.end - a.end);
  }

  /** Matches that do not overlap: "GT Line" is not also "GT". */
  findLongest(tokens: string[]): PhraseMatch<Value>[] {
    const kept: PhraseMatch<Value>[] = [];
    for (const match of this.findAll(tokens)) {
      if (match.start >= (kept.at(-1)?.end ?? 0)) kept.push(match);
    }
    return kept;
  }
}
