import fc from 'fast-check';
import { feed } from './feed.ts';
import { mangledText, sample } from './mangle.ts';
import { LINKS } from './soundInputs.ts';
import { useWatchedServer } from './watchedServer.ts';

const server = useWatchedServer();

it('withstands 2,000 malformed links', async () => {
  const links = sample(fc.oneof(...LINKS.map(mangledText)), 2_000);
  const outcomes = await feed(server, links, (buyer, url) => buyer.submit({ url, content: undefined }));
  expect(outcomes).toEqual(expect.arrayContaining(['unsupported_site', 'invalid_request', 'duplicate_ad', 'fetch_blocked']));
});
