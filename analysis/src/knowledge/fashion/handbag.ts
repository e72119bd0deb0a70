import type { ProductType } from '../../types/productType.ts';
import { GENUINE, ODOUR } from '../common/garment.ts';
import { DATED_PHOTO } from '../common/goods.ts';
import { EXPERT_ON_RECEIPT, EXPERT_OPINION, LUXURY_INVOICE, SAME_ITEM, STITCHING, VUITTON_CODE } from '../common/luxury.ts';
import { UNUSED, WEAR_STATED, anyOf, named } from '../common/patterns.ts';

export const HANDBAG: ProductType = {
  id: 'handbag',
  category: 'fashion',
  handling: 'parcel',
  keyFacts: [
    { ...GENUINE, blocksFromEuros: 150 },
    { ...LUXURY_INVOICE, blocksFromEuros: 500, checkableOnSite: false },
    {
      topic: 'measurements',
      checkableOnSite: true,
      ask: {
        fr: "Quelles sont les dimensions du sac et la longueur de l'anse ?",
        en: "What are the bag's dimensions and the length of the strap?",
      },
    },
    {
      topic: 'accessories',
      fromEuros: 150,
      checkableOnSite: true,
      ask: {
        fr: "Le pochon et les accessoires d'origine sont-ils fournis ?",
        en: 'Are the dust bag and original accessories included?',
      },
    },
  ],
  questions: [
    {
      id: 'ask-corners',
      unless: UNUSED,
      fr: 'Dans quel état sont les coins, les anses et la doublure ?',
      en: 'What condition are the corners, handles and lining in?',
      answeredBy: anyOf(WEAR_STATED, /\b(?:coins?\b|angles?\b|patine|interieur (?:tres )?propre|tache|corners?\b|stain(?:s|ed)?\b)/),
    },
    ODOUR,
    {
      id: 'ask-restored',
      fromEuros: 250,
      unless: UNUSED,
      fr: 'A-t-il été recoloré ou réparé ?',
      en: 'Has it been recoloured or repaired?',
      answeredBy: /\b(?:recolor|repar|restaur|renov|spa\b|repair|restor)/,
    },
  ],
  onSite: [
    STITCHING,
    {
      id: 'corners',
      fr: 'Examinez les quatre coins et les attaches des anses : ni trou, ni tranche craquelée, ni retouche de couleur.',
      en: 'Examine all four corners and the handle attachments: no holes, cracked edging or touched-up colour.',
    },
    {
      id: 'hardware',
      fr: "Manœuvrez chaque zip et fermoir : ils doivent glisser et tenir, sans placage qui s'écaille.",
      en: 'Work every zip and clasp: they must run smoothly and hold, with no flaking plating.',
    },
    {
      id: 'lining',
      fr: 'Videz le sac, éclairez la doublure et sentez-la : encre, surface collante et moisi ne partent pas.',
      en: 'Empty the bag, light the lining and smell it: ink, stickiness and mustiness do not come out.',
    },
    EXPERT_OPINION,
  ],
  proofs: [
    {
      id: 'proof-details',
      topic: 'authenticity',
      fr: "Pouvez-vous m'envoyer des gros plans des coins, des coutures, des pièces métalliques et de l'étiquette intérieure ?",
      en: 'Could you send close-ups of the corners, stitching, hardware and inside label?',
    },
    DATED_PHOTO,
  ],
  onReceipt: [
    SAME_ITEM,
    EXPERT_ON_RECEIPT,
    {
      id: 'receipt-inside',
      fr: "Inspectez la doublure, l'odeur et les fermetures avant d'y ranger quoi que ce soit.",
      en: 'Inspect the lining, smell and fastenings before putting anything inside.',
    },
  ],
  weakPoints: [
    VUITTON_CODE,
    {
      id: 'chanel-serial',
      when: named(/\bchanel\b/),
      text: {
        fr: "La carte et l'hologramme d'un sac Chanel sont couramment imités.",
        en: "A Chanel bag's card and hologram sticker are commonly imitated.",
      },
      why: {
        fr: 'Un même numéro se retrouve sur de nombreuses copies.',
        en: 'The same number turns up on many copies.',
      },
      check: {
        fr: "Cherchez le numéro du sac sur Internet : s'il apparaît dans d'autres annonces, renoncez.",
        en: "Search online for the bag's number: if it appears in other ads, walk away.",
      },
      ask: {
        fr: "Pouvez-vous photographier l'hologramme ou la plaque de série, à l'intérieur du sac ?",
        en: 'Could you photograph the hologram or serial plate inside the bag?',
      },
      answeredBy: /\b(?:authentifi|expertis|entrupy|authenticat(?:ed|ion))/,
    },
    {
      id: 'pliage-corners',
      when: named(/\bpliage\b/),
      unless: UNUSED,
      text: {
        fr: 'Les coins du Pliage se percent et sa toile cloque.',
        en: 'Le Pliage wears through at the corners and its canvas bubbles.',
      },
      why: {
        fr: 'Les cloques, fréquentes après un lavage en machine, ne se réparent pas.',
        en: 'The bubbling, common after a machine wash, cannot be repaired.',
      },
      check: {
        fr: 'Mettez une lampe dans le sac : aucun point de lumière ne doit passer aux quatre coins.',
        en: 'Put a torch inside the bag: no light should show through the four corners.',
      },
      ask: {
        fr: 'Les coins sont-ils percés, ou la toile cloquée ?',
        en: 'Are the corners worn through, or is the canvas bubbling?',
      },
      answeredBy: /\b(?:coins?\b|angles?\b|cloqu|corners?\b|bubbl)/,
    },
    {
      id: 'vachetta',
      when: named(/\b(?:speedy|neverfull|keepall|alma|noe)\b/),
      unless: UNUSED,
      text: {
        fr: 'Le cuir naturel de ces sacs sèche et se fend aux anses et aux passepoils.',
        en: 'The natural leather on these bags dries and splits at the handles and piping.',
      },
      why: {
        fr: 'Le cuir se remplace à grands frais, et une toile fendue ne se répare pas.',
        en: 'The leather is costly to replace, and split canvas cannot be repaired.',
      },
      check: {
        fr: "Pliez doucement les attaches des anses et la toile le long des bords : aucune fente ne doit s'ouvrir.",
        en: 'Gently flex the handle tabs and the canvas along the edges: no split should open.',
      },
      ask: {
        fr: 'Le cuir ou la toile présentent-ils des craquelures ?',
        en: 'Is there any cracking in the leather or canvas?',
      },
      answeredBy: /\b(?:craquel|fissur|fendu|crack)/,
    },
  ],
  samples: ['Sac Louis Vuitton Speedy 30', 'Sac Longchamp Le Pliage L', 'Sac à main Polène Numéro Un', 'Chanel Timeless handbag'],
};
