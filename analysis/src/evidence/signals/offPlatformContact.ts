import { isMessage, type Statement } from '../parsing/statement.ts';
import { demandRule } from './rule.ts';

function movesToApp(statement: Statement): boolean {
  const { clause, sentence } = statement;
  const isInvited = isMessage(statement) || clause.says('contact', 'only') || sentence.says('phoneNumber', 'leavesSite');
  return clause.says('messagingApp') && isInvited && (clause.says('contact') || !sentence.says('feature', 'works'));
}

function movesToMailOrText(statement: Statement): boolean {
  const { clause, sentence, turn } = statement;
  const isPaymentAddress = sentence.says('paypal', 'instantApp', 'friendsAndFamily');
  if (clause.says('emailAddress')) return !isPaymentAddress;
  if (!clause.says('mailOrText', 'phoneNumber') || clause.says('feature')) return false;
  if (turn.says('leavesSite') && sentence.says('contact', 'phoneNumber')) return true;
  if (isPaymentAddress || !clause.says('mailOrText') || sentence.says('secretCode') || clause.says('invoice', 'willReceive')) return false;
  // "Contact par mail ou SMS" in an ad is a habit of honest sellers.
  return isMessage(statement)
    ? sentence.says('contact', 'phoneNumber')
    : clause.says('only', 'yourAddress') && clause.says('contact', 'phoneNumber');
}

export const offPlatformContact = demandRule<'off_platform_contact'>(statement => {
  const { sentence, turn } = statement;
  if (!movesToApp(statement) && !movesToMailOrText(statement)) return null;
  const isInsistent = turn.says('leavesSite', 'bypass') || sentence.says('only');
  return turn.says('rendezvous') && !turn.says('leavesSite', 'bypass')
    ? null
    : { variant: 'other', firm: isInsistent || isMessage(statement) };
});
