import type { FastifyInstance } from 'fastify';
import type { ZodTypeProvider } from 'fastify-type-provider-zod';
import { z } from 'zod';
import type { AppContext } from '../plugins/AppContext.ts';

const schema = { hide: true, body: z.object({ signedPayload: z.string().max(100_000) }) };

/** App Store Server Notifications, version 2. Apple's signature is their only authentication. */
export async function storeNotificationRoutes(app: FastifyInstance, { services }: AppContext): Promise<void> {
  app.withTypeProvider<ZodTypeProvider>().post('/webhooks/app-store', { schema }, async request => {
    await services.purchases.takeAppStoreNotification(request.body.signedPayload);
    return { done: true };
  });
}
