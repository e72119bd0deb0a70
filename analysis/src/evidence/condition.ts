import type { Condition, Evidence, Signal } from '../types/evidence.ts';
import type { Deal } from './deal.ts';
import { isAssertion, quoteClause, type Statement, wordingOf } from './parsing/statement.ts';

/** "Très bon état" holds "bon état", so the narrower wording comes first. */
const GRADES = {
  refurbished: 'refurbished',
  fair: 'fair',
  sealed: 'sealed',
  likeNew: 'like_new',
  veryGood: 'very_good',
  good: 'good',
} as const;
const PARTS = ['battery', 'accessory', 'vitalPart', 'smallPart', 'wrapping', 'timingBelt'];
const BARE_NEW = /^(?:neuf|neuve|neufs|neuves|new|nuevo|nuovo|neu)$/;

function gradeOf(statement: Statement, { seller }: Deal): Condition | undefined {
  const { clause, passage } = statement;
  const isAboutPart = passage.field !== 'title' && clause.mentions.some(({ concept, from }) => from <= 1 && PARTS.includes(concept));
  if (!isAssertion(statement) || statement.isEcho || isAboutPart) return undefined;
  const grade = clause.choose(GRADES) ?? (BARE_NEW.test(wordingOf(statement)) ? 'sealed' : undefined);

  return grade === 'sealed' && seller.says('used') ? 'like_new' : grade;
}

/** The site's own field is chosen from a scale, so it outweighs the adjectives of the description. */
export function gradeCondition(deal: Deal, signals: Signal[]): Evidence['condition'] {
  const dead = signals.find(({ code, variant }) => code === 'defect' && variant === 'dead');
  if (dead) return { grade: 'for_parts', quote: dead.quote, source: dead.source };

  const graded = deal.statements.flatMap(statement => {
    const grade = gradeOf(statement, deal);
    return grade ? { grade, statement } : [];
  });
  const chosen =
    graded.find(({ grade }) => grade === 'refurbished') ??
    graded.find(({ statement }) => statement.passage.field === 'attribute') ??
    graded[0];
  return chosen ? { grade: chosen.grade, ...quoteClause(chosen.statement) } : null;
}
