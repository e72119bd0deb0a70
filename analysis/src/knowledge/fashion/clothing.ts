import type { ProductType } from '../../types/productType.ts';
import { FABRIC_FLAWS, FLAT_MEASUREMENTS, GENUINE, LABEL_PHOTOS, MEASURE_ON_RECEIPT } from '../common/garment.ts';
import { LUXURY_INVOICE, STITCHING } from '../common/luxury.ts';
import { UNUSED, named } from '../common/patterns.ts';

export const CLOTHING: ProductType = {
  id: 'clothing',
  category: 'fashion',
  handling: 'parcel',
  keyFacts: [FLAT_MEASUREMENTS, { ...GENUINE, blocksFromEuros: 200 }, { ...LUXURY_INVOICE, fromEuros: 150 }],
  questions: [
    FABRIC_FLAWS,
    {
      id: 'ask-altered',
      unless: UNUSED,
      fr: 'Le vêtement a-t-il été retouché, ou a-t-il rétréci au lavage ?',
      en: 'Has it been altered, or has it shrunk in the wash?',
      answeredBy: /\b(?:retouch|ourlet|retreci|raccourci|\d+ ?cm\b|jamais porte|alter|hemmed|shrunk|never worn)/,
    },
  ],
  onSite: [
    {
      id: 'try-on',
      topic: 'measurements',
      fr: 'Essayez le vêtement, ou posez-le sur un des vôtres qui vous va bien.',
      en: 'Try it on, or lay it over one of your own that fits well.',
    },
    {
      id: 'against-light',
      fr: 'Tendez le tissu face à la lumière : les petits trous, les taches et les zones amincies apparaissent.',
      en: 'Hold the fabric up to the light: small holes, stains and thin patches show up.',
    },
    {
      id: 'seams',
      fr: 'Retournez-le et suivez les coutures, surtout là où le tissu frotte, puis essayez les fermetures.',
      en: 'Turn it inside out and follow the seams, above all where the fabric rubs, then try any fastenings.',
    },
    {
      id: 'label',
      fr: "Lisez l'étiquette de composition : la matière et la taille doivent être celles de l'annonce.",
      en: 'Read the fabric label: the material and size must be as advertised.',
    },
    { ...STITCHING, fromEuros: 80 },
  ],
  proofs: [
    LABEL_PHOTOS,
    {
      id: 'proof-daylight',
      fr: 'Pouvez-vous le photographier à plat à la lumière du jour, de face et de dos ?',
      en: 'Could you photograph it laid flat in daylight, front and back?',
    },
  ],
  onReceipt: [
    MEASURE_ON_RECEIPT,
    {
      id: 'receipt-flaws',
      fr: "Cherchez taches, trous et odeurs près d'une fenêtre, en laissant les étiquettes en place.",
      en: 'Look for stains, holes and smells by a window, leaving any tags on.',
    },
  ],
  weakPoints: [
    {
      id: 'moths',
      when: named(/\b(?:cachemire|cashmere|merinos?|mohair|alpaga|laine|wool)\b/),
      unless: UNUSED,
      fromEuros: 25,
      text: {
        fr: 'La laine et le cachemire attirent les mites et feutrent au lavage.',
        en: 'Wool and cashmere attract moths and felt in the wash.',
      },
      why: {
        fr: "Un vêtement feutré a perdu une taille, et les mites gagnent le reste de l'armoire.",
        en: 'A felted garment has lost a size, and moths spread through a wardrobe.',
      },
      check: {
        fr: 'Regardez dans les plis et sous les bras : ni petits trous groupés, ni fils soyeux, ni matière devenue raide.',
        en: 'Look in the folds and under the arms: no clusters of small holes, silky threads or stiffened fabric.',
      },
      ask: {
        fr: 'Y a-t-il des trous de mite, ou la laine a-t-elle feutré ?',
        en: 'Are there any moth holes, or has the wool felted?',
      },
      answeredBy: /\b(?:mites?\b|feutr|trous?\b|moth|felted|holes?\b)/,
    },
  ],
  samples: ['Pull Sézane Gaspard M', "Jean Levi's 501 W32 L32", 'Robe Zara fleurie taille S', 'Sweat à capuche Nike L'],
};
