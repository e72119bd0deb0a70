import type { Concept } from '../../knowledge/language/lexicon.ts';
import type { Deal } from '../deal.ts';
import type { Statement } from '../parsing/statement.ts';

export type Stance = 'claimed' | 'denied' | null;

export type StanceReader = (statement: Statement, deal: Deal) => Stance;

const SUBJECTS: Concept[] = [
  'invoice',
  'warranty',
  'accessory',
  'battery',
  'serial',
  'servicing',
  'inspection',
  'registration',
  'timingBelt',
  'account',
  'vitalPart',
  'smallPart',
  'routineCare',
];

/** The clause names the subject, or names none and follows a clause or a question that does: "le CT ? il est périmé". */
export function isAbout({ clause, before, asked, turn }: Statement, subject: Concept): boolean {
  if (clause.names(subject)) return true;
  return (
    !clause.names(...SUBJECTS) &&
    (before.names(subject) || (asked.names(subject) && (!before.names(...SUBJECTS) || !turn.names(...SUBJECTS))))
  );
}

/** For a thing that the seller has or lacks, where naming it is claiming it. */
export function possession(statement: Statement, thing: Concept): Stance {
  const { clause, after } = statement;
  if (!isAbout(statement, thing)) return null;
  if (clause.denies(thing) && clause.denies('disclose')) return null;
  if (clause.denies(thing) || (clause.says(thing) ? clause.says('missingPart') : clause.says('notOwned'))) return 'denied';
  if (!clause.says(thing) || clause.says('unsure', 'refusal')) return null;
  return statement.tokens.length <= 4 && after.says('unsure', 'refusal') && !after.names(...SUBJECTS) ? null : 'claimed';
}
