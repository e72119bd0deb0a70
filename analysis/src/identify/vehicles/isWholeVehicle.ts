import { isCarKind } from '../../knowledge/catalogue/vehicles/kinds.ts';
import { LEADING_PARTS, OTHER_GOODS, PARTS } from '../../knowledge/catalogue/vehicles/lookalikes.ts';
import type { Vehicle } from '../../types/vehicle.ts';
import type { AdText } from './adText.ts';
import type { VehicleName } from './findName.ts';
import { PhraseIndex, type PhraseMatch } from './PhraseIndex.ts';
import { ENGINE_BADGE } from './readEngine.ts';

type Lookalike = 'goods' | 'part' | 'leading_part';

/** What points to a vehicle, before the ad is judged to sell one. */
export interface Candidate {
  text: AdText;
  name: VehicleName;
  /** The index of the title's token that names a kind of vehicle. */
  kindPosition: number | null;
  vehicle: Vehicle;
  filedAsVehicle: boolean;
}

const withPlurals = (words: string[]): string[] => words.flatMap(word => [word, `${word}s`]);
const LOOKALIKES = new PhraseIndex<Lookalike>([
  ['goods', withPlurals(OTHER_GOODS)],
  ['part', withPlurals(PARTS)],
  ['leading_part', withPlurals(LEADING_PARTS)],
]);

const TOY = /\b1 ?[/:] ?(?:8|10|12|18|24|32|43|64|87)(?:e|eme)?\b(?!\/)|\b(?:enfants?|bebe|kids?|gonflable)\b/;
const ROAD_TALK =
  /\b(?:carte grise|cg|ct|controle technique|non.gage|crit.?air|permis|distri(?:bution)?|vidange|1ere main|premiere main|roule|mot|logbook|couchages?|hors.bord)\b/;
const PART_STATE = /^(?:hs|neufs?|neuves?|recente?s?|refaite?|changee?s?|cassee?|ok|faite?|a|blown)$/;
const INCLUDED = /^(?:pour|for|avec|with|sans|et|\+|[234])$/;
const LOWEST_TELLING_KM = 100;
/** A title names its subject within its first words: "Vends jolie caravane". */
const SUBJECT_REACH = 2;

/** Sites ask these questions together only in their vehicle categories. */
function hasVehicleForm({ fields }: AdText): boolean {
  const { mileage, fuel, gearbox, fiscalPower, displacement, registration } = fields;
  return [mileage, fuel, gearbox, fiscalPower, displacement, registration].filter(Boolean).length >= 2;
}

function countRoadSigns({ text, vehicle, filedAsVehicle }: Candidate): number {
  return [
    filedAsVehicle,
    text.fields.mileage !== undefined || (vehicle.mileageKm ?? 0) >= LOWEST_TELLING_KM,
    ROAD_TALK.test(`${text.title} ${text.description}`),
  ].filter(Boolean).length;
}

function sellsSomethingElse({ text }: Candidate, subjectPosition: number, roadSigns: number): boolean {
  const tokens = text.titleTokens;
  const isRemark = ({ start, end }: PhraseMatch<Lookalike>): boolean =>
    INCLUDED.test(tokens[start - 1] ?? '') || PART_STATE.test(tokens[end] ?? '');
  const matches = LOOKALIKES.findLongest(tokens);
  if (matches.some(({ start }) => start < subjectPosition)) return true;
  if (roadSigns > 0) return false;
  return (
    TOY.test(text.title) || matches.some(match => match.values.includes('goods') || (match.values.includes('part') && !isRemark(match)))
  );
}

/** Whether the title alone says "vehicle": "Renault Clio", "Twingo", "208 PureTech", "Golf 7", "Scooter 50cc". */
function titleSuffices({ text, name, kindPosition, vehicle }: Candidate, subjectPosition: number): boolean {
  if (subjectPosition > SUBJECT_REACH) return false;
  if (ENGINE_BADGE.test(text.title)) return true;
  if (name.model && name.titlePosition !== null) {
    const onlyFiguresFollow =
      subjectPosition === 0 && name.following.length > 0 && name.following.every(token => /^(?:[\d.,]+|[ivr]+|gt[id]?|rs|d)$/.test(token));
    if (name.makeStated || name.model.unmistakable || (onlyFiguresFollow && (vehicle.generation?.codes.length || vehicle.fuel)))
      return true;
  }
  if (kindPosition === null) return false;
  const isOftenAToy = isCarKind(vehicle.kind) || ['motorbike', 'scooter', 'quad', 'boat'].includes(vehicle.kind);
  return (
    name.makeStated ||
    vehicle.displacementCc !== null ||
    vehicle.fuel === 'diesel' ||
    vehicle.registered !== null ||
    (!isOftenAToy && kindPosition === 0)
  );
}

/** Tells a whole motor vehicle from its parts, its miniatures and the other things that its make builds. */
export function isWholeVehicle(candidate: Candidate): boolean {
  const { text, name, kindPosition } = candidate;
  if (hasVehicleForm(text)) return true;
  const subjectPosition = Math.min(name.titlePosition ?? Infinity, kindPosition ?? Infinity);
  const roadSigns = countRoadSigns(candidate);
  if (sellsSomethingElse(candidate, subjectPosition, roadSigns)) return false;
  const isNamed = subjectPosition < Infinity || name.model !== null;
  return roadSigns >= (isNamed ? 1 : 2) || titleSuffices(candidate, subjectPosition);
}
