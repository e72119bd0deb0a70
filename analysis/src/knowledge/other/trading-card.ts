import type { ProductType } from '../../types/productType.ts';
import { INVOICE } from '../common/goods.ts';
import { SAME_ITEM } from '../common/luxury.ts';
import { SEALED, anyOf, named } from '../common/patterns.ts';

const GRADED = /\b(?:(?:psa|pca|cgc|bgs|ccc) ?\d{1,2}|gradee?s?|graded)\b/;

const UNOPENED = anyOf(SEALED, named(/\b(?:display|boosters?|etb|coffret)\b/));

export const TRADING_CARD: ProductType = {
  id: 'trading-card',
  category: 'other',
  handling: 'parcel',
  keyFacts: [
    {
      topic: 'authenticity',
      fromEuros: 20,
      blocksFromEuros: 100,
      checkableOnSite: true,
      ask: {
        fr: "S'agit-il de cartes officielles, et d'où viennent-elles ?",
        en: 'Are these official cards, and where did they come from?',
      },
    },
    { ...INVOICE, when: UNOPENED, blocksFromEuros: 300 },
  ],
  questions: [
    {
      id: 'ask-condition',
      unless: anyOf(GRADED, UNOPENED),
      fr: 'Y a-t-il des bords blanchis, des rayures ou une pliure ?',
      en: 'Is there any edge whitening, scratching or creasing?',
      answeredBy: /\b(?:blanch|rayure|pli(?:ure|ee?)?\b|near mint|nm\b|mint|played|whitening|scratch|creas)/,
    },
    {
      id: 'ask-edition',
      fr: "Quelles sont la langue et l'édition exactes ?",
      en: 'What are the exact language and edition?',
      answeredBy: /\b(?:fr\b|vf\b|francais|anglais|jap|edition|french|english|\d{1,3} ?\/ ?\d{2,3})/,
    },
  ],
  onSite: [
    {
      id: 'compare',
      topic: 'authenticity',
      unless: anyOf(GRADED, UNOPENED),
      fr: 'Posez la carte contre une carte officielle de la même époque : couleurs du dos, police et épaisseur doivent être identiques.',
      en: 'Put the card beside an official one of the same period: back colours, typeface and thickness must be identical.',
    },
    {
      id: 'surface',
      unless: UNOPENED,
      fr: 'Inclinez-la sous une lampe, des deux côtés : cherchez pliure, enfoncement, rayures et bords recolorés.',
      en: 'Tilt it under a lamp, on both sides: look for creases, dents, scratches and recoloured edges.',
    },
    {
      id: 'catalogue',
      fr: 'Retrouvez le produit dans un catalogue comme Cardmarket : numéro, langue et édition changent tout à sa cote.',
      en: 'Find the item in a catalogue such as Cardmarket: number, language and edition make all the difference to its value.',
    },
    {
      id: 'print',
      fr: 'Zoomez sur les petits textes et les logos : flou, fautes ou accents manquants trahissent une copie.',
      en: 'Zoom in on the small print and logos: blur, misspellings or missing accents give a copy away.',
    },
    {
      id: 'shop',
      fromEuros: 200,
      topic: 'authenticity',
      fr: 'Faites-la examiner dans une boutique spécialisée avant de payer.',
      en: 'Have a specialist shop look at it before you pay.',
    },
  ],
  proofs: [
    {
      id: 'proof-tilt',
      topic: 'authenticity',
      fr: 'Pouvez-vous filmer le recto et le verso sous une lumière, avec un papier daté ?',
      en: 'Could you film the front and back under a light, with a dated note?',
    },
    {
      id: 'proof-corners',
      fr: "Pouvez-vous m'envoyer un gros plan de chaque coin, sur fond sombre ?",
      en: 'Could you send a close-up of each corner, on a dark background?',
    },
  ],
  onReceipt: [
    SAME_ITEM,
    {
      id: 'receipt-magnify',
      topic: 'authenticity',
      fr: "Examinez l'impression à la loupe, sans ouvrir de boîtier ni de film scellé.",
      en: 'Examine the printing with a magnifier, without opening any slab or sealed wrap.',
    },
  ],
  weakPoints: [
    {
      id: 'fake-slabs',
      when: GRADED,
      unless: /\b(?:non gradee?s?|ungraded)\b/,
      text: {
        fr: 'Les boîtiers de gradation se contrefont, avec de vrais numéros de certificat.',
        en: 'Grading slabs get counterfeited, using real certificate numbers.',
      },
      why: {
        fr: "La note fait l'essentiel du prix.",
        en: 'The grade is most of the price.',
      },
      check: {
        fr: "Saisissez le numéro sur le site de l'organisme et comparez sa fiche à la carte ; les bords du boîtier ne doivent pas être blanchis.",
        en: "Enter the number on the grader's site and compare its record with the card; the slab's edges must not be frosted.",
      },
      ask: {
        fr: 'Quel est le numéro de certification du boîtier ?',
        en: "What is the slab's certification number?",
      },
      answeredBy: /\b\d{8,10}\b/,
    },
    {
      id: 'resealed',
      when: named(/\b(?:display|boosters?|etb)\b/),
      text: {
        fr: 'Des boosters et des boîtes sont ouverts, vidés de leurs cartes rares puis rescellés.',
        en: 'Packs and boxes get opened, stripped of their rare cards and resealed.',
      },
      why: {
        fr: "Une fois que vous l'avez ouvert, la fraude est presque impossible à prouver.",
        en: 'Once you have opened it, the fraud is almost impossible to prove.',
      },
      check: {
        fr: 'Regardez le film et les soudures : ni colle, ni pli brûlé, ni sertissage irrégulier.',
        en: 'Look at the wrap and seams: no glue, scorched fold or uneven crimp.',
      },
      ask: {
        fr: 'De quelle boutique vient le produit scellé ?',
        en: 'Which shop did the sealed product come from?',
      },
      answeredBy: /\b(?:achetee?s? (?:chez|en|a|sur)\b|facture|ticket|bought (?:at|from)|receipt)/,
    },
  ],
  samples: [
    'Carte Pokémon Dracaufeu 4/102',
    'Carte Pokémon Pikachu PSA 10',
    'Display Pokémon 36 boosters scellé',
    'Lot de cartes Magic the Gathering',
  ],
};
