import { PRODUCT_TYPES } from '../src/knowledge/productTypes.ts';
import { analyseAd, CAR, DOCUMENTED_PHONE, PHONE, pricedAt, WASHER } from './analyseAd.ts';

const linesOf = (given, group?) =>
  analyseAd(given)
    .checklist.filter(line => !group || line.group === group)
    .map(line => line.text);
const overlap = (a, b) => a.filter(line => b.includes(line)).length / Math.min(a.length, b.length);

describe('the checklist', () => {
  it.each(PRODUCT_TYPES.flatMap(type => type.samples.slice(0, 1)))('differs by buying method: %s', title => {
    const ad = { title, price: 300, description: 'Bon état.' };
    expect(overlap(linesOf(ad), linesOf({ ...ad, buyingMethod: 'delivery' }))).toBeLessThanOrEqual(0.6);
  });

  it.each(['pickup', 'delivery'])('differs between a phone and a washing machine: %s', buyingMethod => {
    const [phone, washer] = [PHONE, WASHER].map(ad => linesOf(pricedAt(1, { ...ad, buyingMethod })));
    expect(overlap(phone, washer)).toBeLessThanOrEqual(0.6);
  });

  it('asks nothing that the ad answers', () => {
    const asksBattery = ad => analyseAd(pricedAt(1, ad)).checklist.some(line => line.key === 'ask:battery_health');
    expect([asksBattery(PHONE), asksBattery(DOCUMENTED_PHONE)]).toEqual([true, false]);
  });

  it.each([CAR, WASHER])('adds the visit, accompanied, for $title', ad => {
    expect(linesOf(pricedAt(1, ad), 'before_paying')[0]).toMatch(/public place.*with someone.*address/);
  });

  it("ends a Vinted delivery with the site's claim window, and gives the total with fees", () => {
    const ad = { ...PHONE, price: 240, marketplace: 'vinted', buyingMethod: 'delivery' };
    expect(linesOf(ad, 'before_paying').at(-1)).toContain('within 2 days');
    expect(analyseAd(ad).content.price.total).toContain('€252.70');
  });

  it('says that nothing protects a Facebook delivery', () => {
    const { findings } = analyseAd(pricedAt(1, { ...PHONE, marketplace: 'facebook', buyingMethod: 'delivery' })).content;
    expect(findings).toContainEqual(expect.objectContaining({ code: 'no_cover', section: 'risks' }));
  });
});

it("writes to the seller in the ad's language, with the offer", () => {
  const { sellerMessage, price } = analyseAd(pricedAt(1.5, { ...PHONE, buyingMethod: 'delivery' })).content;
  expect(sellerMessage).toMatch(/^Bonjour/);
  expect(sellerMessage).toContain(String(price.offerCents / 100));
});
