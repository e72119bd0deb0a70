import type { ProductType } from '../../types/productType.ts';

export const TICKET: ProductType = {
  id: 'ticket',
  category: 'other',
  handling: 'parcel',
  keyFacts: [
    {
      topic: 'proof_of_purchase',
      blocksFromEuros: 0,
      checkableOnSite: false,
      ask: {
        fr: 'Avez-vous la confirmation de commande de la billetterie officielle, à votre nom ?',
        en: 'Do you have the order confirmation from the official ticket seller, in your name?',
      },
    },
    {
      topic: 'authenticity',
      checkableOnSite: false,
      ask: {
        fr: 'Les billets viennent-ils directement de la billetterie officielle ?',
        en: 'Did the tickets come straight from the official ticket seller?',
      },
    },
  ],
  questions: [
    {
      id: 'ask-transfer',
      fr: "Pouvez-vous passer par la revente ou le transfert officiel de l'organisateur ?",
      en: "Can you use the organiser's official resale or transfer service?",
      answeredBy:
        /\b(?:(?:revente|bourse|transfert|plateforme) (?:d'echange )?officiel|transfer\w* (?:via|par|sur|through)|official (?:resale|transfer))/,
    },
    {
      id: 'ask-named',
      fr: 'Les billets sont-ils nominatifs, et le nom peut-il être changé ?',
      en: 'Are the tickets in a name, and can the name be changed?',
      answeredBy: /\b(?:nominati|changement de nom|a votre nom|name change|named|in your name)/,
    },
    {
      id: 'ask-seats',
      fr: "Quels sont la catégorie, l'emplacement et le prix imprimé sur le billet ?",
      en: 'What are the category, the seats and the price printed on the ticket?',
      answeredBy: /\b(?:cat(?:egorie)?\.? ?(?:\d|or)|fosse|pelouse|rang|tribune|carre or|row\b|standing|block)/,
    },
  ],
  onSite: [
    {
      id: 'official-transfer',
      topic: 'authenticity',
      fr: 'Faites transférer le billet sur votre propre compte de billetterie : un PDF ou un papier peut être vendu plusieurs fois.',
      en: 'Have the ticket transferred to your own ticketing account: a PDF or a printout can be sold several times.',
    },
    {
      id: 'order',
      topic: 'proof_of_purchase',
      fr: "Faites ouvrir la commande dans l'application officielle, devant vous : une capture d'écran ne prouve rien.",
      en: 'Have the order opened in the official app, in front of you: a screenshot proves nothing.',
    },
    {
      id: 'details',
      fr: "Comparez la date, le lieu et les places au site de l'organisateur, et vérifiez que ce n'est pas un tarif réduit.",
      en: "Compare the date, venue and seats with the organiser's site, and make sure that it is not a concession ticket.",
    },
    {
      id: 'terms',
      fr: "Lisez les conditions de l'organisateur : un billet revendu hors de son circuit peut être annulé.",
      en: "Read the organiser's terms: a ticket resold outside its own channel may be cancelled.",
    },
  ],
  proofs: [
    {
      id: 'proof-order',
      topic: 'proof_of_purchase',
      fr: "Pouvez-vous filmer la commande dans l'application de la billetterie, en masquant le code-barres ?",
      en: 'Could you film the order in the ticketing app, with the barcode hidden?',
    },
    {
      id: 'proof-transfer',
      fr: "Pouvez-vous me montrer que l'option de transfert ou de revente est disponible ?",
      en: 'Could you show me that the transfer or resale option is available?',
    },
  ],
  onReceipt: [
    {
      id: 'receipt-account',
      topic: 'authenticity',
      fr: "Ouvrez vous-même l'application officielle, sans suivre de lien reçu : le billet doit y figurer à votre nom.",
      en: 'Open the official app yourself, without following any link: the ticket must be there in your name.',
    },
    {
      id: 'receipt-details',
      fr: 'Relisez la date, le lieu, les places et le nombre de billets.',
      en: 'Read over the date, venue, seats and number of tickets.',
    },
  ],
  weakPoints: [],
  samples: [
    '2 places concert Coldplay Stade de France',
    'Billet PSG - OM tribune Auteuil',
    'Pass 3 jours festival Hellfest',
    'Billets Disneyland Paris',
  ],
};
