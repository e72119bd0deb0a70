import type { ProductType } from '../../types/productType.ts';
import { SEALED, UNUSED, named } from '../common/patterns.ts';

export const TURNTABLE: ProductType = {
  id: 'turntable',
  category: 'electronics',
  handling: 'parcel',
  keyFacts: [
    {
      topic: 'working_order',
      blocksFromEuros: 100,
      unless: SEALED,
      checkableOnSite: true,
      ask: {
        fr: 'La platine tient-elle sa vitesse en 33 et en 45 tours, avec du son des deux côtés ?',
        en: 'Does the turntable hold its speed at 33 and 45 rpm, with sound on both sides?',
      },
    },
    {
      topic: 'accessories',
      unless: SEALED,
      checkableOnSite: true,
      ask: {
        fr: 'Est-elle complète, avec sa cellule, son capot et ses câbles ?',
        en: 'Is it complete, with its cartridge, lid and cables?',
      },
    },
  ],
  questions: [
    {
      id: 'ask-stylus',
      unless: UNUSED,
      fr: 'De quand date le diamant ?',
      en: 'How old is the stylus?',
      answeredBy: /\b(?:diamant|saphir|pointe|cellule (?:neuve|changee)|stylus|needle)/,
    },
    {
      id: 'ask-preamp',
      fr: 'A-t-elle un préampli intégré, ou faut-il une entrée phono ?',
      en: 'Does it have a built-in preamp, or does it need a phono input?',
      answeredBy: /\b(?:pre-?amp|phono|usb|bluetooth)/,
    },
  ],
  onSite: [
    {
      id: 'speed',
      topic: 'working_order',
      fr: 'Écoutez un disque de piano : une note tenue qui ondule trahit une courroie ou un moteur fatigué.',
      en: 'Play a piano record: a held note that wavers means a tired belt or motor.',
    },
    {
      id: 'arm',
      fr: 'Déplacez le bras relevé sur toute sa course : ni point dur, ni jeu, et une descente lente au lève-bras.',
      en: 'Move the raised arm across its travel: no tight spot or play, and a slow drop on the cue lever.',
    },
    {
      id: 'stylus',
      fr: 'Zoomez sur la pointe avec votre téléphone : la tige doit être droite et centrée.',
      en: 'Zoom in on the stylus with your phone: the cantilever must be straight and centred.',
    },
    {
      id: 'hum',
      fr: 'Montez le volume bras levé et remuez les câbles : un fort ronflement signale une masse défectueuse.',
      en: 'Turn the volume up with the arm raised and wiggle the cables: a loud hum means a bad earth.',
    },
  ],
  proofs: [
    {
      id: 'proof-playing',
      topic: 'working_order',
      unless: SEALED,
      fr: "Pouvez-vous filmer la lecture d'un disque, de la pose du bras aux premières mesures ?",
      en: 'Could you film a record playing, from lowering the arm to the first few bars?',
    },
    {
      id: 'proof-packing',
      unless: SEALED,
      fr: 'Pourrez-vous me montrer le bras attaché et le plateau calé avant de fermer le carton ?',
      en: 'Could you show me the arm tied down and the platter secured before you close the box?',
    },
  ],
  onReceipt: [
    {
      id: 'receipt-arm',
      fr: 'Examinez le bras, la pointe et les charnières du capot, qui souffrent le plus du transport.',
      en: 'Examine the arm, stylus and lid hinges, which suffer most in transit.',
    },
    {
      id: 'receipt-play',
      topic: 'working_order',
      fr: "Posez la platine de niveau et écoutez une face entière d'un disque sans valeur.",
      en: 'Set the turntable level and play a whole side of a record that you can spare.',
    },
  ],
  weakPoints: [
    {
      id: 'club-wear',
      when: named(/\bsl-? ?12[01]0\w*\b/),
      unless: UNUSED,
      text: {
        fr: 'Beaucoup de Technics SL-1200 ont servi en club, au détriment du bras et du pitch.',
        en: 'Many Technics SL-1200s were used in clubs, at the expense of the arm and pitch control.',
      },
      why: {
        fr: 'Un bras aux roulements abîmés fait sauter les disques et coûte cher à remplacer.',
        en: 'An arm with damaged bearings skips and is costly to replace.',
      },
      check: {
        fr: 'Glissez lentement le pitch : les points du stroboscope doivent varier régulièrement et se figer à zéro.',
        en: 'Slide the pitch slowly: the strobe dots must change smoothly and stand still at zero.',
      },
      ask: {
        fr: 'A-t-elle servi en club, et le pitch est-il stable à zéro ?',
        en: 'Has it been used in clubs, and is the pitch steady at zero?',
      },
      answeredBy: /\b(?:club|pitch|salon|home use)/,
    },
  ],
  samples: [
    'Platine vinyle Technics SL-1200 MK2',
    'Platine Audio-Technica AT-LP120X',
    'Rega Planar 1 turntable',
    'Tourne-disque Thorens TD 160',
  ],
};
