import type { Evidence, RemarkCode, Signal, SignalCode } from '../types/evidence.ts';
import type { Deal } from './deal.ts';
import { claimsNoDamage, readFault } from './faults.ts';
import { quoteClause, type Statement } from './parsing/statement.ts';

interface RemarkRule {
  holds: (statement: Statement) => boolean;
  /** A signal that makes the remark worthless. */
  voidedBy?: SignalCode;
}

const RULES: Record<RemarkCode, RemarkRule> = {
  offers_test: {
    holds: ({ clause, sentence, isEcho }) => clause.says('trial') && (isEcho || sentence.says('invitation')) && !clause.says('untested'),
    voidedBy: 'refuses_verification',
  },
  no_damage: { holds: claimsNoDamage, voidedBy: 'defect' },
  light_wear: { holds: statement => readFault(statement) === 'light_wear' },
  past_repair: { holds: statement => readFault(statement) === 'repaired' },
  first_owner: { holds: ({ clause }) => clause.says('firstOwner'), voidedBy: 'contradiction' },
  firm_price: { holds: ({ clause }) => clause.says('firmPrice') || clause.denies('negotiable') },
  negotiable: { holds: ({ clause }) => clause.says('negotiable') && !clause.says('firmPrice') },
  pickup_only: { holds: ({ clause, turn }) => clause.says('pickupOnly') && !turn.says('shipping') },
  delivery_only: { holds: ({ clause, turn }) => clause.says('deliveryOnly') && !turn.says('inPerson') },
};

export function gatherRemarks({ statements }: Deal, signals: Signal[]): Evidence['remarks'] {
  const remarks = Object.entries(RULES).flatMap(([remark, { holds, voidedBy }]) => {
    const statement = signals.some(({ code }) => code === voidedBy) ? undefined : statements.find(holds);
    return statement ? [[remark, quoteClause(statement)]] : [];
  });
  return Object.fromEntries(remarks);
}
