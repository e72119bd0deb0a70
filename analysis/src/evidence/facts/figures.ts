import type { AdFields } from '../../types/ad.ts';
import { type Statement, wordingOf } from '../parsing/statement.ts';

const EUROS = /(\d[\d.]*) (?:€|e|eur|euros?|balles)(?: |$)|€ (\d[\d.]*)/;
const PERCENT = /\b(\d{2,3})(?:\.\d+)? (?:%|pour ?cent|percent)/;
const BARE_PERCENT = /(?:^|(?:batterie|est|is) (?:a|at) |batterie |affiche |indique |says |shows )(\d{2,3})(?:$| en | actually)/;
const LOWEST_HEALTH_PERCENT = 40;

/** The first sum of euros in a clause, in cents. */
export function amountIn(statement: Statement): number | undefined {
  const [, before, after] = EUROS.exec(wordingOf(statement)) ?? [];
  return Math.round(Number(before ?? after) * 100) || undefined;
}

/** A sum far below the asked price, which a seller who names a way to send it wants in advance. */
export function isPartOfPrice(statement: Statement, { askedPriceCents }: AdFields): boolean {
  return (amountIn(statement) ?? Infinity) <= (askedPriceCents ?? 0) / 2;
}

export function batteryPercentIn(statement: Statement): number | undefined {
  const { clause, before, asked, tokens } = statement;
  const isImplied = (asked.names('battery') || (before.names('battery') && tokens.length <= 4)) && !clause.names('works', 'genuine');
  if (!clause.names('number') || !(clause.names('battery') || isImplied) || clause.names('chargeLevel')) return undefined;
  const percent = Number((PERCENT.exec(wordingOf(statement)) ?? BARE_PERCENT.exec(wordingOf(statement)))?.[1]);
  return percent >= LOWEST_HEALTH_PERCENT && percent <= 100 ? percent : undefined;
}
