import type { ProductType } from '../../types/productType.ts';
import { INVOICE, RECALL_SEARCH, WEAR } from '../common/goods.ts';
import { SEALED } from '../common/patterns.ts';

const POWERED =
  /\b(?:piles?|batterie|electri\w+|electronique|interacti\w+|sonore|musical|telecommande\w*|radiocommande\w*|vtech|lunii|toniebox|batter(?:y|ies)|remote)\b/;

export const TOY: ProductType = {
  id: 'toy',
  category: 'other',
  handling: 'parcel',
  keyFacts: [
    {
      topic: 'accessories',
      unless: SEALED,
      checkableOnSite: true,
      ask: {
        fr: 'Le jouet est-il complet, sans pièce manquante ni cassée ?',
        en: 'Is the toy complete, with no missing or broken parts?',
      },
    },
    {
      topic: 'working_order',
      when: POWERED,
      blocksFromEuros: 120,
      unless: SEALED,
      checkableOnSite: true,
      ask: {
        fr: 'Les sons, les lumières et les mouvements fonctionnent-ils ?',
        en: 'Do the sounds, lights and movements work?',
      },
    },
    { ...INVOICE, fromEuros: 150 },
  ],
  questions: [
    WEAR,
    {
      id: 'ask-age-range',
      fr: 'À partir de quel âge est-il prévu ?',
      en: 'What age is it meant for?',
      answeredBy: /\b(?:\d{1,2} ?(?:ans|mois|years?|months?|\+)|age\b|collect|adulte)/,
    },
  ],
  onSite: [
    {
      id: 'small-parts',
      fr: 'Tirez sur les petites pièces, les aimants et les coutures : rien ne doit se détacher ni présenter de bord coupant.',
      en: 'Pull at small parts, magnets and seams: nothing should come off or have a sharp edge.',
    },
    {
      id: 'contents',
      topic: 'accessories',
      fr: "Comptez les éléments d'après la boîte ou la notice, que l'on trouve souvent en ligne.",
      en: 'Count the pieces against the box or the instructions, which are often online.',
    },
    {
      id: 'batteries',
      when: POWERED,
      topic: 'working_order',
      fr: 'Apportez des piles et ouvrez leur trappe : pas de dépôt blanc, et une vis qui la ferme bien.',
      en: 'Bring batteries and open their cover: no white crust, and a screw that holds it shut.',
    },
    {
      id: 'marking',
      fr: "Cherchez le marquage CE, le nom du fabricant et l'âge minimal avant de le donner à un enfant.",
      en: "Look for the CE mark, the maker's name and the minimum age before giving it to a child.",
    },
    RECALL_SEARCH,
  ],
  proofs: [
    {
      id: 'proof-contents',
      topic: 'accessories',
      unless: SEALED,
      fr: 'Pouvez-vous photographier tout le contenu étalé ?',
      en: 'Could you photograph all the contents laid out?',
    },
    {
      id: 'proof-label',
      fr: "Pouvez-vous me montrer l'étiquette ou le marquage du fabricant ?",
      en: "Could you show me the maker's label or marking?",
    },
  ],
  onReceipt: [
    {
      id: 'receipt-contents',
      topic: 'accessories',
      fr: "Faites l'inventaire dès l'arrivée, même si c'est un cadeau à offrir plus tard.",
      en: 'Go through the contents on arrival, even if it is a present for later.',
    },
    {
      id: 'receipt-breakage',
      fr: 'Cherchez un éclat ou une petite pièce détachée pendant le transport avant de le confier à un enfant.',
      en: 'Look for a splinter or a small part that came loose in transit before handing it to a child.',
    },
  ],
  weakPoints: [],
  samples: ['Poupée Corolle 36 cm', 'Jeu de société Catan', 'Peluche Jellycat lapin', "Jouet d'éveil VTech"],
};
