import type { ProductType } from '../../types/productType.ts';
import { AGE, INVOICE, REPAIRS } from '../common/goods.ts';
import { UNUSED, named } from '../common/patterns.ts';

const BOOTS = named(/\b(?:chaussures?|boots?)\b/);

export const SKI_GEAR: ProductType = {
  id: 'ski-gear',
  category: 'other',
  handling: 'bulky',
  keyFacts: [
    {
      topic: 'measurements',
      checkableOnSite: true,
      ask: {
        fr: 'Quelle est la taille exacte inscrite sur le matériel ?',
        en: 'What exact size is marked on the equipment?',
      },
    },
    { ...INVOICE, fromEuros: 250 },
  ],
  questions: [
    {
      id: 'ask-rental',
      unless: UNUSED,
      fr: 'Est-ce du matériel de location, et combien de semaines a-t-il servi ?',
      en: 'Is it ex-rental equipment, and how many weeks has it been used?',
      answeredBy: /\b(?:location|semaines?|saisons?|sorties|jours|rental|weeks?|seasons?|days)/,
    },
    AGE,
    REPAIRS,
  ],
  onSite: [
    {
      id: 'base',
      unless: BOOTS,
      fr: "Suivez la semelle et les carres : ni trou jusqu'au noyau, ni carre fendue, décollée ou trop amincie.",
      en: 'Follow the base and edges: no gouge to the core, and no cracked, lifting or worn-thin edge.',
    },
    {
      id: 'bindings',
      unless: BOOTS,
      topic: 'working_order',
      fr: "Enclenchez votre chaussure dans chaque fixation : elle doit s'y régler et tenir, sans plastique fendu ni vis qui tourne.",
      en: 'Put your boot in each binding: it must adjust to fit and hold, with no split plastic or spinning screw.',
    },
    {
      id: 'fit',
      when: BOOTS,
      topic: 'measurements',
      fr: "Gardez les chaussures serrées dix minutes, genoux fléchis : le talon ne doit pas décoller, ni le pied s'engourdir.",
      en: 'Keep the boots done up for ten minutes, knees bent: your heel must not lift, nor your foot go numb.',
    },
    {
      id: 'boot-soles',
      when: BOOTS,
      fr: "Regardez l'avant et le talon des semelles : arrondis par la marche, ils tiennent mal dans la fixation.",
      en: 'Look at the toe and heel of the soles: rounded by walking, they sit badly in the binding.',
    },
    {
      id: 'flex',
      fr: "Faites fléchir le matériel et écoutez : ni craquement, ni couche qui s'ouvre, ni plastique blanchi.",
      en: 'Flex the equipment and listen: no cracking, opening layers or whitened plastic.',
    },
    {
      id: 'rental-marks',
      fr: 'Cherchez un numéro gravé ou un code-barres : ils signalent un ancien matériel de location, très sollicité.',
      en: 'Look for an engraved number or a barcode: they mark hard-used former rental equipment.',
    },
  ],
  proofs: [
    {
      id: 'proof-underside',
      fr: 'Pouvez-vous photographier le dessous sur toute la longueur, puis les fixations ou les boucles ?',
      en: 'Could you photograph the whole underside, then the bindings or buckles?',
    },
    {
      id: 'proof-size',
      topic: 'measurements',
      fr: "Pouvez-vous m'envoyer un gros plan de la taille et du modèle inscrits dessus ?",
      en: 'Could you send a close-up of the size and model marked on it?',
    },
  ],
  onReceipt: [
    {
      id: 'receipt-ends',
      topic: 'measurements',
      fr: 'Contrôlez la taille et cherchez une fissure ou un décollement aux extrémités.',
      en: 'Check the size and look for cracks or separation at the ends.',
    },
    {
      id: 'receipt-workshop',
      fr: "Faites contrôler en atelier l'accord entre chaussures et fixations avant la première sortie.",
      en: 'Have a workshop check that the boots and bindings suit each other before the first outing.',
    },
  ],
  weakPoints: [],
  samples: [
    'Skis Rossignol Experience 80 170 cm',
    'Chaussures de ski Salomon 27.5',
    'Snowboard Burton Custom 158',
    'Skis Atomic Redster + fixations',
  ],
};
