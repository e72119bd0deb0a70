import type { ProductType } from '../../types/productType.ts';
import { RATING_PLATE_PHOTO } from '../common/appliance.ts';
import { BATTERY_LIFE } from '../common/device.ts';
import { ACCESSORIES, AGE, INVOICE } from '../common/goods.ts';
import { SEALED, UNUSED, anyOf, named } from '../common/patterns.ts';

const CORDLESS = anyOf(named(/\b(?:balai|v(?:6|7|8|1[0-5])|gen ?5|stick)\b/), /\b(?:sans fil|cordless|batterie|battery)\b/);

export const VACUUM_CLEANER: ProductType = {
  id: 'vacuum-cleaner',
  category: 'appliances',
  handling: 'parcel',
  keyFacts: [
    {
      topic: 'working_order',
      blocksFromEuros: 100,
      unless: SEALED,
      checkableOnSite: true,
      ask: {
        fr: "L'aspiration est-elle forte et régulière, sans coupure ?",
        en: 'Is the suction strong and steady, with no cutting out?',
      },
    },
    { ...BATTERY_LIFE, when: CORDLESS },
    { ...INVOICE, blocksFromEuros: 400 },
    ACCESSORIES,
  ],
  questions: [
    AGE,
    {
      id: 'ask-use',
      unless: UNUSED,
      fr: 'A-t-il aspiré du plâtre ou des gravats, et de quand date le filtre ?',
      en: 'Has it been used on plaster dust or rubble, and how old is the filter?',
      answeredBy: /\b(?:platre|travaux|gravats|filtres? (?:neuf|change|lave|propre|nettoye)|nettoye|plaster|(?:new|clean) filter)/,
    },
  ],
  onSite: [
    {
      id: 'suction',
      topic: 'working_order',
      fr: 'Aspirez une poignée de riz, puis bouchez le tube de la main : il doit coller fort, sans sifflement aigu.',
      en: 'Vacuum a handful of rice, then block the tube with your hand: it must grip hard, with no shrill whine.',
    },
    {
      id: 'battery',
      when: CORDLESS,
      topic: 'battery_health',
      fr: "Faites-le tourner cinq minutes à pleine puissance, batterie chargée : il ne doit pas s'arrêter.",
      en: 'Run it for five minutes at full power on a full battery: it must not stop.',
    },
    {
      id: 'lead',
      unless: CORDLESS,
      fr: "Déroulez tout le cordon et remuez-le en marche : aucune coupure, et l'enrouleur doit le reprendre.",
      en: 'Pull out the whole lead and wiggle it while running: no cut-outs, and the reel must take it back.',
    },
    {
      id: 'filter',
      fr: "Sortez le filtre et sentez l'air rejeté : poussière blanche de chantier ou odeur de brûlé annoncent un moteur usé.",
      en: 'Take out the filter and smell the exhaust: white building dust or a burnt smell means a worn motor.',
    },
    {
      id: 'tools',
      topic: 'accessories',
      fr: 'Emboîtez chaque brosse : les clips doivent tenir et les rouleaux tourner librement.',
      en: 'Fit each tool: the clips must hold and any rollers must turn freely.',
    },
  ],
  proofs: [
    {
      id: 'proof-running',
      topic: 'working_order',
      unless: SEALED,
      fr: 'Pouvez-vous le filmer une minute à pleine puissance, brosse en marche ?',
      en: 'Could you film it for a minute at full power, with the floor head working?',
    },
    RATING_PLATE_PHOTO,
  ],
  onReceipt: [
    {
      id: 'receipt-room',
      topic: 'working_order',
      fr: 'Aspirez une pièce entière avec chaque brosse, et cherchez une fêlure sur le bac et le tube.',
      en: 'Vacuum a whole room using each tool, and look for cracks in the bin and tube.',
    },
    {
      id: 'receipt-runtime',
      when: CORDLESS,
      topic: 'battery_health',
      fr: "Chronométrez l'autonomie après une charge complète et comparez-la à celle annoncée.",
      en: 'Time how long it runs after a full charge and compare that with what was advertised.',
    },
  ],
  weakPoints: [
    {
      id: 'dyson-battery',
      when: named(/\bv(?:6|7|8)\b/),
      unless: UNUSED,
      topic: 'battery_health',
      text: {
        fr: "La batterie des Dyson V6 à V8 s'épuise en quelques années.",
        en: 'The battery in a Dyson V6, V7 or V8 wears out within a few years.',
      },
      why: {
        fr: 'Elle est souvent remplacée par une copie, moins sûre et moins durable.',
        en: 'It is often replaced with a copy, which is less safe and shorter-lived.',
      },
      check: {
        fr: 'Passez en mode Max : un arrêt après quelques secondes ou un voyant rouge clignotant condamne la batterie.',
        en: 'Switch to Max: stopping after a few seconds, or a flashing red light, means that the battery is finished.',
      },
      ask: {
        fr: 'La batterie a-t-elle été changée, et est-ce une batterie Dyson ?',
        en: 'Has the battery been changed, and is it a Dyson one?',
      },
      answeredBy: /\b(?:batterie (?:dyson|neuve|changee|remplacee|d'origine)|(?:new|original|genuine) battery)/,
    },
    {
      id: 'dyson-trigger',
      when: named(/\bv1[01]\b/),
      unless: UNUSED,
      text: {
        fr: "La gâchette des Dyson V10 et V11 casse à l'intérieur de la poignée.",
        en: 'The trigger on the Dyson V10 and V11 snaps inside the handle.',
      },
      why: {
        fr: "La pièce est petite, mais il faut presque tout démonter pour l'atteindre.",
        en: 'The part is small, but nearly everything must come apart to reach it.',
      },
      check: {
        fr: 'Pressez la gâchette dix fois : elle doit cliquer, lancer le moteur sans forcer et revenir seule.',
        en: 'Pull the trigger ten times: it must click, start the motor without force and spring back.',
      },
      ask: {
        fr: "La gâchette répond-elle sans qu'il faille appuyer fort ?",
        en: 'Does the trigger respond without being squeezed hard?',
      },
      answeredBy: /\b(?:gachette|trigger)/,
    },
  ],
  samples: ['Dyson V11 Absolute', 'Aspirateur balai Rowenta X-Force', 'Aspirateur traîneau Miele C3', 'Aspirateur Dyson V8'],
};
