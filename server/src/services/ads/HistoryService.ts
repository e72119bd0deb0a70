import type { ApiOutput } from '@analyser/contract/schemas/api';
import type { Category } from '@analyser/contract/schemas/enums';
import { ApiError } from '@analyser/contract/schemas/errors';
import { idSchema } from '@analyser/contract/schemas/scalars';
import { z } from 'zod';
import { listAds, type HistoryPosition } from '../../repositories/ads.ts';
import type { Platform } from '../Platform.ts';
import { presentAd } from './presentAd.ts';

const cursorSchema = z.tuple([z.string().regex(/^\d{1,13}$/), idSchema]);

const cursorAt = ({ createdAt, id }: HistoryPosition): string => `${createdAt.getTime()}_${id}`;

function positionOf(cursor: string): HistoryPosition {
  const { data } = cursorSchema.safeParse(cursor.split('_'));
  if (!data) throw new ApiError('invalid_request', { message: 'cursor: Expected the nextCursor of an earlier page' });
  return { createdAt: new Date(Number(data[0])), id: data[1] };
}

export class HistoryService {
  constructor(private readonly platform: Platform) {}

  async page(
    userId: string,
    { category, cursor, limit }: { category?: Category; cursor?: string; limit: number }
  ): Promise<ApiOutput<'listAds'>> {
    const after = cursor ? positionOf(cursor) : undefined;
    // The extra row tells whether another page follows.
    const rows = await this.platform.database.asUser(userId, tx => listAds(tx, { category, after, limit: limit + 1 }));
    const last = rows.length > limit ? rows[limit - 1] : undefined;
    return { ads: rows.slice(0, limit).map(presentAd), nextCursor: last ? cursorAt(last) : null };
  }
}
