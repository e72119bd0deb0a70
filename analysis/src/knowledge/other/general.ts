import type { ProductType } from '../../types/productType.ts';
import { AGE, DATED_PHOTO, INVOICE, WEAR } from '../common/goods.ts';
import { SEALED } from '../common/patterns.ts';

export const GENERAL_OTHER: ProductType = {
  id: 'general',
  category: 'other',
  handling: 'parcel',
  keyFacts: [
    {
      topic: 'accessories',
      unless: SEALED,
      fromEuros: 40,
      checkableOnSite: true,
      ask: {
        fr: "L'ensemble est-il complet, sans élément manquant ?",
        en: 'Is it complete, with nothing missing?',
      },
    },
    { ...INVOICE, fromEuros: 150, blocksFromEuros: 800 },
  ],
  questions: [WEAR, AGE],
  onSite: [
    {
      id: 'all-sides',
      fr: "Examinez l'objet sous une bonne lumière, surtout les côtés que les photos ne montrent pas.",
      en: 'Examine the item in good light, above all the sides that the photos do not show.',
    },
    {
      id: 'mends',
      fr: "Cherchez les traces d'une réparation : colle, retouche de couleur, pièce différente des autres.",
      en: 'Look for signs of a repair: glue, touched-up colour, a part that differs from the rest.',
    },
    {
      id: 'complete',
      topic: 'accessories',
      fr: "Pointez un par un les éléments cités ou photographiés dans l'annonce.",
      en: 'Tick off, one by one, everything that the ad lists or shows.',
    },
    {
      id: 'suits',
      fr: "Vérifiez que la taille et la référence conviennent à votre usage, et essayez l'objet s'il s'y prête.",
      en: 'Make sure that the size and model suit your purpose, and try the item if it can be tried.',
    },
  ],
  proofs: [
    DATED_PHOTO,
    {
      id: 'proof-hidden-sides',
      fr: 'Pouvez-vous ajouter des photos du dos, du dessous et des éventuels défauts ?',
      en: 'Could you add photos of the back, the underside and any flaws?',
    },
  ],
  onReceipt: [
    {
      id: 'receipt-compare',
      fr: "Comparez l'objet aux photos de l'annonce : même modèle, mêmes marques d'usage, rien de manquant.",
      en: "Compare the item with the ad's photos: same model, same marks of use, nothing missing.",
    },
    {
      id: 'receipt-breakage',
      fr: "Cherchez un dégât dû au transport et photographiez-le avec l'emballage.",
      en: 'Look for damage in transit and photograph it with the packaging.',
    },
  ],
  weakPoints: [],
  samples: ['Vase en cristal ancien', 'Tente Quechua 4 places', 'Aquarium 120 litres', 'Raquette de tennis Babolat'],
};
