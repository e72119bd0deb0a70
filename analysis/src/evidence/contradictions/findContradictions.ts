import type { Signal } from '../../types/evidence.ts';
import type { Fact } from '../../types/passage.ts';
import type { Judgement } from '../classifier/judge.ts';
import type { Deal } from '../deal.ts';
import type { TopicStatement } from '../topics/shownTopics.ts';
import { conditionConflicts, topicConflicts } from './claimConflicts.ts';
import { factConflicts } from './factConflicts.ts';
import { measureConflicts } from './measureConflicts.ts';
import { productConflicts } from './productConflicts.ts';

/** One contradiction for each matter, and one for each quote. */
export function findContradictions(deal: Deal, judgements: Judgement[], facts: Fact[], history: TopicStatement[]): Signal[] {
  const seen = new Set<string>();
  const conflicts = [
    ...productConflicts(deal, facts),
    ...factConflicts(facts),
    ...measureConflicts(deal),
    ...topicConflicts(history),
    ...conditionConflicts(deal, judgements),
  ];
  return conflicts.filter(({ variant, topic, quote }) => {
    const keys = [topic ?? variant, `"${quote}"`];
    if (keys.some(key => seen.has(key))) return false;
    keys.forEach(key => seen.add(key));
    return true;
  });
}
