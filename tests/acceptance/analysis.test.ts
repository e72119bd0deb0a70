import { eventually, newLink, PHONE_AD } from '../../server/tests/support/buyer.ts';
import { adPage } from '../../server/tests/support/marketplaceStandIn.ts';
import { BOTH_SIGN_INS, newestAd, useApp } from '../support/useApp.ts';

const SECTIONS = ['Estimated price', 'Strengths', 'Points to check', 'Risks', 'Unconfirmed information', 'Checklist'];

describe('from a link to a report', () => {
  const { marketplace, signedInPhone } = useApp();

  describe.each(BOTH_SIGN_INS)('signed in with %s', (method, device) => {
    it('check 1: a new user has an empty History and 3 credits', async () => {
      const { phone } = await signedInPhone(device);
      await phone.sees('No ads yet. Paste a link to start');
      await phone.seesBalance(3);
      await phone.sees(`Signed in with ${method}`);
    });

    it('check 2: a link is analysed into a report with every section, for one credit', async () => {
      const { phone, api } = await signedInPhone(device);
      let request;
      const { url } = marketplace.publish(response => (request = response));
      await phone.submit({ url });
      await phone.sees('Analyzing…');
      (await eventually(() => request)).end(adPage());

      await phone.seesReport();
      const headings = await phone.page.getByRole('heading').allInnerTexts();
      expect(headings.filter(heading => SECTIONS.includes(heading))).toEqual(SECTIONS);
      const { report } = await newestAd(api);
      for (const words of [report.content.summary, 'Ask seller', 'Before paying', 'Still unconfirmed', 'decision aid'])
        await phone.sees(words);
      await phone.seesBalance(2);
    });

    it('check 3: an unsupported site is refused for free', async () => {
      const { phone, api } = await signedInPhone(device);
      await phone.submit({ url: 'https://www.auctions.example/item/1' });
      await phone.sees('Unsupported site');
      expect((await api.getLedger()).entries.map(entry => entry.reason)).toEqual(['signup']);
    });

    it('check 7: after a blocked fetch, pasted text gives version 1 for one credit in all', async () => {
      const { phone, api } = await signedInPhone(device);
      await phone.submit(marketplace.publish(response => response.writeHead(403).end()));
      await phone.sees('Paste the ad text or add screenshots');
      await phone.pasteAd(PHONE_AD);
      await phone.tap('newAnalysis.submit');
      await phone.seesReport();
      expect(await newestAd(api)).toMatchObject({ ad: { fetchStatus: 'partial' }, versions: [{ version: 1, status: 'ready' }] });
      await phone.seesBalance(2);
    });
  });

  it('runs the example in French, and keeps a tick across a reload', async () => {
    const { phone, api } = await signedInPhone({ locale: 'fr', colorScheme: 'dark' });
    await phone.tap('history.start');
    await phone.tap('newAnalysis.example');
    await phone.sees(phone.t('content.read'));
    await phone.control('radio', 'method.delivery').click();
    await phone.tap('newAnalysis.submit');

    await phone.page.getByRole('checkbox', { name: /envoi suivi/ }).click();
    await eventually(async () => (await newestAd(api)).report.checklist.some(item => item.checked));
    await phone.page.reload();
    await phone.page.getByRole('checkbox', { name: /envoi suivi/, checked: true }).waitFor();
  });

  it('shows markup in an ad as text', async () => {
    const { phone } = await signedInPhone();
    await phone.analyse({ url: newLink(), text: 'Vélo <b>Btwin</b> $t(common.back) {{x}}\n80 €\nBon état, pneus neufs.' });
    await phone.sees('Vélo <b>Btwin</b> $t(common.back) {{x}}');
  });
});

describe('with a time-out shorter than the site takes', () => {
  const { marketplace, signedInPhone } = useApp({ ANALYSIS_TIMEOUT_MS: '2000' });

  it.each(BOTH_SIGN_INS)('check 6, with %s: the report fails and its credit comes back', async (_method, device) => {
    const { phone, api } = await signedInPhone(device);
    await phone.submit(marketplace.publish(() => undefined));
    await phone.sees('It took too long. Your credit was refunded.');
    await phone.seesBalance(3);
    expect((await api.getLedger()).entries.map(entry => entry.reason)).toEqual(['signup', 'analysis', 'refund_failed_analysis']);
  });
});
