import type { ProductType } from '../../types/productType.ts';
import { RATING_PLATE, RATING_PLATE_PHOTO } from '../common/appliance.ts';
import { AGE, DIMENSIONS, INVOICE } from '../common/goods.ts';
import { SEALED, UNUSED } from '../common/patterns.ts';

export const MICROWAVE: ProductType = {
  id: 'microwave',
  category: 'appliances',
  handling: 'parcel',
  keyFacts: [
    {
      topic: 'working_order',
      blocksFromEuros: 100,
      unless: SEALED,
      checkableOnSite: true,
      ask: {
        fr: 'Chauffe-t-il normalement, sans étincelle ni bruit inhabituel ?',
        en: 'Does it heat normally, with no sparks or unusual noise?',
      },
    },
    DIMENSIONS,
    INVOICE,
  ],
  questions: [
    AGE,
    {
      id: 'ask-cavity',
      unless: UNUSED,
      fr: "L'intérieur a-t-il de la rouille ou de la peinture écaillée ?",
      en: 'Is there any rust or flaking paint inside?',
      answeredBy: /\b(?:rouille|ecaill|interieur (?:propre|impec|nickel)|comme neuf|rust|flak|like new)/,
    },
  ],
  onSite: [
    {
      id: 'water',
      topic: 'working_order',
      fr: "Chauffez un verre d'eau une minute : il doit ressortir bien chaud, sans étincelle ni fort bourdonnement.",
      en: 'Heat a glass of water for a minute: it must come out hot, with no sparks or loud buzz.',
    },
    {
      id: 'door',
      fr: "Ouvrez la porte en marche : tout doit s'arrêter net. Refusez une porte voilée ou une grille abîmée.",
      en: 'Open the door while it runs: heating must stop at once. Refuse a warped door or damaged mesh.',
    },
    {
      id: 'cavity',
      fr: 'Regardez le fond, le plafond et la plaquette de mica sur le côté : ni rouille, ni trace de brûlure.',
      en: 'Look at the floor, the roof and the mica cover on the side: no rust or burn marks.',
    },
    RATING_PLATE,
  ],
  proofs: [
    {
      id: 'proof-cavity',
      unless: SEALED,
      fr: "Pouvez-vous photographier l'intérieur, plateau retiré, et la face interne de la porte ?",
      en: 'Could you photograph the inside, with any turntable out, and the inner face of the door?',
    },
    RATING_PLATE_PHOTO,
  ],
  onReceipt: [
    {
      id: 'receipt-door',
      fr: "Assurez-vous que la porte ferme d'aplomb et que rien n'est enfoncé ; sinon, ne le mettez pas en marche.",
      en: 'Make sure that the door closes squarely and nothing is dented; otherwise, do not switch it on.',
    },
    {
      id: 'receipt-heat',
      topic: 'working_order',
      fr: "Faites chauffer une tasse d'eau, puis essayez chaque touche et chaque mode.",
      en: 'Warm a cup of water, then try every button and mode.',
    },
  ],
  weakPoints: [],
  samples: ['Micro-ondes Samsung 23 L', 'Four micro-ondes combiné Whirlpool', 'Micro onde grill Moulinex', 'Panasonic microwave'],
};
