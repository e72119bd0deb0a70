import type { ProductType } from '../../types/productType.ts';
import { LEFT_AND_RIGHT } from '../common/audio.ts';
import { BATTERY_LIFE, BATTERY_ON_RECEIPT } from '../common/device.ts';
import { AGE, DATED_PHOTO, SERIAL_MATCH } from '../common/goods.ts';
import { SEALED, UNUSED, named } from '../common/patterns.ts';
import { APPLE_ACCOUNT, SEALED_BOX_PHOTO } from '../common/phone.ts';

export const EARBUDS: ProductType = {
  id: 'earbuds',
  category: 'electronics',
  handling: 'parcel',
  keyFacts: [
    {
      topic: 'proof_of_purchase',
      fromEuros: 40,
      blocksFromEuros: 100,
      checkableOnSite: true,
      ask: {
        fr: "Avez-vous la facture d'un magasin, avec le numéro de série si possible ?",
        en: 'Do you have a shop receipt, with the serial number if possible?',
      },
    },
    {
      topic: 'working_order',
      blocksFromEuros: 100,
      unless: SEALED,
      checkableOnSite: true,
      ask: {
        fr: 'Les deux écouteurs et le boîtier fonctionnent-ils et se chargent-ils bien ?',
        en: 'Do both earbuds and the case work and charge properly?',
      },
    },
    { ...APPLE_ACCOUNT, when: named(/\bair ?pods?\b/) },
    BATTERY_LIFE,
  ],
  questions: [
    AGE,
    {
      id: 'ask-water',
      unless: UNUSED,
      fr: "Sont-ils déjà tombés dans l'eau ou passés en machine ?",
      en: 'Have they ever been dropped in water or been through the wash?',
      answeredBy: /\b(?:eau\b|machine|mouille|water|wash)/,
    },
  ],
  onSite: [
    {
      id: 'genuine-pairing',
      when: named(/\bair ?pods?\b/),
      topic: 'account_unlocked',
      fr: 'Associez-les à un iPhone : une alerte "non vérifiés" ou "liés à un autre compte" doit vous faire renoncer.',
      en: 'Pair them with an iPhone: walk away from a "cannot verify" or "linked to another account" alert.',
    },
    LEFT_AND_RIGHT,
    {
      id: 'drain',
      topic: 'battery_health',
      fr: 'Écoutez dix minutes et comparez les deux jauges : un côté qui baisse bien plus vite a une batterie usée.',
      en: 'Listen for ten minutes and compare both gauges: a side that drops much faster has a worn battery.',
    },
    {
      id: 'case',
      fr: "Remettez-les dans le boîtier : chacun doit se mettre en charge sans qu'on le repositionne.",
      en: 'Put them back in the case: each must start charging without being nudged.',
    },
    {
      id: 'microphone',
      fr: 'Enregistrez un message vocal avec chaque écouteur seul : la voix doit rester claire.',
      en: 'Record a voice message with each earbud alone: your voice must be clear.',
    },
    SERIAL_MATCH,
  ],
  proofs: [
    {
      id: 'proof-settings',
      topic: 'serial_number',
      unless: SEALED,
      fr: 'Pouvez-vous filmer leur connexion au téléphone, avec le niveau de batterie et le numéro de série ?',
      en: 'Could you film them connecting to the phone, showing the battery level and serial number?',
    },
    DATED_PHOTO,
    SEALED_BOX_PHOTO,
  ],
  onReceipt: [
    {
      id: 'receipt-official-app',
      topic: 'authenticity',
      fr: 'Associez-les à votre compte et essayez chaque fonction du modèle : un numéro de série valide peut avoir été copié.',
      en: 'Link them to your account and try every feature of the model: a valid serial number may have been copied.',
    },
    BATTERY_ON_RECEIPT,
  ],
  weakPoints: [
    {
      id: 'crackle',
      when: named(/\bair ?pods? pro\b/),
      unless: named(/\b(?:pro ?[23]\w?|[23] ?(?:e|eme|nd|rd)|gen(?:eration)? ?[23]|usb-?c)\b/),
      text: {
        fr: 'Les premiers AirPods Pro peuvent grésiller en mode réduction de bruit.',
        en: 'First-generation AirPods Pro can crackle with noise cancelling on.',
      },
      why: {
        fr: "Le programme d'échange d'Apple a pris fin.",
        en: "Apple's replacement programme has ended.",
      },
      check: {
        fr: 'Parlez et marchez en mode Transparence puis Réduction du bruit : aucun crépitement.',
        en: 'Talk and walk in Transparency, then Noise Cancellation: no crackling.',
      },
      ask: {
        fr: 'Grésillent-ils quand vous parlez ou marchez ?',
        en: 'Do they crackle when you talk or walk?',
      },
      answeredBy: /\b(?:gresill|crepit|crackl|rattl)/,
    },
    {
      id: 'battery-drain',
      when: named(/\bwf-? ?1000 ?xm4\b/),
      text: {
        fr: "La batterie des Sony WF-1000XM4 se dégrade souvent d'un seul côté.",
        en: 'Sony WF-1000XM4 batteries often degrade on one side.',
      },
      why: {
        fr: "L'écouteur touché peut se vider en moins d'une heure.",
        en: 'The affected earbud can run flat in under an hour.',
      },
      check: {
        fr: "Suivez les deux pourcentages dans l'application Sony pendant un quart d'heure, réduction de bruit activée.",
        en: 'Watch both percentages in the Sony app for fifteen minutes, with noise cancelling on.',
      },
      ask: {
        fr: 'Les deux écouteurs se déchargent-ils à la même vitesse ?',
        en: 'Do both earbuds run down at the same rate?',
      },
      answeredBy: /\b(?:decharg|batteries? (?:neuve|change|remplace)|drain|new batter)/,
    },
  ],
  samples: ['AirPods Pro 2 USB-C', 'Écouteurs Sony WF-1000XM4', 'Samsung Galaxy Buds 2 Pro', 'Apple AirPods 3'],
};
