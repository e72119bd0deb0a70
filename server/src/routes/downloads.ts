import { ApiError } from '@analyser/contract/schemas/errors';
import { idSchema } from '@analyser/contract/schemas/scalars';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import type { ZodTypeProvider } from 'fastify-type-provider-zod';
import { z } from 'zod';
import type { AppContext } from '../plugins/AppContext.ts';
import { bearerToken } from '../plugins/bearerToken.ts';
import { EXPORT_PATH, imagePath, type Grant } from '../services/media/UrlSigner.ts';

/** A URL with no signature is forbidden like any other that we did not sign. */
const grantPart = z.string().default('');
const signed = { security: [], querystring: z.object({ owner: grantPart, expires: grantPart, signature: grantPart }) };

const IMAGE_SCHEMA = {
  ...signed,
  operationId: 'downloadImage',
  summary: 'A JPEG, by its signed URL',
  params: z.object({ imageId: idSchema }),
};
const EXPORT_SCHEMA = { ...signed, operationId: 'downloadExport', summary: 'A ZIP of all the data, by its signed URL' };

export async function downloadRoutes(app: FastifyInstance, { services }: AppContext): Promise<void> {
  /** The signature is enough, as a browser adds no token to an image or a download. Another user's token is refused. */
  async function ownerOf(request: FastifyRequest, path: string, grant: Grant): Promise<string> {
    const owner = services.signer.verify(path, grant);
    const caller = request.headers.authorization ? await services.signIn.authenticate(bearerToken(request)) : owner;
    if (caller !== owner) throw new ApiError('forbidden');
    return owner;
  }

  const routes = app.withTypeProvider<ZodTypeProvider>();

  routes.get(imagePath(':imageId'), { schema: IMAGE_SCHEMA }, async (request, reply) => {
    const { imageId } = request.params;
    const jpeg = await services.images.download(await ownerOf(request, imagePath(imageId), request.query), imageId);
    return reply.type('image/jpeg').send(jpeg);
  });

  routes.get(EXPORT_PATH, { schema: EXPORT_SCHEMA, exposeHeadRoute: false }, async (request, reply) => {
    const zip = await services.exports.download(await ownerOf(request, EXPORT_PATH, request.query));
    return reply.type('application/zip').header('content-disposition', 'attachment; filename="secondhand-ad-analyser.zip"').send(zip);
  });
}
