import type { Concept } from '../../knowledge/language/lexicon.ts';
import { type Evidence, type Topic, TOPICS } from '../../types/evidence.ts';
import { oldestFirst, rankOf } from '../chronology.ts';
import type { Deal } from '../deal.ts';
import { isAssertion, quoteClause } from '../parsing/statement.ts';
import * as goods from './goodsTopics.ts';
import { shownTopics, type TopicStatement } from './shownTopics.ts';
import { focusOn, type StanceReader } from './stance.ts';
import * as vehicle from './vehicleTopics.ts';

const focused =
  (subject: Concept, read: StanceReader): StanceReader =>
  (statement, deal) =>
    read(focusOn(statement, subject), deal);

const READERS: Record<Topic, StanceReader> = {
  proof_of_purchase: focused('invoice', goods.proofStance),
  warranty: focused('warranty', goods.warrantyStance),
  working_order: goods.workingStance,
  accessories: goods.accessoriesStance,
  battery_health: focused('battery', goods.batteryStance),
  account_unlocked: goods.unlockedStance,
  serial_number: goods.serialStance,
  authenticity: goods.authenticityStance,
  measurements: goods.measurementsStance,
  service_history: focused('servicing', vehicle.serviceStance),
  inspection: focused('inspection', vehicle.inspectionStance),
  registration: focused('registration', vehicle.registrationStance),
  accident_free: vehicle.accidentStance,
  timing_belt: focused('timingBelt', vehicle.timingBeltStance),
};

const VEHICLES_ONLY: Topic[] = ['inspection', 'registration', 'timing_belt'];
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

/** All that was said or shown on each topic, oldest first. */
export function topicHistory(deal: Deal): TopicStatement[] {
  const topics = TOPICS.filter(topic => deal.identity.category === 'vehicles' || !VEHICLES_ONLY.includes(topic));
  const said = deal.statements.filter(isAssertion).flatMap(statement =>
    topics.flatMap(topic => {
      const state = READERS[topic](statement, deal);
      return state ? { topic, state, ...quoteClause(statement) } : [];
    })
  );
  return oldestFirst([...said, ...shownTopics(deal)]);
}

/** The latest statement stands, except that a mere claim does not undo a proof. */
export function settleTopics(history: TopicStatement[]): Evidence['topics'] {
  const settled: Evidence['topics'] = {};
  for (const { topic, ...latest } of history) {
    const standing = settled[topic];
    const isFreshAdmission = standing?.state === 'denied' && ADMISSION_STANDS.includes(topic) && rankOf(standing) === rankOf(latest);
    if (latest.state !== 'claimed' || !(standing?.state === 'shown' || isFreshAdmission)) settled[topic] = latest;
  }
  return settled;
}
