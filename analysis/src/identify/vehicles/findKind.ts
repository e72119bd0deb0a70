import { isCarKind, KIND_WORDS } from '../../knowledge/catalogue/vehicles/kinds.ts';
import type { Vehicle, VehicleKind, VehicleModel } from '../../types/vehicle.ts';
import type { AdText } from './adText.ts';
import { PhraseIndex, tokenise } from './PhraseIndex.ts';

/** The kind of vehicle that an ad names in so many words. */
export interface SpokenKind {
  kind: VehicleKind | null;
  /** The index of the first token of the title that names a kind. */
  titlePosition: number | null;
}

const KINDS = new PhraseIndex(KIND_WORDS.map(([kind, words]) => [kind, words.split(', ')]));
const RIDDEN: VehicleKind[] = ['motorbike', 'cruiser', 'scooter', 'quad'];

export function findSpokenKind({ titleTokens, fields }: AdText): SpokenKind {
  const inTitle = KINDS.findLongest(titleTokens);
  const named = [...inTitle, ...KINDS.findLongest(tokenise(fields.body ?? ''))].flatMap(match => match.values);
  return { kind: KIND_WORDS.find(([kind]) => named.includes(kind))?.[0] ?? null, titlePosition: inTitle[0]?.start ?? null };
}

/** A "moto 500" is no Fiat. A camper's title often names the van that it is built on. */
export function canBe(spoken: VehicleKind | null, { kind }: VehicleModel): boolean {
  if (spoken === null || spoken === kind) return true;
  if (RIDDEN.includes(spoken)) return RIDDEN.includes(kind);
  return spoken === 'camper' ? isCarKind(kind) : isCarKind(spoken) && !RIDDEN.includes(kind);
}

export function kindOf(
  { make, model, displacementCc }: Pick<Vehicle, 'make' | 'model' | 'displacementCc'>,
  spoken: VehicleKind | null
): VehicleKind {
  if (model) return spoken === 'camper' && model.kind === 'van' ? spoken : model.kind;
  if (spoken === 'van' && make?.kind === 'camper') return make.kind;
  if (spoken && spoken !== 'car') return spoken;
  // Only riders give an engine's size in cubic centimetres: "Honda 125".
  const mayBeRidden = !make || (make.kind === 'car' && make.models.some(({ kind }) => RIDDEN.includes(kind)));
  return spoken === null && displacementCc !== null && mayBeRidden ? 'motorbike' : (make?.kind ?? 'car');
}
