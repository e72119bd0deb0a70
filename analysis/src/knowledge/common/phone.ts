import type { Check, KeyFact, Question } from '../../types/productType.ts';
import { SEALED } from './patterns.ts';

export const PHONE_WORKS: KeyFact = {
  topic: 'working_order',
  unless: SEALED,
  checkableOnSite: true,
  ask: {
    fr: 'Est-ce que tout fonctionne : tactile, appareils photo, micro, haut-parleurs et charge ?',
    en: 'Does everything work: touchscreen, cameras, microphone, speakers and charging?',
  },
};

export const IMEI: KeyFact = {
  topic: 'serial_number',
  fromEuros: 150,
  checkableOnSite: true,
  ask: {
    fr: "Pouvez-vous me confirmer que l'IMEI est le même sur le téléphone et sur la facture ou la boîte ?",
    en: 'Could you confirm that the IMEI on the phone matches the receipt or the box?',
  },
};

export const APPLE_ACCOUNT: KeyFact = {
  topic: 'account_unlocked',
  unless: SEALED,
  checkableOnSite: true,
  ask: {
    fr: 'La fonction Localiser sera-t-elle désactivée et votre compte Apple retiré avant la vente ?',
    en: 'Will Find My be turned off and your Apple Account removed before the sale?',
  },
};

export const CARRIER: Question = {
  id: 'ask-carrier',
  fr: 'Le téléphone est-il débloqué tout opérateur et entièrement payé, sans location en cours ?',
  en: 'Is the phone unlocked for all networks and fully paid for, with no lease running?',
  answeredBy:
    /\b(?:debloq|desimlo|simlock|tou[st] (?:les )?operateurs?|sans (?:forfait|abonnement|engagement)|achete nu|comptant|unlocked|sim[ -]?free|(?:any|all) (?:network|carrier)|paid (?:off|in full)|outright)/,
};

export const IMEI_MATCH: Check = {
  id: 'imei',
  topic: 'serial_number',
  fr: "Composez *#06# : l'IMEI affiché doit être celui de la boîte et de la facture.",
  en: 'Dial *#06#: the IMEI shown must match the box and the receipt.',
};

export const TEST_CALL: Check = {
  id: 'call',
  topic: 'working_order',
  fr: "Passez un appel avec votre SIM, à l'oreille puis en haut-parleur, et branchez un câble : la charge ne doit pas se couper.",
  en: 'Make a call with your own SIM, at your ear then on speaker, and plug in a cable: charging must not cut out.',
};

export const PHONE_VIDEO: Check = {
  id: 'proof-video',
  topic: 'serial_number',
  unless: SEALED,
  fr: 'Pouvez-vous filmer le téléphone allumé sous tous les angles, puis composer *#06# sans couper la vidéo ?',
  en: 'Could you film the phone switched on from every side, then dial *#06# in the same take?',
};

export const SEALED_BOX_PHOTO: Check = {
  id: 'proof-sealed-box',
  when: SEALED,
  fr: "Pouvez-vous photographier les scellés et l'étiquette de la boîte, à côté de la facture ?",
  en: 'Could you photograph the seals and the label on the box, next to the receipt?',
};

export const NETWORK_ON_RECEIPT: Check = {
  id: 'receipt-network',
  topic: 'working_order',
  fr: "Appelez un proche avec votre SIM : un téléphone qui n'accroche aucun réseau peut avoir un IMEI bloqué.",
  en: 'Ring a friend with your own SIM: a phone that finds no network may have a blocked IMEI.',
};
