import { readFile } from 'node:fs/promises';
import { eventually, newLink, PHONE_AD } from '../../server/tests/support/buyer.ts';
import { qrImage } from '../../server/tests/support/qrImage.ts';
import { BOTH_SIGN_INS, newestAd, useApp } from '../support/useApp.ts';

const MARKER = 'zqxmarker';

const { server, newPhone, signedInPhone } = useApp();

/** A user whose device holds the marker in a cached report, an entry and two drafts. */
async function markedUser(device = {}) {
  const user = await signedInPhone(device);
  const { phone } = user;
  const photo = await qrImage(MARKER);
  await phone.analyse({ url: newLink(), text: `${PHONE_AD} ${MARKER}`, note: MARKER });
  await phone.writeSellerInfo(`Saved ${MARKER}`, [photo]);
  await phone.tap('common.save');
  await phone.sees('1 seller entry not yet assessed');
  await phone.writeSellerInfo(`Draft ${MARKER}`, [photo]);
  await phone.tap('common.close');
  await phone.fillIn({ url: newLink(), note: MARKER });
  return user;
}

/** Which of the marker, the token, the account's id, a device key and a stored photo the browser holds. */
async function tracesOn(phone, { token, account }) {
  const stored = await phone.storage();
  const needles = { marker: MARKER, token, account: account.id, deviceKey: /"[0-9a-f]{64}"/, photo: '/9j/' };
  return Object.keys(needles).filter(name => stored.match(needles[name]));
}

async function expectSignedOutAndWiped(phone, user) {
  await phone.control('button', 'signIn.action').waitFor();
  await eventually(async () => !(await tracesOn(phone, user)).length);
  await expect(user.api.getAccount()).rejects.toMatchObject({ code: 'unauthorized' });
}

it("check 11: B gets neither A's ad nor A's photo", async () => {
  const a = await markedUser();
  const b = await signedInPhone();
  const { ad, entries } = await newestAd(a.api);
  const photoUrl = new URL(entries[0].images[0].url, server.url);
  const statusFor = async token => (await fetch(photoUrl, { headers: { authorization: `Bearer ${token}` } })).status;

  await b.phone.page.goto(`${server.url}/ads/${ad.id}`);
  await b.phone.sees(b.phone.t('errors.not_found'));
  expect(await b.api.getAdDetails({ adIds: [ad.id] })).toEqual({ details: [] });
  expect([await statusFor(a.token), await statusFor(b.token)]).toEqual([200, 403]);
  expect(await b.phone.storage()).not.toContain(MARKER);
});

it.each(BOTH_SIGN_INS)('check 12, with %s: deletion signs out and wipes, and signing back in starts afresh', async (_method, device) => {
  const user = await markedUser(device);
  const { phone } = user;
  expect(await tracesOn(phone, user)).toEqual(['marker', 'token', 'account', ...(device.passkeys ? [] : ['deviceKey']), 'photo']);
  await phone.deleteAccount();
  await expectSignedOutAndWiped(phone, user);

  await phone.signIn();
  await phone.sees('No ads yet. Paste a link to start');
  await phone.seesBalance(3);
});

it('wipes the device even if the confirmation is lost, and another device at its next contact', async () => {
  const user = await markedUser({ passkeys: true });
  const storageState = await user.phone.page.context().storageState({ indexedDB: true });
  await user.phone.page.route('**/api/account', async route => {
    if (route.request().method() !== 'DELETE') return route.continue();
    await route.fetch();
    await route.abort();
  });
  await user.phone.deleteAccount();
  await expectSignedOutAndWiped(user.phone, user);
  await expectSignedOutAndWiped(await newPhone({ storageState }), user);
});

it('refuses a deletion offline and keeps everything', async () => {
  const { phone, api } = await signedInPhone();
  await phone.setOffline(true);
  await phone.deleteAccount();
  await phone.sees('No connection');
  expect((await api.getAccount()).credits).toBe(3);
});

it('deletes an ad by a swipe, once confirmed', async () => {
  const { phone, api } = await signedInPhone();
  await phone.analyse({ url: newLink(), text: `${PHONE_AD} ${MARKER}` });
  await phone.openTab('history');
  const { y } = await phone.row('iPhone 13').boundingBox();
  const devTools = await phone.page.context().newCDPSession(phone.page);
  const touch = (type, ...xs) => devTools.send('Input.dispatchTouchEvent', { type, touchPoints: xs.map(x => ({ x, y: y + 40 })) });
  await touch('touchStart', 340);
  for (let x = 320; x >= 100; x -= 20) await touch('touchMove', x);
  await touch('touchEnd');

  await phone.sees('Delete this ad?');
  expect((await api.listAds({})).ads).toHaveLength(1);
  await phone.tap('common.delete');
  await phone.sees('No ads yet');
  expect((await api.listAds({})).ads).toEqual([]);
  await eventually(async () => !(await phone.storage()).includes(MARKER));
});

it('downloads the export', async () => {
  const { phone } = await signedInPhone();
  await phone.openTab('account');
  const download = phone.page.waitForEvent('download');
  await phone.row('Export my data').click();
  expect((await readFile(await (await download).path())).includes('account.json')).toBe(true);
});

it.each(BOTH_SIGN_INS)('deletes an account that has %s from the web page', async (_method, device) => {
  const { phone, account, api } = await signedInPhone(device);
  phone.page.on('dialog', dialog => dialog.accept());
  await phone.page.goto(`${server.url}/delete-account`);
  if (!device.passkeys) await phone.page.getByRole('textbox').fill(account.deletionCode);
  await phone.row(device.passkeys ? 'Delete with my passkey' : 'Delete with this code').click();
  await phone.sees('Your account has been deleted');
  await expect(api.getAccount()).rejects.toMatchObject({ code: 'unauthorized' });
});
