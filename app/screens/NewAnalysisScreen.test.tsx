import { screen } from '@testing-library/react-native';
import { openTab, perform, press, signedInApp, type } from '../tests/renderApp';
import { analyse, PHONE_LINK, spendAllCredits } from '../tests/TestPhone';

async function filledForm(link = PHONE_LINK) {
  const launched = await signedInApp();
  await openTab('New Analysis');
  await type('Ad link', link);
  await press('Pickup', 'radio');
  return launched;
}

test('a link becomes an analysis, then a report, for one credit', async () => {
  const { settings, balance } = await filledForm(`Regarde : ${PHONE_LINK}?utm_source=app`);
  settings.analysisMs = Infinity;
  await press(/Submit/);
  expect(screen.getByText('Analyzing…')).toBeOnTheScreen();
  await perform(() => (settings.analysisMs = 0));
  expect(screen.getByLabelText('Verdict: Check first')).toBeOnTheScreen();
  expect(await balance()).toBe(2);
});

test('another site, a missing method and a long note are refused free of charge', async () => {
  const { balance } = await signedInApp();
  await press('Start an analysis');
  await type('Ad link', 'https://www.example.com/ad/1');
  await press(/Submit/);
  expect(screen.getByText('Unsupported site')).toBeOnTheScreen();
  expect(screen.getByText('Choose pickup or delivery')).toBeOnTheScreen();
  await type('Ad link', PHONE_LINK);
  await press('Pickup', 'radio');
  await type('Note (optional)', 'a'.repeat(502));
  await press(/Submit/);
  expect(screen.getByText('2 characters too many')).toBeOnTheScreen();
  expect(await balance()).toBe(3);
});

test('what was read from the example can be corrected before the credit is spent', async () => {
  const { phone, balance } = await filledForm('');
  await press('Try an example');
  expect(screen.getByLabelText('Title')).toHaveDisplayValue('iPhone 13 128 GB blue');
  await type('Price asked', 'cheap');
  await press(/Submit/);
  expect(screen.getByText('Enter an amount')).toBeOnTheScreen();
  expect(await balance()).toBe(3);
  await type('Price asked', '299,50');
  await press(/Submit/);
  expect((await phone.api.listAds({})).ads).toMatchObject([{ askedPriceCents: 29_950, fetchStatus: 'partial' }]);
});

test('a blocked page asks for its text, and costs one credit in all', async () => {
  const { settings, balance } = await filledForm();
  settings.blockFetch = true;
  await press(/Submit/);
  expect(screen.getByText('We couldn’t read this Leboncoin page')).toBeOnTheScreen();
  await type('Ad text', '???');
  expect(screen.getByText(/No ad could be read/)).toBeOnTheScreen();
  await type('Ad text', 'Pixel 8\n250 €');
  await press(/Submit/);
  expect(screen.getByText(/^Version 1 · Pickup/)).toBeOnTheScreen();
  expect(await balance()).toBe(2);
});

test('offline, the draft stays and nothing is sent later', async () => {
  const { phone, balance } = await filledForm();
  await perform(() => phone.setOnline(false));
  await press(/Submit/);
  expect(screen.getByText('No connection')).toBeOnTheScreen();
  await perform(() => phone.setOnline(true));
  expect(screen.getByLabelText('Ad link')).toHaveDisplayValue(PHONE_LINK);
  expect(await balance()).toBe(3);
});

test('a known link offers its ad, which takes the text that it was waiting for', async () => {
  const { app, settings } = await signedInApp();
  settings.blockFetch = true;
  await perform(() => analyse(app));
  await perform(() => app.drafts.edit('new', { link: PHONE_LINK, buyingMethod: 'pickup', text: 'Pixel 8' }));
  await openTab('New Analysis');
  await press(/Submit/);
  await press('Open existing ad');
  expect(screen.getByText('We couldn’t read this Leboncoin page')).toBeOnTheScreen();
  expect(screen.getByLabelText('Ad text')).toHaveDisplayValue('Pixel 8');
});

test('an empty balance opens Credits, and a confirmed payment returns to the draft', async () => {
  const { app, balance } = await signedInApp();
  await perform(() => spendAllCredits(app));
  await perform(() => app.drafts.edit('new', { link: PHONE_LINK, buyingMethod: 'pickup' }));
  await openTab('New Analysis');
  await press(/Submit/);
  await press(/Buy 10 credits/);
  await press('Simulate a refusal');
  expect(screen.getByText('Payment failed')).toBeOnTheScreen();
  await press(/Buy 10 credits/);
  expect(await balance()).toBe(0);
  await press('Confirm test payment');
  expect(screen.getByText('10 credits')).toBeOnTheScreen();
  expect(screen.getByLabelText('Ad link')).toHaveDisplayValue(PHONE_LINK);
});
