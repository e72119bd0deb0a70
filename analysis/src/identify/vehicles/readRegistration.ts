import type { VehicleModel } from '../../types/vehicle.ts';
import type { AdText } from './adText.ts';
import { isAboutUpkeep } from './isAboutUpkeep.ts';

const DATE = String.raw`(?<!\d)(?:(0?[1-9]|1[0-2])[/-])?(19[4-9]\d|20[0-3]\d)(?!\d| ?(?:kms?\b|€|e\b|eur|cm3|cc\b))`;
const ANY_DATE = new RegExp(DATE, 'g');
const LABELLED_DATE = new RegExp(
  String.raw`\b(?:annee|circulation|mec|millesime|modele|year|registered)\b[^\d\n]{0,18}(?:\d\d?[/-](?=\d\d?[/-]))?${DATE}`,
  'g'
);

function fractionalYear([, month, year]: RegExpMatchArray): number {
  return Number(year) + (month ? (Number(month) - 0.5) / 12 : 0.5);
}

function firstDate(text: string, pattern = ANY_DATE): number | null {
  const match = [...text.matchAll(pattern)].find(({ index }) => !isAboutUpkeep(text, index));
  return match ? fractionalYear(match) : null;
}

/** When the vehicle was first registered, as a fractional year. */
export function readRegistration({ fields, title, description }: AdText, model: VehicleModel | null): number | null {
  // A model can be named like a year: the Peugeot 2008.
  const withoutName = (text: string): string => (model && /^\d{4}$/.test(model.name) ? text.replaceAll(model.name, '') : text);
  return (
    firstDate(`${fields.registration ?? ''} ${fields.year ?? ''}`) ??
    firstDate(withoutName(title)) ??
    firstDate(withoutName(description), LABELLED_DATE) ??
    firstDate(withoutName(description))
  );
}
