import Fastify from 'fastify';
import { appStore } from './appStore.ts';
import { googlePlay } from './googlePlay.ts';

const APP_ID = 'com.example.adanalyser';

/** Both stores on one loopback port. Set `outage` to `{ path, status }` to fail matching requests; with no status, the line drops. */
export function useStores() {
  const http = Fastify();
  const stores = { outage: null, failedRequests: 0 };
  beforeAll(async () => {
    http.addHook('onRequest', async (request, reply) => {
      if (!stores.outage || !request.url.includes(stores.outage.path ?? '/')) return;
      stores.failedRequests += 1;
      if (stores.outage.status) return reply.code(stores.outage.status).send({});
      reply.hijack();
      request.socket.destroy();
    });
    stores.app_store = await appStore(http, APP_ID);
    stores.google_play = googlePlay(http, APP_ID);
    const STORE_API_ORIGIN = await http.listen({ host: '127.0.0.1', port: 0 });
    stores.env = { APP_ID, STORE_API_ORIGIN, ...stores.app_store.env, ...stores.google_play.env };
  });
  afterEach(() => void Object.assign(stores, { outage: null, failedRequests: 0 }));
  afterAll(() => http.close());
  return stores;
}
