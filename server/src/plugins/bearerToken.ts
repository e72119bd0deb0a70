import { ApiError } from '@analyser/contract/schemas/errors';
import type { FastifyRequest } from 'fastify';

export function bearerToken(request: FastifyRequest): string {
  const token = /^Bearer (\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
  if (!token) throw new ApiError('unauthorized');
  return token;
}
