import fc from 'fast-check';
import { BLANK_AD } from '../types/ad.ts';
import { readDossier } from './readDossier.ts';

const passagesOf = (texts, ad = {}) =>
  readDossier(
    { ...BLANK_AD, ...ad },
    texts.map((text, index) => ({ id: String(index), text, images: [] }))
  ).passages;
const turnsOf = (...given) => passagesOf(...given).map(({ speaker, text }) => `${speaker}: ${text}`);

const EXCHANGE = ['buyer: Vous avez la facture ?', 'seller: Non, perdue'];
const FORMATS = Object.entries({
  roles: 'Moi : {Q}\nVendeuse : {A}',
  'decorated roles': '1. **Me:** {Q}\n🧑 Seller: {A}',
  names: 'Inès: {Q}\ntom.velo: {A}',
  dashes: 'moi - {Q}\ntom.velo - {A}',
  'one line': 'Moi : {Q} Lui : {A}',
  'retold turns': 'Je lui ai écrit : {Q}\nLa dame : {A}',
  'an arrow': '{Q} → {A}',
  'a quoted question': '> {Q}\n{A}',
  'dated attributions': 'Le 5 janv. 2027 à 10:00, moi a écrit :\n{Q}\nLe 5 janv. 2027 à 10:01, Tom a écrit :\n{A}',
  'times in brackets': 'MOI (10h02) : {Q}\nTom (10h15) : {A}',
  'names over messages': 'Inès — Aujourd’hui à 14:02\n{Q}\nTom — Aujourd’hui à 14:03\n{A}',
  'WhatsApp on Android':
    '05/01/2027 14:02 - Les messages et les appels sont chiffrés de bout en bout.\n05/01/2027 14:02 - Inès: {Q}\n05/01/2027 14:10 - Le gars du vélo: <Médias omis>\n05/01/2027 14:11 - Le gars du vélo: {A} <Ce message a été modifié>',
  'WhatsApp on iOS':
    '[1/5/27, 2:02:11\u202FPM] Inès: {Q}\n\u200E[1/5/27, 2:05:40\u202FPM] ~ Tom: \u200Eimage omitted\n[1/5/27, 2:06:00\u202FPM] ~ Tom: {A}',
  'WhatsApp Web': '[14:02, 05/01/2027] Inès: {Q}\n[14:04, 05/01/2027] +33 6 39 98 00 11: {A}',
  Messenger: 'Jan 5, 2027, 2:02 PM\nYou sent\n{Q}\nEnter\nTom\nTom Leroy\nOriginal message:\n{Q}\n{A}\nSeen by Tom at 2:10 PM',
  Telegram: 'Inès, [05/01/2027 14:02]\n{Q}\nTom, [05/01/2027 14:03]\n{A}',
  'no names': 'Dernière activité il y a 2 heures\n5 janvier 2027\n{Q}\n14:02\nLu\n{A}\nil y a 2 jours\nÉcrivez votre message',
}).map(([name, layout]) => [name, layout.replaceAll('{Q}', 'Vous avez la facture ?').replace('{A}', 'Non, perdue')]);

describe.each(FORMATS)('a chat with %s', (_, text) => {
  it('is split by speaker', () => expect(turnsOf([text])).toEqual(EXCHANGE));

  it('reads alike with CRLF, blank lines and no-break spaces', () => {
    expect(turnsOf([`\uFEFF${text.replaceAll('\n', ' \r\n\r\n').replaceAll(' :', '\u00A0:')}`])).toEqual(EXCHANGE);
  });

  it('counts once when pasted twice', () => {
    expect(turnsOf([text, text])).toEqual(EXCHANGE);
    expect(turnsOf([`${text}\n${text}`])).toEqual(EXCHANGE);
  });
});

it.each([
  'Batterie : 88 %\nFace ID : ok\nCoque : offerte',
  'Sony - 2 manettes\nJeux - aucun',
  'Bonjour,\nIl est disponible.\nCordialement\nJean Dupont',
  "Toujours intéressé ?\nPouvez-vous m'envoyer le code reçu par SMS ?\nC'est pour valider",
  'Vous avez Wero ?\nNon parce que le site prend des frais',
  'Pour votre sécurité, confirmez votre carte sur https://pay.example/1',
  'Vinted : votre commande est en attente de paiement',
])('leaves %j to the seller, whole', text => expect(turnsOf([text])).toEqual([`seller: ${text}`]));

it.each(['Restez vigilant : ne payez jamais par coupon.', 'Vinted : Pour ta sécurité, ne partage jamais ton numéro.'])(
  'leaves out the notice %j',
  notice => expect(turnsOf([`Oui\n${notice}`], { description: `Neuf\n${notice}` })).toEqual(['seller: Neuf', 'seller: Oui'])
);

it('gives the lines quoted in an e-mail to the buyer', () => {
  const mail = 'Non merci.\n\nLe 5 janv. 2027 à 14:02, Inès <ines@example.org> a écrit :\n> Je peux faire un virement.';
  expect(turnsOf([mail])).toEqual(['seller: Non merci.', 'buyer: Je peux faire un virement.']);
});

it.each([
  ['I said\u00A0"Can I send a deposit?"\nHe replied "No"', ['buyer: "Can I send a deposit?"', 'seller: "No"']],
  ["J'ai demandé la facture et il m'a dit que non", ["buyer: J'ai demandé la facture", 'seller: non']],
])('splits the retold chat %j', (text, turns) => expect(turnsOf([text])).toEqual(turns));

it('keeps a date that answers a question', () => {
  expect(turnsOf(['Moi : acheté quand ?\nVendeur :\n12 mars 2024']).at(-1)).toBe('seller: 12 mars 2024');
});

it('keeps only the new end of a longer paste, and the same answer to a new question', () => {
  const start = 'Moi: facture ?\nLuc: oui';
  const passages = passagesOf([start, `${start}\nMoi: garantie ?\nLuc: oui`]);
  expect(passages.map(({ source, text }) => `${source.number} ${text}`)).toEqual(['1 facture ?', '1 oui', '2 garantie ?', '2 oui']);
});

it("knows the seller by the ad's name and the buyer by an earlier entry", () => {
  const turns = turnsOf(['Camille: Vous venez quand ?\nInès: Demain ?', 'Inès: Je fais un virement'], { sellerName: 'Camille R.' });
  expect(turns).toEqual(['seller: Vous venez quand ?', 'buyer: Demain ?', 'buyer: Je fais un virement']);
});

it('gives only unbroken runs of any mix of lines', () => {
  const knownLine = fc.constantFrom(...FORMATS.flatMap(([, text]) => text.split('\n')));
  const property = fc.property(fc.array(fc.oneof(knownLine, knownLine, fc.string({ unit: 'grapheme' })), { maxLength: 15 }), lines => {
    const source = lines.join('\n').normalize();
    for (const { text } of passagesOf([source])) expect(source).toContain(text);
  });
  fc.assert(property, { seed: 1, numRuns: 500 });
});
