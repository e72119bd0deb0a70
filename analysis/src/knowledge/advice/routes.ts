import type { Route } from '../../types/situation.ts';

/** The sites' terms as of January 2027. Fees change, so the advice sends buyers to the checkout for exact ones. */
export const LEBONCOIN_CEILING_EUROS = 2_500;
export const VINTED_FEE = { fixedCents: 70, rate: 0.05, belowEuros: 500 };

export const ROUTES = {
  leboncoinDelivery: {
    cover: 'covered',
    text: {
      fr: "Avec le paiement et la livraison Leboncoin, l'argent reste bloqué jusqu'à votre validation.",
      en: "With Leboncoin's payment and delivery, the money is held until you confirm.",
    },
    why: {
      fr: "Cela ne vaut que pour un achat fait par le bouton « Acheter » de l'annonce.",
      en: 'That holds only for a purchase made with the ad\'s "Acheter" button.',
    },
    payment: {
      fr: "Utilisez le paiement protégé de Leboncoin, par le bouton « Acheter » de l'annonce.",
      en: 'Use Leboncoin\'s protected payment, through the ad\'s "Acheter" button.',
    },
    release: {
      fr: "Ne validez « Tout est OK » qu'après ces contrôles, car c'est définitif ; signalez un problème aussitôt, le délai est de 72 h.",
      en: 'Tap "Tout est OK" only after these checks, as it is final; report a problem at once, as you have 72 hours.',
    },
  },
  vintedDelivery: {
    cover: 'covered',
    text: {
      fr: "La Protection acheteurs de Vinted couvre un colis perdu, abîmé ou très différent de l'annonce.",
      en: "Vinted's Buyer Protection covers a parcel that is lost, damaged or very different from the ad.",
    },
    why: {
      fr: 'Elle ne vaut que pour un achat payé dans Vinted, et le délai de réclamation est court.',
      en: 'It holds only for a purchase paid inside Vinted, and the time to claim is short.',
    },
    payment: {
      fr: 'Utilisez le paiement protégé de Vinted, par le bouton « Acheter ».',
      en: 'Use Vinted\'s protected payment, through the "Buy now" button.',
    },
    release: {
      fr: "Signalez tout problème dans Vinted sous 2 jours après l'avis de livraison, et ne validez « Tout est OK » qu'après ces contrôles.",
      en: 'Report any problem in Vinted within 2 days of the delivery notice, and tap "Everything is OK" only after these checks.',
    },
  },
  facebookDelivery: {
    cover: 'none',
    text: {
      fr: 'Sur Facebook Marketplace, rien ne protège un envoi réglé directement au vendeur.',
      en: 'On Facebook Marketplace, nothing protects a delivery paid straight to the seller.',
    },
    why: {
      fr: "Facebook ne retient pas cet argent : si le colis n'arrive pas, il ne vous rembourse pas.",
      en: 'Facebook does not hold that money: if the parcel never comes, it will not refund you.',
    },
    payment: {
      fr: 'Exigez un paiement protégé, comme PayPal « biens et services » après lecture de ses conditions ; sinon, préférez la main propre.',
      en: 'Insist on a protected payment, such as PayPal "goods and services" once you have read its terms; otherwise collect in person.',
    },
    release: {
      fr: "Au moindre écart, gardez l'emballage et ouvrez aussitôt un litige auprès du service de paiement.",
      en: 'If anything is wrong, keep the packaging and open a dispute with the payment service at once.',
    },
  },
  aboveCeilingDelivery: {
    cover: 'none',
    text: {
      fr: 'Ce prix dépasse le plafond connu du paiement protégé de Leboncoin pour un envoi.',
      en: "This price is above the known ceiling of Leboncoin's protected payment for a delivery.",
    },
    why: {
      fr: "Sans ce paiement, rien ne vous protège si le colis n'arrive pas ou ne correspond pas.",
      en: 'Without that payment, nothing protects you if the parcel never comes or is not as described.',
    },
    payment: {
      fr: "Si le site ne propose pas son paiement protégé pour ce montant, renoncez à l'envoi et déplacez-vous.",
      en: 'If the site does not offer its protected payment for this amount, drop the delivery and go in person.',
    },
    release: {
      fr: "Ne libérez l'argent qu'après ces contrôles, faits le jour même.",
      en: 'Release the money only after these checks, made the same day.',
    },
  },
  unsureDelivery: {
    cover: 'unsure',
    text: {
      fr: "Il n'est pas sûr que le site propose son paiement protégé pour cette livraison.",
      en: 'The site may not offer its protected payment for this delivery.',
    },
    why: {
      fr: "Rien ne protège une livraison arrangée directement avec le vendeur et payée d'avance.",
      en: 'Nothing protects a delivery arranged directly with the seller and paid in advance.',
    },
    payment: {
      fr: "Utilisez le paiement protégé du site s'il est proposé ; sinon, ne payez qu'à la livraison, après contrôle.",
      en: "Use the site's protected payment if it is offered; otherwise pay only on delivery, after checking.",
    },
    release: {
      fr: "Ne validez la réception ou ne payez qu'après ces contrôles, et signalez tout écart le jour même.",
      en: 'Confirm receipt or pay only after these checks, and report anything wrong the same day.',
    },
  },
  vehicleDelivery: {
    cover: 'none',
    text: {
      fr: "Un véhicule payé avant d'avoir été vu et essayé n'a aucune protection d'achat.",
      en: 'A vehicle paid for before it is seen and driven has no purchase protection.',
    },
    why: {
      fr: "Le véhicule livré par transporteur est un scénario d'escroquerie courant.",
      en: 'The vehicle delivered by a carrier is a common fraud.',
    },
    payment: {
      fr: "N'acceptez qu'un paiement protégé lancé par vous dans l'application du site, ou un règlement à la remise des clés.",
      en: "Accept only a protected payment that you start in the site's app, or payment when the keys are handed over.",
    },
    release: {
      fr: "Ne libérez l'argent et ne signez la cession qu'après l'essai et le contrôle des papiers.",
      en: 'Release the money and sign the transfer only after the test drive and the check of the papers.',
    },
  },
  leboncoinPickup: {
    cover: 'in_person',
    text: { fr: 'En main propre, vous pouvez tout vérifier avant de payer.', en: 'In person, you can check everything before paying.' },
    why: {
      fr: "C'est votre vraie protection : un particulier n'a pas à reprendre l'article.",
      en: 'That is your real protection: a private seller need not take the item back.',
    },
    payment: {
      fr: "Payez seulement après l'essai : les espèces n'ont aucune protection, et le paiement Leboncoin ne se valide qu'article en main.",
      en: 'Pay only after the test: cash has no protection, and a Leboncoin payment is to be released only with the item in hand.',
    },
  },
  plainPickup: {
    cover: 'in_person',
    text: { fr: "En main propre, vous voyez l'article avant de payer.", en: 'In person, you see the item before paying.' },
    why: {
      fr: "C'est votre seule protection : ne comptez pas sur le site pour une remise en main propre.",
      en: 'That is your only protection: do not count on the site for a handover.',
    },
    payment: {
      fr: "Payez seulement après l'essai, article en main : une fois l'argent remis, rien ne vous protège.",
      en: 'Pay only after the test, item in hand: once the money is handed over, nothing protects you.',
    },
  },
  vehiclePickup: {
    cover: 'in_person',
    text: {
      fr: 'Sur place, vous pouvez essayer le véhicule et lire ses papiers avant de payer.',
      en: 'On site, you can try the vehicle and read its papers before paying.',
    },
    why: {
      fr: "Entre particuliers il n'y a pas de rétractation, et c'est à vous de prouver un vice caché.",
      en: 'A private sale has no cooling-off period, and a hidden defect is yours to prove.',
    },
    payment: {
      fr: 'Payez en dernier, par un moyen traçable, contre les clés et les papiers signés ; ne versez aucun acompte avant la visite.',
      en: 'Pay last, by a traceable means, against the keys and the signed papers; send no deposit before the visit.',
    },
  },
} satisfies Record<string, Route>;
