import type { ProductType } from '../../types/productType.ts';
import { INVOICE } from '../common/goods.ts';
import { REPAIRS_STATED, UNUSED, anyOf, named } from '../common/patterns.ts';

const AMPLIFIED = /\b(?:electrique|electro\w*|electric|strat\w*|telecaster|les paul|sg|basse?|micros?|pickups)\b/;

export const GUITAR: ProductType = {
  id: 'guitar',
  category: 'other',
  handling: 'parcel',
  keyFacts: [
    {
      topic: 'working_order',
      blocksFromEuros: 300,
      unless: UNUSED,
      checkableOnSite: true,
      ask: {
        fr: "Le manche est-il droit, et l'instrument joue-t-il juste, sans friser ?",
        en: 'Is the neck straight, and does it play in tune with no fret buzz?',
      },
    },
    { ...INVOICE, fromEuros: 300, blocksFromEuros: 1200 },
    {
      topic: 'accessories',
      checkableOnSite: true,
      ask: {
        fr: 'Une housse ou un étui est-il fourni ?',
        en: 'Is a gig bag or case included?',
      },
    },
  ],
  questions: [
    {
      id: 'ask-repairs',
      unless: UNUSED,
      fr: 'Y a-t-il eu une fente, un recollage ou des pièces changées ?',
      en: 'Has it had any cracks, reglued joints or replaced parts?',
      answeredBy: anyOf(REPAIRS_STATED, /\b(?:fente|fissur|recoll|modif|d'origine|crack|reglu|mods?\b)/),
    },
    {
      id: 'ask-frets',
      unless: UNUSED,
      fr: 'Dans quel état sont les frettes, et de quand date le dernier réglage ?',
      en: 'What state are the frets in, and when was it last set up?',
      answeredBy: /\b(?:frett?e|regl(?:ee?|age)|luthier|frets?\b|set.?up)/,
    },
  ],
  onSite: [
    {
      id: 'every-note',
      topic: 'working_order',
      fr: 'Jouez chaque corde sur toutes les cases : ni note étouffée, ni frette creusée.',
      en: 'Play each string at every fret: no choked notes or grooved frets.',
    },
    {
      id: 'neck',
      fr: 'Visez le long du manche depuis la tête : il doit être presque droit, sans vrille ni cordes très hautes.',
      en: 'Sight down the neck from the headstock: it must be nearly straight, with no twist or very high strings.',
    },
    {
      id: 'cracks',
      fr: "Éclairez l'arrière de la tête, le talon et le chevalet : ni fente, ni ligne de colle, ni décollement.",
      en: 'Light the back of the headstock, the heel and the bridge: no cracks, glue lines or lifting.',
    },
    {
      id: 'electrics',
      when: AMPLIFIED,
      fr: 'Branchez-la, essayez chaque micro et chaque bouton, et remuez le jack : ni craquement, ni coupure.',
      en: 'Plug it in, try each pickup and knob, and wiggle the jack: no crackle or cut-out.',
    },
    {
      id: 'serial',
      topic: 'serial_number',
      fromEuros: 300,
      fr: "Vérifiez auprès de la marque que le numéro de série correspond au modèle, à l'année et au pays annoncés.",
      en: 'Check with the brand that the serial number fits the advertised model, year and country.',
    },
  ],
  proofs: [
    {
      id: 'proof-playing',
      topic: 'working_order',
      fr: 'Pouvez-vous filmer quelques notes sur chaque corde, en bas puis en haut du manche ?',
      en: 'Could you film a few notes on each string, low and then high on the neck?',
    },
    {
      id: 'proof-headstock',
      fr: 'Pouvez-vous photographier la tête des deux côtés, et la hauteur des cordes à la 12e case ?',
      en: 'Could you photograph both sides of the headstock, and the string height at the 12th fret?',
    },
  ],
  onReceipt: [
    {
      id: 'receipt-cracks',
      fr: "Laissez l'instrument se mettre à température dans son emballage, puis inspectez la tête et le talon du manche.",
      en: 'Let the instrument reach room temperature in its packaging, then inspect the headstock and neck heel.',
    },
    {
      id: 'receipt-play',
      topic: 'working_order',
      fr: 'Accordez-le et parcourez tout le manche, sans toucher aux réglages.',
      en: 'Tune it and play the whole neck, without adjusting anything.',
    },
  ],
  weakPoints: [
    {
      id: 'headstock-break',
      when: named(/\b(?:gibson|epiphone|les paul)\b/),
      text: {
        fr: "La tête inclinée des Gibson et des Epiphone casse facilement lors d'une chute.",
        en: 'The angled headstock on Gibsons and Epiphones breaks easily in a fall.',
      },
      why: {
        fr: 'Même bien recollée, la guitare perd une grande part de sa valeur.',
        en: 'Even well repaired, the guitar loses much of its value.',
      },
      check: {
        fr: 'Regardez derrière le sillet en lumière rasante : une ligne ou un vernis plus sombre cache un recollage.',
        en: 'Look behind the nut in raking light: a line or darker finish hides a repair.',
      },
      ask: {
        fr: 'La tête a-t-elle déjà été cassée ou recollée ?',
        en: 'Has the headstock ever been broken or reglued?',
      },
      answeredBy: /\b(?:cass(?:e|ure)|recoll|headstock|breaks?\b)/,
    },
    {
      id: 'parts-guitar',
      when: named(/\bfender\b/),
      unless: named(/\b(?:squier|acoustique|folk|acoustic)\b/),
      fromEuros: 400,
      text: {
        fr: "Le manche d'une Fender se dévisse : les assemblages de pièces et les faux logos sont courants.",
        en: "A Fender's neck unbolts, so mixed-parts guitars and false logos are common.",
      },
      why: {
        fr: 'Le numéro de série ne renseigne que sur la pièce qui le porte.',
        en: 'The serial number speaks only for the part that carries it.',
      },
      check: {
        fr: 'Comparez la couleur, le chevalet et les micros à la fiche que donne le numéro de série sur le site de Fender.',
        en: "Compare the colour, bridge and pickups with the record that the serial number brings up on Fender's site.",
      },
      ask: {
        fr: "Le manche, le corps et les micros sont-ils tous d'origine ?",
        en: 'Are the neck, body and pickups all original?',
      },
      answeredBy: /\b(?:d'origine|partscaster|all original|stock\b)/,
    },
  ],
  samples: [
    'Guitare électrique Fender Stratocaster Player',
    'Gibson Les Paul Standard',
    'Guitare folk Yamaha FG800',
    'Guitare classique Alhambra 4P',
  ],
};
