import { eventually, newLink, once, PHONE_AD } from '../../server/tests/support/buyer.ts';
import { newestAd, useApp } from '../support/useApp.ts';

const CAR_AD = 'Renault Clio IV 0.9 TCe\n7 900 €\nDe 2017, 84 000 km, CT ok.';

const { signedInPhone } = useApp();

it('check 8: with no credit, Submit opens Credits, and only a confirmed payment adds some', async () => {
  const { phone, api } = await signedInPhone();
  for (let spent = 0; spent < 3; spent++)
    await api.createAd({ ...once(), url: newLink(), buyingMethod: 'pickup', content: { pastedText: PHONE_AD } });
  await phone.submit({ url: newLink(), text: CAR_AD });

  await phone.row('10 credits').click();
  await phone.tap('testPayment.fail');
  await phone.sees('Payment failed');
  expect((await api.getAccount()).credits).toBe(0);

  await phone.buyTestPack(10);
  await phone.sees('10 credits added');
  await phone.tap('newAnalysis.submit');
  await phone.seesReport();
  await phone.sees('Renault Clio IV');
  await phone.seesBalance(9);
});

it('check 9: the vehicles filter lists only vehicles', async () => {
  const { phone } = await signedInPhone();
  for (const text of [PHONE_AD, CAR_AD]) await phone.analyse({ url: newLink(), text });
  await phone.openTab('history');
  await phone.row('iPhone 13').waitFor();
  await phone.control('radio', 'category.vehicles').click();
  await phone.row('Renault Clio').waitFor();
  expect(await phone.row('iPhone 13').count()).toBe(0);
});

it('check 10: offline, reports open from the cache, and a submit keeps its draft and queues nothing', async () => {
  const { phone, api } = await signedInPhone();
  await phone.analyse({ url: newLink(), text: PHONE_AD });
  await phone.openTab('history');
  // A restart with the server out of reach leaves only what the device has stored.
  await phone.page.route('**/api/**', route => route.abort());
  await phone.page.reload();
  await phone.row('iPhone 13').waitFor();
  await phone.setOffline(true);
  await phone.row('iPhone 13').click();
  await phone.seesReport();
  await phone.page.getByRole('checkbox').first().click();
  await phone.sees('Not saved yet');

  const url = newLink();
  await phone.submit({ url });
  await phone.sees('No connection');
  expect(await phone.control('textbox', 'newAnalysis.link').inputValue()).toBe(url);

  await phone.page.unrouteAll();
  await phone.setOffline(false);
  await phone.openTab('history');
  await phone.row('iPhone 13').click();
  await phone.tap('checklist.save');
  await eventually(async () => (await newestAd(api)).report.checklist[0].checked);
  expect((await api.listAds({})).ads).toHaveLength(1);
});

it('offers the existing ad for a link that is already in History', async () => {
  const { phone } = await signedInPhone();
  const url = newLink();
  await phone.analyse({ url, text: PHONE_AD });
  await phone.submit({ url: `Regarde ça : ${url}?utm_source=share` });
  await phone.tap('newAnalysis.openExisting');
  await phone.seesReport();
  await phone.seesBalance(2);
});
