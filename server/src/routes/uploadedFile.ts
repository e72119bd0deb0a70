import { LIMITS } from '@analyser/contract/rules/limits';
import { ApiError } from '@analyser/contract/schemas/errors';
import type { FastifyRequest } from 'fastify';

const FORM_OVERHEAD_BYTES = 4_096;

const malformed = (): ApiError => new ApiError('invalid_request', { message: 'Expected a multipart form with one part, file.' });

export async function uploadedFile(request: FastifyRequest): Promise<Buffer> {
  if (Number(request.headers['content-length']) > LIMITS.imageBytes + FORM_OVERHEAD_BYTES) throw new ApiError('image_too_large');
  const bytes = await request
    .file({ limits: { files: 1, fields: 0, fileSize: LIMITS.imageBytes } })
    .then(part => part?.toBuffer())
    .catch((error: unknown) => {
      throw error instanceof request.server.multipartErrors.RequestFileTooLargeError ? new ApiError('image_too_large') : malformed();
    });
  if (!bytes) throw malformed();
  return bytes;
}
