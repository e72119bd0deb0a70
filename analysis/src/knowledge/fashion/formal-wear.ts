import type { ProductType } from '../../types/productType.ts';
import { FABRIC_FLAWS, GENUINE, LABEL_PHOTOS, MEASURE_ON_RECEIPT } from '../common/garment.ts';
import { LUXURY_INVOICE } from '../common/luxury.ts';
import { UNUSED, named } from '../common/patterns.ts';

const SUIT = named(/\b(?:costume|smoking|tailleur|suit|tuxedo)\b/);

export const FORMAL_WEAR: ProductType = {
  id: 'formal-wear',
  category: 'fashion',
  handling: 'parcel',
  keyFacts: [
    {
      topic: 'measurements',
      blocksFromEuros: 200,
      checkableOnSite: true,
      ask: {
        fr: 'Quelles sont les mesures actuelles : poitrine, taille, hanches et longueur ?',
        en: 'What are the current measurements: chest, waist, hips and length?',
      },
    },
    { ...GENUINE, fromEuros: 300 },
    { ...LUXURY_INVOICE, fromEuros: 300 },
  ],
  questions: [
    {
      id: 'ask-altered',
      fr: 'La tenue a-t-elle été retouchée, et pour quelle stature ?',
      en: 'Has it been altered, and for what height?',
      answeredBy: /\b(?:retouch|ourlet|sur.mesure|ajuste|je mesure|1 ?m ?[5-9]\d|alter|hemmed|tailored)/,
    },
    {
      id: 'ask-cleaned',
      unless: UNUSED,
      fr: "Est-elle passée au pressing depuis la dernière fois qu'elle a été portée ?",
      en: 'Has it been dry-cleaned since it was last worn?',
      answeredBy: /\b(?:pressing|nettoy|jamais porte|clean|never worn)/,
    },
    FABRIC_FLAWS,
  ],
  onSite: [
    {
      id: 'try-on',
      topic: 'measurements',
      fr: 'Essayez la tenue avec les chaussures prévues, puis asseyez-vous et levez les bras.',
      en: 'Try it on with the shoes that you will wear, then sit down and raise your arms.',
    },
    {
      id: 'allowance',
      fr: "Regardez la réserve de tissu dans les coutures et les ourlets : sans elle, impossible d'agrandir.",
      en: 'Look at the spare fabric in the seams and hems: without it, nothing can be let out.',
    },
    {
      id: 'stains',
      fr: "Inspectez l'ourlet, le col et les aisselles au jour : une tache jaunie résiste souvent au pressing.",
      en: 'Inspect the hem, neckline and underarms in daylight: a yellowed stain often survives dry-cleaning.',
    },
    {
      id: 'matching',
      when: SUIT,
      fr: 'Posez la veste sur le bas : même teinte, même référence, sans cloque sur les revers ni entrejambe lustré.',
      en: 'Lay the jacket on the other half: same shade and reference, with no bubbled lapels or shiny seat.',
    },
    {
      id: 'trimmings',
      unless: SUIT,
      fr: "Fermez le zip et chaque bouton, puis suivez la dentelle, le tulle ou les perles à la recherche d'accrocs.",
      en: 'Do up the zip and every button, then go over any lace, tulle or beading for snags.',
    },
  ],
  proofs: [
    {
      id: 'proof-tape',
      topic: 'measurements',
      fr: 'Pouvez-vous photographier la tenue à plat, avec un mètre posé à la taille puis sur la longueur ?',
      en: 'Could you photograph it laid flat, with a tape measure across the waist and then down the length?',
    },
    LABEL_PHOTOS,
  ],
  onReceipt: [
    MEASURE_ON_RECEIPT,
    {
      id: 'receipt-pieces',
      fr: 'Suspendez chaque pièce et inspectez-la au jour avant toute retouche ou tout passage au pressing.',
      en: 'Hang up each piece and inspect it in daylight before any alteration or dry-cleaning.',
    },
  ],
  weakPoints: [],
  samples: ['Robe de mariée Pronovias taille 38', 'Costume Hugo Boss 50', 'Smoking homme noir taille 52', 'Wedding dress size 10'],
};
