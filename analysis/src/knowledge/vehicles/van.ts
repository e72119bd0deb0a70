import type { ProductType } from '../../types/productType.ts';
import {
  ADBLUE_TANK,
  BITDI_OIL,
  BLUEHDI_CHAIN,
  DCI_BEARINGS,
  ECOBLUE_BELT,
  HDI_TURBO,
  MULTIJET_CHAIN,
  PARTICULATE_FILTER,
} from '../common/dieselEngineFaults.ts';
import { dated } from '../common/engines.ts';
import { named } from '../common/patterns.ts';
import { PURETECH_BELT, TCE_OIL } from '../common/petrolEngineFaults.ts';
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
  PAPERS_MATCH,
  PAPERS_ON_RECEIPT,
  REGISTRATION,
  SERVICING,
  TAKATA_AIRBAG,
  TIMING_BELT,
  WALK_ROUND_ON_RECEIPT,
} from '../common/vehiclePapers.ts';

export const VAN: ProductType = {
  id: 'van',
  category: 'vehicles',
  handling: 'vehicle',
  keyFacts: [INSPECTION, { ...SERVICING, blocksFromEuros: 2500 }, REGISTRATION, TIMING_BELT, ACCIDENTS],
  questions: [
    {
      id: 'ask-use',
      fr: 'À quoi servait le véhicule : livraisons, chantiers, remorquage ?',
      en: 'What was the van used for: deliveries, building sites, towing?',
      answeredBy: /\b(?:chantier|artisan|usage|servi|utilise pour|demenagement|used for|courier)/,
    },
    {
      id: 'ask-vat',
      fr: 'Le prix est-il TTC, et le véhicule appartient-il à une société ?',
      en: 'Does the price include VAT, and does the van belong to a company?',
      answeredBy: /\b(?:tva|ttc|ht\b|hors taxe|vat\b)/,
    },
    HISTORY_REPORT,
    KEYS,
  ],
  onSite: [
    COLD_START,
    {
      id: 'clutch',
      unless: /\b(?:electrique|electric|boite auto\w*)\b/,
      fr: "Accélérez à fond en quatrième à bas régime : si le moteur s'emballe sans que la vitesse suive, l'embrayage patine.",
      en: 'Floor it in fourth at low revs: if the revs rise and the speed does not, the clutch is slipping.',
    },
    {
      id: 'load-area',
      fr: 'Regardez sous le plancher et les bas de caisse, puis manœuvrez chaque porte : ni rouille perforante, ni arrière affaissé.',
      en: 'Look under the floor and sills, then work every door: no rust holes and no sagging rear.',
    },
    PAPERS_MATCH,
    MILEAGE_TRAIL,
    HANDOVER_PAPERS,
  ],
  proofs: [
    HISTOVEC,
    COLD_START_VIDEO,
    {
      id: 'proof-load-area',
      fr: "Pouvez-vous photographier l'espace de chargement vide, le toit et le dessous ?",
      en: 'Could you photograph the empty load area, the roof and the underside?',
    },
  ],
  onReceipt: [PAPERS_ON_RECEIPT, WALK_ROUND_ON_RECEIPT],
  weakPoints: [
    { ...BLUEHDI_CHAIN, unless: named(/\b(?:boxer|jumper)\b/) },
    ECOBLUE_BELT,
    PURETECH_BELT,
    TCE_OIL,
    BITDI_OIL,
    ADBLUE_TANK,
    HDI_TURBO,
    DCI_BEARINGS,
    MULTIJET_CHAIN,
    {
      id: 'gearbox-bearings',
      when: dated(named(/\b(?:trafic|vivaro|primastar)\b/)),
      years: [2001, 2014],
      text: {
        fr: "Les roulements de boîte de vitesses de ce fourgon s'usent tôt.",
        en: "This van's gearbox bearings wear early.",
      },
      why: {
        fr: 'La boîte est alors à refaire ou à échanger.',
        en: 'The gearbox then needs rebuilding or exchanging.',
      },
      check: {
        fr: "Accélérez puis relâchez en cinquième et en sixième : ni sifflement, ni levier qui bouge d'avant en arrière.",
        en: 'Accelerate and lift off in fifth and sixth: no whine and no gear lever rocking back and forth.',
      },
      ask: {
        fr: 'La boîte de vitesses a-t-elle été refaite ou vidangée ?',
        en: 'Has the gearbox been rebuilt or had its oil changed?',
      },
      answeredBy: /\b(?:boite (?:de vitesses? )?(?:neuve|refaite|changee|remplacee|vidangee)|gearbox (?:rebuilt|replaced|oil))/,
    },
    TAKATA_AIRBAG,
    PARTICULATE_FILTER,
  ],
  samples: [
    'Renault Trafic L2H1 2.0 dCi 115 fourgon',
    'Ford Transit Custom 2.0 EcoBlue 130',
    'Citroën Jumpy 1.5 BlueHDi utilitaire',
    'Fiat Ducato fourgon 2.3 Multijet',
  ],
};
