import { VEHICLE_KINDS } from '../../knowledge/catalogue/vehicles/kinds.ts';
import { TRIMS } from '../../knowledge/catalogue/vehicles/trims.ts';
import type { AdFields } from '../../types/ad.ts';
import type { Vehicle, VehicleIdentity, VehicleKind } from '../../types/vehicle.ts';
import { adTextOf, type AdText } from './adText.ts';
import { findGeneration, findVersion } from './findGeneration.ts';
import { findSpokenKind, kindOf } from './findKind.ts';
import { findName, type VehicleName } from './findName.ts';
import { impliedPower } from './impliedPower.ts';
import { isWholeVehicle } from './isWholeVehicle.ts';
import { labelOf } from './labelOf.ts';
import { PhraseIndex, tokenise } from './PhraseIndex.ts';
import { readEngine } from './readEngine.ts';
import { readMileage } from './readMileage.ts';
import { readRegistration } from './readRegistration.ts';
import { isFromDealer, isUndescribed } from './readSeller.ts';

const TRIM_IDS = new PhraseIndex(Object.entries(TRIMS).map(([id, { words }]) => [id, words.split(', ')]));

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
    undescribed: isUndescribed(text, name.model),
  };
}

function typeIdOf({ kind, fuel, trims }: Vehicle): string | null {
  if (kind === 'combi' && trims.includes('panelVan')) return 'van';
  const { typeId } = VEHICLE_KINDS[kind];
  return typeId === 'car' && fuel === 'electric' ? 'electric-car' : typeId;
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
