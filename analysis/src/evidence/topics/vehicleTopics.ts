import type { Deal } from '../deal.ts';
import { dateIn, monthsBetween } from '../facts/dates.ts';
import type { Statement } from '../parsing/statement.ts';
import { isAbout, possession, type Stance } from './stance.ts';

/** A sale needs an inspection under six months old. Dates are read to the month, hence the margin. */
export const INSPECTION_MONTHS = 7;

export function registrationStance(statement: Statement): Stance {
  const { clause, sentence } = statement;
  if (clause.says('unregistered') && !clause.names('sparePart')) return 'denied';
  if (clause.says('notMyName') && !clause.names('invoice')) return 'denied';
  const sellersName = statement.isEcho ? 'inYourName' : 'inMyName';
  if (clause.names(sellersName) && !clause.names('invoice', 'cash')) return clause.says(sellersName) ? 'claimed' : 'denied';
  if (!isAbout(statement, 'registration') || (clause.names('registrationCopy') && !clause.says('ownName'))) return null;
  if (sentence.says('recovered')) return 'claimed';
  if (clause.says('otherName')) return 'denied';
  if (clause.says('ownName')) return 'claimed';
  if (clause.denies('missingPart', 'otherName', 'lien') || clause.says('reassurance')) return null;
  const held = possession(statement, 'registration');
  return held === 'claimed' && !sentence.says('included') && !statement.isEcho ? null : held;
}

function isStale(statement: Statement, asOf: string): boolean {
  const date = dateIn(statement, asOf);
  const isDated = statement.clause.names('inspection') || statement.clause.says('dated');
  return (
    isDated &&
    date !== undefined &&
    monthsBetween(date, asOf) > (statement.clause.says('until') ? 1 : INSPECTION_MONTHS) &&
    !statement.clause.names('odometer', 'firstRegistered')
  );
}

export function inspectionStance(statement: Statement, { asOf }: Deal): Stance {
  const { clause, after, sentence, passage } = statement;
  if (clause.says('retestPassed') && !clause.says('failed')) return 'claimed';
  if (
    !isAbout(statement, 'inspection') ||
    (!sentence.names('inspection') && !statement.asked.names('inspection') && passage.field !== 'message')
  )
    return null;
  const isPromised = [clause, after].some(span => span.says('willBeDone'));
  const isLacking =
    clause.says('failed', 'expired') ||
    (possession(statement, 'inspection') === 'denied' && !clause.says('inspection') && !clause.denies('retest'));
  if (isLacking && (after.says('retestPassed') || sentence.says('retestPassed'))) return null;
  if (isLacking || (passage.field !== 'title' && !clause.says('passed') && isStale(statement, asOf)))
    return isPromised ? 'claimed' : sentence.says('exempt') ? null : 'denied';
  return clause.says('inspection') && !clause.says('unsure', 'exempt') ? 'claimed' : null;
}

export function serviceStance(statement: Statement, { identity }: Deal): Stance {
  const { clause } = statement;
  if (clause.says('needsRepair', 'due') && !clause.denies('servicing')) return null;
  const hasInvoices =
    identity.category === 'vehicles' &&
    clause.names('invoices') &&
    !clause.names('servicing', 'purchaseInvoice') &&
    !isAbout(statement, 'timingBelt');
  return possession(statement, hasInvoices ? 'invoices' : 'servicing');
}

export function accidentStance({ clause }: Statement): Stance {
  if (clause.says('accidentFree')) return 'claimed';
  if (clause.says('accident')) return clause.says('sellersLife', 'hypothetical', 'unsure') ? null : 'denied';
  return clause.denies('accident') ? 'claimed' : null;
}

export function timingBeltStance(statement: Statement): Stance {
  const { clause, after } = statement;
  if (!isAbout(statement, 'timingBelt') || clause.says('unsure')) return null;
  if (statement.sentence.says('timingChain') && !statement.sentence.says('malfunction', 'needsRepair')) return 'claimed';
  const isNamed = clause.names('timingBelt');
  if (clause.denies('timingBelt') || (clause.says('due') && (isNamed || !clause.names('accident')))) return 'denied';
  if (!isNamed) return clause.says('repaired') || (statement.asked.names('timingBelt') && clause.says('done')) ? 'claimed' : null;
  return clause.says('done') || after.says('done') || statement.isEcho ? 'claimed' : null;
}
