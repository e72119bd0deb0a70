import type { ProductType } from '../../types/productType.ts';
import { REPAIRS, WEAR } from '../common/goods.ts';
import { LUXURY_INVOICE } from '../common/luxury.ts';
import { named } from '../common/patterns.ts';

const PRECIOUS_METAL =
  /\b(?:en or|or (?:jaune|blanc|rose|gris|massif)|argent|platine|750|925|(?:9|14|18) ?(?:k|carats?|cts?)|gold|silver|platinum)\b/;

export const JEWELLERY: ProductType = {
  id: 'jewellery',
  category: 'fashion',
  handling: 'parcel',
  keyFacts: [
    {
      topic: 'authenticity',
      fromEuros: 50,
      blocksFromEuros: 200,
      checkableOnSite: true,
      ask: {
        fr: 'Le bijou porte-t-il un poinçon ou une signature, et avez-vous un certificat ?',
        en: 'Does the piece carry a hallmark or signature, and do you have a certificate?',
      },
    },
    { ...LUXURY_INVOICE, blocksFromEuros: 800, checkableOnSite: false },
    {
      topic: 'measurements',
      checkableOnSite: true,
      ask: {
        fr: 'Quelle est sa taille ou sa longueur exacte ?',
        en: 'What is its exact size or length?',
      },
    },
  ],
  questions: [
    {
      id: 'ask-metal',
      fr: 'Le métal est-il massif ou plaqué, et combien pèse le bijou ?',
      en: 'Is the metal solid or plated, and what does the piece weigh?',
      answeredBy:
        /\b(?:massif|plaque|acier|laiton|fantaisie|vermeil|750|925|\d+ ?(?:g|gr|grammes?|k|carats?)\b|solid|plated|steel|sterling)/,
    },
    { ...REPAIRS, fromEuros: 100 },
    WEAR,
  ],
  onSite: [
    {
      id: 'hallmark',
      when: PRECIOUS_METAL,
      topic: 'authenticity',
      fr: "Zoomez sur le poinçon : en France, tête d'aigle pour l'or 750, Minerve pour l'argent ; un poinçon carré indique du plaqué.",
      en: "Zoom in on the hallmark: in France, an eagle's head for 750 gold and Minerva for silver; a square mark means plate.",
    },
    {
      id: 'jeweller',
      fromEuros: 300,
      topic: 'authenticity',
      fr: "Faites tester le métal et les pierres chez un bijoutier avant de payer : un poinçon s'imite.",
      en: 'Have a jeweller test the metal and stones before you pay: a hallmark can be faked.',
    },
    {
      id: 'rubbing',
      fr: 'Regardez les zones de frottement : une autre couleur qui apparaît dessous révèle un placage usé.',
      en: 'Look where it rubs: another colour showing through reveals worn plating.',
    },
    {
      id: 'settings',
      fr: "Secouez le bijou près de l'oreille et passez-le sur un tissu : rien ne doit être desserti ni accrocher.",
      en: 'Shake the piece by your ear and brush it over cloth: nothing should be loose or snag.',
    },
    {
      id: 'try-on',
      topic: 'measurements',
      fr: 'Essayez-le et tirez doucement sur les attaches : cherchez une soudure, un maillon aminci ou une déformation.',
      en: 'Try it on and pull gently at any fastening: look for solder, a thinned link or distortion.',
    },
  ],
  proofs: [
    {
      id: 'proof-marks',
      topic: 'authenticity',
      fr: "Pouvez-vous m'envoyer un gros plan net des poinçons ou des gravures ?",
      en: 'Could you send a sharp close-up of any hallmarks or engravings?',
    },
    {
      id: 'proof-scale',
      topic: 'measurements',
      fromEuros: 50,
      fr: "Pouvez-vous photographier le bijou sur une balance, à côté d'une règle ?",
      en: 'Could you photograph the piece on scales, next to a ruler?',
    },
  ],
  onReceipt: [
    {
      id: 'receipt-weigh',
      topic: 'measurements',
      fr: 'Pesez et mesurez le bijou, puis comparez ses marquages aux photos.',
      en: 'Weigh and measure the piece, then compare its markings with the photos.',
    },
    {
      id: 'receipt-jeweller',
      fromEuros: 200,
      topic: 'authenticity',
      fr: 'Passez le jour même chez un bijoutier pour faire confirmer le métal et les pierres.',
      en: "Call at a jeweller's the same day to have the metal and stones confirmed.",
    },
  ],
  weakPoints: [
    {
      id: 'diamond',
      when: named(/\b(?:diamants?|diamonds?|solitaire)\b/),
      fromEuros: 400,
      text: {
        fr: "Un diamant naturel ne se distingue pas à l'œil d'un diamant de synthèse ou d'une moissanite.",
        en: 'A natural diamond cannot be told by eye from a lab-grown one or a moissanite.',
      },
      why: {
        fr: 'Leur valeur de revente est sans rapport.',
        en: 'Their resale values are worlds apart.',
      },
      check: {
        fr: 'Vérifiez le numéro du certificat sur le site du laboratoire, et faites-le rapprocher de la pierre par un bijoutier.',
        en: "Check the certificate number on the laboratory's site, and have a jeweller match it to the stone.",
      },
      ask: {
        fr: 'La pierre a-t-elle un certificat de laboratoire (GIA, HRD, IGI ou LFG) ?',
        en: 'Does the stone have a laboratory report (GIA, HRD, IGI or LFG)?',
      },
      answeredBy: /\b(?:gia\b|hrd|igi\b|lfg|gemmolog)/,
    },
    {
      id: 'copied-icons',
      when: named(/\b(?:cartier|van cleef|alhambra|tiffany|pandora|clic h)\b/),
      text: {
        fr: 'Les bijoux de cette marque sont copiés avec leur gravure, leur écrin et leur certificat.',
        en: "This brand's jewellery is copied along with its engraving, box and certificate.",
      },
      why: {
        fr: 'Une copie ne vaut au mieux que son poids de métal.',
        en: 'A copy is worth its weight in metal at best.',
      },
      check: {
        fr: 'Comparez la gravure et le fermoir aux photos de la marque : lettres nettes, régulières et bien centrées.',
        en: "Compare the engraving and clasp with the brand's photos: crisp, even, well-centred letters.",
      },
      ask: {
        fr: 'Dans quelle boutique et en quelle année a-t-il été acheté ?',
        en: 'In which shop and which year was it bought?',
      },
      answeredBy: /\b(?:achetee? (?:chez|en|a|au|sur)\b|facture|bought (?:at|in|from)|receipt)/,
    },
  ],
  samples: ['Bague en or 18 carats avec diamant', 'Bracelet Pandora argent', 'Collier Van Cleef Alhambra', "Boucles d'oreilles plaqué or"],
};
