import type { WeakPoint } from '../../types/productType.ts';
import {
  BITDI,
  BLUEHDI,
  BLUEHDI_15,
  DCI_15,
  DIESEL,
  ECOBLUE_20,
  HDI_16,
  INGENIUM_DIESEL,
  MULTIJET_13,
  N47,
  PETROL,
  SKYACTIV_DIESEL,
  TDI_16,
  dated,
} from './engines.ts';
import { anyOf, named } from './patterns.ts';

export const BLUEHDI_CHAIN: WeakPoint = {
  id: 'bluehdi-chain',
  when: BLUEHDI_15,
  unless: PETROL,
  years: [2017, 2023],
  text: {
    fr: "La chaîne d'arbres à cames du 1.5 BlueHDi de 2017 à 2023 peut casser ; elle fait l'objet d'un rappel.",
    en: 'The camshaft chain on the 2017 to 2023 1.5 BlueHDi can snap, and is subject to a recall.',
  },
  why: {
    fr: "Sa rupture détruit le haut moteur ; la prise en charge, jusqu'à 10 ans ou 240 000 km, est soumise à conditions.",
    en: 'A break wrecks the top of the engine; cover, up to 10 years or 240,000 km, has conditions.',
  },
  check: {
    fr: "Écoutez le haut du moteur à froid : un cliquetis métallique désigne la chaîne. Demandez l'attestation du rappel.",
    en: 'Listen to the top of the engine from cold: a metallic rattle points to the chain. Ask for the recall certificate.',
  },
  ask: {
    fr: "Le rappel de la chaîne d'arbres à cames a-t-il été fait, et a-t-elle été remplacée ?",
    en: 'Has the camshaft chain recall been done, and was the chain replaced?',
  },
  answeredBy: /\b(?:chaine|arbres? a cames?|8 ?mm|chain\b|camshaft)/,
};

export const ADBLUE_TANK: WeakPoint = {
  id: 'adblue-tank',
  when: BLUEHDI,
  unless: PETROL,
  years: [2013, 2023],
  text: {
    fr: "Le réservoir d'AdBlue des moteurs BlueHDi tombe souvent en panne.",
    en: 'The AdBlue tank on BlueHDi engines often fails.',
  },
  why: {
    fr: 'Il se remplace en entier, et un compte à rebours finit par interdire le démarrage.',
    en: 'It is replaced as a whole, and a countdown eventually stops the engine from starting.',
  },
  check: {
    fr: 'Regardez le tableau de bord après l\'essai : ni voyant UREA, ni "défaut antipollution", ni "démarrage interdit dans".',
    en: 'Look at the dashboard after the drive: no UREA light, emissions fault or "starting prevented in" message.',
  },
  ask: {
    fr: "Le réservoir d'AdBlue a-t-il été remplacé, ou un défaut antipollution est-il déjà apparu ?",
    en: 'Has the AdBlue tank been replaced, or has an emissions fault ever appeared?',
  },
  answeredBy: /\b(?:ad ?-?blue|uree|urea|anti-?pollution)/,
};

export const HDI_TURBO: WeakPoint = {
  id: 'hdi-turbo',
  when: dated(HDI_16),
  unless: anyOf(PETROL, BLUEHDI),
  years: [2004, 2010],
  text: {
    fr: "Sur les premiers 1.6 HDi et TDCi, les joints d'injecteurs fuient et encrassent l'huile.",
    en: 'On early 1.6 HDi and TDCi engines, the injector seals leak and foul the oil.',
  },
  why: {
    fr: 'Le turbo, mal graissé, finit par casser.',
    en: 'Starved of oil, the turbo eventually fails.',
  },
  check: {
    fr: 'Regardez au pied des injecteurs : du goudron noir, un "pschit" régulier ou une odeur d\'échappement signalent la fuite.',
    en: 'Look at the base of the injectors: black tar, a rhythmic chuffing or exhaust fumes mean a leak.',
  },
  ask: {
    fr: "Les joints d'injecteurs ou le turbo ont-ils été remplacés ?",
    en: 'Have the injector seals or the turbo been replaced?',
  },
  answeredBy: /\b(?:injecteur|turbo (?:neuf|change|remplace)|injector|new turbo)/,
};

export const DCI_BEARINGS: WeakPoint = {
  id: 'dci-bearings',
  when: dated(DCI_15),
  years: [2001, 2008],
  text: {
    fr: 'Les premiers 1.5 dCi souffrent de leur injection et de leurs coussinets de bielle.',
    en: 'Early 1.5 dCi engines suffer from injection faults and worn big-end bearings.',
  },
  why: {
    fr: 'Chacune de ces pannes peut coûter plus que le véhicule.',
    en: 'Either fault can cost more than the vehicle.',
  },
  check: {
    fr: 'Redémarrez à chaud et accélérez doucement : ni démarrage laborieux, ni cognement sourd en bas du moteur.',
    en: 'Restart it hot and rev gently: no laboured start and no dull knock low in the engine.',
  },
  ask: {
    fr: 'Les injecteurs ou les coussinets de bielle ont-ils été changés ?',
    en: 'Have the injectors or big-end bearings been changed?',
  },
  answeredBy: /\b(?:injecteur|coussinet|injector|bearing)/,
};

