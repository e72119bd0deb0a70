import { loadConfig } from './config.ts';

const DEPLOYED = { PUBLIC_URL: 'https://annonces.example', SIGNING_KEY: 'k'.repeat(32) };

it('needs no setting to run on loopback, and ignores empty ones', () => {
  expect(loadConfig({ PORT: '', DATABASE_URL: '' })).toMatchObject({
    mode: 'local',
    HOST: '127.0.0.1',
    PORT: 3000,
    ANALYSIS_TIMEOUT_MS: 90_000,
  });
});

it('tightens the limits once deployed, unless they are set', () => {
  expect(loadConfig({ ...DEPLOYED, UPLOADS_PER_MINUTE: '5' })).toMatchObject({
    mode: 'deployed',
    SIGNUPS_PER_HOUR: 10,
    UPLOADS_PER_MINUTE: 5,
  });
});

it.each([
  ['HOST', { HOST: '0.0.0.0' }],
  ['PORT', { PORT: 'http' }],
  ['ANALYSIS_TIMEOUT_MS', { ANALYSIS_TIMEOUT_MS: '0' }],
  ['LAN_ADDRESS', { LAN_ADDRESS: '203.0.113.9' }],
  ['LAN_ADDRESS', { ...DEPLOYED, LAN_ADDRESS: '192.168.1.20' }],
  ['TRUST_PROXY', { TRUST_PROXY: '10.0.0.1' }],
  ['TRUST_PROXY', { ...DEPLOYED, TRUST_PROXY: 'true' }],
  ['TRUST_PROXY', { ...DEPLOYED, TRUST_PROXY: '10.0.0.1, 0.0.0.0/0' }],
  ['PUBLIC_URL', { ...DEPLOYED, PUBLIC_URL: 'http://annonces.example' }],
  ['SIGNING_KEY', { ...DEPLOYED, SIGNING_KEY: '' }],
  ['SIGNING_KEY', { ...DEPLOYED, SIGNING_KEY: 'hunter2' }],
  ['DATABASE_URL', { DATABASE_URL: 'mysql://me:hunter2@localhost/ads' }],
  ['PAGE_FETCH_ORIGIN', { ...DEPLOYED, PAGE_FETCH_ORIGIN: 'http://127.0.0.1:9000' }],
  ['ROLE', { ROLE: 'worker' }],
  ['S3_BUCKET', { S3_BUCKET: 'media' }],
])('names %s, and no secret, when it refuses %j', (setting, env) => {
  expect(() => loadConfig(env)).toThrow(`${setting}: `);
  expect(() => loadConfig(env)).not.toThrow('hunter2');
});
