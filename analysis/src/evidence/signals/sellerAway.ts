import { UNPROTECTED_MEANS } from '../../knowledge/language/lexicon.ts';
import { isMessage } from '../parsing/statement.ts';
import { admissionRule } from './rule.ts';

/** An absence alone is ordinary. It is a sign when something is offered in place of the meeting. */
export const sellerAway = admissionRule<'seller_away'>((statement, { seller, buyingMethod }) => {
  const { clause, turn } = statement;
  const speaksFromAfar =
    isMessage(statement) && clause.says('farPlace') && clause.says('firstPerson') && !clause.says('bought') && turn.says('intermediary');
  if (!clause.says('away', 'cannotMeet') && !speaksFromAfar) return null;
  const hasGoBetween = seller.says('intermediary');
  if (turn.says('comesBack') && !hasGoBetween) return null;

  const leavesSite = seller.says('bypass', 'deposit', 'fee', 'webAddress', ...UNPROTECTED_MEANS);
  const replacesPickup =
    buyingMethod === 'pickup' && isMessage(statement) && turn.says('shipping') && !seller.says('protectedPayment', 'inPerson');
  const shipsInstead = clause.says('away') && seller.says('shipping') && (replacesPickup || (leavesSite && !seller.says('inPerson')));
  return hasGoBetween || shipsInstead ? { variant: 'other', firm: true } : null;
});
