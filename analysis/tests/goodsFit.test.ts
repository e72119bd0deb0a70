import { calibrateGoods } from '../scripts/fit/goods/calibrateGoods.ts';
import { pricingInputOf } from '../scripts/fit/pricingInput.ts';
import { fitRegression } from '../scripts/fit/regression.ts';
import { estimateGoods } from '../src/pricing/goods/estimateGoods.ts';
import { BLANK_AD } from '../src/types/ad.ts';

function samples(count, title, euros, marketplace) {
  const listing = { ad: { ...BLANK_AD, title }, askedCents: euros * 100, marketplace, asOf: '2027-01-06' };
  return Array(count).fill({ ...listing, input: pricingInputOf(listing) });
}

const lowCents = ([{ input }], { coefficients }) => estimateGoods(input, { coefficients, spreads: {} }).lowCents;

describe('the fit', () => {
  it('recovers a slope in spite of outliers', () => {
    const rows = Array.from({ length: 100 }, (_, x) => ({ terms: { x }, target: x % 20 === 0 ? 500 : 2 * x }));
    expect(fitRegression(rows, { penalty: () => 0.01, minRows: 5, outlierFrom: 0.3 }).x).toBeCloseTo(2, 2);
  });

  it("keeps another market's prices out of a Leboncoin range", () => {
    const abroad = samples(50, 'iPhone 13', 600, null);
    const local = samples(1, 'iPhone 13', 250, 'leboncoin');
    const [fitted, unfitted] = [calibrateGoods(abroad), { coefficients: {} }];
    expect(lowCents(abroad, fitted)).toBeGreaterThan(2 * lowCents(abroad, unfitted));
    expect(lowCents(local, fitted)).toBe(lowCents(local, unfitted));
  });

  it('keeps common words and no rare one', () => {
    const { coefficients } = calibrateGoods([...samples(50, 'Robe fleurie', 20, 'vinted'), ...samples(15, 'Robe Dupont', 90, 'vinted')]);
    expect(coefficients).toHaveProperty(['word:fleurie']);
    expect(coefficients).not.toHaveProperty(['word:dupont']);
  });
});
