import type { ProductType } from '../../types/productType.ts';
import { RATING_PLATE, RATING_PLATE_PHOTO } from '../common/appliance.ts';
import { ACCESSORIES, AGE, INVOICE, WORKING_ORDER } from '../common/goods.ts';
import { SEALED, UNUSED } from '../common/patterns.ts';

export const AIR_FRYER: ProductType = {
  id: 'air-fryer',
  category: 'appliances',
  handling: 'parcel',
  keyFacts: [{ ...WORKING_ORDER, blocksFromEuros: 100 }, INVOICE, ACCESSORIES],
  questions: [
    {
      id: 'ask-coating',
      unless: UNUSED,
      fr: 'Le revêtement de la cuve est-il rayé ou écaillé ?',
      en: "Is the basket's coating scratched or flaking?",
      answeredBy: /\b(?:revetement|ecaill|rayure|comme neu[fv]|coating|flak|scratch|like new)/,
    },
    AGE,
  ],
  onSite: [
    {
      id: 'heat',
      topic: 'working_order',
      fr: 'Faites chauffer chaque cuve cinq minutes : air très chaud, ventilateur régulier, ni fumée ni odeur de plastique.',
      en: 'Heat each basket for five minutes: very hot air, a steady fan, and no smoke or plastic smell.',
    },
    {
      id: 'coating',
      fr: "Passez le doigt sur la cuve et la grille froides : un revêtement qui s'écaille impose de les remplacer.",
      en: 'Run a finger over the cold basket and plate: a flaking coating means replacing them.',
    },
    {
      id: 'element',
      fr: 'Éclairez la résistance, appareil débranché : ni graisse carbonisée, ni plastique fondu autour.',
      en: 'Light the element with the fryer unplugged: no burnt-on grease or melted plastic around it.',
    },
    RATING_PLATE,
  ],
  proofs: [
    {
      id: 'proof-basket',
      unless: SEALED,
      fr: 'Pouvez-vous photographier le fond de la cuve et la résistance ?',
      en: 'Could you photograph the bottom of the basket and the heating element?',
    },
    RATING_PLATE_PHOTO,
  ],
  onReceipt: [
    {
      id: 'receipt-casing',
      fr: "Vérifiez que la coque et la poignée ne sont pas fendues et que la cuve s'enclenche bien.",
      en: 'Make sure that the casing and handle are not cracked and that the basket clicks home.',
    },
    {
      id: 'receipt-heat',
      topic: 'working_order',
      fr: 'Faites-la chauffer dix minutes à vide en restant à côté.',
      en: 'Heat it empty for ten minutes while you stay beside it.',
    },
  ],
  weakPoints: [],
  samples: [
    'Airfryer Ninja Foodi Dual Zone AF400',
    'Friteuse sans huile Philips Airfryer XXL',
    'Moulinex Easy Fry',
    'Cosori air fryer 5,5 L',
  ],
};
