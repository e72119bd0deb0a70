import type { Category } from '@analyser/contract/schemas/enums';
import { LEADING_PARTS, OTHER_GOODS, PARTS } from '../../knowledge/catalogue/vehicles/lookalikes.ts';
import type { Vehicle } from '../../types/vehicle.ts';
import type { AdText } from './adText.ts';
import type { VehicleName } from './findName.ts';
import { PhraseIndex, tokenise, type PhraseMatch } from './PhraseIndex.ts';
import { ENGINE_BADGE } from './readEngine.ts';

type Lookalike = 'goods' | 'part' | 'leading_part';

/** What points to a vehicle, before the ad is judged to sell one. */
export interface Candidate {
  text: AdText;
  name: VehicleName;
  /** The index of the title's token that names a kind of vehicle. */
  kindPosition: number | null;
  vehicle: Vehicle;
  siteCategory: Category | null;
}

const withPlurals = (words: string[]): string[] => words.flatMap(word => [word, `${word}s`]);
const LOOKALIKES = new PhraseIndex<Lookalike>([
  ['goods', withPlurals(OTHER_GOODS)],
  ['part', withPlurals(PARTS)],
  ['leading_part', withPlurals(LEADING_PARTS)],
]);

const TOY = /\b1 ?[/:] ?(?:8|10|12|18|24|32|43|64|87)(?:e|eme)?\b(?!\/)|\b(?:enfants?|bebe|kids?|gonflable)\b/;
const COLLECTOR_TALK = /\b(?:miniatures?|jouets?|echelle 1|1[/:](?:18|24|43)(?:e|eme)?|piles|boite d'origine)\b/;
const PAPERS = /\b(?:carte grise|controle technique|ct (?:ok|vierge)|sans ct|non.gage|crit.?air)\b/;
const ROAD_TALK = /\b(?:cg|ct|permis|distri(?:bution)?|vidange|1ere main|premiere main|logbook|couchages?|hors.bord)\b/;
const PART_STATE = /^(?:hs|neufs?|neuves?|recente?s?|refaite?|changee?s?|cassee?|ok|faite?|a|blown)$/;
const INCLUDED = /^(?:pour|for|avec|with|sans|et|\+)$/;
const LOWEST_TELLING_KM = 500;
const OPENING_LENGTH = 60;
/** All that a title says before the vehicle that it sells. Any other word there is likelier the item: "Crémaillère Clio 4". */
const LEAD_IN =
  /^(?:je|ma|mon|une?|a|vends?|vds?|vendre|vente|donne|echange|ou|loue|location|(?:re)?cherche|urgente?|tres|belle|beau|jolie?|superbe?|super|magnifique|sublime|petite?|grande?|rare|ancienne|nouvelle|nouveau|for|sale|selling|my|lovely|new|lhd|rhd|\d{2,4})$/;
const VERSION_TOKEN = /^(?:[\d.,]+|[ivr]+|gt[id]?|rs|line|d|sw|cc|de|phase|essence|diesel|ch|cv)$/;

/** Sites ask these questions together only in their vehicle categories. */
function hasVehicleForm({ fields }: AdText): boolean {
  const { mileage, fuel, gearbox, fiscalPower, displacement, registration } = fields;
  return mileage !== undefined && [fuel, gearbox, fiscalPower, displacement, registration].some(Boolean);
}

function countRoadSigns(candidate: Candidate): number {
  const { text, kindPosition, vehicle, siteCategory } = candidate;
  const { fields, title, description } = text;
  const figures = [
    siteCategory === 'vehicles',
    fields.mileage !== undefined || (vehicle.mileageKm ?? 0) >= LOWEST_TELLING_KM,
    [fields.mileage, fields.year, fields.fuel, fields.gearbox].filter(Boolean).length >= 2,
  ].filter(Boolean).length;
  // A "Mini PC" has a "CG" and a washing machine a "vidange": such words only confirm what something else suggests.
  const isSuggested = figures > 0 || kindPosition !== null || titleNamesModel(candidate);
  const words = `${title} ${description}`;
  return figures + Number(PAPERS.test(words) || (isSuggested && ROAD_TALK.test(words)));
}

function sellsSomethingElse({ text, vehicle }: Candidate, subjectPosition: number, roadSigns: number): boolean {
  const tokens = text.titleTokens;
  const matches = LOOKALIKES.findLongest(tokens);
  if (matches.some(({ start }) => start < subjectPosition)) return true;
  if (roadSigns >= 2) return false;
  if (subjectPosition < Infinity && !tokens.slice(0, subjectPosition).every(token => LEAD_IN.test(token))) return true;
  if (matches.some(({ values }) => values.includes('goods')) || (roadSigns === 0 && TOY.test(text.title))) return true;
  if (roadSigns === 1 && vehicle.registered !== null) return false;
  const isRemark = ({ start, end }: PhraseMatch<Lookalike>): boolean =>
    INCLUDED.test(tokens[start - 1] ?? '') || PART_STATE.test(tokens[end] ?? '');
  return matches.some(match => match.values.includes('part') && !isRemark(match));
}

/** "Renault Clio", "Twingo", "208 PureTech" or "Golf 7", but not "Polo" or "Puma 42". */
function titleNamesModel({ text, name, vehicle }: Candidate): boolean {
  if (!name.model || name.titlePosition === null) return false;
  if (name.makeStated || name.model.unmistakable || ENGINE_BADGE.test(text.title)) return true;
  const saysWhich = Boolean(vehicle.generation?.codes.length || vehicle.fuel || vehicle.registered || vehicle.impliedPowerHp);
  return saysWhich && name.following.length > 0 && name.following.every(token => VERSION_TOKEN.test(token));
}

/** "Scooter 50cc" or "Caravane", but not a bare "Voiture" or "Bateau", which is as often a toy. */
function titleNamesKind({ name, kindPosition, vehicle }: Candidate): boolean {
  const { kind, displacementCc, fuel, registered } = vehicle;
  const isDetailed = name.makeStated || name.model !== null || displacementCc !== null || fuel === 'diesel' || registered !== null;
  return kindPosition !== null && (isDetailed || ['camper', 'caravan', 'microcar', 'van'].includes(kind));
}

/** The site's category, an unknown brand or the description speaks of something else. */
function isPresentedAsGoods({ text, name, siteCategory }: Candidate): boolean {
  if (siteCategory !== null || (text.fields.make !== undefined && !name.makeStated)) return true;
  return COLLECTOR_TALK.test(text.description);
}

/** Electric bicycles and scooters have a mileage too, and often a title with only their make. */
function opensWithGoods({ description }: AdText): boolean {
  return LOOKALIKES.findLongest(tokenise(description.slice(0, OPENING_LENGTH))).some(({ values }) => values.includes('goods'));
}

/** Tells a whole motor vehicle from its parts, its miniatures and the other things that its make builds. */
export function isWholeVehicle(candidate: Candidate): boolean {
  const { text, name, kindPosition } = candidate;
  if (hasVehicleForm(text)) return true;
  const subjectPosition = Math.min(name.titlePosition ?? Infinity, kindPosition ?? Infinity);
  const roadSigns = countRoadSigns(candidate);
  if (sellsSomethingElse(candidate, subjectPosition, roadSigns)) return false;
  if (roadSigns > 0) return name.model !== null || ((roadSigns >= 2 || subjectPosition < Infinity) && !opensWithGoods(text));
  return !isPresentedAsGoods(candidate) && (titleNamesModel(candidate) || titleNamesKind(candidate));
}
