import type { ProductType } from '../../types/productType.ts';
import { STICK_DRIFT } from '../common/gaming.ts';
import { ACCESSORIES, AGE, INVOICE, REPAIRS, SERIAL_PHOTO } from '../common/goods.ts';
import { SEALED, UNUSED, named } from '../common/patterns.ts';

export const GAME_CONTROLLER: ProductType = {
  id: 'game-controller',
  category: 'electronics',
  handling: 'parcel',
  keyFacts: [
    {
      topic: 'working_order',
      blocksFromEuros: 100,
      unless: SEALED,
      checkableOnSite: true,
      ask: {
        fr: 'Toutes les commandes répondent-elles correctement ?',
        en: 'Do all the controls respond properly?',
      },
    },
    ACCESSORIES,
    INVOICE,
  ],
  questions: [AGE, REPAIRS],
  onSite: [
    {
      id: 'tester',
      topic: 'working_order',
      fr: 'Ouvrez un testeur de manette sur un téléphone ou un PC : chaque bouton doit réagir une seule fois par appui.',
      en: 'Open a gamepad tester on a phone or PC: each button must register once per press.',
    },
    {
      id: 'travel',
      fr: "Actionnez lentement chaque commande progressive : la valeur doit monter sans saut jusqu'au maximum.",
      en: 'Move each analogue control slowly: its reading must climb smoothly to the maximum.',
    },
    {
      id: 'cable',
      fr: 'Branchez le câble et remuez la fiche : la connexion ne doit pas se couper.',
      en: 'Plug in the cable and wiggle the connector: the connection must not drop.',
    },
    {
      id: 'label',
      fr: "Examinez le logo, l'étiquette et les vis : impression floue ou vis marquées signalent une copie ou un démontage.",
      en: 'Examine the logo, label and screws: blurred print or marked screws point to a copy or a repair.',
    },
  ],
  proofs: [
    {
      id: 'proof-tester',
      topic: 'working_order',
      unless: SEALED,
      fr: 'Pouvez-vous filmer les commandes en action dans un jeu ou un testeur de manette ?',
      en: 'Could you film the controls working in a game or a gamepad tester?',
    },
    SERIAL_PHOTO,
  ],
  onReceipt: [
    {
      id: 'receipt-play',
      topic: 'working_order',
      fr: 'Faites une partie complète en utilisant toutes les commandes, vibrations comprises.',
      en: 'Play a full game using every control, vibration included.',
    },
    {
      id: 'receipt-update',
      fr: "Cherchez une mise à jour avec l'outil du fabricant : une copie n'y est en général pas reconnue.",
      en: "Look for an update with the maker's own tool: it does not usually recognise a copy.",
    },
  ],
  weakPoints: [
    { ...STICK_DRIFT, when: named(/\b(?:dual ?(?:sense|shock)|joy-?cons?|manettes?|controller)\b/) },
    {
      id: 'elite-bumpers',
      when: named(/\belite\b/),
      unless: UNUSED,
      text: {
        fr: 'Les boutons LB, RB et A de la manette Elite sont fragiles.',
        en: "The Elite controller's LB, RB and A buttons are fragile.",
      },
      why: {
        fr: 'Ils ratent des appuis bien avant de casser franchement.',
        en: 'They miss presses long before they break outright.',
      },
      check: {
        fr: 'Appuyez vingt fois sur LB, RB et A, au centre puis au bord : chaque appui doit compter.',
        en: 'Press LB, RB and A twenty times, in the middle and at the edge: every press must count.',
      },
      ask: {
        fr: 'Les boutons LB, RB et A répondent-ils à chaque appui ?',
        en: 'Do LB, RB and A respond to every press?',
      },
      answeredBy: /\b(?:[lr]b\b|bumper|tous les boutons|all (?:the )?buttons)/,
    },
  ],
  samples: ['Manette PS5 DualSense blanche', 'Manette Xbox Elite Series 2', 'Paire de Joy-Con Nintendo Switch', 'Switch Pro Controller'],
};
