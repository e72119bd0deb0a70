import { ENDPOINTS, type Endpoint, type EndpointName } from '@analyser/contract/schemas/endpoints';
import { errorBodySchema } from '@analyser/contract/schemas/errors';
import multipart from '@fastify/multipart';
import type { FastifyInstance, FastifyRequest, FastifySchema } from 'fastify';
import type { AppContext } from '../plugins/AppContext.ts';
import { bearerToken } from '../plugins/bearerToken.ts';
import { MULTIPART } from '../plugins/openApi.ts';
import { perMinute } from '../plugins/rateLimits.ts';
import { createHandlers } from './handlers.ts';

declare module 'fastify' {
  interface FastifyRequest {
    /** The bearer token's user. Empty on an open endpoint. */
    userId: string;
  }
}

function schemaOf(operationId: string, { summary, open, params, query, body, upload, response }: Endpoint): FastifySchema {
  return {
    operationId,
    summary,
    security: open ? [] : [{ bearer: [] }],
    ...(params && { params }),
    ...(query && { querystring: query }),
    ...(body && { body }),
    ...(upload && { consumes: [MULTIPART] }),
    response: { 200: response, default: errorBodySchema },
  };
}

/** One route for each row of the contract's table. */
export async function endpointRoutes(app: FastifyInstance, context: AppContext): Promise<void> {
  await app.register(multipart);
  app.decorateRequest('userId', '');

  async function authenticate(request: FastifyRequest): Promise<void> {
    request.userId = await context.services.signIn.authenticate(bearerToken(request));
  }

  for (const [name, handle] of Object.entries(createHandlers(context))) {
    const endpoint: Endpoint = ENDPOINTS[name as EndpointName];
    // Fastify leaves a part with no schema unchecked, so such a part must not reach the handler.
    const checkedParts = (['params', 'query', 'body'] as const).filter(part => endpoint[part]);
    app.route({
      method: endpoint.method,
      url: endpoint.path,
      schema: schemaOf(name, endpoint),
      // After the rate limit, and before the body is read.
      preParsing: endpoint.open ? [] : [authenticate],
      config: endpoint.upload ? { rateLimit: perMinute('uploads', context.config.UPLOADS_PER_MINUTE) } : {},
      handler: request => handle(request, Object.assign({}, ...checkedParts.map(part => request[part])) as never),
    });
  }
}
