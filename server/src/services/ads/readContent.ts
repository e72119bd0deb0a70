import { readSupplied } from '@analyser/analysis/reading/readSupplied';
import type { AdFields } from '@analyser/analysis/types/ad';
import type { ImageText } from '@analyser/analysis/types/image';
import type { SuppliedContent } from '@analyser/contract/schemas/ad';
import type { Marketplace } from '@analyser/contract/schemas/enums';
import { ApiError } from '@analyser/contract/schemas/errors';
import type { Tx } from '../../db/Database.ts';
import { requireImage } from '../../repositories/images.ts';

export async function readContent(tx: Tx, content: SuppliedContent, marketplace: Marketplace | null): Promise<AdFields> {
  const screenshots: ImageText[] = [];
  for (const imageId of new Set(content.imageIds)) screenshots.push((await requireImage(tx, imageId)).readText);
  const fields = readSupplied({ pastedText: content.pastedText ?? null, screenshots, marketplace });
  if (!fields) throw new ApiError('nothing_readable');
  return fields;
}
