import fc from 'fast-check';
import { describeImage } from './describeImage.ts';
import { readImage } from './readImage.ts';
import { readSupplied } from './readSupplied.ts';

const WIDTH = 900;
const IMEI = '490154203237518';

/** Lays text out as OCR reports it. "|" parts columns; a row that starts with ">" hangs on the right, with "^" is small and centred. */
function image(...rows) {
  const lines = rows.flatMap((row, index) =>
    row.split('|').flatMap((cell, column) => {
      const text = cell.replace(/^[>^]/, '');
      const width = 12 * text.length;
      const left = { '>': WIDTH - 40 - width, '^': (WIDTH - width) / 2 }[cell[0]] ?? 40 + 420 * column;
      return text ? { text, left, top: 500 + 60 * index, width, height: cell[0] === '^' ? 20 : 28 } : [];
    })
  );
  return { width: WIDTH, height: 1600, lines, codes: [] };
}

const factsOf = rows => Object.fromEntries(readImage(image(...rows)).facts.map(({ name, value }) => [name, value]));
const messagesOf = (...rows) => readImage(image(...rows)).messages.map(({ speaker, text }) => `${speaker}: ${text}`);

it.each([
  [
    'an invoice',
    'invoice',
    ['Facture n° 55 du 9 avril 2022', 'Désignation|Total', 'Pixel 8 8 Go 256 Go|582,50', `IMEI ${IMEI}`, 'Total (TVA incl.)|699,00 €'],
    { product: 'Pixel 8 8 Go 256 Go', purchase_date: '2022-04-09', new_price_cents: 69900, storage_gb: 256, imei: IMEI },
  ],
  [
    'a till receipt',
    'invoice',
    ['SWITCH OLED|319,99', 'TOTAL EUR|319,99', 'DONT TVA 20%|53,33', '22/11/25 16:41'],
    { product: 'SWITCH OLED', purchase_date: '2025-11-22', new_price_cents: 31999 },
  ],
  [
    "a garage's invoice, which is no purchase",
    'invoice',
    ['FACTURE du 02/09/2026', 'Kilométrage : 131 870', 'Vidange|89,00', 'Total TTC|89,00 €'],
    { mileage_km: 131870 },
  ],
  [
    'a battery screen',
    'battery',
    ['État de la batterie|Normal', 'Capacité maximum|92 %', 'Nombre de cycles|314', 'Limite de 80 %'],
    { battery_percent: 92, battery_cycles: 314 },
  ],
  [
    'an inspection report in columns',
    'inspection',
    [
      'PROCÈS-VERBAL DE CONTRÔLE TECHNIQUE',
      'LIMITE DE VALIDITÉ|DATE DU CONTRÔLE',
      '16/12/2026|17/10/2026',
      'RÉSULTAT|KILOMÉTRAGE RELEVÉ',
      'Défavorable|148230',
    ],
    { inspection_result: 'failed', inspection_date: '2026-10-17', mileage_km: 148230 },
  ],
  [
    'a registration with a misread zero',
    'registration',
    ["Certificat d'immatriculation", 'B. 18/06/2015', 'D.1 RENAULT', 'E. VF1RFBOOX58123456'],
    { year: 2015, vin: 'VF1RFB00X58123456' },
  ],
  [
    'a registration with a sign read twice',
    'registration',
    ["Certificat d'immatriculation", 'A. AB-123-CD|B. 03/05/2017', 'D.1 RENAULT', 'E. VFI1I5RBF0A57123456'],
    { year: 2017, vin: 'VF15RBF0A57123456' },
  ],
  ['an odometer', 'odometer', ['120 140 km/h', 'Autonomie 540 km', '97412 km', 'TRIP 412.6'], { mileage_km: 97412 }],
  [
    'a settings screen',
    'label',
    ['Nom du modèle|iPhone 14 Pro', 'Numéro de série|K7WXH29PLM', 'Capacité|256 Go', 'Disponible|128 Go'],
    { product: 'iPhone 14 Pro', serial: 'K7WXH29PLM', storage_gb: 256 },
  ],
  ['a shoe label', 'label', ['US|EUR', '10|44,5', 'MADE IN VIETNAM'], { size: '44.5' }],
  ['a sign that only names a document', 'text', ['Facture fournie'], {}],
  ['a photo', 'no_text', [], {}],
])('reads %s', (_, kind, rows, facts) => {
  expect(readImage(image(...rows)).kind).toBe(kind);
  expect(factsOf(rows)).toEqual(facts);
});

