import { UNPROTECTED_MEANS } from '../../knowledge/language/lexicon.ts';
import type { Deal } from '../deal.ts';
import { isPartOfPrice } from '../facts/figures.ts';
import { isMessage, type Statement } from '../parsing/statement.ts';
import { demandRule, type Reading } from './rule.ts';

const VARIANTS = {
  friendsAndFamily: 'friends_and_family',
  prepaid: 'prepaid',
  crypto: 'crypto',
  moneyOrder: 'other',
  instantApp: 'instant_app',
  transfer: 'transfer',
  paypal: 'other',
} as const;

/** These words have other uses: a card that mined crypto, an evening among friends. */
function isAboutPaying({ clause, sentence, asked, passage }: Statement): boolean {
  if (passage.field === 'title' || clause.says('payout')) return false;
  if (clause.says('transfer', 'instantApp', 'paypal', 'moneyOrder')) return true;
  const isPaying = sentence.names('pay', 'deposit', 'paypal', 'transfer', 'cash', 'accepts') || asked.names('pay', 'paypal');
  return isPaying || (passage.field === 'message' && clause.says('prepaid'));
}

function isFaceToFace({ clause, sentence, turn, isEcho }: Statement): boolean {
  if (clause.says('deposit', 'beforeSeeing', 'toReserve') || turn.says('cannotMeet')) return false;
  if (clause.says('inPerson')) return !clause.says('shipping');
  return (isEcho ? turn : sentence).says('inPerson') && !sentence.says('deposit', 'beforeSeeing', 'toReserve', 'shipping', 'balance');
}

function isRemote(statement: Statement, { buyingMethod, seller, ad }: Deal): boolean {
  const { clause, sentence, turn } = statement;
  if (clause.says('friendsAndFamily', 'prepaid', 'crypto', 'moneyOrder')) return true;
  if (sentence.says('deposit', 'fee', 'beforeSeeing', 'beforehand', 'toReserve', 'shipping', 'bypass', 'payAgain')) return true;
  if (isMessage(statement) && turn.says('deposit', 'fee', 'bypass', 'toReserve', 'payAgain', 'balance')) return true;
  if (turn.says('inPerson', 'cash', 'pickupOnly')) return false;
  if (buyingMethod === 'delivery') return true;
  return (
    isMessage(statement) &&
    (seller.says('deposit', 'cannotMeet', 'intermediary') ||
      turn.says('shipping', 'beforeSeeing') ||
      clause.says('atOnce') ||
      isPartOfPrice(statement, ad))
  );
}

function readMeans(statement: Statement, deal: Deal): Reading<'off_platform_payment'> | null {
  const { clause, sentence, turn } = statement;
  if (clause.says('bankDetails') && turn.says('secureClaim') && !turn.says('bypass', 'inPerson'))
    return { variant: 'fake_secure_payment', firm: true };
  const variant = clause.choose(VARIANTS);
  if (!variant || !isAboutPaying(statement) || isFaceToFace(statement) || !isRemote(statement, deal)) return null;

  const isPlainPaypal = !clause.says(...UNPROTECTED_MEANS.filter(means => means !== 'paypal'));
  if (isPlainPaypal && (turn.says('goodsAndServices') || !turn.says('bypass', 'deposit', 'toReserve', 'beforeSeeing'))) return null;

  const hasSafeChoice =
    !turn.says('bypass') &&
    !clause.says('only') &&
    turn.says('choice') &&
    turn.says('protectedPayment', 'goodsAndServices', 'inPerson', 'cash');
  const isDemanded = isMessage(statement) || turn.says('bypass') || clause.says('only', 'friendsAndFamily', 'prepaid', 'moneyOrder');
  return { variant, firm: (isDemanded && !hasSafeChoice) || sentence.says('deposit', 'beforeSeeing') };
}

/** "Don't use the button, pay me directly", with no means named. */
function readBypass({ clause, sentence, turn }: Statement): Reading<'off_platform_payment'> | null {
  const isDirect = clause.says('bypass', 'payDirectly') && sentence.says('payDirectly') && !turn.says('inPerson', 'cash');
  return isDirect && !clause.says('protectedPayment') ? { variant: 'other', firm: false } : null;
}

export const offPlatformPayment = demandRule<'off_platform_payment'>(
  (statement, deal) => readMeans(statement, deal) ?? readBypass(statement)
);
