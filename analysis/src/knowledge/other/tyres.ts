import type { ProductType } from '../../types/productType.ts';
import { INVOICE } from '../common/goods.ts';
import { UNUSED, named } from '../common/patterns.ts';

export const TYRES: ProductType = {
  id: 'tyres',
  category: 'other',
  handling: 'bulky',
  keyFacts: [
    {
      topic: 'measurements',
      unless: /\b\d{3}[ /-]\d\d[ /-]?z?r? ?\d\d/,
      checkableOnSite: true,
      ask: {
        fr: 'Quelle est la dimension complète, avec les indices de charge et de vitesse ?',
        en: 'What is the full size, with the load and speed ratings?',
      },
    },
    { ...INVOICE, fromEuros: 300 },
  ],
  questions: [
    {
      id: 'ask-tread',
      unless: UNUSED,
      fr: 'Quelle profondeur de gomme reste-t-il sur chaque pneu, en millimètres ?',
      en: 'How much tread is left on each tyre, in millimetres?',
      answeredBy: /\b(?:\d+ ?mm\b|\d{1,3} ?%)/,
    },
    {
      id: 'ask-date',
      fr: 'Quelle est la date de fabrication (les quatre derniers chiffres du DOT) ?',
      en: 'What is the date of manufacture (the last four digits of the DOT code)?',
      answeredBy: /\b(?:dot ?:? ?\d|fabri\w+ (?:en )?20|made in 20)/,
    },
    {
      id: 'ask-punctures',
      unless: UNUSED,
      fr: 'Ont-ils déjà été réparés après une crevaison ?',
      en: 'Have they ever had a puncture repaired?',
      answeredBy: /\b(?:crev|meche|repar|hernie|punctur|plug|repair)/,
    },
  ],
  onSite: [
    {
      id: 'size',
      topic: 'measurements',
      fr: "Comparez la dimension et les indices du flanc à l'étiquette de votre véhicule ; il faut deux pneus identiques par essieu.",
      en: "Compare the size and ratings on the sidewall with your vehicle's label; each axle needs two matching tyres.",
    },
    {
      id: 'tread',
      fr: 'Mesurez les rainures au centre et sur les deux bords : la limite légale pour une voiture est de 1,6 mm.',
      en: 'Measure the grooves in the middle and at both edges: the legal limit for a car is 1.6 mm.',
    },
    {
      id: 'date',
      fr: 'Lisez la fin du code DOT (semaine puis année) : une gomme âgée durcit, même avec des sculptures profondes.',
      en: 'Read the end of the DOT code (week, then year): old rubber hardens, even with deep tread.',
    },
    {
      id: 'carcass',
      fr: "Passez la main sur les flancs et à l'intérieur : ni hernie, ni coupure, ni craquelure, ni talon arraché.",
      en: 'Run your hand over the sidewalls and inside: no bulges, cuts, cracking or torn bead.',
    },
    {
      id: 'rims',
      when: named(/\b(?:jantes?|roues?|wheels?|rims?|alloys?)\b/),
      fr: "Vérifiez l'entraxe, le déport et l'alésage des jantes, puis cherchez un plat ou une soudure côté intérieur.",
      en: "Check the wheels' bolt pattern, offset and bore, then look for a flat spot or weld on the inner side.",
    },
  ],
  proofs: [
    {
      id: 'proof-sidewall',
      topic: 'measurements',
      fr: 'Pouvez-vous photographier le flanc de chaque pneu, avec la dimension et le DOT lisibles ?',
      en: "Could you photograph each tyre's sidewall, with the size and DOT code readable?",
    },
    {
      id: 'proof-tread',
      fr: 'Pouvez-vous photographier chaque bande de roulement, avec une règle dans une rainure ?',
      en: 'Could you photograph each tread, with a ruler in a groove?',
    },
  ],
  onReceipt: [
    {
      id: 'receipt-markings',
      topic: 'measurements',
      fr: 'Relevez la dimension, le DOT et la profondeur de chaque pneu, et comparez-les aux photos.',
      en: "Note each tyre's size, DOT code and depth, and compare them with the photos.",
    },
    {
      id: 'receipt-inside',
      fr: "Éclairez les flancs et l'intérieur avant le montage : de la poudre de gomme révèle un roulage à plat.",
      en: 'Light the sidewalls and inside before fitting: rubber dust shows that it was run flat.',
    },
  ],
  weakPoints: [],
  samples: ['4 pneus Michelin 205/55 R16', 'Pneus hiver Continental 195/65 R15', '2 pneus Goodyear 225/45 R17', 'Winter tyres 215/60 R17'],
};
