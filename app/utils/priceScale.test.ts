import { placeOnBar, SIDE_SHARE } from './priceScale';

test('the ends of the range fall on the ends of its band', () => {
  const range = { lowCents: 10_000, highCents: 20_000 };
  expect(placeOnBar(10_000, range)).toBeCloseTo(SIDE_SHARE);
  expect(placeOnBar(20_000, range)).toBeCloseTo(1 - SIDE_SHARE);
});

test.each([20_000, 10_000])('any price stays on the bar and in order, for a range from 10000 to %i', highCents => {
  const places = [0, 9_999, 10_000, 15_000, 20_001, 2_000_000_000].map(cents => placeOnBar(cents, { lowCents: 10_000, highCents }));
  [...places, 1].forEach((place, index) => expect(place).toBeGreaterThan(places[index - 1] ?? 0));
});
