import type { ProductType } from '../../types/productType.ts';
import { FABRIC_FLAWS, GENUINE, LABEL_PHOTOS, MEASURE_ON_RECEIPT, ODOUR } from '../common/garment.ts';
import { EXPERT_ON_RECEIPT, LUXURY_INVOICE, SAME_ITEM, STITCHING } from '../common/luxury.ts';
import { UNUSED, named } from '../common/patterns.ts';

export const COAT: ProductType = {
  id: 'coat',
  category: 'fashion',
  handling: 'parcel',
  keyFacts: [
    { ...GENUINE, fromEuros: 100, blocksFromEuros: 180 },
    { ...LUXURY_INVOICE, fromEuros: 150, blocksFromEuros: 500, checkableOnSite: false },
    {
      topic: 'measurements',
      checkableOnSite: true,
      ask: {
        fr: 'Pouvez-vous mesurer à plat les épaules, la largeur sous les bras et la longueur ?',
        en: 'Could you measure the shoulders, pit to pit and length, laid flat?',
      },
    },
  ],
  questions: [
    FABRIC_FLAWS,
    {
      id: 'ask-fastenings',
      unless: UNUSED,
      fr: 'Les fermetures et les boutons sont-ils tous présents et en bon état ?',
      en: 'Are all the fastenings and buttons there and in good order?',
      answeredBy: /\b(?:zip|fermeture|bouton|button|fasten)/,
    },
    ODOUR,
  ],
  onSite: [
    {
      id: 'try-on',
      topic: 'measurements',
      fr: 'Essayez le vêtement sur un pull, fermé, bras tendus : les épaules et les manches se retouchent mal.',
      en: 'Try it on over a jumper, done up, arms out: shoulders and sleeves are hard to alter.',
    },
    {
      id: 'wear-points',
      fr: 'Regardez le col, les poignets et le dessous des bras à la lumière du jour : ni auréole, ni tissu lustré ou troué.',
      en: 'Look at the collar, cuffs and underarms in daylight: no tide marks, shine or holes.',
    },
    {
      id: 'fastenings',
      fr: 'Fermez chaque zip et bouton, puis retournez les poches et inspectez la doublure.',
      en: 'Do up every zip and button, then turn out the pockets and inspect the lining.',
    },
    {
      id: 'filling',
      when: named(/\b(?:doudoune|duvet|puffer|down|nuptse)\b/),
      fr: 'Pressez le garnissage : il doit regonfler aussitôt, sans compartiment vide ni paquet.',
      en: 'Squeeze the filling: it must spring back at once, with no empty or clumped section.',
    },
    { ...STITCHING, fromEuros: 120 },
  ],
  proofs: [
    LABEL_PHOTOS,
    {
      id: 'proof-cuffs',
      fr: 'Pouvez-vous photographier le col, les poignets et la doublure à la lumière du jour ?',
      en: 'Could you photograph the collar, cuffs and lining in daylight?',
    },
  ],
  onReceipt: [MEASURE_ON_RECEIPT, SAME_ITEM, EXPERT_ON_RECEIPT],
  weakPoints: [
    {
      id: 'moncler-code',
      when: named(/\bmoncler\b/),
      text: {
        fr: 'Les copies de Moncler portent elles aussi un QR code, qui mène à un faux site.',
        en: 'Moncler copies carry a QR code too, which leads to a fake site.',
      },
      why: {
        fr: 'Un scan réussi ne prouve donc rien.',
        en: 'A successful scan therefore proves nothing.',
      },
      check: {
        fr: "Tapez vous-même le code de l'étiquette sur le site de Moncler, sans passer par le QR code.",
        en: "Type the label's code into Moncler's own site yourself, without using the QR code.",
      },
      ask: {
        fr: "Pouvez-vous photographier l'étiquette qui porte le code, ainsi que l'écusson ?",
        en: 'Could you photograph the label with the code, and the badge?',
      },
      answeredBy: /\b(?:authentifi|expertis|authenticat(?:ed|ion))/,
    },
    {
      id: 'copied-badges',
      when: named(/\b(?:canada goose|nuptse|stone island|arc'?teryx)\b/),
      text: {
        fr: 'Ce vêtement est très copié, étiquettes et hologrammes compris.',
        en: 'This garment is widely copied, labels and holograms included.',
      },
      why: {
        fr: "Une copie n'a ni la chaleur ni la valeur de revente de l'original.",
        en: 'A copy has neither the warmth nor the resale value of the original.',
      },
      check: {
        fr: 'Zoomez sur le logo brodé : des lettres inégales ou reliées par un fil sont mauvais signe.',
        en: 'Zoom in on the embroidered logo: uneven letters, or letters joined by a thread, are a bad sign.',
      },
      ask: {
        fr: "Pouvez-vous m'envoyer un gros plan du logo brodé et des tirettes de zip ?",
        en: 'Could you send a close-up of the embroidered logo and the zip pulls?',
      },
      answeredBy: /\b(?:authentifi|expertis|authenticat(?:ed|ion))/,
    },
    {
      id: 'membrane',
      when: /\b(?:gore-? ?tex|gtx|hardshell|torrentshell)\b/,
      unless: UNUSED,
      text: {
        fr: "La membrane d'une veste imperméable se décolle avec l'âge.",
        en: "A waterproof jacket's membrane delaminates with age.",
      },
      why: {
        fr: "Elle prend alors l'eau, et aucun traitement n'y remédie.",
        en: 'It then lets water in, and no treatment cures it.',
      },
      check: {
        fr: "Retournez la veste : ni cloque au col et aux épaules, ni bande d'étanchéité qui se soulève.",
        en: 'Turn the jacket inside out: no bubbling at the neck and shoulders, and no lifting seam tape.',
      },
      ask: {
        fr: "Les bandes d'étanchéité intérieures sont-elles toutes bien collées ?",
        en: 'Is all the seam tape inside still firmly stuck down?',
      },
      answeredBy: /\b(?:delamin|decoll|bandes? d'etancheite|seam tape|peeling)/,
    },
  ],
  samples: ['Doudoune Moncler Maya taille 3', 'Manteau en laine Sézane 38', 'Parka Canada Goose Expedition', 'Trench Burberry beige'],
};
