import fc from 'fast-check';
import { readPage } from './readPage.ts';

const script = (attributes, data) => `<script ${attributes}>${JSON.stringify(data).replaceAll('<', '\\u003c')}</script>`;
const meta = tags =>
  Object.entries(tags)
    .map(([name, content]) => `<meta property="${name}" content="${content}">`)
    .join('');
const reader =
  marketplace =>
  (html, externalId = '42') =>
    readPage(html, { marketplace, externalId });

const nextData = ad =>
  script('id="__NEXT_DATA__"', { props: { pageProps: { ad, messages: ['Article vendu', 'Cette annonce est désactivée'] } } });
const leboncoinPage = (fields, codes = {}) =>
  nextData({ list_id: 42, subject: 'Lampe', attributes: Object.entries(codes).map(([key, value]) => ({ key, value })), ...fields });

/** Cut into chunks at arbitrary places, as the site does. */
const flight = (data, textRows = '') =>
  `${textRows}1f:${JSON.stringify(data)}\n`
    .match(/.{1,37}/gsu)
    .map(chunk => `<script>self.__next_f.push(${JSON.stringify([1, chunk])})</script>`)
    .join('');
const euros = amount => ({ amount, currency_code: 'EUR' });
const vintedItem = (fields, plugins = {}) => ({
  item: { id: 42, title: 'Gilet', photos: [{}, {}], price: euros('20.0'), ...fields },
  plugins: Object.entries(plugins).map(([name, data]) => ({ name, data })),
});

const facebookPart = target => script('type="application/json"', { data: { marketplace_product_details_page: { target } } });
const facebookPage = fields =>
  script('type="application/json"', {
    feed: [{ id: '7', marketplace_listing_title: 'Autre', listing_price: { amount: '5' }, is_sold: true }],
  }) +
  facebookPart({ id: '42', listing_photos: [{}, {}, {}] }) +
  facebookPart({
    id: '42',
    marketplace_listing_title: 'Kayak\ngonflable',
    listing_price: { amount: '110.00', currency: 'USD' },
    ...fields,
  });

describe('Leboncoin', () => {
  const read = reader('leboncoin');

  it.each([
    ['the exact price', { price: [3], price_cents: 250 }, { new_item_price: '250' }, { askedPriceCents: 250, attributes: {} }],
    ['a price in euros only', { price: [30] }, {}, { askedPriceCents: 3000 }],
    ['no price', {}, {}, { askedPriceCents: null, state: 'live' }],
    ['a gift', {}, { donation: '1' }, { askedPriceCents: 0 }],
    ['text and photos', { body: ' En laiton ', images: { nb_images: 4 } }, {}, { description: 'En laiton', photosCount: 4 }],
    [
      "a dealer's reduced price",
      { price_cents: 1899000, owner: { type: 'pro' } },
      { old_price: '19990' },
      { askedPriceCents: 1899000, formerPriceCents: 1999000, professional: true },
    ],
    ['the rating', {}, { rating_score: '0.96', rating_count: '25' }, { sellerRating: { score: 0.96, count: 25 } }],
    ['a sale under way', {}, { transaction_status: 'pending', shippable: 'true' }, { state: 'reserved', shippable: true }],
    ['a sold item', {}, { transaction_status: 'sold' }, { state: 'sold' }],
    ['a wanted ad', { ad_type: 'demand' }, {}, { wanted: true }],
    [
      'the car estimate',
      { category_id: '2' },
      { car_price_min: '7000', car_price_max: '7800' },
      { siteCategory: 'vehicles', siteEstimate: { lowCents: 700000, highCents: 780000 } },
    ],
  ])('reads %s', (_, fields, codes, expected) => expect(read(leboncoinPage(fields, codes))).toMatchObject(expected));

  it('words attributes as the site shows them', () => {
    const attributes = [
      { key: 'fuel', value: '2', value_label: 'Diesel' },
      { key: 'doors', key_label: 'Portes', value: '5' },
      { key: 'is_import', value: 'false' },
    ];
    expect(read(leboncoinPage({ attributes })).attributes).toEqual({ Carburant: 'Diesel', Portes: '5' });
  });

  it('sees the sold badge above the title', () => {
    expect(read(`<p>Article vendu</p><h1>Lampe</h1>${leboncoinPage()}`).state).toBe('sold');
  });

  it('finds the linked ad in a streamed page', () => {
    const ads = [
      { list_id: 7, subject: 'Autre' },
      { list_id: 42, subject: 'Lampe' },
    ];
    expect(read(flight(ads)).title).toBe('Lampe');
  });
});

