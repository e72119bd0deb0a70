import type { ProductType } from '../../types/productType.ts';
import { SEALED, UNUSED, named } from '../common/patterns.ts';

const SERIES = named(/\b(?:lot|integrale|collection|serie|tomes|volumes|coffret|set)\b/);

export const BOOK: ProductType = {
  id: 'book',
  category: 'other',
  handling: 'parcel',
  keyFacts: [
    {
      topic: 'accessories',
      fromEuros: 15,
      unless: SEALED,
      checkableOnSite: true,
      ask: {
        fr: "L'ensemble est-il complet, sans page, tome ni supplément manquant ?",
        en: 'Is it complete, with no missing page, volume or insert?',
      },
    },
    {
      topic: 'authenticity',
      when: /\b(?:edition originale|eo|dedicace|first edition|signed)\b/,
      fromEuros: 60,
      blocksFromEuros: 200,
      checkableOnSite: true,
      ask: {
        fr: "Qu'est-ce qui atteste l'édition originale ou la dédicace ?",
        en: 'What shows that it is a first edition or that the signature is real?',
      },
    },
  ],
  questions: [
    {
      id: 'ask-markings',
      unless: UNUSED,
      fr: "Y a-t-il des annotations, des pages jaunies ou des traces d'humidité ?",
      en: 'Are there any notes, yellowed pages or signs of damp?',
      answeredBy: /\b(?:annot|surlign|jauni|humid|rousseur|comme neu[fv]|parfait etat|notes|highlight|yellow|damp|foxing|like new)/,
    },
    {
      id: 'ask-edition',
      fr: "De quelle édition s'agit-il (année ou ISBN) ?",
      en: 'Which edition is it (year or ISBN)?',
      answeredBy: /\b(?:isbn|edition|97[89][\d-]{10}|(?:1[89]|20)\d\d\b)/,
    },
  ],
  onSite: [
    {
      id: 'edition',
      fr: "Lisez l'ISBN et la date d'impression : l'édition et la langue doivent être celles que vous cherchez.",
      en: 'Read the ISBN and the printing date: the edition and language must be the ones that you want.',
    },
    {
      id: 'pages',
      fr: "Feuilletez d'un bout à l'autre : ni page détachée ou manquante, ni annotation gênante.",
      en: 'Leaf through from end to end: no loose or missing pages, and no intrusive notes.',
    },
    {
      id: 'damp',
      fr: "Regardez la tranche et sentez le papier : pages gondolées et odeur de moisi signalent l'humidité.",
      en: 'Look at the page edges and smell the paper: cockled pages and a musty smell mean damp.',
    },
    {
      id: 'binding',
      fr: 'Ouvrez au milieu et aux pages de garde : le dos doit tenir, sans tampon de bibliothèque.',
      en: 'Open it in the middle and at the endpapers: the spine must hold, with no library stamp.',
    },
    {
      id: 'volumes',
      when: SERIES,
      topic: 'accessories',
      fr: "Alignez les tomes dans l'ordre : ni trou, ni doublon, ni édition dépareillée.",
      en: 'Line the volumes up in order: no gaps, duplicates or mismatched editions.',
    },
  ],
  proofs: [
    {
      id: 'proof-edges',
      fr: 'Pouvez-vous photographier le dos, la tranche et les coins ?',
      en: 'Could you photograph the spine, the page edges and the corners?',
    },
    {
      id: 'proof-imprint',
      fromEuros: 20,
      fr: "Pouvez-vous photographier la page qui porte l'édition et la date d'impression ?",
      en: 'Could you photograph the page showing the edition and printing date?',
    },
  ],
  onReceipt: [
    {
      id: 'receipt-edition',
      topic: 'accessories',
      fr: "Comparez l'édition et le nombre de volumes à l'annonce.",
      en: 'Compare the edition and the number of volumes with the ad.',
    },
    {
      id: 'receipt-pages',
      fr: "Parcourez les pages et regardez si les coins ont souffert ou pris l'eau en route.",
      en: 'Flick through the pages and see whether the corners were knocked or got wet on the way.',
    },
  ],
  weakPoints: [],
  samples: [
    'Lot de livres Harry Potter tomes 1 à 7',
    'Manga One Piece tomes 1 à 50',
    'BD Tintin édition originale',
    'Livre Pléiade Proust',
  ],
};
