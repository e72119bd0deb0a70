import fc from 'fast-check';
import { feed } from './feed.ts';
import { mangledBytes, sample } from './mangle.ts';
import { AD_TEXTS, images } from './soundInputs.ts';
import { useWatchedServer } from './watchedServer.ts';

const server = useWatchedServer();

it('withstands 1,000 malformed images', async () => {
  const files = sample(fc.oneof(...(await images()).map(mangledBytes)), 1_000);
  const outcomes = await feed(server, files, async (buyer, bytes) => {
    const { id } = await buyer.upload(bytes);
    return buyer.submit({ content: { pastedText: AD_TEXTS[0], imageIds: [id] } });
  });
  expect(outcomes).toEqual(expect.arrayContaining(['corrupt_image', 'unsupported_image', 'ready']));
});