describe('Vinted', () => {
  const read = reader('vinted');

  it.each([
    [
      'the price apart from the fee',
      { total_item_price: euros('21.7') },
      {},
      { askedPriceCents: 2000, currency: 'EUR', totalWithFeesCents: 2170 },
    ],
    ['a price object', { price: { amount: '2.0', currency_code: 'USD' } }, {}, { askedPriceCents: 200, currency: 'USD' }],
    ['a bare price', { price: '2.0', currency: 'USD' }, {}, { askedPriceCents: 200, currency: 'USD' }],
    ['an item with seller_id', { id: undefined, item_id: 42, seller_id: 9 }, {}, { title: 'Gilet', photosCount: 2, sellerName: null }],
    ['an item with ownerId', { id: '42', ownerId: '9' }, {}, { title: 'Gilet', photosCount: 2, sellerName: null }],
    ['the gallery', { photos: undefined }, { gallery: { photos: [{}, {}, {}] } }, { photosCount: 3 }],
    ['the rating', {}, { user_info_header: { feedback_reputation: 0.9, feedback_count: 8 } }, { sellerRating: { score: 0.9, count: 8 } }],
    [
      'attributes',
      {},
      { attributes: { attributes: [{ code: 'size', data: { title: 'Größe', value: 'M' } }] } },
      { attributes: { Taille: 'M' } },
    ],
    ['the category', {}, { breadcrumbs: { breadcrumbs: [{ title: 'Femmes' }, { title: 'Vêtements' }] } }, { siteCategory: 'fashion' }],
    ['a reserved item', { is_reserved: true }, {}, { state: 'reserved' }],
    ['a sold item', {}, { buyer_item_status: { theme: 'SUCCESS' } }, { state: 'sold' }],
  ])('reads %s', (_, fields, plugins, expected) => expect(read(flight(vintedItem(fields, plugins)))).toMatchObject(expected));

  it('follows a pointer to a text row, whose length is in bytes', () => {
    const description = 'Très doux 🧶\n20 € ferme';
    const row = `15d:T${Buffer.byteLength(description).toString(16)},${description}`;
    expect(read(flight(vintedItem({}, { description: { description: '$15d' } }), row))).toMatchObject({ title: 'Gilet', description });
  });

  it('is not misled by other items, translations or the captcha script', () => {
    const page = flight([{ id: 7, title: 'Autre', price: euros('3.0'), is_closed: true }, vintedItem(), { sold: 'Vendu' }]);
    expect(read(`<script src="/datadome/captcha.js"></script>${page}`)).toMatchObject({
      title: 'Gilet',
      askedPriceCents: 2000,
      state: 'live',
    });
  });

  it('reads the JSON of components', () => {
    expect(read(script('data-component-name="ItemDetails"', vintedItem()))).toMatchObject({ title: 'Gilet', askedPriceCents: 2000 });
  });

  it('reads JSON-LD that comes after the end of the page', () => {
    const product = { '@type': 'Product', name: 'Gilet', brand: { name: 'Aigle' }, offers: { price: 19.99, priceCurrency: 'GBP' } };
    const page = `<html><body></body></html>${script('type="application/ld+json"', product)}`;
    expect(read(page)).toMatchObject({ title: 'Gilet', askedPriceCents: 1999, currency: 'GBP', attributes: { Marque: 'Aigle' } });
  });

  it('falls back on the link preview', () => {
    const page = meta({ 'og:title': 'Gilet H&amp;M | Vinted', 'og:description': 'Gilet H&amp;M - Peu porté' });
    expect(read(page)).toMatchObject({ title: 'Gilet H&M', description: 'Peu porté', askedPriceCents: null });
  });
});

