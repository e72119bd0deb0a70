import { ConnectionError } from '@analyser/contract/schemas/errors';
import { analyse, settle, TestPhone } from '../../tests/TestPhone';

async function usedPhone() {
  const phone = new TestPhone();
  const app = await phone.signedIn();
  await analyse(app);
  app.drafts.edit('new', { note: 'Budget 300' });
  await app.drafts.addPhotos('new', ['a.jpg']);
  return { phone, app };
}

const leftOn = phone => [...phone.storage.keys(), ...phone.secrets.keys(), ...phone.photos.keys()];
const lose = () => Promise.reject(new ConnectionError());

describe('deletion', () => {
  test('wipes the cache, drafts, photos, token and device key', async () => {
    const { phone, app } = await usedPhone();
    expect([...phone.storage.values()].join()).toContain('iPhone 13');
    await app.account.delete();
    await settle();
    expect(leftOn(phone)).toEqual([]);
    expect(phone.device.photoFiles.clearCaches).toHaveBeenCalled();
    expect(app.stores.account.getState().account).toBeNull();
  });

  test('wipes even when its reply is lost', async () => {
    const { phone, app } = await usedPhone();
    phone.intercept.deleteAccount = send => send().then(lose);
    await app.account.delete();
    expect(leftOn(phone)).toEqual([]);
  });

  test('wipes at the next launch when the connection stays down', async () => {
    const { phone, app } = await usedPhone();
    phone.intercept = { deleteAccount: send => send().then(lose), getAccount: lose };
    await expect(app.account.delete()).rejects.toMatchObject({ code: 'deletion_unconfirmed' });
    phone.intercept = {};
    await phone.launch();
    expect(leftOn(phone)).toEqual([]);
  });

  test('keeps everything when the request never arrived', async () => {
    const { phone, app } = await usedPhone();
    const before = leftOn(phone);
    phone.intercept.deleteAccount = lose;
    await expect(app.account.delete()).rejects.toBeInstanceOf(ConnectionError);
    expect(leftOn(phone)).toEqual(before);
  });

  test('is not undone by a reply that was on its way', async () => {
    const { phone, app } = await usedPhone();
    phone.intercept.listAds = send => send().finally(() => app.account.delete());
    await expect(app.history.refresh()).rejects.toMatchObject({ code: 'unauthorized' });
    expect(app.stores.ads.getState().ads).toEqual([]);
    expect(leftOn(phone)).toEqual([]);
  });

  test('made elsewhere wipes the data here at the next contact', async () => {
    const { phone } = await usedPhone();
    await phone.api.deleteAccount();
    await phone.launch();
    expect(leftOn(phone)).toEqual(['deviceKey']);
  });
});

test('signing out leaves only the device key, which opens the same account', async () => {
  const { phone, app } = await usedPhone();
  await app.account.signOut();
  expect(leftOn(phone)).toEqual(['deviceKey']);
  expect((await phone.signedIn()).stores.ads.getState().ads).toHaveLength(1);
});

describe('an expired token', () => {
  async function expiredPhone() {
    const { phone, app } = await usedPhone();
    phone.backend.expireTokens();
    await expect(app.account.refresh()).rejects.toMatchObject({ code: 'token_expired' });
    expect(app.stores.account.getState().account).toBeNull();
    return phone;
  }

  test('keeps the draft for the same user', async () => {
    const phone = await expiredPhone();
    expect((await phone.signedIn()).drafts.get('new').note).toBe('Budget 300');
    expect(phone.photos.size).toBe(1);
  });

  test('leaves nothing to a second account on the phone', async () => {
    const phone = await expiredPhone();
    phone.secrets.delete('deviceKey');
    const app = await phone.signedIn();
    expect(app.stores.ads.getState().ads).toEqual([]);
    expect([...phone.storage.values()].join()).not.toMatch(/iPhone|Budget/);
    expect(phone.photos.size).toBe(0);
  });
});
