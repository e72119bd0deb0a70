import type { ProductType } from '../../types/productType.ts';
import { DATED_PHOTO, INVOICE } from '../common/goods.ts';
import { SEALED, UNUSED, anyOf, named } from '../common/patterns.ts';

export const BUILDING_SET: ProductType = {
  id: 'building-set',
  category: 'other',
  handling: 'parcel',
  keyFacts: [
    {
      topic: 'accessories',
      unless: anyOf(UNUSED, named(/\b(?:vrac|kg|bulk)\b/)),
      checkableOnSite: true,
      ask: {
        fr: "L'ensemble est-il complet, avec toutes ses figurines et sa notice ?",
        en: 'Is it complete, with all its figures and the instructions?',
      },
    },
    {
      topic: 'authenticity',
      fromEuros: 60,
      unless: SEALED,
      checkableOnSite: true,
      ask: {
        fr: 'Toutes les pièces sont-elles de la marque, sans briques compatibles ?',
        en: "Are all the pieces the brand's own, with no compatible bricks?",
      },
    },
    { ...INVOICE, fromEuros: 200, blocksFromEuros: 500 },
  ],
  questions: [
    {
      id: 'ask-storage',
      unless: UNUSED,
      fr: 'A-t-il été exposé au soleil, à la fumée, ou collé ?',
      en: 'Has it been exposed to sunlight or smoke, or been glued?',
      answeredBy: /\b(?:soleil|fume|colle\b|jauni|vitrine|poussiere|sun|smok|glue|yellow|cabinet)/,
    },
    {
      id: 'ask-box',
      unless: SEALED,
      fr: "La boîte d'origine est-elle fournie, et dans quel état ?",
      en: 'Is the original box included, and in what condition?',
      answeredBy: /\b(?:boite|carton|box)/,
    },
  ],
  onSite: [
    {
      id: 'seals',
      when: UNUSED,
      fr: 'Examinez les scellés et les rabats : un double adhésif ou de la colle signale une boîte ouverte puis refermée.',
      en: 'Examine the seals and flaps: doubled tape or glue means a box that was opened and resealed.',
    },
    {
      id: 'figures',
      topic: 'accessories',
      unless: SEALED,
      fr: "Pointez les figurines et les grandes pièces d'après l'inventaire de la notice : elles font une bonne part de la valeur.",
      en: 'Tick off the figures and large pieces against the inventory in the instructions: they are much of the value.',
    },
    {
      id: 'logo',
      topic: 'authenticity',
      unless: SEALED,
      fr: 'Prenez dix pièces au hasard : chacune doit porter le logo moulé de la marque.',
      en: "Pick ten pieces at random: each must carry the brand's moulded logo.",
    },
    {
      id: 'colour',
      unless: SEALED,
      fr: 'Regardez les pièces claires et les autocollants au jour : ni jaunissement, ni fente, ni colle.',
      en: 'Look at the pale pieces and stickers in daylight: no yellowing, splits or glue.',
    },
    {
      id: 'weight',
      fr: "Pesez l'ensemble et comparez au poids annoncé ou à celui d'un catalogue comme BrickLink.",
      en: 'Weigh the lot and compare it with the advertised weight or a catalogue such as BrickLink.',
    },
    {
      id: 'number',
      unless: named(/\b(?:vrac|kg|bulk)\b/),
      fr: "Cherchez le numéro du set sur Internet : le modèle et l'édition doivent être ceux de l'annonce.",
      en: 'Look up the set number online: the model and edition must be as advertised.',
    },
  ],
  proofs: [
    {
      id: 'proof-figures',
      topic: 'accessories',
      unless: SEALED,
      fr: 'Pouvez-vous photographier toutes les figurines alignées, à côté de la notice ?',
      en: 'Could you photograph all the figures lined up, next to the instructions?',
    },
    DATED_PHOTO,
    {
      id: 'proof-seals',
      when: UNUSED,
      fr: 'Pouvez-vous photographier les scellés et les angles de la boîte ?',
      en: 'Could you photograph the seals and the corners of the box?',
    },
  ],
  onReceipt: [
    {
      id: 'receipt-weigh',
      fr: "Pesez le contenu dès l'ouverture : vous n'aurez pas le temps de tout monter avant de valider.",
      en: 'Weigh the contents as soon as you open the parcel: there will be no time to build it all before confirming.',
    },
    {
      id: 'receipt-compare',
      topic: 'accessories',
      fr: 'Comparez les figurines, la notice ou les scellés aux photos du vendeur.',
      en: "Compare the figures, instructions or seals with the seller's photos.",
    },
  ],
  weakPoints: [],
  samples: [
    'Lego Star Wars 75192 Faucon Millenium',
    'Lego Technic 42115 Lamborghini',
    'LEGO Harry Potter château de Poudlard',
    'Lot Lego en vrac 5 kg',
  ],
};
