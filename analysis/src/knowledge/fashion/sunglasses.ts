import type { ProductType } from '../../types/productType.ts';
import { GENUINE } from '../common/garment.ts';
import { WEAR } from '../common/goods.ts';
import { LUXURY_INVOICE } from '../common/luxury.ts';
import { UNUSED, named } from '../common/patterns.ts';

export const SUNGLASSES: ProductType = {
  id: 'sunglasses',
  category: 'fashion',
  handling: 'parcel',
  keyFacts: [
    { ...GENUINE, fromEuros: 40, blocksFromEuros: 150 },
    {
      topic: 'measurements',
      checkableOnSite: true,
      ask: {
        fr: "Quels chiffres de taille sont inscrits à l'intérieur de la branche ?",
        en: 'Which size figures are printed inside the arm?',
      },
    },
    LUXURY_INVOICE,
    {
      topic: 'accessories',
      fromEuros: 40,
      checkableOnSite: true,
      ask: {
        fr: "L'étui d'origine est-il fourni ?",
        en: 'Is the original case included?',
      },
    },
  ],
  questions: [
    {
      id: 'ask-prescription',
      unless: UNUSED,
      fr: "Les verres sont-ils ceux d'origine, sans correction ?",
      en: 'Are the lenses the original ones, with no prescription?',
      answeredBy: /\b(?:correct(?:ion|eur)|a (?:ma|la) vue|verres? d'origine|prescription|original lenses)/,
    },
    WEAR,
  ],
  onSite: [
    {
      id: 'lenses',
      fr: 'Inclinez les verres sous une lumière : ni rayure dans le champ de vision, ni traitement qui pèle.',
      en: 'Tilt the lenses under a light: no scratch in your line of sight and no peeling coating.',
    },
    {
      id: 'distortion',
      fr: 'Regardez une ligne droite à travers en les bougeant : si elle ondule, les verres sont correcteurs ou médiocres.',
      en: 'Look through them at a straight line as you move them: if it ripples, the lenses are prescription or poor.',
    },
    {
      id: 'markings',
      topic: 'authenticity',
      fr: "Lisez l'intérieur des branches : le marquage CE doit y être, et la référence correspondre à ce modèle et ce coloris.",
      en: 'Read inside the arms: the CE mark must be there, and the reference must match this model and colour.',
    },
    {
      id: 'frame',
      fr: "Posez-les ouvertes sur une table, puis essayez-les : monture d'aplomb, charnières fermes, aucune fêlure.",
      en: 'Set them open on a table, then try them on: a level frame, firm hinges and no cracks.',
    },
  ],
  proofs: [
    {
      id: 'proof-arms',
      topic: 'authenticity',
      fr: 'Pouvez-vous photographier les inscriptions des deux branches et les charnières ?',
      en: 'Could you photograph the markings on both arms, and the hinges?',
    },
    {
      id: 'proof-lenses',
      fr: 'Pouvez-vous photographier les verres de biais, sous une lumière ?',
      en: 'Could you photograph the lenses at an angle, under a light?',
    },
  ],
  onReceipt: [
    {
      id: 'receipt-reference',
      topic: 'authenticity',
      fr: 'Cherchez la référence de la branche sur le site de la marque : une copie peut ne pas filtrer les UV.',
      en: "Look up the reference from the arm on the brand's site: a copy may not filter UV.",
    },
    {
      id: 'receipt-lenses',
      fr: "Examinez les verres et la monture au jour, à la recherche d'une rayure ou d'une torsion.",
      en: 'Examine the lenses and frame in daylight for scratches or twisting.',
    },
  ],
  weakPoints: [
    {
      id: 'ray-ban-etching',
      when: named(/\b(?:ray.?ban|wayfarer|clubmaster)\b/),
      text: {
        fr: 'Les Ray-Ban comptent parmi les lunettes les plus copiées.',
        en: 'Ray-Bans are among the most copied sunglasses.',
      },
      why: {
        fr: 'Un verre teinté sans filtre UV est dangereux pour les yeux.',
        en: 'A tinted lens with no UV filter harms the eyes.',
      },
      check: {
        fr: 'Cherchez les lettres "RB" sur le verre gauche : elles doivent être finement gravées, et non peintes.',
        en: 'Look for the letters "RB" on the left lens: they must be finely etched, not painted on.',
      },
      ask: {
        fr: "Pouvez-vous m'envoyer un gros plan de la gravure du verre gauche ?",
        en: 'Could you send a close-up of the etching on the left lens?',
      },
      answeredBy: /\b(?:gravure|grave\b|opticien|etch|optician)/,
    },
  ],
  samples: [
    'Lunettes de soleil Ray-Ban Wayfarer',
    'Lunettes de soleil Gucci',
    'Oakley Holbrook sunglasses',
    'Lunettes de soleil Persol 714',
  ],
};
