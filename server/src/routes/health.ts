import type { FastifyInstance } from 'fastify';
import type { AppContext } from '../plugins/AppContext.ts';

const PROBE = { schema: { hide: true }, logLevel: 'warn' } as const;

export async function healthRoutes(app: FastifyInstance, { services }: AppContext): Promise<void> {
  app.get('/health', PROBE, async () => ({ status: 'alive' }));

  // Answers 503 without its database. A late purge is for the operator to act on, and no reason to stop serving.
  app.get('/ready', PROBE, async () => {
    const late = await services.erasure.latePurges();
    return { status: 'ready', latePurges: late.length, oldestLatePurge: late[0]?.requestedAt ?? null };
  });
}
