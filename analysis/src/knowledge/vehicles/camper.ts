import type { ProductType } from '../../types/productType.ts';
import { BITDI_OIL, ECOBLUE_BELT } from '../common/dieselEngineFaults.ts';
import { dated } from '../common/engines.ts';
import { DAMP_ON_RECEIPT, DAMP_SEARCH, DAMP_TEST, LIVING_EQUIPMENT, ROOF_PHOTOS } from '../common/leisureVehicle.ts';
import { named } from '../common/patterns.ts';
import {
  ACCIDENTS,
  COLD_START,
  COLD_START_VIDEO,
  HANDOVER_PAPERS,
  HISTOVEC,
  INSPECTION,
  MILEAGE_TRAIL,
  PAPERS_MATCH,
  PAPERS_ON_RECEIPT,
  REGISTRATION,
  SERVICING,
  TIMING_BELT,
  WALK_ROUND_ON_RECEIPT,
} from '../common/vehiclePapers.ts';

export const CAMPER: ProductType = {
  id: 'camper',
  category: 'vehicles',
  handling: 'vehicle',
  keyFacts: [INSPECTION, { ...SERVICING, blocksFromEuros: 3000 }, REGISTRATION, TIMING_BELT, ACCIDENTS],
  questions: [
    DAMP_TEST,
    {
      id: 'ask-payload',
      fr: 'Combien de places la carte grise indique-t-elle, et quelle charge utile reste-t-il ?',
      en: 'How many seats does the carte grise show, and how much payload is left?',
      answeredBy: /\b(?:places? (?:carte grise|cg)|charge utile|ptac|payload|belted seats)/,
    },
    {
      id: 'ask-tyres',
      fr: 'De quand datent les pneus et la batterie de la cellule ?',
      en: 'How old are the tyres and the leisure battery?',
      answeredBy: /\b(?:pneu|batterie|tyres?|battery)/,
    },
  ],
  onSite: [DAMP_SEARCH, COLD_START, LIVING_EQUIPMENT, PAPERS_MATCH, MILEAGE_TRAIL, HANDOVER_PAPERS],
  proofs: [HISTOVEC, ROOF_PHOTOS, COLD_START_VIDEO],
  onReceipt: [PAPERS_ON_RECEIPT, DAMP_ON_RECEIPT, WALK_ROUND_ON_RECEIPT],
  weakPoints: [
    {
      id: 'conversion-approval',
      when: named(/\b(?:amenagee?|converted|conversion)\b/),
      text: {
        fr: 'Un fourgon aménagé à demeure doit être homologué en VASP.',
        en: 'A van with a permanent conversion must be approved as a motor caravan (VASP).',
      },
      why: {
        fr: "Sinon, le contrôle technique et l'assureur peuvent le refuser.",
        en: 'Otherwise it can fail the contrôle technique and be refused by the insurer.',
      },
      check: {
        fr: 'Lisez le champ J.1 de la carte grise : "CTTE" désigne un utilitaire dont l\'aménagement n\'est pas homologué.',
        en: 'Read field J.1 of the carte grise: "CTTE" means a goods van whose conversion is not approved.',
      },
      ask: {
        fr: 'La carte grise porte-t-elle la mention VASP ?',
        en: 'Does the carte grise say VASP?',
      },
      answeredBy: /\b(?:vasp|ctte|homologu|amovible)/,
    },
    ECOBLUE_BELT,
    BITDI_OIL,
    {
      id: 'fifth-gear',
      when: dated(/\b(?:ducato|boxer|jumper)\b/),
      years: [1994, 2002],
      text: {
        fr: 'Le pignon de cinquième est fragile sur les anciens Ducato, Boxer et Jumper.',
        en: 'Fifth gear is fragile on older Ducato, Boxer and Jumper vans.',
      },
      why: {
        fr: "Le poids de la cellule l'use, et il faut ouvrir la boîte.",
        en: 'The weight of the body wears it, and the gearbox has to be opened.',
      },
      check: {
        fr: 'Accélérez puis relâchez plusieurs fois en cinquième : le rapport ne doit ni sauter ni siffler.',
        en: 'Accelerate and lift off several times in fifth: it must not jump out or whine.',
      },
      ask: {
        fr: 'La cinquième tient-elle bien, ou a-t-elle été refaite ?',
        en: 'Does fifth gear hold, or has it been rebuilt?',
      },
      answeredBy: /\b(?:cinquieme|5 ?(?:e|eme) (?:vitesse|refaite)|boite (?:refaite|neuve)|fifth)/,
    },
  ],
  samples: [
    'Camping-car Challenger profilé Fiat Ducato 2016',
    'Fourgon aménagé Renault Trafic 2018',
    'Volkswagen California T6 2019',
    'Camping-car Rapido intégral 2012',
  ],
};
