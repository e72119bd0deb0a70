import { once } from 'node:events';
import { createServer } from 'node:http';
import { newLink } from './buyer.ts';

export function adPage(fields = {}) {
  const ad = { subject: 'iPhone 13 128 Go', price_cents: 32_000, body: 'Très bon état, batterie 89 %.', ...fields };
  return `<html><body><script id="__NEXT_DATA__" type="application/json">${JSON.stringify({ props: { pageProps: { ad } } })}</script></body></html>`;
}

/** A marketplace on loopback. `publish` gives a link whose page is answered by `respond`, and counts its visits. */
export function useMarketplace() {
  const pages = new Map();
  const server = createServer((request, response) => pages.get(request.url)(response));
  beforeAll(() => once(server.listen(0, '127.0.0.1'), 'listening'));
  afterAll(() => server.close().closeAllConnections());

  return {
    env: () => ({ PAGE_FETCH_ORIGIN: `http://127.0.0.1:${server.address().port}` }),
    publish(respond, url = newLink()) {
      const page = { url, visits: 0 };
      pages.set(new URL(page.url).pathname, response => respond(response, ++page.visits));
      return page;
    },
  };
}
