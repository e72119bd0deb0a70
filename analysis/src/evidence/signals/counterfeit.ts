import type { Identity } from '../../types/identity.ts';
import type { Deal } from '../deal.ts';
import { isMessage, type Statement } from '../parsing/statement.ts';
import { admissionRule } from './rule.ts';

export const isBranded = ({ oftenFaked, category }: Identity): boolean =>
  oftenFaked || category === 'fashion' || category === 'electronics';

/** A copy of the invoice or a third-party charger says nothing of the item, and a club's own shirt is called a replica. */
function admitsFake(statement: Statement, { identity, seller }: Deal): boolean {
  const { clause } = statement;
  if (clause.names('invoice', 'registration', 'inspection', 'identityPaper', 'sparePart') || clause.says('fakesElsewhere', 'unsure'))
    return false;
  if (clause.says('replica')) return (isBranded(identity) || isMessage(statement)) && !seller.says('licensed');
  return clause.says('fake') || (clause.denies('genuine') && !clause.names('certificate', 'fakeHint', 'trial'));
}

function hintsAtFake({ clause, turn, asked }: Statement, identity: Identity): boolean {
  if (clause.names('sparePart', 'vitalPart') || turn.says('repaired') || clause.says('fakesElsewhere')) return false;
  const isAsked = asked.names('genuine', 'fake');
  return clause.says('fakeHint') ? isAsked || isBranded(identity) : clause.says('fromFakesMarket') && (isAsked || identity.oftenFaked);
}

export const counterfeit = admissionRule<'counterfeit'>((statement, deal) => {
  const { identity } = deal;
  if (admitsFake(statement, deal)) return { variant: 'other', firm: isBranded(identity) || isMessage(statement) };
  return hintsAtFake(statement, identity) ? { variant: 'other', firm: identity.oftenFaked } : null;
});
