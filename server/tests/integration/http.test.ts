import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { ENDPOINTS } from '@analyser/contract/schemas/endpoints';
import { buildApp } from '../../src/app.ts';
import { loadConfig } from '../../src/config.ts';
import { useServer } from '../support/testServer.ts';

const BUNDLE = `index-${'ab'.repeat(16)}.js`;
const DEPLOYED = { PUBLIC_URL: 'https://annonces.example', SIGNING_KEY: 'k'.repeat(32) };

const server = useServer();
const webDir = mkdtempSync(join(tmpdir(), 'analyser-web-'));
writeFileSync(join(webDir, 'index.html'), '<p>the app</p>');
writeFileSync(join(webDir, BUNDLE), 'void 0;'.repeat(1000));
afterAll(() => rmSync(webDir, { recursive: true }));

/** Injected, so that a request can claim any peer and Host without leaving the process. */
async function ask(request, env = {}) {
  const app = await buildApp({ ...server.backend, config: loadConfig(env) }, webDir);
  return app.inject(request).finally(() => app.close());
}

describe('local mode', () => {
  it.each([
    { remoteAddress: '192.168.1.30' },
    { headers: { host: 'rebound.example:3000' } },
    { headers: { host: 'localhost.rebound.example' } },
    { headers: { origin: 'https://elsewhere.example' } },
    { headers: { origin: 'null' } },
    { headers: { 'x-forwarded-for': '127.0.0.1' } },
    { headers: { forwarded: 'for=127.0.0.1' } },
  ])('refuses %j', async request => {
    expect((await ask({ url: '/api/server', ...request })).json()).toMatchObject({ code: 'forbidden' });
  });

  it("lets in Expo's development server", async () => {
    const headers = { origin: 'http://localhost:8081', 'access-control-request-method': 'PATCH' };
    expect((await ask({ method: 'OPTIONS', url: '/api/account', headers })).headers['access-control-allow-origin']).toBe(headers.origin);
  });

  it.each([
    ['192.168.1.30', 200],
    ['203.0.113.9', 403],
  ])('with LAN_ADDRESS, answers %s with %i', async (remoteAddress, status) => {
    const request = { url: '/api/server', remoteAddress, headers: { host: '192.168.1.20:3000' } };
    expect((await ask(request, { LAN_ADDRESS: '192.168.1.20' })).statusCode).toBe(status);
  });
});

describe('a deployed server', () => {
  it('ties passkeys to its public address, whatever the request claims', async () => {
    expect((await ask({ url: '/api/server', headers: { host: 'other.example' } }, DEPLOYED)).json()).toEqual({
      passkeyDomain: 'annonces.example',
    });
  });

  it('limits each client behind its proxy, and believes no other proxy', async () => {
    const env = { ...DEPLOYED, TRUST_PROXY: '10.0.0.0/8', REQUESTS_PER_MINUTE: '1' };
    const via = async (remoteAddress, client) =>
      (await ask({ url: '/api/server', remoteAddress, headers: { 'x-forwarded-for': client } }, env)).statusCode;

    expect([await via('10.0.0.1', '203.0.113.1'), await via('10.0.0.1', '203.0.113.2'), await via('10.0.0.2', '203.0.113.1')]).toEqual([
      200, 200, 429,
    ]);
    expect([await via('203.0.113.3', '198.51.100.1'), await via('203.0.113.3', '198.51.100.2')]).toEqual([200, 429]);
    server.advanceClock(60_000);
    expect(await via('10.0.0.1', '203.0.113.1')).toBe(200);
  });
});

describe('the web app', () => {
  it.each(['/', '/sign-in', '/ads/7c9e6679-7425-40de-944b-e07fc1f90ae7', '/new?url=https://www.vinted.fr/items/1'])(
    'opens at %s',
    async url => {
      expect(await ask(url)).toMatchObject({ body: '<p>the app</p>', headers: { 'cache-control': 'no-cache' } });
    }
  );

  it('has its bundle compressed and cached for good', async () => {
    const { headers } = await ask({ url: `/${BUNDLE}`, headers: { 'accept-encoding': 'gzip' } });
    expect(headers).toMatchObject({ 'content-encoding': 'gzip', 'cache-control': expect.stringContaining('immutable') });
  });

  it.each(['/api/nothing', '/missing.js', '/.env', '/a/..%2f..%2fpackage.json', '/%00.js', '/%E0%A4%A'])(
    'answers %s with an error of the API',
    async url => {
      expect(['not_found', 'invalid_request']).toContain((await ask(url)).json().code);
    }
  );
});

it.each([
  ['/privacy?lang=en', 'fr', 'spent store receipt'],
  ['/privacy', 'de, en;q=0.8, fr;q=0.5', 'What is kept'],
  ['/privacy?lang=<b>', 'de', 'Ce qui est conservé'],
  ['/delete-account', 'fr-FR,en;q=0.8', 'Code de suppression'],
])('serves %s to a browser in "%s"', async (url, language, words) => {
  expect((await ask({ url, headers: { 'accept-language': language } })).body).toContain(words);
});

it('describes every endpoint of the contract in OpenAPI', async () => {
  const { paths } = (await ask('/api/openapi.json')).json();

  for (const [name, { path, method }] of Object.entries(ENDPOINTS)) {
    expect(paths[path.replace(/:(\w+)/g, '{$1}')][method.toLowerCase()].operationId).toBe(name);
  }
  expect(paths['/api/images'].post.requestBody.content).toHaveProperty(['multipart/form-data']);
});

describe('a bad request', () => {
  it.each([
    ['broken JSON', { method: 'POST', url: '/api/ads', payload: '{"note": SECRET' }, 400],
    ['a wrong field', { method: 'POST', url: '/api/ads', payload: { buyingMethod: 'SECRET' } }, 400],
    ['a huge body', { method: 'POST', url: '/api/ads', payload: { note: 'SECRET'.repeat(200_000) } }, 413],
    ['a made-up cursor', { url: '/api/ads?cursor=SECRET' }, 400],
    ['a made-up id', { url: '/api/ads/SECRET' }, 400],
  ])('with %s is refused, and neither echoed nor logged', async (_name, request, status) => {
    const headers = { authorization: `Bearer ${(await server.signIn()).token}`, 'content-type': 'application/json' };
    const answer = await ask({ ...request, headers });

    expect(answer.statusCode).toBe(status);
    expect(answer.body + server.logs.join()).not.toContain('SECRET');
  });

  it('cannot smuggle a column in through the query string', async () => {
    const buyer = await server.signIn();
    const { ad } = await buyer.analyse();
    const request = { method: 'PATCH', url: `/api/ads/${ad.id}?currency=USD`, payload: { state: 'sold' } };

    const { detail } = (await ask({ ...request, headers: { authorization: `Bearer ${buyer.token}` } })).json();
    expect(detail.ad).toMatchObject({ currency: 'EUR', state: 'live' });
  });
});
