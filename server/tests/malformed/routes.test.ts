import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { request as httpRequest } from 'node:http';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import fc from 'fast-check';
import { auditedAds } from '../support/audit.ts';
import { useStores } from '../support/stores/useStores.ts';
import { mangledBytes, mangledJson, mangledText, sample } from './mangle.ts';
import { newScene, SOUND_REQUESTS } from './soundRequests.ts';
import { useWatchedServer } from './watchedServer.ts';

const REQUESTS = 4_000;
const HANG_MS = 30_000;
/** Past its limit on headers Node hangs up, which a client cannot tell from a crash. */
const HEAD_CHARS = 7_000;
/** When one of these succeeds, the buyer or what the request names is gone. */
const ENDS_THE_SCENE = /^(signOut|requestDeletion|delete|discard)/;

const WEB_DIR = mkdtempSync(join(tmpdir(), 'analyser-web-'));
writeFileSync(join(WEB_DIR, 'index.html'), '<!doctype html><title>App</title>');
afterAll(() => rmSync(WEB_DIR, { recursive: true }));

const stores = useStores();
const server = useWatchedServer(() => ({ ...stores.env, WEB_DIR }));

/** HTTP's first line and headers cannot carry every character, so the others are percent-encoded. */
const mangledHead = text =>
  mangledText(text).map(mangled =>
    mangled.replace(/[^!-~]/gu, odd => Buffer.from(odd).toString('hex').replace(/../g, '%$&')).slice(0, HEAD_CHARS)
  );

function mangledRequest({ method, path, headers, body }) {
  const changes = [
    mangledHead(path.slice(1)).map(rest => ({ path: `/${rest}` })),
    fc
      .constantFrom(...Object.entries({ ...headers, origin: server.url }))
      .chain(([name, value]) => mangledHead(value).map(mangled => ({ headers: { ...headers, [name]: mangled } }))),
  ].map(arbitrary => ({ weight: 1, arbitrary }));
  if (body.length) changes.push({ weight: 2, arbitrary: fc.record({ body: mangledBytes(body) }) });
  if (headers['content-type'] === 'application/json') {
    changes.push({ weight: 6, arbitrary: mangledJson(JSON.parse(body)).map(json => ({ body: Buffer.from(JSON.stringify(json)) })) });
  }
  return fc.oneof(...changes).map(change => ({ method, path, headers, body, ...change }));
}

/** The status, or why none came. `fetch` would mend the path before sending it. */
const send = ({ body, ...head }) =>
  new Promise(resolve => {
    const fail = error => resolve(error.code);
    httpRequest(server.url, { ...head, signal: AbortSignal.timeout(HANG_MS) })
      .on('response', response =>
        response
          .on('error', fail)
          .on('end', () => resolve(response.statusCode))
          .resume()
      )
      .on('error', fail)
      .end(body);
  });

it('withstands 4,000 malformed requests, spread over its routes', async () => {
  const perRoute = Math.ceil(REQUESTS / SOUND_REQUESTS.length);
  let sent = 0;
  for (const [route, soundRequest] of SOUND_REQUESTS) {
    let scene = await newScene(server.url, stores);
    async function statusOf(request) {
      const status = await send(request);
      if (status === 200 && ENDS_THE_SCENE.test(route)) scene = await newScene(server.url, stores);
      return status;
    }

    for (let count = 0; count < perRoute; count++) {
      if (count % 30 === 0) await scene.buyer.buyThirtyCredits();
      const [request] = sample(mangledRequest(await soundRequest(scene)), 1, sent++);
      const status = await statusOf(request);
      if (!(status < 500)) server.report(`${route} gave ${status}`, { ...request, body: String(request.body) });
    }
    expect(`${route} gave ${await statusOf(await soundRequest(scene))}`).toMatch(/ gave 20[06]$/);
    await auditedAds(scene.buyer.api);
  }
  await server.expectUnharmed();
});
