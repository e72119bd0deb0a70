import { ORDINALS, SMALL_NUMBERS } from '../../knowledge/language/numbers.ts';
import type { Deal } from '../deal.ts';
import { isMessage, type Statement, wordingOf } from '../parsing/statement.ts';

const DISTANCE = /\b(\d[\d.]*) (k |mille )?(kms?|kilometres?|kilometers?|bornes|miles)\b/;
const BARE_DISTANCE = /\b(\d{5,6}|\d{2,3}(?= k\b))\b( k\b)?(?! (?:€|e\b|eur))/;
const KM_PER_MILE = 1.609;
const CAPACITY =
  /\b(?<lead>ram|memoire|memory|ssd|stockage|storage|disque)?(?: :| de)? ?\b(?<size>\d{1,4})\b(?: (?<unit>go|gb|gigas?|je ai|to|tb|tera)\b)?(?: de| of)?(?<trail> ram\b)?/g;
const OUT_OF = / (?:sur|out of|of) (?:les )?(\d+(?: g[ob])?)/;
const STORAGE_SIZES = [16, 32, 64, 120, 128, 240, 250, 256, 480, 500, 512, 825, 1000, 2000, 4000];
const RAM_SIZES = [2, 3, 4, 6, 8, 12, 16, 18, 24, 32, 36, 48, 64];
const COMPUTERS = ['macbook', 'laptop', 'desktop-computer'];
/** "S", "M" and "L" reach here respelt as the French words that they also stand for. */
const LETTER_SIZE = /\b(?:taille|size|un|du|en|est|is|a|an|indique|marque|marqué|écrit|dit|says)\s+(X{0,3}[SL]|M)(?![\p{L}'’])/iu;
const NUMBER_SIZE =
  /\b(?:taille|pointure|size|eur?|fr|te|est du|est un|sont des|sont du|en|indique|marque|ecrit|dit|says|is a|are a|are) (?:: )?([2-5]\d(?:\.5)?)\b(?! (?:cm|mm|€|e\b|eur|%|h\b|min))/;
const OWNERS =
  /\b(\w+) (?:(?:e|eme|ieme|er|ere|re|nd|nde|rd|th|st) )?(previous |anciens )?(main|proprietaires?|proprios?|owners?)\b(?! propre)( avant| before)?/;
/** A figure with a unit is no year. */
const YEAR = /\b(19[5-9]\d|20[0-4]\d)\b(?! (?:€|eur|km|(?:e|w|watts?|wh|va|mah|mm|kg|tr|tours|rpm|cc|ml|lm|lumens|pieces|pcs|dpi)\b))/;

export function mileageIn(statement: Statement, { identity }: Deal): number | undefined {
  const { clause, before, asked, passage } = statement;
  if (identity.category !== 'vehicles' && !identity.typeId?.startsWith('electric-')) return undefined;
  const isOdometer = clause.names('odometer') || (asked.names('odometer') && !clause.names('upkeep'));
  const isUpkeep = clause.names('upkeep') || asked.names('upkeep') || (before.names('upkeep') && passage.field !== 'title');
  if (!isOdometer && isUpkeep) return undefined;
  const wording = wordingOf(statement);
  const [, figure, thousands, unit] = DISTANCE.exec(wording) ?? (isOdometer ? BARE_DISTANCE.exec(wording) : null) ?? [];
  return Math.round(Number(figure) * (thousands ? 1000 : 1) * (unit === 'miles' ? KM_PER_MILE : 1)) || undefined;
}

function capacitiesIn(statement: Statement, { identity }: Deal): { gigabytes: number; isMemory: boolean }[] {
  const { clause, asked, passage } = statement;
  if (identity.category !== 'electronics' || identity.typeId === 'graphics-card' || clause.names('graphics')) return [];
  // "61 Go utilisés sur 128 Go": only the total is the item's.
  const isPartly = clause.names('spareRoom') && passage.field !== 'title';
  const wording = isPartly ? (OUT_OF.exec(wordingOf(statement))?.[1] ?? '') : wordingOf(statement);
  const isComputer = COMPUTERS.includes(identity.typeId ?? '');
  const unitIsImplied = asked.names('storage') || clause.names('storage') || passage.field === 'title';
  return [...wording.matchAll(CAPACITY)].flatMap(({ groups: { lead, size, unit, trail } = {} }) => {
    const gigabytes = Number(size) * (unit?.startsWith('t') ? 1000 : 1);
    if (!unit && !lead && !trail && !(unitIsImplied && [64, 128, 256, 512].includes(gigabytes))) return [];
    return { gigabytes, isMemory: Boolean(trail) || (lead === 'ram' && gigabytes <= 64) || (isComputer && gigabytes < 64) };
  });
}

export function storageIn(statement: Statement, deal: Deal): number | undefined {
  return capacitiesIn(statement, deal).find(({ gigabytes, isMemory }) => !isMemory && STORAGE_SIZES.includes(gigabytes))?.gigabytes;
}

export function memoryIn(statement: Statement, deal: Deal): number | undefined {
  return capacitiesIn(statement, deal).find(({ gigabytes, isMemory }) => isMemory && RAM_SIZES.includes(gigabytes))?.gigabytes;
}

export function sizeIn(statement: Statement, { identity }: Deal): string | undefined {
  const { clause, asked, passage, clauseQuote } = statement;
  if (identity.category !== 'fashion' && identity.category !== 'other') return undefined;
  if (passage.field === 'attribute') return asked.names('size') ? passage.text.toUpperCase() : undefined;
  if (clause.names('fitAdvice', 'dimension') || statement.isEcho) return undefined;
  const letter = LETTER_SIZE.exec(clauseQuote);
  const isElision =
    letter && /^[a-z]$/.test(letter[1] ?? '') && /^ [aeéiouh]\p{L}{2}/u.test(clauseQuote.slice(letter.index + letter[0].length));
  return (isElision ? undefined : letter?.[1]?.toUpperCase()) ?? NUMBER_SIZE.exec(wordingOf(statement))?.[1];
}

export function ownersIn(statement: Statement, { identity }: Deal): number | undefined {
  if (statement.clause.says('firstOwner')) return 1;
  if (statement.clause.says('boughtUsed')) return 2;
  if (!statement.clause.says('owner')) return undefined;
  const [, rank = '', previous, noun, earlier] = OWNERS.exec(wordingOf(statement)) ?? [];
  const count = ORDINALS.get(rank) ?? (noun === 'main' ? undefined : SMALL_NUMBERS.get(rank)) ?? Number(rank);
  const isSecondHandGoods = noun === 'main' && identity.category !== 'vehicles';
  return count > 0 && count < 10 && !isSecondHandGoods ? count + (previous || earlier ? 1 : 0) : undefined;
}

const yearInWording = (wording: string): number | undefined => Number(YEAR.exec(wording)?.[1]) || undefined;

export function yearIn(statement: Statement): number | undefined {
  const { clause, before, asked, passage } = statement;
  const isAboutEvent = [clause, ...(isMessage(statement) ? [before, asked] : [before])].some(span =>
    span.names('upkeep', 'invoice', 'warranty', 'battery', 'accident')
  );
  const isModelYear = clause.says('firstRegistered') || ((clause.says('modelYear') || asked.names('whichYear')) && !isAboutEvent);
  if (passage.field !== 'title')
    return isModelYear ? yearInWording(wordingOf(statement).replace(/(?:peugeot|un|une|le|la) 2008/, '')) : undefined;
  // A title's "2008" may be the Peugeot, and its "2000i" is a model.
  const year = yearInWording(wordingOf(statement).replace(/(?:^|peugeot )2008/, ''));
  return statement.clauseQuote.split(/[^\p{L}\d]/u).includes(String(year)) ? year : undefined;
}
