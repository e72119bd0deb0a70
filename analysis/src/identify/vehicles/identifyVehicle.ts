import { isCarKind, KIND_WORDS, VEHICLE_KINDS } from '../../knowledge/catalogue/vehicles/kinds.ts';
import { TRIMS } from '../../knowledge/catalogue/vehicles/trims.ts';
import type { AdFields } from '../../types/ad.ts';
import type { Vehicle, VehicleIdentity, VehicleKind } from '../../types/vehicle.ts';
import type { Bilingual } from '../../types/wording.ts';
import { adTextOf, type AdText } from './adText.ts';
import { findGeneration, findVersion } from './findGeneration.ts';
import { findName, type VehicleName } from './findName.ts';
import { isWholeVehicle } from './isWholeVehicle.ts';
import { PhraseIndex, tokenise } from './PhraseIndex.ts';
import { readEngine } from './readEngine.ts';
import { readMileage } from './readMileage.ts';
import { readRegistration } from './readRegistration.ts';

const KINDS = new PhraseIndex(KIND_WORDS.map(([kind, words]) => [kind, words.split(', ')]));
const TRIM_IDS = new PhraseIndex(Object.entries(TRIMS).map(([id, { words }]) => [id, words.split(', ')]));
const DEALER_OFFER =
  /garantie? (?:de )?\d+ ?mois|reprise possible|financement|[34] ?(?:x|fois) sans frais|tva recup|frais de mise a la route/;

function kindOf({ make, model }: Pick<Vehicle, 'make' | 'model'>, spoken: VehicleKind | undefined): VehicleKind {
  // A camper's title often names the van that it is built on.
  if (spoken === 'camper') return spoken;
  if (model) return model.kind;
  return spoken && spoken !== 'car' ? spoken : (make?.kind ?? 'car');
}

function readVehicle(text: AdText, name: VehicleName, spokenKind: VehicleKind | undefined, filedAsDealer: boolean): Vehicle {
  const { title, description, fields } = text;
  const tokens = [...text.titleTokens, ...tokenise(fields.version ?? '')];
  const engine = readEngine(text);
  const registered = readRegistration(text, name.model);
  const model = name.model && findVersion(name.model, tokens, engine.powerHp, registered);
  // Sites file every SUV under "4x4", whatever wheels it drives.
  const body = tokenise(fields.body?.replace('4x4', '') ?? '');
  return {
    ...engine,
    kind: kindOf({ make: name.make, model }, spokenKind),
    make: name.make,
    model,
    generation: model && findGeneration(model, name.following, tokens, registered),
    registered,
    mileageKm: readMileage(fields.mileage, title, description),
    fuel: model?.electric ? 'electric' : engine.fuel,
    trims: [...new Set(TRIM_IDS.findLongest([...tokens, ...body]).flatMap(match => match.values))],
    professional: filedAsDealer || DEALER_OFFER.test(`${title} ${description}`),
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
  const name = findName(text);
  const kindMatches = KINDS.findLongest(text.titleTokens);
  const spokenKind = KIND_WORDS.find(([kind]) => kindMatches.some(match => match.values.includes(kind)))?.[0];
  const vehicle = readVehicle(text, name, spokenKind, ad.professional);
  const kindPosition = kindMatches[0]?.start ?? null;
  if (!isWholeVehicle({ text, name, kindPosition, vehicle, siteCategory: ad.siteCategory })) return null;
  const year = vehicle.registered === null ? null : Math.floor(vehicle.registered);
  return { category: 'vehicles', typeId: typeIdOf(vehicle), label: labelOf(vehicle), year, oftenFaked: false, vehicle };
}
