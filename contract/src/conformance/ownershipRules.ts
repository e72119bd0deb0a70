import { AD_TEXT, Buyer, expectRefusal, newKey, type Subject } from './Buyer.ts';

export function ownershipRules(subject: Subject) {
  let owner: Buyer;
  let stranger: Buyer;
  let owned;
  let strangersAdId: string;
  beforeAll(async () => {
    [owner, stranger] = [await Buyer.signIn(subject), await Buyer.signIn(subject)];
    const { adId, report } = await owner.analyse();
    const { entryId, detail } = await owner.addEntry(adId);
    owned = { ad: detail.ad, adId, entryId, reportId: report.id, imageId: await owner.upload() };
    strangersAdId = (await stranger.analyse()).adId;
  });

  afterEach(async () => {
    expect((await owner.api.listAds({})).ads).toEqual([owned.ad]);
  });

  it.each([
    'getAd',
    'updateAd',
    'deleteAd',
    'supplyContent',
    'reassess',
    'setTicks',
    'addEntry',
    'deleteEntry',
    'getReport',
    'getReportStatus',
    'getImage',
    'discardImage',
  ])("answers %s on another user's record as if it did not exist", name => {
    const anyBody = { idempotencyKey: newKey(), title: 'Mine now', text: 'Bonjour', ticks: [], content: { pastedText: AD_TEXT } };
    return expectRefusal(stranger.api[name]({ ...owned, ...anyBody }), 'not_found');
  });

  it("lists none of another user's ads", async () => {
    expect((await stranger.api.listAds({})).ads.map(ad => ad.id)).not.toContain(owned.adId);
    expect(await stranger.api.getAdDetails({ adIds: [owned.adId] })).toEqual({ details: [] });
  });

  it("reaches no image or entry of another user through one's own ad", async () => {
    const imageIds = [owned.imageId];
    await expectRefusal(stranger.addEntry(strangersAdId, { imageIds }), 'not_found');
    await expectRefusal(stranger.api.previewAd({ url: '', imageIds }), 'not_found');
    await expectRefusal(stranger.api.deleteEntry({ adId: strangersAdId, entryId: owned.entryId }), 'not_found');
  });

  it("refuses another user's receipt", () => expectRefusal(stranger.api.createPurchase(owner.receipt('paid')), 'receipt_refused'));

  it('keeps two analyses of the same link apart', async () => {
    const { adId, entries } = await stranger.analyse({ url: owned.ad.url });
    expect(adId).not.toBe(owned.adId);
    expect(entries).toEqual([]);
  });
}
