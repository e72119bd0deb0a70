import { z } from 'zod';
import type { Kind } from '../../types/goods.ts';
import { capitalise, idOf, labelOf } from './aliases.ts';
import { APPLIANCE_KINDS } from './kinds/appliances.ts';
import { ELECTRONICS_KINDS } from './kinds/electronics.ts';
import { FASHION_KINDS } from './kinds/fashion.ts';
import { HOME_KINDS } from './kinds/home.ts';
import { LEISURE_KINDS } from './kinds/leisure.ts';
import { SECTORS } from './sectors.ts';
import { aliasesCell, numberCell, readTable, referenceCell, wordsCell } from './table.ts';

const TABLES = [APPLIANCE_KINDS, ELECTRONICS_KINDS, FASHION_KINDS, HOME_KINDS, LEISURE_KINDS];

const flag = z.enum(['accessory', 'part', 'general', 'vague', 'dominant', 'supplied', 'child']);
const quantity = z
  .string()
  .regex(/^x\d+$/)
  .transform(word => Number(word.slice(1)));
const size = z.preprocess(
  (word: string) => /^(?<value>\d+)(?<unit>[a-z]+)$/.exec(word)?.groups,
  z.object({ value: numberCell, unit: z.enum(['gb', 'in', 'kg', 'l', 'cm', 'seat']) })
);
const traitsCell = wordsCell.pipe(z.array(z.union([flag, quantity, size]))).optional();

const heading = z.tuple([referenceCell(SECTORS), z.string().optional(), traitsCell]);
const row = z.tuple([aliasesCell, aliasesCell, aliasesCell, numberCell, traitsCell]);

function toKind([[sector, typeId, shared = []], [fr, en, other, usedPrice, own = []]]: [
  z.infer<typeof heading>,
  z.infer<typeof row>,
]): Kind {
  const traits = [...shared, ...own];
  return {
    id: idOf(labelOf(en)),
    label: { fr: capitalise(labelOf(fr)), en: capitalise(labelOf(en)) },
    aliases: { fr, en, other },
    sector,
    typeId: typeId || null,
    usedPrice,
    usualSize: traits.find(trait => typeof trait === 'object') ?? null,
    usualQuantity: traits.find(trait => typeof trait === 'number') ?? 1,
    traits: traits.filter(trait => typeof trait === 'string'),
  };
}

export const KINDS: Kind[] = TABLES.flatMap(table => readTable(table, heading, row)).map(toKind);

export const KINDS_BY_ID = new Map(KINDS.map(kind => [kind.id, kind]));
