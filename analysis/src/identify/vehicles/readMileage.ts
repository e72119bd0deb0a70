import { isAboutUpkeep } from './isAboutUpkeep.ts';

const NUMBER = String.raw`(\d{1,3}[ .,']\d{3}(?! ?(?:mk|k\b|mille))|\d{1,3} ?xxx|\d{1,6})(?!\d)`;
const IN_ATTRIBUTE = new RegExp(String.raw`${NUMBER} ?(k\b)? ?(mi)?`);
const WITH_UNIT = new RegExp(
  String.raw`(?<!\d|\d[.,])(?!(?:19|20)\d\d kms?[ :]+\d)${NUMBER} ?(k|m|mille|milles)? ?(?:kms?|klms?|kilometres?|kilometers?|bornes|(miles))\b(?! ?/ ?(?:h|an)| par | d'autonomie| de [a-z]| autour| from)`,
  'g'
);
const AFTER_LABEL = new RegExp(
  String.raw`(?:kilometrage|mileage|compteur|(?<=^|\D |\n|\b(?:19|20)\d\d )kms?(?=[ :]+\d{2,3} ?\d{3}))(?: actuel| reel| de)?[ :]{1,4}${NUMBER} ?(k\b)? ?(miles)?`
);
/** In a vehicle's ad, a round figure of six digits needs no unit. */
const WITHOUT_UNIT = /(?<![\w.,-])([1-4]\d\d[05]00)(?![\w-]| ?(?:€|eur|[a-z]{1,3}h\b|lm|lumen))/g;
const KM_PER_MILE = 1.609;
const HIGHEST_KM = 900_000;

function kilometresOf([, digits = '', thousands, miles]: RegExpMatchArray): number {
  const figure = Number(digits.replace('xxx', '500').replace(/\D/g, ''));
  return Math.round(figure * (thousands && figure < 1000 ? 1000 : 1) * (miles ? KM_PER_MILE : 1));
}

function highestReading(pattern: RegExp, text: string): number | null {
  const readings = [...text.matchAll(pattern)].filter(match => !isAboutUpkeep(text, match.index)).map(kilometresOf);
  return readings.length > 0 ? Math.max(...readings) : null;
}

function mileageIn(text: string): number | null {
  const labelled = AFTER_LABEL.exec(text);
  return labelled ? kilometresOf(labelled) : highestReading(WITH_UNIT, text);
}

export function readMileage(attribute: string | undefined, title: string, description: string): number | null {
  const stated = IN_ATTRIBUTE.exec(attribute ?? '');
  const km = stated
    ? kilometresOf(stated)
    : (mileageIn(title) ?? mileageIn(description) ?? highestReading(WITHOUT_UNIT, `${title}\n${description}`));
  return km !== null && km <= HIGHEST_KM ? km : null;
}

/** The text without its distances, so that "206 000 km" names no Peugeot. */
export const withoutMileage = (text: string): string => text.replace(WITH_UNIT, ' ');
