import type { ProductType } from '../../types/productType.ts';
import { BATTERY_LIFE, CHARGING_PORT } from '../common/device.ts';
import { ACCESSORIES, AGE, INVOICE, SAME_SERIAL, SERIAL_PHOTO, WEAR } from '../common/goods.ts';
import { SEALED, anyOf, named } from '../common/patterns.ts';

const PORTABLE = named(/\b(?:portable|nomade|flip|charge|xtreme|\w*boom\w*|soundlink|roam|move|emberton|jbl (?:go|clip))\b/);

export const SPEAKER: ProductType = {
  id: 'speaker',
  category: 'electronics',
  handling: 'parcel',
  keyFacts: [
    {
      topic: 'working_order',
      blocksFromEuros: 100,
      unless: SEALED,
      checkableOnSite: true,
      ask: {
        fr: 'Le son reste-t-il propre à fort volume, sans grésillement ?',
        en: 'Does the sound stay clean at high volume, with no crackle?',
      },
    },
    { ...BATTERY_LIFE, when: PORTABLE },
    INVOICE,
    ACCESSORIES,
  ],
  questions: [AGE, WEAR],
  onSite: [
    {
      id: 'bass',
      topic: 'working_order',
      fr: 'Passez un morceau riche en basses, doucement puis fort : ni grésillement, ni vibration, ni extinction.',
      en: 'Play a bass-heavy track, quietly then loudly: no crackle, rattle or shutdown.',
    },
    {
      id: 'pairing',
      when: anyOf(PORTABLE, /\bbluetooth\b/),
      fr: 'Connectez votre téléphone et éloignez-vous de quelques mètres : le son ne doit pas se couper.',
      en: 'Connect your phone and walk a few metres away: the sound must not cut out.',
    },
    {
      id: 'cabinet',
      fr: "Regardez les membranes visibles et les angles : ni déchirure, ni enfoncement, ni trace d'eau.",
      en: 'Look at any visible cones and the corners: no tears, dents or water marks.',
    },
    {
      id: 'inputs',
      fr: 'Essayez chaque entrée et chaque commande, en remuant les fiches pour déceler un faux contact.',
      en: 'Try every input and control, wiggling the plugs to reveal a loose connection.',
    },
    { ...CHARGING_PORT, when: PORTABLE },
  ],
  proofs: [
    {
      id: 'proof-sound',
      topic: 'working_order',
      unless: SEALED,
      fr: 'Pouvez-vous filmer une écoute à bon volume, sur un morceau avec des basses ?',
      en: 'Could you film it playing a track with some bass, fairly loud?',
    },
    SERIAL_PHOTO,
  ],
  onReceipt: [
    {
      id: 'receipt-listen',
      topic: 'working_order',
      fr: 'Écoutez une demi-heure depuis votre propre source, en montant progressivement le volume.',
      en: 'Listen for half an hour from your own source, raising the volume gradually.',
    },
    SAME_SERIAL,
  ],
  weakPoints: [
    {
      id: 'jbl-copies',
      when: named(/\bjbl (?:flip|charge|xtreme|boombox) ?\d?\b/),
      text: {
        fr: 'Les enceintes portables JBL sont très copiées, emballage compris.',
        en: 'JBL portable speakers are widely copied, packaging included.',
      },
      why: {
        fr: "Une copie sonne moins bien et n'a ni l'étanchéité ni la batterie annoncées.",
        en: 'A copy sounds worse and has neither the waterproofing nor the battery claimed.',
      },
      check: {
        fr: "Ouvrez l'application JBL Portable : un modèle récent doit y apparaître sous son nom exact.",
        en: 'Open the JBL Portable app: a recent model must appear there under its exact name.',
      },
      ask: {
        fr: "L'enceinte est-elle reconnue par l'application JBL Portable ?",
        en: 'Does the JBL Portable app recognise the speaker?',
      },
      answeredBy: /\b(?:appli|app\b|facture|receipt)/,
    },
    {
      id: 'sonos-legacy',
      when: named(/\bsonos (?:play ?:? ?5|connect|zp ?\d+|bridge)\b/),
      text: {
        fr: "Les Sonos les plus anciens ne marchent qu'avec l'application S1.",
        en: 'The oldest Sonos products work only with the S1 app.',
      },
      why: {
        fr: 'Ils ne peuvent pas être groupés avec les enceintes récentes de la marque.',
        en: "They cannot be grouped with the brand's recent speakers.",
      },
      check: {
        fr: 'Ouvrez "À propos de mon système" dans l\'application Sonos et lisez S1 ou S2.',
        en: 'Open "About My System" in the Sonos app and see whether it says S1 or S2.',
      },
      ask: {
        fr: 'De quelle génération est-elle, S1 ou S2 ?',
        en: 'Which generation is it, S1 or S2?',
      },
      answeredBy: /\b(?:s[12]\b|gen)/,
    },
  ],
  samples: ['Enceinte JBL Charge 5', 'Sonos One SL', 'Enceinte Bluetooth Marshall Stanmore II', 'Bose SoundLink Flex'],
};
