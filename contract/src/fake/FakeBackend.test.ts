import { jest } from '@jest/globals';
import { Buyer, expectRefusal, newLink } from '../conformance/Buyer.ts';
import { describeConformance } from '../conformance/describeConformance.ts';
import { ConnectionError } from '../schemas/errors.ts';
import { FakeBackend } from './FakeBackend.ts';

describe('conformance', () => {
  const backend = new FakeBackend();
  beforeEach(() => {
    backend.settings.blockFetch = true;
  });
  describeConformance({
    connect: getToken => backend.connect(getToken),
    fetchableLink() {
      backend.settings.blockFetch = false;
      return newLink();
    },
  });
});

describe('settings', () => {
  let backend;
  let buyer;
  beforeEach(async () => {
    jest.useFakeTimers();
    backend = new FakeBackend();
    buyer = await Buyer.signIn(backend);
  });
  afterEach(() => jest.useRealTimers());

  it('delays every answer', async () => {
    backend.settings.delayMs = 500;
    const answered = jest.fn();
    buyer.credits().then(answered);
    await jest.advanceTimersByTimeAsync(499);
    expect(answered).not.toHaveBeenCalled();
    await jest.advanceTimersByTimeAsync(1);
    expect(answered).toHaveBeenCalledWith(3);
  });

  it('keeps a report analyzing for the set time', async () => {
    backend.settings.analysisMs = 5_000;
    const adId = (await buyer.submit()).detail.ad.id;
    expect((await buyer.api.getAd({ adId })).detail.ad.latestStatus).toBe('analyzing');
    await expectRefusal(buyer.reassess(adId), 'analysis_running');
    jest.advanceTimersByTime(5_000);
    expect((await buyer.api.getAd({ adId })).detail.ad.latestStatus).toBe('ready');
  });

  it('refunds a report that is deleted while it runs', async () => {
    backend.settings.analysisMs = Infinity;
    expect(await buyer.api.deleteAd({ adId: (await buyer.submit()).detail.ad.id })).toEqual({ credits: 3 });
  });

  it('refunds a time-out, and retries it as a new version', async () => {
    backend.settings.timeOut = true;
    const { adId, versions } = await buyer.analyse();
    expect(versions).toMatchObject([{ status: 'failed', errorCode: 'timeout' }]);
    expect(await buyer.ledger()).toEqual(['signup 3', 'analysis -1', 'refund_failed_analysis 1']);
    backend.settings.timeOut = false;
    expect((await buyer.reassess(adId)).report).toMatchObject({ version: 2, trigger: 'retry' });
  });

  it('does nothing while unreachable', async () => {
    backend.settings.unreachable = true;
    await expect(buyer.submit()).rejects.toThrow(ConnectionError);
    backend.settings.unreachable = false;
    expect(await buyer.credits()).toBe(3);
  });

  it('expires tokens and keeps their accounts', async () => {
    backend.expireTokens();
    await expectRefusal(buyer.credits(), 'token_expired');
    expect((await Buyer.signIn(backend, buyer.deviceKey)).id).toBe(buyer.id);
  });
});
