import { generateKeyPairSync } from 'node:crypto';
import { writeTestProof } from '@analyser/contract/rules/testProofs';
import { loadConfig } from '../../src/config.ts';
import { useServer } from '../support/testServer.ts';

const DEPLOYED = { PUBLIC_URL: 'https://analyser.example', SIGNING_KEY: 'k'.repeat(32) };
const FINGERPRINT = Array(32).fill('AB').join(':');
const EC_KEY = generateKeyPairSync('ec', { namedCurve: 'P-256' }).privateKey.export({ type: 'pkcs8', format: 'pem' });

describe('a deployed server without store keys', () => {
  const server = useServer({
    ...DEPLOYED,
    APP_ID: 'com.example.adanalyser',
    APPLE_TEAM_ID: 'ABCDE12345',
    ANDROID_CERT_FINGERPRINTS: FINGERPRINT.toLowerCase(),
    ACCEPT_SANDBOX_PURCHASES: 'true',
  });

  it('says that purchases are unavailable, and never takes a test payment', async () => {
    const { api, account, ledgerReasons } = await server.signIn();
    const proof = writeTestProof({ status: 'paid', accountId: account.id, paymentId: 'payment-1' });
    expect((await api.listPacks()).stores).toEqual([]);
    await expect(api.createPurchase({ store: 'test', productId: 'credits_10', proof })).rejects.toMatchObject({
      code: 'purchases_unavailable',
    });
    expect(await ledgerReasons()).toEqual(['signup']);
  });

  it.each([
    ['apple-app-site-association', { webcredentials: { apps: ['ABCDE12345.com.example.adanalyser'] } }],
    [
      'assetlinks.json',
      [
        {
          relation: expect.arrayContaining(['delegate_permission/common.get_login_creds']),
          target: { namespace: 'android_app', package_name: 'com.example.adanalyser', sha256_cert_fingerprints: [FINGERPRINT] },
        },
      ],
    ],
  ])("vouches for the app's passkeys in %s", async (file, content) => {
    const response = await fetch(`${server.url}/.well-known/${file}`, { redirect: 'error' });
    expect(response.headers.get('content-type')).toMatch(/^application\/json/);
    expect(await response.json()).toEqual(content);
  });
});

it.each([
  ['STORE_API_ORIGIN: a deployed server', { STORE_API_ORIGIN: 'http://127.0.0.1:4000' }],
  ['APP_STORE_ROOT_FINGERPRINT: a deployed server', { APP_STORE_ROOT_FINGERPRINT: FINGERPRINT }],
  ['APP_STORE_PRIVATE_KEY: goes together', { APP_STORE_PRIVATE_KEY: EC_KEY }],
  ['GOOGLE_PLAY_PRIVATE_KEY: goes together', { GOOGLE_PLAY_CLIENT_EMAIL: 'receipts@project.example' }],
  ['APP_STORE_PRIVATE_KEY: Expected a private key', { APP_STORE_PRIVATE_KEY: 'AuthKey.p8' }],
  ['GOOGLE_PLAY_PRIVATE_KEY: Expected an RSA key', { GOOGLE_PLAY_PRIVATE_KEY: EC_KEY }],
])('refuses to start with "%s…"', (problem, settings) => {
  expect(() => loadConfig({ ...DEPLOYED, ...settings })).toThrow(problem);
});
