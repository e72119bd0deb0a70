import type { ProductType } from '../../types/productType.ts';
import { ACCOUNT_REMOVED, BATTERY_LIFE } from '../common/device.ts';
import { ACCESSORIES, AGE, INVOICE, REPAIRS } from '../common/goods.ts';
import { SEALED, UNUSED, named } from '../common/patterns.ts';

export const ROBOT_VACUUM: ProductType = {
  id: 'robot-vacuum',
  category: 'appliances',
  handling: 'parcel',
  keyFacts: [
    {
      topic: 'working_order',
      blocksFromEuros: 100,
      unless: SEALED,
      checkableOnSite: true,
      ask: {
        fr: 'Termine-t-il un nettoyage et revient-il seul à sa base, sans erreur ?',
        en: 'Does it finish a clean and return to its dock by itself, with no error?',
      },
    },
    BATTERY_LIFE,
    ACCOUNT_REMOVED,
    { ...INVOICE, blocksFromEuros: 500 },
    ACCESSORIES,
  ],
  questions: [
    {
      id: 'ask-hours',
      unless: UNUSED,
      fr: "Combien d'heures de nettoyage l'application affiche-t-elle ?",
      en: 'How many hours of cleaning does the app show?',
      answeredBy: /\b\d+ ?(?:h|heures|hours|cycles)\b/,
    },
    AGE,
    REPAIRS,
  ],
  onSite: [
    {
      id: 'run',
      topic: 'working_order',
      fr: 'Lancez un nettoyage puis le retour à la base : il doit rouler droit, éviter les murs et se mettre en charge seul.',
      en: 'Start a clean, then send it home: it must drive straight, avoid the walls and dock by itself.',
    },
    {
      id: 'app',
      fr: "Ouvrez l'historique et l'entretien dans l'application : regardez les nettoyages interrompus et l'usure des pièces.",
      en: 'Open the history and maintenance pages in the app: look for interrupted cleans and worn parts.',
    },
    {
      id: 'underside',
      fr: 'Retournez-le : les roues doivent faire ressort, et la brosse tourner sans axe fondu par les cheveux.',
      en: 'Turn it over: the wheels must spring back, and the brush must turn with no hair-melted ends.',
    },
    {
      id: 'mop',
      when: /\b(?:laveur|lavage|serpilliere|mop\w*|ultra|omni|combo)\b/,
      fr: "Essayez le lavage : la serpillière doit s'humidifier, sans fuite ni odeur d'eau croupie dans les bacs.",
      en: 'Try mopping: the pad must get damp, with no leak or stagnant smell in the tanks.',
    },
    {
      id: 'reset',
      topic: 'account_unlocked',
      fr: 'Faites effacer les cartes et réinitialiser le Wi-Fi, puis ajoutez-le à votre propre application.',
      en: 'Have the maps erased and the Wi-Fi reset, then add it to your own app.',
    },
  ],
  proofs: [
    {
      id: 'proof-docking',
      topic: 'working_order',
      unless: SEALED,
      fr: 'Pouvez-vous le filmer quand il quitte sa base, nettoie puis y revient ?',
      en: 'Could you film it leaving its dock, cleaning and going back?',
    },
    {
      id: 'proof-underside',
      topic: 'serial_number',
      fr: 'Pouvez-vous photographier le dessous du robot, avec son étiquette ?',
      en: 'Could you photograph the underside of the robot, with its label?',
    },
  ],
  onReceipt: [
    {
      id: 'receipt-app',
      topic: 'account_unlocked',
      fr: 'Associez-le à votre application : un modèle destiné à un autre marché peut refuser la région Europe.',
      en: 'Add it to your app: a model meant for another market may refuse the European region.',
    },
    {
      id: 'receipt-full-run',
      topic: 'working_order',
      fr: "Laissez-le faire un nettoyage complet et vérifiez qu'il regagne sa base sans erreur.",
      en: 'Let it do one full clean and make sure that it gets back to its dock with no error.',
    },
  ],
  weakPoints: [
    {
      id: 'lidar-motor',
      when: named(/\b(?:roborock|xiaomi|dreame)\b/),
      unless: UNUSED,
      text: {
        fr: 'Le petit moteur de la tourelle laser de ces robots finit par se bloquer.',
        en: "The small motor in these robots' laser turret eventually seizes.",
      },
      why: {
        fr: "Le robot s'arrête alors sur une erreur, d'abord de temps en temps.",
        en: 'The robot then stops with an error, only now and then at first.',
      },
      check: {
        fr: 'Regardez sous le capot de la tourelle au démarrage : le laser doit tourner aussitôt, sans grincer.',
        en: 'Look under the turret cover at start-up: the laser must spin at once, without squeaking.',
      },
      ask: {
        fr: 'A-t-il déjà signalé une erreur du capteur laser ?',
        en: 'Has it ever reported a laser sensor error?',
      },
      answeredBy: /\b(?:erreur|error)/,
    },
  ],
  samples: ['Aspirateur robot Roborock S7', 'iRobot Roomba i7+', 'Robot aspirateur laveur Dreame L10s Ultra', 'Ecovacs Deebot X1 Omni'],
};
