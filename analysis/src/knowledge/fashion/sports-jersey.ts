import type { ProductType } from '../../types/productType.ts';
import { FLAT_MEASUREMENTS, MEASURE_ON_RECEIPT } from '../common/garment.ts';
import { INVOICE } from '../common/goods.ts';
import { UNUSED, named } from '../common/patterns.ts';

export const SPORTS_JERSEY: ProductType = {
  id: 'sports-jersey',
  category: 'fashion',
  handling: 'parcel',
  keyFacts: [
    {
      topic: 'authenticity',
      fromEuros: 20,
      blocksFromEuros: 80,
      checkableOnSite: true,
      ask: {
        fr: 'Est-ce un maillot officiel, et dans quelle boutique a-t-il été acheté ?',
        en: 'Is it an official shirt, and which shop did it come from?',
      },
    },
    FLAT_MEASUREMENTS,
    { ...INVOICE, fromEuros: 60 },
  ],
  questions: [
    {
      id: 'ask-print',
      unless: UNUSED,
      fr: 'Le flocage et les sponsors sont-ils intacts, sans craquelure ni décollement ?',
      en: 'Are the printing and sponsors intact, with no cracking or peeling?',
      answeredBy: /\b(?:craquel|decoll|(?:flocage|sponsors?) (?:officiel|intact|parfait|impec)|comme neuf|crack|peel|like new)/,
    },
    {
      id: 'ask-version',
      fr: 'Est-ce la version supporter ou la version joueur, en taille adulte ou enfant ?',
      en: "Is it the fan or the player version, in an adult's or a child's size?",
      answeredBy: /\b(?:supporter|joueur|stadium|player|fan\b|adulte?|enfant|\d+ ans|kids?\b|youth)/,
    },
  ],
  onSite: [
    {
      id: 'product-code',
      topic: 'authenticity',
      fr: 'Cherchez sur Internet le code de la petite étiquette intérieure : il doit renvoyer à ce maillot, pas à un autre club.',
      en: "Search online for the code on the small inside label: it must bring up this shirt, not another club's.",
    },
    {
      id: 'inside',
      fr: "Retournez le maillot : fils qui relient les broderies et chiffres au stylo sur l'étiquette trahissent une copie.",
      en: 'Turn the shirt inside out: threads linking the embroidery and pen marks on the label give a copy away.',
    },
    {
      id: 'print',
      fr: 'Étirez très légèrement le flocage et les sponsors : ils ne doivent ni se fendre ni se soulever.',
      en: 'Stretch the printing and sponsors very slightly: they must not split or lift.',
    },
    {
      id: 'fit',
      topic: 'measurements',
      fr: 'Essayez-le et cherchez les fils tirés : une version joueur taille nettement plus près du corps.',
      en: 'Try it on and look for pulled threads: a player version is a much closer fit.',
    },
  ],
  proofs: [
    {
      id: 'proof-product-code',
      topic: 'authenticity',
      fr: 'Pouvez-vous photographier la petite étiquette intérieure qui porte le code produit ?',
      en: 'Could you photograph the small inside label with the product code?',
    },
    {
      id: 'proof-crest',
      fr: "Pouvez-vous m'envoyer un gros plan de l'écusson, à l'endroit et à l'envers ?",
      en: 'Could you send a close-up of the crest, from outside and inside?',
    },
  ],
  onReceipt: [
    {
      id: 'receipt-product-code',
      topic: 'authenticity',
      fr: 'Tapez le code produit du maillot reçu dans un moteur de recherche : club et saison doivent correspondre.',
      en: 'Type the product code of the shirt that arrived into a search engine: the club and season must match.',
    },
    MEASURE_ON_RECEIPT,
  ],
  weakPoints: [
    {
      id: 'autograph',
      when: named(/\b(?:signe|dedicace|signed|autograph\w*|match worn)\b/),
      text: {
        fr: 'Une signature ou un "porté en match" ne se vérifie pas à l\'œil.',
        en: 'A signature or a "match worn" claim cannot be verified by eye.',
      },
      why: {
        fr: "Tout le supplément de prix repose sur la provenance, et un certificat s'imprime facilement.",
        en: 'The whole premium rests on provenance, and a certificate is easy to print.',
      },
      check: {
        fr: "Vérifiez le numéro du certificat directement auprès du club ou de l'organisme qui l'a émis.",
        en: "Check the certificate's number directly with the club or body that issued it.",
      },
      ask: {
        fr: 'Avez-vous une preuve de provenance, comme une photo de la dédicace ou un certificat du club ?',
        en: 'Do you have proof of provenance, such as a photo of the signing or a club certificate?',
      },
      answeredBy: /\b(?:certificat|coa\b|preuve|proof)/,
    },
  ],
  samples: [
    'Maillot PSG domicile 2023 taille M',
    'Maillot de foot OM 1993',
    'Maillot équipe de France Mbappé',
    'Real Madrid football shirt L',
  ],
};
