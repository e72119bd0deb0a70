import { isCarKind } from '../../knowledge/catalogue/vehicles/kinds.ts';
import { VEHICLE_MAKES } from '../../knowledge/catalogue/vehicles/makes.ts';
import type { VehicleKind, VehicleMake, VehicleModel } from '../../types/vehicle.ts';
import type { AdText } from './adText.ts';
import { canBe } from './findKind.ts';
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

const YEAR = /^20[0-2]\d$/;
const DESCRIPTION_OPENING = 160;
/** With no make beside it, an everyday word or a number names a model only among the first tokens. */
const BARE_NAME_REACH = 3;
const ENGINE_LETTERS = /^(?:x?[dei]a?|c[di]|tds?|ti)$/;
const SMALL_ENGINE = /^(?:50|125)$/;
const POWER_OR_DISTANCE = /^(?:ch|cv|hp|th|eme|ans|\d{3})$/;
const STRONGEST_125_HP = 45;

/** Riders say "600 Hornet" as readily as "Hornet 600". */
function spellings({ aliases, kind }: VehicleModel): string[] {
  return isCarKind(kind) ? aliases : [...new Set(aliases.flatMap(alias => [alias, alias.replace(/^(\D{2,}) (\d{2,4})$/, '$2 $1')]))];
}

const MAKES = new PhraseIndex([...VEHICLE_MAKES.values()].map(make => [make, make.aliases]));
const MODELS = new PhraseIndex([...VEHICLE_MAKES.values()].flatMap(make => make.models).map(model => [model, spellings(model)]));

interface Mention {
  model: VehicleModel;
  start: number;
  end: number;
}

const isFullerName = (model: VehicleModel | null, than: VehicleModel): boolean => model?.name.startsWith(`${than.name} `) ?? false;

/** A learner's "Scrambler 125" is not the big bike of that name. */
function isTooBig({ kind, generations }: VehicleModel, tokens: string[]): boolean {
  const isSmallEngine = tokens.some((token, index) => SMALL_ENGINE.test(token) && !POWER_OR_DISTANCE.test(tokens[index + 1] ?? ''));
  return (
    isSmallEngine &&
    (kind === 'motorbike' || kind === 'cruiser') &&
    generations.every(each => each.powerHp > STRONGEST_125_HP && !each.displacementCc)
  );
}

/** With no make, "320d" is a BMW, but "125" or "530" alone is as likely an engine's size. */
function isBareFigure({ model, start, end }: Mention, tokens: string[]): boolean {
  const written = tokens.slice(start, end).join('');
  return /^\d+$/.test(written) && written !== model.name && !ENGINE_LETTERS.test(tokens[end] ?? '');
}

function mentionsIn(tokens: string[], spoken: VehicleKind | null): Mention[] {
  const mentions = MODELS.findAll(tokens).flatMap(({ values, start, end }) =>
    values.filter(model => canBe(spoken, model) && !isTooBig(model, tokens)).map(model => ({ model, start, end }))
  );
  // In "2008 Golf" and "2008 Peugeot 207", the number is a year.
  const opensWithYear =
    YEAR.test(tokens[0] ?? '') &&
    mentions.some(({ start, model }) => start > 0 && start <= 2 && model.name.length > 2 && tokenise(model.name)[0] === tokens[start]);
  return opensWithYear ? mentions.filter(({ start }) => start > 0) : mentions;
}

function nameIn(tokens: string[], knownMakes: VehicleMake[], spoken: VehicleKind | null): VehicleName {
  const makeMatches = MAKES.findLongest(tokens);
  const makes = [...makeMatches.flatMap(match => match.values), ...knownMakes];
  const makePosition = makeMatches[0]?.start ?? null;
  const isOfStatedMake = ({ model }: Mention): boolean => makes.some(make => make.name === model.make);
  // "Mini" and "Vespa" name a make and its best-known model, so any other model of theirs comes first.
  const repeatsMake = ({ start, end }: Mention): boolean => makeMatches.some(match => match.start === start && match.end === end);
  const mentions = mentionsIn(tokens, spoken);
  const first =
    mentions.find(mention => isOfStatedMake(mention) && !repeatsMake(mention)) ??
    mentions.find(
      mention =>
        isOfStatedMake(mention) ||
        mention.model.unmistakable ||
        (makes.length === 0 && mention.start <= BARE_NAME_REACH && !isBareFigure(mention, tokens))
    );
  if (!first) return { make: makes[0] ?? null, model: null, makeStated: makes.length > 0, titlePosition: makePosition, following: [] };
  const found = mentions.find(({ model }) => model.make === first.model.make && isFullerName(model, first.model)) ?? first;
  return {
    make: VEHICLE_MAKES.get(found.model.make) ?? null,
    model: found.model,
    makeStated: isOfStatedMake(found) && !repeatsMake(found),
    titlePosition: Math.min(first.start, makePosition ?? Infinity),
    following: tokens.slice(found.end),
  };
}

/** Looks in the title, then in the site's attributes, then at the opening of the description. */
export function findName({ titleTokens, fields, description }: AdText, spoken: VehicleKind | null): VehicleName {
  const filedMakes = MAKES.findLongest(tokenise(fields.make ?? '')).flatMap(match => match.values);
  const filed = nameIn(tokenise(`${filedMakes[0]?.name ?? ''} ${fields.model ?? ''}`), [], spoken);
  const titled = nameIn(titleTokens, filedMakes, spoken);
  if (titled.model && !isFullerName(filed.model, titled.model)) return titled;
  if (filed.model) return { ...filed, titlePosition: titled.titlePosition };
  const described = nameIn(tokenise(withoutMileage(description.slice(0, DESCRIPTION_OPENING))), titled.make ? [titled.make] : [], spoken);
  const isSure = described.model && (described.makeStated || described.model.unmistakable);
  return isSure ? { ...described, titlePosition: titled.titlePosition } : titled;
}
