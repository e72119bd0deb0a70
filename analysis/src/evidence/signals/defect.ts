import type { Signal } from '../../types/evidence.ts';
import type { Deal } from '../deal.ts';
import { amountIn } from '../facts/figures.ts';
import { readDefect } from '../faults.ts';
import { isMessage, quoteClause, quoteSentence, type Statement } from '../parsing/statement.ts';
import { admissionRule } from './rule.ts';

const GRAVITY = ['cosmetic', 'minor', 'major', 'dead'];
/** A clause shorter than this ("cassé") needs its sentence to be understood. */
const CLEAR_CLAUSE_WORDS = 3;
const MOST_DEFECTS = 8;

const gravityOf = ({ variant }: Signal): number => GRAVITY.indexOf(variant);

function repairCostIn(statements: Statement[]): number | undefined {
  return statements
    .filter(({ clause, before }) => clause.says('repairCost') || (before.says('repairCost') && !before.says('amount')))
    .map(amountIn)
    .find(Boolean);
}

export const defect = admissionRule<'defect'>((statement, deal) => {
  const variant = readDefect(statement, deal);
  return variant && { variant, firm: true };
});

/** The gravest defects, each with its repair cost and whether the ad left it out. */
export function describeDefects(found: Map<Statement, Signal>, { statements }: Deal): Signal[] {
  const defects = statements.flatMap((statement, index): Signal[] => {
    const signal = found.get(statement);
    if (!signal) return [];
    const quoted = statement.tokens.length < CLEAR_CLAUSE_WORDS && isMessage(statement) ? quoteSentence(statement) : quoteClause(statement);
    return [{ ...signal, repairCostCents: repairCostIn(statements.slice(index, index + 4)), ...quoted }];
  });
  // Talk of a fault no graver than those in the ad is taken for more detail on them.
  const disclosed = defects.reduce((worst, signal) => (signal.source.kind === 'ad' ? Math.max(worst, gravityOf(signal)) : worst), -1);
  const isOmitted = (signal: Signal): boolean => disclosed < 0 || gravityOf(signal) > Math.max(disclosed, GRAVITY.indexOf('minor'));
  return defects
    .map(signal => ({ ...signal, omittedByAd: isOmitted(signal) }))
    .sort((a, b) => gravityOf(b) - gravityOf(a))
    .slice(0, MOST_DEFECTS);
}
