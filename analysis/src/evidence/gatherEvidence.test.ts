import fc from 'fast-check';
import { LEXICON } from '../knowledge/language/lexicon.ts';
import { SIGNAL_VARIANTS } from '../types/evidence.ts';
import { evidenceOf } from './tests/evidenceOf.ts';

const source = { kind: 'entry', entryId: 'entry-0', number: 1, fromImage: true };
const shown = (kind, facts = {}) => ({
  source,
  kind,
  quote: kind,
  lines: [],
  facts: Object.entries(facts).map(([name, value]) => ({ name, value, quote: String(value), source, shown: true })),
});

describe('firmness', () => {
  test.each([
    ['Virement uniquement, envoi dès réception', true],
    ['Je peux payer par le site ? -> il bugue chez moi, fais-moi un virement et je poste ce soir', true],
    ["Je préfère un virement avant l'envoi, sinon le paiement sécurisé leboncoin", false],
  ])('%s', (script, firm) => {
    expect(evidenceOf(script, { buyingMethod: 'delivery' }).signals).toMatchObject([
      { code: 'off_platform_payment', variant: 'transfer', firm },
    ]);
  });

  test('bank details presented as the secure payment are their own trap', () => {
    const { signals } = evidenceOf('Voici le RIB du paiement sécurisé Leboncoin', { category: 'vehicles' });
    expect(signals).toMatchObject([{ variant: 'fake_secure_payment', firm: true }]);
  });
});

test('signals that share a sentence each quote their own clause', () => {
  const { signals } = evidenceOf('Il me faut un acompte de 50 €, et écrivez-moi sur WhatsApp');
  expect(Object.fromEntries(signals.map(({ code, quote }) => [code, quote]))).toEqual({
    advance_payment: 'Il me faut un acompte de 50 €',
    off_platform_contact: 'écrivez-moi sur WhatsApp',
  });
});

describe('defects', () => {
  test.each([
    ['ad: Une bosse sur le côté', 'cosmetic'],
    ['ad: Poignée cassée', 'minor'],
    ["ad: Cuit très bien. Le voyant ne s'allume plus", 'minor'],
    ['ad: Le flash ne se relève plus, tout le reste fonctionne', 'minor'],
    ['ad: La pompe ne vidange plus', 'major'],
    ['ad: Vendu pour pièces', 'dead'],
  ])('%s is %s', (script, variant) => {
    expect(evidenceOf(script, { category: 'appliances' }).signals).toMatchObject([{ code: 'defect', variant, omittedByAd: false }]);
  });

  test('one that only a reply admits is marked as omitted, with its repair cost', () => {
    expect(evidenceOf("ad: Bon état >> L'écran est fissuré, j'ai un devis à 90 €").signals).toMatchObject([
      { quote: "L'écran est fissuré", omittedByAd: true, repairCostCents: 9000 },
    ]);
  });
});

describe('documents', () => {
  test('a later claim does not undo a proof', () => {
    const { topics } = evidenceOf("Voici >> J'ai la facture", { documents: [shown('invoice')] });
    expect(topics.proof_of_purchase.state).toBe('shown');
  });

  test.each([
    ['vehicles', 'Kit courroie de distribution 289,00', ['service_history', 'timing_belt']],
    ['vehicles', 'Courroie de distribution à prévoir', ['service_history']],
    ['electronics', 'Remplacement écran 129,00', ['service_history']],
  ])('an invoice for %s with the line "%s"', (category, line, topics) => {
    expect(Object.keys(evidenceOf('', { category, documents: [{ ...shown('invoice'), lines: [line] }] }).topics)).toEqual(topics);
  });

  test.each(['iPhone associé à un propriétaire', "Le verrouillage d'activation empêche toute"])(
    'a screen with the line "%s" is a locked device',
    line => {
      const documents = [{ ...shown('label'), lines: [line] }];
      expect(evidenceOf('', { documents }).signals).toMatchObject([{ code: 'locked_device', firm: true }]);
    }
  );

  test('a screen that belies the ad quotes both sides', () => {
    const { signals } = evidenceOf('ad: Batterie à 98 %', { documents: [shown('battery', { battery_percent: 84 })] });
    expect(signals).toMatchObject([{ code: 'contradiction', variant: 'battery', quote: '84', against: { quote: 'Batterie à 98 %' } }]);
  });

  test('an invoice for another model contradicts the title', () => {
    const modelNamedIn = text => ({ kindId: 'phone', modelId: text });
    const { signals } = evidenceOf('', { title: 'iPhone 15', documents: [shown('invoice', { product: 'iPhone 13' })], modelNamedIn });
    expect(signals).toMatchObject([{ code: 'contradiction', variant: 'product' }]);
  });

  test.each([
    [{ inspection_date: '2026-12-01', inspection_result: 'passed', mileage_km: 90000 }, []],
    [{ inspection_date: '2026-12-01', inspection_result: 'failed' }, ['missing_papers']],
    [{ inspection_date: '2025-12-01', inspection_result: 'passed' }, ['missing_papers']],
    [{ mileage_km: 150000 }, ['contradiction']],
  ])('an inspection report with %j', (facts, codes) => {
    const { signals } = evidenceOf('ad: 98 000 km', { category: 'vehicles', documents: [shown('inspection', facts)] });
    expect(signals.map(({ code }) => code)).toEqual(codes);
  });

  test.each([
    ['https://pay.example/1', 'qr_code', 1],
    ['https://shop.example/ticket/1', 'invoice', 0],
    ['https://leboncoin-pay.example/1', 'invoice', 1],
    ['https://histovec.interieur.gouv.fr/r', 'qr_code', 0],
  ])('a QR code for %s on a %s', (content, onDocument, count) => {
    expect(evidenceOf('', { qrCodes: [{ source, content, onDocument }] }).signals).toHaveLength(count);
  });
});

