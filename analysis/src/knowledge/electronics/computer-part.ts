import type { ProductType } from '../../types/productType.ts';
import { ACCESSORIES, AGE, INVOICE, SERIAL_MATCH, SERIAL_PHOTO } from '../common/goods.ts';
import { SEALED, UNUSED, named } from '../common/patterns.ts';

const DRIVE = named(/\b(?:ssd|hdd|nvme|disques? durs?|hard (?:drive|disk))\b/);

export const COMPUTER_PART: ProductType = {
  id: 'computer-part',
  category: 'electronics',
  handling: 'parcel',
  keyFacts: [
    {
      topic: 'working_order',
      blocksFromEuros: 100,
      unless: SEALED,
      checkableOnSite: true,
      ask: {
        fr: 'Le matériel a-t-il été testé récemment, et sur quelle configuration ?',
        en: 'Has it been tested recently, and in which system?',
      },
    },
    INVOICE,
    ACCESSORIES,
  ],
  questions: [
    {
      id: 'ask-drive-health',
      when: DRIVE,
      unless: SEALED,
      fr: "Quel état de santé et combien d'heures CrystalDiskInfo affiche-t-il ?",
      en: 'What health status and how many hours does CrystalDiskInfo show?',
      answeredBy: /\b(?:crystal|smart\b|sante|heures|health|hours)/,
    },
    AGE,
  ],
  onSite: [
    {
      id: 'reference',
      fr: "Lisez la référence exacte sur l'étiquette et vérifiez sa compatibilité avec votre ordinateur.",
      en: 'Read the exact part number on the label and make sure that it suits your computer.',
    },
    {
      id: 'contacts',
      fr: 'Éclairez les broches et les contacts de biais : aucun ne doit être tordu, noirci ou manquant.',
      en: 'Light the pins and contacts from the side: none should be bent, blackened or missing.',
    },
    {
      id: 'recognised',
      topic: 'working_order',
      fr: 'Demandez à voir le matériel branché : le système doit le reconnaître sous le bon nom.',
      en: 'Ask to see it plugged in: the system must recognise it under the right name.',
    },
    {
      id: 'smart',
      when: DRIVE,
      fr: 'Ouvrez CrystalDiskInfo : un état "Prudence" ou des secteurs réalloués annoncent une panne.',
      en: 'Open CrystalDiskInfo: a "Caution" status or reallocated sectors foretell a failure.',
    },
    SERIAL_MATCH,
  ],
  proofs: [
    {
      id: 'proof-contacts',
      unless: SEALED,
      fr: "Pouvez-vous m'envoyer un gros plan net des broches ou des connecteurs ?",
      en: 'Could you send a sharp close-up of the pins or connectors?',
    },
    SERIAL_PHOTO,
  ],
  onReceipt: [
    {
      id: 'receipt-contacts',
      fr: "Photographiez les connecteurs avant tout montage, pour prouver leur état à l'arrivée.",
      en: 'Photograph the connectors before fitting anything, to prove how they arrived.',
    },
    {
      id: 'receipt-test',
      topic: 'working_order',
      fr: 'Branchez le matériel le jour même et contrôlez la référence et les caractéristiques que le système affiche.',
      en: 'Plug it in the same day and check the model and specification that the system reports.',
    },
  ],
  weakPoints: [
    {
      id: 'raptor-lake',
      when: named(/\b(?:i[79][ -]?1[34][79]00\w{0,2}|1[34][679]00k[fs]?)\b/),
      unless: UNUSED,
      text: {
        fr: "Des Core de 13e et 14e génération se dégradent s'ils ont tourné sans le correctif d'Intel.",
        en: "Some 13th and 14th generation Core chips degrade if run without Intel's fix.",
      },
      why: {
        fr: "L'instabilité acquise est définitive : une mise à jour du BIOS ne la répare pas.",
        en: 'Once unstable, they stay so: a BIOS update does not repair them.',
      },
      check: {
        fr: "Faites tourner Cinebench dix minutes aux réglages d'origine : un seul plantage est mauvais signe.",
        en: 'Run Cinebench for ten minutes at stock settings: a single crash is a bad sign.',
      },
      ask: {
        fr: 'Le BIOS était-il à jour, et avez-vous eu des plantages ?',
        en: 'Was the BIOS up to date, and have you had any crashes?',
      },
      answeredBy: /\b(?:bios|microcode|plantage|stable|crash)/,
    },
    {
      id: 'ssd-firmware',
      when: named(/\b9[89]0 ?pro\b/),
      unless: UNUSED,
      text: {
        fr: 'Les premiers firmwares des Samsung 980 Pro et 990 Pro usaient prématurément certains disques.',
        en: 'Early firmware on the Samsung 980 Pro and 990 Pro wore some drives out early.',
      },
      why: {
        fr: "La mise à jour stoppe l'usure, mais ne l'efface pas.",
        en: 'The update stops the wear but does not undo it.',
      },
      check: {
        fr: "Ouvrez Samsung Magician : firmware à jour et aucune erreur d'intégrité dans les données SMART.",
        en: 'Open Samsung Magician: current firmware and no media errors in the SMART data.',
      },
      ask: {
        fr: 'Le firmware du SSD a-t-il été mis à jour ?',
        en: "Has the SSD's firmware been updated?",
      },
      answeredBy: /\b(?:firmware|micrologiciel|magician)/,
    },
  ],
  samples: [
    'Processeur AMD Ryzen 7 5800X3D',
    'Carte mère MSI B550 Tomahawk',
    'SSD Samsung 980 Pro 1 To',
    'RAM Corsair Vengeance 32 Go DDR4',
  ],
};
