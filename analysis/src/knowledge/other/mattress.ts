import type { ProductType } from '../../types/productType.ts';
import { AGE, INVOICE } from '../common/goods.ts';
import { BEDBUGS, HOUSEHOLD, PESTS_ON_RECEIPT } from '../common/home.ts';
import { SEALED, UNUSED } from '../common/patterns.ts';

export const MATTRESS: ProductType = {
  id: 'mattress',
  category: 'other',
  handling: 'bulky',
  keyFacts: [
    {
      topic: 'measurements',
      checkableOnSite: true,
      ask: {
        fr: 'Quelles sont sa largeur, sa longueur et son épaisseur ?',
        en: 'What are its width, length and thickness?',
      },
    },
    { ...INVOICE, fromEuros: 200 },
  ],
  questions: [
    AGE,
    {
      id: 'ask-protector',
      unless: UNUSED,
      fr: 'A-t-il toujours servi avec une alèse, et a-t-il des taches ?',
      en: 'Has it always been used with a protector, and does it have any stains?',
      answeredBy: /\b(?:alese|alaise|protege|tache|protector|stain)/,
    },
    {
      id: 'ask-bedbugs',
      unless: SEALED,
      fr: 'Y a-t-il déjà eu des punaises de lit dans le logement ?',
      en: 'Have there ever been bedbugs in the home?',
      answeredBy: /\b(?:punaise|bed ?bug)/,
    },
    HOUSEHOLD,
  ],
  onSite: [
    BEDBUGS,
    {
      id: 'both-sides',
      fr: 'Regardez les deux faces sans drap ni alèse, et sentez-le : ni auréole, ni moisissure, ni parfum qui masque.',
      en: 'Look at both sides with no sheet or protector, and smell it: no tide marks, mould or masking scent.',
    },
    {
      id: 'sag',
      fr: 'Posez un manche à balai en travers : un jour dessous révèle un creux, qui ne se rattrape pas.',
      en: 'Lay a broom handle across it: a gap beneath reveals a dip, which cannot be fixed.',
    },
    {
      id: 'lie-down',
      fr: 'Allongez-vous quelques minutes et retournez-vous : aucun ressort ne doit se sentir ni grincer.',
      en: 'Lie on it for a few minutes and turn over: you should not feel or hear any spring.',
    },
  ],
  proofs: [
    {
      id: 'proof-both-sides',
      fr: 'Pouvez-vous photographier les deux faces nues, puis le matelas de profil ?',
      en: 'Could you photograph both bare sides, then the mattress side on?',
    },
    {
      id: 'proof-seams',
      fr: "Pouvez-vous m'envoyer des gros plans des coutures aux quatre coins et de l'étiquette ?",
      en: 'Could you send close-ups of the seams at all four corners, and of the label?',
    },
  ],
  onReceipt: [
    PESTS_ON_RECEIPT,
    {
      id: 'receipt-flat',
      topic: 'measurements',
      fr: 'Posez-le à plat, mesurez-le et cherchez un creux ou une auréole sur chaque face.',
      en: 'Lay it flat, measure it and look for a dip or tide mark on each side.',
    },
  ],
  weakPoints: [],
  samples: ['Matelas Emma 160x200', 'Matelas Bultex 140x190', 'Matelas à mémoire de forme 90x190', 'Tempur mattress king size'],
};
