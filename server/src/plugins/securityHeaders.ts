import helmet from '@fastify/helmet';
import fastifyPlugin from 'fastify-plugin';
import type { AppContext } from './AppContext.ts';

/** The web app holds picked photos as `blob:` and `data:` URLs. */
const OWN_CONTENT = ["'self'", 'blob:', 'data:'];

export const securityHeaders = fastifyPlugin<AppContext>(async (app, { config }) => {
  const deployed = config.mode === 'deployed';
  await app.register(helmet, {
    strictTransportSecurity: deployed,
    // Expo's development server is on another port of the same host.
    crossOriginResourcePolicy: { policy: deployed ? 'same-origin' : 'same-site' },
    contentSecurityPolicy: {
      directives: {
        imgSrc: OWN_CONTENT,
        connectSrc: OWN_CONTENT,
        fontSrc: OWN_CONTENT,
        styleSrc: ["'self'", "'unsafe-inline'"],
        upgradeInsecureRequests: null,
      },
    },
  });

  // A copy in a browser's or a proxy's cache would outlive a deletion. The web app's own files opt out.
  app.addHook('onRequest', async (_request, reply) => {
    reply.header('cache-control', 'no-store');
  });
});
