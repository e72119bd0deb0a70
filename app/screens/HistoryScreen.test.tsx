import { fireEvent, screen } from '@testing-library/react-native';
import { launchApp, perform, press, signedInApp } from '../tests/renderApp';
import { analyse, CAR_LINK, TestPhone } from '../tests/TestPhone';

test('a chip keeps only its category', async () => {
  const { app } = await signedInApp();
  await perform(() => analyse(app).then(() => analyse(app, CAR_LINK)));
  expect(screen.getByRole('button', { name: /iPhone 13/ })).toHaveTextContent(/Leboncoin.*Check first.*€272 – €352/);
  await press('Vehicles', 'radio');
  expect(screen.getByText(/Renault Clio/)).toBeOnTheScreen();
  expect(screen.queryByText(/iPhone 13/)).toBeNull();
  await press('Fashion', 'radio');
  expect(screen.getByText('No ads in this category')).toBeOnTheScreen();
});

test('an ad is deleted only once confirmed', async () => {
  const { app, phone } = await signedInApp();
  await perform(() => analyse(app));
  const askToDelete = () => fireEvent(screen.getByRole('button', { name: /iPhone 13/ }), 'accessibilityAction');
  askToDelete();
  await press('Cancel');
  expect((await phone.api.listAds({})).ads).toHaveLength(1);
  askToDelete();
  await press('Delete');
  expect((await phone.api.listAds({})).ads).toEqual([]);
  expect(screen.getByText('No ads yet. Paste a link to start')).toBeOnTheScreen();
});

test('a report opens after a cold start with no network', async () => {
  const phone = new TestPhone();
  await analyse(await phone.signedIn());
  phone.setOnline(false);
  await launchApp(phone);
  await press(/iPhone 13/);
  expect(screen.getByText('You’re offline')).toBeOnTheScreen();
  expect(screen.getByLabelText('Verdict: Check first')).toBeOnTheScreen();
});
