import { jest } from '@jest/globals';
import { once, PHONE_AD } from '../support/buyer.ts';
import { hold } from '../support/hold.ts';
import { adPage, useMarketplace } from '../support/marketplaceStandIn.ts';
import { qrImage } from '../support/qrImage.ts';
import { useServer } from '../support/testServer.ts';

const TRAP = 'Payez un acompte par coupon PCS avant de venir, sinon je vends à un autre.';

const site = useMarketplace();
const server = useServer(site.env);
let buyer;
beforeEach(async () => {
  buyer = await server.signIn();
});
afterEach(() => jest.restoreAllMocks());

const quotesFrom = (report, entryId) =>
  report.content.findings.flatMap(finding =>
    finding.citations.filter(({ source }) => source.entryId === entryId).map(({ quote }) => quote)
  );

describe('fetching the page', () => {
  it('stores what the page says, even what PostgreSQL could not hold as it is', async () => {
    const { url } = site.publish(response =>
      response.end(adPage({ body: 'Bon\0 état \uD83D', price_cents: 9e12, owner: { name: 'Léa' } }))
    );

    expect(await buyer.analyse({ url, content: undefined })).toMatchObject({
      ad: { title: 'iPhone 13 128 Go', askedPriceCents: null, category: 'electronics', fetchStatus: 'fetched', latestStatus: 'ready' },
      sellerName: 'Léa',
    });
  });

  it('keeps an edit made during the fetch, and counts it as assessed', async () => {
    const { url } = site.publish(response => response.end(adPage()));
    const fetching = hold(server.backend.gateways.pages, 'fetchAd');
    const adId = await buyer.submit({ url, content: undefined });
    await fetching.reached;
    await buyer.api.updateAd({ adId, askedPriceCents: 28_000, category: 'other' });
    fetching.release();

    const read = { title: 'iPhone 13 128 Go', askedPriceCents: 28_000, category: 'other' };
    expect(await buyer.settled(adId)).toMatchObject({ ad: read, report: { inputs: read } });
    await expect(buyer.reassess(adId)).rejects.toMatchObject({ code: 'nothing_new' });
  });

  it.each([
    [403, 'fetch_blocked', 'live'],
    [410, 'ad_removed', 'removed'],
  ])('asks once for a page that answers %i, then takes pasted text for one credit in all', async (status, errorCode, state) => {
    const page = site.publish(response => response.writeHead(status).end());
    const { ad, versions } = await buyer.analyse({ url: page.url, content: undefined });
    expect({ ad, versions }).toMatchObject({ ad: { state, fetchStatus: 'failed' }, versions: [{ errorCode }] });
    await expect(buyer.reassess(ad.id)).rejects.toMatchObject({ code: 'content_needed' });

    await buyer.api.supplyContent({ adId: ad.id, ...once(), content: { pastedText: PHONE_AD } });

    expect(await buyer.settled(ad.id)).toMatchObject({ ad: { state }, versions: [{ version: 1, trigger: 'initial', status: 'ready' }] });
    expect(await buyer.ledgerReasons()).toEqual(['signup', 'analysis', 'refund_failed_analysis', 'analysis']);
    expect(page.visits).toBe(1);
  });

  it('refunds a failed analysis, logs none of its text, and retries it without a second fetch', async () => {
    const page = site.publish(response => response.end(adPage()));
    jest.spyOn(server.backend.gateways.assessor, 'assess').mockRejectedValueOnce(new Error('Cannot read "batterie 89 %"'));
    const adId = (await buyer.analyse({ url: page.url, content: undefined })).ad.id;

    expect((await buyer.reassess(adId)).versions).toMatchObject([{ trigger: 'retry', status: 'ready' }, { errorCode: 'analysis_error' }]);
    expect((await buyer.api.getAccount()).credits).toBe(2);
    expect(page.visits).toBe(1);
    expect(server.logs.join()).toContain('analysis failed');
    expect(server.logs.join()).not.toContain('batterie');
  });
});

describe('while a reassessment runs', () => {
  let adId, entryId, first, running;
  beforeEach(async () => {
    first = (await buyer.analyse()).report;
    adId = first.adId;
    ({ entryId } = await buyer.api.addEntry({ adId, ...once(), text: TRAP }));
    running = hold(server.backend.gateways.assessor, 'assess');
    await buyer.api.reassess({ adId, ...once() });
    await running.reached;
  });

  function finish() {
    running.release();
    return buyer.settled(adId);
  }

  it('edits and new entries wait for the next version', async () => {
    await buyer.api.updateAd({ adId, title: 'iPhone 13 mini', category: 'other' });
    await buyer.api.addEntry({ adId, ...once(), text: 'Il est disponible.' });

    expect(await finish()).toMatchObject({
      ad: { title: 'iPhone 13 mini', category: 'other' },
      report: { inputs: { ...first.inputs, entryIds: [entryId] } },
      entries: [{ usedInReportVersion: 2 }, { usedInReportVersion: null }],
    });
    expect((await buyer.reassess(adId)).report).toMatchObject({ version: 3, inputs: { title: 'iPhone 13 mini', category: 'other' } });
  });

  it('a deleted entry is not quoted by the version that used it', async () => {
    await buyer.api.deleteEntry({ adId, entryId });

    expect(new Set(quotesFrom((await finish()).report, entryId))).toEqual(new Set([null]));
  });

  it('deleting the ad refunds it, and the result brings nothing back', async () => {
    expect(await buyer.api.deleteAd({ adId })).toEqual({ credits: 2 });
    running.release();

    await server.jobsDone();
    expect(await server.query`select id from reports where ad_id = ${adId}`).toEqual([]);
    expect(await buyer.ledgerReasons()).toEqual(['signup', 'analysis', 'analysis', 'refund_failed_analysis']);
  });

  it('a worker that never answers is timed out by the sweeps, with one refund, and its late result is dropped', async () => {
    server.advanceClock(90_000);
    await Promise.all([1, 2, 3].map(() => server.backend.services.scheduler.failOverdue()));
    running.release();
    await server.jobsDone();

    expect(await buyer.settled(adId)).toMatchObject({ versions: [{ errorCode: 'timeout' }, { status: 'ready' }], report: { version: 1 } });
    expect(await buyer.ledgerReasons()).toEqual(['signup', 'analysis', 'analysis', 'refund_failed_analysis']);
  });
});

