import type { ProductType } from '../../types/productType.ts';
import { DAMP_ON_RECEIPT, DAMP_SEARCH, DAMP_TEST, LIVING_EQUIPMENT, ROOF_PHOTOS } from '../common/leisureVehicle.ts';
import { ACCIDENTS, HANDOVER_PAPERS, PAPERS_MATCH, PAPERS_ON_RECEIPT } from '../common/vehiclePapers.ts';

export const CARAVAN: ProductType = {
  id: 'caravan',
  category: 'vehicles',
  handling: 'vehicle',
  keyFacts: [
    {
      topic: 'registration',
      unless: /\b(?:moins de 500 ?kg|under 500 ?kg)\b/,
      blocksFromEuros: 2000,
      checkableOnSite: false,
      ask: {
        fr: 'La caravane a-t-elle sa propre carte grise, et est-elle à votre nom ?',
        en: 'Does the caravan have its own carte grise (registration), and is it in your name?',
      },
    },
    {
      topic: 'working_order',
      blocksFromEuros: 500,
      checkableOnSite: true,
      ask: {
        fr: 'Les freins, les feux et les équipements intérieurs fonctionnent-ils tous ?',
        en: 'Do the brakes, lights and interior equipment all work?',
      },
    },
    ACCIDENTS,
  ],
  questions: [
    DAMP_TEST,
    {
      id: 'ask-weight',
      fr: 'Quel est son PTAC, pour que je vérifie ma voiture et mon permis ?',
      en: 'What is its maximum laden weight, so that I can check my car and licence?',
      answeredBy: /\b(?:ptac|ptc\b|\d{3,4} ?kg|mtplm)/,
    },
    {
      id: 'ask-storage',
      fr: "Où passe-t-elle l'hiver, et de quand datent les pneus ?",
      en: 'Where is it kept in winter, and how old are the tyres?',
      answeredBy: /\b(?:hivern|abri|hangar|garage|pneu|stored|tyres?)/,
    },
  ],
  onSite: [
    DAMP_SEARCH,
    PAPERS_MATCH,
    {
      id: 'chassis',
      fr: "Examinez le châssis, la tête d'attelage et les pneus, puis serrez le frein : ni rouille profonde, ni jeu, ni craquelure.",
      en: 'Examine the chassis, hitch and tyres, then apply the brake: no deep rust, play or cracking.',
    },
    {
      id: 'lights',
      fr: 'Branchez-la à votre voiture et contrôlez tous les feux avant de prendre la route.',
      en: 'Plug it into your car and check every light before setting off.',
    },
    LIVING_EQUIPMENT,
    HANDOVER_PAPERS,
  ],
  proofs: [
    ROOF_PHOTOS,
    {
      id: 'proof-plate',
      fr: "Pouvez-vous photographier la plaque du constructeur, avec les poids, et la tête d'attelage ?",
      en: "Could you photograph the maker's plate, showing the weights, and the hitch?",
    },
  ],
  onReceipt: [PAPERS_ON_RECEIPT, DAMP_ON_RECEIPT],
  weakPoints: [],
  samples: ['Caravane Caravelair Antares 2015', 'Caravane Eriba Touring 2008', 'Caravane Sterckeman 4 places', 'Caravane pliante Rapido'],
};
