import type { ProductType } from '../../types/productType.ts';
import {
  ACCOUNT_REMOVED,
  BATTERY_LIFE,
  CHARGING_PORT,
  OWN_ACCOUNT_ON_RECEIPT,
  PLAIN_COLOURS,
  SCREEN_FLAWS,
  SCREEN_ON_RECEIPT,
  WHITE_SCREEN_PHOTO,
} from '../common/device.ts';
import { ACCESSORIES, INVOICE, REPAIRS, SAME_SERIAL, WORKING_ORDER } from '../common/goods.ts';
import { SEALED, named } from '../common/patterns.ts';
import { SEALED_BOX_PHOTO } from '../common/phone.ts';

export const TABLET: ProductType = {
  id: 'tablet',
  category: 'electronics',
  handling: 'parcel',
  keyFacts: [
    { ...ACCOUNT_REMOVED, blocksFromEuros: 150 },
    { ...WORKING_ORDER, blocksFromEuros: 100 },
    { ...INVOICE, blocksFromEuros: 600 },
    BATTERY_LIFE,
    ACCESSORIES,
  ],
  questions: [
    SCREEN_FLAWS,
    {
      id: 'ask-origin',
      fr: "Est-ce un achat personnel, ou la tablette vient-elle d'une école ou d'une entreprise ?",
      en: 'Was the tablet a personal purchase, or did it come from a school or company?',
      answeredBy: /\b(?:achete|achat|facture|cadeau|offert|ecole|entreprise|mdm|bought|receipt|gift|school|company)/,
    },
    REPAIRS,
  ],
  onSite: [
    {
      id: 'reset',
      topic: 'account_unlocked',
      fr: 'Faites-la réinitialiser puis configurez-la en ligne : ni ancien compte réclamé, ni écran de gestion à distance.',
      en: 'Have it reset, then set it up online: no request for an old account and no remote management screen.',
    },
    {
      id: 'touch',
      topic: 'working_order',
      fr: "Dessinez un quadrillage sur tout l'écran dans une appli de notes : un trait interrompu révèle une zone morte.",
      en: 'Draw a grid over the whole screen in a notes app: a broken line reveals a dead zone.',
    },
    {
      id: 'bend',
      fr: 'Retirez la housse et posez-la écran contre la table : si elle se balance, le châssis est tordu.',
      en: 'Take off the case and lay it face down on a table: if it rocks, the frame is bent.',
    },
    CHARGING_PORT,
    PLAIN_COLOURS,
  ],
  proofs: [
    {
      id: 'proof-about',
      topic: 'serial_number',
      unless: SEALED,
      fr: "Pouvez-vous m'envoyer une capture des réglages montrant le modèle, le stockage et le numéro de série ?",
      en: 'Could you send a screenshot of the settings showing the model, storage and serial number?',
    },
    WHITE_SCREEN_PHOTO,
    SEALED_BOX_PHOTO,
  ],
  onReceipt: [OWN_ACCOUNT_ON_RECEIPT, SCREEN_ON_RECEIPT, SAME_SERIAL],
  weakPoints: [
    {
      id: 'bright-spot',
      when: named(/\bipad pro (?:10[.,]5|2017)\b/),
      text: {
        fr: "L'iPad Pro 10,5 pouces développe souvent une tache claire au-dessus du bouton.",
        en: 'The 10.5-inch iPad Pro often develops a bright spot above the home button.',
      },
      why: {
        fr: "Seul un changement d'écran la fait disparaître.",
        en: 'Only a new screen removes it.',
      },
      check: {
        fr: 'Ouvrez une page blanche et regardez quelques centimètres au-dessus du bouton principal.',
        en: 'Open a blank page and look a few centimetres above the home button.',
      },
      ask: {
        fr: 'Voit-on une tache plus claire sur fond blanc ?',
        en: 'Is there a brighter spot on a white background?',
      },
      answeredBy: /\b(?:tache|halo|(?:white|bright) spot)/,
    },
    {
      id: 'blank-screen',
      when: named(/\bipad air (?:3|3e|3eme|2019)\b/),
      text: {
        fr: "L'écran de certains iPad Air 3 finit par rester noir.",
        en: 'The screen of some iPad Air 3 units ends up permanently blank.',
      },
      why: {
        fr: 'Apple a reconnu le défaut, mais sa prise en charge est terminée.',
        en: 'Apple acknowledged the fault, but its cover has ended.',
      },
      check: {
        fr: 'Mettez-le en veille et réveillez-le plusieurs fois : un bref scintillement annonce la panne.',
        en: 'Sleep and wake it several times: a brief flicker is the early sign.',
      },
      ask: {
        fr: "L'écran a-t-il déjà scintillé ou été remplacé ?",
        en: 'Has the screen ever flickered or been replaced?',
      },
      answeredBy: /\b(?:scintill|clignot|ecran (?:change|remplace)|flicker|screen replaced)/,
    },
  ],
  samples: ['iPad Air 5 64 Go Wi-Fi', 'Samsung Galaxy Tab S9', 'Apple iPad Pro 11 M2', 'Tablette Lenovo Tab M10'],
};
