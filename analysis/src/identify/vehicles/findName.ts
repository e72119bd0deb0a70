import { isCarKind } from '../../knowledge/catalogue/vehicles/kinds.ts';
import { VEHICLE_MAKES } from '../../knowledge/catalogue/vehicles/makes.ts';
import type { VehicleMake, VehicleModel } from '../../types/vehicle.ts';
import type { AdText } from './adText.ts';
import { PhraseIndex, tokenise } from './PhraseIndex.ts';
import { withoutMileage } from './readMileage.ts';

/** The make and model that an ad names. */
export interface VehicleName {
  make: VehicleMake | null;
  model: VehicleModel | null;
  /** The make is written apart from the model's name. */
  makeStated: boolean;
  /** The index of the title's token where the name begins; null when the title has no name. */
  titlePosition: number | null;
  /** The tokens that follow the model's name, where its generation is told. */
  following: string[];
}

const DESCRIPTION_OPENING = 160;

/** Riders say "600 Hornet" as readily as "Hornet 600". */
function spellings({ aliases, kind }: VehicleModel): string[] {
  return isCarKind(kind) ? aliases : [...new Set(aliases.flatMap(alias => [alias, alias.replace(/^(\D{2,}) (\d{2,4})$/, '$2 $1')]))];
}

const MAKES = new PhraseIndex([...VEHICLE_MAKES.values()].map(make => [make, make.aliases]));
const MODELS = new PhraseIndex([...VEHICLE_MAKES.values()].flatMap(make => make.models).map(model => [model, spellings(model)]));

function nameIn(tokens: string[], knownMakes: VehicleMake[]): VehicleName {
  const makeMatches = MAKES.findLongest(tokens);
  const makes = [...makeMatches.flatMap(match => match.values), ...knownMakes];
  const makePosition = makeMatches[0]?.start ?? null;
  const isOfStatedMake = (model: VehicleModel): boolean => makes.some(make => make.name === model.make);
  const candidates = MODELS.findAll(tokens).flatMap(({ values, start, end }) => values.map(model => ({ model, start, end })));
  // "Mini" and "Vespa" name a make and its best-known model, so any other model of theirs comes first.
  const repeatsMake = (start: number, end: number): boolean => makeMatches.some(match => match.start === start && match.end === end);
  const found =
    candidates.find(({ model, start, end }) => isOfStatedMake(model) && !repeatsMake(start, end)) ??
    candidates.find(({ model }) => isOfStatedMake(model) || model.unmistakable || makes.length === 0);
  if (!found) return { make: makes[0] ?? null, model: null, makeStated: makes.length > 0, titlePosition: makePosition, following: [] };
  return {
    make: VEHICLE_MAKES.get(found.model.make) ?? null,
    model: found.model,
    makeStated: isOfStatedMake(found.model) && (knownMakes.length > 0 || makePosition !== found.start),
    titlePosition: Math.min(found.start, makePosition ?? Infinity),
    following: tokens.slice(found.end),
  };
}

/** Looks in the title, then in the site's attributes, then at the opening of the description. */
export function findName({ titleTokens, fields, description }: AdText): VehicleName {
  const filedMakes = MAKES.findLongest(tokenise(fields.make ?? '')).flatMap(match => match.values);
  const filed = nameIn(tokenise(`${filedMakes[0]?.name ?? ''} ${fields.model ?? ''}`), []);
  const titled = nameIn(titleTokens, filedMakes);
  const filedIsFuller = titled.model && filed.model?.name.startsWith(`${titled.model.name} `);
  if (titled.model && !filedIsFuller) return titled;
  if (filed.model) return { ...filed, titlePosition: titled.titlePosition };
  const described = nameIn(tokenise(withoutMileage(description.slice(0, DESCRIPTION_OPENING))), titled.make ? [titled.make] : []);
  const isSure = described.model && (described.makeStated || described.model.unmistakable);
  return isSure ? { ...described, titlePosition: titled.titlePosition } : titled;
}
