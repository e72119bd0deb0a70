import type { Deal } from '../deal.ts';
import { dateIn, monthsBetween } from '../facts/dates.ts';
import { batteryPercentIn } from '../facts/figures.ts';
import { failsToWork, hasWeakBattery, readDefect, readFault } from '../faults.ts';
import type { Statement } from '../parsing/statement.ts';
import { isAbout, possession, type Stance } from './stance.ts';

/** Makers call a battery worn below this share of its capacity. */
const WORN_BATTERY_PERCENT = 80;

export function proofStance(statement: Statement, { identity }: Deal): Stance {
  const { clause } = statement;
  const isForWork = identity.category === 'vehicles' || clause.names('servicing');
  return isForWork && !clause.names('purchaseInvoice') ? null : possession(statement, 'invoice');
}

export function warrantyStance(statement: Statement, { asOf }: Deal): Stance {
  const { clause } = statement;
  if (!isAbout(statement, 'warranty') || clause.names('vouches')) return null;
  const end = clause.says('until') ? dateIn(statement, asOf) : undefined;
  if ((clause.says('expired') && !clause.says('remaining')) || (end && monthsBetween(end, asOf) > 1)) return 'denied';
  return end ? 'claimed' : clause.names('warranty') ? possession(statement, 'warranty') : null;
}

export function workingStance(statement: Statement, deal: Deal): Stance {
  const { identity } = deal;
  const { clause, sentence } = statement;
  if (failsToWork(statement, deal)) {
    const defect = readDefect(statement, deal);
    const isPartial =
      defect === 'minor' || identity.category === 'vehicles' || (identity.typeId !== 'watch' && identity.category === 'fashion');
    return defect === 'dead' || (defect && !(isPartial && statement.turn.says('works'))) ? 'denied' : null;
  }
  const isQualified = sentence.says('dead', 'malfunction') && !sentence.says('repaired');
  return clause.says('works') && !isQualified && !clause.says('unsure', 'agreement') ? 'claimed' : null;
}

export function accessoriesStance(statement: Statement): Stance {
  const { clause, sentence, turn, passage } = statement;
  if (clause.says('bare') && !turn.says('accessory')) return 'denied';
  if (
    clause.says('comesWith') &&
    !clause.names('accessory', 'invoice', 'record', 'inspection', 'warranty', 'shipping', 'servicing', 'sealed')
  )
    return 'claimed';
  if (!clause.names('accessory'))
    return clause.says('complete') && passage.field !== 'title' && !clause.names('servicing') ? 'claimed' : null;
  if (clause.names('emptyBox', 'gearbox')) return null;
  if (possession(statement, 'accessory') === 'denied')
    return clause.names('packaging') && turn.says('accessory') && !clause.says('accessory') ? null : 'denied';
  return sentence.says('included', 'invoice') ||
    statement.isEcho ||
    (statement.tokens.length <= 3 && passage.field === 'description' && !clause.names('vitalPart'))
    ? 'claimed'
    : null;
}

export function batteryStance(statement: Statement, deal: Deal): Stance {
  const { clause, sentence } = statement;
  if (hasWeakBattery(statement)) return readFault(statement, deal) === 'repaired' ? 'claimed' : 'denied';
  const percent = batteryPercentIn(statement);
  if (sentence.says('weak') && !sentence.says('repaired') && !clause.names('battery')) return null;
  if (percent) return percent < WORN_BATTERY_PERCENT && sentence.says('weak', 'needsRepair') ? 'denied' : 'claimed';
  if (clause.denies('battery') && !clause.says('reassurance')) return clause.names('repaired') ? null : 'denied';
  return (clause.names('battery') || (statement.asked.names('battery') && isAbout(statement, 'battery'))) &&
    clause.says('healthy', 'reassurance')
    ? 'claimed'
    : null;
}

export function unlockedStance(statement: Statement, deal: Deal): Stance {
  const { clause } = statement;
  if (deal.identity.category === 'fashion' || statement.turn.says('cannotRelease')) return null;
  const isReleased = isAbout(statement, 'account') && (clause.says('released', 'willRelease') || clause.denies('account'));
  const deniesLock = deal.identity.category === 'electronics' && clause.denies('locked', 'lockedOut', 'blacklisted', 'banned', 'managed');
  return (isReleased && !clause.names('siteAccount')) || deniesLock || clause.says('unlocked') ? 'claimed' : null;
}

export function serialStance(statement: Statement): Stance {
  const { clause, asked, sentence, clauseQuote } = statement;
  if (asked.names('serial') && /\d{6}|\b(?=[A-Z]{0,9}\d)[A-Z\d]{10}/.test(clauseQuote) && !clause.names('phoneNumber')) return 'claimed';
  if (!clause.names('serial') || sentence.says('refusal') || clause.says('blacklisted')) return null;
  if (clause.says('erased')) return 'denied';
  const held = possession(statement, 'serial');
  return held === 'denied' && statement.isEcho ? null : held;
}

export function authenticityStance({ clause, turn }: Statement): Stance {
  const isClaimed = (clause.says('genuine') && !clause.names('battery', 'repaired')) || clause.denies('fake', 'replica');
  return isClaimed && !clause.says('unsure') && !turn.says('fakeHint') ? 'claimed' : null;
}

export function measurementsStance({ clause }: Statement): Stance {
  return clause.says('dimension') && !clause.says('blemish', 'scratch', 'breakage') ? 'claimed' : null;
}
