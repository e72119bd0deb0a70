import type { ProductType } from '../../types/productType.ts';
import { COMPUTER_SPECS, SPECS_ON_RECEIPT } from '../common/computer.ts';
import { AGE, DATED_PHOTO, INVOICE, WARRANTY, WORKING_ORDER } from '../common/goods.ts';
import { SEALED, named } from '../common/patterns.ts';
import { APPLE_ACCOUNT } from '../common/phone.ts';

const MAC = named(/\b(?:imac|mac ?(?:mini|studio|pro))\b/);

export const DESKTOP_COMPUTER: ProductType = {
  id: 'desktop-computer',
  category: 'electronics',
  handling: 'parcel',
  keyFacts: [
    { ...WORKING_ORDER, blocksFromEuros: 100 },
    { ...APPLE_ACCOUNT, when: MAC, blocksFromEuros: 300 },
    { ...INVOICE, blocksFromEuros: 900 },
    WARRANTY,
  ],
  questions: [
    COMPUTER_SPECS,
    AGE,
    {
      id: 'ask-power-supply',
      when: /\b(?:gamer|gaming|[rg]tx)\b/,
      fr: "Quelles sont la marque et la puissance de l'alimentation ?",
      en: 'What make and wattage is the power supply?',
      answeredBy: /\b(?:\d{3,4} ?w(?:atts?)?\b|80 ?(?:\+|plus)|psu)/,
    },
  ],
  onSite: [
    {
      id: 'specs',
      unless: MAC,
      fr: "Ouvrez le Gestionnaire des tâches > Performances et comparez processeur, mémoire, disques et carte graphique à l'annonce.",
      en: 'Open Task Manager > Performance and compare the processor, memory, drives and graphics card with the ad.',
    },
    {
      id: 'activation',
      when: MAC,
      topic: 'account_unlocked',
      fr: "Faites effacer le Mac et configurez-le en Wi-Fi : ni verrouillage d'activation, ni gestion à distance.",
      en: 'Have the Mac erased and set it up on Wi-Fi: no Activation Lock or remote management.',
    },
    {
      id: 'load',
      topic: 'working_order',
      fr: 'Lancez un jeu ou un test de charge dix minutes : ni redémarrage, ni image parasitée, ni ventilateur qui racle.',
      en: 'Run a game or stress test for ten minutes: no restart, corrupted picture or scraping fan.',
    },
    {
      id: 'inside',
      unless: MAC,
      fr: 'Faites ouvrir le boîtier débranché : cherchez un tapis de poussière, un connecteur bruni ou une trace de fuite.',
      en: 'Have the case opened while unplugged: look for matted dust, a browned connector or signs of a leak.',
    },
    {
      id: 'boot',
      fr: "Démarrez-le depuis l'arrêt complet : ni bips répétés, ni disque qui claque, ni mot de passe inconnu.",
      en: 'Start it from fully off: no repeated beeps, clicking drive or unknown password.',
    },
    {
      id: 'ports',
      fr: 'Essayez chaque port USB avec une clé, puis le son et la connexion au réseau.',
      en: 'Try each USB port with a memory stick, then the sound and the network connection.',
    },
  ],
  proofs: [
    {
      id: 'proof-video',
      topic: 'working_order',
      unless: SEALED,
      fr: "Pouvez-vous filmer le démarrage, puis l'écran qui détaille la configuration ?",
      en: 'Could you film it starting up, then the screen that lists its specification?',
    },
    DATED_PHOTO,
  ],
  onReceipt: [
    {
      id: 'receipt-loose-parts',
      fr: "Vérifiez avant de le brancher que rien ne s'est décroché ou fendu pendant le transport.",
      en: 'Make sure that nothing came loose or cracked in transit before plugging it in.',
    },
    SPECS_ON_RECEIPT,
  ],
  weakPoints: [
    {
      id: 'fusion-drive',
      when: /\bfusion ?drive\b/,
      text: {
        fr: 'Le Fusion Drive de ces Mac repose sur un disque dur qui ralentit et finit par lâcher.',
        en: 'The Fusion Drive in these Macs relies on a hard disk that slows down and eventually fails.',
      },
      why: {
        fr: 'Le remplacer demande un démontage délicat.',
        en: 'Replacing it takes delicate dismantling.',
      },
      check: {
        fr: 'Lancez S.O.S. dans Utilitaire de disque : aucune erreur ne doit remonter.',
        en: 'Run First Aid in Disk Utility: it must report no errors.',
      },
      ask: {
        fr: 'Le disque a-t-il déjà montré des erreurs ou des lenteurs ?',
        en: 'Has the drive ever shown errors or slowed down?',
      },
      answeredBy: /\b(?:lenteur|smart\b|disque (?:neuf|change|remplace)|slow|drive replaced)/,
    },
  ],
  samples: ['PC gamer Ryzen 5 5600X RTX 3060 tour', 'iMac 24 M1', 'Mac mini M2', 'Unité centrale Dell Optiplex 7060'],
};
