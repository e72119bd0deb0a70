import { S3MediaStore } from '../../src/gateways/media/S3MediaStore.ts';
import { eventually } from '../support/buyer.ts';
import { describeMediaStore, keysIn } from '../support/mediaStoreRules.ts';
import { qrImage } from '../support/qrImage.ts';
import { useServer } from '../support/testServer.ts';

const { S3_ENDPOINT, S3_BUCKET, S3_ACCESS_KEY_ID, S3_SECRET_ACCESS_KEY } = JSON.parse(process.env.TEST_S3_SETTINGS);
const credentials = { accessKeyId: S3_ACCESS_KEY_ID, secretAccessKey: S3_SECRET_ACCESS_KEY };

describeMediaStore(root => new S3MediaStore({ endpoint: S3_ENDPOINT, region: 'us-east-1', bucket: S3_BUCKET, credentials, root }));

describe('a server with S3 settings', () => {
  const server = useServer({ S3_ENDPOINT, S3_BUCKET, S3_ACCESS_KEY_ID, S3_SECRET_ACCESS_KEY });

  it('keeps an image in the bucket, serves it by its signed URL and purges it with the account', async () => {
    const { media } = server.backend.gateways;
    const buyer = await server.signIn();
    const image = await buyer.upload(await qrImage('facture'));

    expect(media).toBeInstanceOf(S3MediaStore);
    expect(await keysIn(media)).toEqual([`${buyer.account.id}/${image.id}.jpg`]);
    expect((await (await fetch(server.url + image.url)).blob()).size).toBe(image.bytes);

    await buyer.api.deleteAccount();
    await eventually(async () => (await keysIn(media)).length === 0);
  });
});
