import type { SignalCode } from '../../types/evidence.ts';
import type { Deal } from '../deal.ts';
import { isAssertion, type Statement } from '../parsing/statement.ts';
import type { Reading } from '../signals/rule.ts';
import { codesOf, SIGNAL_RULES } from '../signals/signalRules.ts';
import { STANCE_RULES, topicsOf } from '../topics/stanceRules.ts';
import type { Label } from './labels.ts';

/** The labels that the rules give to one statement. A signal's vote carries its details. */
export type Votes = Map<Label, Reading<SignalCode> | null>;

export function castVotes(deal: Deal): (statement: Statement) => Votes {
  const readings = codesOf(deal).map(code => ({ code, byStatement: SIGNAL_RULES[code](deal) }));
  const topics = topicsOf(deal);
  return statement => {
    const votes: Votes = new Map();
    for (const { code, byStatement } of readings) {
      const reading = byStatement.get(statement);
      if (reading) votes.set(code, reading);
    }
    for (const topic of isAssertion(statement) ? topics : []) {
      const stance = STANCE_RULES[topic](statement, deal);
      if (stance) votes.set(`${topic}=${stance}`, null);
    }
    return votes;
  };
}
