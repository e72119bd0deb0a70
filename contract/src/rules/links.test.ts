import fc from 'fast-check';
import { adKey, marketplaceOfHost, parseAdLink } from './links.ts';

const FORMS = {
  leboncoin: [
    'https://www.leboncoin.fr/ad/velos/ID',
    'leboncoin.fr/ad/velos/ID/',
    'HTTPS://WWW.LEBONCOIN.FR/AD/VELOS/ID',
    'http://www.leboncoin.fr/velos/ID.htm?ca=12_s',
    'https://www.leboncoin.fr/offre/velos/ID',
    'https://www.leboncoin.fr/vi/ID.htm/#xtor=ES-1-[A]',
    'http://mobile.leboncoin.fr/vi/ID.htm',
  ],
  vinted: [
    'https://www.vinted.fr/items/ID',
    'https://vinted.de/items/ID-nike-air-90?referrer=catalog',
    'https://www.vinted.co.uk/items/ID-scarf',
    'https://www.vinted.com.au/items/ID-scarf',
    'https://www.vinted.fr/hommes/vetements/pulls/ID-pull',
    'https://www.vinted.fr/session-refresh?ref_url=%2Fitems%2FID-pull',
  ],
  facebook: [
    'https://www.facebook.com/marketplace/item/ID/',
    'https://m.facebook.com/marketplace/item/ID?ref=search',
    'https://web.facebook.com/marketplace/np/item/ID/',
    'facebook.com/commerce/listing/ID/',
    'https://www.facebook.com/login/?next=https%3A%2F%2Fwww.facebook.com%2Fmarketplace%2Fitem%2FID%2F',
  ],
};
const ALL_FORMS = Object.entries(FORMS).flatMap(([marketplace, forms]) => forms.map(form => [form, marketplace]));
const anyId = fc.bigInt({ min: 10n ** 8n, max: 10n ** 18n }).map(String);
const anyLink = fc
  .tuple(fc.constantFrom(...ALL_FORMS), anyId)
  .map(([[form, marketplace], externalId]) => ({ text: form.replace('ID', externalId), ad: { marketplace, externalId } }));
const check = (...parts) => fc.assert(fc.property(...parts), { seed: 1, numRuns: 300 });

it.each(['👉LINK👍', 'LINK❤️', '`LINK`', '\u202ALINK\u202C'])('reads a link touched as in %j', text => {
  expect(parseAdLink(text.replace('LINK', 'leboncoin.fr/ad/velos/4200000017')).externalId).toBe('4200000017');
});

it.each(ALL_FORMS)('reads %s', (form, marketplace) => {
  expect(adKey(parseAdLink(form.replace('ID', '4200000017')))).toBe(`${marketplace}:4200000017`);
});

it.each([
  ['http://leboncoin.fr/velos/4200000017.htm?utm_source=app', 'https://www.leboncoin.fr/ad/velos/4200000017'],
  ['https://mobile.leboncoin.fr/vi/4200000017.htm', 'https://www.leboncoin.fr/vi/4200000017.htm'],
  ['vinted.co.uk/items/42-scarf?share_id=a', 'https://www.vinted.co.uk/items/42'],
  ['https://m.facebook.com/commerce/listing/42', 'https://www.facebook.com/marketplace/item/42/'],
  ['https://m.facebook.com/share/1XyZ?mibextid=a&fbclid=b', 'https://www.facebook.com/share/1XyZ/'],
])('gives %s its canonical form', (text, url) => expect(parseAdLink(text).url).toBe(url));

it('tells links with no id apart by their address', () => {
  const [first, again, other] = ['1XyZ/', '1XyZ?rdid=9', '2XyZ/'].map(code => parseAdLink(`https://www.facebook.com/share/${code}`));
  expect(first.externalId).toBeNull();
  expect(adKey(again)).toBe(adKey(first));
  expect(adKey(other)).not.toBe(adKey(first));
});

it('prefers a link to an ad over an earlier mention of a site', () => {
  expect(parseAdLink('Vu sur leboncoin.fr, moins cher ici:https://www.vinted.fr/items/42').externalId).toBe('42');
});

it.each([
  '',
  'un vélo rouge',
  'https://notvinted.fr/items/42',
  'https://www.vinted.fr.shop.example/items/42',
  'https://www.vinted.fr@shop.example/items/42',
  'https://shop.example\\.vinted.fr/items/42',
  'https://www.vinted.fr:8443/items/42',
  'https://shop.example/www.vinted.fr/items/42',
  'https://shop.example/?u=https://www.vinted.fr/items/42',
  'https://l.facebook.com/l.php?u=https%3A%2F%2Fshop.example%2F',
  'ftp://www.vinted.fr/items/42',
])('refuses %j', text => expect(parseAdLink(text)).toBeNull());

it('finds the link in any shared sentence, with every digit of its id', () => {
  const frame = fc.constantFrom('%', 'Regarde ça :\n\n %\n', '(%)', '« % »', '<%>', 'Look! %.', '[annonce](%)', '\u200E%\u200B');
  check(anyLink, frame, ({ text, ad }, sentence) => {
    expect(parseAdLink(sentence.replace('%', text))).toMatchObject(ad);
  });
});

it('reads a canonical link as itself', () => {
  check(anyLink, ({ text }) => {
    expect(parseAdLink(parseAdLink(text).url)).toEqual(parseAdLink(text));
  });
});

it('never gives an address off the site, however the link is damaged', () => {
  check(anyLink, fc.nat(60), fc.oneof(fc.string(), fc.constantFrom('@', '\\', '%', '%E0%', '//', '.example')), ({ text }, at, noise) => {
    const link = parseAdLink(text.slice(0, at) + noise + text.slice(at));
    return link === null || marketplaceOfHost(new URL(link.url).hostname) === link.marketplace;
  });
});
