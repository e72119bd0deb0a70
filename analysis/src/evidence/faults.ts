import { type Concept, FAULTS } from '../knowledge/language/lexicon.ts';
import type { SignalVariant } from '../types/evidence.ts';
import { isAssertion, type Statement } from './parsing/statement.ts';

export type Fault = SignalVariant<'defect'> | 'light_wear' | 'repaired';

/** Things that can be "blocked", "missing" or "not working" without the item being faulty. */
const NOT_THE_GOODS: Concept[] = [
  'bypass',
  'leavesSite',
  'link',
  'pay',
  'protectedPayment',
  'transfer',
  'ultimatum',
  'sellersLife',
  'ownCamera',
];
const PAPERWORK: Concept[] = ['invoice', 'registration', 'inspection', 'servicing', 'timingBelt', 'warranty'];

export function failsToWork({ clause }: Statement): boolean {
  return clause.says('dead', 'malfunction') || (clause.denies('works') && !clause.says('works', 'untested', 'unsure'));
}

export function hasWeakBattery({ clause, before, asked, turn }: Statement): boolean {
  const isAboutOther = clause.names('vitalPart', 'smallPart', 'accessory');
  const isImplied = !isAboutOther && (before.says('battery') || (asked.names('battery') && !turn.names('battery')));
  return (clause.names('battery') || isImplied) && clause.says('weak');
}

function wearOf({ clause, sentence, before }: Statement): Fault | null {
  if (clause.says('blemish')) return sentence.says('faint') && !clause.says('severe') ? 'light_wear' : 'cosmetic';
  if (!clause.says('scratch', 'wear')) return null;
  const isLight = sentence.names('faint', 'slight') || before.says('faint');
  return !clause.names('faint') && (clause.says('severe') || (clause.says('scratch') && !isLight)) ? 'cosmetic' : 'light_wear';
}

function gravityOf(statement: Statement): Fault | null {
  const { clause } = statement;
  const namesPart = clause.names('vitalPart', 'smallPart', 'accessory', 'battery');
  const isSmall = clause.names('smallPart', 'accessory', 'battery') && !clause.names('vitalPart');
  if (clause.says('forParts') || (clause.says('dead') && !namesPart)) return 'dead';
  if (failsToWork(statement)) return isSmall ? 'minor' : 'major';
  if (clause.says('breakage')) return clause.names('vitalPart') ? 'major' : 'minor';
  if (hasWeakBattery(statement)) return 'minor';
  if (clause.says('missingPart', 'needsRepair') && (namesPart || !clause.names(...PAPERWORK, 'routineCare'))) {
    return clause.says('needsRepair') && clause.names('vitalPart') ? 'major' : 'minor';
  }
  return wearOf(statement);
}

function isRepaired({ clause, sentence, after, turn }: Statement): boolean {
  if (sentence.says('persists') || after.says('persists') || (clause.says('needsRepair') && !clause.says('past'))) return false;
  if (clause.says('repaired')) return true;
  if (clause.says('past')) return turn.says('repaired');
  return after.mentions.some(({ concept, negated }) => concept === 'repaired' && !negated) && !namesOtherPart(after.mentions);
}

/** "Écran fissuré, batterie changée" repairs something else. */
function namesOtherPart(mentions: { concept: Concept }[]): boolean {
  const repair = mentions.findIndex(({ concept }) => concept === 'repaired');
  return mentions
    .slice(0, repair)
    .some(({ concept }) => ['vitalPart', 'smallPart', 'battery', 'timingBelt', 'routineCare'].includes(concept));
}

/** What a statement admits about the item's state. */
export function readFault(statement: Statement): Fault | null {
  const { clause, sentence, after, isEcho } = statement;
  const gravity = isAssertion(statement) ? gravityOf(statement) : null;
  if (!gravity || clause.names(...NOT_THE_GOODS, 'hypothetical')) return null;
  const isWrapping = clause.says('wrapping') || (isEcho && after.says('wrapping')) || sentence.says('onlyWrapping');
  if (isWrapping && !failsToWork(statement)) return null;
  return gravity !== 'light_wear' && isRepaired(statement) ? 'repaired' : gravity;
}

export function readDefect(statement: Statement): SignalVariant<'defect'> | null {
  const fault = readFault(statement);
  return fault === 'light_wear' || fault === 'repaired' ? null : fault;
}

export function claimsNoDamage(statement: Statement): boolean {
  return isAssertion(statement) && (statement.clause.denies(...FAULTS) || statement.clause.says('noDamage')) && !readFault(statement);
}
