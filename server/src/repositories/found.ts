import { ApiError } from '@analyser/contract/schemas/errors';
import { lostItsOwner } from '../db/databaseErrors.ts';

/** Another user's row is as absent as one that never existed. */
export function found<Row>(row: Row | null | undefined): Row {
  if (row === undefined || row === null) throw new ApiError('not_found');
  return row;
}

/** For background work on something that its owner may delete at any moment. */
export function ignoreGone(error: unknown): undefined {
  if (lostItsOwner(error) || (error instanceof ApiError && ['not_found', 'unauthorized'].includes(error.code))) return undefined;
  throw error;
}
