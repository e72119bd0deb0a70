import { type Concept, FAULTS, WORRIES } from '../knowledge/language/lexicon.ts';
import type { SignalVariant } from '../types/evidence.ts';
import type { Deal } from './deal.ts';
import { isAssertion, type Statement, wordingOf } from './parsing/statement.ts';

type Fault = SignalVariant<'defect'> | 'light_wear' | 'repaired';

const PARTS: Concept[] = ['vitalPart', 'smallPart', 'accessory', 'battery'];
/** Things that can be "blocked", "missing" or "not working" without the item being faulty. */
const NOT_THE_GOODS: Concept[] = [
  'bypass',
  'leavesSite',
  'link',
  'protectedPayment',
  'transfer',
  'ultimatum',
  'mailOrText',
  'cannotMeet',
  'fakeHint',
  'flatRefusal',
  'sellersLife',
  'ownCamera',
  'hypothetical',
  'asDesigned',
  'blacklisted',
  'siteAccount',
  'dummy',
  'wanted',
];
const PAPERWORK: Concept[] = [
  'invoice',
  'registration',
  'inspection',
  'servicing',
  'timingBelt',
  'warranty',
  'routineCare',
  'pay',
  'identityPaper',
  'secretCode',
  'cardData',
];
/** "À rayures" is a pattern and "a des rayures" is damage: only the article differs, and phrases pass over articles. */
const STRIPED = /\ba (?:fines |grosses )?rayures/;
const SUBJECT_REACH = 3;

/** "Ma fille ne roule plus", "my knees are shot". */
function isSaidOfPerson({ clause }: Statement): boolean {
  const ailment = clause.mentions.find(({ concept }) => ['malfunction', 'needsRepair', 'symptom', 'works', 'dead'].includes(concept));
  const isSubject = (end: number): boolean => ailment !== undefined && end <= ailment.from && ailment.from - end <= SUBJECT_REACH;
  return !clause.names(...PARTS) && clause.mentions.some(({ concept, to }) => concept === 'person' && isSubject(to));
}

export function failsToWork(statement: Statement, { identity }: Deal): boolean {
  const { clause, sentence } = statement;
  if (clause.says('staysCool')) return identity.category === 'appliances' || identity.category === 'other';
  const misbehaves = clause.says('symptom') && !clause.says('firstPerson') && sentence.says('fitful', 'workaround');
  const isAiling = clause.says('ailing') && clause.names(...PARTS);
  const isIdle = clause.denies('works') && !clause.says('works', 'untested', 'unsure') && !clause.names('trial', 'picture');
  return (
    (misbehaves || isAiling || isIdle || clause.says('dead', 'malfunction')) && !clause.names('littleUse') && !isSaidOfPerson(statement)
  );
}

