import { toKey } from '../lines.ts';

const MONTHS = [/^jan/, /^fe[vb]/, /^mar/, /^a[vp]r/, /^ma[iy]/, /^jui?n/, /^jui?l/, /^a(?:ou|ug)/, /^sep/, /^oct/, /^nov/, /^dec/];

const SPELLINGS = [
  /\b(?<year>\d{4})-(?<month>\d{2})-(?<day>\d{2})\b/,
  /\b(?<day>\d{1,2})[/.-](?<month>\d{1,2})[/.-](?<year>\d{4}|\d{2})\b(?![/.-]\d)/,
  /\b(?<day>\d{1,2})(?:er|st|nd|rd|th)? (?<month>[a-z]{3,9})\.? (?<year>\d{4})\b/,
  /\b(?<month>[a-z]{3,9})\.? (?<day>\d{1,2}),? (?<year>\d{4})\b/,
];

function toIsoDate({ day = '', month = '', year = '' }: Record<string, string>): string | null {
  const monthIndex = /\d/.test(month) ? Number(month) - 1 : MONTHS.findIndex(name => name.test(month));
  const date = new Date(Date.UTC(Number(year.padStart(4, '20')), monthIndex, Number(day)));
  const iso = date.toISOString().slice(0, 10);
  return date.getUTCMonth() === monthIndex && /^(?:19|20)/.test(iso) ? iso : null;
}

/** A date of the text, as an ISO date. The documents are French, so the day comes before the month. */
export function findDate(text: string): string | null {
  const key = toKey(text);
  const spelt = SPELLINGS.map(spelling => spelling.exec(key)?.groups);
  return spelt.map(parts => parts && toIsoDate(parts)).find(Boolean) ?? null;
}
