import { newLink, PHONE_AD } from '../../server/tests/support/buyer.ts';
import { qrImage } from '../../server/tests/support/qrImage.ts';
import { newestAd, useApp } from '../support/useApp.ts';

const { signedInPhone } = useApp();

async function withReport() {
  const user = await signedInPhone();
  await user.phone.analyse({ url: newLink(), text: PHONE_AD, method: 'pickup' });
  return user;
}

it('check 4: a switch to delivery makes a version with delivery checks, and version 1 stays', async () => {
  const { phone } = await withReport();
  await phone.row('Buying method').click();
  await phone.control('radio', 'method.delivery').click();
  await phone.tap('reassess.action');
  await phone.seesReport(2);
  await phone.sees('tracked shipping');
  expect(await phone.shown('public place').count()).toBe(0);

  await phone.tap('versions.title');
  expect(await phone.row('Version 2').innerText()).toMatch(/Current[^]*Buying method changed/);
  await phone.row('Version 1').click();
  await phone.sees('Read-only');
  expect(await phone.page.getByRole('checkbox', { name: /public place/ }).isDisabled()).toBe(true);
});

it('check 5: a seller message with two photos is used by a new version', async () => {
  const { phone, api } = await withReport();
  const photos = await Promise.all(['IMEI 490154203237518', 'https://paiement-securise.example/payer'].map(qrImage));
  await phone.writeSellerInfo('Scannez ce code pour payer.', photos);
  await phone.tap('sellerInfo.saveAndReassess');
  await phone.seesReport(2);
  await phone.sees(/The verdict goes from .* to "Pass"/);

  await phone.tap('conversation.title');
  await phone.sees('Scannez ce code pour payer.');
  await phone.sees('Used in version 2');
  await phone.tap('photos.open', { number: 2 });
  await phone.sees('Photo 2 of 2');
  expect((await newestAd(api)).entries).toMatchObject([{ usedInReportVersion: 2, images: [{}, {}] }]);
});

it('warns of a payment trap on Save, for free', async () => {
  const { phone } = await withReport();
  await phone.writeSellerInfo('Il faut un acompte de 50 € par virement pour le réserver.');
  await phone.tap('common.save');
  await phone.sees('this looks like a payment trap');
  await phone.tap('trap.acknowledge');
  await phone.sees('1 seller entry not yet assessed');
  await phone.seesBalance(2);
});

it('refuses a seventh photo, and keeps the draft with its photos across a restart', async () => {
  const { phone } = await withReport();
  const photo = await qrImage('photo');
  await phone.writeSellerInfo('Voici les photos.', Array(5).fill(photo));
  await phone.choosePhotos([photo, photo]);
  await phone.sees('Maximum 6 photos');
  await phone.control('button', 'photos.remove', { number: 6 }).waitFor();

  await phone.page.reload();
  await phone.control('button', 'photos.remove', { number: 6 }).waitFor();
  expect(await phone.control('textbox', 'sellerInfo.text').inputValue()).toBe('Voici les photos.');
});