export function hasWeakBattery({ clause, before, asked, turn }: Statement): boolean {
  const isAboutOther = clause.names('vitalPart', 'smallPart');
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

/** "Tout marche sauf le Bluetooth", "le flash ne sort plus, le reste fonctionne". */
function isExceptedFromWorking({ clause, before, after, asked }: Statement): boolean {
  if (clause.says('noLonger') && after.says('restWorks') && !clause.names('firstPerson', ...PAPERWORK)) return true;
  const followsClaim = before.says('works') || clause.says('works') || (before.says('yes') && asked.says('works'));
  return clause.says('exception') && followsClaim && !clause.denies('trouble') && !clause.names('scratch', 'wear', 'blemish');
}

function needsWork(statement: Statement): boolean {
  const { clause } = statement;
  if (clause.says('hasTrouble') && clause.says('trouble')) return clause.names(...PARTS);
  return clause.says('missingPart', 'needsRepair') && (clause.names(...PARTS) || !clause.names(...PAPERWORK)) && !isSaidOfPerson(statement);
}

/** A book or a game may have any word in its name: "Verre cassé", "Tears of the Kingdom". A title puts real damage last. */
function mayBeAName({ passage, clause, tokens }: Statement, { identity }: Deal): boolean {
  const endsOnFault = clause.mentions.some(({ concept, to }) => to === tokens.length && WORRIES.includes(concept));
  return (
    ((identity.typeId === 'book' || clause.says('titledWork')) && !clause.names('slight', 'severe', 'wear', 'scratch')) ||
    (passage.field === 'title' && identity.category !== 'vehicles' && !endsOnFault)
  );
}

function gravityOf(statement: Statement, deal: Deal): Fault | null {
  const { clause } = statement;
  const namesPart = clause.names(...PARTS);
  // Damage to a vehicle as a whole ("endommagé", "à réparer") has no known cost.
  const isVital =
    clause.names('vitalPart') ||
    (deal.identity.category === 'vehicles' && !namesPart && ['title', 'attribute'].includes(statement.passage.field));
  if (clause.says('forParts')) return 'dead';
  // What "ne s'allume plus" in an item that otherwise works is a part that the lexicon lacks.
  const isDead = clause.says('dead') && !statement.turn.says('works');
  if (failsToWork(statement, deal)) return namesPart ? (isVital ? 'major' : 'minor') : isDead ? 'dead' : 'major';
  if (mayBeAName(statement, deal) && !namesPart) return needsWork(statement) ? 'minor' : null;
  if (clause.says('breakage')) return isVital ? 'major' : 'minor';
  if (isVital && statement.passage.field === 'title' && clause.says('accident')) return 'major';
  if (hasWeakBattery(statement) || isExceptedFromWorking(statement)) return 'minor';
  if (needsWork(statement)) return isVital && !clause.says('missingPart') ? 'major' : 'minor';
  return wearOf(statement);
}

/** "Pare-brise fissuré, remplacé" is mended. "Écran fissuré, batterie changée" mends something else. */
function isRepairedNext({ clause, after, tokens }: Statement): boolean {
  const repair = after.mentions.findIndex(({ concept, negated }) => concept === 'repaired' && !negated);
  const isOtherPart = after.mentions
    .slice(0, repair)
    .some(({ concept, stem }) => [...PARTS, 'timingBelt', 'routineCare'].includes(concept) && !tokens.some(token => token.stem === stem));
  return repair >= 0 && !isOtherPart && !clause.says('missingPart');
}

function isRepaired(statement: Statement): boolean {
  const { clause, sentence, after, turn } = statement;
  if (sentence.says('persists') || after.says('persists')) return false;
  if (clause.says('past')) return turn.says('repaired');
  return !clause.says('needsRepair') && (clause.says('repaired') || isRepairedNext(statement));
}

function concernsTheItem(statement: Statement, deal: Deal): boolean {
  const { clause, sentence, after, isEcho } = statement;
  if (clause.names(...NOT_THE_GOODS)) return false;
  if (failsToWork(statement, deal)) return !sentence.says('asDesigned') && (clause.names(...PARTS) || !clause.names('pay'));
  const isWrapping = clause.says('wrapping') || (isEcho && after.says('wrapping'));
  return !isWrapping && !sentence.says('onlyWrapping', 'byDesign');
}

/** What a statement admits about the item's state. */
export function readFault(statement: Statement, deal: Deal): Fault | null {
  const gravity = isAssertion(statement) ? gravityOf(statement, deal) : null;
  if (!gravity || !concernsTheItem(statement, deal)) return null;
  return gravity !== 'light_wear' && isRepaired(statement) ? 'repaired' : gravity;
}

export function readDefect(statement: Statement, deal: Deal): SignalVariant<'defect'> | null {
  const fault = readFault(statement, deal);
  return fault === 'light_wear' || fault === 'repaired' ? null : fault;
}

export function claimsNoDamage(statement: Statement, deal: Deal): boolean {
  return isAssertion(statement) && (statement.clause.denies(...FAULTS) || statement.clause.says('noDamage')) && !readFault(statement, deal);
}
