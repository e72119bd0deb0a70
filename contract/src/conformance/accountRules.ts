import { Buyer, expectRefusal, type Subject } from './Buyer.ts';

export function accountRules(subject: Subject) {
  it('gives the sign-up credits once per device key', async () => {
    const buyer = await Buyer.signIn(subject);
    const again = await Buyer.signIn(subject, buyer.deviceKey);
    expect(await again.api.getAccount()).toMatchObject({ id: buyer.id, credits: 3, signInMethod: 'device_key', locale: 'en' });
    expect(await again.ledger()).toEqual(['signup 3']);
    expect(await again.api.listAds({})).toEqual({ ads: [], nextCursor: null });
  });

  it('refuses a short device key', () => expectRefusal(Buyer.signIn(subject, 'abc'), 'invalid_request'));

  it.each([null, 'made-up'])('refuses the token %s', token => expectRefusal(subject.connect(() => token).getAccount(), 'unauthorized'));

  it('signs out one device only', async () => {
    const phone = await Buyer.signIn(subject);
    const tablet = await Buyer.signIn(subject, phone.deviceKey);
    await phone.api.signOut();
    await expectRefusal(phone.api.getAccount(), 'unauthorized');
    expect(await tablet.credits()).toBe(3);
  });

  it('offers an export through a link that expires', async () => {
    const { url, expiresAt } = await (await Buyer.signIn(subject)).api.createExport();
    expect(url).toMatch(/^\//);
    expect(Date.parse(expiresAt)).toBeGreaterThan(Date.now());
  });

  it('deletes an account on every device, and starts afresh at the next sign-in', async () => {
    const phone = await Buyer.signIn(subject);
    const tablet = await Buyer.signIn(subject, phone.deviceKey);
    const { adId } = await phone.analyse();
    const receipt = phone.receipt('paid');
    await phone.api.createPurchase(receipt);
    await phone.api.deleteAccount();
    await expectRefusal(phone.api.getAccount(), 'unauthorized');
    await expectRefusal(tablet.api.getAccount(), 'unauthorized');

    const fresh = await Buyer.signIn(subject, phone.deviceKey);
    expect(fresh.id).not.toBe(phone.id);
    expect((await fresh.api.listAds({})).ads).toEqual([]);
    await expectRefusal(fresh.api.getAd({ adId }), 'not_found');
    await expectRefusal(fresh.api.createPurchase(receipt), 'receipt_refused');
    expect(await fresh.ledger()).toEqual(['signup 3']);
  });

  it('deletes an account by its deletion code, once, without signing in', async () => {
    const buyer = await Buyer.signIn(subject);
    const { deletionCode } = await buyer.api.getAccount();
    const request = () => subject.connect(() => null).requestDeletion({ proof: { method: 'deletion_code', code: deletionCode } });
    await request();
    await expectRefusal(buyer.api.getAccount(), 'unauthorized');
    await expectRefusal(request(), 'not_found');
  });
}
