import type { ProductType } from '../../types/productType.ts';
import { BATTERY_LIFE, OWN_ACCOUNT_ON_RECEIPT, SCREEN_FLAWS } from '../common/device.ts';
import { AGE, DATED_PHOTO, INVOICE, WORKING_ORDER } from '../common/goods.ts';
import { SEALED, named } from '../common/patterns.ts';

export const SMARTWATCH: ProductType = {
  id: 'smartwatch',
  category: 'electronics',
  handling: 'parcel',
  keyFacts: [
    {
      topic: 'account_unlocked',
      when: named(/\b(?:apple|iwatch|galaxy|samsung|pixel)\b/),
      blocksFromEuros: 120,
      unless: SEALED,
      checkableOnSite: true,
      ask: {
        fr: 'La montre sera-t-elle dissociée de votre téléphone et de votre compte avant la vente ?',
        en: 'Will the watch be unpaired from your phone and removed from your account before the sale?',
      },
    },
    { ...WORKING_ORDER, blocksFromEuros: 100 },
    BATTERY_LIFE,
    { ...INVOICE, blocksFromEuros: 450 },
    {
      topic: 'accessories',
      unless: SEALED,
      checkableOnSite: true,
      ask: {
        fr: "Le câble de charge et le bracelet d'origine sont-ils fournis ?",
        en: 'Are the original charging cable and strap included?',
      },
    },
  ],
  questions: [SCREEN_FLAWS, AGE],
  onSite: [
    {
      id: 'pairing',
      topic: 'account_unlocked',
      fr: "Jumelez la montre à votre téléphone dans l'application officielle : elle ne doit pas réclamer le compte du vendeur.",
      en: "Pair the watch with your phone in the official app: it must not ask for the seller's account.",
    },
    {
      id: 'battery',
      when: named(/\b(?:apple|iwatch)\b/),
      topic: 'battery_health',
      fr: 'Ouvrez Réglages > Batterie > État de la batterie sur la montre : sous 80 %, elle est usée.',
      en: 'Open Settings > Battery > Battery Health on the watch: below 80%, it is worn.',
    },
    {
      id: 'sensors',
      topic: 'working_order',
      fr: "Mesurez votre pouls, puis essayez chaque bouton, le vibreur et toute la surface de l'écran.",
      en: 'Take your pulse, then try each button, the vibration and the whole screen.',
    },
    {
      id: 'back',
      fr: "Examinez le verre des capteurs et le tour de l'écran : la moindre fissure supprime l'étanchéité.",
      en: 'Examine the sensor glass and the edge of the screen: the smallest crack ends its water resistance.',
    },
    {
      id: 'charge',
      fr: 'Mettez-la sur son chargeur : la charge doit démarrer aussitôt, sans contacts verdis.',
      en: 'Put it on its charger: charging must start at once, with no green on the contacts.',
    },
  ],
  proofs: [
    {
      id: 'proof-about',
      topic: 'serial_number',
      unless: SEALED,
      fr: "Pouvez-vous photographier la montre allumée sur l'écran du numéro de série, puis son dos ?",
      en: 'Could you photograph the watch showing its serial number screen, then its back?',
    },
    DATED_PHOTO,
  ],
  onReceipt: [
    OWN_ACCOUNT_ON_RECEIPT,
    {
      id: 'receipt-day',
      topic: 'battery_health',
      fr: 'Chargez la montre à fond et suivez sa batterie sur une journée.',
      en: 'Charge the watch fully and follow its battery over a day.',
    },
  ],
  weakPoints: [
    {
      id: 'lifting-screen',
      when: named(/\bapple watch (?:series? |s)?[1-3]\b/),
      text: {
        fr: "Sur les anciennes Apple Watch, la batterie gonfle et soulève l'écran.",
        en: 'On older Apple Watches, the battery swells and lifts the screen.',
      },
      why: {
        fr: 'La réparation dépasse la valeur de ces modèles, qui ne sont plus mis à jour.',
        en: 'The repair costs more than these models are worth, and they no longer get updates.',
      },
      check: {
        fr: "Regardez la montre de profil : aucun jour ne doit apparaître entre l'écran et le boîtier.",
        en: 'Look at the watch side on: there must be no gap between the screen and the case.',
      },
      ask: {
        fr: "L'écran est-il bien collé sur tout son pourtour ?",
        en: 'Is the screen firmly seated all the way round?',
      },
      answeredBy: /\b(?:decoll|gonfl|lifting|swollen)/,
    },
  ],
  samples: ['Apple Watch Series 8 45 mm', 'Garmin Fenix 7', 'Samsung Galaxy Watch 6', 'Montre connectée Garmin Forerunner 255'],
};