export const N47_CHAIN: WeakPoint = {
  id: 'n47-chain',
  when: dated(N47),
  unless: PETROL,
  years: [2007, 2014],
  topic: 'timing_belt',
  text: {
    fr: "La chaîne de distribution du diesel BMW N47 s'use et peut casser.",
    en: "The timing chain on BMW's N47 diesel wears and can snap.",
  },
  why: {
    fr: "Placée côté boîte, elle ne se change qu'au prix d'un gros démontage.",
    en: 'It sits on the gearbox side, so changing it means major dismantling.',
  },
  check: {
    fr: "Écoutez l'arrière du moteur, côté pare-brise, en accélérant un peu : un frottement cyclique désigne la chaîne.",
    en: 'Listen at the back of the engine, by the windscreen, with light revs: a rhythmic scraping points to the chain.',
  },
  ask: {
    fr: "La chaîne de distribution a-t-elle été remplacée, facture à l'appui ?",
    en: 'Has the timing chain been replaced, with an invoice to show for it?',
  },
  answeredBy: /\b(?:chaine|distri|chain\b)/,
};

export const ECOBLUE_BELT: WeakPoint = {
  id: 'ecoblue-belt',
  when: ECOBLUE_20,
  years: [2016, 2023],
  topic: 'timing_belt',
  text: {
    fr: "La courroie de distribution du 2.0 EcoBlue de Ford baigne dans l'huile et s'use avant l'heure.",
    en: "The timing belt on Ford's 2.0 EcoBlue runs in oil and wears out early.",
  },
  why: {
    fr: "Ses débris privent le moteur d'huile, souvent sans prévenir.",
    en: 'Its debris starves the engine of oil, often without warning.',
  },
  check: {
    fr: "Vérifiez sur les factures qu'aucune vidange n'a été retardée, et guettez le voyant d'huile ou une pédale de frein dure.",
    en: 'Make sure from the invoices that no oil change was late, and watch for the oil light or a hard brake pedal.',
  },
  ask: {
    fr: 'La courroie de distribution a-t-elle été remplacée, et à quel kilométrage ?',
    en: 'Has the timing belt been replaced, and at what mileage?',
  },
  answeredBy: /\b(?:courroie|distri|(?:timing|cam|wet) ?belt)/,
};

export const TDI_EGR: WeakPoint = {
  id: 'tdi-egr',
  when: dated(TDI_16),
  years: [2009, 2014],
  text: {
    fr: 'La vanne EGR et les injecteurs sont les points faibles du 1.6 TDI.',
    en: 'The EGR valve and injectors are the weak points of the 1.6 TDI.',
  },
  why: {
    fr: "Le moteur passe en mode dégradé, et la vanne est difficile d'accès.",
    en: 'The engine goes into limp mode, and the valve is hard to reach.',
  },
  check: {
    fr: 'Accélérez franchement en troisième : ni trou de puissance, ni voyant de préchauffage qui clignote.',
    en: 'Accelerate hard in third: no flat spot and no flashing glow plug light.',
  },
  ask: {
    fr: 'La vanne EGR ou des injecteurs ont-ils été remplacés ?',
    en: 'Has the EGR valve or any injector been replaced?',
  },
  answeredBy: /\b(?:egr\b|injecteur|injector)/,
};

