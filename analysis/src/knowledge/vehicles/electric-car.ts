import type { ProductType } from '../../types/productType.ts';
import { named } from '../common/patterns.ts';
import {
  ACCIDENTS,
  HANDOVER_PAPERS,
  HISTORY_REPORT,
  HISTOVEC,
  INSPECTION,
  MILEAGE_TRAIL,
  OWNERS,
  PAPERS_MATCH,
  PAPERS_ON_RECEIPT,
  REGISTRATION,
  SERVICING,
  WALK_ROUND_ON_RECEIPT,
} from '../common/vehiclePapers.ts';

export const ELECTRIC_CAR: ProductType = {
  id: 'electric-car',
  category: 'vehicles',
  handling: 'vehicle',
  keyFacts: [
    {
      topic: 'battery_health',
      fromAgeYears: 2,
      blocksFromEuros: 4000,
      checkableOnSite: false,
      ask: {
        fr: "Avez-vous un certificat récent de l'état de santé de la batterie (SoH) ?",
        en: "Do you have a recent certificate of the battery's state of health (SoH)?",
      },
    },
    INSPECTION,
    REGISTRATION,
    SERVICING,
    ACCIDENTS,
  ],
  questions: [
    {
      id: 'ask-range',
      fr: 'Quelle autonomie réelle obtenez-vous, en été et en hiver ?',
      en: 'What real range do you get, in summer and in winter?',
      answeredBy: /\b(?:autonomie|range\b)/,
    },
    {
      id: 'ask-charging',
      fr: 'Quels câbles sont fournis, et accepte-t-elle la charge rapide ?',
      en: 'Which cables are included, and does it take rapid charging?',
      answeredBy: /\b(?:cables?\b|ccs|combo|chademo|charge rapide|(?:rapid|fast) charg)/,
    },
    HISTORY_REPORT,
    OWNERS,
  ],
  onSite: [
    {
      id: 'charge',
      fr: 'Branchez-la à une borne, rapide si possible : la charge doit démarrer du premier coup, sur une prise sans broche noircie.',
      en: 'Plug it into a charger, a rapid one if possible: charging must start first time, and no pin should be blackened.',
    },
    {
      id: 'range',
      topic: 'battery_health',
      fr: "Notez le pourcentage avant et après vingt kilomètres, et comparez l'autonomie qui en découle à celle annoncée.",
      en: 'Note the percentage before and after twenty kilometres, and compare the range that implies with the advertised one.',
    },
    {
      id: 'underside',
      topic: 'accident_free',
      fr: 'Regardez dessous : le carter de la batterie ne doit pas être enfoncé, ni les disques de frein rongés de rouille.',
      en: 'Look underneath: the battery casing must not be dented, nor the brake discs eaten by rust.',
    },
    PAPERS_MATCH,
    MILEAGE_TRAIL,
    HANDOVER_PAPERS,
  ],
  proofs: [
    HISTOVEC,
    {
      id: 'proof-full-charge',
      topic: 'battery_health',
      fr: "Pouvez-vous photographier le tableau de bord chargé à 100 %, avec l'autonomie et le kilométrage ?",
      en: 'Could you photograph the dashboard at 100% charge, showing the range and mileage?',
    },
  ],
  onReceipt: [
    PAPERS_ON_RECEIPT,
    WALK_ROUND_ON_RECEIPT,
    {
      id: 'receipt-charge',
      fr: 'Lancez une recharge le jour même avec chacun des câbles fournis.',
      en: 'Start a charge the same day with each of the cables supplied.',
    },
  ],
  weakPoints: [
    {
      id: 'battery-lease',
      when: named(/\b(?:zoe|twizy|fluence|kangoo)\b/),
      years: [2011, 2021],
      text: {
        fr: 'Beaucoup de Renault électriques de ces années ont une batterie en location.',
        en: 'Many electric Renaults of these years have a leased battery.',
      },
      why: {
        fr: "Elle n'appartient alors pas au vendeur, et son loyer mensuel s'ajoute au prix.",
        en: 'It then does not belong to the seller, and its monthly rent comes on top of the price.',
      },
      check: {
        fr: "Lisez la facture d'achat ou de rachat de la batterie ; à défaut, faites transférer le contrat Mobilize (DIAC).",
        en: "Read the invoice for the battery's purchase or buy-out; failing that, have the Mobilize (DIAC) contract transferred.",
      },
      ask: {
        fr: 'La batterie est-elle en location, ou vous appartient-elle ?',
        en: 'Is the battery leased, or do you own it?',
      },
      answeredBy:
        /\b(?:achat integral|location (?:de (?:la )?)?batterie|(?:sans|pas de) location|batteries? (?:en location|louee|achetee|rachetee|incluse|en (?:pleine )?propriete)|proprietaire de la batterie|diac|battery (?:is )?(?:owned|leased?|included))/,
    },
    {
      id: 'zoe-motor',
      when: named(/\bzoe\b/),
      years: [2012, 2020],
      text: {
        fr: 'Les roulements du moteur et le chargeur embarqué sont les points faibles de la Zoé.',
        en: "The motor bearings and on-board charger are the Zoé's weak points.",
      },
      why: {
        fr: "Le réseau remplace souvent l'ensemble, pour une grande part de la valeur de la voiture.",
        en: "Dealers often replace the whole unit, for much of the car's value.",
      },
      check: {
        fr: 'Roulez radio éteinte et levez le pied : ni grondement ni cliquetis, et aucun message "charge impossible" à la borne.',
        en: 'Drive with the radio off and lift off: no rumble or ticking, and no "charging impossible" message at the charger.',
      },
      ask: {
        fr: 'Le moteur ou le chargeur ont-ils déjà été remplacés ?',
        en: 'Has the motor or the charger ever been replaced?',
      },
      answeredBy: /\b(?:(?:moteur|chargeur) (?:neuf|change|remplace)|roulement|(?:motor|charger) replaced)/,
    },
    {
      id: 'leaf-battery',
      when: named(/\b(?:leaf|e-?nv ?200)\b/),
      text: {
        fr: "La batterie de cette Nissan n'a pas de refroidissement liquide et vieillit plus vite que d'autres.",
        en: "This Nissan's battery has no liquid cooling and ages faster than others.",
      },
      why: {
        fr: "L'autonomie baisse, et sa prise rapide CHAdeMO se raréfie sur les bornes.",
        en: 'Range drops, and its CHAdeMO rapid plug is becoming rare at chargers.',
      },
      check: {
        fr: 'Affichez la jauge de capacité, distincte de celle de charge : une batterie en bon état montre ses douze barres.',
        en: 'Bring up the capacity gauge, which is not the charge gauge: a healthy battery shows all twelve bars.',
      },
      ask: {
        fr: 'Combien de barres de capacité reste-t-il sur douze ?',
        en: 'How many of the twelve capacity bars are left?',
      },
      answeredBy: /\b(?:barres?\b|soh\b|12 ?\/ ?12|bars\b)/,
    },
    {
      id: 'tesla-arms',
      when: named(/\b(?:tesla|model [3ysx])\b/),
      fromAgeYears: 3,
      text: {
        fr: 'Les bras de suspension avant des Tesla prennent du jeu et grincent.',
        en: 'Tesla front suspension arms develop play and creak.',
      },
      why: {
        fr: 'Un jeu important entraîne une contre-visite au contrôle technique.',
        en: 'Serious play fails the contrôle technique.',
      },
      check: {
        fr: "Passez un ralentisseur et braquez à l'arrêt, vitres ouvertes : aucun grincement de vieux sommier.",
        en: 'Drive over a speed bump and steer at a standstill, windows down: no creak like an old bed.',
      },
      ask: {
        fr: 'Les bras de suspension ont-ils été remplacés ?',
        en: 'Have the suspension arms been replaced?',
      },
      answeredBy: /\b(?:bras de suspension|triangles?|control arm|suspension arm)/,
    },
    {
      id: 'iccu',
      when: named(/\b(?:ioniq ?[56]|ev6|gv60)\b/),
      years: [2021, 2024],
      text: {
        fr: "Le module de charge ICCU de ce modèle a fait l'objet de rappels.",
        en: "This model's ICCU charging unit has been subject to recalls.",
      },
      why: {
        fr: "En panne, il ne recharge plus la batterie 12 V et la voiture s'arrête.",
        en: 'When it fails, the 12 V battery is no longer charged and the car stops.',
      },
      check: {
        fr: "Essayez une charge sur borne lente, et cherchez le rappel ICCU dans l'historique d'atelier.",
        en: 'Try charging on a slow charger, and look for the ICCU recall in the workshop history.',
      },
      ask: {
        fr: "Les rappels de l'ICCU ont-ils été faits ?",
        en: 'Have the ICCU recalls been done?',
      },
      answeredBy: /\b(?:iccu|rappels?\b|recall)/,
    },
    {
      id: 'onboard-charger',
      when: named(/\b(?:e-?2008|e-?208|corsa-?e|mokka-?e|e-?c4)\b/),
      years: [2019, 2022],
      text: {
        fr: 'Le chargeur embarqué et le compresseur de climatisation de ce modèle sont fragiles.',
        en: "This model's on-board charger and air conditioning compressor are fragile.",
      },
      why: {
        fr: 'Sans eux, plus de recharge à domicile ou de refroidissement de la batterie.',
        en: 'Without them, there is no home charging or no battery cooling.',
      },
      check: {
        fr: 'Chargez dix minutes sur une borne lente, puis mettez la climatisation à fond : ni voyant rouge, ni grondement.',
        en: 'Charge for ten minutes on a slow charger, then run the air conditioning flat out: no red light or drone.',
      },
      ask: {
        fr: 'Le chargeur embarqué ou le compresseur ont-ils été remplacés ?',
        en: 'Has the on-board charger or the compressor been replaced?',
      },
      answeredBy: /\b(?:obc\b|chargeur (?:embarque )?(?:neuf|change|remplace)|compresseur|compressor)/,
    },
  ],
  samples: ['Renault Zoé R110 Intens 2019', 'Tesla Model 3 Long Range 2021', 'Peugeot e-208 GT électrique', 'Nissan Leaf 40 kWh 2018'],
};
