import type { Concept } from '../../knowledge/language/lexicon.ts';
import type { Deal } from '../deal.ts';
import type { Statement } from '../parsing/statement.ts';
import { TextSpan } from '../parsing/TextSpan.ts';

export type Stance = 'claimed' | 'denied' | null;

export type StanceReader = (statement: Statement, deal: Deal) => Stance;

const DOCUMENTED: Concept[] = [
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
];
const SUBJECTS: Concept[] = [
  ...DOCUMENTED,
  'vitalPart',
  'smallPart',
  'routineCare',
  'accident',
  'trouble',
  'malfunction',
  'picture',
  'pay',
  'sellersLife',
];

const RUN_ON_TOKENS = 12;
const ANNOUNCING_TOKENS = 4;
const FOCUS = { before: 4, after: 10 };

/** Unpunctuated text runs several topics into one clause. This keeps the words on one subject, up to the next subject. */
export function focusOn(statement: Statement, subject: Concept): Statement {
  const { clause, tokens } = statement;
  const named = tokens.length > RUN_ON_TOKENS ? clause.mentions.find(({ concept }) => concept === subject) : undefined;
  if (!named) return statement;
  const others = clause.mentions.filter(
    ({ concept }) => concept !== subject && [...DOCUMENTED, 'works', 'accident', 'pay'].includes(concept)
  );
  const start = Math.max(0, named.from - FOCUS.before, ...others.map(({ to }) => (to < named.from ? to : 0)));
  const end = Math.min(named.to + FOCUS.after, others.find(({ from }) => from > named.to + 1)?.from ?? Infinity);
  return {
    ...statement,
    tokens: tokens.slice(start, end),
    clause: new TextSpan(clause.mentions.filter(({ from, to }) => to > start && from < end)),
  };
}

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
  const { clause, after, sentence } = statement;
  if (!isAbout(statement, thing)) return null;
  if (clause.denies(thing) && clause.denies('disclose')) return null;
  if (clause.denies(thing) || (clause.says(thing) ? clause.says('missingPart') : clause.says('notOwned'))) return 'denied';
  if (!clause.says(thing) || clause.says('unsure', 'refusal')) return null;
  // "La facture, non, je ne l'ai pas": the clause only announces the subject.

  if (statement.tokens.length > ANNOUNCING_TOKENS || clause.says('included') || after.names(...SUBJECTS)) return 'claimed';
  if (
    !statement.isEcho &&
    ['la', 'le', 'les'].includes(statement.tokens[0]?.word ?? '') &&
    sentence.says('no', 'notOwned') &&
    after.says('no', 'notOwned')
  )
    return 'denied';
  return after.says('unsure', 'refusal') ? null : 'claimed';
}
