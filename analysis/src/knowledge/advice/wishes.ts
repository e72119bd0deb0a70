import type { Wish } from '../../types/situation.ts';

export const WISHES: readonly Wish[] = [
  {
    id: 'battery',
    topic: 'battery_health',
    pattern: /\bbatter|\bautonomie/,
    name: { fr: 'la batterie', en: 'the battery' },
    ask: {
      fr: 'Dans quel état est la batterie, et combien de temps tient-elle ?',
      en: 'What state is the battery in, and how long does it last?',
    },
  },
  {
    id: 'genuine',
    topic: 'authenticity',
    pattern: /\bauthenti|\bcontrefa|\b(?:faux|fausses?|fakes?|genuine|counterfeit|copie|legit)\b/,
    name: { fr: "l'authenticité", en: 'authenticity' },
    ask: {
      fr: "Où l'avez-vous acheté, et pouvez-vous photographier ses étiquettes de près ?",
      en: 'Where did you buy it, and could you photograph its labels close up?',
    },
  },
  {
    id: 'receipt',
    topic: 'proof_of_purchase',
    pattern: /\b(?:factures?|ticket|preuve d.achat|volee?|receipt|invoice|stolen)\b/,
    name: { fr: 'la provenance', en: 'where it came from' },
    ask: { fr: "Avez-vous la facture d'achat ?", en: 'Do you have the purchase receipt?' },
  },
  {
    id: 'warranty',
    topic: 'warranty',
    pattern: /\b(?:garanti|warrant|guarantee)/,
    name: { fr: 'la garantie', en: 'the warranty' },
    ask: { fr: "Reste-t-il de la garantie, et jusqu'à quand ?", en: 'Is any warranty left, and until when?' },
  },
  {
    id: 'fit',
    topic: 'measurements',
    pattern:
      /\b(?:dimensions?|mesures?|largeur|hauteur|profondeur|longueur|taille|pointure|rentrer?|width|height|depth|measurements?|size|fits?)\b|\d ?cm\b/,
    name: { fr: 'les mesures', en: 'the measurements' },
    ask: {
      fr: 'Pouvez-vous me donner les mesures exactes, en centimètres ?',
      en: 'Could you give me the exact measurements, in centimetres?',
    },
  },
  {
    id: 'accessories',
    topic: 'accessories',
    pattern: /\b(?:chargeur|accessoires?|cables?|manettes?|telecommande|charger|accessories|controllers?|remote)\b/,
    name: { fr: 'les accessoires', en: 'the accessories' },
    ask: { fr: 'Quels accessoires sont fournis exactement ?', en: 'Exactly which accessories are included?' },
  },
  {
    id: 'lock',
    topic: 'account_unlocked',
    pattern: /\b(?:icloud|desimlock|simlock|debloque|bloque|verrouill|unlocked|locked)/,
    name: { fr: 'un éventuel verrouillage', en: 'a possible lock' },
    ask: {
      fr: "L'appareil est-il libre de tout compte et de tout blocage opérateur ?",
      en: 'Is the device free of any account or carrier lock?',
    },
  },
  {
    id: 'servicing',
    topic: 'service_history',
    pattern: /\b(?:entret(?:ien|enu)|revision|fiab(?:le|ilite)|servic(?:e history|ing|ed)|reliab)/,
    name: { fr: "l'entretien", en: 'servicing' },
    ask: { fr: 'Comment a-t-il été entretenu, et avez-vous les factures ?', en: 'How has it been serviced, and do you have the invoices?' },
  },
  {
    id: 'belt',
    topic: 'timing_belt',
    pattern: /\b(?:courroie|distri(?:bution)?|timing|cambelt)\b/,
    name: { fr: 'la distribution', en: 'the timing belt' },
    ask: {
      fr: 'Quand la distribution a-t-elle été faite, et avez-vous la facture ?',
      en: 'When was the timing belt done, and do you have the invoice?',
    },
  },
  {
    id: 'accident',
    topic: 'accident_free',
    pattern: /\b(?:accident|chute|crash)/,
    name: { fr: 'un éventuel accident', en: 'a possible accident' },
    ask: { fr: 'A-t-il déjà subi un accident ou une chute ?', en: 'Has it ever been in an accident or a fall?' },
  },
  {
    id: 'smell',
    pattern: /\b(?:allergi|odeur|fum(?:eur|ee)|tabac|animaux|smok|smell|pets?\b)/,
    answeredBy: /fumeu|tabac|animau|animal|odeur|smok|smell|\bpets?\b/,
    name: { fr: 'les odeurs et les animaux', en: 'smells and pets' },
    ask: { fr: "Vient-il d'un foyer sans tabac et sans animaux ?", en: 'Does it come from a smoke-free, pet-free home?' },
  },
  {
    id: 'noise',
    pattern: /\b(?:bruit|bruyant|silencieu|nois[ey]|quiet|loud)/,
    answeredBy: /bruit|bruyant|silencieu|\d ?db\b|nois[ey]|quiet/,
    name: { fr: 'le bruit', en: 'noise' },
    ask: {
      fr: 'Est-il bruyant, et pouvez-vous le filmer en marche avec le son ?',
      en: 'Is it noisy, and could you film it running with the sound on?',
    },
  },
  {
    id: 'looks',
    pattern: /\b(?:cadeau|offrir|rayures?|taches?|impeccable|gift|present|scratch|stains?)/,
    answeredBy: /rayure|\btache|\btrace|scratch|stain|\bmarks?\b/,
    name: { fr: "l'aspect", en: 'its looks' },
    ask: {
      fr: 'A-t-il la moindre marque visible, et pouvez-vous la photographier ?',
      en: 'Does it have any visible mark, and could you photograph it?',
    },
  },
  {
    id: 'deadline',
    pattern:
      /\b(?:urgent|rapidement|asap)\b|\b(?:avant|d.ici|pour|before|by) (?:le \d|ce week|demain|noel|lundi|mardi|mercredi|jeudi|vendredi|samedi|dimanche|the weekend|tomorrow|christmas|\w{3,6}day\b)/,
    name: { fr: 'votre délai', en: 'your deadline' },
    ask: {
      fr: "À quelle date au plus tôt pouvez-vous le remettre ou l'envoyer ?",
      en: 'What is the earliest date you could hand it over or send it?',
    },
  },
  {
    id: 'carrying',
    pattern: /\b(?:etage|ascenseur|demont|pas de (?:voiture|vehicule)|stairs|dismantl|no car)/,
    answeredBy: /etage|ascenseur|rez.de.chaussee|\brdc\b|demont|floor|dismantl/,
    name: { fr: "l'enlèvement", en: 'getting it home' },
    ask: {
      fr: 'À quel étage se trouve-t-il, et peut-il être démonté pour le transport ?',
      en: 'Which floor is it on, and can it be taken apart for transport?',
    },
  },
  {
    id: 'low-emission-zone',
    pattern: /\b(?:crit.?air|zfe|low.emission)/,
    answeredBy: /crit.?air/,
    name: { fr: "la vignette Crit'Air", en: "the Crit'Air sticker" },
    ask: { fr: "Quelle est sa vignette Crit'Air ?", en: "Which Crit'Air sticker does it have?" },
  },
];
