import type { ProductType } from '../../types/productType.ts';
import { CONSOLE_ONLINE, GAMES_INCLUDED, ONLINE_STORE, STICK_DRIFT, STORE_ON_RECEIPT } from '../common/gaming.ts';
import { AGE, INVOICE, REPAIRS, SAME_SERIAL, SERIAL_MATCH, SERIAL_PHOTO } from '../common/goods.ts';
import { SEALED, UNUSED, anyOf, named } from '../common/patterns.ts';

const NO_DISC_DRIVE = anyOf(
  named(/\b(?:digitale?|numerique|series? s|(?:ps|playstation) ?5 pro)\b/),
  /\b(?:sans lecteur|edition digitale?|digital edition)\b/
);

export const HOME_CONSOLE: ProductType = {
  id: 'home-console',
  category: 'electronics',
  handling: 'parcel',
  keyFacts: [
    {
      topic: 'working_order',
      blocksFromEuros: 100,
      unless: SEALED,
      checkableOnSite: true,
      ask: {
        fr: 'La console fonctionne-t-elle sans surchauffe ni arrêt en pleine partie ?',
        en: 'Does the console run without overheating or shutting down mid-game?',
      },
    },
    CONSOLE_ONLINE,
    { ...INVOICE, blocksFromEuros: 500 },
    {
      topic: 'accessories',
      unless: SEALED,
      checkableOnSite: true,
      ask: {
        fr: 'Combien de manettes sont fournies, et avec quels câbles ?',
        en: 'How many controllers are included, and which cables?',
      },
    },
  ],
  questions: [REPAIRS, GAMES_INCLUDED, AGE],
  onSite: [
    ONLINE_STORE,
    {
      id: 'play',
      topic: 'working_order',
      fr: "Jouez un quart d'heure à un jeu exigeant : ni ventilateur qui hurle, ni alerte de température, ni extinction.",
      en: 'Play a demanding game for fifteen minutes: no roaring fan, temperature warning or shutdown.',
    },
    {
      id: 'disc',
      unless: NO_DISC_DRIVE,
      fr: 'Insérez un jeu sur disque : il doit être avalé, reconnu puis éjecté sans claquement.',
      en: 'Insert a game disc: it must be drawn in, recognised and ejected without clunking.',
    },
    {
      id: 'controller',
      fr: 'Essayez tous les boutons et les gâchettes de chaque manette, sans fil puis avec le câble.',
      en: 'Try every button and trigger on each controller, wirelessly and then on the cable.',
    },
    {
      id: 'opened',
      fr: "Regardez les vis et les grilles : scellé arraché, poussière tassée ou traces d'insectes doivent vous alerter.",
      en: 'Look at the screws and vents: a torn seal, packed dust or insect traces are warning signs.',
    },
    SERIAL_MATCH,
  ],
  proofs: [
    {
      id: 'proof-video',
      topic: 'working_order',
      unless: SEALED,
      fr: 'Pouvez-vous filmer la console qui lance un jeu puis ouvre la boutique en ligne, sans couper ?',
      en: 'Could you film the console starting a game and then opening the online store, in one take?',
    },
    SERIAL_PHOTO,
  ],
  onReceipt: [
    STORE_ON_RECEIPT,
    {
      id: 'receipt-long-play',
      topic: 'working_order',
      fr: "Jouez une heure d'affilée avec chaque manette fournie à tour de rôle : une surchauffe met du temps à apparaître.",
      en: 'Play for a full hour, using each controller in turn: overheating takes time to show.',
    },
    SAME_SERIAL,
  ],
  weakPoints: [
    STICK_DRIFT,
    {
      id: 'hdmi-port',
      when: named(/\b(?:(?:ps|playstation) ?[45]|series? x)\b/),
      unless: UNUSED,
      text: {
        fr: 'Le port HDMI est une panne courante de cette console.',
        en: 'The HDMI port is a common failure on this console.',
      },
      why: {
        fr: "Il est soudé à la carte mère : sans réparation en atelier, plus d'image.",
        en: 'It is soldered to the board: without a workshop repair, there is no picture.',
      },
      check: {
        fr: "Éclairez le port HDMI (broches droites), puis effleurez le câble branché : l'image ne doit pas sauter.",
        en: 'Shine a light in the HDMI port (straight pins), then nudge the plugged-in cable: the picture must not drop.',
      },
      ask: {
        fr: 'Le port HDMI a-t-il du jeu, ou a-t-il été réparé ?',
        en: 'Is the HDMI port loose, or has it been repaired?',
      },
      answeredBy: /\b(?:(?:port|prise|sortie) hdmi|hdmi (?:port|socket))/,
    },
    {
      id: 'disc-eject',
      when: named(/\b(?:ps|playstation) ?4\b/),
      unless: named(/\b(?:slim|pro)\b/),
      text: {
        fr: 'Les premières PS4 éjectent parfois les disques toutes seules.',
        en: 'Early PS4s sometimes eject discs by themselves.',
      },
      why: {
        fr: 'Le défaut interrompt les parties et empire quand la console chauffe.',
        en: 'The fault interrupts games and worsens as the console warms up.',
      },
      check: {
        fr: 'Laissez un disque dans la console chaude dix minutes : aucun bip ni éjection spontanée.',
        en: 'Leave a disc in the warm console for ten minutes: no beeping or unprompted eject.',
      },
      ask: {
        fr: "Lui arrive-t-il de biper ou d'éjecter un disque toute seule ?",
        en: 'Does it ever beep or eject a disc by itself?',
      },
      answeredBy: /\b(?:eject|lecteur (?:ok|fonctionne|marche))/,
    },
  ],
  samples: ['PS5 Slim édition standard 1 To', 'Xbox Series X', 'Console PS4 Pro 1To + 2 manettes', 'PlayStation 5 Digital Edition'],
};
