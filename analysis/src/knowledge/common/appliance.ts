import type { Check, KeyFact, Question } from '../../types/productType.ts';
import { UNUSED } from './patterns.ts';

export const RATING_PLATE: Check = {
  id: 'rating-plate',
  fr: "Lisez la référence sur la plaque signalétique, comparez-la à l'annonce et cherchez-la sur rappel.conso.gouv.fr.",
  en: 'Read the model number on the rating plate, compare it with the ad and look it up on rappel.conso.gouv.fr.',
};

export const RATING_PLATE_PHOTO: Check = {
  id: 'proof-rating-plate',
  topic: 'serial_number',
  fr: 'Pouvez-vous photographier la plaque signalétique, avec la référence bien lisible ?',
  en: 'Could you photograph the rating plate, with the model number easy to read?',
};

export const TRANSIT_DAMAGE: Check = {
  id: 'receipt-transit-damage',
  fr: 'Inspectez les angles, la façade et le cordon devant le livreur, et notez tout choc sur le bon.',
  en: 'Inspect the corners, front and power lead while the driver waits, and write any damage on the delivery note.',
};

export const LARGE_APPLIANCE_SIZE: KeyFact = {
  topic: 'measurements',
  checkableOnSite: true,
  ask: {
    fr: 'Quelles sont ses dimensions exactes, et est-ce un modèle encastrable ou en pose libre ?',
    en: 'What are its exact dimensions, and is it built-in or freestanding?',
  },
};

export const STILL_CONNECTED: Question = {
  id: 'ask-connected',
  unless: UNUSED,
  fr: "L'appareil est-il encore branché, et sinon depuis quand est-il arrêté ?",
  en: 'Is the appliance still connected, and if not, how long has it been out of use?',
  answeredBy:
    /\b(?:(?:de)?branche|raccorde|en service|stocke|(?:essai|test) (?:possible|sur place)|(?:voir|vu) (?:en marche|fonctionner|tourner)|plumbed|plugged|connected|in use|stored)/,
};
