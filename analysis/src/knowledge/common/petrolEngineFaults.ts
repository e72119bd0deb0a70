import type { WeakPoint } from '../../types/productType.ts';
import {
  DIESEL,
  ECOBOOST_10,
  LARGE_TSI,
  N43,
  OTHER_TCE,
  PRINCE_THP,
  PRINCE_VTI,
  PSA_CHAIN_ENGINE,
  SMALL_PURETECH,
  SMALL_TSI,
  TCE_12,
  dated,
} from './engines.ts';
import { allOf, anyOf, named } from './patterns.ts';

export const PURETECH_BELT: WeakPoint = {
  id: 'puretech-belt',
  ruinous: true,
  when: SMALL_PURETECH,
  unless: anyOf(DIESEL, PSA_CHAIN_ENGINE),
  years: [2012, 2022],
  topic: 'timing_belt',
  text: {
    fr: "Sur les 1.0 et 1.2 PureTech fabriqués avant juin 2022, la courroie de distribution se désagrège dans l'huile.",
    en: 'On 1.0 and 1.2 PureTech engines built before June 2022, the timing belt breaks up in the oil.',
  },
  why: {
    fr: 'Ses débris peuvent casser le moteur, et la prise en charge du constructeur exige un entretien suivi à la lettre.',
    en: "Its debris can wreck the engine, and the maker's cover requires servicing exactly to schedule.",
  },
  check: {
    fr: "Moteur froid, éclairez la courroie par le bouchon d'huile : elle ne doit être ni craquelée, ni gonflée, ni effilochée.",
    en: 'With the engine cold, shine a light on the belt through the oil filler: it must not be cracked, swollen or frayed.',
  },
  ask: {
    fr: 'La courroie de distribution a-t-elle été changée ou contrôlée, et avez-vous la facture ?',
    en: 'Has the timing belt been changed or checked, and do you have the invoice?',
  },
  answeredBy: /\b(?:courroie|distri|(?:timing|cam|wet) ?belt)/,
};

