import { throwawayPostgres } from '../../scripts/throwawayPostgres.ts';
import { auditedAds } from '../support/audit.ts';
import { connect, eventually, newLink, once, PHONE_AD, signIn } from '../support/buyer.ts';
import { adPage, useMarketplace } from '../support/marketplaceStandIn.ts';
import { CLI, launch } from '../support/serverProcess.ts';
import { newStorage } from '../support/storage.ts';

const BUYERS = 25;
const CREDITS = 63;
const PATIENCE_MS = 600_000;

const site = useMarketplace();
let cluster, storage;
beforeAll(async () => {
  cluster = await throwawayPostgres();
  storage = await newStorage(cluster.url);
});
afterAll(() => Promise.all([cluster.remove(), storage.remove()]));

// No report may time out, so each one that a fault cuts short has to be taken up again.
const serve = ROLE => launch(CLI, ['serve'], { ...storage.env, ...site.env(), ROLE, ANALYSIS_TIMEOUT_MS: String(PATIENCE_MS) });

const pastedAd = () => ({ url: newLink(), content: { pastedText: PHONE_AD } });
const fetchedAd = () => ({ url: site.publish(response => response.end(adPage())).url });
const blockedAd = () => ({ url: site.publish(response => response.writeHead(403).end()).url });
const TEN_ADS = [...Array(7).fill(pastedAd), fetchedAd, fetchedAd, blockedAd];

const statusOf = async (server, path) => (await fetch((await server.url()) + path)).status;

it('two API and two worker processes finish 1,000 analyses through kills and a crash of PostgreSQL', async () => {
  const apis = [serve('api'), serve('api')];
  const workers = [serve('worker'), serve('worker')];
  const allAnswer = (path, status) =>
    Promise.all([...apis, ...workers].map(server => eventually(async () => (await statusOf(server, path)) === status)));
  await allAnswer('/ready', 200);

  const buyers = await Promise.all(Array.from({ length: BUYERS }, async (_, index) => signIn(await apis[index % 2].url())));
  await Promise.all([...buyers, ...buyers].map(buyer => buyer.buyThirtyCredits()));

  const acknowledged = [];
  let turn = 0;

  /** As the app does behind a load balancer: the same request, with the same key, until a process answers. */
  async function submit({ token }, fields) {
    const request = { ...once(), buyingMethod: 'pickup', ...fields };
    const { detail } = await eventually(async () => {
      const api = connect(await apis[turn++ % 2].url(), token);
      return api.createAd(request).catch(error => expect(['unavailable', 'ConnectionError']).toContain(error.code ?? error.name));
    }, PATIENCE_MS);
    acknowledged.push(detail.ad.id);
  }

  /** Every buyer submits ten ads, and the fault strikes a third of the way through. */
  async function underLoad(fault) {
    const strikesAt = acknowledged.length + (BUYERS * TEN_ADS.length) / 3;
    const load = buyers.map(async (buyer, index) => {
      for (const step of TEN_ADS.keys()) await submit(buyer, TEN_ADS[(index + step) % TEN_ADS.length]());
    });
    await Promise.all([...load, eventually(() => acknowledged.length >= strikesAt, PATIENCE_MS).then(fault)]);
  }

  function replace(processes, index, role) {
    processes[index].child.kill('SIGKILL');
    processes[index] = serve(role);
  }

  // Both workers die while one of them waits for this page, so at least one job is cut for certain.
  const fatalPage = site.publish((response, visit) => {
    if (visit === 1) for (const index of workers.keys()) replace(workers, index, 'worker');
    else response.end(adPage());
  });

  await underLoad(() => submit(buyers[0], { url: fatalPage.url }).then(() => eventually(() => fatalPage.visits, PATIENCE_MS)));
  await allAnswer('/ready', 200);
  await underLoad(async () => {
    await cluster.crash();
    await Promise.all([allAnswer('/ready', 503), allAnswer('/health', 200)]).finally(cluster.start);
  });
  await underLoad(() => replace(workers, 0, 'worker'));
  await underLoad(() => replace(apis, 0, 'api'));
  await allAnswer('/ready', 200);

  const accounts = await Promise.all(buyers.map(async ({ token }) => connect(await apis[1].url(), token)));
  const details = [];
  for (const api of accounts) details.push(...(await auditedAds(api)));
  const endings = {};
  for (const { status, errorCode } of details.flatMap(detail => detail.versions)) {
    endings[errorCode ?? status] = (endings[errorCode ?? status] ?? 0) + 1;
  }
  const balances = await Promise.all(accounts.map(async api => (await api.getAccount()).credits));

  expect(details.map(({ ad }) => ad.id).sort()).toEqual(acknowledged.sort());
  expect(endings).toEqual({ ready: 901, fetch_blocked: 100 });
  expect(balances.reduce((sum, credits) => sum + credits)).toBe(BUYERS * CREDITS - endings.ready);
  expect(fatalPage.visits).toBeGreaterThan(1);
});
