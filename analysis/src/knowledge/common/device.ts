import type { Check, KeyFact, Question, WeakPoint } from '../../types/productType.ts';
import { SEALED, UNUSED, named } from './patterns.ts';

export const BATTERY_LIFE: KeyFact = {
  topic: 'battery_health',
  unless: SEALED,
  checkableOnSite: true,
  ask: {
    fr: "Combien de temps la batterie tient-elle aujourd'hui après une charge complète ?",
    en: 'How long does the battery now last on a full charge?',
  },
};

export const ACCOUNT_REMOVED: KeyFact = {
  topic: 'account_unlocked',
  unless: SEALED,
  checkableOnSite: true,
  ask: {
    fr: "L'appareil sera-t-il retiré de votre compte et réinitialisé avant la vente ?",
    en: 'Will the device be removed from your account and reset before the sale?',
  },
};

export const SCREEN_FLAWS: Question = {
  id: 'ask-screen',
  unless: UNUSED,
  fr: "L'écran a-t-il des rayures, des taches, des lignes ou des pixels morts ?",
  en: 'Does the screen have any scratches, patches, lines or dead pixels?',
  answeredBy:
    /\b(?:pixel|(?:micro-?)?rayure|raye|tache|(?:aucun|sans) defaut|(?:ecran|dalle) (?:est |en )?(?:impec|parfait|nickel|intact|neu[fv]|fissur|casse)|scratch|flawless|(?:screen|panel) (?:is )?(?:perfect|mint|crack))/,
};

export const PLAIN_COLOURS: Check = {
  id: 'plain-colours',
  fr: 'Affichez en plein écran du blanc, du gris puis du noir : ni ligne, ni tache, ni pixel fixe, ni image fantôme.',
  en: 'Show full-screen white, grey, then black: no lines, patches, stuck pixels or ghost image.',
};

export const CHARGING_PORT: Check = {
  id: 'charging',
  fr: 'Branchez le chargeur et remuez doucement la fiche : la charge doit démarrer aussitôt et ne pas se couper.',
  en: 'Plug in the charger and wiggle the connector gently: charging must start at once and not cut out.',
};

export const WHITE_SCREEN_PHOTO: Check = {
  id: 'proof-white-screen',
  unless: SEALED,
  fr: "Pouvez-vous photographier l'écran allumé sur un fond blanc, puis éteint sous la lumière ?",
  en: 'Could you photograph the screen showing plain white, then switched off under a light?',
};

export const SCREEN_ON_RECEIPT: Check = {
  id: 'receipt-screen',
  topic: 'working_order',
  fr: "Allumez l'écran dès le déballage : une dalle fêlée pendant le transport ne se voit souvent qu'allumée.",
  en: 'Switch the screen on as soon as it is unpacked: a panel cracked in transit often shows only when lit.',
};

export const OWN_ACCOUNT_ON_RECEIPT: Check = {
  id: 'receipt-own-account',
  topic: 'account_unlocked',
  fr: "Terminez la configuration avec votre propre compte : l'appareil ne doit jamais réclamer celui d'un autre.",
  en: "Finish setting it up with your own account: the device must never ask for anyone else's.",
};

export const BATTERY_ON_RECEIPT: Check = {
  id: 'receipt-battery',
  topic: 'battery_health',
  fr: "Faites une charge complète puis une heure d'utilisation, et comparez la baisse à l'autonomie annoncée.",
  en: 'Charge fully, use for an hour, and compare the drop with the advertised battery life.',
};

export const OLED_BURN_IN: WeakPoint = {
  id: 'burn-in',
  when: named(/\boled\w*\b/),
  unless: UNUSED,
  text: {
    fr: 'Une dalle OLED peut garder la marque des logos et des bandeaux fixes.',
    en: 'An OLED panel can keep the imprint of logos and fixed bars.',
  },
  why: {
    fr: "Le marquage est définitif, et la dalle fait l'essentiel du prix.",
    en: 'Burn-in is permanent, and the panel is most of the price.',
  },
  check: {
    fr: "Affichez un fond rouge uni et cherchez l'ombre d'un logo ou d'un bandeau, dans les coins et en bas.",
    en: 'Show a plain red background and look for the shadow of a logo or bar, in the corners and along the bottom.',
  },
  ask: {
    fr: 'Voit-on un marquage de la dalle sur un fond rouge uni ?',
    en: 'Is any burn-in visible on a plain red background?',
  },
  answeredBy: /\b(?:marquage|burn|brulure|remanence|image fantome|retention)/,
};
