import fc from 'fast-check';
import { pricingInputOf } from '../scripts/fit/pricingInput.ts';
import { KINDS } from '../src/knowledge/catalogue/kinds.ts';
import { MODELS } from '../src/knowledge/catalogue/models.ts';
import { estimatePrice } from '../src/pricing/estimatePrice.ts';
import { BLANK_AD } from '../src/types/ad.ts';

function estimate(title, { evidence = {}, asOf = '2027-01-06', ...ad } = {}) {
  const input = pricingInputOf({ ad: { ...BLANK_AD, title, ...ad }, marketplace: 'leboncoin', asOf });
  return estimatePrice({ ...input, evidence: { ...input.evidence, ...evidence } });
}

function middle(title, details) {
  const { lowCents, highCents } = estimate(title, details);
  return Math.sqrt(lowCents * highCents) / 100;
}

const anyTitle = fc.constantFrom(...KINDS.map(({ label }) => label.fr), ...MODELS.map(({ kind, label }) => `${kind.label.fr} ${label}`));
const forAnyTitle = check => fc.assert(fc.property(anyTitle, check), { seed: 1, numRuns: 150 });
const withFact = name => value => ({ evidence: { facts: [{ name, value }] } });

describe('the price of goods', () => {
  it.each([
    ['a later day', ['2027-01-06', '2027-09-01', '2029-01-01', '2040-01-01'].map(asOf => ({ asOf }))],
    ['an earlier purchase', ['2026-12-01', '2025-06', '2021-03-15', '2010-01-01'].map(withFact('purchase_date'))],
    ['a weaker battery', [100, 91, 80, 60].map(withFact('battery_percent'))],
    [
      'a worse condition',
      ['sealed', 'like_new', 'very_good', 'good', 'fair', 'for_parts'].map(grade => ({ evidence: { condition: { grade } } })),
    ],
    [
      'a worse defect',
      [
        { evidence: { signals: [] } },
        ...['cosmetic', 'minor', 'major', 'dead'].map(variant => ({ evidence: { signals: [{ code: 'defect', variant }] } })),
      ],
    ],
  ])('never rises with %s', (_, steps) => {
    forAnyTitle(title => {
      for (const end of ['lowCents', 'highCents']) {
        const prices = steps.map(step => estimate(title, step)[end]);
        expect(prices).toEqual(prices.toSorted((a, b) => b - a));
      }
    });
  });

  it('has an ordered range above its floor', () => {
    forAnyTitle(title => {
      const { floorCents, lowCents, highCents } = estimate(title);
      return (floorCents ?? 0) < lowCents && lowCents <= highCents;
    });
  });

  it('ignores the asked price, even where the text repeats it', () => {
    const asking = (title, euros) =>
      estimate(`${title} - ${euros}€`, { askedPriceCents: euros * 100, description: `Prix : ${euros} euros, à débattre.` });
    forAnyTitle(title => {
      for (const euros of [2, 55, 256, 2020]) expect(asking(title, euros)).toEqual(asking(title, 999));
    });
  });

  it.each([
    ['iPhone 14 512 Go', 'iPhone 14 128 Go'],
    ['TV Samsung 65 pouces', 'TV Samsung 80 cm'],
    ['Lave-linge 10 kg', 'Lave-linge 6 kg'],
    ['Lave-linge Miele', 'Lave-linge Beko'],
    ['PC gamer RTX 4080 i7 13700K', 'PC gamer GTX 1060 i5 7400'],
    ['Lot de 6 chaises', 'Chaise'],
    ['Doudoune Lacoste', 'Doudoune Lacoste 6 ans'],
    ['PS5 + 2 manettes + 3 jeux', 'PS5 + manette'],
    ['Garden table and 6 chairs', 'Garden table'],
    ['Thermomix TM6 de 2024', 'Thermomix TM6 de 2019'],
    ['Lot de 3 jeans', 'Jean Lot 541'],
  ])('is higher for %j than for %j', (dearer, cheaper) => {
    expect(middle(dearer)).toBeGreaterThan(middle(cheaper));
  });

  it('does not take a defect off twice when the grade already says it', () => {
    const cost = grade => {
      const price = signals => middle('Lave-linge Miele', { evidence: { condition: { grade }, signals } });
      return 1 - price([{ code: 'defect', variant: 'minor' }]) / price([]);
    };
    expect(cost('fair')).toBeLessThan(cost('very_good') / 2);
  });

  it('widens from model to brand to kind', () => {
    const estimates = ['Aspirateur Dyson V11', 'Aspirateur Dyson', 'Aspirateur'].map(title => estimate(title));
    const widths = estimates.map(({ lowCents, highCents }) => highCents / lowCents);
    expect(estimates.map(({ basis }) => basis.level)).toEqual(['model', 'brand', 'kind']);
    expect(widths).toEqual(widths.toSorted((a, b) => a - b));
  });

  it('gives a stated new price a capped say, and none against a known model', () => {
    const inflated = withFact('new_price_cents')(9_000_000);
    expect(middle('Canapé', inflated) / middle('Canapé')).toBeCloseTo(2, 0);
    expect(middle('iPhone 13', inflated)).toBe(middle('iPhone 13'));
  });

  it('sets a floor that bait falls under and a bargain does not', () => {
    const { floorCents } = estimate('PS5 Pro');
    expect(floorCents).toBeGreaterThan(22_000);
    expect(floorCents).toBeLessThan(40_000);
  });

  it.each(['Brand new sealed iPhone 17', 'ASUS TUF Gaming RTX 4090', 'La Marzocco Linea Micra', 'Sac Chanel matelassé'])(
    'sets a floor well under the range for %j',
    title => {
      const { floorCents, lowCents } = estimate(title);
      expect(floorCents / lowCents).toBeGreaterThan(0.2);
      expect(floorCents / lowCents).toBeLessThan(0.7);
    }
  );

  it('never prices the successor of the latest known model', () => {
    const series = fc.constantFrom('iPhone ', 'Galaxy S', 'Pixel ', 'Redmi Note ', 'PlayStation ', 'GoPro Hero ', 'JBL Flip ');
    const variant = fc.constantFrom('', ' Pro', ' Plus', ' Ultra', ' Pro Max 256 Go', ' neuf');
    fc.assert(
      fc.property(series, fc.integer({ min: 1, max: 3 }), variant, (name, step, rest) => {
        const latest = Math.max(...MODELS.map(({ label }) => parseInt(label.split(name)[1]) || 0));
        expect(estimate(`${name}${latest}`).basis.level).toBe('model');
        const level = estimate(`${name}${latest + step}${rest}`)?.basis.level ?? null;
        expect(step === 1 ? ['successor', null] : [null]).toContain(level);
      }),
      { seed: 1, numRuns: 100 }
    );
  });

  it.each(['Canapé', 'Nappe HDMI PS5', 'PS5 FIFA 23', 'JBL Go 3'])('sets no floor for %j', title => {
    expect(estimate(title).floorCents).toBeNull();
  });

  it.each([
    ['iPhone 18 Pro Max 256 Go', 'iPhone 17 Pro Max 256 Go'],
    ['Pixel 11 Pro', 'Pixel 10 Pro'],
    ['Apple Watch Series 12', 'Apple Watch Series 11'],
  ])('prices the unknown %s above the %s, and says that it is unsure', (successor, predecessor) => {
    const [newer, older] = [estimate(successor), estimate(predecessor)];
    expect(newer).toMatchObject({ confidence: 'low', basis: { level: 'successor' } });
    expect(newer.lowCents * newer.highCents).toBeGreaterThan(older.lowCents * older.highCents);
  });

  it('gives no range for an unknown thing, a model two generations ahead or another currency', () => {
    expect([estimate('Bidule'), estimate('iPhone 19'), estimate('iPhone 13', { currency: 'GBP' })]).toEqual([null, null, null]);
  });
});
