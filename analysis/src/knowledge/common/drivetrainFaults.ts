import type { WeakPoint } from '../../types/productType.ts';
import { DSG7, MANUAL_GEARBOX, NISSAN_CVT, POWERSHIFT, WET_CLUTCH_DSG, dated } from './engines.ts';
import { anyOf, named } from './patterns.ts';

export const DSG7_CLUTCH: WeakPoint = {
  id: 'dsg7',
  when: DSG7,
  unless: anyOf(MANUAL_GEARBOX, WET_CLUTCH_DSG),
  years: [2008, 2019],
  text: {
    fr: 'La boîte DSG7 (S tronic) des petits moteurs use son embrayage et sa mécatronique.',
    en: 'The DSG7 (S tronic) gearbox on smaller engines wears its clutch and mechatronic unit.',
  },
  why: {
    fr: "Ce sont deux réparations lourdes, qui ne s'annoncent que par des à-coups.",
    en: 'Both are major repairs, and jerkiness is the only warning.',
  },
  check: {
    fr: 'Boîte chaude, roulez au pas puis démarrez en côte : ni broutement entre la 1re et la 2e, ni rapport qui clignote.',
    en: 'With the gearbox warm, creep along, then pull away uphill: no judder from first to second and no flashing gear display.',
  },
  ask: {
    fr: "L'embrayage ou la mécatronique de la boîte ont-ils été remplacés ?",
    en: "Has the gearbox's clutch or mechatronic unit been replaced?",
  },
  answeredBy: /\b(?:mecatroni|embrayage (?:neuf|change|remplace)|mechatronic|new clutch|clutch replaced)/,
};

export const POWERSHIFT_CLUTCH: WeakPoint = {
  id: 'powershift',
  when: dated(POWERSHIFT),
  unless: MANUAL_GEARBOX,
  years: [2010, 2018],
  text: {
    fr: 'La boîte Powershift de Ford est connue pour ses broutements et ses pannes de calculateur.',
    en: "Ford's Powershift gearbox is known for judder and control unit failures.",
  },
  why: {
    fr: 'Sa remise en état peut approcher la valeur de la voiture.',
    en: 'Putting it right can approach the value of the car.',
  },
  check: {
    fr: 'Enchaînez dix démarrages en douceur, à chaud : ni tremblement, ni hésitation, ni message de transmission.',
    en: 'Pull away gently ten times when warm: no shudder, hesitation or transmission message.',
  },
  ask: {
    fr: 'La boîte a-t-elle été entretenue ou réparée, et donne-t-elle des à-coups ?',
    en: 'Has the gearbox been serviced or repaired, and does it jerk?',
  },
  answeredBy: /\b(?:vidange (?:de (?:la )?)?boite|boite (?:vidangee|revisee|neuve)|a-coups|gearbox (?:oil|service)|judder)/,
};

export const EDC_CLUTCH: WeakPoint = {
  id: 'edc',
  when: dated(named(/\bedc ?6?\b/)),
  unless: MANUAL_GEARBOX,
  years: [2010, 2016],
  text: {
    fr: 'Les premières boîtes EDC de Renault ont un embrayage et un calculateur fragiles.',
    en: "Renault's early EDC gearboxes have a fragile clutch and control unit.",
  },
  why: {
    fr: 'La boîte peut perdre un rapport sur deux, ou la marche arrière.',
    en: 'The gearbox can lose every other gear, or reverse.',
  },
  check: {
    fr: 'Passez tous les rapports en mode manuel, puis reculez en côte : ni broutement, ni "boîte à contrôler".',
    en: 'Go through every gear in manual mode, then reverse uphill: no judder and no "check gearbox" message.',
  },
  ask: {
    fr: "L'embrayage ou le calculateur de la boîte ont-ils été changés ?",
    en: "Has the gearbox's clutch or control unit been changed?",
  },
  answeredBy: /\b(?:calculateur|embrayage (?:neuf|change|remplace)|control unit|new clutch)/,
};

export const ROBOTISED_GEARBOX: WeakPoint = {
  id: 'robotised-gearbox',
  when: named(/\b(?:bmp ?6?|etg ?[56]?|2-?tronic|sensodrive|dualogic|easytronic|quickshift|mmt)\b/),
  text: {
    fr: 'Cette boîte robotisée use son embrayage et son actionneur, surtout en ville.',
    en: 'This automated manual gearbox wears its clutch and actuator, especially in town.',
  },
  why: {
    fr: 'En panne, elle reste au point mort et immobilise la voiture.',
    en: 'When it fails, it sticks in neutral and strands the car.',
  },
  check: {
    fr: "Alternez marche avant et arrière à chaud : le rapport doit s'engager aussitôt, sans claquement ni voyant.",
    en: 'Switch between drive and reverse when warm: the gear must engage at once, with no clunk or warning light.',
  },
  ask: {
    fr: "L'embrayage ou l'actionneur ont-ils été remplacés ?",
    en: 'Has the clutch or the actuator been replaced?',
  },
  answeredBy: /\b(?:actionneur|embrayage|actuator|clutch)/,
};

export const CVT_WEAR: WeakPoint = {
  id: 'cvt',
  when: NISSAN_CVT,
  years: [2007, 2019],
  text: {
    fr: 'La boîte à variation continue de Nissan vieillit mal sans vidanges.',
    en: "Nissan's continuously variable gearbox ages badly without oil changes.",
  },
  why: {
    fr: 'Elle se répare rarement et se remplace en entier.',
    en: 'It is seldom repairable and is replaced whole.',
  },
  check: {
    fr: 'Accélérez après vingt minutes de route : ni sirène, ni vibration, ni régime qui oscille à vitesse stable.',
    en: "Accelerate after twenty minutes' driving: no whine, shudder or revs that hunt at a steady speed.",
  },
  ask: {
    fr: 'Quand la boîte a-t-elle été vidangée ?',
    en: 'When was the gearbox oil last changed?',
  },
  answeredBy: /\b(?:vidange (?:de (?:la )?)?boite|boite vidangee|(?:gearbox|cvt) (?:oil|fluid))/,
};

export const HYBRID_BATTERY: WeakPoint = {
  id: 'hybrid-battery',
  when: anyOf(named(/\b(?:hybride?|hsd|phev|prius|gte)\b/), /\b(?:energie|carburant|fuel) ?: hybride?\b/),
  unless: named(/\b(?:mhev|mild|micro-?hybride|shvs|bsg)\b/),
  fromAgeYears: 6,
  topic: 'battery_health',
  text: {
    fr: "La batterie de traction d'une hybride faiblit avec l'âge et les longues immobilisations.",
    en: "A hybrid's traction battery weakens with age and long spells parked.",
  },
  why: {
    fr: 'Son usure ne se lit pas au compteur, et seul un bilan en atelier la mesure.',
    en: 'The odometer does not show its wear, and only a workshop test measures it.',
  },
  check: {
    fr: "Suivez la jauge de la batterie pendant l'essai : elle ne doit pas passer de pleine à vide en quelques instants.",
    en: 'Watch the battery gauge during the drive: it must not swing from full to empty within moments.',
  },
  ask: {
    fr: 'Avez-vous un bilan récent de la batterie hybride ?',
    en: 'Do you have a recent health check of the hybrid battery?',
  },
  answeredBy: /\b(?:bilan|soh\b|check.?up hybride|toyota relax|health check)/,
};
