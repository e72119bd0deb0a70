import { ConnectionError } from '@analyser/contract/schemas/errors';
import { analyse, PHONE_LINK, spendAllCredits, TestPhone } from '../../tests/TestPhone';

let phone, app;

beforeEach(async () => {
  phone = new TestPhone();
  app = await phone.signedIn();
});

test('a draft survives a 402 and a restart, photos included', async () => {
  await spendAllCredits(app);
  app.drafts.edit('new', { link: PHONE_LINK, text: 'Pixel 8' });
  await app.drafts.addPhotos('new', ['a.jpg']);
  const draft = app.drafts.get('new');
  await expect(app.ads.create(PHONE_LINK, 'pickup')).rejects.toMatchObject({ code: 'no_credits' });
  expect((await phone.launch()).drafts.get('new')).toEqual(draft);
  expect([...phone.photos.keys()]).toEqual(draft.photoIds);
});

test('a draft resent after a lost reply costs one credit and one upload', async () => {
  phone.intercept.uploadImage = jest.fn(send => send());
  phone.intercept.createAd = send => send().then(() => Promise.reject(new ConnectionError()));
  await app.drafts.addPhotos('new', ['a.jpg']);
  await expect(app.ads.create(PHONE_LINK, 'pickup')).rejects.toBeInstanceOf(ConnectionError);
  delete phone.intercept.createAd;
  await app.ads.create(PHONE_LINK, 'pickup');
  expect(await phone.api.getAccount()).toMatchObject({ credits: 2 });
  expect(phone.intercept.uploadImage).toHaveBeenCalledTimes(1);
  expect(phone.photos.size).toBe(0);
});

test('an offline tick survives a restart and is not sent by itself', async () => {
  const adId = await analyse(app);
  const isSaved = async () => (await phone.api.getAd({ adId })).detail.report.checklist.some(item => item.checked);
  phone.setOnline(false);
  await expect(app.checklist.tick(adId, 'inspect', true)).rejects.toBeInstanceOf(ConnectionError);
  phone.setOnline(true);
  const restarted = await phone.launch();
  expect(await isSaved()).toBe(false);
  await restarted.checklist.saveUnsaved(adId);
  expect(await isSaved()).toBe(true);
});

test('deleting an ad erases its cached report and its draft', async () => {
  const adId = await analyse(app);
  await app.drafts.addPhotos(`entry/${adId}`, ['a.jpg']);
  await app.ads.delete(adId);
  expect([...phone.storage].join()).not.toContain(adId);
  expect(phone.photos.size).toBe(0);
});

test('photos are brought to 1600 px, and one still over 10 MB is refused alone', async () => {
  await expect(app.drafts.addPhotos('new', ['a.jpg', 'huge.jpg', 'b.jpg'])).rejects.toMatchObject({ code: 'image_too_large' });
  expect(phone.device.photoSource.compress).toHaveBeenCalledWith('a.jpg', 1_600);
  expect(app.drafts.get('new').photoIds).toHaveLength(2);
  expect(phone.photos.size).toBe(2);
});

test('an image that cannot be decoded is refused and the text stays', async () => {
  phone.device.photoSource.compress.mockRejectedValueOnce(new Error('decode'));
  app.drafts.edit('new', { text: 'Pixel 8' });
  await expect(app.drafts.addPhotos('new', ['a.jpg'])).rejects.toMatchObject({ code: 'corrupt_image' });
  expect(app.drafts.get('new')).toMatchObject({ text: 'Pixel 8', photoIds: [] });
});
