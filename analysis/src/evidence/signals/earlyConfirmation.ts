import { isMessage, type Statement } from '../parsing/statement.ts';
import { demandRule } from './rule.ts';

/** A bare "validez" is about receipt when the talk is of the parcel or of the seller's money. */
function asksToConfirm({ clause, sentence, turn, asked }: Statement): boolean {
  if (clause.says('confirmReceipt')) return true;
  const isImplied = turn.names('shipping', 'toReceive', 'needsMoney') || asked.names('shipping', 'confirms', 'hasArrived');
  return clause.says('confirms') && isImplied && turn.says('beforeArrival', 'needsMoney') && !sentence.names('orderDetail', 'webAddress');
}

/** Order tells the trap ("validez, j'envoie demain") from the usual steps ("j'envoie demain, vous validez"). */
function isTooSoon({ clause, after, sentence, turn, asked }: Statement): boolean {
  if (sentence.says('inPerson', 'onArrival') || asked.says('hasArrived')) return false;
  if (clause.says('atOnce', 'beforehand', 'willShip', 'atDispatch') || after.says('willShip')) return true;
  return sentence.says('beforeArrival') || turn.says('needsMoney') || asked.says('atDispatch');
}

/** Confirming receipt releases the money and ends the buyer's cover. */
export const earlyConfirmation = demandRule<'early_confirmation'>(statement =>
  isMessage(statement) && asksToConfirm(statement) && isTooSoon(statement)
    ? { variant: 'other', firm: statement.clause.says('confirmReceipt') }
    : null
);
