import { REPORT_LABELS } from '@analyser/contract/rules/reportLabels';
import type { Locale } from '@analyser/contract/schemas/enums';

const en = {
  index: 'Your ads',
  untitled: 'Untitled ad',
  savedOn: 'Saved on:',
  link: 'Link:',
  asked: 'Asked price:',
  seller: 'Seller:',
  method: 'Buying method:',
  note: 'Your note:',
  range: 'Estimated price:',
  offer: 'Suggested offer:',
  ad: 'The ad',
  conversation: 'Conversation with the seller',
  entry: 'Entry',
  reports: 'Reports',
  version: 'Version',
  unfinished: 'This analysis did not finish.',
  removed: 'removed',
  image: 'Image added by the buyer',
  methods: { pickup: 'pickup', delivery: 'delivery' },
  ...REPORT_LABELS.en,
  disclaimer:
    'These reports are a decision aid only. They do not guarantee authenticity, the seller’s identity, the absence of fraud or the outcome of a deal. Verify important facts before paying. Dates are those on which the buyer saved each item.',
};

export type ExportWording = typeof en;

const fr: ExportWording = {
  index: 'Vos annonces',
  untitled: 'Annonce sans titre',
  savedOn: 'Enregistrée le :',
  link: 'Lien :',
  asked: 'Prix demandé :',
  seller: 'Vendeur :',
  method: 'Mode d’achat :',
  note: 'Votre note :',
  range: 'Prix estimé :',
  offer: 'Offre suggérée :',
  ad: 'L’annonce',
  conversation: 'Conversation avec le vendeur',
  entry: 'Message',
  reports: 'Rapports',
  version: 'Version',
  unfinished: 'Cette analyse n’a pas abouti.',
  removed: 'supprimé',
  image: 'Image ajoutée par l’acheteur',
  methods: { pickup: 'remise en main propre', delivery: 'livraison' },
  ...REPORT_LABELS.fr,
  disclaimer:
    'Ces rapports sont une simple aide à la décision. Ils ne garantissent ni l’authenticité, ni l’identité du vendeur, ni l’absence de fraude, ni l’issue d’un achat. Vérifiez les points importants avant de payer. Les dates sont celles de l’enregistrement par l’acheteur.',
};

export const EXPORT_WORDING: Record<Locale, ExportWording> = { en, fr };
