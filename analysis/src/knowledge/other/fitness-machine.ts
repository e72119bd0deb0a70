import type { ProductType } from '../../types/productType.ts';
import { AGE, INVOICE } from '../common/goods.ts';
import { SEALED, UNUSED, anyOf, named } from '../common/patterns.ts';

const WEIGHTS = named(/\b(?:halteres?|banc|musculation|rack|kettlebells?|disques|dumbbells?|bench|weights)\b/);

export const FITNESS_MACHINE: ProductType = {
  id: 'fitness-machine',
  category: 'other',
  handling: 'bulky',
  keyFacts: [
    {
      topic: 'working_order',
      blocksFromEuros: 150,
      unless: anyOf(WEIGHTS, SEALED),
      checkableOnSite: true,
      ask: {
        fr: 'Toutes les vitesses ou résistances fonctionnent-elles, ainsi que la console ?',
        en: 'Do all the speeds or resistance levels work, and the console too?',
      },
    },
    {
      topic: 'measurements',
      checkableOnSite: true,
      ask: {
        fr: 'Quels sont son encombrement et son poids ?',
        en: 'How much room does it take, and what does it weigh?',
      },
    },
    { ...INVOICE, fromEuros: 250 },
  ],
  questions: [
    AGE,
    {
      id: 'ask-access',
      fr: 'Le matériel se plie-t-il ou se démonte-t-il, et à quel étage est-il ?',
      en: 'Does it fold or come apart, and which floor is it on?',
      answeredBy: /\b(?:plia|demont|etage|rdc|rez.de|garage|fold|dismantl|floor)/,
    },
  ],
  onSite: [
    {
      id: 'workout',
      topic: 'working_order',
      fr: "Entraînez-vous dix minutes, jusqu'au réglage le plus dur : ni claquement, ni à-coup, ni odeur de chaud.",
      en: 'Work out for ten minutes, up to the hardest setting: no knocking, jerking or hot smell.',
    },
    {
      id: 'console',
      unless: WEIGHTS,
      fr: "Essayez chaque touche de la console et l'arrêt d'urgence, s'il y en a un.",
      en: 'Try every button on the console, and the emergency stop if there is one.',
    },
    {
      id: 'frame',
      fr: 'Inspectez les soudures, les axes et les câbles : ni fissure, ni gaine usée, ni rouille due à la sueur.',
      en: 'Inspect the welds, pivots and cables: no cracks, worn sheathing or rust from sweat.',
    },
    {
      id: 'adjusters',
      fr: 'Réglez-le à votre taille et mettez-y tout votre poids : chaque verrouillage doit tenir.',
      en: 'Adjust it to your size and put your full weight on it: every lock must hold.',
    },
  ],
  proofs: [
    {
      id: 'proof-in-use',
      topic: 'working_order',
      unless: SEALED,
      fr: "Pouvez-vous le filmer pendant que quelqu'un s'en sert, avec le son ?",
      en: 'Could you film it while somebody uses it, with sound?',
    },
    {
      id: 'proof-label',
      fr: "Pouvez-vous photographier l'étiquette du modèle et les pièces d'usure ?",
      en: 'Could you photograph the model label and the wearing parts?',
    },
  ],
  onReceipt: [
    {
      id: 'receipt-parts',
      topic: 'accessories',
      fr: 'Comptez la visserie et examinez le châssis et les carters avant le montage.',
      en: 'Count the fittings and examine the frame and covers before assembly.',
    },
    {
      id: 'receipt-session',
      topic: 'working_order',
      fr: 'Serrez chaque fixation, puis faites une séance complète en montant par paliers.',
      en: 'Tighten every fixing, then do a full session, building up in steps.',
    },
  ],
  weakPoints: [
    {
      id: 'treadmill-deck',
      when: named(/\b(?:tapis (?:de )?(?:course|marche|roulant)|treadmill)\b/),
      unless: UNUSED,
      text: {
        fr: 'Une bande de course mal lubrifiée use le plateau et surcharge le moteur.',
        en: 'A poorly lubricated running belt wears the deck and overloads the motor.',
      },
      why: {
        fr: 'Le tapis tourne bien à vide, puis patine ou se coupe sous le coureur.',
        en: 'The treadmill runs well empty, then slips or cuts out under a runner.',
      },
      check: {
        fr: 'Tapis débranché, glissez la main sous la bande : le plateau doit être lisse et légèrement gras.',
        en: 'With it unplugged, slide a hand under the belt: the deck must be smooth and slightly oily.',
      },
      ask: {
        fr: 'Quand la bande a-t-elle été lubrifiée pour la dernière fois ?',
        en: 'When was the belt last lubricated?',
      },
      answeredBy: /\b(?:lubrifi|silicone|graiss|lubricat)/,
    },
    {
      id: 'subscription',
      when: named(/\b(?:peloton|nordic ?track|pro-?form|echelon|hydrow)\b/),
      text: {
        fr: "Une partie des fonctions de cet appareil dépend d'un abonnement payant.",
        en: "Some of this machine's features depend on a paid subscription.",
      },
      why: {
        fr: "L'abonnement du vendeur ne vous est pas transmis.",
        en: "The seller's subscription does not pass to you.",
      },
      check: {
        fr: 'Lancez une séance en mode manuel, sans aucun compte connecté.',
        en: 'Start a session in manual mode, with no account signed in.',
      },
      ask: {
        fr: "Que peut-on faire avec l'appareil sans abonnement ?",
        en: 'What can the machine do without a subscription?',
      },
      answeredBy: /\b(?:abonnement|mode manuel|subscription|manual mode)/,
    },
  ],
  samples: ['Tapis de course Domyos T540', 'Vélo elliptique NordicTrack', 'Rameur Concept2 Model D', "Vélo d'appartement Kettler"],
};
