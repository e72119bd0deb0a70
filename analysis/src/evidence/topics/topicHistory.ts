import type { Evidence, Topic } from '../../types/evidence.ts';
import { oldestFirst, rankOf } from '../chronology.ts';
import type { Judgement } from '../classifier/judge.ts';
import type { Deal } from '../deal.ts';
import { quoteClause, type Statement } from '../parsing/statement.ts';
import { shownTopics, type TopicStatement } from './shownTopics.ts';

/** Within one message or ad, admitting one of these outweighs the reassurance around it. */
const ADMISSION_STANDS: Topic[] = [
  'working_order',
  'account_unlocked',
  'authenticity',
  'registration',
  'inspection',
  'accident_free',
  'battery_health',
];

/** When one message says a thing twice, its first quote of this length is kept. */
const TELLING_QUOTE = 15;

/** A stance that no rule backs is dropped when the same ad or entry says the opposite more clearly. */
function saidTopics(judgements: Judgement[]): TopicStatement[] {
  const surest = new Map<string, number>();
  const keyOf = ({ passage }: Statement, topic: Topic, isClaim: boolean): string => `${rankOf(passage)} ${topic} ${isClaim}`;
  for (const { statement, topics } of judgements) {
    for (const [topic, { state, score }] of topics) {
      const key = keyOf(statement, topic, state === 'claimed');
      surest.set(key, Math.max(score, surest.get(key) ?? 0));
    }
  }
  return judgements.flatMap(({ statement, topics }) =>
    [...topics]
      .filter(([topic, { state, score, isBacked }]) => isBacked || score > (surest.get(keyOf(statement, topic, state !== 'claimed')) ?? 0))
      .map(([topic, { state, isBacked }]) => ({ topic, state, isUnbacked: !isBacked, ...quoteClause(statement) }))
  );
}

/** All that was said or shown on each topic, oldest first. */
export function topicHistory(deal: Deal, judgements: Judgement[]): TopicStatement[] {
  return oldestFirst([...saidTopics(judgements), ...shownTopics(deal)]);
}

/** The latest statement stands, except that a mere claim does not undo a proof. */
export function settleTopics(history: TopicStatement[]): Evidence['topics'] {
  const settled: Evidence['topics'] = {};
  for (const { topic, isUnbacked, ...latest } of history) {
    const standing = settled[topic];
    const isFreshAdmission = standing?.state === 'denied' && ADMISSION_STANDS.includes(topic) && rankOf(standing) === rankOf(latest);
    const isRepeat = standing?.state === latest.state && rankOf(standing) === rankOf(latest) && latest.state !== 'shown';
    if (isRepeat && standing.quote.length >= Math.min(TELLING_QUOTE, latest.quote.length)) continue;
    if (latest.state !== 'claimed' || !(standing?.state === 'shown' || isFreshAdmission)) settled[topic] = latest;
  }
  return settled;
}
