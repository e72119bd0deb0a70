import type { ProductType } from '../../types/productType.ts';
import { CHARGING_PORT } from '../common/device.ts';
import { INVOICE, SERIAL_MATCH, SERIAL_PHOTO } from '../common/goods.ts';
import { SEALED, UNUSED, named } from '../common/patterns.ts';

export const ELECTRIC_SCOOTER: ProductType = {
  id: 'electric-scooter',
  category: 'other',
  handling: 'bulky',
  keyFacts: [
    {
      topic: 'working_order',
      blocksFromEuros: 100,
      unless: SEALED,
      checkableOnSite: true,
      ask: {
        fr: "Roule-t-elle sans coupure ni code d'erreur ?",
        en: 'Does it ride with no cut-outs or error codes?',
      },
    },
    {
      topic: 'battery_health',
      blocksFromEuros: 350,
      unless: UNUSED,
      checkableOnSite: true,
      ask: {
        fr: "Combien de kilomètres faites-vous aujourd'hui avec une charge ?",
        en: 'How many kilometres do you now get from a charge?',
      },
    },
    { ...INVOICE, blocksFromEuros: 600 },
    {
      topic: 'accessories',
      unless: SEALED,
      checkableOnSite: true,
      ask: {
        fr: "Le chargeur d'origine est-il fourni ?",
        en: 'Is the original charger included?',
      },
    },
  ],
  questions: [
    {
      id: 'ask-distance',
      unless: UNUSED,
      fr: "Quel kilométrage total l'écran ou l'application affiche-t-il ?",
      en: 'What total distance does the display or the app show?',
      answeredBy: /\b(?:\d{3,5} ?kms?\b|kilometrage|au compteur|mileage|odometer)/,
    },
    {
      id: 'ask-derestricted',
      fr: 'A-t-elle été débridée ? Au-delà de 25 km/h, elle est interdite sur la voie publique.',
      en: 'Has it been derestricted? Above 25 km/h, it is banned from public roads.',
      answeredBy: /\b(?:(?:de)?brid|25 ?km|homologu|derestrict)/,
    },
    {
      id: 'ask-rain',
      unless: UNUSED,
      fr: 'A-t-elle roulé sous la pluie ou dormi dehors ?',
      en: 'Has it been ridden in the rain or kept outside?',
      answeredBy: /\b(?:pluie|au sec|interieur|rain|indoors)/,
    },
  ],
  onSite: [
    {
      id: 'ride',
      topic: 'working_order',
      fr: "Montez une côte à pleine puissance, puis freinez fort : ni coupure, ni jauge qui s'effondre, ni frein mou.",
      en: 'Climb a hill at full power, then brake hard: no cut-out, collapsing gauge or soft brake.',
    },
    {
      id: 'stem',
      fr: 'Secouez le guidon frein serré, puis pliez-la : ni jeu dans la potence, ni fissure près de la charnière.',
      en: 'Rock the bars with the brake on, then fold it: no play in the stem and no crack near the hinge.',
    },
    {
      id: 'deck',
      topic: 'battery_health',
      fr: "Regardez sous le plateau : un capot de batterie enfoncé, fendu ou rouillé est un risque d'incendie.",
      en: 'Look under the deck: a dented, split or rusty battery cover is a fire risk.',
    },
    {
      id: 'app',
      topic: 'account_unlocked',
      fr: "Faites-la dissocier de l'application du vendeur, s'il y en a une, et lisez le kilométrage dans la vôtre.",
      en: "Have it unlinked from the seller's app, if it has one, and read the distance in yours.",
    },
    CHARGING_PORT,
    SERIAL_MATCH,
  ],
  proofs: [
    {
      id: 'proof-ride',
      topic: 'working_order',
      unless: SEALED,
      fr: 'Pouvez-vous la filmer en train de rouler, puis montrer le kilométrage et le dessous du plateau ?',
      en: 'Could you film it being ridden, then show the total distance and the underside of the deck?',
    },
    SERIAL_PHOTO,
  ],
  onReceipt: [
    {
      id: 'receipt-charge',
      fr: 'Inspectez le logement de la batterie, puis faites la première charge sous surveillance.',
      en: 'Inspect the battery housing, then stay with it during the first charge.',
    },
    {
      id: 'receipt-ride',
      topic: 'working_order',
      fr: 'Essayez les freins et le verrou de pliage, puis roulez cinq kilomètres en suivant la jauge.',
      en: 'Try the brakes and the folding latch, then ride five kilometres with an eye on the gauge.',
    },
  ],
  weakPoints: [
    {
      id: 'folding-latch',
      when: named(/\b(?:m365|xiaomi (?:mi )?(?:pro ?2|pro(?! ?\d)|1s|essential))\b/),
      unless: UNUSED,
      text: {
        fr: "Le crochet de pliage de ces Xiaomi s'use et peut casser.",
        en: 'The folding latch on these Xiaomis wears and can snap.',
      },
      why: {
        fr: 'La potence risque alors de se replier en roulant.',
        en: 'The stem may then fold while you ride.',
      },
      check: {
        fr: 'Ouvrez le levier et éclairez le crochet : ni fêlure, ni cale ajoutée pour masquer le jeu.',
        en: 'Open the lever and light the hook: no crack, and no shim added to hide play.',
      },
      ask: {
        fr: 'La potence a-t-elle du jeu, et le crochet a-t-il été changé ?',
        en: 'Is there play in the stem, and has the latch been replaced?',
      },
      answeredBy: /\b(?:crochet|loquet|(?:aucun|pas de|sans) jeu|latch|wobble)/,
    },
  ],
  samples: [
    'Trottinette électrique Xiaomi M365',
    'Ninebot Max G30',
    'Trottinette électrique Dualtron Mini',
    'Segway Ninebot F40 electric scooter',
  ],
};
