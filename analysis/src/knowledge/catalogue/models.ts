import { z } from 'zod';
import type { Brand, Model } from '../../types/goods.ts';
import { idOf, labelOf } from './aliases.ts';
import { BRANDS } from './brands.ts';
import { KINDS_BY_ID } from './kinds.ts';
import { APPLIANCE_MODELS } from './models/appliances.ts';
import { AUDIO_VIDEO_MODELS } from './models/audioVideo.ts';
import { COMPUTER_MODELS } from './models/computers.ts';
import { FASHION_MODELS } from './models/fashion.ts';
import { GAMING_MODELS } from './models/gaming.ts';
import { HOME_MODELS } from './models/home.ts';
import { LEISURE_MODELS } from './models/leisure.ts';
import { PHONE_MODELS } from './models/phones.ts';
import { PHOTO_MODELS } from './models/photo.ts';
import { aliasesCell, numberCell, readTable, referenceCell, wordsCell } from './table.ts';

const TABLES = [
  APPLIANCE_MODELS,
  AUDIO_VIDEO_MODELS,
  COMPUTER_MODELS,
  FASHION_MODELS,
  GAMING_MODELS,
  HOME_MODELS,
  LEISURE_MODELS,
  PHONE_MODELS,
  PHOTO_MODELS,
];

const MID_YEAR_MONTH = 7;

const traitsCell = wordsCell.pipe(z.array(z.enum(['famous', 'faked', 'collectable'])));
const releaseCell = z
  .string()
  .regex(/^\d{4}(?:-(?:0[1-9]|1[0-2]))?$/)
  .transform(date => Number(date.slice(0, 4)) + ((Number(date.slice(5)) || MID_YEAR_MONTH) - 1) / 12);

const heading = z.tuple([referenceCell(BRANDS), referenceCell(KINDS_BY_ID), traitsCell.optional()]);
const row = z.tuple([aliasesCell, releaseCell, numberCell, numberCell, numberCell.optional()]);

export const withBrand = (name: string, brand: Brand): string => (name.includes(brand.name) ? name : `${brand.name} ${name}`);

function toModel([[brand, kind, traits = []], cells]: [z.infer<typeof heading>, z.infer<typeof row>]): Model {
  const [aliases, released, newPrice, usedPrice, size = null] = cells;
  const label = withBrand(labelOf(aliases), brand);
  return {
    id: `${kind.id}/${idOf(label)}`,
    label,
    aliases: traits.includes('famous') ? aliases.map(alias => `*${alias}`) : aliases,
    brand,
    kind,
    released,
    newPrice,
    usedPrice,
    size,
    broad: aliases.some(alias => alias.startsWith('~')),
    collectable: traits.includes('collectable'),
    oftenFaked: traits.includes('faked'),
  };
}

export const MODELS: Model[] = TABLES.flatMap(table => readTable(table, heading, row)).map(toModel);
