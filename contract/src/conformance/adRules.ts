import { LIMITS } from '../rules/limits.ts';
import { AD_TEXT, Buyer, expectRefusal, newKey, newLink, UNKNOWN_ID, type Subject } from './Buyer.ts';

export function adRules(subject: Subject) {
  let buyer: Buyer;
  beforeEach(async () => {
    buyer = await Buyer.signIn(subject);
  });

  it('answers a submit with a queued report and the new balance', async () => {
    const { detail, credits } = await buyer.submit({ note: 'For my daughter' });
    expect(credits).toBe(2);
    expect(detail).toMatchObject({
      ad: { marketplace: 'leboncoin', buyingMethod: 'pickup', latestStatus: 'queued', verdict: null },
      note: 'For my daughter',
      versions: [{ version: 1, trigger: 'initial', status: 'queued' }],
      report: null,
    });
  });

  it('reports on pasted text, alike through every call', async () => {
    const { ad, report } = await buyer.analyse();
    expect(ad).toMatchObject({ title: 'iPhone 13 128 Go', askedPriceCents: 32_000, category: 'electronics', fetchStatus: 'partial' });
    const { verdict, price, findings } = report.content;
    expect(ad).toMatchObject({ latestStatus: 'ready', verdict, priceLowCents: price.lowCents, priceHighCents: price.highCents });
    expect(price.lowCents).toBeLessThanOrEqual(price.highCents);
    expect([report.strengths, report.pointsToCheck, report.risks, report.unconfirmed].flat()).toHaveLength(findings.length);
    expect(await buyer.api.getReport({ reportId: report.id })).toEqual(report);
    expect(await buyer.api.getReportStatus({ reportId: report.id })).toEqual({ status: 'ready' });
  });

  it('reports on a fetched page, which leaves nothing new to assess', async () => {
    const { ad, adId } = await buyer.analyse({ url: subject.fetchableLink(), content: undefined });
    expect(ad).toMatchObject({ fetchStatus: 'fetched', latestStatus: 'ready', title: expect.any(String) });
    await expectRefusal(buyer.reassess(adId), 'nothing_new');
  });

  it('refunds a blocked fetch, then makes version 1 from supplied content', async () => {
    const blocked = await buyer.analyse({ content: undefined });
    expect(blocked).toMatchObject({ ad: { fetchStatus: 'failed' }, versions: [{ status: 'failed', errorCode: 'fetch_blocked' }] });
    await expectRefusal(buyer.reassess(blocked.adId), 'content_needed');

    const imageId = await buyer.upload();
    const request = { adId: blocked.adId, idempotencyKey: newKey(), content: { pastedText: AD_TEXT, imageIds: [imageId] } };
    await buyer.api.supplyContent(request);
    await buyer.api.supplyContent(request);
    expect(await buyer.settled(blocked.adId)).toMatchObject({
      ad: { fetchStatus: 'partial' },
      screenshots: [{ id: imageId }],
      versions: [{ version: 1, trigger: 'initial', status: 'ready' }],
    });
    expect(await buyer.ledger()).toEqual(['signup 3', 'analysis -1', 'refund_failed_analysis 1', 'analysis -1']);
  });

  it('keeps an edit made before the content came', async () => {
    const { adId } = await buyer.analyse({ content: undefined });
    await buyer.api.updateAd({ adId, category: 'appliances' });
    await buyer.api.supplyContent({ adId, idempotencyKey: newKey(), content: { pastedText: AD_TEXT } });
    expect((await buyer.settled(adId)).report.inputs.category).toBe('appliances');
  });

  it('never replaces a ready version with supplied content', async () => {
    const { adId } = await buyer.analyse();
    await expectRefusal(buyer.api.supplyContent({ adId, idempotencyKey: newKey(), content: { pastedText: AD_TEXT } }), 'nothing_new');
  });

  it.each(['', newLink()])('previews pasted text for free with the link "%s"', async url => {
    const preview = await buyer.api.previewAd({ url, pastedText: AD_TEXT });
    expect(preview).toEqual({ title: 'iPhone 13 128 Go', askedPriceCents: 32_000, currency: 'EUR' });
    expect(await buyer.credits()).toBe(3);
  });

  it("prefers the buyer's corrections to what was read", async () => {
    const corrections = { title: 'iPhone 13 256 Go', askedPriceCents: 30_000 };
    const { ad, report } = await buyer.analyse({ content: { pastedText: AD_TEXT, ...corrections } });
    expect([ad, report.inputs]).toMatchObject([corrections, corrections]);
  });

  it.each([
    ['another site', { url: 'https://www.example.com/itm/1234567890' }, 'unsupported_site'],
    ['a look-alike host', { url: 'https://www.leboncoin.fr.example.com/ad/velos/1234567890' }, 'unsupported_site'],
    ['no buying method', { buyingMethod: undefined }, 'invalid_request'],
    ['too long a note', { note: 'x'.repeat(LIMITS.noteChars + 1) }, 'invalid_request'],
    ['unreadable text', { content: { pastedText: ' ... ' } }, 'nothing_readable'],
    ['an unknown screenshot', { content: { pastedText: AD_TEXT, imageIds: [UNKNOWN_ID] } }, 'not_found'],
  ])('keeps and charges nothing for %s', async (_case, fields, code) => {
    await expectRefusal(buyer.submit(fields), code);
    expect(await buyer.ledger()).toEqual(['signup 3']);
    expect((await buyer.api.listAds({})).ads).toEqual([]);
  });

  it('points to the existing ad when its link is shared again', async () => {
    const url = newLink();
    const { adId } = await buyer.analyse({ url });
    const again = buyer.submit({ url: `Regarde cette annonce : ${url}?utm_source=share` });
    await expect(again).rejects.toMatchObject({ code: 'duplicate_ad', details: { adId } });
    expect(await buyer.credits()).toBe(2);
  });

  it('lists History newest first, by page and by category', async () => {
    const [first, second, third] = [await buyer.analyse(), await buyer.analyse(), await buyer.analyse()];
    await buyer.api.updateAd({ adId: first.adId, category: 'vehicles' });
    const page = await buyer.api.listAds({ limit: 2 });
    expect(page.ads).toEqual([third.ad, second.ad]);

    await buyer.api.deleteAd({ adId: second.adId });
    const onlyFirst = { ads: [{ id: first.adId }], nextCursor: null };
    expect(await buyer.api.listAds({ limit: 1, cursor: page.nextCursor })).toMatchObject(onlyFirst);
    expect(await buyer.api.listAds({ category: 'vehicles' })).toMatchObject(onlyFirst);
  });

  it('gives several ads in full and skips unknown ids', async () => {
    const { adId, ...detail } = await buyer.analyse();
    expect(await buyer.api.getAdDetails({ adIds: [UNKNOWN_ID, adId] })).toEqual({ details: [detail] });
  });

  it('raises the revision at every change', async () => {
    const { adId, ad, report } = await buyer.analyse();
    const edited = await buyer.api.updateAd({ adId, title: 'iPhone 13 bleu' });
    const ticked = await buyer.api.setTicks({ adId, ticks: [{ key: report.checklist[0].key, checked: true }] });
    const added = await buyer.addEntry(adId);
    const removed = await buyer.api.deleteEntry({ adId, entryId: added.entryId });
    const revisions = [ad.revision, ...[edited, ticked, added, removed].map(reply => reply.detail.ad.revision)];
    expect(revisions).toEqual([...new Set(revisions)].sort((a, b) => a - b));
  });

  it('erases an ad with its reports and images, keeps the ledger and frees the link', async () => {
    const [screenshotId, photoId] = [await buyer.upload(), await buyer.upload()];
    const { adId, ad, report } = await buyer.analyse({ content: { pastedText: AD_TEXT, imageIds: [screenshotId] } });
    await buyer.addEntry(adId, { imageIds: [photoId] });
    expect(await buyer.api.deleteAd({ adId })).toEqual({ credits: 2 });

    await expectRefusal(buyer.api.getAd({ adId }), 'not_found');
    await expectRefusal(buyer.api.getReport({ reportId: report.id }), 'not_found');
    for (const imageId of [screenshotId, photoId]) await expectRefusal(buyer.api.getImage({ imageId }), 'not_found');
    expect((await buyer.api.getLedger()).entries).toMatchObject([{ delta: 3 }, { delta: -1, reportId: null }]);
    expect((await buyer.submit({ url: ad.url })).credits).toBe(1);
  });
}
