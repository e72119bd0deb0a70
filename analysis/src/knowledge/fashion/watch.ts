import type { ProductType } from '../../types/productType.ts';
import { GENUINE } from '../common/garment.ts';
import { WEAR } from '../common/goods.ts';
import { SAME_ITEM } from '../common/luxury.ts';
import { UNUSED, named } from '../common/patterns.ts';

const MECHANICAL = /\b(?:automati(?:que|c)|mecanique|mechanical|remontage|rolex|tudor)\b/;

export const WATCH: ProductType = {
  id: 'watch',
  category: 'fashion',
  handling: 'parcel',
  keyFacts: [
    { ...GENUINE, fromEuros: 100, blocksFromEuros: 250 },
    {
      topic: 'proof_of_purchase',
      fromEuros: 120,
      blocksFromEuros: 800,
      checkableOnSite: false,
      ask: {
        fr: 'Avez-vous la facture et la carte de garantie portant le numéro de la montre ?',
        en: "Do you have the receipt and the warranty card bearing the watch's number?",
      },
    },
    {
      topic: 'working_order',
      unless: UNUSED,
      checkableOnSite: true,
      ask: {
        fr: "La montre tient-elle l'heure, et toutes ses fonctions marchent-elles ?",
        en: 'Does the watch keep time, and do all its functions work?',
      },
    },
    {
      topic: 'service_history',
      when: MECHANICAL,
      fromEuros: 400,
      unless: UNUSED,
      checkableOnSite: false,
      ask: {
        fr: 'De quand date la dernière révision, et en avez-vous la facture ?',
        en: 'When was it last serviced, and do you have the invoice?',
      },
    },
  ],
  questions: [
    {
      id: 'ask-wrist',
      fr: 'Pour quel tour de poignet le bracelet convient-il, maillons en plus compris ?',
      en: 'What wrist size does the strap fit, counting any spare links?',
      answeredBy: /\b(?:maillon|poignet|full set|links?\b|wrist)/,
    },
    WEAR,
    {
      id: 'ask-original-parts',
      fromEuros: 800,
      unless: UNUSED,
      fr: "Le cadran et les aiguilles sont-ils d'origine, et le boîtier a-t-il été poli ?",
      en: 'Are the dial and hands original, and has the case been polished?',
      answeredBy: /\b(?:(?:re)?polie?\b|polissage|tout d'origine|(?:un)?polished|all original)/,
    },
  ],
  onSite: [
    {
      id: 'functions',
      topic: 'working_order',
      fr: "Réglez l'heure et la date, puis essayez chaque poussoir : rien ne doit forcer ni tourner dans le vide.",
      en: 'Set the time and date, then try each pusher: nothing should feel forced or spin freely.',
    },
    {
      id: 'watchmaker',
      topic: 'authenticity',
      fromEuros: 800,
      fr: "Faites ouvrir la montre par un horloger de votre choix : de bonnes copies ne se repèrent qu'au mouvement.",
      en: 'Have a watchmaker of your choice open the watch: good copies show only in the movement.',
    },
    {
      id: 'dial',
      fr: "Éclairez le cadran de biais : buée, taches ou aiguilles piquées signalent une entrée d'eau.",
      en: 'Light the dial from the side: mist, stains or pitted hands mean that water has got in.',
    },
    {
      id: 'numbers',
      topic: 'serial_number',
      fromEuros: 120,
      fr: 'Comparez la référence et le numéro gravés à ceux des papiers, et le cadran aux photos de cette référence.',
      en: 'Match the engraved reference and number to the papers, and the dial to photos of that reference.',
    },
    {
      id: 'winding',
      when: MECHANICAL,
      fr: 'Remontez-la et écoutez-la : un tic-tac régulier, sans raclement quand vous la bougez.',
      en: 'Wind it and listen: an even tick, with no scraping when you move it.',
    },
    {
      id: 'strap',
      fr: 'Passez-la au poignet : le bracelet doit être assez long et le fermoir tenir quand vous secouez la main.',
      en: 'Put it on: the strap must be long enough and the clasp must hold when you shake your hand.',
    },
  ],
  proofs: [
    {
      id: 'proof-set-time',
      fr: "Pouvez-vous photographier la montre réglée sur 4 h 35, à côté d'un papier daté ?",
      en: 'Could you photograph the watch set to 4:35, next to a dated note?',
    },
    {
      id: 'proof-back',
      fr: "Pouvez-vous m'envoyer des gros plans du fond, du fermoir et de la couronne ?",
      en: 'Could you send close-ups of the case back, clasp and crown?',
    },
  ],
  onReceipt: [
    {
      id: 'receipt-timekeeping',
      topic: 'working_order',
      fr: "Réglez la montre sur votre téléphone et relevez l'écart le lendemain, sans la mouiller ni ajuster le bracelet.",
      en: 'Set the watch by your phone and note the drift next day, without wetting it or resizing the strap.',
    },
    {
      id: 'receipt-watchmaker',
      topic: 'authenticity',
      fromEuros: 500,
      fr: 'Portez-la le jour même chez un horloger pour faire contrôler le mouvement et les numéros.',
      en: 'Take it to a watchmaker the same day to have the movement and numbers checked.',
    },
    SAME_ITEM,
  ],
  weakPoints: [
    {
      id: 'stolen-watches',
      when: named(/\b(?:rolex|patek|audemars|cartier|omega|tudor|breitling)\b/),
      unless: named(/\b(?:moonswatch|swatch)\b/),
      fromEuros: 1000,
      text: {
        fr: 'Les montres de cette marque sont très volées, et copiées avec boîte et papiers.',
        en: "This brand's watches are often stolen, and copied complete with box and papers.",
      },
      why: {
        fr: 'Une montre déclarée volée peut être retenue dès son passage en révision.',
        en: 'A watch reported stolen can be held as soon as it goes in for a service.',
      },
      check: {
        fr: 'Faites rechercher le numéro de série dans un registre de montres volées, comme The Watch Register.',
        en: 'Have the serial number searched in a stolen watch database, such as The Watch Register.',
      },
      ask: {
        fr: 'Acceptez-vous de faire contrôler la montre chez un horloger agréé ?',
        en: 'Would you agree to have the watch checked by an authorised watchmaker?',
      },
      answeredBy: /\b(?:horloger|expertis|authentifi|watchmaker|authenticat(?:ed|ion))/,
    },
    {
      id: 'moonswatch-case',
      when: named(/\bmoon ?swatch\b/),
      text: {
        fr: 'La MoonSwatch est massivement copiée, et son boîtier casse aux cornes.',
        en: 'The MoonSwatch is copied on a huge scale, and its case breaks at the lugs.',
      },
      why: {
        fr: 'Le boîtier ne se répare pas, et les compteurs de nombreuses copies sont factices.',
        en: 'The case cannot be repaired, and the subdials on many copies are dummies.',
      },
      check: {
        fr: 'Lancez le chronographe deux minutes, arrêtez-le et remettez-le à zéro, puis inspectez les quatre cornes.',
        en: 'Run the chronograph for two minutes, stop and reset it, then inspect all four lugs.',
      },
      ask: {
        fr: 'Avez-vous le ticket de la boutique Swatch ?',
        en: 'Do you have the receipt from the Swatch shop?',
      },
      answeredBy: /\b(?:ticket|facture|receipt)/,
    },
    {
      id: 'seiko-mods',
      when: named(/\b(?:seiko mod|skx ?\d*)\b/),
      text: {
        fr: 'Beaucoup de ces Seiko sont assemblées avec des pièces qui ne viennent pas de la marque.',
        en: 'Many of these Seikos are assembled from parts that the brand did not make.',
      },
      why: {
        fr: "Leur étanchéité n'est pas assurée, et Seiko peut refuser de les réparer.",
        en: 'Their water resistance is not assured, and Seiko may refuse to repair them.',
      },
      check: {
        fr: 'Cherchez la référence gravée au dos : cadran, aiguilles et lunette doivent correspondre au catalogue.',
        en: 'Look up the reference on the case back: the dial, hands and bezel must match the catalogue.',
      },
      ask: {
        fr: "Quelles pièces sont d'origine Seiko ?",
        en: 'Which parts are original Seiko?',
      },
      answeredBy: /\b(?:d'origine|aftermarket|all original|nh3[45])/,
    },
  ],
  samples: ['Montre Seiko 5 automatique', 'Rolex Submariner 116610LN', 'Omega Speedmaster Professional', 'Montre Tissot PRX 40 mm'],
};
