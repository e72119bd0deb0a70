import { isIP } from 'node:net';
import { promisify } from 'node:util';
import { publicLookup } from './publicLookup.ts';

const answers = addresses => addresses.map(address => ({ address, family: isIP(address) }));
const lookUp = (resolver, options = {}) => promisify(publicLookup(resolver))('site.example', options);

it.each([
  ...['127.0.0.1', '0.0.0.0', '10.1.2.3', '172.16.0.1', '192.168.1.1', '169.254.1.1', '100.64.0.1', '224.0.0.1'],
  ...['::1', '::', 'fe80::1', 'fd00::1', '::ffff:10.0.0.1', '64:ff9b::a00:1'],
])('refuses %s, even beside a public address', async address => {
  await expect(lookUp(async () => answers(['93.184.216.34', address]))).rejects.toThrow('public addresses only');
});

it('hands over the very addresses that it checked', async () => {
  const resolved = answers(['93.184.216.34', '2606:2800:220:1::1']);
  expect(await lookUp(async () => resolved)).toBe('93.184.216.34');
  expect(await lookUp(async () => resolved, { all: true })).toEqual(resolved);
});

it('fails when the name does not resolve', async () => {
  await expect(lookUp(async () => [])).rejects.toThrow('public addresses only');
  await expect(lookUp(() => Promise.reject(new Error('ENOTFOUND')))).rejects.toThrow('ENOTFOUND');
});
