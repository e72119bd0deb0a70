import { basename, extname } from 'node:path';
import { ApiError } from '@analyser/contract/schemas/errors';
import compress from '@fastify/compress';
import fastifyStatic from '@fastify/static';
import type { FastifyInstance } from 'fastify';

/** Expo puts a hash of its content in the name of every bundle and asset. */
const HASHED_NAME = /[0-9a-f]{32}/;
const SERVER_PATH = /^(api(\/|$)|\.)/;

export async function webAppRoutes(app: FastifyInstance, { webDir }: { webDir: string }): Promise<void> {
  await app.register(compress, { encodings: ['br', 'gzip'] });
  await app.register(fastifyStatic, {
    root: webDir,
    serve: false,
    cacheControl: false,
    setHeaders: (reply, path) =>
      reply.header('cache-control', HASHED_NAME.test(basename(path)) ? 'public, max-age=31536000, immutable' : 'no-cache'),
  });

  app.get<{ Params: { '*': string } }>('/*', { schema: { hide: true } }, (request, reply) => {
    const path = request.params['*'];
    if (SERVER_PATH.test(path)) throw new ApiError('not_found');
    // A path that names no file is one of the app's screens.
    return reply.sendFile(extname(path) ? path : 'index.html');
  });
}