describe('facts', () => {
  test.each(['Radiateur 2000 W', 'Purificateur 2000i', 'Puzzle 2000 pièces'])('the title "%s" gives no year', title => {
    expect(evidenceOf('', { title }).facts).toEqual([]);
  });

  test.each([
    ['ad: Acheté 1 199 € en mars 2024', { new_price_cents: 119900, purchase_date: '2024-03-01' }],
    ['ad: Vendu 80€, prix neuf 249,99€', { new_price_cents: 24999 }],
    ['ad: Facture du 12/05/25', { purchase_date: '2025-05-01' }],
    ['ad: 16 Go de RAM, SSD 1 To, 142 cycles', { ram_gb: 16, storage_gb: 1000, battery_cycles: 142 }],
    ['ad: Batería al 87%', { battery_percent: 87 }],
    ["ad: Je vends car j'ai pris le 512 Go", {}],
  ])('%s', (script, expected) => {
    expect(Object.fromEntries(evidenceOf(script).facts.map(({ name, value }) => [name, value]))).toEqual(expected);
  });
});

test.each([
  ['ad: TBE', 'very_good'],
  ['ad: Batterie comme neuve, bon état général', 'good'],
  ['ad: Neuf sous blister', 'sealed'],
  ['ad: Como nuevo', 'like_new'],
  ["ad: Très bon état mais ne s'allume plus", 'for_parts'],
  ['ad: Pas reconditionné', undefined],
])('the condition of "%s" is %s', (script, grade) => {
  expect(evidenceOf(script).condition?.grade).toBe(grade);
});

test.each([
  ['Je peux descendre à 270', 27000],
  ['Vous accepteriez 250 € ? -> Ok', 25000],
  ['Vous accepteriez 250 € ? -> Non, 280 dernier prix', 28000],
  ['Je ne peux pas le faire à 250', undefined],
  ['Ok pour 18h', undefined],
])('the price agreed in "%s" is %s', (script, cents) => {
  expect(evidenceOf(script).agreedPrice?.cents).toBe(cents);
});

test.each([
  ['ad: Test possible sur place', 'offers_test'],
  ['ad: Aucune rayure', 'no_damage'],
  ["ad: Légères traces d'usure", 'light_wear'],
  ['ad: La vitre était cassée, remplacée en mai', 'past_repair'],
  ['ad: 1ère main', 'first_owner'],
  ['ad: Prix non négociable', 'firm_price'],
  ['ad: Prix à débattre', 'negotiable'],
  ["ad: Pas d'envoi", 'pickup_only'],
  ['ad: Envoi uniquement', 'delivery_only'],
])('"%s" is the remark %s', (script, remark) => {
  expect(Object.keys(evidenceOf(script).remarks)).toEqual([remark]);
});

test.each([
  ['ad: Doudoune The North Face', 'fr'],
  ['ad: Good condition, comes with the box', 'en'],
])('"%s" is in %s', (script, language) => {
  expect(evidenceOf(script).language).toBe(language);
});

describe('on any text', () => {
  const words = Object.values(LEXICON)
    .join(' ')
    .match(/[a-z]+/g);
  const piece = fc.oneof(
    { arbitrary: fc.constantFrom(...words), weight: 8 },
    fc.constantFrom(',', '.', '?', '\n', '50 €', '2019'),
    fc.string({ unit: 'binary', maxLength: 4 })
  );
  const text = fc.array(piece, { maxLength: 60, size: 'max' }).map(pieces => pieces.join(' ').normalize('NFC'));
  const RUNS = { seed: 1, numRuns: 300 };

  test('every quote is a run of the text and every variant is declared', () => {
    fc.assert(
      fc.property(text, text, text, (ad, question, reply) => {
        const { signals, topics, facts } = evidenceOf(`ad: ${ad} >> ${question} -> ${reply}`);
        for (const found of [...signals, ...Object.values(topics), ...facts]) {
          expect(found.quote).not.toBe('');
          expect(found.source.kind === 'ad' ? ad : reply).toContain(found.quote);
        }
        for (const { code, variant } of signals) expect(SIGNAL_VARIANTS[code]).toContain(variant);
      }),
      RUNS
    );
  });

  test('any text at all is read without failing', () => {
    const anyText = fc.string({ unit: 'binary', maxLength: 200, size: 'max' }).map(value => value.normalize('NFC'));
    const category = fc.constantFrom('electronics', 'vehicles', 'fashion', 'appliances', 'other');
    fc.assert(
      fc.property(anyText, anyText, category, (title, reply, category) => {
        for (const { quote } of evidenceOf(reply, { title, category }).signals) expect(`${title} ${reply}`).toContain(quote);
      }),
      RUNS
    );
  });

  test('no later message erases a payment trap', () => {
    fc.assert(
      fc.property(text, later => {
        const { signals } = evidenceOf(`Il me faut un acompte de 100 € par virement avant la visite >> ${later}`);
        expect(signals.filter(({ firm }) => firm).map(({ code }) => code)).toEqual(
          expect.arrayContaining(['advance_payment', 'off_platform_payment'])
        );
      }),
      RUNS
    );
  });
});
