import type { Generation, VehicleKind, VehicleMake, VehicleModel } from '../../../types/vehicle.ts';
import { VEHICLE_KINDS } from './kinds.ts';

const GENERATION = /^(?:(\S+) )?(\d{4})(?:-(\d{4}))? (\d+)hp (=?)(\d+)$/;

const split = (text: string, separator: string): string[] => text.split(separator).map(part => part.trim());

function parseKind(word: string): VehicleKind {
  if (!Object.hasOwn(VEHICLE_KINDS, word)) throw new Error(`Unknown vehicle kind "${word}"`);
  return word as VehicleKind;
}

function parseGeneration(cell: string): Generation {
  const match = GENERATION.exec(cell);
  if (!match) throw new Error(`Malformed vehicle generation "${cell}"`);
  const [, codes, fromYear, toYear, powerHp, collectable, price] = match;
  return {
    codes: codes?.split('/') ?? [],
    fromYear: Number(fromYear),
    toYear: toYear ? Number(toYear) : null,
    powerHp: Number(powerHp),
    price: Number(price),
    collectable: collectable === '=',
  };
}

function parseModel(line: string, make: string): VehicleModel {
  const [names = '', kind = '', ...cells] = split(line, '|');
  const kindWords = kind.split(' ');
  const aliases = split(names.replace('*', ''), ',');
  const generations = cells.map(parseGeneration);
  if (generations.length === 0) throw new Error(`No generation for vehicle "${names}"`);
  return {
    make,
    name: aliases[0] ?? '',
    aliases,
    unmistakable: names.includes('*'),
    kind: parseKind(kindWords.at(-1) ?? ''),
    electric: kindWords.includes('electric'),
    prized: kindWords.includes('prized'),
    generations: generations.map((each, index) => ({ ...each, toYear: each.toYear ?? generations[index + 1]?.fromYear ?? null })),
    versions: [],
  };
}

function parseMake(block: string): VehicleMake {
  const [heading = '', ...lines] = split(block, '\n');
  const [names = '', kind = 'car'] = split(heading.replace('# ', ''), '|');
  const aliases = split(names, ',');
  const name = aliases[0] ?? '';
  const models: VehicleModel[] = [];
  for (const line of lines) {
    const base = line.startsWith('+ ') ? models.at(-1) : undefined;
    const model = parseModel(base ? line.slice(2) : line, name);
    if (base) base.versions.push({ ...model, name: `${base.name} ${model.name}` });
    else models.push(model);
  }
  return { name, aliases, kind: parseKind(kind), models };
}

/**
 * Reads a table of makes, parted by blank lines:
 *
 *     # Make, alias | usual kind, when not car
 *     Model*, alias | [electric] [prized] kind | [code/code] from[-to] 90hp price | next generation…
 *     + Version of the model above, alias | kind | generations…
 *
 * A star marks a name that needs no make. A generation with no end runs until the next one, or is still on sale.
 * A price after `=` is a collectable's value today.
 */
export function parseTable(table: string): VehicleMake[] {
  return split(table.trim(), '\n\n').map(parseMake);
}
