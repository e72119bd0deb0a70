import type { ProductType } from '../../types/productType.ts';
import { DATED_PHOTO } from '../common/goods.ts';
import { SEALED, allOf, anyOf, named } from '../common/patterns.ts';

const CARTRIDGE = named(
  /\b(?:switch|[23]?ds|game ?boy|gb[ac]?|s?nes|n64|nintendo 64|super nintendo|mega ?drive|vita|cartouche|cartridge)\b/
);

export const VIDEO_GAME: ProductType = {
  id: 'video-game',
  category: 'electronics',
  handling: 'parcel',
  keyFacts: [
    {
      topic: 'working_order',
      unless: SEALED,
      checkableOnSite: true,
      ask: {
        fr: 'Le jeu a-t-il été testé récemment ?',
        en: 'Has the game been tested recently?',
      },
    },
    {
      topic: 'authenticity',
      fromEuros: 70,
      blocksFromEuros: 120,
      checkableOnSite: true,
      ask: {
        fr: "S'agit-il d'un exemplaire original, et non d'une reproduction ?",
        en: 'Is it an original copy, not a reproduction?',
      },
    },
    {
      topic: 'accessories',
      unless: SEALED,
      checkableOnSite: true,
      ask: {
        fr: "La boîte et son contenu d'origine sont-ils fournis ?",
        en: 'Are the box and its original contents included?',
      },
    },
  ],
  questions: [
    {
      id: 'ask-region',
      fr: 'Est-ce la version européenne, et en quelles langues ?',
      en: 'Is it the European version, and in which languages?',
      answeredBy: /\b(?:pal\b|ntsc|fra?\b|vf\b|francais|europ|jap|import|anglais|french|english|uk\b)/,
    },
    {
      id: 'ask-physical',
      when: named(/\b(?:switch|ps5|series|pc)\b/),
      fr: 'Le jeu est-il bien sur disque ou cartouche, et non un code à télécharger ?',
      en: 'Is the game on a disc or cartridge, not a download code?',
      answeredBy: /\b(?:disque|cd\b|cartouche|physique|code|dis[ck]|cartridge|physical)/,
    },
  ],
  onSite: [
    {
      id: 'in-the-box',
      unless: SEALED,
      fr: 'Ouvrez la boîte : le jeu doit être le bon, pour la bonne console et la bonne région.',
      en: 'Open the box: it must be the right game, for the right console and region.',
    },
    {
      id: 'disc',
      unless: anyOf(CARTRIDGE, SEALED),
      fr: 'Regardez le disque face à une lampe : ni rayure circulaire, ni fissure au centre, ni point qui laisse passer la lumière.',
      en: 'Hold the disc up to a lamp: no circular scratch, cracked hub or pinhole of light.',
    },
    {
      id: 'cartridge',
      when: CARTRIDGE,
      unless: SEALED,
      fr: "Examinez la cartouche : contacts propres, étiquette nette et logo moulé identique aux photos d'un original.",
      en: 'Examine the cartridge: clean contacts, a sharp label and a moulded logo that matches photos of an original.',
    },
    {
      id: 'cover',
      fr: 'Lisez la jaquette : une impression floue trahit une copie, et "téléchargement requis" peut cacher un code à usage unique.',
      en: 'Read the cover: blurred print gives a copy away, and "download required" may hide a single-use code.',
    },
    {
      id: 'launch',
      topic: 'working_order',
      unless: SEALED,
      fr: 'Demandez à voir le jeu démarrer sur une console, ou apportez la vôtre si elle est portable.',
      en: 'Ask to see the game start on a console, or bring yours if it is a handheld.',
    },
  ],
  proofs: [
    {
      id: 'proof-both-sides',
      fr: 'Pouvez-vous photographier le jeu de près, recto et verso ?',
      en: 'Could you take close-ups of the game, front and back?',
    },
    DATED_PHOTO,
  ],
  onReceipt: [
    {
      id: 'receipt-launch',
      topic: 'working_order',
      unless: SEALED,
      fr: "Lancez le jeu, sauvegardez si c'est possible, puis éteignez et rechargez la partie.",
      en: 'Start the game, save if you can, then switch off and reload.',
    },
    {
      id: 'receipt-edition',
      fr: "Comparez l'édition, la langue et le contenu de la boîte aux photos.",
      en: 'Compare the edition, language and box contents with the photos.',
    },
  ],
  weakPoints: [
    {
      id: 'pokemon-copies',
      when: allOf(named(/\bpokemon\b/), /\b(?:game ?boy|gb[ac]?|ds|emeraude|emerald|rouge feu|cristal|heart ?gold|soul ?silver|platine)\b/),
      text: {
        fr: 'Les anciens jeux Pokémon sont parmi les cartouches les plus copiées.',
        en: 'Older Pokémon games are among the most copied cartridges.',
      },
      why: {
        fr: "Une copie n'a pas de valeur de collection et perd souvent ses sauvegardes.",
        en: 'A copy has no collector value and often loses its saves.',
      },
      check: {
        fr: "Comparez l'étiquette, les codes imprimés et le circuit visible près des contacts à des photos d'un original.",
        en: 'Compare the label, printed codes and the board visible by the contacts with photos of an original.',
      },
      ask: {
        fr: 'Pouvez-vous photographier le dos de la cartouche et, si possible, son circuit ?',
        en: 'Could you photograph the back of the cartridge and, if possible, its board?',
      },
      answeredBy: /\b(?:circuit|pcb|carte mere|board)/,
    },
  ],
  samples: ['Jeu Zelda Tears of the Kingdom Switch', 'Jeu PS5 Spider-Man 2', 'Jeu Pokémon Émeraude GBA', 'Lot de 5 jeux PS4'],
};
