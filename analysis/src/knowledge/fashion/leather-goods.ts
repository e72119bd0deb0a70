import type { ProductType } from '../../types/productType.ts';
import { GENUINE } from '../common/garment.ts';
import { DATED_PHOTO, WEAR } from '../common/goods.ts';
import { EXPERT_ON_RECEIPT, LUXURY_INVOICE, SAME_ITEM, STITCHING, VUITTON_CODE } from '../common/luxury.ts';
import { UNUSED, named } from '../common/patterns.ts';

const BELT = named(/\b(?:ceinture|belt)\b/);

export const LEATHER_GOODS: ProductType = {
  id: 'leather-goods',
  category: 'fashion',
  handling: 'parcel',
  keyFacts: [
    { ...GENUINE, blocksFromEuros: 150 },
    { ...LUXURY_INVOICE, blocksFromEuros: 500, checkableOnSite: false },
    {
      topic: 'measurements',
      checkableOnSite: true,
      ask: {
        fr: 'Quelles sont ses dimensions exactes, en centimètres ?',
        en: 'What are its exact dimensions, in centimetres?',
      },
    },
  ],
  questions: [
    WEAR,
    {
      id: 'ask-personalised',
      fromEuros: 80,
      unless: UNUSED,
      fr: 'Y a-t-il des initiales marquées ou une modification, comme un trou ajouté ?',
      en: 'Are there any stamped initials or alterations, such as an added hole?',
      answeredBy: /\b(?:initiales|personnalis|trous?\b|initials|personali[sz]|holes?\b)/,
    },
  ],
  onSite: [
    STITCHING,
    {
      id: 'edges',
      fr: 'Pliez doucement le cuir et suivez les tranches : ni craquelure, ni vernis qui colle, ni couche qui pèle.',
      en: 'Flex the leather gently and follow the edges: no cracking, sticky glazing or peeling layer.',
    },
    {
      id: 'fastenings',
      fr: 'Manœuvrez plusieurs fois la boucle, le zip ou la pression : la fermeture doit rester franche.',
      en: 'Work the buckle, zip or stud several times: it must close firmly every time.',
    },
    {
      id: 'slots',
      when: named(/\b(?:porte-? ?(?:feuilles?|cartes?)|wallet|card ?holder|compagnon)\b/),
      fr: 'Glissez vos cartes dans les fentes et retournez le tout : un cuir détendu les laisse tomber.',
      en: 'Slide your cards into the slots and turn it over: stretched leather lets them fall.',
    },
    {
      id: 'length',
      when: BELT,
      topic: 'measurements',
      fr: 'Essayez la ceinture : elle doit fermer vers le trou du milieu.',
      en: 'Try the belt on: it should fasten near the middle hole.',
    },
    {
      id: 'inside',
      fr: "Regardez l'envers et les recoins, et sentez le cuir : ni tache, ni odeur de plastique ou de moisi.",
      en: 'Look at the reverse and into the corners, and smell the leather: no stains and no plastic or musty smell.',
    },
  ],
  proofs: [
    {
      id: 'proof-stamp',
      topic: 'authenticity',
      fr: "Pouvez-vous m'envoyer des gros plans du marquage, des coutures et des tranches ?",
      en: 'Could you send close-ups of the stamp, stitching and edges?',
    },
    DATED_PHOTO,
  ],
  onReceipt: [
    SAME_ITEM,
    EXPERT_ON_RECEIPT,
    {
      id: 'receipt-size',
      topic: 'measurements',
      fr: "Mesurez l'article et essayez sa fermeture avant de vous en servir.",
      en: 'Measure the item and try its fastening before using it.',
    },
  ],
  weakPoints: [VUITTON_CODE],
  samples: ['Portefeuille Louis Vuitton Zippy', 'Ceinture Hermès H 85', 'Porte-cartes Goyard', 'Porte-monnaie en cuir Lancel'],
};
