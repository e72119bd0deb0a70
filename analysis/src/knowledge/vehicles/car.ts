import type { ProductType } from '../../types/productType.ts';
import {
  ACCIDENTS,
  COLD_START,
  COLD_START_VIDEO,
  HANDOVER_PAPERS,
  HISTORY_REPORT,
  HISTOVEC,
  INSPECTION,
  KEYS,
  MILEAGE_TRAIL,
  OWNERS,
  PAPERS_MATCH,
  PAPERS_ON_RECEIPT,
  REGISTRATION,
  SERVICING,
  TIMING_BELT,
  WALK_ROUND_ON_RECEIPT,
} from '../common/vehiclePapers.ts';

export const CAR: ProductType = {
  id: 'car',
  category: 'vehicles',
  handling: 'vehicle',
  keyFacts: [
    INSPECTION,
    { ...SERVICING, blocksFromEuros: 2000 },
    REGISTRATION,
    TIMING_BELT,
    ACCIDENTS,
    {
      topic: 'working_order',
      checkableOnSite: true,
      ask: {
        fr: 'Y a-t-il un voyant allumé, un bruit ou des frais à prévoir ?',
        en: 'Is there any warning light, noise or work due?',
      },
    },
  ],
  questions: [
    HISTORY_REPORT,
    OWNERS,
    {
      id: 'wear-parts',
      fr: 'De quand datent les pneus et les freins ?',
      en: 'How old are the tyres and brakes?',
      answeredBy: /\b(?:pneu|plaquette|freins?\b|aucuns? frais|tyres?|tires?|brake)/,
    },
    KEYS,
  ],
  onSite: [
    COLD_START,
    {
      id: 'road-test',
      fr: 'Roulez vingt minutes, voie rapide comprise : les rapports passent sans à-coup, le volant ne vibre pas, le freinage reste droit.',
      en: 'Drive for twenty minutes, some at speed: gears change smoothly, the wheel does not shake and the car brakes straight.',
    },
    PAPERS_MATCH,
    MILEAGE_TRAIL,
    {
      id: 'bodywork',
      topic: 'accident_free',
      fr: "Regardez la carrosserie de biais : un écart de teinte, un jour inégal ou des vis d'aile marquées signalent un choc réparé.",
      en: 'Sight along the bodywork: a colour mismatch, uneven panel gaps or marked wing bolts point to a crash repair.',
    },
    HANDOVER_PAPERS,
  ],
  proofs: [
    HISTOVEC,
    COLD_START_VIDEO,
    {
      id: 'proof-inspection',
      topic: 'inspection',
      fromAgeYears: 4,
      fr: "Pouvez-vous m'envoyer le procès-verbal complet du dernier contrôle technique ?",
      en: 'Could you send the full report of the latest contrôle technique?',
    },
  ],
  onReceipt: [PAPERS_ON_RECEIPT, WALK_ROUND_ON_RECEIPT],
  weakPoints: [],
  samples: [
    'Peugeot 208 1.2 PureTech 82 Active',
    'Renault Clio IV 1.5 dCi 90 Zen',
    'Volkswagen Golf 7 1.4 TSI DSG7',
    'Toyota Yaris Hybride 100h',
  ],
};
