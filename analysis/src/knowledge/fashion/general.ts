import type { ProductType } from '../../types/productType.ts';
import { FABRIC_FLAWS, GENUINE } from '../common/garment.ts';
import { DATED_PHOTO, INVOICE } from '../common/goods.ts';

export const GENERAL_FASHION: ProductType = {
  id: 'general',
  category: 'fashion',
  handling: 'parcel',
  keyFacts: [
    { ...GENUINE, blocksFromEuros: 200 },
    {
      topic: 'measurements',
      checkableOnSite: true,
      ask: {
        fr: "Pouvez-vous m'indiquer les mesures exactes de l'article ?",
        en: "Could you give me the item's exact measurements?",
      },
    },
    { ...INVOICE, fromEuros: 150 },
  ],
  questions: [
    FABRIC_FLAWS,
    {
      id: 'ask-material',
      fr: "En quelle matière est l'article ?",
      en: 'What is the item made of?',
      answeredBy:
        /\b(?:matiere|composition|coton|laine|cuir|soie|lin\b|polyester|cachemire|acier|metal|toile|daim|material|cotton|wool|leather|silk|linen|cashmere|steel|canvas|suede)/,
    },
  ],
  onSite: [
    {
      id: 'daylight',
      fr: "Examinez l'article à la lumière du jour, dessus et dessous : taches, décoloration, zones usées.",
      en: 'Examine the item in daylight, on both sides: stains, fading, worn patches.',
    },
    {
      id: 'fit',
      topic: 'measurements',
      fr: "Essayez-le ou mesurez-le : les tailles varient beaucoup d'une marque à l'autre.",
      en: 'Try it on or measure it: sizes vary widely between brands.',
    },
    {
      id: 'fastenings',
      fr: 'Manipulez les fermetures et tirez doucement sur les coutures ou les attaches : rien ne doit céder.',
      en: 'Work any fastenings and pull gently at the seams or joins: nothing should give.',
    },
    {
      id: 'markings',
      topic: 'authenticity',
      fromEuros: 40,
      fr: 'Comparez le logo et les marquages aux photos du site de la marque : lettres irrégulières et fautes trahissent une copie.',
      en: "Compare the logo and markings with the brand's own photos: uneven letters and misspellings give a copy away.",
    },
  ],
  proofs: [
    {
      id: 'proof-markings',
      fr: 'Pouvez-vous photographier de près les étiquettes ou les marquages, ainsi que les zones usées ?',
      en: 'Could you take close-ups of the labels or markings, and of any worn areas?',
    },
    DATED_PHOTO,
  ],
  onReceipt: [
    {
      id: 'receipt-compare',
      fr: "Comparez la couleur, la taille et les marquages aux photos de l'annonce, avant de porter l'article.",
      en: "Compare the colour, size and markings with the ad's photos before wearing the item.",
    },
    {
      id: 'receipt-flaws',
      fr: "Photographiez tout défaut non signalé, sans rien nettoyer ni retirer d'étiquette.",
      en: 'Photograph any undisclosed flaw, without cleaning anything or removing a tag.',
    },
  ],
  weakPoints: [],
  samples: ['Écharpe en laine Acne Studios', 'Casquette New Era', 'Carré de soie Hermès', 'Chapeau en feutre'],
};
