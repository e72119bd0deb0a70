import type { Concept } from '../../knowledge/language/lexicon.ts';
import { type Topic, TOPICS } from '../../types/evidence.ts';
import type { Deal } from '../deal.ts';
import * as goods from './goodsTopics.ts';
import { focusOn, type StanceReader } from './stance.ts';
import * as vehicle from './vehicleTopics.ts';

const focused =
  (subject: Concept, read: StanceReader): StanceReader =>
  (statement, deal) =>
    read(focusOn(statement, subject), deal);

export const STANCE_RULES: Record<Topic, StanceReader> = {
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
const GOODS_ONLY: Topic[] = ['account_unlocked', 'authenticity'];

/** The topics that make sense for this kind of item. */
export function topicsOf({ identity }: Deal): Topic[] {
  const foreign = identity.category === 'vehicles' ? GOODS_ONLY : VEHICLES_ONLY;
  return TOPICS.filter(topic => !foreign.includes(topic));
}
