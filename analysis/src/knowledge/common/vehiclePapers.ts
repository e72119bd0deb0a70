import type { Check, KeyFact, Question, WeakPoint } from '../../types/productType.ts';
import { allOf, anyOf, named } from './patterns.ts';

/** Ages are counted in calendar years, so only from 5 is a car sure to be over 4 years old. */
export const INSPECTION: KeyFact = {
  topic: 'inspection',
  fromAgeYears: 5,
  blocksFromEuros: 0,
  checkableOnSite: false,
  ask: {
    fr: 'Le contrôle technique a-t-il moins de 6 mois, et quelles défaillances relève-t-il ?',
    en: 'Is the contrôle technique (roadworthiness test) under 6 months old, and which faults does it list?',
  },
};

export const LIGHT_VEHICLE_INSPECTION: KeyFact = {
  topic: 'inspection',
  fromAgeYears: 6,
  checkableOnSite: false,
  ask: {
    fr: 'Avez-vous un contrôle technique de moins de 6 mois pour la vente ?',
    en: 'Do you have a contrôle technique (roadworthiness test) under 6 months old for the sale?',
  },
};

export const SERVICING: KeyFact = {
  topic: 'service_history',
  fromAgeYears: 1,
  checkableOnSite: false,
  ask: {
    fr: "Avez-vous le carnet et les factures d'entretien, et de quand date la dernière révision ?",
    en: 'Do you have the service book and invoices, and when was the last service?',
  },
};

export const REGISTRATION: KeyFact = {
  topic: 'registration',
  blocksFromEuros: 0,
  checkableOnSite: true,
  ask: {
    fr: 'La carte grise est-elle à votre nom, avec un certificat de non-gage de moins de 15 jours ?',
    en: 'Is the carte grise (registration) in your name, with a no-lien certificate under 15 days old?',
  },
};

export const ACCIDENTS: KeyFact = {
  topic: 'accident_free',
  checkableOnSite: false,
  ask: {
    fr: 'Le véhicule a-t-il déjà été accidenté ou repeint ?',
    en: 'Has the vehicle ever been in an accident or been resprayed?',
  },
};

export const TIMING_BELT: KeyFact = {
  topic: 'timing_belt',
  fromAgeYears: 6,
  unless: anyOf(/\b(?:(?:moteur|distribution) (?:a|par) chaine|timing chain)\b/, allOf(/\b(?:toyota|lexus)\b/, /\b(?:hybride?|hsd)\b/)),
  checkableOnSite: false,
  ask: {
    fr: "La distribution est-elle à chaîne ou à courroie, et si c'est une courroie, quand a-t-elle été changée ?",
    en: 'Does it have a timing chain or a belt, and if a belt, when was it changed?',
  },
};

export const OWNERS: Question = {
  id: 'ask-owners',
  fr: 'Depuis quand avez-vous le véhicule, et combien de propriétaires a-t-il eus ?',
  en: 'How long have you had the vehicle, and how many owners has it had?',
  answeredBy:
    /\b(?:(?:premiere|seconde|deuxieme|troisieme|[1-4] ?(?:ere|er|re|eme|e|nde|nd)?) main|proprietaire|proprio|achetee? neu[fv]|owners?\b|owned|from new)/,
};

export const KEYS: Question = {
  id: 'ask-keys',
  fr: 'Avez-vous le double des clés ?',
  en: 'Do you have the spare key?',
  answeredBy:
    /\b(?:(?:2|3|deux|trois|double des?|une seule|1 seule|une|1|jeux? de) (?:cles?|clefs?|cartes?(?! grise))\b|(?:2|two|both|spare|one|single) keys?)/,
};

export const PAPERS_MATCH: Check = {
  id: 'vin',
  topic: 'registration',
  fr: "Comparez le numéro frappé sur le châssis au champ E de la carte grise, et le titulaire à la pièce d'identité du vendeur.",
  en: "Match the number stamped on the chassis to field E of the carte grise, and the holder's name to the seller's ID.",
};

