import { Authenticator } from '../support/Authenticator.ts';
import { connect, eventually, outcomesOf, signIn } from '../support/buyer.ts';
import { hold } from '../support/hold.ts';
import { qrImage } from '../support/qrImage.ts';
import { CLI, launch } from '../support/serverProcess.ts';
import { newStorage, onPostgres } from '../support/storage.ts';
import { startServer } from '../support/testServer.ts';

describe('one process', () => {
  let storage;
  beforeAll(async () => {
    storage = await newStorage();
  });
  afterAll(() => storage.remove());

  it('keeps what it acknowledged across kill -9, holds its embedded database alone, and stops cleanly on SIGTERM', async () => {
    const killed = launch(CLI, ['serve'], storage.env);
    const buyer = await signIn(await killed.url());
    const adId = await buyer.submit();
    killed.child.kill('SIGKILL');
    await killed.ended;

    const restarted = launch(CLI, ['serve'], storage.env);
    const api = connect(await restarted.url(), buyer.token);
    expect(await api.getAd({ adId })).toMatchObject({ credits: 2, detail: { versions: [{ version: 1 }] } });
    if (!onPostgres) {
      expect(await launch(CLI, ['serve'], storage.env).ended).toMatchObject({
        code: 1,
        output: expect.stringContaining('Another process'),
      });
    }
    await eventually(async () => (await api.getAd({ adId })).detail.report);

    restarted.child.kill('SIGTERM');
    expect((await restarted.ended).code).toBe(0);
  });

  it('finishes a running analysis before it stops', async () => {
    const server = await startServer({}, { storage });
    const running = hold(server.backend.gateways.assessor, 'assess');
    const buyer = await server.signIn();
    const adId = await buyer.submit();
    await running.reached;
    setTimeout(running.release, 200);
    await server.stop();

    const next = await startServer({}, { storage });
    const { detail } = await connect(next.url, buyer.token).getAd({ adId }).finally(next.stop);
    expect(detail.ad.latestStatus).toBe('ready');
  });
});

(onPostgres ? describe : describe.skip)('two API processes started together on an empty PostgreSQL', () => {
  let storage, first, second;
  beforeEach(async () => {
    storage = await newStorage();
    [first, second] = await Promise.all(
      [1, 2].map(() => startServer({ ROLE: 'api', SIGNUPS_PER_HOUR: '3', UPLOADS_PER_MINUTE: '1' }, { storage }))
    );
  });
  afterEach(() => Promise.all([first.stop(), second.stop()]).then(storage.remove));

  it('share the limit on sign-ups, which spares those who sign back in', async () => {
    const { deviceKey } = await first.signIn();
    const outcomes = await outcomesOf([first, second, first, second].map(server => server.signIn()));

    expect(outcomes.toSorted()).toEqual(['ok', 'ok', 'rate_limited', 'rate_limited']);
    expect(await outcomesOf([second.signIn({ deviceKey })])).toEqual(['ok']);
  });

  it("accept each other's challenges, tokens and signed URLs, and count each other's uploads", async () => {
    const { token } = await second.api.signIn({ proof: await new Authenticator(second.url).register(first.api), locale: 'fr' });
    const file = new Blob([await qrImage('facture')]);
    const image = await connect(first.url, token).uploadImage({ file });

    expect((await fetch(second.url + image.url)).status).toBe(200);
    expect(await outcomesOf([connect(second.url, token).uploadImage({ file })])).toEqual(['rate_limited']);
  });

  it('leave analyses to a worker, which serves only its health routes', async () => {
    const buyer = await first.signIn();
    const adId = await buyer.submit();
    expect((await buyer.api.getAd({ adId })).detail.ad.latestStatus).toBe('queued');

    const worker = await startServer({ ROLE: 'worker' }, { storage });
    const answers = await Promise.all(['/health', '/ready', '/api/server'].map(path => fetch(worker.url + path)));
    const { ad } = await buyer.settled(adId).finally(worker.stop);

    expect([ad.latestStatus, ...answers.map(answer => answer.status)]).toEqual(['ready', 200, 200, 404]);
  });

  it('time a report out when no worker comes', async () => {
    const buyer = await first.signIn();
    const adId = await buyer.submit();
    for (const server of [first, second]) server.advanceClock(90_000);

    expect((await buyer.settled(adId)).versions).toMatchObject([{ errorCode: 'timeout' }]);
    expect(await buyer.ledgerReasons()).toEqual(['signup', 'analysis', 'refund_failed_analysis']);
  });

  it('go on after losing every connection', async () => {
    const buyer = await second.signIn();
    await first.query`select pg_terminate_backend(pid) from pg_stat_activity where datname = current_database() and usename = current_user and pid <> pg_backend_pid()`;

    expect(await eventually(() => buyer.api.getAccount().catch(error => expect(error.code).toBe('unavailable')))).toEqual(buyer.account);
  });
});
