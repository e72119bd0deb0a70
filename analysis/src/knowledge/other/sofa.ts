import type { ProductType } from '../../types/productType.ts';
import { AGE, DIMENSIONS, INVOICE } from '../common/goods.ts';
import { ACCESS, BEDBUGS, FITS_AT_HOME, HOUSEHOLD, PESTS_ON_RECEIPT } from '../common/home.ts';
import { UNUSED, WEAR_STATED, anyOf, named } from '../common/patterns.ts';

export const SOFA: ProductType = {
  id: 'sofa',
  category: 'other',
  handling: 'bulky',
  keyFacts: [
    { ...DIMENSIONS, blocksFromEuros: 200 },
    { ...INVOICE, fromEuros: 500 },
    {
      topic: 'authenticity',
      when: named(/\b(?:togo|ligne roset|cassina|knoll|vitra|b&b|eames)\b/),
      blocksFromEuros: 800,
      checkableOnSite: false,
      ask: {
        fr: "Porte-t-il l'étiquette de l'éditeur, et d'où vient-il ?",
        en: "Does it carry the maker's label, and where did it come from?",
      },
    },
  ],
  questions: [
    {
      id: 'ask-condition',
      unless: UNUSED,
      fr: "L'assise est-elle affaissée, et y a-t-il des taches ou des accrocs ?",
      en: 'Does the seat sag, and are there any stains or tears?',
      answeredBy: anyOf(WEAR_STATED, /\b(?:affaiss|ferme\b|tache|accroc|dechir|sag|stain|tears?\b)/),
    },
    HOUSEHOLD,
    ACCESS,
    AGE,
  ],
  onSite: [
    BEDBUGS,
    {
      id: 'sit',
      fr: 'Asseyez-vous à chaque place, puis soulevez un angle : ni creux, ni grincement, ni structure qui se tord.',
      en: 'Sit in every seat, then lift one corner: no hollow, creak or twisting frame.',
    },
    {
      id: 'cover',
      fr: 'Retirez les plaids et retournez les coussins : cherchez taches, griffures, revêtement qui pèle et odeurs.',
      en: 'Remove any throws and turn the cushions: look for stains, claw marks, peeling and smells.',
    },
    {
      id: 'mechanism',
      when: /\b(?:convertible|clic.?clac|bz|rapido|relax|canape.lit|sofa.?bed|reclin\w+)\b/,
      topic: 'working_order',
      fr: 'Ouvrez et refermez deux fois le mécanisme : il ne doit pas forcer, et aucune latte ne doit être cassée.',
      en: 'Open and close the mechanism twice: it must not stick, and no slat should be broken.',
    },
    FITS_AT_HOME,
  ],
  proofs: [
    {
      id: 'proof-daylight',
      fr: "Pouvez-vous le photographier au jour, sans plaid, avec un gros plan de l'assise et des accoudoirs ?",
      en: 'Could you photograph it in daylight, with no throw, and take close-ups of the seat and arms?',
    },
    {
      id: 'proof-underside',
      fr: 'Pouvez-vous photographier le dessous, le dos et les coutures sous les coussins ?',
      en: 'Could you photograph the underside, the back and the seams under the cushions?',
    },
  ],
  onReceipt: [
    PESTS_ON_RECEIPT,
    {
      id: 'receipt-frame',
      fr: 'Essayez chaque place et regardez les pieds et les angles avant de signer le bon de livraison.',
      en: 'Try every seat and look at the feet and corners before signing the delivery note.',
    },
  ],
  weakPoints: [
    {
      id: 'togo-copies',
      when: named(/\btogo\b/),
      text: {
        fr: 'Le Togo est massivement copié, étiquette comprise.',
        en: 'The Togo is copied on a huge scale, label included.',
      },
      why: {
        fr: 'Une copie, ou un modèle regarni hors de la marque, vaut bien moins.',
        en: 'A copy, or one reupholstered outside the brand, is worth far less.',
      },
      check: {
        fr: "Comparez les cotes, les plis, les boutons et la toile du dessous à ceux d'un Togo vu en magasin.",
        en: 'Compare the dimensions, folds, buttons and base fabric with a Togo seen in a shop.',
      },
      ask: {
        fr: 'La housse et les mousses sont-elles celles de Ligne Roset ?',
        en: "Are the cover and foam Ligne Roset's own?",
      },
      answeredBy: /\b(?:(?:housses?|mousses?|tissu|cuir) d'origine|retapiss|regarni|reupholster|original (?:cover|fabric|foam))/,
    },
    {
      id: 'faux-leather',
      when: /\b(?:simili\w*|skai|cuir (?:pu|synthetique|reconstitue)|(?:faux|bonded) leather)\b/,
      unless: UNUSED,
      text: {
        fr: 'Le similicuir finit par craqueler puis peler.',
        en: 'Faux leather eventually cracks, then peels.',
      },
      why: {
        fr: "Une fois commencé, cela s'étend vite et ne se répare pas.",
        en: 'Once it starts, it spreads quickly and cannot be repaired.',
      },
      check: {
        fr: "Frottez du pouce l'assise et l'appui-tête : la surface ne doit ni coller ni s'effriter.",
        en: 'Rub the seat and headrest with your thumb: the surface must not be tacky or flake.',
      },
      ask: {
        fr: 'Le revêtement commence-t-il à craqueler quelque part ?',
        en: 'Is the covering starting to crack anywhere?',
      },
      answeredBy: /\b(?:craquel|pele|ecaill|effrit|crack|peel)/,
    },
  ],
  samples: ["Canapé d'angle convertible gris", 'Canapé 3 places en cuir Roche Bobois', 'Canapé Togo Ligne Roset', 'IKEA Kivik sofa'],
};
