import type { ProductType } from '../../types/productType.ts';
import { LARGE_APPLIANCE_SIZE, RATING_PLATE, RATING_PLATE_PHOTO, STILL_CONNECTED, TRANSIT_DAMAGE } from '../common/appliance.ts';
import { AGE, INVOICE, REPAIRS } from '../common/goods.ts';
import { SEALED, UNUSED, allOf, named } from '../common/patterns.ts';

export const FRIDGE: ProductType = {
  id: 'fridge',
  category: 'appliances',
  handling: 'installed',
  keyFacts: [
    {
      topic: 'working_order',
      blocksFromEuros: 80,
      unless: SEALED,
      checkableOnSite: true,
      ask: {
        fr: 'Tient-il sa température dans chaque compartiment, sans givre anormal ni fuite ?',
        en: 'Does it hold its temperature in every compartment, with no unusual frost or leak?',
      },
    },
    LARGE_APPLIANCE_SIZE,
    { ...INVOICE, fromEuros: 150 },
    {
      topic: 'accessories',
      unless: SEALED,
      checkableOnSite: true,
      ask: {
        fr: 'Les clayettes, bacs et tiroirs sont-ils tous là, sans fêlure ?',
        en: 'Are all the shelves, bins and drawers there, with no cracks?',
      },
    },
  ],
  questions: [AGE, STILL_CONNECTED, REPAIRS],
  onSite: [
    {
      id: 'cold',
      topic: 'working_order',
      unless: named(/\b(?:cave|wine)\b/),
      fr: 'Faites-le brancher la veille et apportez un thermomètre : environ 4 °C au réfrigérateur, -18 °C au congélateur.',
      en: 'Have it switched on the day before and bring a thermometer: about 4 °C in a fridge, -18 °C in a freezer.',
    },
    {
      id: 'seal',
      fr: 'Fermez la porte sur une feuille de papier, à plusieurs endroits : elle doit résister quand vous tirez.',
      en: 'Close the door on a sheet of paper in several places: it must resist when you pull.',
    },
    {
      id: 'compressor',
      fr: "Écoutez le compresseur : un ronronnement régulier, sans déclics répétés ni trace d'huile sur les tubes.",
      en: 'Listen to the compressor: a steady hum, with no repeated clicking and no oil on the pipes.',
    },
    {
      id: 'liner',
      fr: 'Sortez les bacs : ni paroi fendue ou bombée, ni eau stagnante, ni odeur tenace.',
      en: 'Take out the drawers: no split or bulging liner, standing water or lingering smell.',
    },
    RATING_PLATE,
    {
      id: 'transport',
      topic: 'measurements',
      fr: 'Mesurez vos portes, transportez-le debout et laissez-le reposer plusieurs heures avant de le brancher.',
      en: 'Measure your doorways, carry it upright and let it stand for several hours before plugging it in.',
    },
  ],
  proofs: [
    {
      id: 'proof-thermometer',
      topic: 'working_order',
      unless: SEALED,
      fr: 'Pouvez-vous photographier un thermomètre placé dans chaque compartiment ?',
      en: 'Could you photograph a thermometer placed in each compartment?',
    },
    RATING_PLATE_PHOTO,
  ],
  onReceipt: [
    TRANSIT_DAMAGE,
    {
      id: 'receipt-cooling',
      topic: 'working_order',
      fr: 'Attendez quelques heures avant de le brancher, puis relevez la température le lendemain, avant de le remplir.',
      en: 'Wait a few hours before plugging it in, then take its temperature next day, before filling it.',
    },
  ],
  weakPoints: [
    {
      id: 'iced-evaporator',
      when: allOf(named(/\bsamsung\b/), /\b(?:americain|no.?frost|ventile|side by side|multi-?portes?|american)\b/),
      unless: UNUSED,
      text: {
        fr: "Sur ces Samsung à froid ventilé, l'évacuation de dégivrage peut se boucher de glace.",
        en: 'On these frost-free Samsungs, the defrost drain can block with ice.',
      },
      why: {
        fr: 'Un dégivrage avant la vente masque le défaut pendant quelques semaines.',
        en: 'Defrosting it before the sale hides the fault for a few weeks.',
      },
      check: {
        fr: 'Regardez sous le bac à légumes et écoutez le ventilateur : ni eau, ni glace, ni frottement.',
        en: 'Look under the salad drawer and listen to the fan: no water, ice or scraping.',
      },
      ask: {
        fr: "De l'eau ou de la glace s'accumule-t-elle sous le bac à légumes ?",
        en: 'Does water or ice build up under the salad drawer?',
      },
      answeredBy: /\b(?:fuite|pas de givre|leak|ice build)/,
    },
    {
      id: 'ice-maker',
      when: /\b(?:americain|distributeur (?:d'eau|de glacons)|ice (?:maker|dispenser))\b/,
      unless: UNUSED,
      text: {
        fr: "Le distributeur d'eau et de glaçons est souvent le premier élément à lâcher.",
        en: 'The water and ice dispenser is often the first part to fail.',
      },
      why: {
        fr: "Sa panne passe inaperçue sur un appareil qui n'est plus raccordé.",
        en: 'The fault goes unnoticed on an appliance that is no longer plumbed in.',
      },
      check: {
        fr: "Servez-vous au distributeur, puis cherchez une fuite à l'arrière et au filtre.",
        en: 'Use the dispenser, then look for a leak at the back and at the filter.',
      },
      ask: {
        fr: 'Le distributeur fonctionne-t-il, et de quand date son filtre ?',
        en: 'Does the dispenser work, and how old is its filter?',
      },
      answeredBy: /\b(?:(?:distributeur|glacons) (?:ok|fonctionn|marche|hs)|filtre|(?:dispenser|ice maker) works|filter)/,
    },
  ],
  samples: ['Réfrigérateur congélateur Samsung No Frost', 'Frigo américain LG', 'Congélateur coffre Liebherr', 'Bosch fridge freezer'],
};