it('carries over a tick made while the next version runs', async () => {
  const { adId, checklist } = (await buyer.analyse()).report;
  const { key } = checklist.find(item => /public/i.test(item.text));
  await buyer.api.updateAd({ adId, askedPriceCents: 31_000 });
  const running = hold(server.backend.gateways.assessor, 'assess');
  await buyer.api.reassess({ adId, ...once() });
  await running.reached;
  await buyer.api.setTicks({ adId, ticks: [{ key, checked: true }] });
  running.release();

  const { report } = await buyer.settled(adId);
  expect([report.version, report.checklist.filter(item => item.checked).map(item => item.key)]).toEqual([2, [key]]);
});

it('reads an image once, warns of its payment code at once, and passes in every later version', async () => {
  const read = jest.spyOn(server.backend.gateways.imageReader, 'read');
  const adId = (await buyer.analyse()).ad.id;
  const image = await buyer.upload(await qrImage('https://leboncoin-paiement.example/payer/4821'));
  const { warnings } = await buyer.api.addEntry({ adId, ...once(), imageIds: [image.id] });
  const second = await buyer.reassess(adId);
  await buyer.api.updateAd({ adId, buyingMethod: 'delivery' });

  expect(warnings).toContainEqual(expect.objectContaining({ severity: 'danger' }));
  expect([second.ad.verdict, (await buyer.reassess(adId)).ad.verdict]).toEqual(['pass', 'pass']);
  expect(read).toHaveBeenCalledTimes(1);
});

describe('a finished version', () => {
  let report, entryId;
  beforeEach(async () => {
    const adId = (await buyer.analyse()).ad.id;
    ({ entryId } = await buyer.api.addEntry({ adId, ...once(), text: TRAP }));
    ({ report } = await buyer.reassess(adId));
  });

  it('cannot be overwritten, even by the owner of the database', async () => {
    const quoting = report.content.findings.findIndex(finding => finding.citations.length);
    for (const change of [
      `status = 'analyzing', content = null`,
      `version = 7`,
      `inputs = inputs || '{"title": "other"}'`,
      `content = content || '{"sellerMessage": "other"}'`,
      `content = content #- '{findings,0}'`,
      `content = jsonb_set(content, '{findings,0,text}', '"other"')`,
      `content = jsonb_set(content, '{findings,${quoting},citations,0,quote}', '"other"')`,
      `content = content #- '{findings,${quoting},citations,0}'`,
    ]) {
      const overwrite = server.backend.database.asSystem(tx => tx.execute(`update reports set ${change} where id = '${report.id}'`));
      await expect(overwrite).rejects.toHaveProperty('cause.constraint', 'finished_report_is_final');
    }
  });

  it('cannot be deleted apart from its ad', async () => {
    await server.backend.database.asUser(buyer.account.id, tx => tx.execute('delete from reports'));

    expect(await buyer.api.getReport({ reportId: report.id })).toEqual(report);
  });

  it('loses the quotes of a deleted entry, however the request spells its id', async () => {
    await buyer.api.deleteEntry({ adId: report.adId, entryId: entryId.toUpperCase() });

    expect(new Set(quotesFrom(await buyer.api.getReport({ reportId: report.id }), entryId))).toEqual(new Set([null]));
  });
});

describe('with a time-out shorter than the site', () => {
  const hurried = useServer(() => ({ ...site.env(), ANALYSIS_TIMEOUT_MS: '500' }));

  it('fails the report as timed out, not as blocked, and refunds it once', async () => {
    const buyer = await hurried.signIn();
    const detail = await buyer.analyse({ url: site.publish(() => {}).url, content: undefined });
    await hurried.backend.services.scheduler.failOverdue();

    expect(detail).toMatchObject({ ad: { fetchStatus: 'pending' }, versions: [{ status: 'failed', errorCode: 'timeout' }] });
    expect(await buyer.ledgerReasons()).toEqual(['signup', 'analysis', 'refund_failed_analysis']);
    expect((await buyer.reassess(detail.ad.id)).versions[0]).toMatchObject({ version: 2, trigger: 'retry' });
  });
});
