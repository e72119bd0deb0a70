import type { ProductType } from '../../types/productType.ts';
import { RATING_PLATE, RATING_PLATE_PHOTO, STILL_CONNECTED } from '../common/appliance.ts';
import { AGE, INVOICE, WEAR } from '../common/goods.ts';
import { SEALED, UNUSED, named } from '../common/patterns.ts';

const GAS = named(/\b(?:gaz|gas)\b/);

export const HOB: ProductType = {
  id: 'hob',
  category: 'appliances',
  handling: 'installed',
  keyFacts: [
    {
      topic: 'working_order',
      blocksFromEuros: 80,
      unless: SEALED,
      checkableOnSite: true,
      ask: {
        fr: 'Tous les foyers fonctionnent-ils, y compris en même temps ?',
        en: 'Do all the rings work, including at the same time?',
      },
    },
    {
      topic: 'measurements',
      checkableOnSite: true,
      ask: {
        fr: 'Quelles sont les dimensions de la plaque et de la découpe du plan de travail ?',
        en: 'What are the dimensions of the hob and of the worktop cut-out?',
      },
    },
    { ...INVOICE, fromEuros: 150 },
  ],
  questions: [
    {
      id: 'ask-gas-type',
      when: GAS,
      fr: 'Est-elle réglée pour le gaz de ville ou la bouteille, et avez-vous les autres injecteurs ?',
      en: 'Is it set up for mains or bottled gas, and do you have the other jets?',
      answeredBy: /\b(?:gaz de ville|naturel|butane|propane|bouteille|injecteur|mains gas|lpg|jets)/,
    },
    STILL_CONNECTED,
    AGE,
    WEAR,
  ],
  onSite: [
    {
      id: 'zones',
      topic: 'working_order',
      unless: GAS,
      fr: "Chauffez une casserole d'eau sur chaque foyer, puis sur deux à la fois : ni coupure, ni code d'erreur.",
      en: 'Heat a pan of water on each zone, then on two at once: no cut-out or error code.',
    },
    {
      id: 'flames',
      topic: 'working_order',
      when: GAS,
      fr: 'Allumez chaque brûleur : la flamme doit être bleue, régulière, et tenir au ralenti une fois le bouton relâché.',
      en: 'Light each burner: the flame must be blue and even, and stay lit on low once the knob is released.',
    },
    {
      id: 'surface',
      fr: 'Éclairez la surface et ses bords de biais : une fêlure dans le verre, même fine, rend la plaque dangereuse.',
      en: 'Light the surface and its edges from the side: even a hairline crack in the glass makes the hob unsafe.',
    },
    {
      id: 'controls',
      fr: 'Passez chaque commande du minimum au maximum : elle doit répondre du premier coup.',
      en: 'Take each control from lowest to highest: it must respond first time.',
    },
    {
      id: 'underside',
      fr: 'Regardez le raccordement dessous, alimentation coupée : rien de fondu, de noirci ni de coupé à ras.',
      en: 'Look at the connection underneath, with the supply off: nothing melted, blackened or cut short.',
    },
    RATING_PLATE,
  ],
  proofs: [
    {
      id: 'proof-zones',
      topic: 'working_order',
      unless: SEALED,
      fr: 'Pouvez-vous filmer chaque foyer en train de chauffer ?',
      en: 'Could you film each ring heating?',
    },
    RATING_PLATE_PHOTO,
  ],
  onReceipt: [
    {
      id: 'receipt-surface',
      fr: 'Inspectez toute la surface et les angles à la lampe, et ne raccordez pas une plaque fêlée.',
      en: 'Inspect the whole surface and the corners with a torch, and do not connect a cracked hob.',
    },
    {
      id: 'receipt-zones',
      topic: 'working_order',
      fr: "Faites-la raccorder sans attendre et portez de l'eau à ébullition sur chaque foyer.",
      en: 'Have it connected straight away and bring water to the boil on each ring.',
    },
  ],
  weakPoints: [
    {
      id: 'power-board',
      when: named(/\binduction\b/),
      unless: UNUSED,
      text: {
        fr: 'Sur une plaque à induction, une carte de puissance alimente souvent deux foyers.',
        en: 'On an induction hob, one power board often feeds two zones.',
      },
      why: {
        fr: "Quand elle lâche, tout un côté s'arrête, et la pièce vaut souvent plus que la plaque d'occasion.",
        en: 'When it fails, a whole side stops, and the part often costs more than the used hob.',
      },
      check: {
        fr: 'Lancez le booster à gauche puis à droite : la casserole doit être détectée aussitôt, sans cliquetis sans fin.',
        en: 'Use boost on the left, then the right: the pan must be detected at once, with no endless clicking.',
      },
      ask: {
        fr: 'Le booster fonctionne-t-il des deux côtés ?',
        en: 'Does boost work on both sides?',
      },
      answeredBy: /\b(?:foyers|feux|zones|boosters?) (?:fonctionn|marche|ok|work)/,
    },
  ],
  samples: [
    'Plaque induction Bosch 3 foyers',
    'Table de cuisson gaz Whirlpool 4 feux',
    'Plaque vitrocéramique Sauter',
    'Siemens induction hob',
  ],
};
