import type { ProductType } from '../../types/productType.ts';
import { anyOf, named } from '../common/patterns.ts';
import { CRASH_MARKS, FALLS, FORK, STOCK_PARTS } from '../common/twoWheeler.ts';
import {
  HANDOVER_PAPERS,
  HISTOVEC,
  KEYS,
  LIGHT_VEHICLE_INSPECTION,
  PAPERS_MATCH,
  PAPERS_ON_RECEIPT,
  REGISTRATION,
  SERVICING,
  WALK_ROUND_ON_RECEIPT,
} from '../common/vehiclePapers.ts';

const ELECTRIC = anyOf(named(/\b(?:electrique|electric|niu|super soco|silence|ce ?0[24])\b/), /\b(?:energie|carburant) ?: electrique\b/);

export const SCOOTER: ProductType = {
  id: 'scooter',
  category: 'vehicles',
  handling: 'vehicle',
  keyFacts: [
    REGISTRATION,
    {
      topic: 'working_order',
      blocksFromEuros: 300,
      checkableOnSite: true,
      ask: {
        fr: 'Démarre-t-il du premier coup et roule-t-il sans frais à prévoir ?',
        en: 'Does it start first time and ride with no work needed?',
      },
    },
    { ...SERVICING, blocksFromEuros: 2000 },
    LIGHT_VEHICLE_INSPECTION,
    FALLS,
    {
      topic: 'battery_health',
      when: ELECTRIC,
      checkableOnSite: false,
      ask: {
        fr: "Quelle distance parcourez-vous aujourd'hui avec une charge ?",
        en: 'How far does it now go on one charge?',
      },
    },
  ],
  questions: [
    {
      id: 'ask-drive-belt',
      unless: ELECTRIC,
      fromAgeYears: 2,
      fr: 'Quand la courroie et les galets ont-ils été changés ?',
      en: 'When were the drive belt and rollers changed?',
      answeredBy: /\b(?:courroie|galet|variateur|belt|roller)/,
    },
    STOCK_PARTS,
    KEYS,
  ],
  onSite: [
    {
      id: 'ride',
      topic: 'working_order',
      fr: "Démarrez à froid et roulez : l'accélération doit être régulière, sans broutement, et chaque frein doit mordre.",
      en: 'Start it from cold and ride: it must pull smoothly, with no judder, and each brake must bite.',
    },
    PAPERS_MATCH,
    {
      id: 'ignition-lock',
      fr: "Examinez le contacteur et l'antivol de direction : une serrure forcée ou des clés dépareillées évoquent un vol.",
      en: 'Examine the ignition and steering lock: a forced barrel or mismatched keys suggest a theft.',
    },
    CRASH_MARKS,
    FORK,
    HANDOVER_PAPERS,
  ],
  proofs: [
    HISTOVEC,
    {
      id: 'proof-video',
      topic: 'working_order',
      fr: 'Pouvez-vous filmer le tour du scooter, puis sa mise en route avec le compteur visible ?',
      en: 'Could you film all round the scooter, then start it with the odometer in view?',
    },
  ],
  onReceipt: [PAPERS_ON_RECEIPT, WALK_ROUND_ON_RECEIPT],
  weakPoints: [
    {
      id: 'master-key',
      when: named(/\b(?:piaggio|vespa|mp3)\b/),
      unless: named(/\b(?:50 ?(?:cc|cm3)?|zip|typhoon|px)\b/),
      years: [2000, 2021],
      text: {
        fr: "L'antidémarrage Piaggio dépend d'une clé maîtresse, souvent marron.",
        en: "Piaggio's immobiliser depends on a master key, often brown.",
      },
      why: {
        fr: 'Sans elle, refaire une clé devient compliqué et coûteux.',
        en: 'Without it, getting a new key is awkward and costly.',
      },
      check: {
        fr: "Démarrez avec chacune des clés, la clé maîtresse comprise : le voyant d'antidémarrage doit s'éteindre.",
        en: 'Start it with each key, the master included: the immobiliser light must go out.',
      },
      ask: {
        fr: 'Avez-vous la clé maîtresse ?',
        en: 'Do you have the master key?',
      },
      answeredBy: /\b(?:(?:cle|clef) (?:marron|maitre|rouge|master)|(?:master|brown) key)/,
    },
    {
      id: 'tilt-lock',
      when: named(/\b(?:mp3|metropolis)\b/),
      text: {
        fr: "Le train avant de ces trois-roues prend du jeu, et son blocage d'inclinaison tombe en panne.",
        en: 'The front end of these three-wheelers develops play, and its tilt lock fails.',
      },
      why: {
        fr: "Sa remise en état demande beaucoup de main-d'œuvre.",
        en: 'Putting it right takes a lot of labour.',
      },
      check: {
        fr: "Bloquez et débloquez l'inclinaison cinq fois, puis tournez le guidon : ni alarme, ni voyant rouge, ni cran au centre.",
        en: 'Lock and release the tilt five times, then turn the bars: no alarm, red light or notch at the centre.',
      },
      ask: {
        fr: 'Le blocage du train avant fonctionne-t-il, et les roulements ont-ils été changés ?',
        en: 'Does the tilt lock work, and have the bearings been changed?',
      },
      answeredBy: /\b(?:roll.?lock|train avant|roulement|tilt)/,
    },
    {
      id: 'theft-recovery',
      when: named(/\bt-? ?max ?\d*\b/),
      text: {
        fr: "Le TMAX est l'un des deux-roues les plus volés.",
        en: 'The TMAX is one of the most stolen two-wheelers.',
      },
      why: {
        fr: 'Un scooter maquillé peut vous être saisi, même acheté de bonne foi.',
        en: 'A disguised stolen scooter can be seized, even if you bought it in good faith.',
      },
      check: {
        fr: 'Éclairez le numéro de cadre : les caractères doivent être réguliers, sans meulage, soudure ni peinture fraîche.',
        en: 'Shine a light on the frame number: the characters must be even, with no grinding, welding or fresh paint.',
      },
      ask: {
        fr: "A-t-il déjà été volé, et avez-vous toutes les clés d'origine ?",
        en: 'Has it ever been stolen, and do you have all the original keys?',
      },
      answeredBy: /\b(?:vole\b|histo ?vec|stolen)/,
    },
  ],
  samples: ['Scooter Yamaha XMAX 125 2019', 'Vespa Primavera 125', 'Piaggio MP3 500 2018', 'Scooter Peugeot Kisbee 50cc'],
};
