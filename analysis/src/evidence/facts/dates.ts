import { MONTHS, SMALL_NUMBERS } from '../../knowledge/language/numbers.ts';
import { type Statement, wordingOf } from '../parsing/statement.ts';

const NUMERIC = /\b(?:\d{1,2} \/ (\d{1,2}) \/ ((?:20)?\d{2})|(\d{1,2}) \/ (20\d{2}))\b/;
const YEAR = /(?:\b([a-z]+) )?\b(20[0-4]\d|19[5-9]\d)\b(?! (?:€|e\b|eur|km|w\b|watt|tr))/;
const AGO =
  /\by a (?:\w+ ){0,2}?(\w+) (an|mois|semaine|jour)|\b(\w+) (year|month|week|day)s? ago|\b(?:date de|a) (?:plus de )?(\w+) (ans?\b|mois)/;
const DURATION = /\b(\w+) (an|mois|year|month)(?:nee)?s?\b/;
const LAST_YEAR = /\b(?:an dernier|annee derniere|an passe|last year)\b/;
const MONTHS_IN: Record<string, number> = {
  an: 12,
  ans: 12,
  year: 12,
  mois: 1,
  month: 1,
  semaine: 0.25,
  week: 0.25,
  jour: 0.03,
  day: 0.03,
};
const MONTH_MS = 30.44 * 24 * 3600 * 1000;
const MID_YEAR = 7;
const OLDEST_MONTHS = 1200;

export const monthsBetween = (earlier: string, later: string): number => (Date.parse(later) - Date.parse(earlier)) / MONTH_MS;

const monthsBefore = (day: string, months: number): string => new Date(Date.parse(day) - months * MONTH_MS).toISOString().slice(0, 10);

function firstOf(year: string, month: number): string | undefined {
  return month >= 1 && month <= 12 ? `${year.padStart(4, '20')}-${String(month).padStart(2, '0')}-01` : undefined;
}

function relativeDate(wording: string, asOf: string, span: RegExp): string | undefined {
  if (LAST_YEAR.test(wording)) return monthsBefore(asOf, 12);
  const [count = '', unit = ''] = span.exec(wording)?.slice(1).filter(Boolean) ?? [];
  const months = (SMALL_NUMBERS.get(count) ?? Number(count)) * (MONTHS_IN[unit] ?? NaN);
  return months < OLDEST_MONTHS ? monthsBefore(asOf, months) : undefined;
}

/** The date in a clause, to the month. A bare year counts from its middle, or from today while that is still to come. */
export function dateIn(statement: Statement, asOf: string): string | undefined {
  const wording = wordingOf(statement);
  const [month, numericYear] = NUMERIC.exec(wording)?.slice(1).filter(Boolean) ?? [];
  if (numericYear) return firstOf(numericYear, Number(month));
  const [, monthName = '', year] = YEAR.exec(wording) ?? [];
  if (!year) return relativeDate(wording, asOf, statement.clause.says('ownedFor') ? DURATION : AGO);
  const usualMonth = asOf.startsWith(year) ? Math.min(MID_YEAR, Number(asOf.slice(5, 7))) : MID_YEAR;
  return firstOf(year, MONTHS.get(monthName) ?? usualMonth);
}
