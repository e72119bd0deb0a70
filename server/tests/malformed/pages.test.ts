import { gzipSync } from 'node:zlib';
import fc from 'fast-check';
import { signIn } from '../support/buyer.ts';
import { useMarketplace } from '../support/marketplaceStandIn.ts';
import { feed } from './feed.ts';
import { mangledBytes, mangledJson, mangledText, sample } from './mangle.ts';
import { AD_ID, PAGES } from './soundInputs.ts';
import { useWatchedServer } from './watchedServer.ts';

const site = useMarketplace();
const server = useWatchedServer(site.env);

let lastAdId = Number(AD_ID);

function submitPage(buyer, { link, body, headers = {} }) {
  const id = String(++lastAdId);
  const page = typeof body === 'string' ? body.replaceAll(AD_ID, id) : body;
  const { url } = site.publish(response => response.writeHead(200, headers).end(page), link.replace(AD_ID, id));
  return buyer.submit({ url, content: undefined, buyingMethod: lastAdId % 2 ? 'pickup' : 'delivery' });
}

it('reads the pages from which the malformed ones are made', async () => {
  for (const { link, render, data } of PAGES) {
    const buyer = await signIn(server.url);
    const { ad } = await buyer.settled(await submitPage(buyer, { link, body: render(data) }));
    expect(ad).toMatchObject({ latestStatus: 'ready', askedPriceCents: expect.any(Number) });
  }
});

it('withstands 1,500 malformed pages', async () => {
  const pages = PAGES.flatMap(({ link, render, data }) => [
    { weight: 6, arbitrary: mangledJson(data).map(mangled => ({ link, body: render(mangled) })) },
    { weight: 3, arbitrary: mangledText(render(data)).map(body => ({ link, body })) },
    { weight: 1, arbitrary: mangledBytes(gzipSync(render(data))).map(body => ({ link, body, headers: { 'content-encoding': 'gzip' } })) },
  ]);
  expect(await feed(server, sample(fc.oneof(...pages), 1_500), submitPage)).toEqual(expect.arrayContaining(['ready', 'fetch_blocked']));
});
