import type { Check, KeyFact, Question } from '../../types/productType.ts';
import { named } from './patterns.ts';

export const CYCLE_INVOICE: KeyFact = {
  topic: 'proof_of_purchase',
  fromEuros: 120,
  checkableOnSite: true,
  ask: {
    fr: "Avez-vous la facture d'achat à votre nom, avec le numéro du cadre ?",
    en: 'Do you have the purchase receipt in your name, with the frame number?',
  },
};

export const FRAME_SIZE: Question = {
  id: 'ask-frame-size',
  unless: named(/\b(?:pliant|pliable|folding|brompton|cargo)\b/),
  fr: 'Quelle est la taille du cadre, et pour quelle stature convient-il ?',
  en: 'What size is the frame, and what height of rider does it suit?',
  answeredBy: /\b(?:taille|cadre (?:en )?\d\d|t ?[456]\d\b|1 ?m ?[4-9]\d|(?:12|14|16|20|24) ?(?:pouces|")|size|\d\d ?cm\b)/,
};

export const MARKING: Question = {
  id: 'ask-marking',
  fr: 'Le vélo est-il marqué (Bicycode ou autre), et pourrez-vous le transférer à mon nom ?',
  en: 'Is the bike security marked (Bicycode or similar), and can you transfer it to my name?',
  answeredBy: /\b(?:bicycode|marquage|grave\b|paravol|recobike|fnuci|apic\b|identifiant|security mark|registered)/,
};

export const THEFT_REGISTER: Check = {
  id: 'theft-register',
  topic: 'serial_number',
  fromEuros: 80,
  fr: "Saisissez l'identifiant marqué sur le cadre sur apic-asso.com : le vélo ne doit pas être signalé volé, ni le marquage gratté.",
  en: 'Enter the ID marked on the frame at apic-asso.com: the bike must not be reported stolen, nor the marking scraped off.',
};

export const FRAME: Check = {
  id: 'frame',
  fr: 'Inspectez les soudures, le dessous du cadre et la fourche : ni fissure, ni bosse, ni peinture plissée.',
  en: 'Inspect the joints, the underside of the frame and the fork: no cracks, dents or rippled paint.',
};

export const FRAME_PHOTOS: Check = {
  id: 'proof-frame',
  topic: 'serial_number',
  fr: 'Pouvez-vous photographier de près le numéro du cadre, les soudures et les pignons ?',
  en: 'Could you take close-ups of the frame number, the joints and the sprockets?',
};

export const FRAME_ON_RECEIPT: Check = {
  id: 'receipt-frame',
  topic: 'serial_number',
  fr: 'Examinez le cadre, la fourche et la patte de dérailleur avant le montage, et comparez le numéro du cadre aux photos.',
  en: 'Examine the frame, fork and gear hanger before assembly, and compare the frame number with the photos.',
};
