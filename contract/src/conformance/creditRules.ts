import { PACKS } from '../rules/packs.ts';
import { Buyer, expectRefusal, newKey, newLink, type Subject } from './Buyer.ts';

export function creditRules(subject: Subject) {
  let buyer: Buyer;
  beforeEach(async () => {
    buyer = await Buyer.signIn(subject);
  });

  it('charges a resent submit once', async () => {
    const request = { idempotencyKey: newKey(), url: newLink() };
    const [first, second] = await Promise.all([buyer.submit(request), buyer.submit(request)]);
    expect(second.detail.ad.id).toBe(first.detail.ad.id);
    expect(await buyer.ledger()).toEqual(['signup 3', 'analysis -1']);
  });

  it('spends no more than the balance on simultaneous submits', async () => {
    const outcomes = await Promise.allSettled(Array.from({ length: 6 }, () => buyer.submit()));
    expect(outcomes.flatMap(outcome => outcome.reason?.code ?? [])).toEqual(['no_credits', 'no_credits', 'no_credits']);
    expect((await buyer.api.listAds({})).ads).toHaveLength(3);
    expect(await buyer.credits()).toBe(0);
  });

  it('saves seller info at zero credits, and takes the refused requests again after a purchase', async () => {
    const [{ adId }] = [await buyer.analyse(), await buyer.analyse(), await buyer.analyse()];
    const draft = { idempotencyKey: newKey(), url: newLink() };
    const reassessKey = newKey();
    await buyer.addEntry(adId);
    await expectRefusal(buyer.reassess(adId, reassessKey), 'no_credits');
    await expectRefusal(buyer.submit(draft), 'no_credits');

    await buyer.api.createPurchase(buyer.receipt('paid'));
    expect((await buyer.reassess(adId, reassessKey)).report.version).toBe(2);
    expect((await buyer.submit(draft)).credits).toBe(8);
  });

  it('offers the packs', async () => {
    expect(await buyer.api.listPacks()).toEqual({ stores: ['test'], packs: PACKS });
  });

  it.each(PACKS)('credits $productId once, however often its receipt comes', async ({ productId, size, amountCents }) => {
    const receipt = buyer.receipt('paid', productId);
    const [first, ...others] = await Promise.all(Array.from({ length: 10 }, () => buyer.api.createPurchase(receipt)));
    expect(first).toMatchObject({ purchase: { status: 'paid', store: 'test', packSize: size, amountCents }, credits: 3 + size });
    expect(others).toEqual(Array(9).fill(first));
    expect(await buyer.ledger()).toEqual(['signup 3', `purchase ${size}`]);
  });

  it.each([
    ['pending', 'paid', 13],
    ['failed', 'failed', 3],
  ])('credits nothing while a payment is %s; a paid receipt then leaves it %s', async (before, after, credits) => {
    const send = status => buyer.api.createPurchase(buyer.receipt(status, 'credits_10', 'payment-1'));
    const first = await send(before);
    expect(first).toMatchObject({ purchase: { status: before }, credits: 3 });
    expect(await send('paid')).toMatchObject({ purchase: { id: first.purchase.id, status: after }, credits });
  });

  it.each([
    ['a bigger pack', { productId: 'credits_30' }, 'receipt_refused'],
    ['an unknown pack', { productId: 'credits_1000' }, 'receipt_refused'],
    ['a malformed proof', { proof: 'paid' }, 'receipt_refused'],
    ['a store that the server does not take', { store: 'app_store' }, 'purchases_unavailable'],
  ])('adds nothing when a receipt comes back with %s', async (_case, change, code) => {
    const receipt = buyer.receipt('paid');
    await buyer.api.createPurchase(receipt);
    await expectRefusal(buyer.api.createPurchase({ ...receipt, ...change }), code);
    expect(await buyer.credits()).toBe(13);
  });
}
