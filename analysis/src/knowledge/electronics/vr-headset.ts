import type { ProductType } from '../../types/productType.ts';
import { ACCOUNT_REMOVED } from '../common/device.ts';
import { ACCESSORIES, AGE, INVOICE, SAME_SERIAL, SERIAL_PHOTO } from '../common/goods.ts';
import { SEALED, UNUSED, named } from '../common/patterns.ts';

export const VR_HEADSET: ProductType = {
  id: 'vr-headset',
  category: 'electronics',
  handling: 'parcel',
  keyFacts: [
    {
      topic: 'working_order',
      blocksFromEuros: 100,
      unless: SEALED,
      checkableOnSite: true,
      ask: {
        fr: 'Le casque et les manettes fonctionnent-ils sans perte de suivi ?',
        en: 'Do the headset and controllers work with no loss of tracking?',
      },
    },
    { ...ACCOUNT_REMOVED, when: named(/\b(?:quest|pico|vision pro)\b/) },
    ACCESSORIES,
    INVOICE,
  ],
  questions: [
    {
      id: 'ask-lenses',
      unless: UNUSED,
      fr: 'Les lentilles ont-elles des rayures, ou ont-elles pris le soleil ?',
      en: 'Are the lenses scratched, or have they been in direct sunlight?',
      answeredBy: /\b(?:lentille|rayure|soleil|lens|scratch|sun)/,
    },
    AGE,
  ],
  onSite: [
    {
      id: 'lenses',
      fr: "Éclairez les lentilles de biais : des lunettes y laissent de fines rayures qui brouillent l'image.",
      en: 'Light the lenses from the side: spectacles leave fine scratches that blur the picture.',
    },
    {
      id: 'sunburn',
      fr: "Affichez une scène claire, un œil après l'autre : une tache sombre ou orangée est une brûlure du soleil.",
      en: 'View a bright scene, one eye at a time: a dark or orange patch is sun damage.',
    },
    {
      id: 'tracking',
      topic: 'working_order',
      fr: 'Jouez cinq minutes en bougeant largement les bras : les manettes ne doivent ni sauter ni dériver.',
      en: 'Play for five minutes with wide arm movements: the controllers must not jump or drift.',
    },
    {
      id: 'strap',
      fr: 'Vérifiez la sangle, la mousse et les câbles : ni fissure, ni gaine pincée ou vrillée.',
      en: 'Check the strap, foam and cables: no cracks, and no pinched or twisted sheath.',
    },
  ],
  proofs: [
    {
      id: 'proof-lenses',
      unless: SEALED,
      fr: "Pouvez-vous m'envoyer un gros plan de chaque lentille et de la prise du casque ?",
      en: "Could you send a close-up of each lens and of the headset's socket?",
    },
    SERIAL_PHOTO,
  ],
  onReceipt: [
    {
      id: 'receipt-setup',
      topic: 'working_order',
      fr: "Configurez le casque avec votre compte, associez les manettes et jouez un quart d'heure.",
      en: 'Set the headset up with your account, pair the controllers and play for fifteen minutes.',
    },
    SAME_SERIAL,
  ],
  weakPoints: [
    {
      id: 'melted-port',
      when: named(/\bquest ?2\b/),
      unless: UNUSED,
      text: {
        fr: 'Le port USB-C de certains Quest 2 a surchauffé pendant la charge.',
        en: 'The USB-C port on some Quest 2 headsets has overheated while charging.',
      },
      why: {
        fr: 'Un port qui a fondu rend la charge dangereuse.',
        en: 'A melted port makes charging unsafe.',
      },
      check: {
        fr: 'Regardez le pourtour du port, puis chargez cinq minutes : ni plastique déformé, ni fiche brûlante.',
        en: 'Look round the port, then charge for five minutes: no warped plastic or scalding plug.',
      },
      ask: {
        fr: 'Le port de charge a-t-il déjà chauffé ?',
        en: 'Has the charging port ever got hot?',
      },
      answeredBy: /\b(?:port (?:de charge|usb)|charging port|usb-?c port)/,
    },
  ],
  samples: ['Meta Quest 3 512 Go', 'Casque VR Oculus Quest 2', 'PlayStation VR2', 'Valve Index kit complet'],
};
