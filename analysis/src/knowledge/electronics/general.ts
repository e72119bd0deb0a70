import type { ProductType } from '../../types/productType.ts';
import {
  ACCESSORIES,
  AGE,
  INVOICE,
  REPAIRS,
  SAME_SERIAL,
  SERIAL_MATCH,
  SERIAL_PHOTO,
  WARRANTY,
  WEAR,
  WORKING_ORDER,
} from '../common/goods.ts';
import { SEALED } from '../common/patterns.ts';

export const GENERAL_ELECTRONICS: ProductType = {
  id: 'general',
  category: 'electronics',
  handling: 'parcel',
  keyFacts: [{ ...WORKING_ORDER, blocksFromEuros: 100 }, INVOICE, ACCESSORIES, WARRANTY],
  questions: [AGE, REPAIRS, WEAR],
  onSite: [
    {
      id: 'main-use',
      topic: 'working_order',
      fr: 'Faites-le fonctionner dix minutes comme vous le feriez chez vous : ni coupure, ni bruit anormal, ni odeur de chaud.',
      en: 'Use it for ten minutes as you would at home: no cut-outs, odd noises or hot smell.',
    },
    {
      id: 'connectors',
      fr: 'Essayez chaque bouton et chaque prise, en remuant doucement le câble pour déceler un faux contact.',
      en: 'Try every button and socket, gently wiggling the cable to reveal a loose connection.',
    },
    {
      id: 'casing',
      fr: "Cherchez les signes d'une chute ou d'un démontage : vis abîmées, coque qui bâille ou gonfle, contacts oxydés.",
      en: 'Look for signs of a drop or a repair: chewed screws, a gaping or swollen case, corroded contacts.',
    },
    {
      id: 'model',
      fr: "Lisez la référence exacte sur le produit et vérifiez qu'elle est compatible avec votre matériel.",
      en: 'Read the exact model number on the item and make sure that it suits your own equipment.',
    },
    SERIAL_MATCH,
  ],
  proofs: [
    {
      id: 'proof-video',
      topic: 'working_order',
      unless: SEALED,
      fr: "Pouvez-vous m'envoyer une courte vidéo du produit en cours d'utilisation ?",
      en: 'Could you send a short video of the item in use?',
    },
    SERIAL_PHOTO,
  ],
  onReceipt: [
    {
      id: 'receipt-first-use',
      topic: 'working_order',
      fr: 'Mettez-le en service le jour même et passez en revue chaque fonction annoncée.',
      en: 'Set it up the same day and go through every advertised function.',
    },
    SAME_SERIAL,
  ],
  weakPoints: [],
  samples: ['Routeur Wi-Fi Netgear Nighthawk', 'Calculatrice TI-83 Premium CE', 'GPS TomTom Go 520', 'Talkie-walkie Motorola T82'],
};
