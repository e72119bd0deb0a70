import { generationsOnSale } from '../../knowledge/catalogue/vehicles/generations.ts';
import type { Generation, Vehicle, VehicleModel } from '../../types/vehicle.ts';
import { tokenise } from './PhraseIndex.ts';

const ROMAN_NUMERALS = ['i', 'ii', 'iii', 'iv', 'v', 'vi', 'vii', 'viii'];
/** "R-Line" and "pack AMG" dress an ordinary car as the fast one. */
const LOOKALIKE = / (?:(?:pack|look|kit|style|jantes|volant) \S+|\S+ (?:line|ligne|design|dynamic|paket|tronic)|s s)(?= )/g;
const LEAST_SHARE_OF_VERSION_POWER = 0.85;
/** A convertible or a budget version can outlive its generation by this long. */
const LATE_REGISTRATION_YEARS = 7;

const spaced = (tokens: string[]): string => ` ${tokens.join(' ')} `;

/** The version of a model (GTI, RS) that the words name and that the power and year allow, or else the model itself. */
export function findVersion(
  model: VehicleModel,
  tokens: string[],
  { powerHp, fuel }: Pick<Vehicle, 'powerHp' | 'fuel'>,
  registered: number | null
): VehicleModel {
  const words = spaced(tokens).replace(' r s ', ' rs ').replace(LOOKALIKE, '');
  const isNamed = (version: VehicleModel): boolean => version.aliases.some(alias => words.includes(spaced(tokenise(alias))));
  const soldThen = (each: VehicleModel): Generation[] => (registered === null ? each.generations : generationsOnSale(each, registered, 1));
  const isPossible = (version: VehicleModel): boolean =>
    soldThen(version).some(generation => powerHp === null || powerHp >= generation.powerHp * LEAST_SHARE_OF_VERSION_POWER);
  const mustBeElectric = fuel === 'electric' || soldThen(model).length === 0;
  const isImplied = (version: VehicleModel): boolean => version.electric && mustBeElectric && soldThen(version).length > 0;
  return model.versions.find(version => isImplied(version) || (isNamed(version) && isPossible(version))) ?? model;
}

/** A numeral counts only right after the model's name ("Clio 4", not "Clio 5 portes"); a works code ("E46") counts anywhere. */
function namedGeneration(model: VehicleModel, following: string[], tokens: string[]): Generation | undefined {
  const [next = '', unit = ''] = following[0] === 'mk' ? following.slice(1) : following;
  const isCount = /^(portes?|p|places?|cv|l|doors?)$/.test(unit);
  const numeral = isCount ? null : (ROMAN_NUMERALS.find((_, index) => next === String(index + 1)) ?? next);
  const words = spaced(tokens);
  const isWritten = (code: string): boolean => (ROMAN_NUMERALS.includes(code) ? code === numeral : words.includes(spaced(tokenise(code))));
  return model.generations.find(({ codes }) => codes.some(code => isWritten(code.toLowerCase())));
}

/** Null when the ad does not tell, or when the year is outside every known generation. */
export function findGeneration(model: VehicleModel, following: string[], tokens: string[], registered: number | null): Generation | null {
  const named = namedGeneration(model, following, tokens);
  if (registered === null) return named ?? (model.generations.length === 1 ? (model.generations[0] ?? null) : null);
  if (named && generationsOnSale(model, registered, LATE_REGISTRATION_YEARS).includes(named)) return named;
  const onSale = generationsOnSale(model, registered, 1);
  // In its launch year, a generation is outsold by the one that it replaces.
  return onSale.findLast(({ fromYear }) => registered >= fromYear + 0.75) ?? onSale[0] ?? null;
}
