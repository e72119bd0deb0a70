import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import { setImmediate as nextTurn } from 'node:timers/promises';
import { auditedAds } from '../support/audit.ts';
import { connect, eventually, once, outcomesOf, signIn } from '../support/buyer.ts';
import { CLI, launch } from '../support/serverProcess.ts';
import { newStorage } from '../support/storage.ts';

const KILLS = 10;
const WRITERS = 4;

let storage;
beforeEach(async () => {
  storage = await newStorage(null);
});
afterEach(() => storage.remove());

async function writeUntilCut(buyer, acknowledged) {
  for (;;) {
    await buyer.buyThirtyCredits();
    acknowledged.purchases += 1;
    const adId = await buyer.submit();
    acknowledged.ids.push(adId);
    const { entryId } = await buyer.api.addEntry({ adId, ...once(), text: 'Oui, je peux envoyer la facture.' });
    acknowledged.ids.push(entryId);
  }
}

it('the embedded server loses nothing that it acknowledged across ten kill -9', async () => {
  const rounds = [];
  for (let round = 1; round <= KILLS; round++) {
    const server = launch(CLI, ['serve'], storage.env);
    const buyer = await signIn(await server.url());
    const acknowledged = { token: buyer.token, purchases: 0, ids: [] };
    const writers = outcomesOf(Array.from({ length: WRITERS }, () => writeUntilCut(buyer, acknowledged)));
    await eventually(() => acknowledged.ids.length >= 7 * round);
    server.child.kill('SIGKILL');

    expect(await writers).toEqual(Array(WRITERS).fill('ConnectionError'));
    expect((await server.ended).signal).toBe('SIGKILL');
    rounds.push(acknowledged);
  }

  const url = await launch(CLI, ['serve'], storage.env).url();
  for (const { token, purchases, ids } of rounds) {
    const api = connect(url, token);
    const kept = (await auditedAds(api)).flatMap(({ ad, entries }) => [ad, ...entries]);
    const ledger = await api.getLedger();

    expect(kept.map(({ id }) => id)).toEqual(expect.arrayContaining(ids));
    expect(ledger.entries.filter(({ reason }) => reason === 'purchase').length).toBeGreaterThanOrEqual(purchases);
  }
});

it('a second process on its folder is refused, and the first goes on', async () => {
  const buyer = await signIn(await launch(CLI, ['serve'], storage.env).url());
  const file = join(storage.env.DATA_DIR, 'backup.tgz');

  for (const args of [['serve'], ['compact'], ['backup', file], ['restore', file]]) {
    expect(await launch(CLI, args, storage.env).ended).toMatchObject({ code: 1, output: expect.stringContaining('Another process') });
  }
  expect((await buyer.analyse()).ad.latestStatus).toBe('ready');
});

it('a first start that is killed while it creates the database does not spoil the next', async () => {
  const env = { ...storage.env, DATA_DIR: join(storage.env.DATA_DIR, 'new') };
  const isUnderWay = () => readdirSync(storage.env.DATA_DIR).includes('new') && readdirSync(env.DATA_DIR, { recursive: true }).length > 100;
  const first = launch(CLI, ['serve'], env);
  while (first.child.exitCode === null && !isUnderWay()) await nextTurn();
  first.child.kill('SIGKILL');
  expect((await first.ended).signal).toBe('SIGKILL');

  const buyer = await signIn(await launch(CLI, ['serve'], env).url());
  expect((await buyer.analyse()).ad.latestStatus).toBe('ready');
});
