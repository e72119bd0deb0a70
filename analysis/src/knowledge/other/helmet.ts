import type { ProductType } from '../../types/productType.ts';
import { AGE, INVOICE, WEAR } from '../common/goods.ts';
import { UNUSED, named } from '../common/patterns.ts';

const NOT_FOR_MOTORBIKES = named(/\b(?:velo|vtt|ski|snowboard|equitation|escalade|trottinette|roller|cycling|bicycle|riding|climbing)\b/);

export const HELMET: ProductType = {
  id: 'helmet',
  category: 'other',
  handling: 'parcel',
  keyFacts: [
    {
      topic: 'accident_free',
      blocksFromEuros: 40,
      unless: UNUSED,
      checkableOnSite: false,
      ask: {
        fr: 'Le casque a-t-il déjà subi un choc ou une chute, même de sa hauteur ?',
        en: 'Has the helmet ever taken a knock or been dropped, even a short way?',
      },
    },
    {
      topic: 'measurements',
      checkableOnSite: true,
      ask: {
        fr: 'À quel tour de tête correspond-il, en centimètres ?',
        en: 'What head size does it fit, in centimetres?',
      },
    },
    { ...INVOICE, fromEuros: 120 },
  ],
  questions: [AGE, WEAR],
  onSite: [
    {
      id: 'shell',
      topic: 'accident_free',
      fr: 'Examinez la calotte en lumière rasante, autocollants compris : au moindre impact ou à la moindre fêlure, renoncez.',
      en: 'Examine the shell in raking light, stickers included: at the slightest impact mark or crack, walk away.',
    },
    {
      id: 'liner',
      fr: 'Soulevez les mousses : le polystyrène ne doit être ni tassé ni fendu. Un choc peut aussi rester invisible.',
      en: 'Lift the pads: the polystyrene must not be crushed or split. An impact can also stay invisible.',
    },
    {
      id: 'approval',
      unless: NOT_FOR_MOTORBIKES,
      fr: "Cherchez l'étiquette d'homologation (ECE 22.05 ou 22.06) sur la jugulaire, et la date de fabrication sous les mousses.",
      en: 'Find the approval label (ECE 22.05 or 22.06) on the chin strap, and the date of manufacture under the pads.',
    },
    {
      id: 'marking',
      when: NOT_FOR_MOTORBIKES,
      fr: "Cherchez à l'intérieur le marquage CE, la norme de votre sport et la date de fabrication.",
      en: 'Look inside for the CE mark, the standard for your sport and the date of manufacture.',
    },
    {
      id: 'fit',
      topic: 'measurements',
      fr: "Attachez-le et tirez-le vers l'avant par la nuque : il ne doit ni tourner ni se déchausser.",
      en: 'Fasten it and pull it forwards from the nape: it must not twist or roll off.',
    },
  ],
  proofs: [
    {
      id: 'proof-shell',
      topic: 'accident_free',
      fr: "Pouvez-vous photographier le casque sous tous les angles, puis l'intérieur sans les mousses ?",
      en: 'Could you photograph the helmet from every side, then the inside with the pads out?',
    },
    {
      id: 'proof-label',
      fr: "Pouvez-vous me montrer l'étiquette d'homologation et la date de fabrication ?",
      en: 'Could you show me the approval label and the date of manufacture?',
    },
  ],
  onReceipt: [
    {
      id: 'receipt-impact',
      topic: 'accident_free',
      fr: 'Inspectez la calotte et le polystyrène, et ne portez pas un casque arrivé dans un carton enfoncé.',
      en: 'Inspect the shell and polystyrene, and do not wear a helmet that arrived in a crushed box.',
    },
    {
      id: 'receipt-label',
      fr: 'Comparez la taille, la norme et la date de fabrication à celles annoncées.',
      en: 'Compare the size, standard and date of manufacture with what was advertised.',
    },
  ],
  weakPoints: [],
  samples: ['Casque moto Shoei NXR 2 taille M', 'Casque intégral Arai', 'Casque vélo Giro MIPS', 'Casque modulable Shark Evo'],
};
