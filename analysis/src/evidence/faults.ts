import { type Concept, FAULTS } from '../knowledge/language/lexicon.ts';
import type { SignalVariant } from '../types/evidence.ts';
import type { Deal } from './deal.ts';
import { isAssertion, type Statement, wordingOf } from './parsing/statement.ts';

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
  'mailOrText',
  'cannotMeet',
  'fakeHint',
  'flatRefusal',
  'sellersLife',
  'ownCamera',
];
const PAPERWORK: Concept[] = ['invoice', 'registration', 'inspection', 'servicing', 'timingBelt', 'warranty'];

/** "À rayures" is a pattern and "a des rayures" is damage: only the article differs, and phrases pass over articles. */
const STRIPED = /\ba (?:fines |grosses )?rayures/;

export function failsToWork({ clause, sentence }: Statement, deal: Deal): boolean {
  if (clause.says('staysCool')) return deal.identity.category === 'appliances' || deal.identity.category === 'other';
  return (
    clause.says('dead', 'malfunction') ||
    (clause.denies('works') && !clause.says('works', 'untested', 'unsure') && !clause.names('trial', 'picture'))
  );
}

export function hasWeakBattery({ clause, before, asked, turn }: Statement): boolean {
  const isAboutOther = clause.names('vitalPart', 'smallPart', 'accessory');
  const isImplied = !isAboutOther && (before.says('battery') || (asked.names('battery') && !turn.names('battery')));
  return (clause.names('battery') || isImplied) && clause.says('weak');
}

function wearOf(statement: Statement): Fault | null {
  const { clause, sentence, before } = statement;
  if (clause.says('blemish')) return clause.says('faint') && !clause.says('severe') ? 'light_wear' : 'cosmetic';
  if (!clause.says('scratch', 'wear') || STRIPED.test(wordingOf(statement))) return null;
  const isLight = sentence.names('faint', 'slight') || before.says('faint');
  return !clause.names('faint') && (clause.says('severe') || (clause.says('scratch') && !isLight)) ? 'cosmetic' : 'light_wear';
}

function gravityOf(statement: Statement, deal: Deal): Fault | null {
  const { clause } = statement;
  const namesPart = clause.names('vitalPart', 'smallPart', 'accessory', 'battery');
  const isSmall = clause.names('smallPart', 'accessory', 'battery') && !clause.names('vitalPart');
  if (clause.says('forParts') || (clause.says('dead') && !namesPart)) return 'dead';
  if (failsToWork(statement, deal)) return isSmall ? 'minor' : 'major';
  if (clause.says('breakage') && (deal.identity.typeId !== 'book' || namesPart)) return clause.names('vitalPart') ? 'major' : 'minor';
  if (hasWeakBattery(statement)) return 'minor';
  if (clause.says('hasTrouble') && clause.says('trouble') && namesPart) return isSmall ? 'minor' : 'major';
  if (
    clause.says('exception') &&
    (statement.before.says('works') || (statement.before.says('yes') && statement.asked.says('works'))) &&
    !clause.names('scratch', 'wear', 'blemish')
  )
    return 'minor';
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
export function readFault(statement: Statement, deal: Deal): Fault | null {
  const { clause, sentence, after, isEcho } = statement;
  const gravity = isAssertion(statement) ? gravityOf(statement, deal) : null;
  if (!gravity || clause.names(...NOT_THE_GOODS, 'hypothetical')) return null;
  if (gravity === 'cosmetic' && sentence.says('byDesign')) return null;
  const isWrapping = clause.says('wrapping') || (isEcho && after.says('wrapping')) || sentence.says('onlyWrapping');
  if (isWrapping && !failsToWork(statement, deal)) return null;
  return gravity !== 'light_wear' && isRepaired(statement) ? 'repaired' : gravity;
}

export function readDefect(statement: Statement, deal: Deal): SignalVariant<'defect'> | null {
  const fault = readFault(statement, deal);
  return fault === 'light_wear' || fault === 'repaired' ? null : fault;
}

export function claimsNoDamage(statement: Statement, deal: Deal): boolean {
  return isAssertion(statement) && (statement.clause.denies(...FAULTS) || statement.clause.says('noDamage')) && !readFault(statement, deal);
}
