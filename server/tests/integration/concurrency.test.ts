import { randomBytes } from 'node:crypto';
import { newLink, once, outcomesOf } from '../support/buyer.ts';
import { useServer } from '../support/testServer.ts';

const server = useServer();

const times = (count, call) => Array.from({ length: count }, call);

test('50 submits at once on 3 credits make exactly 3 reports', async () => {
  const buyer = await server.signIn();
  const outcomes = await outcomesOf(times(50, () => buyer.submit()));

  expect(outcomes.toSorted()).toEqual([...Array(47).fill('no_credits'), 'ok', 'ok', 'ok']);
  const { ads } = await buyer.api.listAds({});
  const details = await Promise.all(ads.map(ad => buyer.settled(ad.id)));
  expect(details.flatMap(detail => detail.versions.map(version => version.status))).toEqual(['ready', 'ready', 'ready']);
  expect(await buyer.ledgerReasons()).toEqual(['signup', 'analysis', 'analysis', 'analysis']);
});

test('a submit sent ten times at once makes one ad and one debit', async () => {
  const buyer = await server.signIn();
  const request = { ...once(), url: newLink() };

  expect(new Set(await Promise.all(times(10, () => buyer.submit(request)))).size).toBe(1);
  expect(await buyer.ledgerReasons()).toEqual(['signup', 'analysis']);
});

test('one link submitted from two devices at once is a duplicate on one of them', async () => {
  const buyer = await server.signIn();
  const url = newLink();

  expect((await outcomesOf(times(2, () => buyer.submit({ url })))).toSorted()).toEqual(['duplicate_ad', 'ok']);
});

test.each([
  ['ten reassessments at once', once, 1],
  ['a reassessment sent ten times', () => ({ idempotencyKey: 'the-same-key' }), 10],
])('%s: one version and one debit', async (_name, key, accepted) => {
  const buyer = await server.signIn();
  const adId = (await buyer.analyse()).ad.id;
  await buyer.api.addEntry({ adId, ...once(), text: 'Oui, la facture est à mon nom.' });

  const outcomes = await outcomesOf(times(10, () => buyer.api.reassess({ adId, ...key() })));

  expect(outcomes.filter(outcome => !['analysis_running', 'nothing_new'].includes(outcome))).toEqual(Array(accepted).fill('ok'));
  expect((await buyer.settled(adId)).versions).toMatchObject([{ version: 2, status: 'ready' }, { version: 1 }]);
  expect((await buyer.api.getAccount()).credits).toBe(1);
});

test('a first sign-in sent five times at once makes one account with 3 credits', async () => {
  const deviceKey = randomBytes(32).toString('hex');
  const buyers = await Promise.all(times(5, () => server.signIn({ deviceKey })));

  expect(new Set(buyers.map(buyer => buyer.account.id)).size).toBe(1);
  expect(await buyers[0].api.getLedger()).toMatchObject({ credits: 3, entries: [{ reason: 'signup' }] });
});
