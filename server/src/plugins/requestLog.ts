import fastifyPlugin from 'fastify-plugin';

/** Logs the route's pattern in place of the URL, which can hold a signature or a shared text. */
export const requestLog = fastifyPlugin(async app => {
  app.addHook('onResponse', async (request, reply) => {
    const { method, routeOptions } = request;
    request.log.info({ method, route: routeOptions.url, status: reply.statusCode, ms: Math.round(reply.elapsedTime) }, 'request');
  });
});
