// Inputs that the readers understand. Malformed ones are made from these, so that they get past the first check.
import sharp from 'sharp';
import { qrImage } from '../support/qrImage.ts';

export const LINKS = [
  'https://www.leboncoin.fr/ad/voitures/2900000001?utm_source=partage#photos',
  'Regarde cette annonce : https://www.vinted.fr/items/7100000001-pull-en-laine?referrer=catalog.',
  'https://m.facebook.com/marketplace/item/1200000000000001/?ref=share',
  'https://www.facebook.com/login/?next=https%3A%2F%2Fwww.facebook.com%2Fmarketplace%2Fitem%2F1200000000000002%2F',
  'https://www.facebook.com/share/1AbCdEfGh/?mibextid=abc',
];

export const AD_TEXTS = [
  'iPhone 13 128 Go\n320 €\nÉtat\nTrès bon état\nDescription\nBatterie 89 %, acheté 909 € le 12/03/2022, écran jamais fissuré.',
  'Peugeot 208 1.2 PureTech 82\n6 900 €\nAnnée modèle\n2017\nKilométrage\n98 000 km\nCarburant\nEssence\nCT du 04/11/2026, courroie faite.',
  'Sac Longchamp Le Pliage\n45,00 €\n47,95 € Protection acheteurs incluse\nMarque\nLongchamp\nTaille\nM\nPorté 2 fois, facture fournie.',
  'Bosch washing machine 8 kg\n€150\nListed 3 days ago in Lyon\nCondition\nUsed - Good\nBought 4 years ago, door seal is torn.',
];

export const CHATS = [
  '[12/03/2026 14:02] Moi : Avez-vous la facture ?\n[12/03/2026 14:05] Léa : Non. La batterie est à 78 %, je le laisse à 280 €.',
  'Je suis à l’étranger. Envoyez un acompte de 50 € sur https://paiement.example/a?b=1 ou écrivez au 06 39 98 00 01.',
  'Vendeur : elle a 148 000 km, de 2015, 2 propriétaires\nMoi : et le contrôle technique ?\nVendeur : pas fait\nLu à 09:41',
];

/** Stands for the ad's id, which each copy of a page gets anew. */
export const AD_ID = '2900000001';

const price = { amount: '45.0', currency_code: 'EUR' };

export const PAGES = [
  {
    link: `https://www.leboncoin.fr/ad/voitures/${AD_ID}`,
    render: ad => `<h1>208</h1><script id="__NEXT_DATA__">${JSON.stringify({ props: { pageProps: { ad } } })}</script>`,
    data: {
      subject: 'Peugeot 208 1.2 PureTech',
      body: 'Courroie faite, CT vierge.',
      price_cents: 690_000,
      category_id: '2',
      images: { nb_images: 5 },
      owner: { name: 'Léa', type: 'private' },
      attributes: Object.entries({
        regdate: '2017',
        mileage: '98000',
        rating_score: '0.9',
        rating_count: '12',
        car_price_min: '6000',
        car_price_max: '7400',
        old_price: '7200',
      }).map(([key, value]) => ({ key, value })),
    },
  },
  {
    link: `https://www.vinted.fr/items/${AD_ID}`,
    render: item => `<script>self.__next_f.push(${JSON.stringify([1, `a:T9,Bon état1:${JSON.stringify(item)}\n`])})</script>`,
    data: {
      id: AD_ID,
      title: 'Sac Longchamp Le Pliage',
      description: '$a',
      price,
      total_item_price: { ...price, amount: '47.95' },
      photos: [{ id: 1 }],
      plugins: [
        { name: 'attributes', data: { attributes: [{ code: 'status', data: { title: 'État', value: 'Bon état' } }] } },
        { name: 'user_info_header', data: { name: 'lea', feedback_reputation: 0.5, feedback_count: 8 } },
      ],
    },
  },
  {
    link: `https://www.facebook.com/marketplace/item/${AD_ID}/`,
    render: target => `<script type="application/json">${JSON.stringify({ marketplace_product_details_page: { target } })}</script>`,
    data: {
      id: AD_ID,
      marketplace_listing_title: 'iPhone 13 128 Go',
      listing_price: { amount: '320.00', currency: 'EUR' },
      strikethrough_price: { amount: '350.00' },
      redacted_description: { text: 'Batterie 89 %.' },
      attribute_data: [{ attribute_name: 'Condition', value: 'used_good' }],
      marketplace_listing_seller: { name: 'Léa', seller_stats: { five_star_ratings_average: 4, five_star_total_rating_count_by_role: 9 } },
    },
  },
  {
    link: `https://www.vinted.fr/items/${AD_ID}`,
    render: product => `<meta property="og:title" content="Bosch"><script type="application/ld+json">${JSON.stringify(product)}</script>`,
    data: { '@type': 'Product', name: 'Lave-linge Bosch', brand: { name: 'Bosch' }, offers: { price: 150, priceCurrency: 'EUR' } },
  },
];

export async function images() {
  const code = sharp(await qrImage('https://paiement.example/1')).resize(120);
  const formats = [['jpeg'], ['jpeg', { progressive: true }], ['png'], ['png', { palette: true }], ['webp'], ['gif'], ['tiff']];
  return Promise.all(
    formats.map(([format, options]) =>
      code
        .clone()
        .withExif({ IFD0: { Make: 'Camera' } })
        .toFormat(format, options)
        .toBuffer()
    )
  );
}
