import { reportContentSchema } from '@analyser/contract/schemas/report';
import fc from 'fast-check';
import { PRODUCT_TYPES } from '../src/knowledge/productTypes.ts';
import { analyseAd } from './analyseAd.ts';

const PHRASES = [
  'Tout fonctionne.',
  'Facture fournie.',
  'Pas de facture.',
  'Écran fissuré.',
  'Une tache sur le côté.',
  'Ne démarre plus.',
  'Batterie 78 %.',
  'Batterie 96 %.',
  'CT ok.',
  'Vendu sans CT.',
  'Prix ferme.',
  'Acompte par virement.',
  'Écrivez-moi sur WhatsApp.',
  'Boîte vide.',
  'ok pour 40 €',
  'Devis de 300 € pour la panne.',
  'Authentique.',
  'Main propre uniquement.',
  'Acheté 900 € en 2024.',
];
const text = fc
  .array(fc.oneof({ arbitrary: fc.constantFrom(...PHRASES), weight: 4 }, fc.string({ unit: 'binary', maxLength: 20 })), { maxLength: 5 })
  .map(parts => parts.join(' '));
const price = fc.oneof(
  fc.integer({ min: 0, max: 5_000 }).map(cents => cents / 100),
  fc.integer({ min: 1, max: 900 }),
  fc.integer({ min: 1, max: 60_000 })
);
const ads = fc.record({
  title: fc.option(fc.oneof({ arbitrary: fc.constantFrom(...PRODUCT_TYPES.flatMap(type => type.samples)), weight: 9 }, fc.string()), {
    freq: 20,
  }),
  price: fc.option(price, { freq: 10 }),
  description: fc.option(text),
  replies: fc.array(text, { maxLength: 2 }),
  note: fc.constantFrom(null, null, 'budget 200 €', 'peur pour la batterie, avant samedi', 'pour mon neveu'),
  marketplace: fc.constantFrom('leboncoin', 'vinted', 'facebook', null),
  buyingMethod: fc.constantFrom('pickup', 'delivery'),
  chosenCategory: fc.constantFrom(null, null, null, null, 'vehicles', 'other', 'fashion'),
  ad: fc.record({ photosCount: fc.constantFrom(null, 0, 3) }),
});

const forAnyAd = (check, arbitrary = ads) =>
  fc.assert(
    fc.property(arbitrary, given => check(analyseAd(given), given)),
    { seed: 2027, numRuns: 400 }
  );

describe('for any ad', () => {
  it('the price rules hold', () => {
    forAnyAd(({ content }, given) => {
      const { askedCents, lowCents, highCents, offerCents } = reportContentSchema.parse(content).price;
      const known = [given.title?.trim(), given.price !== null, given.description?.trim() || given.ad.photosCount].filter(Boolean);
      if (known.length < 2) expect([lowCents, highCents, offerCents]).toEqual([null, null, null]);
      expect(lowCents === null).toBe(highCents === null);
      expect(lowCents ?? 0).toBeLessThanOrEqual(highCents ?? 0);
      if (offerCents !== null) expect(offerCents).toBeLessThanOrEqual(askedCents);
      if (content.verdict === 'pass') expect(offerCents).toBeNull();
    });
  });

  it('the range ignores the asked price', () => {
    const rangeAt = (given, asked) => {
      const { lowCents, highCents } = analyseAd({ ...given, price: asked }).content.price;
      return [lowCents, highCents];
    };
    forAnyAd((_analysis, given) => expect(rangeAt(given, given.price ?? 7)).toEqual(rangeAt(given, 250)));
  });

  it('negotiate needs a high price or a defect, and buy allows no warning', () => {
    forAnyAd(({ content: { verdict, price }, signals }) => {
      if (verdict === 'buy') expect(signals.filter(signal => signal.code !== 'defect')).toEqual([]);
      if (verdict !== 'negotiate') return;
      expect(price.askedCents > price.highCents || signals.some(signal => signal.code === 'defect')).toBe(true);
      expect(price.offerCents).toBeLessThan(price.askedCents);
    });
  });

  it("the checklist has 6 to 16 distinct lines and its method's steps", () => {
    forAnyAd(({ checklist }, { buyingMethod }) => {
      expect(checklist.length).toBeGreaterThanOrEqual(6);
      expect(checklist.length).toBeLessThanOrEqual(16);
      expect(new Set(checklist.map(line => line.key)).size).toBe(checklist.length);
      const steps = checklist.filter(line => line.group === 'before_paying').map(line => line.text);
      const required =
        buyingMethod === 'pickup'
          ? ['Inspect and test', 'public place']
          : ['tracked shipping', 'protected payment', 'outside the platform'];
      for (const words of required) expect(steps.join('\n')).toContain(words);
    });
  });

  it('nothing is said twice', () => {
    forAnyAd(({ content, checklist }) => {
      const said = [
        content.summary,
        ...content.findings.flatMap(({ text, why, advice }) => [text, why, advice]),
        ...checklist.map(line => line.text),
      ].filter(Boolean);
      expect(said).toEqual([...new Set(said)]);
    });
  });

  it('every quote is in its source', () => {
    forAnyAd(({ content }, given) => {
      for (const { source, quote } of content.findings.flatMap(finding => finding.citations)) {
        const words = { ad: `${given.title}\n${given.description}`, note: given.note, entry: given.replies[source.number - 1] }[
          source.kind
        ];
        expect(words.normalize()).toContain(quote);
      }
    });
  });
});
