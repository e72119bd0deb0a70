import type { ProductType } from '../../types/productType.ts';
import { ACCESSORIES, AGE, INVOICE, SAME_SERIAL, SERIAL_PHOTO } from '../common/goods.ts';
import { SEALED, UNUSED, allOf, named } from '../common/patterns.ts';

const CORDLESS = /\b(?:sans fil|batteries?|battery|cordless|(?:12|14|18|20|36|54) ?v|\d+ ?ah)\b/;

export const POWER_TOOL: ProductType = {
  id: 'power-tool',
  category: 'other',
  handling: 'parcel',
  keyFacts: [
    {
      topic: 'working_order',
      blocksFromEuros: 100,
      unless: UNUSED,
      checkableOnSite: true,
      ask: {
        fr: "L'outil fonctionne-t-il en charge, sans à-coup ni odeur de brûlé ?",
        en: 'Does the tool work under load, with no stutter or burning smell?',
      },
    },
    {
      topic: 'battery_health',
      when: CORDLESS,
      unless: /\b(?:sans batterie|machine nue|outil nu|bare|body only)\b/,
      checkableOnSite: true,
      ask: {
        fr: 'Combien de batteries sont fournies, et tiennent-elles la charge ?',
        en: 'How many batteries are included, and do they hold their charge?',
      },
    },
    { ...INVOICE, blocksFromEuros: 500 },
    ACCESSORIES,
  ],
  questions: [
    {
      id: 'ask-use',
      unless: UNUSED,
      fr: 'A-t-il servi sur des chantiers ou pour du bricolage occasionnel ?',
      en: 'Was it used on building sites or for occasional DIY?',
      answeredBy:
        /\b(?:chantier|occasionnel|(?:peu|jamais) (?:servi|utilise)|servi (?:\d|une|deux|pour)|travaux|renovation|diy|site use|barely used|used (?:once|twice))/,
    },
    AGE,
  ],
  onSite: [
    {
      id: 'load',
      topic: 'working_order',
      fr: 'Essayez-le sur une chute de matériau : il ne doit ni caler, ni fumer, ni cracher de grosses étincelles par les ouïes.',
      en: 'Try it on an offcut: it must not stall, smoke or throw large sparks from the vents.',
    },
    {
      id: 'play',
      fr: "Alimentation retirée, secouez le mandrin ou l'axe : pas de jeu anormal, et les carters de protection sont en place.",
      en: 'With the power removed, rock the chuck or spindle: no undue play, and the guards must be in place.',
    },
    {
      id: 'batteries',
      when: CORDLESS,
      topic: 'battery_health',
      fr: "Mettez chaque batterie sur le chargeur puis sur l'outil : ni voyant de défaut, ni boîtier fendu.",
      en: 'Put each battery on the charger, then on the tool: no fault light or cracked case.',
    },
    {
      id: 'switch',
      fr: "Relâchez ou coupez l'interrupteur en pleine vitesse : l'outil doit s'arrêter à chaque fois.",
      en: 'Release or turn off the switch at full speed: the tool must stop every time.',
    },
    {
      id: 'plate',
      topic: 'serial_number',
      fr: "Lisez la plaque : un numéro arraché ou un nom d'entreprise meulé fait penser à un vol.",
      en: 'Read the rating plate: a torn-off number or a ground-off company name suggests a theft.',
    },
  ],
  proofs: [
    {
      id: 'proof-running',
      topic: 'working_order',
      unless: SEALED,
      fr: "Pouvez-vous filmer l'outil en plein travail, avec le son ?",
      en: 'Could you film the tool at work, with sound?',
    },
    SERIAL_PHOTO,
  ],
  onReceipt: [
    {
      id: 'receipt-load',
      topic: 'working_order',
      fr: "Contrôlez les protections, puis faites travailler l'outil quelques minutes à chaque vitesse.",
      en: 'Check the guards, then work the tool for a few minutes at each speed.',
    },
    SAME_SERIAL,
  ],
  weakPoints: [
    {
      id: 'tool-copies',
      when: allOf(named(/\b(?:makita|dewalt|milwaukee)\b/), CORDLESS),
      text: {
        fr: 'Les outils sans fil et les batteries de cette marque sont très contrefaits.',
        en: "This brand's cordless tools and batteries are widely counterfeited.",
      },
      why: {
        fr: 'Une fausse batterie peut prendre feu pendant la charge.',
        en: 'A fake battery can catch fire while charging.',
      },
      check: {
        fr: 'Cherchez la référence sur le site de la marque : forme, étiquette et numéro de série doivent correspondre, batteries comprises.',
        en: "Look up the model on the brand's site: the shape, label and serial number must fit, batteries included.",
      },
      ask: {
        fr: 'Les batteries et le chargeur sont-ils de la marque, ou compatibles ?',
        en: "Are the batteries and charger the brand's own, or compatibles?",
      },
      answeredBy: /\b(?:origin|compatible|contrefa|authentique|facture|genuine|receipt)/,
    },
    {
      id: 'hilti-fleet',
      when: named(/\bhilti\b/),
      text: {
        fr: "Beaucoup d'outils Hilti sont loués aux entreprises et restent la propriété de la marque.",
        en: "Many Hilti tools are leased to firms and remain the brand's property.",
      },
      why: {
        fr: 'Un outil de flotte ou déclaré volé peut être retenu au premier passage en réparation.',
        en: 'A fleet tool, or one reported stolen, can be held at its first repair.',
      },
      check: {
        fr: "Appelez Hilti avec le numéro de série pour savoir si l'outil peut être vendu.",
        en: 'Ring Hilti with the serial number to learn whether the tool may be sold.',
      },
      ask: {
        fr: "L'outil a-t-il été acheté, ou vient-il d'un contrat de flotte ?",
        en: 'Was the tool bought outright, or is it from a fleet contract?',
      },
      answeredBy: /\b(?:flotte|fleet|facture|receipt)/,
    },
  ],
  samples: [
    'Perceuse visseuse Makita DDF484 18V',
    'Perforateur Hilti TE 30',
    'Scie circulaire Bosch Professional',
    'Meuleuse DeWalt 125 mm',
  ],
};
