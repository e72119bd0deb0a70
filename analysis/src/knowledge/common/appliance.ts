import type { Check } from '../../types/productType.ts';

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
