import type { Check, KeyFact, Question, WeakPoint } from '../../types/productType.ts';
import { SEALED, UNUSED, anyOf } from './patterns.ts';

export const CONSOLE_ONLINE: KeyFact = {
  topic: 'account_unlocked',
  unless: SEALED,
  checkableOnSite: true,
  ask: {
    fr: 'La console accède-t-elle à la boutique en ligne, et votre compte en sera-t-il retiré ?',
    en: 'Can the console reach the online store, and will your account be removed from it?',
  },
};

export const GAMES_INCLUDED: Question = {
  id: 'ask-games',
  when: /\b(?:jeux|games)\b/,
  fr: 'Les jeux fournis sont-ils physiques ? Les jeux téléchargés restent liés à votre compte.',
  en: 'Are the games included physical copies? Downloaded games stay tied to your account.',
  answeredBy: /\b(?:physique|demat|cartouche|jeux? (?:en boite|cd|sur disque)|sans jeu|physical|cartridge|on disc|no games|digital games)/,
};

export const ONLINE_STORE: Check = {
  id: 'store',
  topic: 'account_unlocked',
  fr: "Connectez la console à votre partage de connexion et ouvrez la boutique : une console bannie n'y accède pas.",
  en: "Connect the console to your phone's hotspot and open the store: a banned console cannot reach it.",
};

export const STORE_ON_RECEIPT: Check = {
  id: 'receipt-store',
  topic: 'account_unlocked',
  fr: "Connectez-vous à la boutique avec votre propre compte : un refus d'accès peut signaler une console bannie.",
  en: 'Sign in to the store with your own account: being refused may mean that the console is banned.',
};

export const STICK_DRIFT: WeakPoint = {
  id: 'stick-drift',
  unless: anyOf(UNUSED, /\b(?:effet hall|hall effect|tmr)\b/),
  text: {
    fr: "Les joysticks de ce modèle s'usent et finissent par bouger tout seuls (drift).",
    en: "This model's sticks wear and end up moving by themselves (drift).",
  },
  why: {
    fr: 'Cela ne se voit pas en photo, et il faut alors changer le joystick ou la manette.',
    en: 'It does not show in photos, and means a new stick or controller.',
  },
  check: {
    fr: "Faites tourner chaque joystick puis lâchez-le, en jeu ou dans l'écran de calibrage : plus rien ne doit bouger.",
    en: 'Circle each stick and let go, in a game or the calibration screen: nothing should keep moving.',
  },
  ask: {
    fr: 'Les joysticks ont-ils du drift, même léger ?',
    en: 'Do the sticks drift at all, even slightly?',
  },
  answeredBy: /\b(?:drift|derive|(?:joy)?sticks? (?:ok|neuf|change|remplace|parfait|nickel|replaced|are fine))/,
};
