import { screen } from '@testing-library/react-native';
import { openTab, perform, press, signedInApp, type } from '../tests/renderApp';
import { analyse } from '../tests/TestPhone';

test('the language changes the interface and the account', async () => {
  const { phone } = await signedInApp();
  await openTab('Account');
  await press(/Language/);
  await press('Français', 'radio');
  expect(screen.getByText('3 crédits')).toBeOnTheScreen();
  expect(await phone.api.getAccount()).toMatchObject({ locale: 'fr' });
});

test('a server with no store says that purchases are unavailable', async () => {
  const { settings } = await signedInApp();
  settings.stores = [];
  await openTab('Account');
  await press('Buy credits');
  expect(screen.getByText('Purchases are unavailable')).toBeOnTheScreen();
});

test('deletion offers an export, needs its word and a connection, and leaves an empty History', async () => {
  const { app, phone } = await signedInApp();
  await perform(() => analyse(app));
  await openTab('Account');
  await press(/Delete all my data/);
  await press('Export my data');
  expect(phone.device.openUrl).toHaveBeenCalledWith(expect.stringContaining('https://server.test/exports/'));
  expect(screen.getByRole('button', { name: 'Delete my account and data' })).toBeDisabled();

  await type('Type DELETE to confirm', ' delete ');
  await perform(() => phone.setOnline(false));
  await press('Delete my account and data');
  expect(screen.getByText('No connection')).toBeOnTheScreen();
  await perform(() => phone.setOnline(true));
  await press('Delete my account and data');
  await press('Sign in');
  expect(screen.getByText('No ads yet. Paste a link to start')).toBeOnTheScreen();
});
