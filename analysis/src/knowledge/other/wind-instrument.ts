import type { ProductType } from '../../types/productType.ts';
import { AGE, INVOICE } from '../common/goods.ts';
import { UNUSED, anyOf, named } from '../common/patterns.ts';

const BRASS = named(/\b(?:trompette|trombone|cornet|bugle|tuba|cor|euphonium|saxhorn|trumpet|horn)\b/);

export const WIND_INSTRUMENT: ProductType = {
  id: 'wind-instrument',
  category: 'other',
  handling: 'parcel',
  keyFacts: [
    {
      topic: 'working_order',
      blocksFromEuros: 250,
      unless: UNUSED,
      checkableOnSite: true,
      ask: {
        fr: "L'instrument est-il jouable en l'état, sur toute sa tessiture ?",
        en: 'Is the instrument playable as it is, over its whole range?',
      },
    },
    {
      topic: 'service_history',
      fromEuros: 200,
      unless: UNUSED,
      checkableOnSite: false,
      ask: {
        fr: 'De quand date la dernière révision en atelier ?',
        en: 'When was it last serviced by a repairer?',
      },
    },
    {
      topic: 'accessories',
      checkableOnSite: true,
      ask: {
        fr: "L'étui et le bec ou l'embouchure sont-ils fournis ?",
        en: 'Are the case and mouthpiece included?',
      },
    },
    { ...INVOICE, fromEuros: 400, blocksFromEuros: 1500 },
  ],
  questions: [
    {
      id: 'ask-pads',
      unless: anyOf(BRASS, UNUSED),
      fr: 'De quand datent les tampons et les lièges ?',
      en: 'How old are the pads and corks?',
      answeredBy: /\b(?:(?:re)?tampon|liege|(?:re)?pad|cork)/,
    },
    {
      id: 'ask-damage',
      unless: UNUSED,
      fr: 'A-t-il des bosses, des fentes ou des soudures refaites ?',
      en: 'Does it have any dents, cracks or resoldered joints?',
      answeredBy: /\b(?:bosse|fente|fissur|soudure|chocs?\b|pocs?\b|dents?\b|crack|solder)/,
    },
    AGE,
  ],
  onSite: [
    {
      id: 'play',
      topic: 'working_order',
      fr: 'Jouez une gamme chromatique tout doucement, ou venez avec un musicien : un grave qui ne sort pas signale une fuite.',
      en: 'Play a chromatic scale very softly, or bring a player: a low note that will not speak means a leak.',
    },
    {
      id: 'pads',
      unless: BRASS,
      fr: 'Regardez sous les clés : les tampons doivent être souples et entiers, et chaque clé remonter sans jeu.',
      en: 'Look under the keys: the pads must be supple and whole, and each key must spring back with no play.',
    },
    {
      id: 'valves',
      when: BRASS,
      fr: 'Actionnez les pistons et tirez chaque coulisse : rien ne doit accrocher ni rester grippé.',
      en: 'Work any valves and pull each slide: nothing should drag or be seized.',
    },
    {
      id: 'body',
      fr: 'Suivez le corps à la lumière : ni bosse, ni fente, ni soudure refaite, ni piqûres de corrosion.',
      en: 'Follow the body under a light: no dents, cracks, fresh solder or corrosion spots.',
    },
    {
      id: 'serial',
      topic: 'serial_number',
      fr: "Relevez le numéro de série et vérifiez dans les tables du fabricant qu'il correspond au modèle et à l'âge annoncés.",
      en: "Note the serial number and check in the maker's tables that it fits the advertised model and age.",
    },
  ],
  proofs: [
    {
      id: 'proof-scale',
      topic: 'working_order',
      fr: "Pouvez-vous filmer une gamme jouée jusqu'à la note la plus grave ?",
      en: 'Could you film a scale played down to the lowest note?',
    },
    {
      id: 'proof-engraving',
      topic: 'serial_number',
      fr: 'Pouvez-vous photographier la gravure, le numéro de série et la mécanique de près ?',
      en: 'Could you take close-ups of the engraving, the serial number and the mechanism?',
    },
  ],
  onReceipt: [
    {
      id: 'receipt-mechanism',
      fr: "Assemblez l'instrument sans forcer et cherchez une pièce faussée pendant le transport.",
      en: 'Assemble the instrument without forcing it and look for any part bent in transit.',
    },
    {
      id: 'receipt-play',
      topic: 'working_order',
      fr: 'Jouez-le sur toute sa tessiture avec un accordeur, ou faites-le essayer par un professeur le jour même.',
      en: 'Play its whole range with a tuner, or have a teacher try it the same day.',
    },
  ],
  weakPoints: [
    {
      id: 'cracked-wood',
      when: named(/\b(?:clarinette|hautbois|clarinet|oboe)\b/),
      unless: /\b(?:resine|abs|plastique|resin|plastic|green ?line|ycl-? ?2\d\d|b1[02]|prodige)\b/,
      text: {
        fr: "Le bois d'une clarinette ou d'un hautbois peut se fendre, surtout en haut du corps.",
        en: 'The wood of a clarinet or oboe can crack, above all in the upper joint.',
      },
      why: {
        fr: "Une fente fait fuir l'instrument et réduit sa valeur, même réparée.",
        en: 'A crack makes the instrument leak and lowers its value, even once repaired.',
      },
      check: {
        fr: "Éclairez le corps du haut entre les trous de trille : une fente suit le fil du bois et accroche l'ongle.",
        en: 'Light the upper joint between the trill holes: a crack follows the grain and catches a fingernail.',
      },
      ask: {
        fr: 'Le bois a-t-il déjà été fendu ou réparé ?',
        en: 'Has the wood ever cracked or been repaired?',
      },
      answeredBy: /\b(?:fente|fendu|fissur|crack)/,
    },
  ],
  samples: [
    'Saxophone alto Yamaha YAS-280',
    'Clarinette Buffet Crampon E13',
    'Trompette Bach Stradivarius',
    'Flûte traversière Yamaha YFL-212',
  ],
};
