import fc from 'fast-check';
import { once } from '../support/buyer.ts';
import { feed } from './feed.ts';
import { mangledText, sample } from './mangle.ts';
import { AD_TEXTS, CHATS } from './soundInputs.ts';
import { useWatchedServer } from './watchedServer.ts';

const server = useWatchedServer();

it('withstands 1,000 malformed ad texts', async () => {
  const texts = sample(fc.oneof(...AD_TEXTS.map(mangledText)), 1_000);
  const outcomes = await feed(server, texts, (buyer, pastedText) => buyer.submit({ content: { pastedText } }));
  expect(outcomes).toContain('ready');
});

it('withstands 500 malformed seller replies, five to an ad', async () => {
  const replies = fc.array(fc.oneof(...CHATS.map(mangledText)), { minLength: 5, maxLength: 5 });
  const outcomes = await feed(server, sample(fc.tuple(fc.constantFrom(...AD_TEXTS), replies), 100), async (buyer, [pastedText, texts]) => {
    const adId = (await buyer.analyse({ content: { pastedText }, buyingMethod: 'delivery' })).ad.id;
    const saved = await Promise.allSettled(texts.map(text => buyer.api.addEntry({ adId, ...once(), text })));
    const fault = saved.find(({ reason }) => reason && reason.code !== 'invalid_request');
    if (fault) throw fault.reason;
    await buyer.api.reassess({ adId, ...once() });
    return adId;
  });
  expect(outcomes).toContain('ready');
});
