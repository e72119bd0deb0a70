import { parseAmount } from '@analyser/contract/rules/amounts';
import { WISHES } from '../knowledge/advice/wishes.ts';
import { fold } from '../text/fold.ts';
import type { Evidence } from '../types/evidence.ts';
import type { BuyerNote } from '../types/situation.ts';

const NUMBER = /(\d{1,3}(?:[ .,]\d{3})+|\d+(?:[.,]\d{1,2})?)(?!\d) ?(k(?![a-z]))? ?(€|euros?\b|eur\b|e\b|balles\b)?/g;
const CEILING_BEFORE =
  /(?:budget|\bmax(?:i|imum)?\b|pas (?:\w+ ){0,2}plus de|depasser|jusqu.?a|moins de|plafond|up to|more than|at most|under|\bj.?ai(?: que)?|can (?:only )?(?:spend|pay|afford))[^\d.;]{0,20}$/;
const CEILING_AFTER = /^ ?(?:(?:grand |au )?max|de budget|budget|tops|at most|pas plus)/;
const OTHER_UNIT =
  /^ ?(?:%|(?:kms?|kilom\w*|miles|cm|mm|m|kg|go|gb|to|ans?|years?|mois|jours?|days?|pouces|cycles|ch|cv|db|proprietaires?|owners?)\b)/;

function budgetIn(note: string): number | null {
  for (const match of note.matchAll(NUMBER)) {
    const [whole, digits = '', thousands, currency] = match;
    const before = note.slice(0, match.index);
    const after = note.slice(match.index + whole.length);
    const isCeiling = CEILING_BEFORE.test(before) || CEILING_AFTER.test(after);
    const isMoney = currency !== undefined || /€ ?$/.test(before) || (/(?:budget|\bmax)\D{0,20}$/.test(before) && !OTHER_UNIT.test(after));
    const cents = isCeiling && isMoney ? parseAmount(digits) : null;
    if (cents) return thousands ? cents * 1000 : cents;
  }
  return null;
}

/** The note is the buyer's own words: it sets a budget and raises questions, and is never evidence about the item. */
export function readNote(note: string | null, sellerWords: string, topics: Evidence['topics']): BuyerNote | null {
  const text = note?.replace(/\s+/g, ' ').trim();
  if (!text) return null;
  const folded = fold(text);
  const wishes = WISHES.filter(wish => wish.pattern.test(folded)).map(wish => ({
    ...wish,
    answered: wish.topic ? wish.topic in topics : (wish.answeredBy?.test(sellerWords) ?? false),
  }));
  return { text, budgetCents: budgetIn(folded), wishes };
}
