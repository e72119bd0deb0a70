import swagger from '@fastify/swagger';
import fastifyPlugin from 'fastify-plugin';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';

export const MULTIPART = 'multipart/form-data';

/** An upload is streamed rather than validated, so it has no zod schema to be described from. */
const UPLOAD_BODY = { type: 'object', required: ['file'], properties: { file: { type: 'string', format: 'binary' } } };

export const openApi = fastifyPlugin(async app => {
  await app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Secondhand Ad Analyser', version: '1' },
      components: { securitySchemes: { bearer: { type: 'http', scheme: 'bearer' } } },
    },
    transform: route => {
      const { schema, url } = jsonSchemaTransform(route);
      return { url, schema: schema?.consumes?.includes(MULTIPART) ? { ...schema, body: UPLOAD_BODY } : schema };
    },
  });
  app.get('/api/openapi.json', { schema: { hide: true } }, async () => app.swagger());
});
