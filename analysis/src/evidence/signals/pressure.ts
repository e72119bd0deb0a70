import { UNPROTECTED_MEANS } from '../../knowledge/language/lexicon.ts';
import { isMessage, type Statement } from '../parsing/statement.ts';
import { demandRule } from './rule.ts';

const COMMITMENTS = ['pay', 'decide', 'deposit', ...UNPROTECTED_MEANS] as const;

function setsDeadline(statement: Statement): boolean {
  const { clause, sentence, turn, mood } = statement;
  if (!clause.says('atOnce', 'deadline') || statement.isEcho) return false;
  if (turn.says('rivals', 'ultimatum')) return sentence.names(...COMMITMENTS, 'ultimatum');
  // "If you pay today I post tomorrow" and "paiement rapide" promise speed and demand none.
  const isOrder = mood !== 'condition' && !sentence.says('shipping', 'inPerson', 'optional') && !clause.says('sellersOwn');
  return isOrder && (clause.says('orderToPay') || (isMessage(statement) && clause.says('deadline') && clause.says(...COMMITMENTS)));
}

function threatensLoss(statement: Statement): boolean {
  const { clause, turn } = statement;
  return (
    clause.says('ultimatum') &&
    turn.names(...COMMITMENTS, 'linkAction', 'request') &&
    (turn.says('atOnce', 'deadline') || turn.says('rivals')) &&
    isMessage(statement)
  );
}

export const pressure = demandRule<'pressure'>(statement => {
  if (statement.turn.says('noRush')) return null;
  if (setsDeadline(statement) || threatensLoss(statement)) return { variant: 'other', firm: true };
  return statement.clause.says('hurry') ? { variant: 'other', firm: isMessage(statement) } : null;
});
