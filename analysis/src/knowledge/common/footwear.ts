import type { Check, KeyFact, Question } from '../../types/productType.ts';
import { UNUSED, WEAR_STATED, anyOf } from './patterns.ts';

export const INSOLE_LENGTH: KeyFact = {
  topic: 'measurements',
  checkableOnSite: true,
  ask: {
    fr: 'Quelle est la longueur de la semelle intérieure, en centimètres ?',
    en: 'How long is the insole, in centimetres?',
  },
};

export const TIMES_WORN: Question = {
  id: 'ask-worn',
  unless: UNUSED,
  fr: 'Combien de fois ont-elles été portées, et les semelles sont-elles usées ?',
  en: 'How often have they been worn, and are the soles worn down?',
  answeredBy: anyOf(WEAR_STATED, /\b(?:porte(?:e?s?|r)\b|mises? (?:\d|une|deux|quelques)|semelle|worn|soles?\b)/),
};

export const BOTH_SHOES: Check = {
  id: 'try-on',
  topic: 'measurements',
  fr: 'Essayez les deux pieds et marchez un peu, après avoir vérifié que la pointure est la même des deux côtés.',
  en: 'Try both on and walk about, after making sure that left and right are the same size.',
};

export const SOLE_PHOTOS: Check = {
  id: 'proof-soles',
  fr: "Pouvez-vous photographier les semelles, l'arrière des talons et l'intérieur ?",
  en: 'Could you photograph the soles, the back of the heels and the inside?',
};

export const PAIR_ON_RECEIPT: Check = {
  id: 'receipt-pair',
  topic: 'measurements',
  fr: "Contrôlez la pointure de chaque pied et l'état des semelles, sans les porter.",
  en: 'Check the size of each shoe and the state of the soles, without wearing them.',
};
