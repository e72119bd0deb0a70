import type { ProductType } from '../../types/productType.ts';
import { RATING_PLATE_PHOTO } from '../common/appliance.ts';
import { ACCESSORIES, AGE, INVOICE, REPAIRS, WARRANTY } from '../common/goods.ts';
import { SEALED, UNUSED, allOf, anyOf, named } from '../common/patterns.ts';

const GRINDER = /\b(?:broyeur|grains?|grinder|bean|magnifica|dinamica|eletta|jura|barista|lattego)\b/;

export const COFFEE_MACHINE: ProductType = {
  id: 'coffee-machine',
  category: 'appliances',
  handling: 'parcel',
  keyFacts: [
    {
      topic: 'working_order',
      blocksFromEuros: 100,
      unless: SEALED,
      checkableOnSite: true,
      ask: {
        fr: "Le café coule-t-il bien chaud, sans fuite ni voyant d'erreur ?",
        en: 'Does the coffee come out hot, with no leak or warning light?',
      },
    },
    { ...INVOICE, blocksFromEuros: 700 },
    ACCESSORIES,
    WARRANTY,
  ],
  questions: [
    {
      id: 'ask-descaling',
      unless: UNUSED,
      fr: 'À quel rythme a-t-elle été détartrée, et quand pour la dernière fois ?',
      en: 'How often has it been descaled, and when was the last time?',
      answeredBy: /\b(?:detartr|eau filtree|entretenue?|entretien|revis|descal|filtered water|serviced)/,
    },
    AGE,
    REPAIRS,
  ],
  onSite: [
    {
      id: 'brew',
      topic: 'working_order',
      fr: 'Faites couler deux cafés à partir de la machine froide : débit régulier, café brûlant, pompe sans à-coups.',
      en: 'Make two coffees starting from cold: a steady flow, piping hot coffee and a pump that does not stutter.',
    },
    {
      id: 'leaks',
      fr: "Posez la machine sur un essuie-tout pendant l'essai : il doit rester sec.",
      en: 'Stand the machine on kitchen paper during the test: it must stay dry.',
    },
    {
      id: 'grinder',
      when: GRINDER,
      fr: "Écoutez le broyeur et regardez le marc : pas de claquement, et une galette compacte plutôt qu'une boue.",
      en: 'Listen to the grinder and look at the grounds: no clacking, and a firm puck rather than sludge.',
    },
    {
      id: 'steam',
      when: /\b(?:vapeur|buse|lait|cappuccino|latte\w*|steam|milk|magnifica|barista)\b/,
      fr: "Ouvrez la vapeur ou lancez une boisson lactée : le jet doit être continu et s'arrêter net.",
      en: 'Turn on the steam or start a milk drink: the jet must be steady and stop cleanly.',
    },
    {
      id: 'inside',
      fr: "Retirez le réservoir et les bacs, puis éclairez l'intérieur : ni croûte de tartre, ni moisissure, ni insecte.",
      en: 'Take out the tank and trays, then light the inside: no crust of scale, mould or insects.',
    },
  ],
  proofs: [
    {
      id: 'proof-brew',
      topic: 'working_order',
      unless: SEALED,
      fr: "Pouvez-vous filmer la préparation d'un café, de l'allumage à la tasse, avec le son ?",
      en: 'Could you film it making a coffee, from power-on to the cup, with sound?',
    },
    RATING_PLATE_PHOTO,
  ],
  onReceipt: [
    {
      id: 'receipt-tank',
      fr: "Remplissez le réservoir au-dessus de l'évier : il se fend facilement pendant le transport.",
      en: 'Fill the tank over the sink: it cracks easily in transit.',
    },
    {
      id: 'receipt-brew',
      topic: 'working_order',
      fr: "Faites un rinçage puis trois cafés de suite, et regardez s'il y a de l'eau sous la machine.",
      en: 'Run a rinse, then three coffees in a row, and look for water under the machine.',
    },
  ],
  weakPoints: [
    {
      id: 'delonghi-brew-unit',
      when: named(/\b(?:magnifica|dinamica|eletta|e[cs]am ?[\d.]*|primadonna)\b/),
      unless: UNUSED,
      text: {
        fr: "Les joints du groupe café et de la chaudière de ces De'Longhi finissent par fuir.",
        en: "The brew unit and boiler seals in these De'Longhis eventually leak.",
      },
      why: {
        fr: "La fuite est interne : elle remplit le bac ou atteint l'électronique.",
        en: 'The leak is internal: it fills the tray or reaches the electronics.',
      },
      check: {
        fr: 'Machine éteinte, sortez le groupe par sa trappe : il doit venir sans forcer, sans flaque ni boue derrière.',
        en: 'With the machine off, take the brew unit out through its door: it must come easily, with no puddle or sludge behind.',
      },
      ask: {
        fr: "Les joints du groupe ont-ils été changés, et le bac se remplit-il vite d'eau ?",
        en: "Have the brew unit's seals been changed, and does the tray fill quickly with water?",
      },
      answeredBy: /\b(?:joints?\b|fuite|seals?\b|leak)/,
    },
    {
      id: 'fixed-brew-unit',
      when: anyOf(named(/\bjura\b/), allOf(named(/\bkrups\b/), GRINDER)),
      unless: UNUSED,
      text: {
        fr: 'Le groupe café de cette machine ne se retire pas pour être lavé.',
        en: "This machine's brew unit cannot be taken out for washing.",
      },
      why: {
        fr: "Sans pastilles de nettoyage régulières, il s'encrasse et impose une révision en atelier.",
        en: 'Without regular cleaning tablets, it clogs and needs a workshop service.',
      },
      check: {
        fr: "Lancez un rinçage dans un verre : l'eau doit ressortir presque claire, sans craquement du mécanisme.",
        en: 'Run a rinse into a glass: the water must come out nearly clear, with no cracking from the mechanism.',
      },
      ask: {
        fr: 'Faites-vous les nettoyages à la pastille, et combien de cafés a-t-elle faits ?',
        en: 'Do you run the tablet cleaning cycles, and how many coffees has it made?',
      },
      answeredBy: /\b(?:pastille|compteur|\d+ ?cafes|revis|tablet|serviced)/,
    },
    {
      id: 'sage-solenoid',
      when: named(/\b(?:sage|breville|barista (?:express|pro|touch))\b/),
      unless: UNUSED,
      text: {
        fr: "L'électrovanne des machines Sage s'entartre et se bloque.",
        en: 'The solenoid valve in Sage machines scales up and sticks.',
      },
      why: {
        fr: 'Le débit chute, et il faut ouvrir la machine pour la changer.',
        en: 'The flow drops, and the machine has to be opened to replace it.',
      },
      check: {
        fr: "Faites couler de l'eau sans porte-filtre : un débit franc, sans fort grésillement électrique.",
        en: 'Run water with no portafilter in: a strong flow, with no loud electrical buzz.',
      },
      ask: {
        fr: "L'électrovanne fait-elle du bruit, ou a-t-elle été changée ?",
        en: 'Is the solenoid valve noisy, or has it been replaced?',
      },
      answeredBy: /\b(?:electrovanne|solenoid)/,
    },
  ],
  samples: ["Machine à café De'Longhi Magnifica S", 'Cafetière Nespresso Vertuo', 'Sage Barista Express', 'Machine expresso Jura E8'],
};
