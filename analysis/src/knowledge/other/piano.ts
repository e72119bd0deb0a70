import type { ProductType } from '../../types/productType.ts';
import { AGE, DIMENSIONS, INVOICE, REPAIRS } from '../common/goods.ts';
import { SEALED, UNUSED, named } from '../common/patterns.ts';

const DIGITAL =
  /\b(?:numerique|electrique|electronique|digital|synthe\w*|arrangeur|midi|clavinova|arius|roland|casio|korg|nord (?:stage|piano|electro)|(?:p|fp|ydp|clp|psr)-? ?\d{2,3}\w?)\b/;

export const PIANO: ProductType = {
  id: 'piano',
  category: 'other',
  handling: 'bulky',
  keyFacts: [
    {
      topic: 'working_order',
      blocksFromEuros: 150,
      unless: SEALED,
      checkableOnSite: true,
      ask: {
        fr: 'Toutes les touches et les pédales fonctionnent-elles ?',
        en: 'Do all the keys and pedals work?',
      },
    },
    {
      topic: 'accessories',
      when: DIGITAL,
      checkableOnSite: true,
      ask: {
        fr: "L'alimentation, la pédale et le support sont-ils fournis ?",
        en: 'Are the power supply, pedal and stand included?',
      },
    },
    { ...DIMENSIONS, unless: DIGITAL },
    { ...INVOICE, fromEuros: 250 },
  ],
  questions: [
    {
      id: 'ask-tuning',
      unless: DIGITAL,
      fr: 'Quand a-t-il été accordé pour la dernière fois, et tient-il le la 440 ?',
      en: 'When was it last tuned, and does it hold concert pitch?',
      answeredBy: /\b(?:accord|diapason|44[02]|tuned|tuning)/,
    },
    AGE,
    REPAIRS,
  ],
  onSite: [
    {
      id: 'every-key',
      topic: 'working_order',
      fr: 'Jouez chaque touche doucement puis fort : aucune ne doit rester enfoncée, claquer ou sonner autrement que ses voisines.',
      en: 'Play every key softly, then hard: none should stick, clack or sound unlike its neighbours.',
    },
    {
      id: 'pedals',
      fr: "Tenez un accord avec la pédale, puis relâchez-la : le son doit durer, puis s'arrêter net.",
      en: 'Hold a chord with the pedal, then release it: the sound must sustain, then stop cleanly.',
    },
    {
      id: 'outputs',
      when: DIGITAL,
      fr: 'Essayez les haut-parleurs à fort volume, la prise casque et chaque bouton : ni vibration, ni craquement.',
      en: 'Try any speakers at high volume, the headphone socket and each button: no buzz or crackle.',
    },
    {
      id: 'inside',
      unless: DIGITAL,
      fr: "Ouvrez le meuble : ni cadre ou table d'harmonie fendus, ni cordes rouillées, ni feutres mités.",
      en: 'Open the case: no cracked frame or soundboard, rusty strings or moth-eaten felts.',
    },
    {
      id: 'pitch',
      unless: DIGITAL,
      fr: "Mesurez le la avec une application d'accordage : nettement sous 440 Hz, demandez l'avis d'un accordeur avant d'acheter.",
      en: "Measure the A with a tuning app: if it is well below 440 Hz, get a tuner's opinion before buying.",
    },
    {
      id: 'level',
      fr: "Regardez le clavier à hauteur des yeux : des touches inégales ou gondolées signalent l'usure ou un liquide renversé.",
      en: 'Look along the keyboard at eye level: uneven or warped keys mean wear or a spill.',
    },
  ],
  proofs: [
    {
      id: 'proof-scale',
      topic: 'working_order',
      unless: SEALED,
      fr: "Pouvez-vous filmer toutes les touches jouées une à une, du grave à l'aigu ?",
      en: 'Could you film every key being played in turn, from bottom to top?',
    },
    {
      id: 'proof-serial',
      topic: 'serial_number',
      fr: 'Pouvez-vous photographier le nom du modèle et le numéro de série ?',
      en: 'Could you photograph the model name and the serial number?',
    },
  ],
  onReceipt: [
    {
      id: 'receipt-case',
      fr: 'Inspectez les angles, les pieds et le clavier avant de signer le bon de livraison.',
      en: 'Inspect the corners, feet and keyboard before signing the delivery note.',
    },
    {
      id: 'receipt-keys',
      topic: 'working_order',
      fr: 'Parcourez tout le clavier note par note, avec et sans pédale.',
      en: 'Go along the whole keyboard note by note, with and without the pedal.',
    },
  ],
  weakPoints: [
    {
      id: 'sticky-keys',
      when: named(/\b(?:clavinova|(?:clp|cvp|ydp)-? ?\d+|arius)\b/),
      unless: UNUSED,
      text: {
        fr: 'Sur les pianos numériques Yamaha anciens, des touches se fendent à la base ou remontent mal.',
        en: 'On older Yamaha digital pianos, keys crack at the base or return slowly.',
      },
      why: {
        fr: "Le défaut gagne les touches voisines, jusqu'à imposer un clavier neuf.",
        en: 'The fault spreads to nearby keys, until a new keyboard is needed.',
      },
      check: {
        fr: 'Répétez vite les notes du milieu, piano éteint : chaque touche doit remonter aussitôt, sans claquer.',
        en: 'Repeat the middle notes quickly with the piano off: each key must come straight back up, without clacking.',
      },
      ask: {
        fr: 'Certaines touches remontent-elles lentement ou font-elles du bruit ?',
        en: 'Do any keys come back slowly or make a noise?',
      },
      answeredBy: /\b(?:touches? (?:ok|fonctionn|parfait|impec)|toutes les touches|all (?:the )?keys)/,
    },
  ],
  samples: ['Piano numérique Yamaha P-45', 'Piano droit Yamaha U1', 'Piano Roland FP-30X', 'Yamaha Clavinova CLP-635'],
};
