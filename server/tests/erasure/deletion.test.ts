import { jest } from '@jest/globals';
import { eventually, outcomesOf } from '../support/buyer.ts';
import { hold } from '../support/hold.ts';
import { useMarketplace } from '../support/marketplaceStandIn.ts';
import { keysIn } from '../support/mediaStoreRules.ts';
import { qrImage } from '../support/qrImage.ts';
import { onPostgres } from '../support/storage.ts';
import { startServer } from '../support/testServer.ts';
import { addMarkedAd, addMarkedEntry, fillAccount, newMarker } from './markedAccount.ts';
import { filesHolding, NO_TRACE, tablesHolding, tracesOf } from './traces.ts';

const HOUR = 3600_000;

const site = useMarketplace();
let server, buyer, marker, media;
beforeEach(async () => {
  server = await startServer(site.env());
  [buyer, marker, media] = [await server.signIn(), newMarker(), server.backend.gateways.media];
  await server.jobsDone();
});
afterEach(() => server.stop());

const statusOf = async ({ url }) => (await fetch(server.url + url)).status;

/** The same search must find the marker before, and nothing after. */
async function expectErasure(erase, { tables, images }) {
  const { config, database } = server.backend;
  const before = await tracesOf(server, marker);
  expect(before.tables).toEqual(expect.arrayContaining(tables.map(table => `public.${table}`)));
  expect(before.images).toHaveLength(images);
  expect(filesHolding(config.DATA_DIR, marker).length > 0).toBe(!onPostgres);
  // Gives the planner its chance to sample the text.
  await database.vacuum();

  await erase();
  await server.jobsDone();

  expect(await tracesOf(server, marker)).toEqual(NO_TRACE);
  await database.compact();
  expect(filesHolding(config.DATA_DIR, marker)).toEqual([]);
}

describe('deleting an account', () => {
  it("leaves no trace of its content or its id, and another user's data as it was", async () => {
    const neighbour = await server.signIn();
    const { adId, image } = await fillAccount(neighbour, newMarker(), site);
    const neighboursData = async () => [
      JSON.stringify([await neighbour.api.getAd({ adId }), await neighbour.api.getLedger()], (key, value) =>
        ['url', 'expiresAt'].includes(key) ? undefined : value
      ),
      await tracesOf(server, neighbour.account.id),
      await statusOf(image),
    ];
    const untouched = await neighboursData();
    await fillAccount(buyer, marker, site);

    await expectErasure(() => buyer.api.deleteAccount(), { tables: ['ads', 'reports', 'seller_entries', 'media_files'], images: 3 });

    expect(await tracesOf(server, buyer.account.id)).toEqual(NO_TRACE);
    expect(filesHolding(server.backend.config.DATA_DIR, Buffer.from(buyer.account.id.replaceAll('-', ''), 'hex'))).toEqual([]);
    expect(await neighboursData()).toEqual(untouched);
    expect(await server.query`select from spent_receipts`).toHaveLength(2);
  });

  it('hides everything before the purge has begun, and signs back in to a new account', async () => {
    const { image } = await addMarkedAd(buyer, marker);
    const [archive, otherDevice] = [await buyer.api.createExport(), await server.signIn({ deviceKey: buyer.deviceKey })];
    const purge = hold(server.backend.services.erasure, 'purge');
    await buyer.api.deleteAccount();
    await purge.reached;

    expect(await tablesHolding(server, marker)).toContain('public.ads');
    expect((await server.backend.database.asUser(buyer.account.id, tx => tx.execute('select from ads'))).rows).toEqual([]);
    expect(await outcomesOf([buyer.api.getAccount(), otherDevice.api.listAds({})])).toEqual(['unauthorized', 'unauthorized']);
    expect([await statusOf(image), await statusOf(archive)]).toEqual([404, 404]);
    const returning = await server.signIn({ deviceKey: buyer.deviceKey });
    expect((await returning.api.listAds({})).ads).toEqual([]);

    purge.release();
    await server.jobsDone();
    expect(await returning.ledgerReasons()).toEqual(['signup']);
  });

  it('lets neither a running analysis nor an upload in flight bring anything back', async () => {
    const analysis = hold(server.backend.gateways.assessor, 'assess');
    const run = jest.spyOn(server.backend.services.runner, 'run');
    const storing = hold(media, 'put');
    await buyer.submit({ note: marker });
    const upload = outcomesOf([buyer.upload(await qrImage(marker))]);
    await Promise.all([analysis.reached, storing.reached]);
    await buyer.api.deleteAccount();
    await server.jobsDone();

    analysis.release();
    storing.release();
    await run.mock.results[0].value;

    expect(await upload).toEqual(['unauthorized']);
    expect([await tracesOf(server, marker), await tracesOf(server, buyer.account.id)]).toEqual([NO_TRACE, NO_TRACE]);
  });

  it('erases the text during a storage outage, shows the purge as late, and finishes by itself afterwards', async () => {
    const readiness = async () => (await fetch(`${server.url}/ready`)).json();
    await addMarkedAd(buyer, marker);
    const outage = jest.spyOn(media, 'removeFolder').mockRejectedValue(new Error('The store is down'));
    await buyer.api.deleteAccount();
    await eventually(() => outage.mock.calls.length);
    server.advanceClock(2 * HOUR);

    expect(await tablesHolding(server, marker)).toEqual([]);
    expect(await readiness()).toMatchObject({ latePurges: 1 });

    outage.mockRestore();
    await server.jobsDone();
    expect(await tracesOf(server, buyer.account.id)).toEqual(NO_TRACE);
    expect(await readiness()).toMatchObject({ latePurges: 0 });
  });
});

it('deleting an ad erases as fully', async () => {
  const { adId } = await addMarkedAd(buyer, marker);

  await expectErasure(() => buyer.api.deleteAd({ adId }), { tables: ['ads', 'reports', 'seller_entries', 'media_files'], images: 2 });

  expect(await tracesOf(server, adId)).toEqual(NO_TRACE);
});

it('deleting an entry erases as fully, from every version', async () => {
  const adId = (await buyer.analyse()).ad.id;
  const { entryId } = await addMarkedEntry(buyer, adId, marker);
  await buyer.api.updateAd({ adId, buyingMethod: 'delivery' });
  await buyer.reassess(adId);

  await expectErasure(() => buyer.api.deleteEntry({ adId, entryId }), { tables: ['reports', 'seller_entries', 'media_files'], images: 1 });
});

it('sweeps abandoned uploads and orphan files after a day, and nothing else', async () => {
  await addMarkedAd(buyer, marker);
  const kept = await keysIn(media);
  const abandoned = await buyer.upload(await qrImage('abandoned'));
  await media.put('crashed/upload.jpg', await qrImage('orphan'));

  await server.backend.services.upkeep.compactNow();
  expect(await keysIn(media)).toHaveLength(kept.length + 2);

  server.advanceClock(25 * HOUR);
  await server.backend.services.upkeep.run();
  expect(await keysIn(media)).toEqual(kept);
  expect(await tablesHolding(server, abandoned.id)).toEqual([]);
});
