import { once } from 'node:events';
import { createServer } from 'node:http';
import { gzipSync } from 'node:zlib';
import { parseAdLink } from '@analyser/contract/rules/links';
import { adPage } from '../../../tests/support/marketplaceStandIn.ts';
import { HttpPageSource } from './HttpPageSource.ts';

const LINK = parseAdLink('https://www.leboncoin.fr/vi/4200000017.htm');
const PAGE = adPage({ subject: 'Théière' });
const OVERSIZED = PAGE.padEnd(12 * 1024 * 1024 + 1);

let respond;
let requests;
const server = createServer((request, response) => respond(response, requests.push(request)));
beforeAll(() => once(server.listen(0, '127.0.0.1'), 'listening'));
afterAll(() => server.close().closeAllConnections());

const standIn = () => `http://127.0.0.1:${server.address().port}`;

/** Every request goes to the stand-in, whatever host a redirect names. */
function fetchAd(answer, { origin = standIn(), link = LINK, timeoutMs, signal = new AbortController().signal } = {}) {
  [respond, requests] = [answer, []];
  return new HttpPageSource(origin, timeoutMs).fetchAd(link, signal);
}

const plain = body => response => response.end(body);
const gzipped = body => response => response.writeHead(200, { 'content-encoding': 'gzip' }).end(gzipSync(body));
const redirects =
  (...locations) =>
  (response, visit) =>
    locations[visit - 1] ? response.writeHead(302, { location: locations[visit - 1], 'set-cookie': 'a=1' }).end() : response.end(PAGE);

it.each([
  ['plain', plain],
  ['compressed', gzipped],
])('reads a %s page in one request, under its own name', async (_, answer) => {
  expect(await fetchAd(answer(PAGE))).toMatchObject({ title: 'Théière' });
  expect(requests.map(({ headers }) => headers['user-agent'])).toEqual([expect.stringMatching(/^SecondhandAdAnalyser/)]);
});

it.each([
  [403, 'blocked'],
  [429, 'blocked'],
  [500, 'blocked'],
  [404, 'removed'],
  [410, 'removed'],
])('takes status %i as %s, with no retry', async (status, outcome) => {
  expect(await fetchAd(response => response.writeHead(status).end(PAGE))).toBe(outcome);
  expect(requests).toHaveLength(1);
});

it.each([
  ['fetching is off', { origin: 'off' }],
  ['the link names no ad', { link: parseAdLink('https://www.facebook.com/share/1XyZ/') }],
])('asks for nothing when %s', async (_, options) => {
  expect(await fetchAd(plain(PAGE), options)).toBe('blocked');
  expect(requests).toHaveLength(0);
});

describe('redirects', () => {
  it('follows them within the site, with no cookie', async () => {
    expect(await fetchAd(redirects('/a', 'https://leboncoin.fr/b?c=1'))).toMatchObject({ title: 'Théière' });
    expect(requests.map(({ url }) => url)).toEqual(['/vi/4200000017.htm', '/a', '/b?c=1']);
    expect(requests.at(-1).headers.cookie).toBeUndefined();
  });

  it.each([
    'https://shop.example/',
    '//leboncoin.fr.shop.example/',
    'https://www.vinted.fr/items/1',
    'http://www.leboncoin.fr/b',
    'https://www.leboncoin.fr:8443/b',
    'https://user@www.leboncoin.fr/b',
    'https://',
  ])('stops at a later one to %s', async location => {
    expect(await fetchAd(redirects('/a', location))).toBe('blocked');
    expect(requests).toHaveLength(2);
  });

  it.each([
    ['a loop', ['/a', '/b', '/a'], 3],
    ['a long chain', ['/a', '/b', '/c', '/d', '/e'], 5],
  ])('gives up on %s', async (_, locations, count) => {
    expect(await fetchAd(redirects(...locations))).toBe('blocked');
    expect(requests).toHaveLength(count);
  });
});

it.each(
  [
    ['is over 12 MB', plain(OVERSIZED)],
    ['inflates to over 12 MB', gzipped(OVERSIZED)],
    ['breaks off', response => response.write(PAGE, () => response.destroy())],
    ['never starts', () => undefined, 100],
    ['never ends', response => response.write(PAGE), 100],
  ].map(([fault, answer, timeoutMs]) => ({ fault, answer, timeoutMs }))
)('gives up on a page that $fault', async ({ answer, timeoutMs }) => {
  expect(await fetchAd(answer, { timeoutMs })).toBe('blocked');
});

it('rejects when its caller gives up', async () => {
  const caller = new AbortController();
  await expect(fetchAd(() => caller.abort(new Error('Too late')), { signal: caller.signal })).rejects.toThrow('Too late');
});
