import type { ProductType } from '../../types/productType.ts';
import { DATED_PHOTO, INVOICE } from '../common/goods.ts';
import { UNUSED, named } from '../common/patterns.ts';

export const CAR_PART: ProductType = {
  id: 'car-part',
  category: 'other',
  handling: 'parcel',
  keyFacts: [
    {
      topic: 'working_order',
      blocksFromEuros: 150,
      unless: UNUSED,
      checkableOnSite: true,
      ask: {
        fr: 'La pièce était-elle en bon état de marche au démontage ?',
        en: 'Was the part in good working order when it was removed?',
      },
    },
    {
      topic: 'accessories',
      checkableOnSite: true,
      ask: {
        fr: "Les fixations et, s'il y en a, les clés ou les connecteurs sont-ils fournis ?",
        en: 'Are the fittings included, along with any keys or connectors?',
      },
    },
    { ...INVOICE, fromEuros: 250 },
  ],
  questions: [
    {
      id: 'ask-reference',
      fr: 'Quelle est la référence exacte inscrite sur la pièce ?',
      en: 'What exact part number is marked on it?',
      answeredBy: /\b(?:ref(?:erence)?\b|oem|part (?:no|number))/,
    },
    {
      id: 'ask-donor',
      unless: UNUSED,
      fr: 'De quel véhicule vient-elle, de quelle année et à quel kilométrage ?',
      en: 'Which vehicle did it come from, of what year and at what mileage?',
      answeredBy: /\b(?:provien|provenance|demontee? (?:sur|d)|montee?s? sur|\d+ ?kms?\b|came (?:from|off)|removed from)/,
    },
  ],
  onSite: [
    {
      id: 'reference',
      fr: 'Comparez la référence à celle de votre pièce, ou à celle que le fabricant donne pour votre véhicule.',
      en: "Compare the part number with your own part's, or with the one that the maker lists for your vehicle.",
    },
    {
      id: 'mounts',
      fr: "Examinez chaque patte, filetage et connecteur : rien de cassé, de recollé ni d'oxydé.",
      en: 'Examine every lug, thread and connector: nothing broken, glued or corroded.',
    },
    {
      id: 'damage',
      fr: 'Cherchez une fissure, une déformation ou une fuite, surtout sous une peinture ou un nettoyage récents.',
      en: 'Look for a crack, distortion or leak, above all under fresh paint or recent cleaning.',
    },
    {
      id: 'origin',
      fr: "Vérifiez que les étiquettes et les numéros n'ont pas été meulés ni arrachés, signe d'une pièce volée.",
      en: 'Make sure that labels and numbers have not been ground or torn off, which suggests a stolen part.',
    },
  ],
  proofs: [
    {
      id: 'proof-reference',
      fr: "Pouvez-vous m'envoyer un gros plan de la référence et des fixations ?",
      en: 'Could you send a close-up of the part number and the mounting points?',
    },
    DATED_PHOTO,
  ],
  onReceipt: [
    {
      id: 'receipt-compare',
      fr: "Présentez la pièce à côté de l'ancienne ou sur le véhicule, sans la monter : référence, côté et fixations.",
      en: 'Hold the part against the old one or the vehicle, without fitting it: number, side and mounts.',
    },
    {
      id: 'receipt-photograph',
      fr: 'Photographiez-la sous tous les angles avant le montage, qui rendrait une réclamation difficile.',
      en: 'Photograph it from every side before fitting, which would make a claim difficult.',
    },
  ],
  weakPoints: [
    {
      id: 'coded-part',
      when: named(/\b(?:calculateur|ecu|bsi|uch|compteur|autoradio|boitier (?:papillon|electronique))\b/),
      text: {
        fr: "Une pièce électronique est souvent codée pour son véhicule d'origine.",
        en: 'An electronic part is often coded to its original vehicle.',
      },
      why: {
        fr: 'Même avec la bonne référence, elle peut exiger un code ou une reprogrammation.',
        en: 'Even with the right part number, it may need a code or reprogramming.',
      },
      check: {
        fr: 'Demandez à votre garage, référence en main, si cette pièce peut être recodée pour votre véhicule.',
        en: 'Ask your garage, part number in hand, whether it can be recoded for your vehicle.',
      },
      ask: {
        fr: 'La pièce est-elle vierge ou décodée, ou fournie avec son code ?',
        en: 'Is the part blank or decoded, or supplied with its code?',
      },
      answeredBy: /\b(?:vierge|decod|code\b|plug (?:and|&) play)/,
    },
    {
      id: 'buckled-wheels',
      when: named(/\b(?:jantes?|alloys?|rims?)\b/),
      unless: UNUSED,
      text: {
        fr: 'Une jante peut être voilée ou ressoudée sous une peinture refaite.',
        en: 'A wheel can be buckled or welded under fresh paint.',
      },
      why: {
        fr: "Elle vibre, perd de l'air et peut casser sur un choc.",
        en: 'It vibrates, loses air and can break on an impact.',
      },
      check: {
        fr: 'Regardez la face intérieure de chaque jante et faites-la rouler : ni plat, ni fissure, ni cordon de soudure.',
        en: 'Look at the inner side of each wheel and roll it: no flat spot, crack or weld bead.',
      },
      ask: {
        fr: 'Les jantes ont-elles été voilées, fissurées ou réparées ?',
        en: 'Have the wheels ever been buckled, cracked or repaired?',
      },
      answeredBy: /\b(?:voil|fissur|soud|buckl|crack|weld)/,
    },
    {
      id: 'used-turbo',
      when: named(/\bturbo(?:compresseur)?\b/),
      unless: UNUSED,
      text: {
        fr: "Un turbo d'occasion peut provenir d'un moteur cassé par manque d'huile.",
        en: 'A used turbo may come from an engine that failed for lack of oil.',
      },
      why: {
        fr: "S'il lâche, ses débris peuvent détruire votre moteur.",
        en: 'If it fails, its debris can destroy your engine.',
      },
      check: {
        fr: "Poussez et tirez l'axe de la turbine : aucun jeu en longueur, et des ailettes intactes qui ne touchent pas le carter.",
        en: 'Push and pull the turbine shaft: no end play, and intact blades that do not touch the housing.',
      },
      ask: {
        fr: "L'axe a-t-il du jeu, et pourquoi le turbo a-t-il été déposé ?",
        en: 'Is there play in the shaft, and why was the turbo removed?',
      },
      answeredBy: /\b(?:jeu\b|reconditionn|play\b|rebuilt)/,
    },
  ],
  samples: [
    'Phare avant gauche Peugeot 208',
    'Alternateur Valeo pour Clio 4',
    'Pare-chocs arrière Golf 7',
    'Rétroviseur droit Renault Mégane 3',
  ],
};
