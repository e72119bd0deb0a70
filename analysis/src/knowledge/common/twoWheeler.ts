import type { Check, KeyFact, Question } from '../../types/productType.ts';

export const FALLS: KeyFact = {
  topic: 'accident_free',
  checkableOnSite: false,
  ask: {
    fr: "Y a-t-il déjà eu une chute, même à l'arrêt ?",
    en: 'Has it ever been dropped or crashed, even at a standstill?',
  },
};

export const STOCK_PARTS: Question = {
  id: 'ask-stock',
  fr: "Tout est-il d'origine, et sinon, les pièces d'origine sont-elles fournies ?",
  en: 'Is everything standard, and if not, are the original parts included?',
  answeredBy: /\b(?:origine|homologu|debrid|aucune modif|stock\b|standard|original (?:parts|exhaust)|unmodified)/,
};

export const CRASH_MARKS: Check = {
  id: 'crash-marks',
  topic: 'accident_free',
  fr: 'Regardez les embouts de guidon, les leviers, les carters et les butées de direction : râpés ou neufs, ils racontent une chute.',
  en: 'Look at the bar ends, levers, engine cases and steering stops: scraped or brand new, they tell of a fall.',
};

export const FORK: Check = {
  id: 'fork',
  fr: 'Enfoncez la fourche frein serré : ni claquement dans la direction, ni huile sur les tubes.',
  en: 'Push the fork down with the brake on: no knock in the steering and no oil on the tubes.',
};
