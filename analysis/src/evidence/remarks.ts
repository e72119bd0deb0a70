import type { Evidence, RemarkCode, Signal, SignalCode } from '../types/evidence.ts';
import type { Deal } from './deal.ts';
import { claimsNoDamage, readFault } from './faults.ts';
import { quoteClause, type Statement } from './parsing/statement.ts';

interface RemarkRule {
  holds: (statement: Statement, deal: Deal) => boolean;
  /** A signal that makes the remark worthless. */
  voidedBy?: SignalCode;
}

const RULES: Record<RemarkCode, RemarkRule> = {
  offers_test: {
    holds: ({ clause, sentence, isEcho }) => clause.says('trial') && (isEcho || sentence.says('invitation')) && !clause.says('untested'),
    voidedBy: 'refuses_verification',
  },
  no_damage: { holds: claimsNoDamage, voidedBy: 'defect' },
  light_wear: { holds: (statement, deal) => readFault(statement, deal) === 'light_wear' },
  past_repair: { holds: (statement, deal) => readFault(statement, deal) === 'repaired' },
  first_owner: { holds: ({ clause }) => clause.says('firstOwner'), voidedBy: 'contradiction' },
  firm_price: { holds: ({ clause }) => clause.says('firmPrice') || clause.denies('negotiable') },
  negotiable: { holds: ({ clause }) => clause.says('negotiable') && !clause.says('firmPrice') },
  pickup_only: { holds: ({ clause, turn }) => clause.says('pickupOnly') && !turn.says('shipping') },
  delivery_only: { holds: ({ clause, turn }) => clause.says('deliveryOnly') && !turn.says('inPerson') },
};

export function gatherRemarks(deal: Deal, signals: Signal[]): Evidence['remarks'] {
  const remarks = Object.entries(RULES).flatMap(([remark, { holds, voidedBy }]) => {
    const statement = signals.some(({ code }) => code === voidedBy) ? undefined : deal.statements.find(said => holds(said, deal));
    return statement ? [[remark, quoteClause(statement)]] : [];
  });
  return Object.fromEntries(remarks);
}
