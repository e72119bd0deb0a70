import { LIMITS } from '@analyser/contract/rules/limits';
import { ApiError } from '@analyser/contract/schemas/errors';
import type { FastifyRequest } from 'fastify';

const FORM_OVERHEAD_BYTES = 4_096;

const malformed = (): ApiError => new ApiError('invalid_request', { message: 'Expected a multipart form with one part, file.' });

/**
 * A file past the limit keeps one byte too many, for which it is refused when it is cleaned.
 * The plugin's own check misses a cut that falls between two chunks.
 */
export async function uploadedFile(request: FastifyRequest): Promise<Buffer> {
  if (Number(request.headers['content-length']) > LIMITS.imageBytes + FORM_OVERHEAD_BYTES) throw new ApiError('image_too_large');
  const bytes = await request
    .file({ limits: { files: 1, fields: 0, fileSize: LIMITS.imageBytes + 1 }, throwFileSizeLimit: false })
    .then(part => part?.toBuffer())
    .catch(() => undefined);
  if (!bytes) throw malformed();
  return bytes;
}
