import { UNPROTECTED_MEANS } from '../../knowledge/language/lexicon.ts';
import type { SignalVariant } from '../../types/evidence.ts';
import type { Deal } from '../deal.ts';
import { isMessage, type Statement } from '../parsing/statement.ts';
import { demandRule } from './rule.ts';

function asksDeposit({ clause, sentence, turn }: Statement): boolean {
  const isOnSite =
    sentence.says('inPerson', 'trial') &&
    !sentence.says('beforeSeeing', 'beforehand', 'balance', 'toReserve', 'intermediary', ...UNPROTECTED_MEANS);
  const isAfterSeeing = clause.says('inPerson') && !clause.says('balance', 'beforeSeeing');
  const isPrecondition = clause.says('withoutDeposit') && sentence.denies('holding');
  return (clause.says('deposit') || isPrecondition) && !isOnSite && !isAfterSeeing && !turn.says('rental');
}

function asksFee(statement: Statement): boolean {
  const { clause, sentence, turn } = statement;
  if (!clause.says('fee') || sentence.says('inPerson')) return false;
  if (sentence.says('beforehand', 'beforeSeeing')) return true;
  return isMessage(statement) && !sentence.says('protectedPayment') && turn.says('pay', 'demand', ...UNPROTECTED_MEANS);
}

/** A deposit by another name: money, tied to holding the item or due before seeing it. */
function asksMoneyFirst(statement: Statement, { buyingMethod }: Deal): boolean {
  const { clause, sentence } = statement;
  const movesMoney = clause.says('pay', ...UNPROTECTED_MEANS);
  if (!(movesMoney || clause.says('amount')) || (sentence.denies('pay', 'deposit') && !movesMoney)) return false;
  if (
    (clause.says('protectedPayment', 'newPrice') && !clause.says(...UNPROTECTED_MEANS)) ||
    (clause.says('inPerson', 'cash') && !clause.says('balance'))
  )
    return false;
  if (sentence.says('balance') && clause.says('amount') && sentence.says('atOnce', 'beforehand', ...UNPROTECTED_MEANS)) return true;
  if (!movesMoney) return sentence.says('toReserve', 'beforeSeeing') && !sentence.says('priceAgreement');
  if (clause.says('beforeSeeing', 'toReserve')) return true;
  if (sentence.says('inPerson', 'protectedPayment')) return false;
  return (
    sentence.says('beforeSeeing', 'toReserve') ||
    (buyingMethod === 'pickup' && isMessage(statement) && clause.says('beforehand') && !sentence.says('trial'))
  );
}

function variantOf(statement: Statement, deal: Deal): SignalVariant<'advance_payment'> | null {
  if (statement.clause.says('payAgain') && isMessage(statement)) return 'pay_again';
  if (asksFee(statement)) return 'fee';
  return asksDeposit(statement) || asksMoneyFirst(statement, deal) ? 'deposit' : null;
}

export const advancePayment = demandRule<'advance_payment'>((statement, deal) => {
  const variant = statement.isEcho && statement.turn.denies('pay', 'deposit') ? null : variantOf(statement, deal);
  return variant && { variant, firm: !statement.clause.says('optional') && !deal.ad.professional };
});
