import type { Generation, VehicleKind, VehicleMake, VehicleModel } from '../../../types/vehicle.ts';
import { VEHICLE_KINDS } from './kinds.ts';

const GENERATION = /^(?:(\S+) )?(\d{4})(?:-(\d{4}))? (\d+)hp (?:(\d+)cc )?(=?)(\d+)$/;

const split = (text: string, separator: string): string[] => text.split(separator).map(part => part.trim());

function parseKind(word: string): VehicleKind {
  if (!Object.hasOwn(VEHICLE_KINDS, word)) throw new Error(`Unknown vehicle kind "${word}"`);
  return word as VehicleKind;
}

function parseGeneration(cell: string): Generation {
  const match = GENERATION.exec(cell);
  if (!match) throw new Error(`Malformed vehicle generation "${cell}"`);
  const [, codes, fromYear, toYear, powerHp, displacementCc, collectable, price] = match;
  return {
    codes: codes?.split('/') ?? [],
    fromYear: Number(fromYear),
    toYear: toYear ? Number(toYear) : null,
    powerHp: Number(powerHp),
    displacementCc: displacementCc ? Number(displacementCc) : null,
    price: Number(price),
    collectable: collectable === '=',
  };
}

function parseModels(line: string, make: string): VehicleModel[] {
  const [names = '', kind = '', ...cells] = split(line, '|');
  const kindWords = kind.split(' ');
  const generations = cells.map(parseGeneration);
  if (generations.length === 0) throw new Error(`No generation for vehicle "${names}"`);
  return split(names, '/').map(sibling => {
    const aliases = split(sibling.replace('*', ''), ',');
    return {
      make,
      name: aliases[0] ?? '',
      aliases,
      unmistakable: sibling.includes('*'),
      kind: parseKind(kindWords.at(-1) ?? ''),
      electric: kindWords.includes('electric'),
      prized: kindWords.includes('prized'),
      generations: generations.map((each, index) => ({ ...each, toYear: each.toYear ?? generations[index + 1]?.fromYear ?? null })),
      versions: [],
    };
  });
}

function parseMake(block: string): VehicleMake {
  const [heading = '', ...lines] = split(block, '\n');
  const [names = '', kind = 'car', priceLevel = '1'] = split(heading.replace('# ', ''), '|');
  const aliases = split(names, ',');
  const name = aliases[0] ?? '';
  const models: VehicleModel[] = [];
  for (const line of lines) {
    const base = line.startsWith('+ ') ? models.at(-1) : undefined;
    const parsed = parseModels(base ? line.slice(2) : line, name);
    if (base) base.versions.push(...parsed.map(version => ({ ...version, name: `${base.name} ${version.name}` })));
    else models.push(...parsed);
  }
  return { name, aliases, kind: parseKind(kind), priceLevel: Number(priceLevel), models };
}

/**
 * Reads a table of makes, parted by blank lines:
 *
 *     # Make, alias | usual kind, when not car | its prices over those usual for that kind, when not 1
 *     Model*, alias / Model of the same price | [electric] [prized] kind | [code/code] from[-to] 90hp [125cc] price | next generation…
 *     + Version of the model above, alias | kind | generations…
 *
 * A star marks a name that needs no make. A generation with no end runs until the next one, or is still on sale.
 * An engine size is given where one name covers several: the price then follows the size in the ad.
 * A price after `=` is a collectable's value today.
 */
export function parseTable(table: string): VehicleMake[] {
  return split(table.trim(), '\n\n').map(parseMake);
}
