import { randomBytes } from 'node:crypto';
import { createHttpApi } from '@analyser/contract/client/httpApi';
import { ENDPOINTS } from '@analyser/contract/schemas/endpoints';
import { Authenticator } from '../support/Authenticator.ts';
import { connect, newLink, once, PHONE_AD, signIn } from '../support/buyer.ts';
import { qrImage } from '../support/qrImage.ts';

const content = { pastedText: PHONE_AD, imageIds: [], title: 'iPhone 13', askedPriceCents: 32_000 };

/** A buyer with one of everything that a request can name. */
export async function newScene(url, stores) {
  const passkey = new Authenticator(url);
  const buyer = await signIn(url, { proof: await passkey.register(connect(url, null)) });
  await buyer.buyThirtyCredits();
  const { ad, report } = await buyer.analyse();
  const { entryId } = await buyer.api.addEntry({ adId: ad.id, ...once(), text: 'La batterie est à 85 %.' });
  const file = new Blob([await qrImage('facture')]);
  const image = await buyer.api.uploadImage({ file });
  return { url, stores, buyer, passkey, report, image, file, ids: { adId: ad.id, reportId: report.id, entryId, imageId: image.id } };
}

/** What a call needs besides ids and an idempotency key. An endpoint is listed once for each form that it takes. */
const FIELDS = [
  ['createChallenge', () => ({ method: 'passkey' })],
  ['signIn', () => ({ locale: 'fr', proof: { method: 'device_key', deviceKey: randomBytes(32).toString('hex') } })],
  ['signIn', async ({ url, buyer }) => ({ locale: 'fr', proof: await new Authenticator(url).register(buyer.api) })],
  ['signIn', async ({ passkey, buyer }) => ({ locale: 'fr', proof: await passkey.assert(buyer.api) })],
  ['updateAccount', () => ({ locale: 'fr' })],
  ['requestDeletion', ({ buyer }) => ({ proof: { method: 'deletion_code', code: buyer.account.deletionCode } })],
  ['listAds', async ({ buyer }) => ({ category: 'electronics', limit: 5, cursor: await secondPage(buyer) })],
  ['getAdDetails', ({ ids }) => ({ adIds: [ids.adId] })],
  ['previewAd', ({ ids }) => ({ url: newLink(), ...content, imageIds: [ids.imageId] })],
  ['createAd', () => ({ url: newLink(), buyingMethod: 'delivery', note: 'Budget 300 €', content })],
  ['updateAd', () => ({ ...content, category: 'other', buyingMethod: 'delivery' })],
  ['supplyContent', async ({ buyer }) => ({ adId: (await buyer.analyse({ content: undefined })).ad.id, content })],
  ['reassess', ({ buyer, ids }) => buyer.settled(ids.adId).then(() => buyer.api.addEntry({ ...ids, ...once(), text: 'Merci.' }))],
  ['setTicks', ({ report }) => ({ ticks: [{ key: report.checklist[0].key, checked: true }] })],
  ['addEntry', () => ({ text: 'Oui, avec la facture.', imageIds: [] })],
  ['uploadImage', ({ file }) => ({ file })],
  [
    'createPurchase',
    ({ buyer }) => ({ store: 'test', productId: 'credits_10', proof: `paid:${buyer.account.id}:${once().idempotencyKey}` }),
  ],
  ['createPurchase', async ({ buyer, stores }) => (await stores.app_store.sell(buyer.account.id)).receipt],
  ['createPurchase', async ({ buyer, stores }) => (await stores.google_play.sell(buyer.account.id)).receipt],
];

async function secondPage(buyer) {
  return (await buyer.api.listAds({ limit: 1 })).nextCursor ?? buyer.submit().then(() => secondPage(buyer));
}

/** The bytes that the app's own client would send. */
async function requestFor(name, scene, fields) {
  const input = { ...scene.ids, ...once(), ...(await fields?.(scene)) };
  let request;
  const fetch = async (url, init) => void (request = new Request(url, init));
  await createHttpApi({ baseUrl: scene.url, getToken: () => scene.buyer.token, fetch })
    [name](input)
    .catch(() => undefined);
  const { method, url, headers } = request;
  return {
    method,
    path: url.slice(scene.url.length),
    headers: Object.fromEntries(headers),
    body: Buffer.from(await request.arrayBuffer()),
  };
}

const browse = path => ({
  method: 'GET',
  path,
  headers: { 'accept-language': 'en-GB,en;q=0.9', 'accept-encoding': 'gzip, br', range: 'bytes=0-', 'if-none-match': '"1"' },
  body: Buffer.alloc(0),
});

async function refundNotification({ buyer, stores }) {
  const { record } = await stores.app_store.sell(buyer.account.id);
  const body = Buffer.from(JSON.stringify(await stores.app_store.notification('REFUND', record)));
  return { method: 'POST', path: '/webhooks/app-store', headers: { 'content-type': 'application/json' }, body };
}

const plainCalls = Object.keys(ENDPOINTS).flatMap(name => (FIELDS.some(([listed]) => listed === name) ? [] : [[name]]));

/** For each route, its name and how to make a request that it accepts. */
export const SOUND_REQUESTS = [
  ...[...FIELDS, ...plainCalls].map(([name, fields]) => [name, scene => requestFor(name, scene, fields)]),
  ['a refund', refundNotification],
  ['an image', ({ image }) => browse(image.url)],
  ['an export', async ({ buyer }) => browse((await buyer.api.createExport()).url)],
  ...['/privacy?lang=en', '/delete-account', '/page-assets/deleteAccount.js', '/index.html', '/history/1', '/ready'].map(path => [
    path,
    () => browse(path),
  ]),
];
