import type { ProductType } from '../../types/productType.ts';
import { BATTERY_LIFE, CHARGING_PORT, SCREEN_FLAWS } from '../common/device.ts';
import { CONSOLE_ONLINE, GAMES_INCLUDED, ONLINE_STORE, STICK_DRIFT, STORE_ON_RECEIPT } from '../common/gaming.ts';
import { ACCESSORIES, INVOICE, SAME_SERIAL, SERIAL_PHOTO } from '../common/goods.ts';
import { SEALED, UNUSED, anyOf, named } from '../common/patterns.ts';

const DOCKABLE_SWITCH = named(/\bswitch(?! lite)\b/);

const WITHOUT_STORE = named(/\b(?:[23]?ds(?:i|xl)?|psp|vita|game ?boy|anbernic|miyoo|retroid|portal)\b/);

export const HANDHELD_CONSOLE: ProductType = {
  id: 'handheld-console',
  category: 'electronics',
  handling: 'parcel',
  keyFacts: [
    {
      topic: 'working_order',
      blocksFromEuros: 100,
      unless: SEALED,
      checkableOnSite: true,
      ask: {
        fr: "L'écran, les boutons et la charge fonctionnent-ils parfaitement ?",
        en: 'Do the screen, buttons and charging all work perfectly?',
      },
    },
    { ...CONSOLE_ONLINE, unless: anyOf(SEALED, WITHOUT_STORE), blocksFromEuros: 300 },
    ACCESSORIES,
    INVOICE,
    BATTERY_LIFE,
  ],
  questions: [
    SCREEN_FLAWS,
    GAMES_INCLUDED,
    {
      id: 'ask-modified',
      unless: UNUSED,
      fr: 'La console a-t-elle été ouverte ou modifiée ?',
      en: 'Has the console been opened or modified?',
      answeredBy: /\b(?:modifi|pucee?|crack|hack|ouvert|demont|repar|modd|jailbr|opened|repair)/,
    },
  ],
  onSite: [
    { ...ONLINE_STORE, unless: WITHOUT_STORE },
    {
      id: 'play',
      topic: 'working_order',
      fr: "Jouez dix minutes sur batterie en essayant chaque bouton : la jauge ne doit pas chuter d'un coup.",
      en: 'Play for ten minutes on battery, trying every button: the gauge must not drop suddenly.',
    },
    {
      id: 'dock',
      when: DOCKABLE_SWITCH,
      fr: 'Posez-la sur son dock relié à un téléviseur, puis vérifiez que les Joy-Con tiennent en place et se chargent.',
      en: 'Put it in its dock connected to a television, then make sure that the Joy-Con stay attached and charge.',
    },
    {
      id: 'cartridge',
      when: named(/\b(?:switch|[23]?ds|vita)\b/),
      fr: 'Insérez une cartouche et une carte mémoire : les deux doivent être lues du premier coup.',
      en: 'Insert a game card and a memory card: both must be read first time.',
    },
    CHARGING_PORT,
    {
      id: 'screen',
      fr: "Regardez l'écran sur un menu clair puis éteint : ni tache, ni pixel mort, ni rayure cachée sous le film.",
      en: 'Look at the screen on a bright menu, then switched off: no patches, dead pixels or scratches under the protector.',
    },
  ],
  proofs: [
    {
      id: 'proof-video',
      topic: 'working_order',
      unless: SEALED,
      fr: 'Pouvez-vous filmer la console en jeu, puis en train de charger ?',
      en: 'Could you film the console running a game, then charging?',
    },
    SERIAL_PHOTO,
  ],
  onReceipt: [
    { ...STORE_ON_RECEIPT, unless: WITHOUT_STORE },
    {
      id: 'receipt-controls',
      topic: 'working_order',
      fr: 'Passez en revue chaque commande dans un jeu, puis rechargez la console avec le chargeur fourni.',
      en: 'Go through every control in a game, then charge the console with the charger supplied.',
    },
    SAME_SERIAL,
  ],
  weakPoints: [
    {
      id: 'online-ban',
      when: named(/\bswitch ?2(?! (?:manettes|jeux|joy|paires|controllers|games))\b/),
      unless: SEALED,
      text: {
        fr: "Des Switch 2 bannies par Nintendo sont revendues d'occasion.",
        en: 'Switch 2 consoles banned by Nintendo turn up second-hand.',
      },
      why: {
        fr: "Le bannissement suit la console, même réinitialisée : plus d'eShop ni de jeu en ligne.",
        en: 'The ban follows the console, even after a reset: no eShop and no online play.',
      },
      check: {
        fr: "Lancez un service en ligne de Nintendo : le code d'erreur 2124-4508 signifie que la console est bannie.",
        en: 'Start any Nintendo online service: error code 2124-4508 means that the console is banned.',
      },
      ask: {
        fr: "Pouvez-vous me montrer l'eShop ouvert sur cette console ?",
        en: 'Could you show me the eShop open on this console?',
      },
      answeredBy: /\b(?:bann?(?:ie?|ed|issement)?\b|e-?shop)/,
    },
    { ...STICK_DRIFT, when: named(/\b(?:switch|vita|portal|rog ally)\b/) },
    {
      id: 'card-reader',
      when: named(/\brog ally(?! x)\b/),
      text: {
        fr: 'Le lecteur microSD de la première ROG Ally tombe souvent en panne.',
        en: 'The microSD reader on the first ROG Ally often fails.',
      },
      why: {
        fr: 'Vous seriez limité au stockage interne.',
        en: 'You would be limited to the internal storage.',
      },
      check: {
        fr: 'Copiez un gros fichier sur une carte microSD, console chaude : ni erreur, ni déconnexion.',
        en: 'Copy a large file to a microSD card while the console is hot: no error or disconnection.',
      },
      ask: {
        fr: 'Le lecteur microSD fonctionne-t-il encore ?',
        en: 'Does the microSD reader still work?',
      },
      answeredBy: /\b(?:lecteur (?:de carte|(?:micro ?)?sd)|(?:sd|card) (?:reader|slot))/,
    },
  ],
  samples: ['Nintendo Switch OLED blanche', 'Steam Deck 512 Go', 'Nintendo Switch 2', 'Switch Lite turquoise'],
};
