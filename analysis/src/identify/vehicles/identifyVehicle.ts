import { isCarKind, VEHICLE_KINDS } from '../../knowledge/catalogue/vehicles/kinds.ts';
import { TRIMS } from '../../knowledge/catalogue/vehicles/trims.ts';
import type { AdFields } from '../../types/ad.ts';
import type { Vehicle, VehicleIdentity, VehicleKind } from '../../types/vehicle.ts';
import type { Bilingual } from '../../types/wording.ts';
import { adTextOf, type AdText } from './adText.ts';
import { findGeneration, findVersion } from './findGeneration.ts';
import { findSpokenKind, kindOf } from './findKind.ts';
import { findName, type VehicleName } from './findName.ts';
import { impliedPower } from './impliedPower.ts';
import { isWholeVehicle } from './isWholeVehicle.ts';
import { PhraseIndex, tokenise } from './PhraseIndex.ts';
import { readEngine } from './readEngine.ts';
import { readMileage } from './readMileage.ts';
import { readRegistration } from './readRegistration.ts';

const TRIM_IDS = new PhraseIndex(Object.entries(TRIMS).map(([id, { words }]) => [id, words.split(', ')]));
/** A warranty, or the abbreviations that dealers' software copies from the maker's catalogue. */
const DEALER_TITLE = /(?<!sous )\bgarantie\b(?! constructeur)|\b(?:[35]p|bv[am]\d|s&s|fap)\b/;
const DEALER_OFFER =
  /garantie? (?:de )?\d+ ?mois|reprise possible|financement|[34] ?(?:x|fois) sans frais|tva recup|frais de mise a la route/;

function isFromDealer({ title, description, fields }: AdText): boolean {
  return fields.sparePartsNotice !== undefined || DEALER_TITLE.test(title) || DEALER_OFFER.test(`${title} ${description}`);
}

function readVehicle(text: AdText, name: VehicleName, spokenKind: VehicleKind | null, filedAsDealer: boolean): Vehicle {
  const { title, description, fields } = text;
  const tokens = [...text.titleTokens, ...tokenise(fields.version ?? '')];
  const engine = readEngine(text);
  const registered = readRegistration(text, name.model);
  const model = name.model && findVersion(name.model, tokens, engine, registered);
  // Sites file every SUV under "4x4", whatever wheels it drives.
  const body = tokenise(fields.body?.replace('4x4', '') ?? '');
  return {
    ...engine,
    kind: kindOf({ ...engine, make: name.make, model }, spokenKind),
    make: name.make,
    model,
    generation: model && findGeneration(model, name.following, tokens, registered),
    registered,
    impliedPowerHp: impliedPower(title, name.make, registered),
    mileageKm: readMileage(fields.mileage, title, description),
    fuel: model?.electric ? 'electric' : engine.fuel,
    trims: [...new Set(TRIM_IDS.findLongest([...tokens, ...body]).flatMap(match => match.values))],
    professional: filedAsDealer || isFromDealer(text),
  };
}

function typeIdOf({ kind, fuel, trims }: Vehicle): string | null {
  if (kind === 'combi' && trims.includes('panelVan')) return 'van';
  const { typeId } = VEHICLE_KINDS[kind];
  return typeId === 'car' && fuel === 'electric' ? 'electric-car' : typeId;
}

function labelOf({ kind, make, model, generation }: Vehicle): Bilingual {
  const { fr, en } = VEHICLE_KINDS[kind].label;
  if (!make) return { fr, en };
  if (!model) return { fr: `${fr} ${make.name}`, en: `${make.name} ${en.toLowerCase()}` };
  const name = [model.name.startsWith(make.name) ? null : make.name, model.name, generation?.codes[0]].filter(Boolean).join(' ');
  return isCarKind(model.kind) && !isCarKind(kind) ? { fr: `${fr} ${name}`, en: `${name} ${en.toLowerCase()}` } : { fr: name, en: name };
}

/** Null when the ad sells anything but a whole motor vehicle. */
export function identifyVehicle(ad: AdFields): VehicleIdentity | null {
  const text = adTextOf(ad);
  const spoken = findSpokenKind(text);
  const name = findName(text, spoken.kind);
  const vehicle = readVehicle(text, name, spoken.kind, ad.professional);
  if (!isWholeVehicle({ text, name, kindPosition: spoken.titlePosition, vehicle, siteCategory: ad.siteCategory })) return null;
  const year = vehicle.registered === null ? null : Math.floor(vehicle.registered);
  return { category: 'vehicles', typeId: typeIdOf(vehicle), label: labelOf(vehicle), year, oftenFaked: false, vehicle };
}
