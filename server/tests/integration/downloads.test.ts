import { setTimeout as sleep } from 'node:timers/promises';
import { strFromU8, unzipSync } from 'fflate';
import sharp from 'sharp';
import { once } from '../support/buyer.ts';
import { keysIn } from '../support/mediaStoreRules.ts';
import { qrImage } from '../support/qrImage.ts';
import { useServer } from '../support/testServer.ts';

const server = useServer();
let buyer;
beforeEach(async () => {
  buyer = await server.signIn();
});

const download = (url, headers) => fetch(server.url + url, { headers });
const bytesAt = async url => new Uint8Array(await (await download(url)).arrayBuffer());

describe('an upload', () => {
  it('is served as an upright JPEG without its EXIF, and never cached', async () => {
    const sideways = sharp({ create: { width: 80, height: 40, channels: 3, background: 'teal' } }).withMetadata({ orientation: 6 });
    const image = await buyer.upload(await sideways.jpeg().toBuffer());
    const { format, width, height, exif } = await sharp(Buffer.from(await bytesAt(image.url))).metadata();

    expect({ format, width, height, exif }).toEqual({ format: 'jpeg', width: 40, height: 80, exif: undefined });
    expect(image.reading.kind).toBe('no_text');
    expect((await download(image.url)).headers.get('cache-control')).toBe('no-store');
  });

  it.each([
    ['corrupt_image', async () => (await qrImage('cut short')).subarray(0, 120)],
    ['unsupported_image', () => '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'],
    ['image_too_large', () => Buffer.alloc(10 * 1024 * 1024 + 1)],
    ['image_too_large', () => Buffer.alloc(30 * 1024 * 1024)],
  ])('is refused with %s and leaves no file', async (code, bytes) => {
    await expect(buyer.upload(await bytes())).rejects.toMatchObject({ code });
    expect((await keysIn(server.backend.gateways.media)).join()).not.toContain(buyer.account.id);
  });

  it('is not cut to fit when its sender pauses exactly at the limit', async () => {
    async function* form() {
      yield Buffer.from('--b\r\nContent-Disposition: form-data; name="file"; filename="a"\r\n\r\n');
      yield Buffer.concat([await qrImage('facture')], 10 * 1024 * 1024);
      await sleep(500);
      yield Buffer.from('surplus\r\n--b--');
    }
    const headers = { authorization: `Bearer ${buyer.token}`, 'content-type': 'multipart/form-data; boundary=b' };
    const answer = await fetch(`${server.url}/api/images`, { method: 'POST', headers, body: form(), duplex: 'half' });

    expect(await answer.json()).toMatchObject({ code: 'image_too_large' });
  });

  it.each([
    ['application/json', '{}'],
    ['multipart/form-data', 'no boundary'],
    ['multipart/form-data; boundary=b', '--b--'],
    ['multipart/form-data; boundary=b', '--b\r\nContent-Disposition: form-data; name="file"; filename="a"\r\n\r\nnever ends'],
  ])('is a bad request as %s with %j', async (type, body) => {
    const headers = { authorization: `Bearer ${buyer.token}`, 'content-type': type };
    expect((await fetch(`${server.url}/api/images`, { method: 'POST', headers, body })).status).toBe(400);
  });
});

describe('a signed URL', () => {
  it('expires, and can be renewed', async () => {
    const image = await buyer.upload(await qrImage('facture'));
    const archive = await buyer.api.createExport();
    server.advanceClock(301_000);
    const renewed = await buyer.api.getImage({ imageId: image.id });

    const answers = await Promise.all([image, archive, renewed].map(({ url }) => download(url)));
    expect(answers.map(answer => answer.status)).toEqual([403, 403, 200]);
  });

  it('opens only what it was signed for, and not for another user', async () => {
    const stranger = await server.signIn();
    const [path, grant] = (await buyer.upload(await qrImage('facture'))).url.split('?');
    const strangersGrant = (await stranger.api.createExport()).url.split('?')[1];

    const answers = await Promise.all([
      download(path),
      download(`${path}?${strangersGrant}`),
      download(`${path}?${grant.replace('expires=', 'expires=9')}`),
      download(`${path}?${grant}`, { authorization: `Bearer ${stranger.token}` }),
      download(`/api/downloads/export?${grant}`),
      download(`/api/downloads/export?${strangersGrant.replace(stranger.account.id, buyer.account.id)}`),
    ]);
    expect(answers.map(answer => answer.status)).toEqual(Array(6).fill(403));
  });
});

it('exports every version, entry and image, with a page per ad in which text stays text', async () => {
  const message = '<script>alert("payez ici")</script>';
  await (await server.signIn()).analyse();
  const adId = (await buyer.analyse({ note: 'Pour ma sœur' })).ad.id;
  const image = await buyer.upload(await qrImage('FACTURE 2291'));
  await buyer.api.addEntry({ adId, ...once(), text: message, imageIds: [image.id] });
  const { report } = await buyer.reassess(adId);

  const files = unzipSync(await bytesAt((await buyer.api.createExport()).url));

  expect(Object.keys(files)).toEqual(['index.html', 'account.json', `ads/${adId}.json`, `ads/${adId}.html`, `images/${image.id}.jpg`]);
  expect(files[`images/${image.id}.jpg`]).toEqual(await bytesAt(image.url));
  expect(JSON.parse(strFromU8(files[`ads/${adId}.json`]))).toMatchObject({
    note: 'Pour ma sœur',
    entries: [{ text: message, images: [{ readText: { codes: ['FACTURE 2291'] } }] }],
    reports: [{ version: 1 }, report],
  });
  expect(JSON.parse(strFromU8(files['account.json'])).ledger).toHaveLength(3);
  expect(strFromU8(files['account.json'])).not.toContain(buyer.account.deletionCode);
  const page = strFromU8(files[`ads/${adId}.html`]);
  for (const shown of ['Pour ma sœur', '&#60;script&#62;', `../images/${image.id}.jpg`, 'Version 2']) expect(page).toContain(shown);
  expect(page).not.toContain('<script');
});
