import type { Check, Question } from '../../types/productType.ts';

export const DAMP_TEST: Question = {
  id: 'ask-damp-test',
  fr: "Avez-vous un test d'étanchéité récent, et y a-t-il déjà eu une infiltration ?",
  en: 'Do you have a recent damp test, and has water ever got in?',
  answeredBy: /\b(?:etanch|infiltr|humidite|damp|water ingress|leak)/,
};

export const DAMP_SEARCH: Check = {
  id: 'damp',
  fr: 'Appuyez sur les parois et le plancher, dans les angles et sous les ouvertures : ni zone molle, ni auréole, ni odeur de moisi.',
  en: 'Press the walls and floor, in the corners and under the openings: no soft spots, tide marks or musty smell.',
};

export const LIVING_EQUIPMENT: Check = {
  id: 'equipment',
  topic: 'working_order',
  fr: 'Faites marcher le réfrigérateur, le chauffage, les feux et la pompe à eau, et lisez la date limite du tuyau de gaz.',
  en: 'Run the fridge, heater, burners and water pump, and read the expiry date on the gas hose.',
};

export const ROOF_PHOTOS: Check = {
  id: 'proof-roof',
  fr: 'Pouvez-vous photographier le toit, les joints, les angles du plafond et le dessous du plancher ?',
  en: 'Could you photograph the roof, the seals, the ceiling corners and the underside of the floor?',
};

export const DAMP_ON_RECEIPT: Check = {
  id: 'receipt-damp',
  fr: "Ouvrez tous les placards et les coffres à la recherche d'humidité avant de laisser repartir le transporteur.",
  en: 'Open every cupboard and locker to look for damp before letting the carrier leave.',
};
