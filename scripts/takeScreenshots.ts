// Redraws the README's picture from made-up ads, on a running server: npm run screenshots [-- URL]
import sharp from 'sharp';
import { launchChromium, Phone, type Submission } from '../tests/support/Phone.ts';

const CAR: Submission = {
  url: 'https://www.leboncoin.fr/ad/voitures/1000000001',
  method: 'pickup',
  text: 'Peugeot 208 1.2 PureTech 82 Active\n7 900 €\nDe 2017, 98 000 km, deuxième main. CT ok. Entretien suivi chez Peugeot.',
};
const BAG: Submission = {
  url: 'https://www.vinted.fr/items/1000000002',
  method: 'delivery',
  text: 'Sac Longchamp Le Pliage L marine\n65 €\nAcheté en boutique, avec le ticket. Un petit trou dans un coin.',
};
const IPHONE: Submission = {
  url: 'https://www.leboncoin.fr/ad/telephones_objets_connectes/1000000003',
  method: 'delivery',
  text: 'iPhone 14 Pro 256 Go\n480 €\nTrès bon état, batterie 88 %, facture et boîte.',
};
const CHAT = 'Moi : je peux payer par le site ?\nLéo : il bugue chez moi, fais-moi un Wero et je poste ce soir';

const browser = await launchChromium();
const phone = await Phone.open(browser, process.argv[2] ?? 'http://localhost:3000');
const { page } = phone;
const shots: Buffer[] = [];

async function shoot(): Promise<void> {
  // Long enough for a toast to leave.
  await page.waitForTimeout(4_500);
  shots.push(await page.screenshot());
}

await phone.signIn();
await phone.openTab('account');
await phone.tap('account.buyCredits');
await phone.buyTestPack(10);
await phone.analyse(BAG);
await phone.analyse(CAR);
await shoot();
await phone.row('Go to the checklist').click();
await shoot();
await phone.analyse(IPHONE);
await phone.writeSellerInfo(CHAT);
await phone.tap('sellerInfo.saveAndReassess');
await phone.seesReport(2);
await shoot();
await page.emulateMedia({ colorScheme: 'dark' });
await phone.openTab('history');
await shoot();
await browser.close();

await sharp(shots, { join: { across: shots.length, shim: 16, background: '#8A8A8A' } })
  .png({ palette: true })
  .toFile('docs/screenshots.png');
