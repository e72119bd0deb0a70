import type { SignalAdviceTable } from '../../types/wording.ts';

/** Signals about the item itself. */
export const ITEM_ADVICE = {
  counterfeit: {
    name: { fr: 'un article sans doute contrefait', en: 'a probable fake' },
    text: {
      fr: "Le vendeur dit ou laisse entendre que l'article n'est pas un original.",
      en: 'The seller says or hints that the item is not genuine.',
    },
    why: {
      fr: "Une contrefaçon n'a ni la qualité ni la valeur de l'original, et sa revente est interdite.",
      en: 'A fake has neither the quality nor the value of the original, and reselling it is illegal.',
    },
    advice: {
      fr: "Cherchez un exemplaire vendu avec sa preuve d'achat et faites-le authentifier.",
      en: 'Look for one sold with its proof of purchase, and have it authenticated.',
    },
    ask: {
      fr: 'Est-ce un original de la marque, et où a-t-il été acheté ?',
      en: 'Is it an original from the brand, and where was it bought?',
    },
  },
  locked_device: {
    name: { fr: 'un appareil verrouillé', en: 'a locked device' },
    text: {
      fr: "L'appareil est verrouillé ou lié au compte de quelqu'un d'autre.",
      en: "The device is locked or tied to someone else's account.",
    },
    why: {
      fr: 'Sans son propriétaire il reste inutilisable, même réinitialisé, et il peut être volé.',
      en: 'Without its owner it stays unusable, even after a reset, and it may be stolen.',
    },
    advice: {
      fr: 'Ne croyez pas aux déblocages promis pour plus tard : le verrou doit être retiré devant vous.',
      en: 'Do not believe in an unlock promised for later: the lock must be removed in front of you.',
    },
    ask: {
      fr: 'Pouvez-vous lever le blocage avant la vente et me le montrer ?',
      en: 'Can you have the lock lifted before the sale, and show me?',
    },
    variants: {
      blacklist: {
        name: { fr: 'un appareil bloqué par les opérateurs', en: 'a device blocked by carriers' },
        text: { fr: "L'appareil est bloqué par les opérateurs.", en: 'The device is blocked by carriers.' },
        why: {
          fr: "Ce blocage suit un vol, une perte ou un impayé, et coupe l'accès au réseau mobile.",
          en: 'Such a block follows a theft, a loss or unpaid bills, and cuts off the mobile network.',
        },
      },
      ban: {
        name: { fr: 'une console bannie', en: 'a banned console' },
        text: { fr: 'La console est bannie des services en ligne.', en: 'The console is banned from online services.' },
        why: {
          fr: 'Le bannissement vise la machine : changer de compte ne rend ni la boutique ni le jeu en ligne.',
          en: 'The ban is on the machine: a new account brings back neither the store nor online play.',
        },
        advice: {
          fr: 'Cherchez une autre console, et ouvrez sa boutique en ligne avant de payer.',
          en: 'Look for another console, and open its online store before paying.',
        },
        ask: null,
      },
      found: {
        name: { fr: "un appareil qui n'appartient pas au vendeur", en: "a device that is not the seller's" },
        text: {
          fr: "L'appareil a été trouvé ou n'appartient pas au vendeur.",
          en: 'The device was found or does not belong to the seller.',
        },
        why: {
          fr: "Son propriétaire peut le bloquer ou le réclamer, et l'acheter en le sachant vous expose à des poursuites.",
          en: 'Its owner can block or reclaim it, and buying it knowingly exposes you to prosecution.',
        },
        advice: {
          fr: "N'achetez qu'un appareil dont le vendeur prouve l'achat.",
          en: 'Buy only a device whose purchase the seller can prove.',
        },
        ask: null,
      },
      unpaid: {
        name: { fr: 'un appareil loué ou pas fini de payer', en: 'a rented or unpaid device' },
        text: { fr: "L'appareil est loué ou n'est pas fini de payer.", en: 'The device is rented or not paid off.' },
        why: {
          fr: "Il fonctionne aujourd'hui, mais peut être bloqué plus tard si les paiements cessent.",
          en: 'It works today, but can be blocked later if the payments stop.',
        },
        advice: {
          fr: 'Exigez une attestation de solde : un IMEI sans alerte ne révèle pas une location.',
          en: 'Insist on a settlement letter: a clean IMEI check does not reveal a rental.',
        },
        ask: {
          fr: "Pouvez-vous fournir la preuve que l'appareil est entièrement payé et vous appartient ?",
          en: 'Can you prove that the device is fully paid for and yours?',
        },
      },
      managed: {
        name: { fr: 'un appareil géré par une entreprise', en: 'a company-managed device' },
        text: {
          fr: "L'appareil est géré à distance par une entreprise ou une école.",
          en: 'The device is remotely managed by a company or a school.',
        },
        why: {
          fr: "Cette gestion revient après un effacement, et l'organisation peut le verrouiller à tout moment.",
          en: 'That management comes back after an erase, and the organisation can lock it at any time.',
        },
      },
    },
  },
  missing_papers: {
    name: { fr: "une carte grise qui n'est pas en règle", en: 'a registration that is not in order' },
    text: { fr: "La carte grise manque ou n'est pas au nom du vendeur.", en: "The registration is missing or not in the seller's name." },
    why: {
      fr: 'Sans carte grise barrée et signée par son titulaire, vous ne pourrez pas immatriculer le véhicule.',
      en: 'Without the registration crossed out and signed by its holder, you cannot register the vehicle.',
    },
    advice: {
      fr: "Laissez le vendeur régulariser d'abord, et ne payez que devant des papiers complets.",
      en: 'Let the seller put things in order first, and pay only against complete papers.',
    },
    ask: {
      fr: 'Pouvez-vous obtenir la carte grise à votre nom avant la vente ?',
      en: 'Can you get the registration in your own name before the sale?',
    },
    variants: {
      inspection: {
        name: { fr: 'un contrôle technique manquant', en: 'a missing roadworthiness inspection' },
        text: {
          fr: 'Le véhicule est vendu sans contrôle technique valable pour la vente.',
          en: 'The vehicle is sold without an inspection that is valid for a sale.',
        },
        why: {
          fr: "Il faut un contrôle de moins de 6 mois pour refaire la carte grise, et c'est lui qui révèle les gros frais.",
          en: 'Re-registering needs an inspection under 6 months old, and that is what reveals the big bills.',
        },
        ask: {
          fr: 'Pouvez-vous faire passer le contrôle technique avant la vente ?',
          en: 'Can you have the inspection done before the sale?',
        },
      },
      lien: {
        name: { fr: 'un véhicule gagé ou sous opposition', en: 'a lien or a block on the vehicle' },
        text: { fr: 'Un gage ou une opposition pèse sur le véhicule.', en: 'There is a lien or a block on the vehicle.' },
        why: {
          fr: 'Une opposition empêche le changement de titulaire, et un créancier peut réclamer un véhicule gagé.',
          en: 'A block prevents the change of holder, and a creditor can claim a vehicle under lien.',
        },
        ask: {
          fr: 'Pouvez-vous fournir un certificat de non-gage vierge de moins de 15 jours ?',
          en: 'Can you provide a clean non-gage certificate under 15 days old?',
        },
      },
    },
  },
  not_the_item: {
    name: { fr: "une annonce qui ne vend pas ce qu'elle semble vendre", en: 'an ad that does not sell what it seems to' },
    text: { fr: "L'annonce ne vend pas l'article qu'elle semble proposer.", en: 'The ad does not sell the item that it seems to offer.' },
    why: {
      fr: "Comme c'est écrit dans l'annonce, un litige serait difficile à gagner.",
      en: 'Since the ad says so, a dispute would be hard to win.',
    },
    advice: {
      fr: 'Faites écrire au vendeur ce que vous recevrez exactement.',
      en: 'Have the seller put in writing exactly what you will get.',
    },
    ask: {
      fr: 'Pouvez-vous confirmer par écrit ce qui est vendu exactement à ce prix ?',
      en: 'Could you confirm in writing exactly what is sold at this price?',
    },
    variants: {
      empty_box: {
        name: { fr: "un emballage vendu sans l'article", en: 'packaging sold without the item' },
        text: { fr: "Seul l'emballage est vendu, sans l'article.", en: 'Only the packaging is for sale, without the item.' },
      },
      dummy: {
        name: { fr: 'un modèle factice', en: 'a dummy unit' },
        text: { fr: "L'article est un factice qui ne fonctionne pas.", en: 'The item is a dummy that does not work.' },
      },
      rental: {
        name: { fr: 'une location et non une vente', en: 'a rental and not a sale' },
        text: { fr: "Il s'agit d'une location, pas d'une vente.", en: 'This is a rental, not a sale.' },
        why: {
          fr: "Le prix affiché ne vous rend pas propriétaire, et d'autres loyers peuvent suivre.",
          en: 'The listed price does not make you the owner, and more payments may follow.',
        },
      },
      wanted: {
        name: { fr: 'une recherche et non une vente', en: 'a wanted ad and not a sale' },
        text: {
          fr: "L'auteur de l'annonce cherche cet article, il ne le vend pas.",
          en: 'The author is looking for this item, not selling it.',
        },
        why: { fr: 'Le prix affiché est son budget.', en: 'The listed price is their budget.' },
        advice: { fr: 'Cherchez parmi les offres de vente.', en: 'Search among the ads that sell.' },
        ask: null,
      },
    },
  },
  price_too_low: {
    name: { fr: 'un prix anormalement bas', en: 'an implausibly low price' },
    text: {
      fr: "Le prix est très en dessous du marché, sans défaut qui l'explique.",
      en: 'The price is far below the market, with no defect to explain it.',
    },
    why: {
      fr: "C'est l'appât habituel des fausses annonces, des contrefaçons et des objets volés.",
      en: 'This is the usual bait of fake ads, counterfeits and stolen goods.',
    },
    advice: {
      fr: "Ne payez rien sans avoir vu l'article et sa preuve d'achat.",
      en: 'Pay nothing until you have seen the item and its proof of purchase.',
    },
    ask: {
      fr: 'Le prix affiché est-il bien le prix total, et pourquoi est-il si bas ?',
      en: 'Is the listed price the full price, and why is it so low?',
    },
  },
  defect: {
    name: { fr: 'un défaut', en: 'a defect' },
    text: { fr: 'Le vendeur signale un défaut ou un élément manquant.', en: 'The seller reports a fault or a missing part.' },
    why: {
      fr: "Un défaut annoncé ne pourra pas être reproché au vendeur après l'achat.",
      en: 'You cannot hold a disclosed defect against the seller after the sale.',
    },
    advice: {
      fr: 'Regardez-le de près et déduisez la remise en état de votre offre.',
      en: 'Look at it closely and take the cost of fixing it off your offer.',
    },
    ask: {
      fr: "Pouvez-vous m'envoyer une photo ou une vidéo du défaut signalé ?",
      en: 'Could you send a photo or a video of the defect you mention?',
    },
    variants: {
      cosmetic: {
        name: { fr: "un défaut d'aspect", en: 'cosmetic damage' },
        text: { fr: "Le vendeur signale un défaut d'aspect.", en: 'The seller reports cosmetic damage.' },
        advice: {
          fr: 'Jugez-le à la lumière du jour et servez-vous-en pour négocier.',
          en: 'Judge it in daylight and use it to negotiate.',
        },
      },
      major: {
        name: { fr: 'un défaut sérieux', en: 'a serious fault' },
        text: { fr: 'Le vendeur signale un défaut qui demande une réparation.', en: 'The seller reports a fault that needs a repair.' },
        why: {
          fr: 'Sans diagnostic, une « petite réparation » peut coûter plus que la remise.',
          en: 'Without a diagnosis, an "easy fix" can cost more than the discount.',
        },
        advice: { fr: 'Obtenez un devis avant de vous engager.', en: 'Get a repair quote before you commit.' },
        ask: {
          fr: 'Le défaut a-t-il été diagnostiqué, et avez-vous un devis de réparation ?',
          en: 'Has the fault been diagnosed, and do you have a repair quote?',
        },
      },
      dead: {
        name: { fr: 'un article en panne', en: 'an item that does not work' },
        text: { fr: "L'article est en panne ou vendu pour pièces.", en: 'The item does not work or is sold for parts.' },
        why: {
          fr: "Rien ne dit qu'il est réparable, ni qu'il est encore complet.",
          en: 'Nothing says that it can be repaired, or that it is still complete.',
        },
        advice: { fr: 'Ne payez que la valeur des pièces.', en: 'Pay only what the parts are worth.' },
        ask: {
          fr: 'Comment la panne est-elle survenue, et une réparation a-t-elle déjà été tentée ?',
          en: 'How did it fail, and has a repair already been tried?',
        },
      },
    },
  },
} satisfies Partial<SignalAdviceTable>;
