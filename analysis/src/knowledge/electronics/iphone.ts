import type { ProductType } from '../../types/productType.ts';
import { INVOICE, WEAR } from '../common/goods.ts';
import { REPAIRS_STATED, SEALED, UNUSED, allOf, named } from '../common/patterns.ts';
import {
  APPLE_ACCOUNT,
  CARRIER,
  IMEI,
  IMEI_MATCH,
  NETWORK_ON_RECEIPT,
  PHONE_VIDEO,
  PHONE_WORKS,
  SEALED_BOX_PHOTO,
  TEST_CALL,
} from '../common/phone.ts';

const HOME_BUTTON = named(/\biphone ?(?:se ?[23]?|[5-8][sc]?)\b/);

export const IPHONE: ProductType = {
  id: 'iphone',
  category: 'electronics',
  handling: 'parcel',
  keyFacts: [
    { ...APPLE_ACCOUNT, blocksFromEuros: 80 },
    {
      topic: 'battery_health',
      blocksFromEuros: 200,
      unless: SEALED,
      checkableOnSite: true,
      ask: {
        fr: 'Quelle est la capacité maximale de la batterie, dans Réglages > Batterie ?',
        en: "What is the battery's maximum capacity, under Settings > Battery?",
      },
    },
    PHONE_WORKS,
    { ...INVOICE, blocksFromEuros: 500 },
    IMEI,
  ],
  questions: [
    {
      id: 'ask-parts',
      unless: UNUSED,
      fr: "L'écran, la batterie ou une autre pièce ont-ils été changés, et par qui ?",
      en: 'Has the screen, battery or any other part been replaced, and by whom?',
      answeredBy: REPAIRS_STATED,
    },
    CARRIER,
    WEAR,
  ],
  onSite: [
    {
      id: 'activation',
      topic: 'account_unlocked',
      fr: "Faites effacer l'iPhone devant vous, puis commencez à l'activer : s'il réclame le compte du propriétaire, ne l'achetez pas.",
      en: "Have the iPhone erased in front of you, then start activating it: if it asks for the owner's account, do not buy it.",
    },
    {
      id: 'battery-and-parts',
      topic: 'battery_health',
      fr: 'Lisez la capacité dans Réglages > Batterie (usée sous 80 %), puis cherchez une "Pièce inconnue" dans Général > Informations.',
      en: 'Read the capacity in Settings > Battery (worn below 80%), then look for an "Unknown Part" in General > About.',
    },
    {
      id: 'face-id',
      unless: HOME_BUTTON,
      fr: 'Enregistrez votre visage dans Réglages > Face ID et code, puis essayez chaque objectif : ni tache, ni image qui tremble.',
      en: 'Enrol your face in Settings > Face ID & Passcode, then try each camera lens: no spots or shaking image.',
    },
    {
      id: 'touch-id',
      when: HOME_BUTTON,
      fr: 'Enregistrez votre doigt dans Réglages > Touch ID et code : un échec signale souvent un bouton remplacé.',
      en: 'Enrol your finger in Settings > Touch ID & Passcode: a failure often means a replaced home button.',
    },
    IMEI_MATCH,
    TEST_CALL,
  ],
  proofs: [
    {
      id: 'proof-settings',
      topic: 'battery_health',
      unless: SEALED,
      fr: "Pouvez-vous m'envoyer des captures de l'état de la batterie et de Réglages > Général > Informations ?",
      en: 'Could you send screenshots of Battery Health and of Settings > General > About?',
    },
    PHONE_VIDEO,
    SEALED_BOX_PHOTO,
  ],
  onReceipt: [
    {
      id: 'receipt-activation',
      topic: 'account_unlocked',
      fr: "Activez l'iPhone jusqu'à l'écran d'accueil : il ne doit demander ni le compte d'un tiers ni une gestion à distance.",
      en: "Activate the iPhone as far as the Home Screen: it must not ask for anyone else's account or for remote management.",
    },
    {
      id: 'receipt-settings',
      topic: 'serial_number',
      fr: 'Retrouvez dans les Réglages l\'IMEI, le stockage et la capacité de batterie annoncés, sans mention "Pièce inconnue".',
      en: 'Find the advertised IMEI, storage and battery capacity in Settings, with no "Unknown Part" notice.',
    },
    NETWORK_ON_RECEIPT,
  ],
  weakPoints: [
    {
      id: 'audio-chip',
      when: named(/\biphone ?7\b/),
      text: {
        fr: "La puce audio de l'iPhone 7 se dessoude avec le temps.",
        en: "The iPhone 7's audio chip works loose over time.",
      },
      why: {
        fr: 'Le micro cesse de marcher et il faut intervenir sur la carte mère.',
        en: 'The microphone stops working and the logic board needs repair.',
      },
      check: {
        fr: 'Enregistrez un mémo dans Dictaphone : un enregistrement impossible ou muet trahit la puce audio.',
        en: 'Record a voice memo: a failed or silent recording points to the audio chip.',
      },
      ask: {
        fr: 'Le Dictaphone enregistre-t-il normalement votre voix ?',
        en: 'Does Voice Memos record your voice normally?',
      },
      answeredBy: /\b(?:dictaphone|micro (?:ok|fonctionne|marche)|puce audio|voice memo|audio (?:ic|chip))/,
    },
    {
      id: 'touch-module',
      when: named(/\biphone ?(?:x|11(?! ?pro))\b/),
      text: {
        fr: "Certains écrans d'iPhone X et 11 cessent de répondre au toucher.",
        en: 'Some iPhone X and 11 screens stop responding to touch.',
      },
      why: {
        fr: "Le programme de réparation d'Apple est terminé : l'écran serait à votre charge.",
        en: "Apple's repair programme has ended, so a new screen would be at your expense.",
      },
      check: {
        fr: "Promenez une icône sur tout l'écran sans lever le doigt : elle ne doit jamais vous échapper.",
        en: 'Drag an icon over the whole screen without lifting your finger: it must never drop.',
      },
      ask: {
        fr: 'Le tactile répond-il partout, sans appuis fantômes ?',
        en: 'Does the touchscreen respond everywhere, with no ghost touches?',
      },
      answeredBy: /\b(?:tactile|touch ?screen|ghost touch)/,
    },
    {
      id: 'earpiece',
      when: named(/\biphone ?12(?! ?(?:mini|pro ?max))\b/),
      text: {
        fr: "Sur certains iPhone 12 et 12 Pro, l'écouteur du haut tombe en panne.",
        en: 'On some iPhone 12 and 12 Pro units, the earpiece fails.',
      },
      why: {
        fr: "On n'entend alors plus rien en appel, sauf en haut-parleur.",
        en: 'Calls are then silent except on speaker.',
      },
      check: {
        fr: "Écoutez un message vocal téléphone à l'oreille : le son doit être net et assez fort.",
        en: 'Play a voicemail with the phone at your ear: it must be clear and loud enough.',
      },
      ask: {
        fr: "Entend-on bien son correspondant, téléphone à l'oreille ?",
        en: 'Can you hear callers clearly with the phone at your ear?',
      },
      answeredBy: /\b(?:ecouteur (?:interne|du haut)|son en appel|earpiece|receiver)/,
    },
    {
      id: 'green-screen',
      when: named(/\biphone ?13 ?pro(?: ?max)?\b/),
      text: {
        fr: "Des écrans d'iPhone 13 Pro deviennent soudain tout verts ou tout blancs.",
        en: 'Some iPhone 13 Pro screens suddenly turn all green or all white.',
      },
      why: {
        fr: "La panne impose en général de changer l'écran.",
        en: 'The fault usually means a new screen.',
      },
      check: {
        fr: "Verrouillez et réveillez l'écran dix fois, luminosité basse puis haute : aucun flash vert ou blanc.",
        en: 'Lock and wake the screen ten times, at low then high brightness: no green or white flash.',
      },
      ask: {
        fr: "L'écran est-il déjà devenu vert ou blanc, même un instant ?",
        en: 'Has the screen ever turned green or white, even briefly?',
      },
      answeredBy: /\b(?:ecran (?:vert|blanc)|(?:green|white) screen)/,
    },
    {
      id: 'rear-camera',
      when: named(/\biphone ?14 ?plus\b/),
      text: {
        fr: "Certains iPhone 14 Plus n'affichent plus l'aperçu de la caméra arrière.",
        en: 'Some iPhone 14 Plus units show no preview from the rear camera.',
      },
      why: {
        fr: 'Apple ne le répare gratuitement que pour certains numéros de série, et pour un temps limité.',
        en: 'Apple repairs it free only for some serial numbers, and for a limited time.',
      },
      check: {
        fr: "Ouvrez Appareil photo et alternez 0,5x et 1x : l'image ne doit jamais rester noire.",
        en: 'Open Camera and switch between 0.5x and 1x: the picture must never stay black.',
      },
      ask: {
        fr: 'La caméra arrière affiche-t-elle toujours une image ?',
        en: 'Does the rear camera always show a picture?',
      },
      answeredBy: /\b(?:camera|appareils? photo)/,
    },
    {
      id: 'esim-only',
      when: allOf(
        named(/\biphone ?1[4-7]\b/),
        /\b(?:(?:aux?|des|from the|in the) usa|etats-unis|americaine?|(?:version|modele|import) usa?|us (?:model|version))\b/
      ),
      text: {
        fr: "Depuis l'iPhone 14, les modèles américains n'ont pas de tiroir SIM.",
        en: 'Since the iPhone 14, US models have had no SIM tray.',
      },
      why: {
        fr: 'Il vous faudra une eSIM, et un blocage par un opérateur américain est difficile à lever.',
        en: 'You will need an eSIM, and a US carrier lock is hard to lift.',
      },
      check: {
        fr: 'Dans Réglages > Général > Informations, cherchez "Aucune restriction SIM".',
        en: 'In Settings > General > About, look for "No SIM restrictions".',
      },
      ask: {
        fr: "A-t-il déjà fonctionné avec l'eSIM d'un opérateur français ?",
        en: "Has it been used with a French network's eSIM?",
      },
      answeredBy: /\be-?sim/,
    },
  ],
  samples: ['iPhone 13 128 Go bleu', 'Apple iPhone 15 Pro Max 256Go', 'iphone SE 2022', 'iPhone 11 64GB unlocked'],
};
