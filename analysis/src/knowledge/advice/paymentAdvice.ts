import type { SignalAdviceTable } from '../../types/wording.ts';

/** Signals that put the buyer's money or bank details at risk. */
export const PAYMENT_ADVICE = {
  off_platform_payment: {
    name: { fr: 'un paiement à distance sans protection', en: 'an unprotected remote payment' },
    text: {
      fr: 'Le vendeur veut être payé à distance, hors de toute protection.',
      en: 'The seller wants to be paid remotely, outside any protection.',
    },
    why: {
      fr: 'Cet argent arrive directement chez le vendeur : si rien ne vient, le site ne vous rembourse pas.',
      en: 'That money goes straight to the seller: if nothing arrives, the site will not refund you.',
    },
    advice: {
      fr: "Refusez. Ne payez que dans l'application du site, ou en face à face avec l'article en main.",
      en: "Refuse. Pay only inside the site's app, or face to face with the item in your hands.",
    },
    ask: {
      fr: "Acceptez-vous un paiement protégé par le site, ou un paiement en main propre une fois l'article vérifié ?",
      en: 'Would you take a payment protected by the site, or payment in person once I have checked the item?',
    },
    variants: {
      transfer: {
        name: { fr: "un virement avant d'avoir vu l'article", en: 'a bank transfer before you see the item' },
        text: {
          fr: "Le vendeur veut un virement avant que vous ayez l'article.",
          en: 'The seller wants a bank transfer before you have the item.',
        },
      },
      friends_and_family: {
        name: { fr: 'un paiement PayPal sans protection', en: 'an unprotected PayPal payment' },
        text: {
          fr: 'Le vendeur veut un paiement PayPal hors protection des achats.',
          en: 'The seller wants a PayPal payment outside purchase protection.',
        },
        why: {
          fr: 'Un envoi « entre proches » est traité comme un cadeau, pas comme un achat : ne comptez sur aucun litige.',
          en: 'A "friends and family" payment is treated as a gift, not a purchase: do not count on a dispute.',
        },
      },
      instant_app: {
        name: { fr: 'un paiement instantané à distance', en: 'a remote instant payment' },
        text: {
          fr: 'Le vendeur veut un paiement instantané (type Wero ou Lydia) à distance.',
          en: 'The seller wants a remote instant payment (such as Wero or Lydia).',
        },
      },
      prepaid: {
        name: { fr: 'un paiement par coupon ou mandat', en: 'payment by voucher or money order' },
        text: {
          fr: 'Le vendeur veut des coupons prépayés, des cartes cadeaux ou un mandat.',
          en: 'The seller wants prepaid vouchers, gift cards or a money order.',
        },
        why: {
          fr: 'Donner le code, même « pour vérifier », revient à remettre des espèces à un inconnu.',
          en: 'Giving the code, even "just to check it", is handing cash to a stranger.',
        },
      },
      crypto: {
        name: { fr: 'un paiement en cryptomonnaie', en: 'payment in cryptocurrency' },
        text: { fr: 'Le vendeur veut être payé en cryptomonnaie.', en: 'The seller wants to be paid in cryptocurrency.' },
      },
      fake_secure_payment: {
        name: { fr: 'un faux paiement sécurisé', en: 'a fake secure payment' },
        text: {
          fr: 'Des coordonnées bancaires sont présentées comme le paiement sécurisé du site.',
          en: "Bank details are presented as the site's secure payment.",
        },
        why: {
          fr: 'Le vrai paiement du site se déroule dans son application, jamais avec un RIB transmis par le vendeur.',
          en: "The site's real payment happens inside its app, never through bank details sent by the seller.",
        },
      },
    },
  },
  advance_payment: {
    name: { fr: "de l'argent demandé avant de voir l'article", en: 'money wanted before you see the item' },
    text: {
      fr: "Le vendeur demande de l'argent avant que vous ayez vu l'article.",
      en: 'The seller asks for money before you have seen the item.',
    },
    why: {
      fr: 'Un faux vendeur encaisse la même avance auprès de plusieurs acheteurs, puis disparaît.',
      en: 'A fake seller collects the same advance from several buyers, then disappears.',
    },
    advice: {
      fr: 'Ne versez rien, même une petite somme dite remboursable ; proposez plutôt un rendez-vous rapide.',
      en: 'Send nothing, not even a small "refundable" sum; offer an early meeting instead.',
    },
    ask: {
      fr: "Je ne verse rien à l'avance : puis-je voir l'article d'abord et tout régler à ce moment-là ?",
      en: 'I do not pay in advance: may I see the item first and pay in full then?',
    },
    variants: {
      fee: {
        name: { fr: 'des frais à avancer', en: 'a fee to pay upfront' },
        text: { fr: "Le vendeur vous demande d'avancer des frais.", en: 'The seller asks you to pay a fee upfront.' },
        why: {
          fr: "Transport, assurance ou dossier : ces frais sont le vrai butin, et d'autres suivent une fois les premiers payés.",
          en: 'Shipping, insurance or handling: the fee is the real prize, and more follow once the first is paid.',
        },
      },
      pay_again: {
        name: { fr: 'une demande de payer une seconde fois', en: 'a request to pay a second time' },
        text: { fr: 'On vous demande de payer une seconde fois.', en: 'You are asked to pay a second time.' },
        why: {
          fr: 'Le « paiement bloqué » est un prétexte connu pour encaisser deux fois.',
          en: 'A "blocked payment" is a well-known excuse to collect twice.',
        },
        advice: {
          fr: 'Ne repayez pas. Regardez votre relevé et appelez votre banque si le premier paiement est parti.',
          en: 'Do not pay again. Look at your statement and call your bank if the first payment went out.',
        },
        ask: null,
      },
    },
  },
  external_link: {
    name: { fr: 'un lien qui mène hors du site', en: 'a link that leads off the site' },
    text: {
      fr: 'Le vendeur vous envoie vers un lien extérieur pour payer, confirmer ou suivre la vente.',
      en: 'The seller sends you to an outside link to pay, confirm or track the sale.',
    },
    why: {
      fr: 'Ces pages imitent le site ou un transporteur pour voler votre carte bancaire.',
      en: 'Such pages imitate the site or a carrier to steal your card details.',
    },
    advice: {
      fr: "Ne l'ouvrez pas. Si vous y avez saisi votre carte, faites opposition tout de suite.",
      en: 'Do not open it. If you entered your card there, block it now.',
    },
    ask: null,
    variants: {
      qr_code: {
        name: { fr: 'un QR code qui mène hors du site', en: 'a QR code that leads off the site' },
        text: {
          fr: 'Le vendeur vous fait passer par un QR code extérieur au site.',
          en: 'The seller sends you to a QR code from outside the site.',
        },
        advice: {
          fr: 'Ne le scannez pas. Si vous avez déjà payé par ce code, appelez votre banque tout de suite.',
          en: 'Do not scan it. If you have already paid through it, call your bank now.',
        },
      },
      lookalike: {
        name: { fr: 'un lien qui imite un site connu', en: 'a link that imitates a known site' },
        text: {
          fr: "Le lien envoyé imite un site connu, mais l'adresse n'est pas la sienne.",
          en: "The link imitates a known site, but the address is not that site's.",
        },
      },
    },
  },
  asks_sensitive_data: {
    name: { fr: 'une demande de données bancaires', en: 'a request for bank card details' },
    text: { fr: 'Le vendeur demande vos données bancaires.', en: 'The seller asks for your card details.' },
    why: {
      fr: "Un vendeur n'en a jamais besoin pour être payé ; elles servent à débiter votre compte.",
      en: 'No seller needs them to be paid; they serve to drain your account.',
    },
    advice: {
      fr: "Ne transmettez rien. Si c'est déjà fait, appelez votre banque tout de suite.",
      en: 'Share nothing. If you already have, call your bank now.',
    },
    ask: null,
    variants: {
      code: {
        name: { fr: 'une demande de code de sécurité', en: 'a request for a security code' },
        text: { fr: 'Le vendeur demande un code que vous avez reçu.', en: 'The seller asks for a code that you received.' },
        why: {
          fr: 'Ce code valide un paiement ou une connexion à votre nom ; il ne prouve rien au vendeur.',
          en: 'That code approves a payment or a sign-in in your name; it proves nothing to a seller.',
        },
      },
      password: {
        name: { fr: 'une demande de mot de passe', en: 'a request for a password' },
        text: { fr: 'Le vendeur demande vos identifiants.', en: 'The seller asks for your sign-in details.' },
        why: {
          fr: "Ils lui donnent votre compte, pour vous voler ou tromper d'autres acheteurs.",
          en: 'They hand over your account, to rob you or to fool other buyers.',
        },
        advice: {
          fr: "Ne les donnez pas. Si c'est déjà fait, changez ce mot de passe tout de suite.",
          en: 'Do not give them. If you already have, change that password now.',
        },
      },
      identity: {
        name: { fr: 'une demande de documents personnels', en: 'a request for personal documents' },
        text: {
          fr: 'Le vendeur demande une copie de vos documents personnels.',
          en: 'The seller asks for a copy of your personal documents.',
        },
        why: {
          fr: "Une copie de pièce d'identité sert à ouvrir des crédits ou à escroquer d'autres acheteurs sous votre nom.",
          en: 'A copy of an ID serves to take out loans or to defraud other buyers in your name.',
        },
        advice: {
          fr: "N'envoyez aucune copie ; montrez l'original sur place si la vente l'exige.",
          en: 'Send no copy; show the original in person if the sale calls for it.',
        },
        ask: {
          fr: "Je n'envoie pas de documents personnels : pouvons-nous conclure sans ?",
          en: 'I do not send personal documents: can we go ahead without them?',
        },
      },
    },
  },
  early_confirmation: {
    name: { fr: "une réception à confirmer à l'avance", en: 'a request to confirm receipt early' },
    text: {
      fr: "Le vendeur vous demande de valider la réception avant d'avoir vérifié l'article.",
      en: 'The seller asks you to confirm receipt before you have checked the item.',
    },
    why: {
      fr: "Valider lui verse l'argent pour de bon et met fin à votre protection.",
      en: 'Confirming releases the money for good and ends your protection.',
    },
    advice: {
      fr: "Ne validez qu'une fois le colis ouvert et l'article contrôlé.",
      en: 'Confirm only once the parcel is open and the item checked.',
    },
    ask: null,
  },
} satisfies Partial<SignalAdviceTable>;