describe('Facebook', () => {
  it.each([
    [
      'both parts, with no seller',
      { marketplace_listing_seller: null },
      { title: 'Kayak gonflable', askedPriceCents: 11000, currency: 'USD', photosCount: 3, state: 'live' },
    ],
    [
      'the amount, not its conversion',
      { listing_price: { amount: '900', currency: 'SEK', amount_with_offset_in_currency: '9400' } },
      { askedPriceCents: 90000 },
    ],
    ['the struck price', { strikethrough_price: { amount: '150.00' } }, { askedPriceCents: 11000, formerPriceCents: 15000 }],
    ['the description', { redacted_description: { text: 'Deux pagaies' } }, { description: 'Deux pagaies' }],
    ['a pending sale', { is_pending: true, delivery_types: ['IN_PERSON'] }, { state: 'reserved', shippable: false }],
    ['a sold item', { is_sold: true }, { state: 'sold' }],
    [
      'a car',
      { vehicle_make_display_name: 'Fiat', vehicle_odometer_data: { unit: 'MILES', value: 61000 } },
      { siteCategory: 'vehicles', attributes: { Marque: 'Fiat', Kilométrage: '61000 miles' } },
    ],
  ])('reads %s', (_, fields, expected) => expect(reader('facebook')(facebookPage(fields))).toMatchObject(expected));
});

it.each([
  [
    'DataDome',
    'blocked',
    'leboncoin',
    '<title>leboncoin.fr</title><p id="cmsg">Enable JS</p><script src="//ct.captcha-delivery.com/c.js"></script>',
  ],
  ['a Cloudflare refusal', 'blocked', 'vinted', '<title>Access denied | Vinted</title><h1>Error 1020</h1>'],
  ['a Cloudflare challenge', 'blocked', 'vinted', '<title>Just a moment...</title>'],
  ['a session refresh', 'blocked', 'vinted', `<title>Session refresh</title>${flight({})}`],
  [
    'the login wall',
    'blocked',
    'facebook',
    `${meta({ 'og:title': 'Log in', 'og:url': 'https://www.facebook.com/marketplace/item/42/' })}<form id="login_form">`,
  ],
  ['an empty answer', 'blocked', 'leboncoin', ''],
  ['a page cut short', 'blocked', 'leboncoin', leboncoinPage().slice(0, 90)],
  ['a deactivated ad', 'removed', 'leboncoin', `<h1>Cette annonce est désactivée</h1>${nextData(null)}`],
  ['a page without its item', 'removed', 'vinted', flight({ menu: [] })],
  ['an error route', 'removed', 'facebook', script('type="application/json"', { route: 'CometErrorRoute' })],
])('takes %s as %s', (_, outcome, marketplace, html) => expect(reader(marketplace)(html)).toBe(outcome));

it('recognises the site without a link', () => {
  const titles = [leboncoinPage(), flight(vintedItem()), facebookPage()].map(html => reader(null)(html, null).title);
  expect(titles).toEqual(['Lampe', 'Gilet', 'Kayak gonflable']);
});

it('keeps the ad, with whole numbers, whatever one field becomes', () => {
  const field = fc.constantFrom('price', 'price_cents', 'images', 'attributes', 'owner', 'imageCount', 'listing_price', 'attribute_data');
  const value = fc.oneof(fc.jsonValue({ maxDepth: 2 }), fc.constantFrom(1.5, -1, 1e21, { nb_images: 1.5, amount: '1.005' }));
  const property = fc.property(field, value, (name, changed) => {
    const fields = { [name]: changed };
    for (const html of [leboncoinPage(fields), flight(vintedItem(fields)), facebookPage(fields)]) {
      const { title, askedPriceCents, photosCount } = reader(null)(html);
      expect(title).toBeTruthy();
      expect(`${askedPriceCents ?? 0} ${photosCount ?? 0}`).toMatch(/^\d{1,10} \d+$/);
    }
  });
  fc.assert(property, { seed: 1, numRuns: 300 });
});
