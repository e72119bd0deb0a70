import type { ProductType } from '../../types/productType.ts';
import { ACCESSORIES, INVOICE, SERIAL_PHOTO } from '../common/goods.ts';
import { SEALED, UNUSED, named } from '../common/patterns.ts';

export const PRINTER: ProductType = {
  id: 'printer',
  category: 'electronics',
  handling: 'parcel',
  keyFacts: [
    {
      topic: 'working_order',
      blocksFromEuros: 100,
      unless: SEALED,
      checkableOnSite: true,
      ask: {
        fr: 'Imprime-t-elle sans stries ni bourrage ?',
        en: 'Does it print with no streaks or jams?',
      },
    },
    ACCESSORIES,
    INVOICE,
  ],
  questions: [
    {
      id: 'ask-last-use',
      unless: UNUSED,
      fr: 'Quand a-t-elle imprimé pour la dernière fois ?',
      en: 'When did it last print?',
      answeredBy:
        /\b(?:derniere impression|regulierement|toutes les semaines|pas servi depuis|testee|last (?:used|print)|regularly|tested)/,
    },
    {
      id: 'ask-supplies',
      fr: "Reste-t-il de l'encre ou du toner ?",
      en: 'Is there any ink or toner left?',
      answeredBy: /\b(?:cartouche|toner|niveau|reservoirs? (?:plein|rempli)|sans encre|cartridge|ink (?:level|left|included))/,
    },
  ],
  onSite: [
    {
      id: 'test-page',
      topic: 'working_order',
      fr: "Imprimez la page de test du menu d'entretien : aucune couleur absente, ni strie, ni tache répétée.",
      en: 'Print the test page from the maintenance menu: no missing colour, streak or repeating mark.',
    },
    {
      id: 'feed',
      fr: 'Lancez cinq pages à la suite : le papier doit partir droit, une feuille à la fois.',
      en: 'Print five pages in a row: the paper must feed straight, one sheet at a time.',
    },
    {
      id: 'status',
      fr: "Lisez le compteur de pages et les niveaux, puis le prix des consommables : ils dépassent parfois celui de l'imprimante.",
      en: 'Read the page count and supply levels, then price the refills: they can cost more than the printer.',
    },
    {
      id: 'leaks',
      fr: "Regardez dessous et à l'intérieur : ni flaque d'encre, ni poudre répandue.",
      en: 'Look underneath and inside: no pooled ink or spilt powder.',
    },
  ],
  proofs: [
    {
      id: 'proof-test-page',
      topic: 'working_order',
      unless: SEALED,
      fr: "Pouvez-vous photographier une page de test imprimée aujourd'hui, à côté de l'imprimante ?",
      en: 'Could you photograph a test page printed today, next to the printer?',
    },
    SERIAL_PHOTO,
  ],
  onReceipt: [
    {
      id: 'receipt-leaks',
      fr: "Cherchez une fuite d'encre ou de toner dans le carton avant de la brancher.",
      en: 'Look for leaked ink or toner in the box before plugging it in.',
    },
    {
      id: 'receipt-print',
      topic: 'working_order',
      fr: 'Imprimez un document depuis votre ordinateur et comparez-le à la page montrée par le vendeur.',
      en: 'Print a document from your computer and compare it with the page that the seller showed.',
    },
  ],
  weakPoints: [
    {
      id: 'ink-subscription',
      when: named(/\b(?:deskjet|officejet|hp envy)\b/),
      unless: SEALED,
      text: {
        fr: "Les cartouches HP Instant Ink cessent de marcher à la fin de l'abonnement du vendeur.",
        en: "HP Instant Ink cartridges stop working when the seller's subscription ends.",
      },
      why: {
        fr: 'Même pleines, elles seraient à racheter.',
        en: 'Even if full, they would have to be replaced.',
      },
      check: {
        fr: 'Sortez une cartouche et cherchez la mention "Instant Ink" sur son étiquette.',
        en: 'Take out a cartridge and look for "Instant Ink" on its label.',
      },
      ask: {
        fr: "Les cartouches viennent-elles d'un abonnement Instant Ink ?",
        en: 'Are the cartridges from an Instant Ink subscription?',
      },
      answeredBy: /\b(?:instant ?ink|abonnement|sans cartouche|subscription)/,
    },
    {
      id: 'ink-pads',
      when: named(/\b(?:ecotank|epson (?:et|xp)-? ?\d+)\b/),
      unless: UNUSED,
      text: {
        fr: "Les buses de ces Epson se bouchent à l'arrêt, et leur tampon d'encre finit par saturer.",
        en: 'The nozzles on these Epsons clog when idle, and their ink pad eventually fills up.',
      },
      why: {
        fr: "La tête est fixe, et un tampon plein bloque l'imprimante.",
        en: 'The head is built in, and a full pad locks the printer.',
      },
      check: {
        fr: 'Lancez Entretien > Vérification des buses : la grille doit être complète, sans alerte de tampon.',
        en: 'Run Maintenance > Nozzle Check: the grid must be complete, with no ink pad warning.',
      },
      ask: {
        fr: "Le test des buses est-il complet, sans message sur le tampon d'encre ?",
        en: 'Is the nozzle check complete, with no message about the ink pad?',
      },
      answeredBy: /\b(?:buses?\b|tampon|nozzle|ink pad)/,
    },
  ],
  samples: [
    'Imprimante Epson EcoTank ET-2850',
    'Imprimante laser Brother HL-L2350DW',
    'Imprimante HP Envy 6030',
    'Canon Pixma TS5350 printer',
  ],
};
