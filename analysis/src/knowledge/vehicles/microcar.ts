import type { ProductType } from '../../types/productType.ts';
import { named } from '../common/patterns.ts';
import {
  ACCIDENTS,
  HANDOVER_PAPERS,
  HISTOVEC,
  KEYS,
  LIGHT_VEHICLE_INSPECTION,
  OWNERS,
  PAPERS_MATCH,
  PAPERS_ON_RECEIPT,
  REGISTRATION,
  SERVICING,
  WALK_ROUND_ON_RECEIPT,
} from '../common/vehiclePapers.ts';

const ELECTRIC = named(/\b(?:ami|twizy|topolino|electrique|electric)\b/);

export const MICROCAR: ProductType = {
  id: 'microcar',
  category: 'vehicles',
  handling: 'vehicle',
  keyFacts: [
    { ...LIGHT_VEHICLE_INSPECTION, blocksFromEuros: 0 },
    { ...SERVICING, blocksFromEuros: 3000 },
    REGISTRATION,
    ACCIDENTS,
    {
      topic: 'battery_health',
      when: ELECTRIC,
      checkableOnSite: false,
      ask: {
        fr: "Quelle autonomie obtenez-vous aujourd'hui avec une charge complète ?",
        en: 'What range do you now get from a full charge?',
      },
    },
  ],
  questions: [
    {
      id: 'ask-drive-belt',
      unless: ELECTRIC,
      fr: 'Quand la courroie du variateur a-t-elle été changée ?',
      en: 'When was the drive belt last changed?',
      answeredBy: /\b(?:courroie|variateur|belt)/,
    },
    OWNERS,
    KEYS,
  ],
  onSite: [
    {
      id: 'drive',
      topic: 'working_order',
      fr: 'Démarrez à froid, roulez à pleine vitesse puis reculez : ni à-coup, ni claquement, et un freinage bien droit.',
      en: 'Start from cold, drive at full speed, then reverse: no jerks or clunks, and straight braking.',
    },
    {
      id: 'chassis',
      topic: 'accident_free',
      fr: 'Regardez le châssis sous la carrosserie en plastique : des panneaux neufs peuvent cacher un longeron plié ou ressoudé.',
      en: 'Look at the chassis under the plastic body: new panels can hide a bent or rewelded rail.',
    },
    {
      id: 'speed-limit',
      unless: named(/\btwizy\b/),
      fr: "Vérifiez qu'elle plafonne à 45 km/h : débridée, elle n'est plus conforme et l'assureur peut refuser de la couvrir.",
      en: 'Make sure that it tops out at 45 km/h: derestricted, it is not road legal and the insurer can refuse cover.',
    },
    {
      id: 'charge',
      when: ELECTRIC,
      fr: 'Branchez-la sur une prise : la charge doit démarrer aussitôt, avec un cordon et une fiche intacts.',
      en: 'Plug it into a socket: charging must start at once, with an undamaged lead and plug.',
    },
    PAPERS_MATCH,
    HANDOVER_PAPERS,
  ],
  proofs: [
    HISTOVEC,
    {
      id: 'proof-video',
      topic: 'working_order',
      fr: 'Pouvez-vous la filmer au démarrage, en marche avant puis en marche arrière ?',
      en: 'Could you film it starting, driving forwards and then reversing?',
    },
  ],
  onReceipt: [PAPERS_ON_RECEIPT, WALK_ROUND_ON_RECEIPT],
  weakPoints: [
    {
      id: 'ami-leaks',
      when: named(/\bami\b/),
      years: [2020, 2022],
      text: {
        fr: "Les premières Citroën Ami ont connu des infiltrations d'eau et des défauts de serrure ou de charge.",
        en: 'Early Citroën Amis had water leaks and lock or charging faults.',
      },
      why: {
        fr: "Citroën les a reprises en atelier, mais toutes n'y sont pas passées.",
        en: 'Citroën reworked them, but not every one went back.',
      },
      check: {
        fr: "Soulevez les tapis pour chercher de l'eau, puis ouvrez et verrouillez chaque porte plusieurs fois.",
        en: 'Lift the mats to look for water, then open and lock each door several times.',
      },
      ask: {
        fr: 'Les campagnes de rappel Citroën ont-elles toutes été faites ?',
        en: "Have all of Citroën's recall campaigns been done?",
      },
      answeredBy: /\b(?:rappel|campagne|recall)/,
    },
  ],
  samples: ['Aixam City sans permis 2019', 'Citroën Ami 2022', 'Ligier JS50 Sport 2020', 'Voiture sans permis Microcar M.Go'],
};
