import { eventually } from '../support/buyer.ts';
import { appleSigner } from '../support/stores/appleSigner.ts';
import { CONSUMED } from '../support/stores/googlePlay.ts';
import { useStores } from '../support/stores/useStores.ts';
import { useServer } from '../support/testServer.ts';

const SANDBOX = { app_store: { environment: 'Sandbox' }, google_play: { testPurchaseContext: { fopType: 'TEST' } } };

const stores = useStores();
const server = useServer(() => stores.env);

let buyer;
beforeEach(async () => {
  buyer = await server.signIn();
});

const sell = (store, fields) => stores[store].sell(buyer.account.id, fields);

async function expectNothingAdded(receipt, code = 'receipt_refused') {
  await expect(buyer.api.createPurchase(receipt)).rejects.toMatchObject({ code });
  expect(await buyer.ledgerReasons()).toEqual(['signup']);
}

it('names the stores that it has keys for', async () => {
  expect((await buyer.api.listPacks()).stores).toEqual(['app_store', 'google_play', 'test']);
});

describe.each(['app_store', 'google_play'])('a receipt from %s', store => {
  it('adds its pack, and nothing when replayed', async () => {
    const { receipt } = await sell(store);
    const first = await buyer.api.createPurchase(receipt);
    expect(first).toMatchObject({ purchase: { store, status: 'paid', packSize: 10 }, credits: 13 });
    expect(await buyer.api.createPurchase(receipt)).toEqual(first);
  });

  it('adds once under ten concurrent confirmations', async () => {
    const { receipt } = await sell(store);
    const replies = await Promise.all(Array.from({ length: 10 }, () => buyer.api.createPurchase(receipt)));
    expect(replies).toMatchObject(Array(10).fill({ purchase: { status: 'paid' }, credits: 13 }));
    expect(await buyer.ledgerReasons()).toEqual(['signup', 'purchase']);
  });

  it("adds nothing when it is another user's, and stays good for that user", async () => {
    const other = await server.signIn();
    const { receipt } = await stores[store].sell(other.account.id);
    await expectNothingAdded(receipt);
    expect((await other.api.createPurchase(receipt)).credits).toBe(13);
  });

  it('adds nothing when it names no user', async () => expectNothingAdded((await stores[store].sell(undefined)).receipt));

  it('adds nothing for the wrong pack', async () => expectNothingAdded({ ...(await sell(store)).receipt, productId: 'credits_30' }));

  it('adds nothing from the sandbox', async () => expectNothingAdded((await sell(store, SANDBOX[store])).receipt));

  it.each(['made-up', 'a.b.c', '..'])('adds nothing for the proof "%s"', proof =>
    expectNothingAdded({ store, productId: 'credits_10', proof })
  );

  it.each([503, 429, 401, 200, undefined])('survives a store outage with the status %s', async status => {
    const { receipt } = await sell(store);
    stores.outage = { status };
    await expectNothingAdded(receipt, 'store_unreachable');
    stores.outage = null;
    expect((await buyer.api.createPurchase(receipt)).credits).toBe(13);
    expect(server.logs.findLast(line => line.includes('StoreReply'))).toContain(`"code":"${status ?? 'none'}"`);
    expect(server.logs.join()).not.toContain(receipt.proof);
  });

  it('leaves only an unlinked hash once its account is deleted', async () => {
    const { receipt } = await sell(store);
    const { purchase } = await buyer.api.createPurchase(receipt);
    const refs = () => server.query`select provider_ref as hash from purchases where id = ${purchase.id}`;
    const [{ hash }] = await refs();
    await buyer.api.deleteAccount();
    await eventually(async () => (await refs()).length === 0);
    expect(await server.query`select * from spent_receipts where hash = ${hash}`).toEqual([{ hash }]);
    expect(JSON.stringify(await server.query`select data from pgboss.job`)).not.toContain(receipt.proof);

    buyer = await server.signIn({ deviceKey: buyer.deviceKey });
    await expectNothingAdded(receipt);
  });
});

