import { isCarKind, VEHICLE_KINDS } from '../../knowledge/catalogue/vehicles/kinds.ts';
import type { Fuel, Vehicle } from '../../types/vehicle.ts';
import type { Bilingual } from '../../types/wording.ts';

const FUELS: Record<Fuel, Bilingual> = {
  petrol: { fr: 'essence', en: 'petrol' },
  diesel: { fr: 'diesel', en: 'diesel' },
  gas: { fr: 'au gaz', en: 'gas-powered' },
  hybrid: { fr: 'hybride', en: 'hybrid' },
  plug_in: { fr: 'hybride rechargeable', en: 'plug-in hybrid' },
  electric: { fr: 'électrique', en: 'electric' },
};
const AUTOMATIC: Bilingual = { fr: 'automatique', en: 'automatic' };

/** What the price takes from the engine, less what goes without saying: a Zoe is electric, and a hybrid automatic. */
function engineWords({ kind, model, generation, fuel, powerHp, gearbox, displacementCc }: Vehicle): Bilingual[] {
  if (!isCarKind(kind))
    return generation?.displacementCc && displacementCc ? [{ fr: `${displacementCc} cm³`, en: `${displacementCc} cc` }] : [];
  if (generation?.collectable) return [];
  const words: Bilingual[] = [];
  if (fuel && !model?.electric) words.push(FUELS[fuel]);
  if (powerHp) words.push({ fr: `${powerHp} ch`, en: `${powerHp} hp` });
  if (gearbox === 'automatic' && (fuel === null || fuel === 'petrol' || fuel === 'diesel')) words.push(AUTOMATIC);
  return words;
}

export function labelOf(vehicle: Vehicle): Bilingual {
  const { kind, make, model, generation } = vehicle;
  const { fr, en } = VEHICLE_KINDS[kind].label;
  if (!make) return { fr, en };
  if (!model) return { fr: `${fr} ${make.name}`, en: `${make.name} ${en.toLowerCase()}` };
  const name = [model.name.startsWith(make.name) ? null : make.name, model.name, generation?.codes[0]].filter(Boolean).join(' ');
  if (isCarKind(model.kind) && !isCarKind(kind)) return { fr: `${name} aménagé`, en: `${name} campervan` };
  return engineWords(vehicle).reduce((label, word) => ({ fr: `${label.fr} ${word.fr}`, en: `${label.en} ${word.en}` }), {
    fr: name,
    en: name,
  });
}
