import type { ProductType } from '../../types/productType.ts';
import { AGE, INVOICE, SERIAL_MATCH, SERIAL_PHOTO } from '../common/goods.ts';
import { SEALED, UNUSED, allOf, named } from '../common/patterns.ts';

const PETROL_ENGINE = /\b(?:thermique|essence|autoportee|tracteur|\d{2,3} ?(?:cc|cm3)|[24] temps|ms ?\d{3}|briggs|petrol)\b/;

export const GARDEN_MACHINE: ProductType = {
  id: 'garden-machine',
  category: 'other',
  handling: 'bulky',
  keyFacts: [
    {
      topic: 'working_order',
      blocksFromEuros: 100,
      unless: UNUSED,
      checkableOnSite: true,
      ask: {
        fr: 'La machine démarre-t-elle facilement et travaille-t-elle sans caler ?',
        en: 'Does the machine start easily and work without stalling?',
      },
    },
    {
      topic: 'service_history',
      when: PETROL_ENGINE,
      fromEuros: 200,
      unless: UNUSED,
      checkableOnSite: false,
      ask: {
        fr: 'De quand date le dernier entretien du moteur ?',
        en: 'When was the engine last serviced?',
      },
    },
    { ...INVOICE, fromEuros: 150, blocksFromEuros: 800 },
    {
      topic: 'battery_health',
      when: named(/\b(?:batterie|sans fil|robot|automower|cordless|battery)\b/),
      unless: UNUSED,
      checkableOnSite: true,
      ask: {
        fr: 'Combien de temps la batterie tient-elle au travail ?',
        en: 'How long does the battery last at work?',
      },
    },
  ],
  questions: [
    AGE,
    {
      id: 'ask-last-use',
      unless: UNUSED,
      fr: "Quand a-t-elle servi pour la dernière fois, et où passe-t-elle l'hiver ?",
      en: 'When was it last used, and where is it kept in winter?',
      answeredBy: /\b(?:hivern|abri|garage|au sec|cette (?:annee|saison)|cet ete|derniere (?:tonte|utilisation)|stored|last used)/,
    },
  ],
  onSite: [
    {
      id: 'cold-start',
      when: PETROL_ENGINE,
      fr: 'Démarrez-la vous-même, moteur froid : elle doit partir en quelques essais et tenir un ralenti régulier.',
      en: 'Start it yourself with the engine cold: it must fire within a few tries and idle evenly.',
    },
    {
      id: 'work',
      topic: 'working_order',
      fr: 'Faites-la travailler cinq minutes pour de bon : ni perte de puissance, ni forte vibration.',
      en: 'Put it to real work for five minutes: no loss of power or heavy vibration.',
    },
    {
      id: 'safety',
      fr: "Déclenchez chaque sécurité (poignée, frein, bouton d'arrêt) : l'outil doit s'arrêter aussitôt.",
      en: 'Trigger each safety device (handle, brake, stop button): the tool must stop at once.',
    },
    {
      id: 'housing',
      fr: "Machine arrêtée et hors tension, examinez le carter et les pièces d'usure : ni fissure, ni rouille perforante, ni fuite.",
      en: 'With the machine stopped and isolated, examine the housing and wearing parts: no cracks, rust holes or leaks.',
    },
    SERIAL_MATCH,
  ],
  proofs: [
    {
      id: 'proof-start',
      topic: 'working_order',
      unless: SEALED,
      fr: 'Pouvez-vous filmer la mise en route à froid, puis la machine au travail ?',
      en: 'Could you film it being started from cold, then at work?',
    },
    SERIAL_PHOTO,
  ],
  onReceipt: [
    {
      id: 'receipt-levels',
      fr: 'Vérifiez les protections, le serrage des pièces et les niveaux éventuels avant la mise en route.',
      en: 'Check the guards, the tightness of the parts and any fluid levels before starting it.',
    },
    {
      id: 'receipt-work',
      topic: 'working_order',
      fr: "Utilisez-la un quart d'heure, puis redémarrez-la à chaud.",
      en: 'Use it for fifteen minutes, then restart it while hot.',
    },
  ],
  weakPoints: [
    {
      id: 'robot-pin',
      when: named(/\b(?:automower|landroid|navimow|robot tondeuse|tondeuse robot|robot(?:ic)? (?:lawn ?)?mower|sileno)\b/),
      topic: 'account_unlocked',
      text: {
        fr: 'Un robot de tonte est protégé par un code PIN et souvent lié à un compte.',
        en: 'A robot mower is protected by a PIN and often tied to an account.',
      },
      why: {
        fr: 'Sans le code, ou déclaré volé, il est inutilisable.',
        en: 'Without the code, or if reported stolen, it is useless.',
      },
      check: {
        fr: 'Saisissez le code PIN, changez-le, puis associez le robot à votre application, sur sa station.',
        en: 'Enter the PIN, change it, then pair the mower with your app while it is on its station.',
      },
      ask: {
        fr: 'Avez-vous le code PIN, et le robot sera-t-il retiré de votre compte ?',
        en: 'Do you have the PIN, and will the mower be removed from your account?',
      },
      answeredBy: /\b(?:pin\b|dissoci|unpaired)/,
    },
    {
      id: 'stihl-copies',
      when: allOf(named(/\b(?:stihl|husqvarna)\b/), named(/\b(?:tronconneuse|chainsaw|ms ?\d{3})\b/)),
      text: {
        fr: 'Les tronçonneuses de cette marque sont très contrefaites.',
        en: "This brand's chainsaws are widely counterfeited.",
      },
      why: {
        fr: "Le frein de chaîne d'une copie peut ne pas fonctionner.",
        en: 'The chain brake on a copy may not work.',
      },
      check: {
        fr: 'Cherchez le numéro de série sur le carter moteur et faites-le confirmer par un revendeur de la marque.',
        en: "Find the serial number on the crankcase and have one of the brand's dealers confirm it.",
      },
      ask: {
        fr: 'Chez quel revendeur agréé a-t-elle été achetée ?',
        en: 'Which approved dealer was it bought from?',
      },
      answeredBy: /\b(?:revendeur|concession|facture|dealer|receipt)/,
    },
    {
      id: 'hydrostatic-drive',
      when: named(/\b(?:autoportee|tracteur tondeuse|ride-on|rider)\b/),
      unless: UNUSED,
      text: {
        fr: "La transmission d'une autoportée faiblit d'abord à chaud.",
        en: "A ride-on mower's transmission weakens first when hot.",
      },
      why: {
        fr: "C'est, avec le plateau de coupe, sa pièce la plus chère après le moteur.",
        en: 'Along with the cutting deck, it is the dearest part after the engine.',
      },
      check: {
        fr: "Montez une pente après un quart d'heure de tonte : elle ne doit ni ralentir ni gémir.",
        en: "Drive up a slope after fifteen minutes' mowing: it must not slow down or groan.",
      },
      ask: {
        fr: "Combien d'heures a-t-elle, et monte-t-elle bien les pentes à chaud ?",
        en: 'How many hours has it done, and does it climb slopes well when hot?',
      },
      answeredBy: /\b\d+ ?(?:h|heures|hours)\b/,
    },
  ],
  samples: [
    'Tondeuse thermique Honda HRG 466',
    'Tronçonneuse Stihl MS 180',
    'Robot tondeuse Husqvarna Automower 305',
    'Débroussailleuse thermique Echo',
  ],
};
