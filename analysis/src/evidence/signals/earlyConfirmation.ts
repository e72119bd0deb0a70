import { isMessage } from '../parsing/statement.ts';
import { demandRule } from './rule.ts';

/** Confirming receipt releases the money and ends the buyer's cover. */
export const earlyConfirmation = demandRule<'early_confirmation'>(statement => {
  const { clause, sentence } = statement;
  const isEarly = sentence.says('beforeArrival', 'atOnce') && !sentence.says('inPerson', 'onArrival');
  return isMessage(statement) && clause.says('confirmReceipt') && isEarly ? { variant: 'other', firm: true } : null;
});