describe('the App Store', () => {
  it('sets the quantity and the price paid', async () => {
    const { receipt } = await sell('app_store', { productId: 'credits_30', quantity: 2, price: 15_980 });
    expect(await buyer.api.createPurchase(receipt)).toMatchObject({ purchase: { amountCents: 1598, currency: 'USD' }, credits: 63 });
  });

  it.each([{ bundleId: 'com.example.other' }, { environment: 'Xcode' }, { type: 'Non-Consumable' }, { productId: 'credits_99' }])(
    'adds nothing for a transaction with %j',
    async fields => expectNothingAdded((await sell('app_store', fields)).receipt)
  );

  it.each([
    ['another root', () => ({})],
    ['an intermediate that the root did not sign', (root, other) => ({ root, intermediate: { issuer: other.root } })],
    ['a leaf that the intermediate did not sign', (root, other) => ({ root, leaf: { issuer: other.issuer } })],
    ['an intermediate that is no authority', root => ({ root, intermediate: { ca: false } })],
    ['an unmarked intermediate', root => ({ root, intermediate: { oid: null } })],
    ['a leaf that is not for receipts', root => ({ root, leaf: { oid: '1.2.840.113635.100.6.1.2' } })],
    ['an expired leaf', root => ({ root, leaf: { notAfter: new Date('2021-01-01') } })],
  ])('adds nothing for a transaction forged with %s', async (_flaw, options) => {
    const forger = await appleSigner(options(stores.app_store.signer.root, await appleSigner()));
    const { receipt, record } = await sell('app_store');
    await expectNothingAdded({ ...receipt, proof: await forger.sign(record) });
  });

  it("adds nothing for a transaction under another's signature", async () => {
    const [{ receipt }, other] = [await sell('app_store'), await sell('app_store')];
    await expectNothingAdded({ ...receipt, proof: receipt.proof.replace(/[^.]+$/, other.receipt.proof.split('.')[2]) });
  });
});

describe('Google Play', () => {
  const isConsumed = record => record.productLineItem[0].productOfferDetails.consumptionState === CONSUMED;

  it('adds nothing while a payment is pending, then adds and consumes it', async () => {
    const { receipt, record } = await sell('google_play', { purchaseStateContext: { purchaseState: 'PENDING' } });
    expect(await buyer.api.createPurchase(receipt)).toMatchObject({ purchase: { status: 'pending' }, credits: 3 });
    record.purchaseStateContext.purchaseState = 'PURCHASED';
    expect(await buyer.api.createPurchase(receipt)).toMatchObject({ purchase: { status: 'paid' }, credits: 13 });
    await eventually(() => isConsumed(record));
  });

  it('adds nothing for a cancelled payment', async () => {
    const { receipt } = await sell('google_play', { purchaseStateContext: { purchaseState: 'CANCELLED' } });
    expect(await buyer.api.createPurchase(receipt)).toMatchObject({ purchase: { status: 'failed' }, credits: 3 });
  });

  it.each(['?again', '#again', '/', ' '])('adds nothing for a token respelt with "%s"', async suffix => {
    const { receipt } = await sell('google_play');
    await expectNothingAdded({ ...receipt, proof: receipt.proof + suffix });
  });

  it('is asked again until the purchase is consumed', async () => {
    const { receipt, record } = await sell('google_play');
    stores.outage = { path: `${receipt.proof}:consume`, status: 503 };
    expect((await buyer.api.createPurchase(receipt)).credits).toBe(13);
    await eventually(() => stores.failedRequests > 0);
    stores.outage = null;
    await eventually(() => isConsumed(record));
  });

  it("does not blame the receipt when the server's own key is refused", async () => {
    server.advanceClock(3_600_000);
    const { receipt } = await sell('google_play');
    stores.outage = { path: '/token', status: 400 };
    await expectNothingAdded(receipt, 'store_unreachable');
  });
});

describe('with ACCEPT_SANDBOX_PURCHASES', () => {
  const lenient = useServer(() => ({ ...stores.env, ACCEPT_SANDBOX_PURCHASES: 'true' }));

  it.each(['app_store', 'google_play'])('a sandbox receipt from %s adds its pack', async store => {
    const reviewer = await lenient.signIn();
    const { receipt } = await stores[store].sell(reviewer.account.id, SANDBOX[store]);
    expect((await reviewer.api.createPurchase(receipt)).credits).toBe(13);
  });
});
