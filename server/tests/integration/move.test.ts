import { auditedAds } from '../support/audit.ts';
import { once } from '../support/buyer.ts';
import { savedData, seasonedBuyer } from '../support/savedData.ts';
import { CLI, launch } from '../support/serverProcess.ts';
import { newStorage, onPostgres } from '../support/storage.ts';
import { withServer } from '../support/testServer.ts';
import { wire } from '../../src/wiring.ts';

/** Under `npm run test:s3`, the images move to a bucket. */
const S3_SETTINGS = JSON.parse(process.env.TEST_S3_SETTINGS ?? '{}');

(onPostgres ? describe : describe.skip)('the move from the embedded database to PostgreSQL', () => {
  let source, target, env, buyer;
  const move = () => launch(CLI, ['move'], { ...source.env, ...env }).ended;
  const onEmbedded = use => withServer({}, { storage: source }, use);
  const onTarget = use => withServer(env, { storage: source }, use);

  beforeAll(async () => {
    source = await newStorage(null);
    buyer = await onEmbedded(async server => {
      await server.query`insert into spent_receipts select md5(n::text) from generate_series(1, 450) n`;
      return seasonedBuyer(server);
    });
  });
  beforeEach(async () => {
    target = await newStorage();
    env = { ...S3_SETTINGS, DATABASE_URL: target.env.DATABASE_URL };
  });
  afterEach(() => target.remove());
  afterAll(() => source.remove());

  it('carries every row and image over, to a server that goes on from there', async () => {
    const saved = await onEmbedded(savedData);
    expect(Object.keys(saved).filter(table => !saved[table].length)).toEqual([]);
    expect(await move()).toMatchObject({ code: 0, output: expect.stringContaining('Accounts copied to PostgreSQL: 1.') });

    await onTarget(async server => {
      expect(await savedData(server)).toEqual(saved);

      const { api } = await buyer.signInAt(server);
      await api.addEntry({ adId: buyer.adId, ...once(), text: 'Je le laisse à 250 €.' });
      await api.reassess({ adId: buyer.adId, ...once() });
      expect(await auditedAds(api)).toMatchObject([{ report: { version: 3 }, entries: [{}, { text: 'Je le laisse à 250 €.' }] }]);
    });
  });

  it('refuses a database that already holds an account', async () => {
    await onTarget(server => server.signIn());

    expect(await move()).toMatchObject({ code: 1, output: expect.stringContaining('already holds accounts') });
  });

  it("copies nothing and prints no one's text when it fails, and can be run again", async () => {
    await onTarget(server => server.query`alter table seller_entries add constraint refuse check (false)`);
    const { code, output } = await move();
    expect([code, output]).toEqual([1, expect.not.stringContaining('fissuré')]);

    await onTarget(async server => {
      expect(await server.query`select id from users`).toEqual([]);
      await server.query`alter table seller_entries drop constraint refuse`;
    });
    expect(await move()).toMatchObject({ code: 0 });
  });

  it('carries over an analysis that was paid for and had not run', async () => {
    const { services, close } = await wire(source.env);
    await services.entries.add(buyer.account.id, { adId: buyer.adId, ...once(), text: 'Pas de facture.' });
    await services.reports.reassess(buyer.account.id, { adId: buyer.adId, ...once() }).finally(close);
    await move();

    await onTarget(async server => {
      expect(await auditedAds((await buyer.signInAt(server)).api)).toMatchObject([{ report: { version: 3 } }]);
    });
  });
});
