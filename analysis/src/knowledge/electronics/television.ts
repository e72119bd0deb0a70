import type { ProductType } from '../../types/productType.ts';
import { OLED_BURN_IN, PLAIN_COLOURS, SCREEN_FLAWS, SCREEN_ON_RECEIPT, WHITE_SCREEN_PHOTO } from '../common/device.ts';
import { AGE, INVOICE, SERIAL_PHOTO, WARRANTY } from '../common/goods.ts';
import { SEALED, UNUSED, anyOf, named } from '../common/patterns.ts';

export const TELEVISION: ProductType = {
  id: 'television',
  category: 'electronics',
  handling: 'bulky',
  keyFacts: [
    {
      topic: 'working_order',
      blocksFromEuros: 100,
      unless: SEALED,
      checkableOnSite: true,
      ask: {
        fr: "L'image et le son sont-ils sans défaut, sur toutes les entrées ?",
        en: 'Are the picture and sound faultless, on every input?',
      },
    },
    {
      topic: 'accessories',
      unless: SEALED,
      checkableOnSite: true,
      ask: {
        fr: 'La télécommande, le pied et ses vis sont-ils fournis ?',
        en: 'Are the remote, the stand and its screws included?',
      },
    },
    INVOICE,
    WARRANTY,
  ],
  questions: [SCREEN_FLAWS, AGE],
  onSite: [
    PLAIN_COLOURS,
    {
      id: 'warm-up',
      topic: 'working_order',
      fr: "Allumez le téléviseur vous-même et laissez-le tourner dix minutes : ni redémarrage, ni image qui s'assombrit.",
      en: 'Switch the television on yourself and leave it for ten minutes: no restart or dimming picture.',
    },
    {
      id: 'inputs',
      fr: 'Essayez chaque prise HDMI et la télécommande, puis montez le son : les haut-parleurs ne doivent pas vibrer.',
      en: 'Try each HDMI socket and the remote, then turn the sound up: the speakers must not buzz.',
    },
    {
      id: 'model',
      fr: "Lisez la référence au dos pour confirmer la taille et l'année, et prévoyez de le transporter debout.",
      en: 'Read the model number on the back to confirm the size and year, and plan to carry it upright.',
    },
  ],
  proofs: [WHITE_SCREEN_PHOTO, SERIAL_PHOTO],
  onReceipt: [
    SCREEN_ON_RECEIPT,
    {
      id: 'receipt-sources',
      fr: 'Branchez vos appareils sur chaque entrée et regardez une scène claire puis une scène sombre.',
      en: 'Connect your devices to each input and watch a bright scene, then a dark one.',
    },
  ],
  weakPoints: [
    OLED_BURN_IN,
    {
      id: 'backlight',
      when: named(/\b(?:lg|samsung)\b/),
      unless: anyOf(UNUSED, /\b(?:oled\w*|plasma|cathodique)\b/),
      fromAgeYears: 4,
      text: {
        fr: 'Le rétroéclairage de ces téléviseurs LED vieillit : image bleutée, points clairs ou zones sombres.',
        en: 'The backlight on these LED sets ages: a blue tint, bright dots or dark areas.',
      },
      why: {
        fr: 'Le réparer oblige à démonter toute la dalle.',
        en: 'Repairing it means taking the whole panel apart.',
      },
      check: {
        fr: 'Regardez une image blanche à deux mètres : elle doit être uniforme, sans virer au violet.',
        en: 'Look at a white picture from two metres away: it must be even, with no purple cast.',
      },
      ask: {
        fr: 'Le blanc est-il uniforme, sans teinte bleue ni halo ?',
        en: 'Is white even across the screen, with no blue tint or halo?',
      },
      answeredBy: /\b(?:retro-?eclairage|bleute|halo|tache|image (?:parfaite|impeccable)|backlight|tint|perfect picture)/,
    },
  ],
  samples: ['TV LG OLED 55 C2', 'Téléviseur Samsung 4K 50 pouces', 'Télé TCL 43" Android TV', 'Sony Bravia 65 inch TV'],
};
