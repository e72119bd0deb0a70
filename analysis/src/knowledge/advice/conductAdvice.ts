import type { SignalAdviceTable } from '../../types/wording.ts';

/** Signals about how the seller behaves. */
export const CONDUCT_ADVICE = {
  off_platform_contact: {
    name: { fr: 'un échange déplacé hors du site', en: "a move away from the site's messaging" },
    text: {
      fr: 'Le vendeur veut poursuivre hors de la messagerie du site.',
      en: "The seller wants to carry on outside the site's messaging.",
    },
    why: {
      fr: "Le site n'y filtre plus les faux liens de paiement et n'aura aucune trace en cas de litige.",
      en: 'There, the site no longer filters fake payment links and has no record if there is a dispute.',
    },
    advice: {
      fr: 'Restez dans la messagerie et ne donnez ni numéro ni adresse e-mail.',
      en: "Stay in the site's messaging and give neither your number nor your e-mail address.",
    },
    ask: { fr: 'Pouvons-nous continuer ici, dans la messagerie du site ?', en: "Can we carry on here, in the site's messaging?" },
  },
  seller_away: {
    name: { fr: 'un vendeur impossible à rencontrer', en: 'a seller you cannot meet' },
    text: {
      fr: 'Le vendeur dit ne pas pouvoir vous rencontrer et passe par un envoi ou un intermédiaire.',
      en: 'The seller says they cannot meet you and offers a carrier or a go-between.',
    },
    why: {
      fr: "C'est le scénario habituel quand l'article n'existe pas : l'absence justifie de payer sans voir.",
      en: 'This is the usual story when the item does not exist: being away excuses payment sight unseen.',
    },
    advice: {
      fr: "Attendez son retour ou renoncez ; ne payez aucun transporteur ou tiers qu'il a choisi.",
      en: 'Wait for their return or give up; pay no carrier or third party of their choosing.',
    },
    ask: {
      fr: "Quand pourrai-je voir l'article, avec vous ou un proche, avant tout paiement ?",
      en: 'When could I see the item, with you or someone you know, before any payment?',
    },
  },
  pressure: {
    name: { fr: 'une pression pour conclure vite', en: 'pressure to decide at once' },
    text: { fr: 'Le vendeur vous pousse à payer ou à décider tout de suite.', en: 'The seller pushes you to pay or decide at once.' },
    why: { fr: "L'urgence sert à vous faire sauter les vérifications.", en: 'Urgency is meant to make you skip your checks.' },
    advice: {
      fr: "Gardez votre rythme, quitte à laisser passer l'annonce.",
      en: 'Keep to your own pace, even if it means missing the ad.',
    },
    ask: null,
  },
  refuses_verification: {
    name: { fr: 'une vérification refusée', en: 'a refused check' },
    text: { fr: 'Le vendeur refuse une vérification courante.', en: 'The seller refuses an ordinary check.' },
    why: {
      fr: "Un essai, une photo ou un document ne coûte rien à qui a l'article et rien à cacher.",
      en: 'A test, a photo or a document costs nothing to someone who has the item and nothing to hide.',
    },
    advice: {
      fr: "Faites-en une condition de l'achat, et renoncez après un second refus.",
      en: 'Make it a condition of the sale, and walk away after a second refusal.',
    },
    ask: {
      fr: 'Je ne peux pas acheter sans vérifier : que pouvez-vous me montrer ou me laisser tester avant le paiement ?',
      en: 'I cannot buy without checking: what can you show me or let me test before I pay?',
    },
    variants: {
      dodged: {
        name: { fr: 'une question esquivée', en: 'a dodged question' },
        text: { fr: 'Le vendeur a esquivé votre question.', en: 'The seller dodged your question.' },
        ask: {
          fr: 'Ma question précédente est restée sans réponse : pouvez-vous y répondre précisément ?',
          en: 'My earlier question went unanswered: could you answer it precisely?',
        },
      },
    },
  },
  hidden_dealer: {
    name: { fr: 'un possible professionnel non déclaré', en: 'a possible undeclared dealer' },
    text: {
      fr: 'Le vendeur se présente en particulier mais parle comme un professionnel.',
      en: 'The seller is listed as private but talks like a dealer.',
    },
    why: {
      fr: "En vendant comme particulier, il échappe à la garantie légale qu'un professionnel vous doit.",
      en: 'By selling as a private person, they escape the legal guarantee that a dealer owes you.',
    },
    advice: {
      fr: "Exigez une facture avec son numéro SIRET, ou la preuve que l'article est bien à lui.",
      en: 'Insist on an invoice with their company number, or on proof that the item is their own.',
    },
    ask: {
      fr: 'Vendez-vous à titre professionnel, et pouvez-vous établir une facture ?',
      en: 'Are you selling as a business, and can you issue an invoice?',
    },
  },
  contradiction: {
    name: { fr: 'des informations qui se contredisent', en: 'conflicting statements' },
    text: { fr: 'Deux informations du vendeur se contredisent.', en: "Two of the seller's statements conflict." },
    why: {
      fr: "Erreur ou mensonge, l'une des deux est fausse, et le reste de l'annonce devient moins sûr.",
      en: 'Mistake or lie, one of the two is false, and the rest of the ad becomes less certain.',
    },
    advice: {
      fr: "Tenez la version la moins favorable pour vraie tant qu'une preuve ne tranche pas.",
      en: 'Take the less favourable version as true until a proof settles it.',
    },
    ask: {
      fr: "Vos informations diffèrent de ce qui était annoncé : pouvez-vous m'envoyer une photo qui tranche ?",
      en: 'Your details differ from what was said before: could you send a photo that settles it?',
    },
    variants: {
      mileage: {
        name: { fr: 'un kilométrage incohérent', en: 'conflicting mileages' },
        text: { fr: "Le kilométrage n'est pas celui qui était annoncé.", en: 'The mileage is not the one stated before.' },
        ask: {
          fr: "Le kilométrage diffère : pouvez-vous m'envoyer une photo du compteur et le rapport HistoVec ?",
          en: 'The mileage differs: could you send a photo of the odometer and the HistoVec report?',
        },
      },
      storage: {
        name: { fr: 'une capacité incohérente', en: 'conflicting capacities' },
        text: { fr: "La capacité n'est pas celle qui était annoncée.", en: 'The capacity is not the one stated before.' },
        ask: {
          fr: "La capacité diffère : pouvez-vous m'envoyer une capture des réglages qui l'affiche ?",
          en: 'The capacity differs: could you send a screenshot of the settings that show it?',
        },
      },
      size: {
        name: { fr: 'une taille incohérente', en: 'conflicting sizes' },
        text: { fr: "La taille n'est pas celle qui était annoncée.", en: 'The size is not the one stated before.' },
        ask: {
          fr: "La taille diffère : pouvez-vous m'envoyer une photo de l'étiquette ou de la mesure ?",
          en: 'The size differs: could you send a photo of the label or of the measurement?',
        },
      },
      year: {
        name: { fr: 'un âge incohérent', en: 'conflicting ages' },
        text: { fr: "L'âge de l'article n'est pas celui qui était annoncé.", en: "The item's age is not the one stated before." },
        ask: { fr: "L'année diffère : pouvez-vous m'envoyer un document daté ?", en: 'The year differs: could you send a dated document?' },
      },
      battery: {
        name: { fr: 'un état de batterie incohérent', en: 'conflicting battery figures' },
        text: { fr: "L'état de la batterie n'est pas celui qui était annoncé.", en: "The battery's health is not the one stated before." },
        ask: {
          fr: "Le chiffre de la batterie diffère : lequel est le bon aujourd'hui, et le prix en tient-il compte ?",
          en: 'The battery figure differs: which is right today, and does the price reflect it?',
        },
      },
      product: {
        name: { fr: "un modèle différent de l'annonce", en: 'a model that differs from the ad' },
        text: { fr: "Le modèle n'est pas celui de l'annonce.", en: 'The model is not the one in the ad.' },
        ask: {
          fr: "Le modèle diffère de l'annonce : pouvez-vous m'envoyer une photo de la référence sur l'article ?",
          en: 'The model differs from the ad: could you send a photo of the reference on the item?',
        },
      },
      owners: {
        name: { fr: 'un nombre de propriétaires incohérent', en: 'conflicting numbers of owners' },
        text: {
          fr: "Le nombre de propriétaires n'est pas celui qui était annoncé.",
          en: 'The number of owners is not the one stated before.',
        },
      },
      condition: {
        name: { fr: "un état différent de l'annonce", en: 'a condition that differs from the ad' },
        text: { fr: "L'état décrit n'est pas celui qui était annoncé.", en: 'The condition described is not the one stated before.' },
      },
      serial: {
        name: { fr: 'des numéros de série différents', en: 'differing serial numbers' },
        text: { fr: 'Les numéros de série donnés ne concordent pas.', en: 'The serial numbers given do not match.' },
      },
    },
  },
} satisfies Partial<SignalAdviceTable>;
