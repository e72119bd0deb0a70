import type { ProductType } from '../../types/productType.ts';
import { ACCESSORIES, AGE, INVOICE, SAME_SERIAL, SERIAL_MATCH, SERIAL_PHOTO } from '../common/goods.ts';
import { SEALED, UNUSED, anyOf, named } from '../common/patterns.ts';
import { DROPS_OR_DAMP } from '../common/photo.ts';

const FILM = /\b(?:argentique|pellicule|film camera|polaroid|instax|ae-?1)\b/;

const FIXED_LENS = named(
  /\b(?:compact|bridge|camescope|camcorder|x100\w{0,2}|rx ?100?|powershot|coolpix|ixus|cyber-?shot|g7 ?x|ricoh gr|[tf]z ?\d{2,4})\b/
);

export const CAMERA: ProductType = {
  id: 'camera',
  category: 'electronics',
  handling: 'parcel',
  keyFacts: [
    {
      topic: 'working_order',
      blocksFromEuros: 100,
      unless: SEALED,
      checkableOnSite: true,
      ask: {
        fr: "L'obturateur, la mise au point et les commandes fonctionnent-ils sans erreur ?",
        en: 'Do the shutter, focusing and controls work with no errors?',
      },
    },
    { ...INVOICE, blocksFromEuros: 900 },
    ACCESSORIES,
  ],
  questions: [
    {
      id: 'ask-shutter-count',
      unless: anyOf(FILM, FIXED_LENS, UNUSED),
      fr: "Combien de déclenchements l'appareil a-t-il ?",
      en: 'What is the shutter count?',
      answeredBy: /\b(?:declench|decl\b|clics|obturations|shutter|actuation|clicks|\d+ ?k? (?:photos prises|shots))/,
    },
    DROPS_OR_DAMP,
    AGE,
  ],
  onSite: [
    {
      id: 'sensor',
      unless: FILM,
      fr: 'Photographiez un mur blanc, diaphragme fermé au maximum, puis zoomez : une poussière se nettoie, un trait net est une rayure.',
      en: 'Shoot a white wall at the smallest aperture, then zoom in: dust can be cleaned, but a sharp line is a scratch.',
    },
    {
      id: 'burst',
      topic: 'working_order',
      unless: FILM,
      fr: "Faites une rafale et une vidéo sur votre propre carte : mise au point franche, aucun message d'erreur.",
      en: 'Shoot a burst and a video on your own card: decisive focusing and no error message.',
    },
    {
      id: 'film-chamber',
      topic: 'working_order',
      when: FILM,
      fr: "Déclenchez à vide puis ouvrez le dos : l'obturateur ne doit pas traîner, ni les mousses coller au doigt.",
      en: 'Fire it empty, then open the back: the shutter must not drag, nor the light seals stick to your finger.',
    },
    {
      id: 'controls',
      fr: 'Tournez chaque molette cran par cran et essayez tous les boutons : aucun réglage ne doit sauter.',
      en: 'Turn each dial click by click and try every button: no setting should skip.',
    },
    {
      id: 'corrosion',
      fr: "Ouvrez les trappes et regardez les vis : dépôt blanc, rouille ou sable trahissent l'eau ou la plage.",
      en: 'Open the doors and look at the screws: white crust, rust or sand give away water or the beach.',
    },
    SERIAL_MATCH,
  ],
  proofs: [
    {
      id: 'proof-sample',
      unless: anyOf(FILM, SEALED),
      fr: "Pouvez-vous me montrer une photo de mur blanc prise aujourd'hui avec l'appareil, diaphragme fermé ?",
      en: 'Could you show me a picture of a white wall taken today with the camera, at a small aperture?',
    },
    {
      id: 'proof-firing',
      topic: 'working_order',
      unless: SEALED,
      fr: "Pouvez-vous filmer l'appareil en train de déclencher, avec le son ?",
      en: 'Could you film the camera firing, with sound?',
    },
    SERIAL_PHOTO,
  ],
  onReceipt: [
    {
      id: 'receipt-shoot',
      topic: 'working_order',
      fr: 'Déclenchez à plusieurs réglages et essayez chaque commande dès le premier jour.',
      en: 'Fire it at several settings and try every control on the first day.',
    },
    {
      id: 'receipt-files',
      unless: FILM,
      fr: "Ouvrez vos photos d'essai sur un grand écran pour repérer taches, lignes et flou d'un seul côté.",
      en: 'Open your test shots on a large screen to spot marks, lines and blur on one side.',
    },
    SAME_SERIAL,
  ],
  weakPoints: [
    {
      id: 'oil-spots',
      when: named(/\bd600\b/),
      text: {
        fr: "L'obturateur du Nikon D600 projette des particules sur le capteur.",
        en: "The Nikon D600's shutter throws debris onto the sensor.",
      },
      why: {
        fr: "Les taches reviennent après chaque nettoyage tant qu'il n'a pas été changé.",
        en: 'The spots return after every clean until it is replaced.',
      },
      check: {
        fr: "Photographiez le ciel à f/16 et regardez le coin supérieur gauche de l'image.",
        en: 'Shoot the sky at f/16 and look at the top left corner of the picture.',
      },
      ask: {
        fr: "Nikon a-t-il remplacé l'obturateur ?",
        en: 'Has Nikon replaced the shutter?',
      },
      answeredBy: /\b(?:obturateur (?:a ete )?(?:neuf|change|remplace)|shutter (?:was )?replaced|new shutter)/,
    },
    {
      id: 'shutter-advisory',
      when: named(/\bd750\b/),
      text: {
        fr: 'Plusieurs séries de Nikon D750 ont été rappelées pour leur obturateur.',
        en: 'Several batches of the Nikon D750 were recalled over their shutter.',
      },
      why: {
        fr: 'Il peut ombrer une partie de l\'image ou se bloquer sur "Err".',
        en: 'It can shade part of the picture or jam on "Err".',
      },
      check: {
        fr: 'Déclenchez au 1/4000 sur un fond clair : aucune bande sombre ne doit apparaître.',
        en: 'Shoot a bright background at 1/4000: no dark band should appear.',
      },
      ask: {
        fr: "Le boîtier est-il passé chez Nikon pour le rappel de l'obturateur ?",
        en: 'Has the body been to Nikon for the shutter recall?',
      },
      answeredBy: /\b(?:rappel|obturateur (?:neuf|change|remplace)|recall|shutter replaced)/,
    },
    {
      id: 'shutter-blades',
      when: named(/\b(?:a|alpha ?)7 ?(?:iii|m3|mark (?:3|iii))\b/),
      text: {
        fr: 'Des obturateurs de Sony A7 III ont cassé bien avant leur durée de vie prévue.',
        en: 'Some Sony A7 III shutters have broken well before their rated life.',
      },
      why: {
        fr: "L'appareil est alors inutilisable jusqu'à son passage en atelier.",
        en: 'The camera is then unusable until it has been to a workshop.',
      },
      check: {
        fr: 'Désactivez la prise de vue silencieuse, qui masque la panne, et faites une longue rafale.',
        en: 'Turn off silent shooting, which hides the fault, and fire a long burst.',
      },
      ask: {
        fr: "L'obturateur mécanique a-t-il déjà provoqué un message d'erreur ?",
        en: 'Has the mechanical shutter ever caused an error message?',
      },
      answeredBy: /\b(?:obturateur|erreur|mechanical shutter|error)/,
    },
  ],
  samples: ['Sony A7 III boîtier nu', 'Canon EOS 2000D + 18-55', 'Appareil photo Fujifilm X-T4', 'Nikon D750'],
};
