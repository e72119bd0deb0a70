import { lockBalance } from '../../src/repositories/ledger.ts';
import { deleteUser } from '../../src/repositories/users.ts';
import { eventually } from '../support/buyer.ts';
import { onPostgres } from '../support/storage.ts';
import { appleSigner } from '../support/stores/appleSigner.ts';
import { useStores } from '../support/stores/useStores.ts';
import { useServer } from '../support/testServer.ts';

const stores = useStores();
const server = useServer(() => stores.env);

let buyer;
beforeEach(async () => {
  buyer = await server.signIn();
});

const deltas = async () => (await buyer.api.getLedger()).entries.map(entry => entry.delta);

async function buy(store) {
  const sale = await stores[store].sell(buyer.account.id);
  await buyer.api.createPurchase(sale.receipt);
  return sale;
}

async function notify(...notification) {
  const body = JSON.stringify(await stores.app_store.notification(...notification));
  return (await fetch(`${server.url}/webhooks/app-store`, { method: 'POST', headers: { 'content-type': 'application/json' }, body }))
    .status;
}

describe('an App Store refund', () => {
  it('takes the pack back once, however often it is announced', async () => {
    const { record, receipt } = await buy('app_store');
    expect(await Promise.all([notify('REFUND', record), notify('REFUND', record)])).toEqual([200, 200]);
    expect(await buyer.api.createPurchase(receipt)).toMatchObject({ purchase: { status: 'refunded' }, credits: 3 });
    expect(await buyer.ledgerReasons()).toEqual(['signup', 'purchase', 'refund_purchase']);
  });

  it.each([
    [9, [3, 10, -9, -4]],
    [13, [3, 10, -13]],
  ])('takes back at most what is left after %i credits were spent', async (spent, ledger) => {
    const { record } = await buy('app_store');
    await server.query`insert into credit_ledger (user_id, delta, reason, created_at) values (${buyer.account.id}, ${-spent}, 'analysis', now())`;
    expect(await notify('REFUND', record)).toBe(200);
    expect(await deltas()).toEqual(ledger);
  });

  it('bars a receipt that has not been sent yet', async () => {
    const { record, receipt } = await stores.app_store.sell(buyer.account.id);
    await notify('REFUND', record);
    expect(await buyer.api.createPurchase(receipt)).toMatchObject({ purchase: { status: 'refunded' }, credits: 3 });
  });

  it('wins a race with the confirmation', async () => {
    for (let round = 0; round < 10; round++) {
      const { record, receipt } = await stores.app_store.sell(buyer.account.id);
      await Promise.all([buyer.api.createPurchase(receipt), notify('REFUND', record)]);
      expect((await buyer.api.getAccount()).credits).toBe(3);
    }
  });

  it('is noticed without a notification when the receipt comes again', async () => {
    const { record, receipt } = await buy('app_store');
    record.revocationDate = Date.now();
    expect(await buyer.api.createPurchase(receipt)).toMatchObject({ purchase: { status: 'refunded' }, credits: 3 });
  });

  it('is acknowledged for a deleted account', async () => {
    const { record } = await buy('app_store');
    await buyer.api.deleteAccount();
    expect(await notify('REFUND', record)).toBe(200);
  });

  (onPostgres ? it : it.skip)('does not deadlock with the purge of its account', async () => {
    const { record } = await buy('app_store');
    let status;
    await server.backend.database.asSystem(async tx => {
      await lockBalance(tx, buyer.account.id);
      status = notify('REFUND', record);
      await eventually(
        async () =>
          (await server.query`select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'`).length
      );
      await deleteUser(tx, buyer.account.id);
    });
    expect(await status).toBe(200);
  });

  it('takes nothing when declined, forged, from the sandbox or about another app', async () => {
    const { record } = await buy('app_store');
    expect(await notify('REFUND_DECLINED', record)).toBe(200);
    expect(await notify('REFUND', record, await appleSigner())).toBe(422);
    expect(await notify('REFUND', { ...record, environment: 'Sandbox' })).toBe(200);
    expect(await notify('REFUND', { ...record, bundleId: 'com.example.other' })).toBe(422);
    expect(await deltas()).toEqual([3, 10]);
  });
});

describe("Google Play's voided purchases", () => {
  it('are collected every hour', async () => {
    expect(await server.query`select cron from pgboss.schedule where name = 'collect-refunds'`).toEqual([{ cron: '0 * * * *' }]);
  });

  it('are taken back from every page, once', async () => {
    const { database, queue, services } = server.backend;
    const [first, second] = [await buy('google_play'), await buy('google_play'), await buy('google_play')];
    stores.google_play.voidedTokens.push(first.receipt.proof, 'never.sent', second.receipt.proof);
    await database.systemStatement(tx => queue.send(tx, 'collect-refunds', {}));
    await eventually(async () => (await deltas()).length === 6);
    await services.purchases.collectGooglePlayRefunds();
    expect(await deltas()).toEqual([3, 10, 10, 10, -10, -10]);
  });
});
