import type { ProductType } from '../../types/productType.ts';
import { ACCESSORIES, AGE, INVOICE, SAME_SERIAL, SERIAL_PHOTO, WORKING_ORDER } from '../common/goods.ts';
import { SEALED, UNUSED, named } from '../common/patterns.ts';

export const PROJECTOR: ProductType = {
  id: 'projector',
  category: 'electronics',
  handling: 'parcel',
  keyFacts: [{ ...WORKING_ORDER, blocksFromEuros: 100 }, ACCESSORIES, INVOICE],
  questions: [
    {
      id: 'ask-lamp-hours',
      unless: UNUSED,
      fr: "Combien d'heures d'utilisation le menu affiche-t-il ?",
      en: 'How many hours of use does the menu show?',
      answeredBy: /\b(?:\d{1,5} ?(?:h|heures?|hours?|hrs)\b|lampe neuve|new (?:lamp|bulb))/,
    },
    AGE,
  ],
  onSite: [
    {
      id: 'hours',
      fr: "Lisez le compteur d'heures dans le menu Informations, s'il existe : il se remet à zéro, jugez donc aussi la luminosité.",
      en: 'Read the hour counter in the Information menu, if there is one: it can be reset, so judge the brightness too.',
    },
    {
      id: 'picture',
      topic: 'working_order',
      fr: 'Projetez du blanc puis du noir : ni tache jaune, ni halo de poussière, ni point fixe.',
      en: 'Project white, then black: no yellow patch, dust blob or fixed dot.',
    },
    {
      id: 'focus',
      fr: 'Faites le point sur un texte : il doit être net au centre et dans les quatre coins à la fois.',
      en: 'Focus on some text: it must be sharp in the centre and all four corners at once.',
    },
    {
      id: 'heat',
      fr: "Laissez-le tourner un quart d'heure sur une source HDMI : ni sifflement, ni arrêt pour surchauffe.",
      en: 'Leave it running for fifteen minutes on an HDMI source: no whine or overheating shutdown.',
    },
  ],
  proofs: [
    {
      id: 'proof-picture',
      topic: 'working_order',
      unless: SEALED,
      fr: 'Pouvez-vous photographier une image blanche puis une image noire projetées au mur ?',
      en: 'Could you photograph a white picture, then a black one, projected on the wall?',
    },
    SERIAL_PHOTO,
  ],
  onReceipt: [
    {
      id: 'receipt-picture',
      topic: 'working_order',
      fr: 'Laissez-le revenir à température ambiante, puis projetez un film entier en guettant taches et coupures.',
      en: 'Let it reach room temperature, then project a whole film, watching for patches and cut-outs.',
    },
    SAME_SERIAL,
  ],
  weakPoints: [
    {
      id: 'dlp-dots',
      when: named(/\b(?:dlp|optoma|benq|acer|viewsonic)\b/),
      unless: UNUSED,
      text: {
        fr: 'La puce DLP de ces projecteurs peut se couvrir de points blancs ou noirs.',
        en: 'The DLP chip in these projectors can develop white or black dots.',
      },
      why: {
        fr: "Ils se multiplient avec le temps, jusqu'au remplacement de la puce.",
        en: 'They multiply over time, until the chip is replaced.',
      },
      check: {
        fr: 'Approchez-vous du mur sur une image noire : un seul point brillant fixe annonce les suivants.',
        en: 'Go close to the wall on a black picture: one fixed bright dot means more to come.',
      },
      ask: {
        fr: "Y a-t-il des points blancs ou noirs fixes dans l'image ?",
        en: 'Are there any fixed white or black dots in the picture?',
      },
      answeredBy: /\b(?:points? (?:blanc|noir)|pixel|dmd|(?:white|black) (?:dot|spot))/,
    },
  ],
  samples: [
    'Vidéoprojecteur Epson EH-TW7000',
    'Vidéoprojecteur BenQ W1070',
    'Xgimi Horizon Pro projector',
    'Videoprojecteur Optoma HD146X',
  ],
};
