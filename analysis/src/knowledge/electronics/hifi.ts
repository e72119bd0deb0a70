import type { ProductType } from '../../types/productType.ts';
import { ACCESSORIES, INVOICE, REPAIRS, WEAR } from '../common/goods.ts';
import { SEALED, named } from '../common/patterns.ts';

export const HIFI: ProductType = {
  id: 'hifi',
  category: 'electronics',
  handling: 'parcel',
  keyFacts: [
    {
      topic: 'working_order',
      blocksFromEuros: 100,
      unless: SEALED,
      checkableOnSite: true,
      ask: {
        fr: 'Tout fonctionne-t-il sur chaque canal, sans craquement ni ronflement ?',
        en: 'Does everything work on every channel, with no crackle or hum?',
      },
    },
    ACCESSORIES,
    { ...INVOICE, fromEuros: 300 },
  ],
  questions: [REPAIRS, WEAR],
  onSite: [
    {
      id: 'channels',
      topic: 'working_order',
      fr: 'Écoutez un morceau connu sur chaque canal tour à tour : même niveau, mêmes aigus, aucun ronflement dans les silences.',
      en: 'Play a familiar track through each channel in turn: same level, same treble, no hum in the silences.',
    },
    {
      id: 'knobs',
      unless: named(/\b(?:enceintes?|speakers?|barre de son|soundbar)\b/),
      fr: 'Tournez lentement le volume et les sélecteurs : des craquements signalent des contacts encrassés.',
      en: 'Turn the volume and selectors slowly: crackling means dirty contacts.',
    },
    {
      id: 'cones',
      when: named(/\b(?:enceintes?|speakers?|colonnes?|caisson)\b/),
      fr: "Retirez les grilles : les suspensions ne doivent pas s'effriter, ni les dômes être enfoncés.",
      en: 'Take off the grilles: the surrounds must not be crumbling, nor the domes pushed in.',
    },
    {
      id: 'sockets',
      fr: "Essayez chaque entrée ou bornier, et cherchez à l'arrière de la rouille ou une odeur de brûlé.",
      en: 'Try each input or terminal, and check the back for rust or a burnt smell.',
    },
    {
      id: 'warm',
      fr: "Laissez jouer un quart d'heure à bon volume : le son ne doit ni se couper ni se déformer à chaud.",
      en: 'Leave it playing fairly loud for fifteen minutes: the sound must not cut out or distort when warm.',
    },
  ],
  proofs: [
    {
      id: 'proof-sound',
      topic: 'working_order',
      unless: SEALED,
      fr: 'Pouvez-vous filmer une écoute en montant lentement le volume ?',
      en: 'Could you film it playing while you slowly turn the volume up?',
    },
    {
      id: 'proof-rear',
      fr: "Pouvez-vous photographier la face arrière, avec les prises et l'étiquette ?",
      en: 'Could you photograph the back, with the sockets and label?',
    },
  ],
  onReceipt: [
    {
      id: 'receipt-unpack',
      fr: "Inspectez les angles et les prises, et vérifiez que rien ne bouge à l'intérieur avant de brancher.",
      en: 'Inspect the corners and sockets, and make sure that nothing is loose inside before connecting it.',
    },
    {
      id: 'receipt-listen',
      topic: 'working_order',
      fr: 'Raccordez le matériel volume à zéro, puis contrôlez chaque canal sur votre installation.',
      en: 'Connect it with the volume at zero, then check each channel on your own system.',
    },
  ],
  weakPoints: [
    {
      id: 'hdmi-board',
      when: named(/\bonkyo (?:tx-? ?)?[ns]r ?\d{3,4}\b/),
      text: {
        fr: 'La carte HDMI de nombreux amplis Onkyo TX-NR et TX-SR tombe en panne.',
        en: 'The HDMI board fails on many Onkyo TX-NR and TX-SR receivers.',
      },
      why: {
        fr: "L'ampli s'allume encore, mais sans son ni réseau.",
        en: 'The receiver still turns on, but with no sound or network.',
      },
      check: {
        fr: "Allumez-le à froid sur une source HDMI : le son et les icônes d'enceintes doivent venir aussitôt.",
        en: 'Switch it on from cold with an HDMI source: sound and the speaker icons must come on at once.',
      },
      ask: {
        fr: "Le son sort-il en HDMI dès l'allumage à froid ?",
        en: 'Is there sound over HDMI straight from a cold start?',
      },
      answeredBy: /\b(?:carte hdmi|hdmi (?:ok|board|fonctionne)|a froid)/,
    },
  ],
  samples: ['Ampli Marantz PM6006', 'Chaîne hifi Denon D-M41', 'Amplificateur Yamaha A-S501', 'Ampli home cinéma Onkyo TX-NR609'],
};