it('reports no IMEI with a misread digit', () => {
  const property = fc.property(fc.nat(14), fc.nat(9), (at, digit) => {
    const read = [...IMEI].with(at, digit).join('');
    expect(factsOf([`IMEI ${read}`]).imei).toBe(read === IMEI ? IMEI : undefined);
  });
  fc.assert(property, { seed: 1 });
});

it('does not trust a request to pay that is dressed as an invoice', () => {
  const request = { ...image('Facture', 'Total TTC|240,00 €', 'Scannez pour payer'), codes: ['https://pay.example/1'] };
  expect(describeImage(request)).toEqual({ kind: 'qr_code', excerpts: ['https://pay.example/1'] });
});

describe('chat screenshots', () => {
  it("tells the speakers by side, and leaves out the app's own words", () => {
    const rows = ['^Vous avez un nouveau contact', '>Vous avez la facture ? 18:02', 'Oui, facture de 499,00 € TTC|1805', '18:05', 'Aa'];
    expect(messagesOf(...rows)).toEqual(['buyer: Vous avez la facture ?', 'seller: Oui, facture de 499,00 € TTC']);
  });

  it('mends a link that wraps', () => {
    const shot = image('Je vous envoie https://pay-', 'secure.example/1 pour', 'valider');
    shot.lines.forEach((line, index) => (line.top = 500 + 38 * index));
    expect(describeImage(shot)).toEqual({ kind: 'chat', excerpts: ['Je vous envoie https://pay-secure.example/1 pour valider'] });
  });
});

describe('ad screenshots', () => {
  const top = image('Table en chêne', '180 €', 'Description', 'Plateau rayé.');

  it('joins overlapping screens given in any order', () => {
    const screenshots = [image('Plateau rayé.', 'Deux rallonges.', 'Acheter'), top];
    expect(readSupplied({ pastedText: null, screenshots })).toMatchObject({
      title: 'Table en chêne',
      askedPriceCents: 18000,
      description: 'Plateau rayé.\nDeux rallonges.',
    });
  });

  it('ignores an amount in the photo', () => {
    const shot = image('4e', '', 'Table en chêne', '180 €');
    expect(readSupplied({ pastedText: null, screenshots: [shot] }).askedPriceCents).toBe(18000);
  });

  it('lets pasted text win', () => {
    expect(readSupplied({ pastedText: 'Table de ferme 150 €', screenshots: [top] })).toMatchObject({
      title: 'Table de ferme',
      askedPriceCents: 15000,
    });
  });
});

it('takes no estimate for an invoice', () => {
  expect(readImage(image('DEVIS N° 4471', 'Écran|189,00 €', 'Total TTC|189,00 €')).kind).toBe('text');
  expect(readImage(image('FACTURE N° 12', 'Devis n° 4471', 'Écran|189,00 €', 'Total TTC|189,00 €')).kind).toBe('invoice');
});

describe('a browser window', () => {
  const window = (...lines) => ({
    width: 1600,
    height: 900,
    codes: [],
    lines: lines.map(([text, left, top, height = 18]) => ({ text, left, top, height, width: 8 * text.length })),
  });

  it("gives the ad's price and not a banner's", () => {
    const screenshot = window(
      ['Forfait mobile', 1100, 200, 30],
      ['9,99 €', 1100, 250, 44],
      ['Sony A7 III', 200, 500, 24],
      ['890 €', 200, 540],
      ['Description', 200, 600]
    );
    expect(readSupplied({ pastedText: null, screenshots: [screenshot] })).toMatchObject({ title: 'Sony A7 III', askedPriceCents: 89000 });
  });

  it('gives the open conversation and not the list of others', () => {
    const screenshot = window(
      ['Discussions', 20, 30],
      ['Payez par PayPal', 20, 300],
      ['Vous avez la facture ?', 1380, 300],
      ['Oui', 420, 360],
      ['Écrivez votre message', 410, 850]
    );
    expect(readImage(screenshot).messages).toEqual([
      { speaker: 'buyer', text: 'Vous avez la facture ?' },
      { speaker: 'seller', text: 'Oui' },
    ]);
  });
});
