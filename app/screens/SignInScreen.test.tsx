import { screen } from '@testing-library/react-native';
import { launchApp, openTab, press } from '../tests/renderApp';
import { TestPhone } from '../tests/TestPhone';

test('a new user lands on an empty History with 3 credits', async () => {
  await launchApp();
  expect(screen.getByText(/decision aid only/)).toBeOnTheScreen();
  await press('Sign in');
  expect(screen.getByText('No ads yet. Paste a link to start')).toBeOnTheScreen();
  await openTab('Account');
  expect(screen.getByText('3 credits')).toBeOnTheScreen();
  expect(screen.getByText('Signed in with a device key')).toBeOnTheScreen();
});

test('a failure is told', async () => {
  const { settings } = await launchApp();
  settings.unreachable = true;
  await press('Sign in');
  expect(screen.getByText('Sign-in failed, try again')).toBeOnTheScreen();
});

test('the device’s language becomes the account’s', async () => {
  const phone = new TestPhone();
  phone.device.locale = 'fr';
  await launchApp(phone);
  await press('Se connecter');
  expect(await phone.api.getAccount()).toMatchObject({ locale: 'fr' });
});
