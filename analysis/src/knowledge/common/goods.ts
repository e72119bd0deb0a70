import type { Check, KeyFact, Question } from '../../types/productType.ts';
import { AGE_STATED, REPAIRS_STATED, SEALED, UNUSED, WEAR_STATED } from './patterns.ts';

export const INVOICE: KeyFact = {
  topic: 'proof_of_purchase',
  fromEuros: 80,
  checkableOnSite: true,
  ask: {
    fr: "Avez-vous la facture ou une preuve d'achat ?",
    en: 'Do you have the receipt or another proof of purchase?',
  },
};

export const WARRANTY: KeyFact = {
  topic: 'warranty',
  fromEuros: 250,
  when: /\b(?:garanti\w*|recente?|peu servi|neuf|neuve|warranty|barely used|new)\b/,
  checkableOnSite: true,
  ask: {
    fr: "Reste-t-il une garantie, et jusqu'à quelle date ?",
    en: 'Is there any warranty left, and until when?',
  },
};

export const WORKING_ORDER: KeyFact = {
  topic: 'working_order',
  unless: SEALED,
  checkableOnSite: true,
  ask: {
    fr: 'Est-ce que tout fonctionne, sans panne même occasionnelle ?',
    en: 'Does everything work, with no faults, even occasional ones?',
  },
};

export const ACCESSORIES: KeyFact = {
  topic: 'accessories',
  unless: SEALED,
  checkableOnSite: true,
  ask: {
    fr: "Quels accessoires d'origine sont fournis ?",
    en: 'Which of the original accessories are included?',
  },
};

export const DIMENSIONS: KeyFact = {
  topic: 'measurements',
  checkableOnSite: true,
  ask: {
    fr: "Pouvez-vous m'indiquer la largeur, la profondeur et la hauteur exactes ?",
    en: 'Could you give me the exact width, depth and height?',
  },
};

export const AGE: Question = {
  id: 'ask-age',
  fr: "De quand date l'achat ?",
  en: 'When was it bought?',
  answeredBy: AGE_STATED,
};

export const WEAR: Question = {
  id: 'ask-wear',
  unless: UNUSED,
  fr: "Y a-t-il des rayures, des chocs ou des défauts qu'on ne voit pas sur les photos ?",
  en: 'Are there any scratches, dents or flaws that the photos do not show?',
  answeredBy: WEAR_STATED,
};

export const REPAIRS: Question = {
  id: 'ask-repairs',
  unless: UNUSED,
  fr: 'Y a-t-il déjà eu une réparation ou une pièce changée ?',
  en: 'Has it ever been repaired or had a part replaced?',
  answeredBy: REPAIRS_STATED,
};

export const DATED_PHOTO: Check = {
  id: 'proof-dated-photo',
  fr: "Pouvez-vous m'envoyer une photo de l'ensemble, avec la date du jour écrite sur un papier ?",
  en: "Could you send a photo of everything included, next to a note with today's date?",
};

export const SERIAL_PHOTO: Check = {
  id: 'proof-serial',
  topic: 'serial_number',
  fr: "Pouvez-vous photographier l'étiquette du modèle et du numéro de série, à côté d'un papier daté ?",
  en: 'Could you photograph the model and serial number label, next to a dated note?',
};

export const SERIAL_MATCH: Check = {
  id: 'serial',
  topic: 'serial_number',
  fromEuros: 80,
  fr: 'Comparez le numéro de série à celui de la facture ou de la boîte : il ne doit être ni gratté ni recouvert.',
  en: 'Match the serial number to the receipt or the box: it must not be scratched off or covered.',
};

export const SAME_SERIAL: Check = {
  id: 'receipt-serial',
  topic: 'serial_number',
  fr: 'Vérifiez que le modèle et le numéro de série sont ceux que le vendeur vous a montrés.',
  en: 'Make sure that the model and serial number are the ones the seller showed you.',
};

export const RECALL_SEARCH: Check = {
  id: 'recall',
  fr: 'Cherchez la marque et la référence sur rappel.conso.gouv.fr pour écarter un produit rappelé.',
  en: 'Look up the brand and model on rappel.conso.gouv.fr to rule out a recalled product.',
};
