import type { ProductType } from '../../types/productType.ts';
import { OWN_ACCOUNT_ON_RECEIPT } from '../common/device.ts';
import { INVOICE, SERIAL_PHOTO } from '../common/goods.ts';
import { SEALED, UNUSED, named } from '../common/patterns.ts';

export const DRONE: ProductType = {
  id: 'drone',
  category: 'electronics',
  handling: 'parcel',
  keyFacts: [
    {
      topic: 'working_order',
      blocksFromEuros: 100,
      unless: SEALED,
      checkableOnSite: true,
      ask: {
        fr: "Le drone vole-t-il normalement, sans alerte dans l'application ?",
        en: 'Does the drone fly normally, with no warning in the app?',
      },
    },
    {
      topic: 'account_unlocked',
      fromEuros: 150,
      unless: SEALED,
      checkableOnSite: true,
      ask: {
        fr: "Le drone sera-t-il dissocié de votre compte dans l'application avant la vente ?",
        en: 'Will the drone be unbound from your account in the app before the sale?',
      },
    },
    {
      topic: 'battery_health',
      unless: SEALED,
      checkableOnSite: true,
      ask: {
        fr: 'Combien de batteries sont fournies, et combien de cycles ont-elles ?',
        en: 'How many batteries are included, and how many cycles have they done?',
      },
    },
    { ...INVOICE, blocksFromEuros: 700 },
  ],
  questions: [
    {
      id: 'ask-crash',
      unless: UNUSED,
      fr: "A-t-il déjà subi un crash ou touché l'eau ?",
      en: 'Has it ever crashed or touched water?',
      answeredBy: /\b(?:crash|chute|tombe|accident|chocs?\b)/,
    },
    {
      id: 'ask-class',
      fr: 'Porte-t-il un marquage de classe européenne (C0, C1, C2) ?',
      en: 'Does it carry a European class mark (C0, C1, C2)?',
      answeredBy: /\b(?:c[0-4]\b|classe|class\b|2(?:49|50) ?g)/,
    },
  ],
  onSite: [
    {
      id: 'binding',
      topic: 'account_unlocked',
      fromEuros: 150,
      fr: "Associez-le à votre compte dans l'application : lié à celui du vendeur, il peut vous être impossible de le dissocier.",
      en: "Bind it to your account in the app: if it is still bound to the seller's, you may be unable to release it.",
    },
    {
      id: 'hover',
      topic: 'working_order',
      fr: "Faites-le tenir en vol stationnaire là où c'est autorisé : ni dérive, ni vibration dans l'image.",
      en: 'Hover it somewhere that flying is allowed: no drifting and no shake in the picture.',
    },
    {
      id: 'gimbal',
      fr: "Regardez la caméra à l'allumage : elle doit s'initialiser sans buter, avec un horizon droit.",
      en: 'Watch the camera at power-on: it must initialise without catching, with a level horizon.',
    },
    {
      id: 'arms',
      fr: 'Inspectez les bras et tournez chaque moteur du doigt : ni fissure, ni plastique blanchi, ni grain de sable.',
      en: 'Inspect the arms and turn each motor by hand: no cracks, whitened plastic or grit.',
    },
    {
      id: 'batteries',
      topic: 'battery_health',
      fr: "Posez chaque batterie à plat pour repérer un gonflement, et lisez ses cycles dans l'application.",
      en: 'Lay each battery flat to spot swelling, and read its cycle count in the app.',
    },
  ],
  proofs: [
    {
      id: 'proof-flight',
      topic: 'working_order',
      unless: SEALED,
      fr: "Pouvez-vous filmer l'allumage et un décollage, puis l'écran d'état de l'application ?",
      en: "Could you film the power-on and a take-off, then the app's status screen?",
    },
    SERIAL_PHOTO,
  ],
  onReceipt: [
    OWN_ACCOUNT_ON_RECEIPT,
    {
      id: 'receipt-self-test',
      topic: 'working_order',
      fr: "Allumez le drone avec chaque batterie et lisez les alertes de l'application avant tout vol.",
      en: "Power the drone up on each battery and read the app's warnings before any flight.",
    },
  ],
  weakPoints: [
    {
      id: 'arm-hinges',
      when: named(/\b(?:dji|mavic) mini\b/),
      unless: UNUSED,
      text: {
        fr: 'Les bras et la nacelle des DJI Mini, très légers, se fendent au moindre choc.',
        en: 'The very light arms and gimbal of a DJI Mini crack at the slightest knock.',
      },
      why: {
        fr: 'Une fêlure discrète peut céder en vol.',
        en: 'A hairline crack can give way in flight.',
      },
      check: {
        fr: 'Dépliez chaque bras et comparez-les : même résistance, aucune trace de colle près du pivot.',
        en: 'Unfold each arm and compare them: equal resistance, and no glue near the pivot.',
      },
      ask: {
        fr: 'Un bras ou la nacelle ont-ils déjà été réparés ?',
        en: 'Has an arm or the gimbal ever been repaired?',
      },
      answeredBy: /\b(?:bras\b|nacelle|jamais (?:de )?crash|aucun crash|gimbal|never crashed)/,
    },
  ],
  samples: ['DJI Mini 3 Pro Fly More', 'Drone DJI Mavic Air 2', 'Drone Parrot Anafi', 'DJI Avata 2'],
};
