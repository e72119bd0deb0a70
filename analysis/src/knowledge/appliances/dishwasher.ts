import type { ProductType } from '../../types/productType.ts';
import { LARGE_APPLIANCE_SIZE, RATING_PLATE, RATING_PLATE_PHOTO, STILL_CONNECTED, TRANSIT_DAMAGE } from '../common/appliance.ts';
import { AGE, INVOICE, REPAIRS, WARRANTY } from '../common/goods.ts';
import { SEALED, UNUSED, named } from '../common/patterns.ts';

export const DISHWASHER: ProductType = {
  id: 'dishwasher',
  category: 'appliances',
  handling: 'installed',
  keyFacts: [
    {
      topic: 'working_order',
      blocksFromEuros: 80,
      unless: SEALED,
      checkableOnSite: true,
      ask: {
        fr: "Termine-t-il ses cycles avec une vaisselle propre et chaude, sans fuite ni code d'erreur ?",
        en: 'Does it finish its cycles with clean, hot dishes and no leak or error code?',
      },
    },
    LARGE_APPLIANCE_SIZE,
    { ...INVOICE, fromEuros: 150 },
    WARRANTY,
  ],
  questions: [AGE, STILL_CONNECTED, REPAIRS],
  onSite: [
    {
      id: 'cycle',
      topic: 'working_order',
      fr: "Lancez un programme court et ouvrez après un quart d'heure : l'eau doit être chaude et les bras avoir tourné.",
      en: 'Start a short programme and open it after fifteen minutes: the water must be hot and the arms must have moved.',
    },
    {
      id: 'drain',
      fr: "Annulez le programme pour le faire vidanger : le fond doit se vider et la pompe s'arrêter, le sol rester sec.",
      en: 'Cancel the programme to make it drain: the sump must empty, the pump must stop and the floor stay dry.',
    },
    {
      id: 'baskets',
      fr: 'Sortez les paniers et le filtre : ni tige rouillée, ni roulette manquante, ni graisse accumulée.',
      en: 'Pull out the baskets and filter: no rusty tines, missing wheels or built-up grease.',
    },
    {
      id: 'door',
      fr: "Examinez le joint du bas et manœuvrez la porte : elle doit se verrouiller net et ne pas tomber d'un coup.",
      en: 'Examine the bottom seal and work the door: it must latch cleanly and not drop open.',
    },
    RATING_PLATE,
  ],
  proofs: [
    {
      id: 'proof-cycle',
      topic: 'working_order',
      unless: SEALED,
      fr: "Pouvez-vous filmer la fin d'un cycle, puis l'intérieur avec le filtre retiré ?",
      en: 'Could you film the end of a cycle, then the inside with the filter out?',
    },
    RATING_PLATE_PHOTO,
  ],
  onReceipt: [
    TRANSIT_DAMAGE,
    {
      id: 'receipt-first-cycle',
      topic: 'working_order',
      fr: "Faites un cycle chaud complet avant de l'encastrer, avec du papier dessous pour repérer une fuite.",
      en: 'Run a full hot cycle before fitting it in, with paper underneath to show any leak.',
    },
  ],
  weakPoints: [
    {
      id: 'sump-leak',
      when: named(/\b(?:bosch|siemens|neff)\b/),
      unless: UNUSED,
      text: {
        fr: "Sur ces lave-vaisselle, le joint du fond de cuve peut fuir et déclencher l'erreur E15.",
        en: 'On these dishwashers, the sump seal can leak and trigger error E15.',
      },
      why: {
        fr: "Pencher l'appareil efface l'erreur pour quelques cycles, sans réparer la fuite.",
        en: 'Tilting the machine clears the error for a few cycles without curing the leak.',
      },
      check: {
        fr: "Regardez l'afficheur en fin d'essai : ni E15, ni robinet qui clignote, ni pompe qui tourne sans arrêt.",
        en: 'Look at the display after the test: no E15, flashing tap symbol or pump that never stops.',
      },
      ask: {
        fr: "A-t-il déjà affiché l'erreur E15 ou E09 ?",
        en: 'Has it ever shown error E15 or E09?',
      },
      answeredBy: /\b(?:e ?(?:15|09)\b|erreur|jamais (?:eu de |en )panne|error)/,
    },
  ],
  samples: [
    'Lave-vaisselle Bosch Série 4',
    'Lave vaisselle encastrable Siemens 60 cm',
    'Lave-vaisselle Beko 14 couverts',
    'Miele dishwasher',
  ],
};
