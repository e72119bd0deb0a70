import { writeTestProof } from '@analyser/contract/rules/testProofs';
import { ConnectionError } from '@analyser/contract/schemas/errors';
import { analyse, CAR_LINK, settle, TestPhone } from '../../tests/TestPhone';

const listed = app => app.stores.ads.getState().ads;

test('every listed ad opens offline, later pages and unopened ads too', async () => {
  const phone = new TestPhone();
  const app = await phone.signedIn();
  const { api } = phone;
  const { id: accountId } = await api.getAccount();
  for (const paymentId of 'abcd') {
    await api.createPurchase({ store: 'test', productId: 'credits_30', proof: writeTestProof({ status: 'paid', accountId, paymentId }) });
  }
  for (let id = 1; id <= 105; id++) {
    await api.createAd({ url: `https://www.vinted.fr/items/${id}`, buyingMethod: 'delivery', idempotencyKey: `elsewhere-${id}` });
  }
  await app.history.refresh();
  expect(listed(app)).toHaveLength(100);
  await app.history.loadMore();
  await settle();

  phone.setOnline(false);
  const offline = await phone.launch();
  expect(listed(offline)).toHaveLength(105);
  const { id } = listed(offline).at(-1);
  await expect(offline.ads.load(id)).rejects.toBeInstanceOf(ConnectionError);
  expect(offline.stores.ads.getState().details[id].report.status).toBe('ready');
});

test('an ad deleted on another device leaves this one', async () => {
  const phone = new TestPhone();
  const app = await phone.signedIn();
  const adId = await analyse(app);
  await analyse(app, CAR_LINK);
  await phone.api.deleteAd({ adId });
  await app.history.refresh();
  expect(listed(app)).toMatchObject([{ category: 'vehicles' }]);
  expect([...phone.storage].join()).not.toContain(adId);
});

test('a damaged cache is filled again', async () => {
  const phone = new TestPhone();
  await analyse(await phone.signedIn());
  for (const key of phone.storage.keys()) if (key.startsWith('cache/')) phone.storage.set(key, '{"damaged');
  expect(listed(await phone.launch())).toHaveLength(1);
  expect([...phone.storage].join()).not.toContain('damaged');
});
