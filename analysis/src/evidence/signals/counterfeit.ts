import type { Statement } from '../parsing/statement.ts';
import { admissionRule } from './rule.ts';

/** A copy of the invoice or a third-party charger says nothing of the item. */
function admitsFake({ clause }: Statement): boolean {
  const isAboutOther = clause.mentions.some(({ concept }) =>
    ['invoice', 'registration', 'inspection', 'identityPaper', 'sparePart'].includes(concept)
  );
  return (
    (clause.says('fake') || (clause.denies('genuine') && !clause.names('certificate', 'fakeHint'))) &&
    !isAboutOther &&
    !clause.says('fakesElsewhere', 'unsure')
  );
}

function hintsAtFake({ clause, turn }: Statement): boolean {
  return clause.says('fakeHint') && !clause.names('sparePart', 'vitalPart') && !turn.says('repaired') && !clause.says('fakesElsewhere');
}

export const counterfeit = admissionRule<'counterfeit'>((statement, { identity }) => {
  const isBranded = identity.oftenFaked || identity.category === 'fashion' || identity.category === 'electronics';
  if (admitsFake(statement)) return { variant: 'other', firm: isBranded || statement.passage.field === 'message' };
  return hintsAtFake(statement) && (isBranded || statement.asked.names('genuine', 'fake'))
    ? { variant: 'other', firm: identity.oftenFaked }
    : null;
});
