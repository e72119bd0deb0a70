import { FakeBackend } from '@analyser/contract/fake/FakeBackend';
import { PACKS } from '@analyser/contract/rules/packs';
import { writeTestProof } from '@analyser/contract/rules/testProofs';
import { ConnectionError } from '@analyser/contract/schemas/errors';
import { PurchaseService } from './PurchaseService';
import { StoreBilling } from './StoreBilling';
import { TestBilling } from './TestBilling';

const [TEN] = PACKS;
const logger = { info: jest.fn(), warn: jest.fn(), error: jest.fn() };

/** Stands in for the native module: it lists a payment until that is finished. */
function phoneStore() {
  const payments = new Map();
  const listeners = new Set();
  const take = (productId, accountId, status = 'paid') => {
    const id = `payment-${payments.size}`;
    payments.set(id, { id, productId, accountId, proof: writeTestProof({ status, accountId, paymentId: id }) });
    return payments.get(id);
  };
  return {
    payments,
    listeners,
    take,
    prices: jest.fn(async () => ({ credits_10: '$3.49', credits_30: '$7.99' })),
    pay: jest.fn(async (productId, accountId) => ({ status: 'paid', payment: take(productId, accountId) })),
    unfinished: jest.fn(async () => [...payments.values()]),
    finish: jest.fn(async id => void payments.delete(id)),
    addListener: (_event, listener) => {
      listeners.add(listener);
      return { remove: () => listeners.delete(listener) };
    },
  };
}

async function setUp(stores, testOutcome = 'paid') {
  const backend = new FakeBackend();
  backend.settings.stores = stores;
  const access = await backend.connect(() => null).signIn({ proof: { method: 'device_key', deviceKey: 'a'.repeat(64) }, locale: 'en' });
  const api = backend.connect(() => access.token);
  const store = phoneStore();
  const test = new TestBilling(
    async () => testOutcome,
    () => 'test-1'
  );
  const service = new PurchaseService(api, [new StoreBilling('app_store', store), test], logger);
  return { backend, store, service, accountId: access.account.id, balance: async () => (await api.getAccount()).credits };
}

describe('listing packs', () => {
  it("shows the store's prices, and only what it sells", async () => {
    const { service, store } = await setUp(['app_store', 'test']);
    store.prices.mockResolvedValue({ credits_10: '$3.49' });
    expect(await service.listPacks()).toEqual({ isTest: false, packs: [{ ...TEN, storePrice: '$3.49' }] });
  });

  it('labels test payments and leaves them at the list price', async () => {
    const { service } = await setUp(['test']);
    expect(await service.listPacks()).toEqual({ isTest: true, packs: PACKS.map(pack => ({ ...pack, storePrice: null })) });
  });

  it("sells nothing when the server does not take this device's store", async () => {
    const { service, store, accountId } = await setUp(['google_play']);
    expect(await service.listPacks()).toBeNull();
    await expect(service.buy(TEN, accountId)).rejects.toMatchObject({ code: 'purchases_unavailable' });
    expect(store.pay).not.toHaveBeenCalled();
  });

  it('sells nothing when the store does not answer', async () => {
    const { service, store } = await setUp(['app_store']);
    store.prices.mockRejectedValue(new Error('unavailable'));
    expect(await service.listPacks()).toBeNull();
  });
});

describe('buying', () => {
  it.each([
    ['paid', { status: 'paid', credits: 13 }, 13],
    ['failed', { status: 'failed' }, 3],
    ['cancelled', { status: 'cancelled' }, 3],
  ])('reports a %s test payment', async (answer, outcome, credits) => {
    const { service, accountId, balance } = await setUp(['test'], answer);
    expect(await service.buy(TEN, accountId)).toEqual(outcome);
    expect(await balance()).toBe(credits);
  });

  it('finishes a payment that the server confirmed', async () => {
    const { service, store, accountId } = await setUp(['app_store']);
    expect(await service.buy(TEN, accountId)).toEqual({ status: 'paid', credits: 13 });
    expect(store.payments.size).toBe(0);
  });

  it('takes no money while the server is out of reach', async () => {
    const { service, store, backend, accountId } = await setUp(['app_store']);
    backend.settings.unreachable = true;
    await expect(service.buy(TEN, accountId)).rejects.toThrow(ConnectionError);
    expect(store.pay).not.toHaveBeenCalled();
  });

  it('reports a store error as a failed payment', async () => {
    const { service, store, accountId } = await setUp(['app_store']);
    store.pay.mockRejectedValue(new Error('declined'));
    expect(await service.buy(TEN, accountId)).toEqual({ status: 'failed' });
  });

  it.each([
    ['pending', 1],
    ['failed', 0],
  ])('believes the server when it finds the payment %s', async (status, unfinished) => {
    const { service, store, accountId, balance } = await setUp(['app_store']);
    store.pay.mockResolvedValue({ status: 'paid', payment: store.take('credits_10', accountId, status) });
    expect(await service.buy(TEN, accountId)).toEqual({ status });
    expect([await balance(), store.payments.size]).toEqual([3, unfinished]);
  });
});

describe('unfinished payments', () => {
  it('keeps one that the server missed, and has it credited later', async () => {
    const { service, store, backend, accountId } = await setUp(['app_store']);
    store.pay.mockImplementation(async productId => {
      backend.settings.unreachable = true;
      return { status: 'paid', payment: store.take(productId, accountId) };
    });
    expect(await service.buy(TEN, accountId)).toEqual({ status: 'unconfirmed' });
    expect(await service.resendUnfinished(accountId)).toBeNull();
    expect(store.finish).not.toHaveBeenCalled();

    backend.settings.unreachable = false;
    expect(await service.resendUnfinished(accountId)).toBe(13);
    expect(await service.resendUnfinished(accountId)).toBeNull();
  });

  it('credits once when finishing fails and the receipt goes again', async () => {
    const { service, store, accountId } = await setUp(['app_store']);
    store.finish.mockRejectedValueOnce(new Error('unavailable'));
    expect(await service.buy(TEN, accountId)).toEqual({ status: 'paid', credits: 13 });
    expect(await service.resendUnfinished(accountId)).toBe(13);
    expect(store.payments.size).toBe(0);
  });

  it("leaves another account's payment alone", async () => {
    const { service, store, accountId } = await setUp(['app_store']);
    store.take('credits_10', 'someone-else');
    expect(await service.resendUnfinished(accountId)).toBeNull();
    expect(store.payments.size).toBe(1);
  });

  it('survives a store that cannot list them', async () => {
    const { service, store, accountId } = await setUp(['app_store']);
    store.unfinished.mockRejectedValue(new Error('unavailable'));
    expect(await service.resendUnfinished(accountId)).toBeNull();
  });

  it('is sent at launch and when the store approves one late', async () => {
    const { service, store, accountId } = await setUp(['app_store']);
    const onCredits = jest.fn();
    const nextBalance = () => new Promise(resolve => onCredits.mockImplementationOnce(resolve));
    store.finish.mockResolvedValue(undefined);
    store.take('credits_10', accountId);
    const stop = service.watch(accountId, onCredits);
    expect(await nextBalance()).toBe(13);

    store.take('credits_30', accountId);
    store.listeners.forEach(listener => listener());
    expect(await nextBalance()).toBe(43);
    stop();
    expect(store.listeners.size).toBe(0);
  });
});