export const BITDI_OIL: WeakPoint = {
  id: 'bitdi-oil',
  when: BITDI,
  years: [2010, 2015],
  text: {
    fr: "Le 2.0 BiTDI 180 de Volkswagen peut se mettre à consommer énormément d'huile.",
    en: "Volkswagen's 2.0 BiTDI 180 can start to use a great deal of oil.",
  },
  why: {
    fr: 'Son refroidisseur EGR se dégrade et use les cylindres : le moteur est alors à remplacer.',
    en: 'Its EGR cooler breaks down and wears the bores, and the engine then needs replacing.',
  },
  check: {
    fr: 'Contrôlez la jauge et cherchez dans les factures un test de compression ou un refroidisseur EGR neuf.',
    en: 'Check the dipstick and look through the invoices for a compression test or a new EGR cooler.',
  },
  ask: {
    fr: "Quelle est sa consommation d'huile, et le refroidisseur EGR a-t-il été changé ?",
    en: 'How much oil does it use, and has the EGR cooler been changed?',
  },
  answeredBy: /\b(?:conso\w* (?:pas |aucune )?(?:d'|en )huile|egr\b|moteur (?:neuf|change|remplace)|oil (?:use|consumption))/,
};

export const MULTIJET_CHAIN: WeakPoint = {
  id: 'multijet-chain',
  when: MULTIJET_13,
  years: [2003, 2015],
  topic: 'timing_belt',
  text: {
    fr: 'La chaîne du 1.3 Multijet (CDTI chez Opel) se détend, surtout après un usage urbain.',
    en: 'The chain on the 1.3 Multijet (CDTI at Opel) stretches, especially after town use.',
  },
  why: {
    fr: "Elle peut casser bien qu'aucun remplacement ne soit prévu au carnet.",
    en: 'It can snap even though the service book schedules no replacement.',
  },
  check: {
    fr: 'Écoutez le démarrage à froid et tirez la jauge : un cliquetis ou un niveau au-dessus du maximum est mauvais signe.',
    en: 'Listen to a cold start and pull the dipstick: a rattle or a level above the maximum is a bad sign.',
  },
  ask: {
    fr: 'La chaîne de distribution a-t-elle déjà été changée ?',
    en: 'Has the timing chain ever been changed?',
  },
  answeredBy: /\b(?:chaine|distri|chain\b)/,
};

export const INGENIUM_CHAIN: WeakPoint = {
  id: 'ingenium-chain',
  when: INGENIUM_DIESEL,
  unless: named(/\b2[.,]2\b/),
  years: [2016, 2020],
  topic: 'timing_belt',
  text: {
    fr: 'Le 2.0 diesel Ingenium dilue son huile et use sa chaîne de distribution.',
    en: 'The 2.0 Ingenium diesel dilutes its oil and wears its timing chain.',
  },
  why: {
    fr: 'Turbo et moteur peuvent casser, surtout après des vidanges espacées.',
    en: 'The turbo and engine can fail, especially after long oil change intervals.',
  },
  check: {
    fr: "Écoutez l'arrière du moteur à froid : ni cliquetis, ni sifflement de turbo, ni message d'entretien anticipé.",
    en: 'Listen at the back of the engine from cold: no rattle, turbo whine or early service message.',
  },
  ask: {
    fr: 'La chaîne ou le turbo ont-ils été remplacés, et tous les combien faites-vous la vidange ?',
    en: 'Has the chain or turbo been replaced, and how often do you change the oil?',
  },
  answeredBy: /\b(?:chaine|distri|moteur (?:neuf|change|remplace)|chain\b)/,
};

export const SKYACTIV_SOOT: WeakPoint = {
  id: 'skyactiv-soot',
  when: SKYACTIV_DIESEL,
  unless: PETROL,
  years: [2012, 2017],
  text: {
    fr: "Le 2.2 diesel de Mazda s'encrasse et peut user son arbre à cames.",
    en: "Mazda's 2.2 diesel clogs with soot and can wear its camshaft.",
  },
  why: {
    fr: "La pression d'huile chute, ce qui menace le turbo et le moteur.",
    en: 'Oil pressure drops, which threatens the turbo and the engine.',
  },
  check: {
    fr: 'Tirez la jauge : un niveau proche du repère X ou une odeur de gazole signale une huile diluée.',
    en: 'Pull the dipstick: a level near the X mark or a smell of diesel means diluted oil.',
  },
  ask: {
    fr: "L'admission a-t-elle été décalaminée, et les rappels Mazda sont-ils faits ?",
    en: "Has the intake been decarbonised, and are Mazda's recalls done?",
  },
  answeredBy: /\b(?:calamin|rappel|arbre a came|decarbon|recall|camshaft)/,
};

export const PARTICULATE_FILTER: WeakPoint = {
  id: 'particulate-filter',
  when: DIESEL,
  unless: anyOf(BLUEHDI, PETROL),
  years: [2011, 2022],
  text: {
    fr: "Le filtre à particules d'un diesel se colmate sur les petits trajets.",
    en: "A diesel's particulate filter clogs on short journeys.",
  },
  why: {
    fr: 'Il coûte cher à remplacer, et sa suppression est interdite.',
    en: 'It is costly to replace, and removing it is illegal.',
  },
  check: {
    fr: "Passez un mouchoir dans l'échappement froid : une suie noire épaisse signale un filtre fendu ou retiré.",
    en: 'Wipe a tissue inside the cold exhaust: thick black soot means a cracked or removed filter.',
  },
  ask: {
    fr: 'Roulez-vous surtout en ville ou sur route, et le filtre à particules a-t-il déjà posé problème ?',
    en: 'Do you drive mostly in town or on the open road, and has the particulate filter given trouble?',
  },
  answeredBy: /\b(?:autoroute|longs? trajets?|fap (?:neuf|change|remplace|nettoye)|motorway|dpf)/,
};
