import type { ProductType } from '../../types/productType.ts';
import { OLED_BURN_IN, PLAIN_COLOURS, SCREEN_FLAWS, SCREEN_ON_RECEIPT, WHITE_SCREEN_PHOTO } from '../common/device.ts';
import { AGE, INVOICE, SERIAL_PHOTO, WARRANTY, WORKING_ORDER } from '../common/goods.ts';
import { SEALED, named } from '../common/patterns.ts';

export const MONITOR: ProductType = {
  id: 'monitor',
  category: 'electronics',
  handling: 'parcel',
  keyFacts: [
    { ...WORKING_ORDER, blocksFromEuros: 100 },
    {
      topic: 'accessories',
      unless: SEALED,
      checkableOnSite: true,
      ask: {
        fr: "Le pied, l'alimentation et le câble vidéo sont-ils fournis ?",
        en: 'Are the stand, power lead and video cable included?',
      },
    },
    INVOICE,
    WARRANTY,
  ],
  questions: [SCREEN_FLAWS, AGE],
  onSite: [
    PLAIN_COLOURS,
    {
      id: 'refresh-rate',
      topic: 'working_order',
      fr: 'Branchez un ordinateur et choisissez la définition et la fréquence maximales : ni scintillement, ni écran noir.',
      en: 'Connect a computer and select the highest resolution and refresh rate: no flicker or blackout.',
    },
    {
      id: 'coating',
      fr: "Éclairez l'écran éteint de biais pour révéler les rayures et les traces de produit nettoyant.",
      en: 'Light the switched-off screen from the side to reveal scratches and cleaning marks.',
    },
    {
      id: 'inputs',
      fr: 'Essayez chaque entrée vidéo et les boutons du menu, puis vérifiez que le pied tient sa position.',
      en: 'Try each video input and the menu buttons, then make sure that the stand holds its position.',
    },
  ],
  proofs: [WHITE_SCREEN_PHOTO, SERIAL_PHOTO],
  onReceipt: [
    SCREEN_ON_RECEIPT,
    {
      id: 'receipt-pixels',
      fr: 'Faites défiler des fonds unis à la fréquence annoncée et photographiez tout pixel mort.',
      en: 'Cycle through plain backgrounds at the advertised refresh rate and photograph any dead pixel.',
    },
  ],
  weakPoints: [
    OLED_BURN_IN,
    {
      id: 'odyssey-flicker',
      when: named(/\bodyssey (?:neo )?g[79]\b/),
      text: {
        fr: 'Les Odyssey G7 et G9 peuvent scintiller ou montrer de fines lignes horizontales.',
        en: 'The Odyssey G7 and G9 can flicker or show fine horizontal lines.',
      },
      why: {
        fr: 'Les mises à jour atténuent le défaut sans toujours le supprimer.',
        en: 'Updates reduce the fault but do not always remove it.',
      },
      check: {
        fr: 'Lancez un jeu à la fréquence maximale, synchronisation adaptative activée, et observez les scènes sombres.',
        en: 'Run a game at the top refresh rate with adaptive sync on, and watch the dark scenes.',
      },
      ask: {
        fr: "L'écran scintille-t-il avec G-Sync ou FreeSync ?",
        en: 'Does the screen flicker with G-Sync or FreeSync?',
      },
      answeredBy: /\b(?:scintill|flicker|scanline)/,
    },
  ],
  samples: [
    'Écran PC Dell UltraSharp 27 pouces',
    'Moniteur LG UltraGear 27GL850 144 Hz',
    'Écran gamer Samsung Odyssey G7',
    'AOC 24G2 gaming monitor',
  ],
};