export const HANDOVER_PAPERS: Check = {
  id: 'handover-papers',
  fr: 'Repartez avec la carte grise barrée et signée, le Cerfa 15776, le code de cession et un non-gage de moins de 15 jours.',
  en: 'Leave with the crossed-out, signed carte grise, form Cerfa 15776, the transfer code and a no-lien certificate under 15 days old.',
};

export const MILEAGE_TRAIL: Check = {
  id: 'mileage',
  topic: 'service_history',
  fr: "Suivez le kilométrage de facture en facture et sur HistoVec : il doit monter régulièrement jusqu'à celui du compteur.",
  en: 'Follow the mileage through the invoices and on HistoVec: it must rise steadily to the figure on the odometer.',
};

export const COLD_START: Check = {
  id: 'cold-start',
  topic: 'working_order',
  fr: "Démarrez moteur froid (touchez le capot) : ni claquement ni fumée bleue, et les voyants s'allument puis s'éteignent tous.",
  en: 'Start the engine cold (feel the bonnet): no rattle or blue smoke, and every warning light comes on, then goes out.',
};

export const HISTOVEC: Check = {
  id: 'proof-histovec',
  topic: 'serial_number',
  fr: "Pouvez-vous m'envoyer le lien du rapport HistoVec ? Il est gratuit sur histovec.interieur.gouv.fr.",
  en: 'Could you send me the link to the HistoVec report? It is free on histovec.interieur.gouv.fr.',
};

export const HISTORY_REPORT: Question = {
  id: 'ask-history-report',
  topic: 'serial_number',
  fr: "Pouvez-vous me partager le rapport HistoVec, l'historique officiel et gratuit du véhicule ?",
  en: "Could you share the HistoVec report, the vehicle's free official history?",
  answeredBy: /\b(?:histo ?vec|car ?vertical|autoviza|rapport d'historique|history report)/,
};

export const COLD_START_VIDEO: Check = {
  id: 'proof-cold-start',
  topic: 'working_order',
  fr: "Pouvez-vous filmer un démarrage à froid, en montrant le compteur, les voyants puis l'échappement ?",
  en: 'Could you film a cold start, showing the odometer, the warning lights and then the exhaust?',
};

export const PAPERS_ON_RECEIPT: Check = {
  id: 'receipt-papers',
  topic: 'registration',
  fr: 'Contrôlez le numéro de châssis, la carte grise barrée et le certificat de cession avant de signer le bon de livraison.',
  en: 'Check the chassis number, the crossed-out carte grise and the transfer certificate before signing the delivery note.',
};

export const WALK_ROUND_ON_RECEIPT: Check = {
  id: 'receipt-walk-round',
  topic: 'working_order',
  fr: 'Faites le tour du véhicule en plein jour, démarrez-le et notez sur le bon tout choc, voyant ou écart de kilométrage.',
  en: 'Walk round the vehicle in daylight, start it and write any dent, warning light or mileage gap on the delivery note.',
};

export const TAKATA_AIRBAG: WeakPoint = {
  id: 'takata-airbag',
  unless: named(/\b(?:renault|dacia|clio|twingo|megane|scenic|captur|kangoo|sandero|duster)\b/),
  years: [1998, 2019],
  text: {
    fr: 'Des véhicules de ces années ont un airbag Takata rappelé ; seul le numéro VIN dit si celui-ci est concerné.',
    en: 'Some vehicles of these years have a recalled Takata airbag; only the VIN tells whether this one does.',
  },
  why: {
    fr: 'Sous rappel "stop drive", il est interdit de rouler jusqu\'au remplacement, qui est gratuit.',
    en: 'Under a "stop drive" recall, it may not be driven until the airbag is replaced, which is free.',
  },
  check: {
    fr: 'Saisissez le VIN (champ E de la carte grise) sur la page des rappels du constructeur avant de prendre le volant.',
    en: "Enter the VIN (field E of the carte grise) on the maker's recall page before driving it.",
  },
  ask: {
    fr: 'Le véhicule est-il concerné par le rappel des airbags Takata, et si oui, ont-ils été remplacés ?',
    en: 'Is the vehicle covered by the Takata airbag recall, and if so, have the airbags been replaced?',
  },
  answeredBy: /\b(?:takata|airbags? (?:change|remplace|replaced)|rappels? (?:d'|des )?airbag|airbag recall)/,
};
