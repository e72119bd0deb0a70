import type { Signal } from '../../types/evidence.ts';
import type { Deal } from '../deal.ts';
import { isAboutTheItem, withoutDeniedFigures } from '../facts/gatherFacts.ts';
import { isMessage, quoteClause, type Statement, wordingOf } from '../parsing/statement.ts';
import { contradiction } from './contradiction.ts';

interface Measure {
  pattern: RegExp;
  conflicts: (advertised: number, stated: number) => boolean;
}

const differs: Measure['conflicts'] = (advertised, stated) =>
  Math.abs(stated / advertised - 1) > 0.08 && stated < advertised * 2 && stated > advertised / 3;
const isFarMore: Measure['conflicts'] = (advertised, stated) => stated > advertised * 1.4 + 30;

/** Figures that no other stage needs, and that matter only when a message belies the ad. */
const MEASURES: Measure[] = [
  { pattern: /\b(\d{2}(?:\.\d)?) (?:pouces|inch)/, conflicts: differs },
  { pattern: /\b(\d{1,2}) (?:kg|kilos)\b/, conflicts: differs },
  { pattern: /\b(\d{2,3}) (?:ch|chevaux|hp|bhp)\b/, conflicts: differs },
  { pattern: /\b(\d{3}) wh\b/, conflicts: differs },
  { pattern: /\b(\d{1,2}) (?:couverts|carats)\b/, conflicts: differs },
  {
    pattern: /\b(\d{3,6}) (?:declenchements|clics|(?:shutter )?actuations)|shutter count (?:is |of |: )?(\d{3,6})\b/,
    conflicts: isFarMore,
  },
  { pattern: /\b(\d{2,5}) (?:heures|hours)\b/, conflicts: isFarMore },
];

export function measureConflicts({ statements }: Deal): Signal[] {
  const figures = statements.filter(statement => statement.clause.says('number') && !statement.isEcho && isAboutTheItem(statement));
  if (!figures.some(isMessage)) return [];
  return MEASURES.flatMap(({ pattern, conflicts }) => {
    const readings = figures.flatMap((statement): { statement: Statement; value: number }[] => {
      const value = Number(
        pattern
          .exec(wordingOf(withoutDeniedFigures(statement)))
          ?.slice(1)
          .find(Boolean)
      );
      return value ? [{ statement, value }] : [];
    });
    const [advertised] = readings;
    if (!advertised || isMessage(advertised.statement)) return [];
    const inAd = new Set(readings.filter(({ statement }) => !isMessage(statement)).map(({ value }) => value));
    const later = readings.find(({ value }) => !inAd.has(value) && conflicts(advertised.value, value));
    return later ? contradiction('other', quoteClause(advertised.statement), quoteClause(later.statement)) : [];
  });
}
