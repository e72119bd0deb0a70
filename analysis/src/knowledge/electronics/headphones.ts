import type { ProductType } from '../../types/productType.ts';
import { LEFT_AND_RIGHT } from '../common/audio.ts';
import { BATTERY_LIFE, BATTERY_ON_RECEIPT } from '../common/device.ts';
import { AGE, DATED_PHOTO, INVOICE, SAME_SERIAL } from '../common/goods.ts';
import { SEALED, UNUSED, anyOf, named } from '../common/patterns.ts';
import { APPLE_ACCOUNT } from '../common/phone.ts';

const WIRED = named(/\b(?:filaire|wired|hd ?[5-8]\d\ds?|dt ?\d{3,4}|ath-?m\d0x)\b/);

export const HEADPHONES: ProductType = {
  id: 'headphones',
  category: 'electronics',
  handling: 'parcel',
  keyFacts: [
    {
      topic: 'working_order',
      blocksFromEuros: 100,
      unless: SEALED,
      checkableOnSite: true,
      ask: {
        fr: 'Le son est-il parfait des deux côtés, sans grésillement ni coupure ?',
        en: 'Is the sound perfect on both sides, with no crackle or dropouts?',
      },
    },
    { ...INVOICE, blocksFromEuros: 300 },
    { ...BATTERY_LIFE, unless: anyOf(WIRED, SEALED) },
    { ...APPLE_ACCOUNT, when: named(/\bair ?pods\b/) },
  ],
  questions: [
    {
      id: 'ask-pads',
      unless: UNUSED,
      fr: "Dans quel état sont les coussinets et l'arceau ?",
      en: 'What condition are the ear pads and headband in?',
      answeredBy: /\b(?:coussinet|mousse|arceau|comme neuf|pads?\b|cushion|headband|like new)/,
    },
    AGE,
  ],
  onSite: [
    LEFT_AND_RIGHT,
    {
      id: 'noise-cancelling',
      when: /\b(?:anc|reduction de bruit|noise.cancell?ing|\w*xm[2-6]|quiet ?comfort|qc ?\d*|air ?pods)\b/,
      fr: "Activez la réduction de bruit sans musique et tournez la tête : ni sifflement, ni souffle d'un seul côté.",
      en: 'Turn on noise cancelling with no music and move your head: no whistle or one-sided hiss.',
    },
    {
      id: 'headband',
      fr: "Dépliez l'arceau et faites pivoter les écouteurs : cherchez une fêlure ou de la colle aux articulations.",
      en: 'Extend the headband and swivel the cups: look for cracks or glue at the joints.',
    },
    {
      id: 'app',
      unless: WIRED,
      fromEuros: 60,
      fr: "Ajoutez le casque dans l'application ou les réglages de la marque : une copie y est rarement reconnue.",
      en: "Add the headphones in the brand's app or settings: a copy is seldom recognised there.",
    },
    {
      id: 'cable',
      when: WIRED,
      fr: "Remuez le câble près de chaque fiche pendant l'écoute : le son ne doit pas craquer.",
      en: 'Wiggle the cable near each plug while listening: the sound must not crackle.',
    },
    {
      id: 'pads',
      fr: "Pincez les coussinets : s'ils pèlent ou restent écrasés, ils sont à remplacer.",
      en: 'Pinch the ear pads: if they flake or stay flat, they need replacing.',
    },
  ],
  proofs: [
    {
      id: 'proof-joints',
      unless: SEALED,
      fr: 'Pouvez-vous photographier de près les coussinets, les articulations et le numéro de série ?',
      en: 'Could you take close-ups of the ear pads, the joints and the serial number?',
    },
    DATED_PHOTO,
  ],
  onReceipt: [
    {
      id: 'receipt-listen',
      topic: 'working_order',
      fr: 'Écoutez un morceau que vous connaissez bien, dans chaque mode, et essayez toutes les commandes.',
      en: 'Listen to a track that you know well, in every mode, and try all the controls.',
    },
    { ...BATTERY_ON_RECEIPT, unless: WIRED },
    SAME_SERIAL,
  ],
  weakPoints: [
    {
      id: 'swivel-hinge',
      when: named(/\b(?:wh-? ?)?(?:1000 ?)?xm5\b/),
      unless: UNUSED,
      text: {
        fr: 'Le pivot des écouteurs du Sony XM5 casse facilement.',
        en: 'The ear cup swivel on the Sony XM5 breaks easily.',
      },
      why: {
        fr: 'Une fois fendu, il ne se recolle pas durablement.',
        en: 'Once cracked, it cannot be glued for long.',
      },
      check: {
        fr: 'Tournez chaque écouteur : il doit revenir en place, sans pendre ni montrer de fente au pivot.',
        en: 'Twist each cup: it must settle back, without dangling or showing a split at the swivel.',
      },
      ask: {
        fr: 'Les pivots sont-ils intacts, jamais recollés ?',
        en: 'Are the swivels intact, and never glued?',
      },
      answeredBy: /\b(?:pivot|charniere|hinge|swivel)/,
    },
    {
      id: 'anc-whistle',
      when: named(/\b(?:wh-? ?)?(?:1000 ?)?xm[34]\b/),
      unless: UNUSED,
      text: {
        fr: 'Les micros de réduction de bruit de ce Sony peuvent se mettre à siffler.',
        en: 'The noise-cancelling microphones on this Sony can start to squeal.',
      },
      why: {
        fr: "Le sifflement, très fort, revient avec l'humidité.",
        en: 'The squeal is very loud and comes back with moisture.',
      },
      check: {
        fr: 'Couvrez chaque écouteur de la main, réduction de bruit activée, casque autour du cou : aucun larsen.',
        en: 'Cup each side with your hand, noise cancelling on and headphones round your neck: no feedback.',
      },
      ask: {
        fr: 'Le casque a-t-il déjà sifflé avec la réduction de bruit ?',
        en: 'Have they ever squealed with noise cancelling on?',
      },
      answeredBy: /\b(?:siffl|larsen|squeal|whistl|feedback)/,
    },
    {
      id: 'condensation',
      when: named(/\bair ?pods? max\b/),
      unless: UNUSED,
      text: {
        fr: 'De la condensation se forme dans les AirPods Max, et certains ne se connectent plus.',
        en: 'Condensation forms inside AirPods Max, and some stop connecting.',
      },
      why: {
        fr: "La panne commence par des déconnexions qu'une réinitialisation masque un moment.",
        en: 'The fault starts with dropouts, which a reset hides for a while.',
      },
      check: {
        fr: "Retirez les coussinets aimantés pour chercher de l'oxydation, puis pivotez les écouteurs en musique.",
        en: 'Pull off the magnetic cushions to look for corrosion, then swivel the cups while music plays.',
      },
      ask: {
        fr: "Faut-il parfois le réinitialiser pour qu'il se connecte ?",
        en: 'Do they ever need a reset before they connect?',
      },
      answeredBy: /\b(?:condensation|deconne|connexion|disconnect|connection)/,
    },
  ],
  samples: ['Casque Sony WH-1000XM5', 'Bose QuietComfort 45 casque', 'AirPods Max gris sidéral', 'Casque Sennheiser HD 600'],
};
