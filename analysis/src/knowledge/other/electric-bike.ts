import type { ProductType } from '../../types/productType.ts';
import { CYCLE_INVOICE, FRAME, FRAME_ON_RECEIPT, FRAME_PHOTOS, FRAME_SIZE, MARKING, THEFT_REGISTER } from '../common/cycle.ts';
import { UNUSED, named } from '../common/patterns.ts';

export const ELECTRIC_BIKE: ProductType = {
  id: 'electric-bike',
  category: 'other',
  handling: 'bulky',
  keyFacts: [
    {
      topic: 'battery_health',
      blocksFromEuros: 500,
      unless: UNUSED,
      checkableOnSite: false,
      ask: {
        fr: "Quelle autonomie la batterie offre-t-elle aujourd'hui, et avez-vous un diagnostic ?",
        en: 'What range does the battery now give, and do you have a diagnostic report?',
      },
    },
    { ...CYCLE_INVOICE, blocksFromEuros: 700, checkableOnSite: false },
    {
      topic: 'working_order',
      checkableOnSite: true,
      ask: {
        fr: "L'assistance fonctionne-t-elle dans tous les modes, sans coupure ni code d'erreur ?",
        en: 'Does the assistance work in every mode, with no cut-outs or error codes?',
      },
    },
    {
      topic: 'accessories',
      checkableOnSite: true,
      ask: {
        fr: "Le chargeur d'origine et les clés de la batterie sont-ils fournis ?",
        en: 'Are the original charger and the battery keys included?',
      },
    },
  ],
  questions: [
    {
      id: 'ask-distance',
      unless: UNUSED,
      fr: 'Combien de kilomètres le compteur affiche-t-il ?',
      en: 'How many kilometres does the display show?',
      answeredBy: /\b(?:\d+ ?(?:kms?|miles)\b|kilomet|mileage)/,
    },
    MARKING,
    FRAME_SIZE,
    {
      id: 'ask-derestricted',
      fr: 'Le vélo a-t-il déjà été débridé ?',
      en: 'Has the bike ever been derestricted?',
      answeredBy: /\b(?:(?:de)?brid|25 ?km|derestrict|dongle)/,
    },
  ],
  onSite: [
    {
      id: 'ride',
      topic: 'working_order',
      fr: "Montez une côte en assistance maximale : ni coupure, ni craquement, ni jauge qui s'effondre.",
      en: 'Climb a hill on full assistance: no cut-out, cracking noise or collapsing gauge.',
    },
    {
      id: 'battery',
      topic: 'battery_health',
      fr: 'Déverrouillez la batterie avec sa clé et mettez-la en charge : sans clé ni chargeur, pensez à un vol.',
      en: 'Unlock the battery with its key and put it on charge: with no key and no charger, suspect a theft.',
    },
    THEFT_REGISTER,
    {
      id: 'battery-case',
      fr: "Examinez le boîtier et les contacts de la batterie : fendue, gonflée ou oxydée, elle présente un risque d'incendie.",
      en: "Examine the battery's case and contacts: cracked, swollen or corroded, it is a fire risk.",
    },
    FRAME,
    {
      id: 'brakes',
      unless: /\bspeed ?(?:bike|pedelec|elec)\b/,
      fr: "Freinez fort de chaque main, puis vérifiez que l'assistance se coupe à 25 km/h.",
      en: 'Brake hard with each hand, then make sure that the assistance stops at 25 km/h.',
    },
  ],
  proofs: [
    {
      id: 'proof-display',
      topic: 'battery_health',
      fr: "Pouvez-vous photographier l'écran batterie pleine, avec le kilométrage total et l'autonomie ?",
      en: 'Could you photograph the display on a full battery, showing total distance and range?',
    },
    FRAME_PHOTOS,
  ],
  onReceipt: [
    FRAME_ON_RECEIPT,
    {
      id: 'receipt-battery',
      topic: 'battery_health',
      fr: 'Inspectez la batterie, chargez-la sous surveillance, puis roulez dix kilomètres en suivant la jauge.',
      en: 'Inspect the battery, charge it while you watch, then ride ten kilometres with an eye on the gauge.',
    },
  ],
  weakPoints: [
    {
      id: 'vanmoof-parts',
      when: named(/\bvan ?moof\b/),
      text: {
        fr: "Les VanMoof utilisent des pièces propres à la marque, qui a fait faillite en 2023 avant d'être reprise.",
        en: 'VanMoofs use parts unique to the brand, which went bankrupt in 2023 before being taken over.',
      },
      why: {
        fr: "Leur boîte de vitesses électronique est fragile, et peu d'ateliers la réparent.",
        en: 'Their electronic gear shifter is fragile, and few workshops repair it.',
      },
      check: {
        fr: "Passez tous les rapports sans code d'erreur, puis faites transférer le vélo sur votre compte dans l'application.",
        en: 'Go through every gear with no error code, then have the bike transferred to your account in the app.',
      },
      ask: {
        fr: "A-t-il déjà affiché un code d'erreur, et l'e-shifter a-t-il été changé ?",
        en: 'Has it ever shown an error code, and has the e-shifter been replaced?',
      },
      answeredBy: /\b(?:shifter|err(?:eur|or))/,
    },
    {
      id: 'babboe-recall',
      when: named(/\bbabboe\b/),
      text: {
        fr: 'Plusieurs vélos cargo Babboe ont été rappelés pour des ruptures de cadre.',
        en: 'Several Babboe cargo bikes were recalled over frames that break.',
      },
      why: {
        fr: 'Un modèle rappelé ne doit pas rouler, encore moins avec des enfants.',
        en: 'A recalled model must not be ridden, least of all with children.',
      },
      check: {
        fr: 'Saisissez le numéro du cadre sur la page de rappel de Babboe avant tout essai.',
        en: "Enter the frame number on Babboe's recall page before any test ride.",
      },
      ask: {
        fr: 'Ce vélo a-t-il été inspecté ou remplacé lors du rappel Babboe ?',
        en: 'Was this bike inspected or replaced in the Babboe recall?',
      },
      answeredBy: /\b(?:rappel|recall)/,
    },
    {
      id: 'brose-belt',
      when: /\b(?:brose|turbo (?:levo|kenevo))\b/,
      unless: named(/\bsl\b/),
      years: [2018, 2021],
      text: {
        fr: 'La courroie interne de certains moteurs Brose casse prématurément.',
        en: 'The internal belt in some Brose motors breaks early.',
      },
      why: {
        fr: 'Le moteur est alors souvent échangé en entier.',
        en: 'The whole motor is then often exchanged.',
      },
      check: {
        fr: 'Démarrez en côte au mode le plus fort : ni craquement, ni moteur qui tourne dans le vide.',
        en: 'Pull away uphill in the strongest mode: no crunch, and no motor spinning freely.',
      },
      ask: {
        fr: 'Le moteur a-t-il déjà été remplacé ?',
        en: 'Has the motor ever been replaced?',
      },
      answeredBy: /\b(?:moteur (?:neuf|change|remplace|d'origine)|(?:new|original) motor|motor replaced)/,
    },
    {
      id: 'over-powered',
      when: /\b(?:500|750|1000|1500|2000) ?w(?:atts?)?\b/,
      unless: /\b(?:250 ?w|bosch|shimano steps|yamaha|batterie (?:de )?(?:500|750) ?w)\b/,
      text: {
        fr: "Au-delà de 250 W ou de 25 km/h d'assistance, un vélo électrique devient un cyclomoteur.",
        en: 'Above 250 W or 25 km/h of assistance, an electric bike counts as a moped.',
      },
      why: {
        fr: 'Sans homologation, immatriculation et assurance, il est interdit sur la voie publique.',
        en: 'Without type approval, registration and insurance, it is banned from public roads.',
      },
      check: {
        fr: "Lisez l'étiquette du cadre : elle doit mentionner EN 15194, 250 W et 25 km/h.",
        en: 'Read the label on the frame: it must say EN 15194, 250 W and 25 km/h.',
      },
      ask: {
        fr: 'Est-il homologué pour la route, et avez-vous son certificat de conformité ?',
        en: 'Is it approved for the road, and do you have its certificate of conformity?',
      },
      answeredBy: /\b(?:homologu|15194|conformite|road legal)/,
    },
  ],
  samples: ['Vélo électrique Moustache Samedi 28', 'VTT électrique Cube Reaction Hybrid', 'VanMoof S3', 'VAE Decathlon Elops 920E'],
};
