import type { ProductType } from '../../types/productType.ts';
import { INVOICE, SAME_SERIAL, SERIAL_MATCH, SERIAL_PHOTO, WARRANTY } from '../common/goods.ts';
import { SEALED, UNUSED, named } from '../common/patterns.ts';

export const GRAPHICS_CARD: ProductType = {
  id: 'graphics-card',
  category: 'electronics',
  handling: 'parcel',
  keyFacts: [
    {
      topic: 'working_order',
      blocksFromEuros: 100,
      unless: SEALED,
      checkableOnSite: true,
      ask: {
        fr: "La carte tient-elle en jeu sans plantage ni artefact à l'écran ?",
        en: 'Does the card run games with no crashes or on-screen artefacts?',
      },
    },
    { ...INVOICE, blocksFromEuros: 500 },
    WARRANTY,
  ],
  questions: [
    {
      id: 'ask-mining',
      unless: UNUSED,
      fr: 'A-t-elle servi au minage, ou été démontée ?',
      en: 'Has it been used for mining, or taken apart?',
      answeredBy:
        /\b(?:min(?:age|ee?|er|ing|ed)\b|demont|(?:uniquement|que) (?:pour|du|en) (?:le )?(?:jeu|gaming)|gaming only|never opened)/,
    },
    {
      id: 'ask-temperature',
      unless: UNUSED,
      fr: 'Quelle température atteint-elle en pleine charge ?',
      en: 'How hot does it get under full load?',
      answeredBy: /\b(?:temperature|\d\d ?(?:°|degre)|(?:sur)?chauff|overheat)/,
    },
  ],
  onSite: [
    {
      id: 'identity',
      fr: 'Faites ouvrir GPU-Z : le modèle et la mémoire doivent être ceux de l\'annonce, sans mention "FAKE".',
      en: 'Have GPU-Z opened: the model and memory must match the ad, with no "FAKE" label.',
    },
    {
      id: 'load',
      topic: 'working_order',
      fr: 'Lancez FurMark ou un jeu dix minutes : ni points colorés, ni écran noir, et une température qui se stabilise.',
      en: 'Run FurMark or a game for ten minutes: no coloured specks or black screen, and a temperature that levels off.',
    },
    {
      id: 'fans',
      fr: 'Faites tourner chaque ventilateur du doigt, carte éteinte : il ne doit ni frotter ni osciller.',
      en: 'Spin each fan with a finger while the card is off: it must not rub or wobble.',
    },
    {
      id: 'board',
      fr: "Examinez le circuit et les contacts dorés : ni fissure près de l'ergot, ni zone brunie, ni vis abîmée.",
      en: 'Examine the board and gold contacts: no crack near the locking tab, browned area or chewed screw.',
    },
    SERIAL_MATCH,
  ],
  proofs: [
    {
      id: 'proof-benchmark',
      topic: 'working_order',
      unless: SEALED,
      fr: "Pouvez-vous filmer la carte pendant un test de charge, avec GPU-Z et la température à l'écran ?",
      en: 'Could you film the card during a stress test, with GPU-Z and the temperature on screen?',
    },
    SERIAL_PHOTO,
  ],
  onReceipt: [
    {
      id: 'receipt-load',
      topic: 'working_order',
      fr: 'Montez la carte le jour même, contrôlez son modèle dans GPU-Z et faites-la chauffer une demi-heure en jeu.',
      en: 'Fit the card the same day, confirm its model in GPU-Z and work it for half an hour in a game.',
    },
    SAME_SERIAL,
  ],
  weakPoints: [
    {
      id: 'power-connector',
      when: named(/\b(?:rtx ?)?[45]0[89]0\b/),
      text: {
        fr: "Le connecteur d'alimentation à 16 broches de ces cartes peut fondre.",
        en: 'The 16-pin power connector on these cards can melt.',
      },
      why: {
        fr: "Un connecteur qui a chauffé abîme la carte et présente un risque d'incendie.",
        en: 'A connector that has overheated damages the card and is a fire risk.',
      },
      check: {
        fr: "Éclairez l'intérieur du connecteur et de l'adaptateur : aucune broche brunie, aucun plastique déformé.",
        en: 'Shine a light into the connector and the adapter: no browned pin or warped plastic.',
      },
      ask: {
        fr: "Pouvez-vous m'envoyer un gros plan du connecteur d'alimentation ?",
        en: 'Could you send a close-up of the power connector?',
      },
      answeredBy: /\b(?:connecteur|connector|12vhpwr)/,
    },
    {
      id: 'memory-heat',
      when: named(/\b(?:rtx ?)?30[89]0(?: ?ti)?\b/),
      text: {
        fr: 'La mémoire des RTX 3080 et 3090 chauffe beaucoup, et ces cartes ont souvent miné.',
        en: 'RTX 3080 and 3090 memory runs very hot, and these cards were often used for mining.',
      },
      why: {
        fr: 'Une mémoire fatiguée provoque des artefacts et se répare mal.',
        en: 'Worn memory causes artefacts and is hard to repair.',
      },
      check: {
        fr: 'Surveillez "Memory Temperature" dans GPU-Z en charge : au-delà de 100 °C, les pads thermiques sont à revoir.',
        en: 'Watch "Memory Temperature" in GPU-Z under load: above 100 °C, the thermal pads need attention.',
      },
      ask: {
        fr: 'Quelle température la mémoire atteint-elle, et les pads ont-ils été changés ?',
        en: 'How hot does the memory get, and have the pads been replaced?',
      },
      answeredBy: /\b(?:pads?\b|junction|temperature (?:de la )?(?:memoire|vram)|(?:memory|vram) temp)/,
    },
  ],
  samples: ['RTX 3080 MSI Gaming X Trio', 'Carte graphique RTX 4070 Super', 'AMD Radeon RX 6700 XT', 'Nvidia GeForce GTX 1660 Super'],
};