export const PURETECH_OIL: WeakPoint = {
  id: 'puretech-oil',
  when: allOf(SMALL_PURETECH, named(/\b(?:1[013]0|155)(?: ?c[hv])?\b(?![ .]?\d{3}\b)|turbo|thp/)),
  unless: anyOf(DIESEL, PSA_CHAIN_ENGINE),
  years: [2014, 2023],
  text: {
    fr: "Les 1.2 PureTech turbo d'avant février 2023 peuvent consommer beaucoup d'huile.",
    en: 'Turbocharged 1.2 PureTech engines from before February 2023 can burn a lot of oil.',
  },
  why: {
    fr: 'Une forte consommation finit souvent par un remplacement du moteur.',
    en: 'Heavy oil use often ends in a replacement engine.',
  },
  check: {
    fr: 'Tirez la jauge à froid et regardez dans le coffre : un niveau bas ou un bidon entamé doit vous alerter.',
    en: 'Pull the dipstick when cold and look in the boot: a low level or a part-used can of oil is a warning.',
  },
  ask: {
    fr: "Devez-vous rajouter de l'huile entre deux vidanges, et combien ?",
    en: 'Do you have to top up the oil between services, and by how much?',
  },
  answeredBy: /\b(?:conso\w* (?:pas |aucune )?(?:d'|en )huile|appoint|oil (?:use|consumption)|(?:burn|use)s? (?:no |any )?oil)/,
};

export const TCE_OIL: WeakPoint = {
  id: 'tce-oil',
  when: TCE_12,
  unless: anyOf(DIESEL, OTHER_TCE),
  years: [2012, 2018],
  topic: 'timing_belt',
  text: {
    fr: "Le 1.2 TCe (DIG-T chez Nissan) est connu pour sa consommation d'huile et ses casses.",
    en: 'The 1.2 TCe (DIG-T at Nissan) is known for burning oil and for outright failure.',
  },
  why: {
    fr: "Le manque d'huile use la chaîne et les soupapes, jusqu'au remplacement du moteur.",
    en: 'Low oil wears the chain and valves, until the engine has to be replaced.',
  },
  check: {
    fr: 'Contrôlez la jauge, puis écoutez le démarrage à froid : ni cliquetis de chaîne, ni ralenti irrégulier, ni fumée bleue.',
    en: 'Check the dipstick, then listen to a cold start: no chain rattle, lumpy idle or blue smoke.',
  },
  ask: {
    fr: "Le moteur consomme-t-il de l'huile, et la chaîne ou le moteur ont-ils été remplacés ?",
    en: 'Does the engine use oil, and has the chain or the engine been replaced?',
  },
  answeredBy: /\b(?:conso\w* (?:pas |aucune )?(?:d'|en )huile|moteur (?:neuf|change|remplace)|oil (?:use|consumption)|new engine)/,
};

export const THP_CHAIN: WeakPoint = {
  id: 'thp-chain',
  when: dated(PRINCE_THP),
  unless: anyOf(DIESEL, SMALL_PURETECH),
  years: [2007, 2013],
  topic: 'timing_belt',
  text: {
    fr: 'La chaîne de distribution du 1.6 THP, monté aussi sur la Mini Cooper S, se détend.',
    en: 'The timing chain on the 1.6 THP, also fitted to the Mini Cooper S, stretches.',
  },
  why: {
    fr: 'Si elle saute une dent, les soupapes peuvent toucher les pistons.',
    en: 'If it jumps a tooth, the valves can hit the pistons.',
  },
  check: {
    fr: 'Écoutez les premières secondes à froid, capot ouvert : un bruit de diesel ou de crécelle désigne la chaîne.',
    en: 'Listen to the first seconds from cold, bonnet up: a diesel-like rattle points to the chain.',
  },
  ask: {
    fr: 'La chaîne de distribution et son tendeur ont-ils été remplacés ?',
    en: 'Have the timing chain and its tensioner been replaced?',
  },
  answeredBy: /\b(?:chaine|distri|chain\b)/,
};

export const VTI_OIL: WeakPoint = {
  id: 'vti-oil',
  when: PRINCE_VTI,
  unless: anyOf(DIESEL, SMALL_PURETECH),
  years: [2007, 2015],
  text: {
    fr: "Les 1.4 et 1.6 VTi consomment de l'huile et fuient souvent par le boîtier de thermostat.",
    en: 'The 1.4 and 1.6 VTi use oil and often leak from the thermostat housing.',
  },
  why: {
    fr: 'Rouler avec des niveaux bas abîme la chaîne et le catalyseur.',
    en: 'Running with low levels damages the chain and the catalytic converter.',
  },
  check: {
    fr: "Contrôlez l'huile et le liquide de refroidissement, puis accélérez après deux minutes de ralenti : pas de fumée bleue.",
    en: 'Check the oil and coolant, then rev after two minutes of idling: no blue smoke.',
  },
  ask: {
    fr: "Faut-il rajouter de l'huile ou du liquide de refroidissement entre deux révisions ?",
    en: 'Does it need oil or coolant between services?',
  },
  answeredBy: /\b(?:conso\w* (?:pas |aucune )?(?:d'|en )huile|appoint|thermostat|oil (?:use|consumption))/,
};

export const ECOBOOST_BELT: WeakPoint = {
  id: 'ecoboost-belt',
  ruinous: true,
  when: ECOBOOST_10,
  unless: DIESEL,
  years: [2012, 2019],
  topic: 'timing_belt',
  text: {
    fr: "Le 1.0 EcoBoost a une courroie qui baigne dans l'huile et peut s'y désagréger.",
    en: 'The 1.0 EcoBoost has a belt that runs in the oil and can break up in it.',
  },
  why: {
    fr: "Ses débris bouchent la pompe à huile, et la changer demande de longues heures d'atelier.",
    en: 'Its debris blocks the oil pump, and changing it takes many workshop hours.',
  },
  check: {
    fr: "Guettez le voyant de pression d'huile à chaud, et cherchez l'huile à la norme Ford sur chaque facture de vidange.",
    en: 'Watch for the oil pressure light when hot, and look for Ford-specification oil on every service invoice.',
  },
  ask: {
    fr: 'La courroie immergée a-t-elle été remplacée, et avez-vous la facture ?',
    en: 'Has the wet belt been replaced, and do you have the invoice?',
  },
  answeredBy: /\b(?:courroie|distri|(?:timing|cam|wet) ?belt)/,
};

export const TSI_CHAIN: WeakPoint = {
  id: 'tsi-chain',
  when: dated(SMALL_TSI),
  unless: anyOf(DIESEL, named(/\b(?:golf (?:7|vii|8|viii)|gte|act)\b/)),
  years: [2006, 2012],
  topic: 'timing_belt',
  text: {
    fr: "Sur les premiers 1.2 et 1.4 TSI, la chaîne de distribution s'allonge.",
    en: 'On early 1.2 and 1.4 TSI engines, the timing chain stretches.',
  },
  why: {
    fr: 'Elle peut se décaler au démarrage et détruire le moteur.',
    en: 'It can jump at start-up and destroy the engine.',
  },
  check: {
    fr: "Faites démarrer après une nuit d'arrêt : un raclement métallique qui dure plus de deux secondes désigne la chaîne.",
    en: "Have it started after a night's rest: a metallic rattle lasting over two seconds points to the chain.",
  },
  ask: {
    fr: 'Le kit de chaîne de distribution a-t-il été remplacé ?',
    en: 'Has the timing chain kit been replaced?',
  },
  answeredBy: /\b(?:chaine|distri|chain\b)/,
};

export const TFSI_OIL: WeakPoint = {
  id: 'tfsi-oil',
  when: dated(LARGE_TSI),
  unless: DIESEL,
  years: [2008, 2012],
  text: {
    fr: "Les 1.8 et 2.0 TFSI de cette époque peuvent brûler beaucoup d'huile.",
    en: 'The 1.8 and 2.0 TFSI of this period can burn a lot of oil.',
  },
  why: {
    fr: 'Le seul remède durable est de changer les pistons et les segments.',
    en: 'The only lasting cure is new pistons and rings.',
  },
  check: {
    fr: "Tirez la jauge et passez un mouchoir dans l'échappement froid : un dépôt gras est mauvais signe.",
    en: 'Pull the dipstick and wipe a tissue inside the cold exhaust: an oily deposit is a bad sign.',
  },
  ask: {
    fr: "Combien d'huile rajoutez-vous tous les 1 000 km ?",
    en: 'How much oil do you add every 1,000 km?',
  },
  answeredBy: /\b(?:conso\w* (?:pas |aucune )?(?:d'|en )huile|segment|piston|oil (?:use|consumption))/,
};

export const N43_INJECTORS: WeakPoint = {
  id: 'n43-injectors',
  when: dated(N43),
  unless: DIESEL,
  years: [2007, 2011],
  text: {
    fr: 'Les quatre cylindres essence BMW de ces années usent injecteurs, bobines et guides de chaîne.',
    en: "BMW's four-cylinder petrol engines of these years wear out injectors, coils and chain guides.",
  },
  why: {
    fr: "Les pannes s'enchaînent et peuvent dépasser la valeur de la voiture.",
    en: "The faults come one after another and can exceed the car's value.",
  },
  check: {
    fr: 'Laissez tourner au ralenti à froid, puis accélérez en côte : ni tremblement, ni raté, ni voyant moteur.',
    en: 'Let it idle from cold, then accelerate uphill: no shaking, misfire or engine light.',
  },
  ask: {
    fr: 'Les injecteurs, les bobines ou la chaîne ont-ils été remplacés ?',
    en: 'Have the injectors, coils or chain been replaced?',
  },
  answeredBy: /\b(?:injecteur|bobine|chaine|injector|coil|chain\b)/,
};

export const PORSCHE_IMS: WeakPoint = {
  id: 'ims-bearing',
  when: dated(named(/\b(?:boxster|cayman|porsche (?:911|99[67]))\b/)),
  unless: named(/\b(?:turbo|gt[23]|718|981)\b/),
  years: [1997, 2008],
  text: {
    fr: "Ces six cylindres Porsche sont exposés à l'usure du roulement IMS et aux cylindres rayés.",
    en: 'These Porsche flat-sixes are prone to IMS bearing wear and scored bores.',
  },
  why: {
    fr: 'Dans les deux cas, le moteur peut être à refaire.',
    en: 'Either can mean an engine rebuild.',
  },
  check: {
    fr: "Comparez les sorties d'échappement et écoutez le ralenti : un côté plus noir ou un tic-tac justifie une endoscopie.",
    en: 'Compare the tailpipes and listen at idle: one sootier side or a ticking calls for a borescope inspection.',
  },
  ask: {
    fr: "Le roulement IMS a-t-il été traité, et avez-vous un rapport d'endoscopie ?",
    en: 'Has the IMS bearing been dealt with, and do you have a borescope report?',
  },
  answeredBy: /\b(?:ims\b|endoscop|borescope)/,
};
