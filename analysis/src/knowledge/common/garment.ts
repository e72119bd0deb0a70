import type { Check, KeyFact, Question } from '../../types/productType.ts';
import { UNUSED, WEAR_STATED, anyOf } from './patterns.ts';

export const GENUINE: KeyFact = {
  topic: 'authenticity',
  fromEuros: 60,
  checkableOnSite: true,
  ask: {
    fr: "S'agit-il bien d'un article original de la marque, et où a-t-il été acheté ?",
    en: 'Is it an original from the brand, and where was it bought?',
  },
};

export const FLAT_MEASUREMENTS: KeyFact = {
  topic: 'measurements',
  checkableOnSite: true,
  ask: {
    fr: 'Pouvez-vous me donner les mesures à plat, en largeur et en longueur ?',
    en: 'Could you give me the width and length, measured flat?',
  },
};

export const FABRIC_FLAWS: Question = {
  id: 'ask-flaws',
  unless: UNUSED,
  fr: "Y a-t-il des taches, des accrocs ou des traces d'usure ?",
  en: 'Are there any stains, snags or signs of wear?',
  answeredBy: anyOf(
    WEAR_STATED,
    /\b(?:tache|trous?\b|accroc|bouloch|dechir|jamais (?:ete )?(?:porte|mis)|stain(?:s|ed)?\b|holes?\b|rips?\b|pilling|bobbl|flaw|never worn|unworn)/
  ),
};

export const ODOUR: Question = {
  id: 'ask-odour',
  unless: UNUSED,
  fr: "Y a-t-il une odeur de tabac, de parfum ou d'humidité ?",
  en: 'Is there any smell of smoke, perfume or damp?',
  answeredBy: /\b(?:odeur|fumeur|tabac|pressing|nettoye|lavee?s?\b|smell|odou?r|smok|cleaned|washed)/,
};

export const LABEL_PHOTOS: Check = {
  id: 'proof-labels',
  fr: 'Pouvez-vous photographier de près les étiquettes de marque, de taille et de composition ?',
  en: 'Could you take close-ups of the brand, size and fabric labels?',
};

export const MEASURE_ON_RECEIPT: Check = {
  id: 'receipt-measure',
  topic: 'measurements',
  fr: "Mesurez l'article à plat et lisez son étiquette de taille, sans le laver ni le porter.",
  en: 'Measure the item flat and read its size label, without washing or wearing it.',
};
