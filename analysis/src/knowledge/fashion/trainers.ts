import type { ProductType } from '../../types/productType.ts';
import { BOTH_SHOES, INSOLE_LENGTH, PAIR_ON_RECEIPT, SOLE_PHOTOS, TIMES_WORN } from '../common/footwear.ts';
import { GENUINE } from '../common/garment.ts';
import { EXPERT_ON_RECEIPT, SAME_ITEM } from '../common/luxury.ts';
import { UNUSED, named } from '../common/patterns.ts';

export const TRAINERS: ProductType = {
  id: 'trainers',
  category: 'fashion',
  handling: 'parcel',
  keyFacts: [
    { ...GENUINE, blocksFromEuros: 130 },
    {
      topic: 'proof_of_purchase',
      fromEuros: 80,
      blocksFromEuros: 350,
      checkableOnSite: false,
      ask: {
        fr: "Avez-vous la facture ou l'e-mail de confirmation de commande ?",
        en: 'Do you have the receipt or the order confirmation email?',
      },
    },
    INSOLE_LENGTH,
  ],
  questions: [
    TIMES_WORN,
    {
      id: 'ask-box',
      fromEuros: 60,
      fr: "La boîte d'origine est-elle fournie ?",
      en: 'Is the original box included?',
      answeredBy: /\b(?:boite|box|og all|carton)/,
    },
  ],
  onSite: [
    BOTH_SHOES,
    {
      id: 'style-code',
      topic: 'authenticity',
      fromEuros: 40,
      fr: "Cherchez sur Internet la référence de l'étiquette intérieure : elle doit donner ce coloris et figurer aussi sur la boîte.",
      en: 'Search online for the style code on the inside label: it must bring up this colourway and match any box.',
    },
    {
      id: 'soles',
      fr: 'Pliez chaque chaussure et regardez le tour de la semelle : ni décollement, ni fissure, ni talon usé de travers.',
      en: 'Flex each shoe and look round the sole: no separation, cracks or lopsided heel wear.',
    },
    {
      id: 'inside',
      fr: 'Passez le doigt dans le talon et soulevez la semelle intérieure : ni doublure trouée, ni forte odeur de colle.',
      en: 'Feel inside the heel and lift the insole: no holes in the lining and no strong smell of glue.',
    },
  ],
  proofs: [
    {
      id: 'proof-size-label',
      topic: 'authenticity',
      fr: "Pouvez-vous photographier l'étiquette intérieure des deux chaussures, à côté d'un papier daté ?",
      en: 'Could you photograph the inside label of both shoes, next to a dated note?',
    },
    SOLE_PHOTOS,
  ],
  onReceipt: [PAIR_ON_RECEIPT, SAME_ITEM, { ...EXPERT_ON_RECEIPT, fromEuros: 130 }],
  weakPoints: [
    {
      id: 'copied-models',
      when: named(/\b(?:jordan|dunk|yeezy|travis|tn|samba)\b/),
      fromEuros: 60,
      text: {
        fr: 'Ce modèle compte parmi les baskets les plus contrefaites.',
        en: 'This model is among the most counterfeited trainers.',
      },
      why: {
        fr: 'Les copies arrivent avec boîte, fausse facture et fausse étiquette StockX.',
        en: 'Copies come with a box, a fake receipt and a fake StockX tag.',
      },
      check: {
        fr: "Comparez la forme du talon, les coutures et la police de l'étiquette aux photos d'un revendeur officiel.",
        en: "Compare the heel shape, stitching and label typeface with an official retailer's photos.",
      },
      ask: {
        fr: 'Dans quel magasin ou sur quel site la paire a-t-elle été achetée ?',
        en: 'Which shop or site did the pair come from?',
      },
      answeredBy: /\b(?:snkrs|foot ?locker|courir|jd\b|zalando|achetee?s? (?:chez|sur|a|au|en)\b|facture|bought (?:at|from|on)|receipt)/,
    },
    {
      id: 'air-unit',
      when: named(/\b(?:air ?max|vapor ?max|tn)\b/),
      unless: UNUSED,
      text: {
        fr: "Les bulles d'air de ces Nike peuvent se percer.",
        en: 'The air units in these Nikes can puncture.',
      },
      why: {
        fr: "Une bulle dégonflée couine, s'affaisse et ne se répare pas.",
        en: 'A flat unit squeaks, sags and cannot be repaired.',
      },
      check: {
        fr: "Pressez chaque bulle avec le pouce : elle doit être aussi ferme à gauche qu'à droite, sans siffler.",
        en: 'Press each air unit with your thumb: left and right must be equally firm, with no hiss.',
      },
      ask: {
        fr: "Les bulles d'air sont-elles intactes ?",
        en: 'Are the air units intact?',
      },
      answeredBy: /\b(?:bulles?\b|air (?:unit|bubble)|bubbles?\b)/,
    },
    {
      id: 'running-foam',
      when: named(/\b(?:running|trail|vaporfly|alphafly|pegasus|hoka|nimbus|adizero)\b/),
      unless: UNUSED,
      text: {
        fr: "La mousse d'une chaussure de course se tasse bien avant que le dessus ne s'use.",
        en: "A running shoe's foam packs down long before the upper wears.",
      },
      why: {
        fr: "Une paire d'aspect propre peut ne plus amortir.",
        en: 'A clean-looking pair may have no cushioning left.',
      },
      check: {
        fr: 'Regardez le flanc de la semelle : des plis profonds et une mousse dure signalent une paire en fin de vie.',
        en: 'Look at the side of the sole: deep creases and hard foam mean that the pair is worn out.',
      },
      ask: {
        fr: 'Combien de kilomètres ont-elles parcourus ?',
        en: 'How many kilometres have they done?',
      },
      answeredBy: /\b(?:\d+ ?(?:kms?|miles)\b|kilomet|jamais (?:couru|porte)|sorties?\b)/,
    },
  ],
  samples: ['Nike Air Jordan 1 Mid taille 42', 'Baskets Adidas Samba OG 39', 'New Balance 550 sneakers', 'Nike Air Max 90 taille 44'],
};
