import fc from 'fast-check';
import { parseAmount } from './amounts.ts';
import { LIMITS } from './limits.ts';

it.each([
  ['0', 0],
  [' 45 € ', 4500],
  ['45e', 4500],
  ['45 Euros', 4500],
  ['EUR 45', 4500],
  ['45,-', 4500],
  ['3,5', 350],
  ['19.99', 1999],
  ['8€50', 850],
  ['1.250', 125000],
  ['1,250', 125000],
  ["1'250.50", 125050],
  ['1\u202F250,50\u00A0€', 125050],
])('reads %j', (text, cents) => expect(parseAmount(text)).toBe(cents));

it.each(['', '€', 'cher', '-5', '12,3456', '1.2.3', '10 à 20', '20000000,01', '9'.repeat(400)])('refuses %j', text => {
  expect(parseAmount(text)).toBeNull();
});

it('reads back any price as a locale writes it', () => {
  const written = (cents, locale) => (cents / 100).toLocaleString(locale, { style: 'currency', currency: 'EUR' });
  const locales = fc.constantFrom('fr-FR', 'en-GB', 'de-DE', 'de-CH');
  fc.assert(
    fc.property(fc.nat(LIMITS.priceCents), locales, (cents, locale) => parseAmount(written(cents, locale)) === cents),
    { seed: 1 }
  );
});
