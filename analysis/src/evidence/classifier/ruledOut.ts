import type { Concept } from '../../knowledge/language/lexicon.ts';
import type { SaidCode } from '../../types/evidence.ts';
import type { TextSpan } from '../parsing/TextSpan.ts';

/** The classifier sees one sentence. These signals are left to their rule when the rest of the turn explains the wording. */
export function ruledOutBy(turn: TextSpan, answer: Concept | undefined): SaidCode[] {
  const isExplained: Partial<Record<SaidCode, boolean>> = {
    advance_payment: turn.denies('deposit') && !turn.says('deposit', 'fee', 'pay'),
    // Only the rule knows which hosts to trust.
    external_link: turn.names('webAddress'),
    refuses_verification: (answer === 'yes' || answer === 'reassurance' || turn.says('postponed')) && !turn.says('refusal', 'evasion'),
    seller_away: turn.says('protectedPayment', 'comeOver') && !turn.says('away', 'cannotMeet'),
  };
  return (Object.keys(isExplained) as SaidCode[]).filter(code => isExplained[code]);
}
