import type { ProductType } from '../../types/productType.ts';
import { LARGE_APPLIANCE_SIZE, RATING_PLATE, RATING_PLATE_PHOTO, STILL_CONNECTED, TRANSIT_DAMAGE } from '../common/appliance.ts';
import { AGE, INVOICE, REPAIRS } from '../common/goods.ts';
import { SEALED, UNUSED, named } from '../common/patterns.ts';

export const OVEN: ProductType = {
  id: 'oven',
  category: 'appliances',
  handling: 'installed',
  keyFacts: [
    {
      topic: 'working_order',
      blocksFromEuros: 80,
      unless: SEALED,
      checkableOnSite: true,
      ask: {
        fr: 'Tous les modes de cuisson chauffent-ils, sans faire disjoncter ?',
        en: 'Do all the cooking modes heat up, without tripping the power?',
      },
    },
    LARGE_APPLIANCE_SIZE,
    {
      topic: 'accessories',
      unless: SEALED,
      checkableOnSite: true,
      ask: {
        fr: 'Les grilles et la lèchefrite sont-elles fournies ?',
        en: 'Are the shelves and the drip tray included?',
      },
    },
    { ...INVOICE, fromEuros: 150 },
  ],
  questions: [AGE, STILL_CONNECTED, REPAIRS],
  onSite: [
    {
      id: 'heat',
      topic: 'working_order',
      fr: 'Faites-le monter à 200 °C, puis allumez le gril : une résistance fatiguée fait souvent disjoncter une fois chaude.',
      en: 'Heat it to 200 °C, then turn on the grill: a failing element often trips the power once hot.',
    },
    {
      id: 'door',
      fr: 'Examinez la porte : vitres sans éclat, joint souple, charnières qui la plaquent sans laisser de jour.',
      en: 'Examine the door: unchipped glass, a supple seal and hinges that close it with no gap.',
    },
    {
      id: 'cavity',
      fr: "Éclairez l'intérieur et écoutez le ventilateur : ni émail écaillé, ni rouille, ni raclement.",
      en: 'Light the inside and listen to the fan: no flaking enamel, rust or scraping.',
    },
    {
      id: 'burners',
      when: named(/\b(?:cuisiniere|gaziniere|piano|cooker)\b/),
      fr: 'Allumez chaque foyer du dessus et passez du minimum au maximum.',
      en: 'Turn on each ring on top and take it from lowest to highest.',
    },
    RATING_PLATE,
  ],
  proofs: [
    {
      id: 'proof-heating',
      topic: 'working_order',
      unless: SEALED,
      fr: "Pouvez-vous filmer le four en chauffe, avec l'afficheur et l'intérieur visibles ?",
      en: 'Could you film the oven heating, with the display and the inside in view?',
    },
    RATING_PLATE_PHOTO,
  ],
  onReceipt: [
    TRANSIT_DAMAGE,
    {
      id: 'receipt-first-heat',
      topic: 'working_order',
      fr: 'Faites-le chauffer à vide une demi-heure sur un circuit adapté, en essayant chaque mode.',
      en: 'Heat it empty for half an hour on a suitable circuit, trying each mode.',
    },
  ],
  weakPoints: [
    {
      id: 'pyrolysis',
      when: /\bpyroly\w+\b/,
      unless: UNUSED,
      text: {
        fr: "La pyrolyse éprouve le verrou de porte, les vitres et l'électronique.",
        en: 'Pyrolytic cleaning strains the door lock, glass and electronics.',
      },
      why: {
        fr: 'Un four peut cuire normalement et ne plus se nettoyer.',
        en: 'An oven can cook normally and yet no longer clean itself.',
      },
      check: {
        fr: "Lancez la pyrolyse, attendez le verrouillage de la porte, puis annulez : aucun code d'erreur ne doit apparaître.",
        en: 'Start the cleaning cycle, wait for the door to lock, then cancel: no error code should appear.',
      },
      ask: {
        fr: 'Quand la dernière pyrolyse a-t-elle été menée à son terme ?',
        en: 'When did it last complete a pyrolytic clean?',
      },
      answeredBy: /\b(?:pyrolyse (?:faite|ok|fonctionne|effectuee|recente)|derniere pyrolyse|cleaning cycle works)/,
    },
  ],
  samples: ['Four encastrable Bosch pyrolyse', 'Four Whirlpool chaleur tournante', 'Cuisinière Sauter 60 cm', 'Siemens built-in oven'],
};
