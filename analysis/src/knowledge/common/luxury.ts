import type { Check, KeyFact, WeakPoint } from '../../types/productType.ts';
import { named } from './patterns.ts';

export const LUXURY_INVOICE: KeyFact = {
  topic: 'proof_of_purchase',
  fromEuros: 100,
  checkableOnSite: true,
  ask: {
    fr: "Avez-vous la facture d'origine, et de quelle boutique vient-elle ?",
    en: 'Do you have the original receipt, and which shop is it from?',
  },
};

export const STITCHING: Check = {
  id: 'stitching',
  topic: 'authenticity',
  fromEuros: 40,
  fr: 'Comparez les coutures et le marquage aux photos de la marque : points irréguliers, colle ou lettres baveuses trahissent une copie.',
  en: "Compare the stitching and stamp with the brand's photos: uneven stitches, glue or smudged letters give a copy away.",
};

export const EXPERT_OPINION: Check = {
  id: 'expert',
  topic: 'authenticity',
  fromEuros: 500,
  fr: "Faites examiner l'article par un expert indépendant avant de payer : factures, cartes et boîtes se falsifient aussi.",
  en: 'Have an independent expert examine the item before you pay: receipts, cards and boxes get forged too.',
};

export const EXPERT_ON_RECEIPT: Check = {
  id: 'receipt-expert',
  topic: 'authenticity',
  fromEuros: 250,
  fr: "Envoyez le jour même vos propres photos à un service d'authentification, pour avoir son avis à temps.",
  en: 'Send your own photos to an authentication service the same day, to get its opinion in time.',
};

export const SAME_ITEM: Check = {
  id: 'receipt-same-item',
  fr: "Retrouvez sur l'article les détails des photos du vendeur (plis, marques, numéros) : ce doit être le même exemplaire.",
  en: "Find the details from the seller's photos on the item (creases, marks, numbers): it must be the very same one.",
};

export const VUITTON_CODE: WeakPoint = {
  id: 'vuitton-code',
  when: named(/\b(?:vuitton|lv)\b/),
  text: {
    fr: "Chez Louis Vuitton, une puce a remplacé le code date en mars 2021, et aucun des deux ne prouve l'origine.",
    en: 'At Louis Vuitton, a chip replaced the date code in March 2021, and neither proves where an item came from.',
  },
  why: {
    fr: 'Les copies portent aussi des codes, et un acheteur ne peut pas vérifier la puce.',
    en: 'Copies carry codes too, and a buyer cannot verify the chip.',
  },
  check: {
    fr: 'Ignorez tout "scan" de puce du vendeur, et comparez le marquage à chaud et l\'alignement du motif aux photos officielles.',
    en: 'Ignore any chip "scan" by the seller, and compare the heat stamp and pattern alignment with official photos.',
  },
  ask: {
    fr: 'Acceptez-vous une authentification par un expert indépendant ?',
    en: 'Would you agree to authentication by an independent expert?',
  },
  answeredBy: /\b(?:authentifi|expertis|entrupy|authenticat(?:ed|ion))/,
};
