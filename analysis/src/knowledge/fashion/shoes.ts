import type { ProductType } from '../../types/productType.ts';
import { BOTH_SHOES, INSOLE_LENGTH, PAIR_ON_RECEIPT, SOLE_PHOTOS, TIMES_WORN } from '../common/footwear.ts';
import { GENUINE } from '../common/garment.ts';
import { EXPERT_ON_RECEIPT, LUXURY_INVOICE, SAME_ITEM, STITCHING } from '../common/luxury.ts';
import { UNUSED, named } from '../common/patterns.ts';

export const SHOES: ProductType = {
  id: 'shoes',
  category: 'fashion',
  handling: 'parcel',
  keyFacts: [
    { ...GENUINE, fromEuros: 100, blocksFromEuros: 200 },
    { ...LUXURY_INVOICE, fromEuros: 150, blocksFromEuros: 600, checkableOnSite: false },
    INSOLE_LENGTH,
  ],
  questions: [
    TIMES_WORN,
    {
      id: 'ask-fit',
      fr: 'Taillent-elles normalement, grand ou petit ?',
      en: 'Do they run true to size, large or small?',
      answeredBy:
        /\b(?:(?:taill|chauss)\w* (?:un peu |plutot )?(?:grand|petit|normal|bien)|correspond|convien|true to size|runs? (?:small|large|big)|fits? (?:like|a)\b)/,
    },
  ],
  onSite: [
    BOTH_SHOES,
    {
      id: 'heels',
      fr: 'Posez-les sur une table et forcez un peu sur les talons : elles doivent tenir droit, sans rien qui bouge.',
      en: 'Stand them on a table and push on the heels: they must sit straight, with nothing loose.',
    },
    {
      id: 'upper',
      fr: 'Regardez les plis de marche : un pli est normal, une craquelure ou une surface qui pèle ne se répare pas.',
      en: 'Look at the flex creases: a crease is normal, but cracking or peeling cannot be repaired.',
    },
    {
      id: 'sole',
      fr: 'Appuyez au centre de la semelle et tirez sur la pointe : ni zone amincie, ni décollement.',
      en: 'Press the middle of the sole and pull at the toe: no thin patch or separation.',
    },
    { ...STITCHING, fromEuros: 120 },
  ],
  proofs: [
    SOLE_PHOTOS,
    {
      id: 'proof-markings',
      fr: "Pouvez-vous m'envoyer un gros plan de la marque et de la pointure, sur chaque pied ?",
      en: 'Could you send a close-up of the brand and size markings on each shoe?',
    },
  ],
  onReceipt: [PAIR_ON_RECEIPT, SAME_ITEM, EXPERT_ON_RECEIPT],
  weakPoints: [
    {
      id: 'red-soles',
      when: named(/\blouboutin\b/),
      unless: UNUSED,
      text: {
        fr: "La semelle rouge des Louboutin s'efface vite et se repeint pour la vente.",
        en: "Louboutin's red sole wears off quickly and gets repainted for sale.",
      },
      why: {
        fr: "Une semelle repeinte masque l'usure réelle et complique l'expertise.",
        en: 'A repainted sole hides the real wear and makes authentication harder.',
      },
      check: {
        fr: 'Regardez le logo de la semelle de biais : il doit être net, sans coup de pinceau ni surépaisseur.',
        en: "Look at the sole's logo from an angle: it must be crisp, with no brush marks or build-up.",
      },
      ask: {
        fr: 'Les semelles ont-elles été repeintes ou protégées par un patin ?',
        en: 'Have the soles been repainted or fitted with protectors?',
      },
      answeredBy: /\b(?:patin|repeint|ressemel|cordonnier|repaint|resole|protector)/,
    },
    {
      id: 'split-leather',
      when: named(/\b(?:(?:dr\.?|doc) ?martens|docs)\b/),
      unless: UNUSED,
      text: {
        fr: 'Le cuir lisse des Dr. Martens peut se fendre au pli, près de la semelle.',
        en: 'Smooth Dr. Martens leather can split at the crease, near the sole.',
      },
      why: {
        fr: "La fente prend l'eau et se répare mal.",
        en: 'The split lets water in and is hard to mend.',
      },
      check: {
        fr: "Pliez l'avant du pied et regardez les deux côtés, juste au-dessus de la couture.",
        en: 'Bend the toe and look at both sides, just above the welt stitching.',
      },
      ask: {
        fr: 'Le cuir est-il fendu au niveau des plis ?',
        en: 'Has the leather split at the creases?',
      },
      answeredBy: /\b(?:fendu|craquel|plis?\b|pliure|split|crack|creas)/,
    },
  ],
  samples: ['Escarpins Louboutin Pigalle 38', 'Bottines Dr. Martens 1460', 'Mocassins J.M. Weston 180', 'Sandales en cuir pointure 39'],
};
