import { screen } from '@testing-library/react-native';
import { appOnReport, perform, press, type } from '../tests/renderApp';
import { PHONE_LINK } from '../tests/TestPhone';

const tickedKeys = ({ report }) => report.checklist.filter(item => item.checked).map(item => item.key);

test('the sections come in order, with the disclaimer', async () => {
  await appOnReport();
  expect(screen.getAllByRole('heading').map(heading => heading.props.children)).toEqual([
    'iPhone 13 128 Go',
    'Check first',
    'Estimated price',
    'Strengths',
    'Points to check',
    'Risks',
    'Unconfirmed information',
    'Checklist',
    'Ask seller',
    'Before paying',
    'Still unconfirmed',
  ]);
  expect(screen.getByLabelText('The asked price, €320, is within the estimated range')).toBeOnTheScreen();
  expect(screen.getByText(/does not guarantee authenticity/)).toBeOnTheScreen();
});

test('one tap copies the message, another opens the ad', async () => {
  const { phone } = await appOnReport();
  await press('Copy message');
  await press('Open ad');
  expect(phone.clipboard).toBe('Hello, could you send me the invoice?');
  expect(phone.device.openUrl).toHaveBeenCalledWith(PHONE_LINK);
});

test('a tick is saved at once online, and on request when it was made offline', async () => {
  const { phone, detail } = await appOnReport();
  await press(/public place/, 'checkbox');
  await perform(() => phone.setOnline(false));
  await press(/Inspect and test/, 'checkbox');
  await perform(() => phone.setOnline(true));
  expect(screen.getByText('2 of 4 done')).toBeOnTheScreen();
  expect(screen.getByText('1 unsaved tick')).toBeOnTheScreen();
  expect(tickedKeys(await detail())).toEqual(['public_place']);
  await press('Save ticks');
  expect(tickedKeys(await detail())).toEqual(['public_place', 'inspect']);
  expect(screen.queryByText('1 unsaved tick')).toBeNull();
});

test('a change of method offers a new version, and the first stays as it was', async () => {
  const { balance } = await appOnReport();
  await press('Buying method: Pickup');
  await press('Delivery', 'radio');
  expect(screen.getByText('Reassess for a delivery?')).toBeOnTheScreen();
  expect(await balance()).toBe(2);
  await press('Reassess (1 credit)');
  expect(screen.getByText('What changed')).toBeOnTheScreen();
  expect(screen.getByRole('checkbox', { name: /tracked shipping/ })).toBeEnabled();
  await press('Version history');
  expect(screen.getByRole('button', { name: /Version 2/ })).toHaveTextContent(/Current.*Buying method changed/);
  await press(/Version 1/);
  expect(screen.getByText('€320 · Electronics · Pickup')).toBeOnTheScreen();
  expect(screen.getByRole('checkbox', { name: /public place/ })).toBeDisabled();
});

test('a failed version shows above the last ready one, and can be retried', async () => {
  const { settings, balance } = await appOnReport();
  await press('Edit title and price');
  await type('Price asked', '');
  await press('Save');
  settings.timeOut = true;
  await press('Reassess (1 credit)');
  expect(screen.getByText('It took too long. Your credit was refunded.')).toBeOnTheScreen();
  expect(screen.getByText('Last ready report: version 1')).toBeOnTheScreen();
  expect(await balance()).toBe(2);
  settings.timeOut = false;
  await press('Retry');
  expect(screen.getByText(/^Version 3/)).toBeOnTheScreen();
  expect(screen.getByText('Not enough information to suggest a price')).toBeOnTheScreen();
});
