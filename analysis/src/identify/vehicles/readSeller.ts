import type { VehicleModel } from '../../types/vehicle.ts';
import type { AdText } from './adText.ts';
import { tokenise } from './PhraseIndex.ts';

/** A private seller passes on what is left of the maker's warranty, or that of a new part. */
const NOT_THE_SELLERS = String.raw`(?<!\b(?:batterie|embrayage|moteur|boite|turbo|pieces?|neuf|neuve|encore|reste|sous|sans|pas de|aucune?|ni)\b[^.,/\n]{0,20})`;
const WARRANTY_IN_TITLE = new RegExp(String.raw`\b(?=garantie\b(?! constructeur| jusqu))${NOT_THE_SELLERS}`);
const DEALER_OFFERS = [
  String.raw`garantie? (?:de )?\d+ ?mois`,
  '(?:reprise|financement) (?:possible|a partir)',
  '(?:possibilite|solutions?) de financement',
  '[34] ?(?:x|fois) sans frais',
  'tva recup',
  'frais de mise a la route',
];
const DEALER_OFFER = new RegExp(String.raw`\b(?=${DEALER_OFFERS.join('|')})${NOT_THE_SELLERS}`);
/** Dealers' software copies these from the maker's catalogue. So do some owners, so they count only with nothing else to go on. */
const CATALOGUE_CODES = /\b(?:[35]p|bv[am]\d|s&s|fap)\b/;
const SHORTEST_DESCRIPTION = 20;

export function isFromDealer({ title, description, fields }: AdText): boolean {
  if (fields.sparePartsNotice !== undefined || WARRANTY_IN_TITLE.test(title)) return true;
  return DEALER_OFFER.test(`${title}\n${description}`) || (description === '' && CATALOGUE_CODES.test(title));
}

export function isUndescribed({ titleTokens, description }: AdText, model: VehicleModel | null): boolean {
  if (!model || description.length >= SHORTEST_DESCRIPTION) return false;
  const name = tokenise(`${model.make} ${model.name}`);
  return titleTokens.every(token => name.includes(token));
}
