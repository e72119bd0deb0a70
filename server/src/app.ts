import Fastify, { LogController, type FastifyBaseLogger, type FastifyInstance } from 'fastify';
import { serializerCompiler, validatorCompiler } from 'fastify-type-provider-zod';
import { answerError, errors } from './plugins/errors.ts';
import { localMode } from './plugins/localMode.ts';
import { openApi } from './plugins/openApi.ts';
import { rateLimits } from './plugins/rateLimits.ts';
import { requestLog } from './plugins/requestLog.ts';
import { securityHeaders } from './plugins/securityHeaders.ts';
import { appAssociationRoutes } from './routes/appAssociations.ts';
import { downloadRoutes } from './routes/downloads.ts';
import { endpointRoutes } from './routes/endpoints.ts';
import { healthRoutes } from './routes/health.ts';
import { pageRoutes } from './routes/pages.ts';
import { storeNotificationRoutes } from './routes/storeNotifications.ts';
import { webAppRoutes } from './routes/webApp.ts';
import type { Backend } from './wiring.ts';

/** Long enough for a 10 MB upload on a poor connection. */
const REQUEST_TIMEOUT_MS = 120_000;

export async function buildApp({ config, logger, services }: Backend, webDir: string | null): Promise<FastifyInstance> {
  const app = Fastify({
    loggerInstance: logger as FastifyBaseLogger,
    logController: new LogController({ disableRequestLogging: true }),
    trustProxy: config.TRUST_PROXY ?? false,
    requestTimeout: REQUEST_TIMEOUT_MS,
    frameworkErrors: answerError,
    // A request on a connection that is already open is served to the end, rather than refused in Fastify's own words.
    return503OnClosing: false,
  });
  app.setValidatorCompiler(validatorCompiler);
  app.setSerializerCompiler(serializerCompiler);

  const context = { config, services };
  await app.register(errors);
  await app.register(requestLog);
  await app.register(securityHeaders, context);
  if (config.mode === 'local') await app.register(localMode, context);
  await app.register(healthRoutes, context);
  if (config.ROLE === 'worker') return app;

  await app.register(openApi);
  await app.register(async api => {
    await api.register(rateLimits, context);
    await api.register(endpointRoutes, context);
    await api.register(downloadRoutes, context);
    await api.register(storeNotificationRoutes, context);
  });
  await app.register(appAssociationRoutes, context);
  await app.register(pageRoutes);
  if (webDir) await app.register(webAppRoutes, { webDir });
  return app;
}
