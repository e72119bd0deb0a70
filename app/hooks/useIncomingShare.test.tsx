import { screen } from '@testing-library/react-native';
import { appOnReport, launchApp, perform, press, signedInApp } from '../tests/renderApp';
import { shareToApp } from '../tests/shareSheet';
import { CAR_LINK, PHONE_LINK } from '../tests/TestPhone';

test('a share that launches the app waits for sign-in', async () => {
  shareToApp({ text: `Annonce:${CAR_LINK}.` });
  await launchApp();
  await press('Sign in');
  expect(screen.getByLabelText('Ad link')).toHaveDisplayValue(CAR_LINK);
});

test('a share leaves the open screen, and shared screenshots join its link', async () => {
  await appOnReport();
  await perform(() => shareToApp({ text: CAR_LINK }));
  await perform(() => shareToApp({ files: [{ mimeType: 'image/png', path: 'shot.png' }] }));
  expect(screen.getByLabelText('Ad link')).toHaveDisplayValue(CAR_LINK);
  expect(screen.getByText('What was read')).toBeOnTheScreen();
});

test('a share asks before it replaces typed work', async () => {
  const { app } = await signedInApp();
  await perform(() => app.drafts.edit('new', { link: PHONE_LINK, note: 'Budget 300' }));
  await perform(() => shareToApp({ text: CAR_LINK }));
  await press('Keep my draft');
  expect(app.drafts.get('new')).toMatchObject({ link: PHONE_LINK, note: 'Budget 300' });
  await perform(() => shareToApp({ text: CAR_LINK }));
  await press('Replace');
  expect(app.drafts.get('new')).toMatchObject({ link: CAR_LINK, note: '' });
});
