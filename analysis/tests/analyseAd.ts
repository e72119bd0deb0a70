import { analyse } from '../src/pipeline.ts';
import { BLANK_AD } from '../src/types/ad.ts';

export function inputFor({ title, price, description = null, ad = {}, replies = [], ...rest }) {
  return {
    ad: { ...BLANK_AD, title, askedPriceCents: price === null ? null : Math.round(price * 100), description, ...ad },
    marketplace: 'leboncoin',
    buyingMethod: 'pickup',
    locale: 'en',
    asOf: '2027-01-06',
    chosenCategory: null,
    note: null,
    previous: null,
    entries: replies.map((reply, index) => ({
      id: `entry-${index + 1}`,
      text: null,
      images: [],
      ...(typeof reply === 'string' ? { text: reply } : reply),
    })),
    ...rest,
  };
}

export const analyseAd = given => analyse(inputFor(given));

/** The ad, asked at `share` times the middle of its own range, so that tests do not pin the catalogue's prices. */
export function pricedAt(share, given) {
  const { lowCents, highCents } = analyseAd({ ...given, price: 100 }).content.price;
  return { ...given, price: Math.round((share * Math.sqrt(lowCents * highCents)) / 100) };
}

export const imageOf = (lines, codes = []) => ({
  width: 800,
  height: 1600,
  codes,
  lines: lines.map((text, row) => ({ text, left: 40, top: 200 + row * 70, width: 18 * text.length, height: 32 })),
});

export const PHONE = { title: 'iPhone 13 128 Go', description: 'Vends iPhone 13 bleu, bon état.' };
export const DOCUMENTED_PHONE = {
  ...PHONE,
  description: 'Tout fonctionne, batterie à 91 %, facture fournie, déconnecté de iCloud et débloqué tout opérateur.',
};
export const WASHER = { title: 'Lave-linge Bosch 8 kg', description: 'Cause déménagement.' };
export const CAR = {
  title: 'Peugeot 208 1.2 PureTech 82 Active',
  description: 'Belle voiture.',
  ad: { attributes: { 'Année modèle': '2017', Kilométrage: '98000 km', Carburant: 'Essence' } },
};
