import { screen } from '@testing-library/react-native';
import { appOnReport, perform, press, type } from '../tests/renderApp';
import { spendAllCredits } from '../tests/TestPhone';
import { DeviceError } from '../utils/errors';

const MESSAGE = 'Seller’s message';

async function sheetWith(text) {
  const launched = await appOnReport();
  await press('Add seller info');
  await type(MESSAGE, text);
  return launched;
}

test('a reply and two photos make a new version, show in the conversation and can be deleted', async () => {
  const { detail } = await sheetWith('Oui, j’ai la facture');
  await press('Choose photos');
  await press('Save and reassess');
  expect(screen.getByLabelText('Verdict: Buy')).toBeOnTheScreen();
  await press('Conversation');
  expect(screen.getByText('Oui, j’ai la facture')).toBeOnTheScreen();
  expect(screen.getByText('Used in version 2')).toBeOnTheScreen();
  await press('Open photo 1');
  await press('Next photo');
  expect(screen.getByText('Photo 2 of 2')).toBeOnTheScreen();
  await press('Close');
  await press('Delete entry 1');
  await press('Delete');
  expect((await detail()).entries).toEqual([]);
});

test('Save is free and warns of a payment trap', async () => {
  const { balance } = await sheetWith('Payez sur https://pay.example');
  await press('Save');
  expect(screen.getByText('The seller sent a payment link.')).toBeOnTheScreen();
  await press('Got it');
  expect(screen.getByText('1 seller entry not yet assessed')).toBeOnTheScreen();
  expect(await balance()).toBe(2);
});

test('at zero credits, the entry is kept and Credits opens', async () => {
  const { app, detail } = await sheetWith('Oui');
  await perform(() => spendAllCredits(app));
  await press('Save and reassess');
  expect(screen.getByText('You’re out of credits')).toBeOnTheScreen();
  expect((await detail()).entries).toMatchObject([{ text: 'Oui', usedInReportVersion: null }]);
});

test('text is neither cut at the limit nor lost on a failure', async () => {
  const { settings } = await sheetWith('a'.repeat(5_001));
  expect(screen.getByText('5,001 / 5,000')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
  await type(MESSAGE, 'Oui');
  settings.unreachable = true;
  await press('Save');
  expect(screen.getByText('No connection')).toBeOnTheScreen();
  await press('Close');
  await press('Add seller info');
  expect(screen.getByLabelText(MESSAGE)).toHaveDisplayValue('Oui');
});

test('a denied camera leads to the settings, and a seventh photo is refused', async () => {
  const { phone } = await sheetWith('Oui');
  phone.device.photoSource.pick.mockRejectedValueOnce(new DeviceError('camera_denied')).mockResolvedValueOnce(Array(7).fill('a.jpg'));
  await press('Take a photo');
  await press('Open settings');
  expect(phone.device.openSettings).toHaveBeenCalled();
  expect(screen.getByRole('button', { name: 'Save' })).toBeEnabled();
  await press('Choose photos');
  expect(screen.getByText('Maximum 6 photos')).toBeOnTheScreen();
  expect(screen.getAllByLabelText(/Remove photo/)).toHaveLength(6);
});
