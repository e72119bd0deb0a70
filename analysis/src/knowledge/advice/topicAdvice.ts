import type { Topic } from '../../types/evidence.ts';
import type { TopicAdvice } from '../../types/wording.ts';

export const TOPIC_ADVICE: Record<Topic, TopicAdvice> = {
  proof_of_purchase: {
    name: { fr: "la preuve d'achat", en: 'the proof of purchase' },
    asset: { fr: "une preuve d'achat", en: 'a proof of purchase' },
    unknown: { fr: "On ne sait pas s'il existe une facture.", en: 'It is not known whether there is a receipt.' },
    claimed: {
      fr: "Une preuve d'achat est annoncée, mais pas encore montrée.",
      en: 'A proof of purchase is mentioned, but not yet shown.',
    },
    denied: { fr: "Le vendeur n'a pas de preuve d'achat.", en: 'The seller has no proof of purchase.' },
    why: {
      fr: "Elle date l'article, indique sa provenance et sert pour la garantie.",
      en: 'It dates the item, shows where it came from and is needed for the warranty.',
    },
    proof: {
      fr: 'Voir la facture, avec la date, le magasin et le bon modèle.',
      en: 'See the receipt, with its date, the shop and the right model.',
    },
  },
  warranty: {
    name: { fr: 'la garantie', en: 'the warranty' },
    asset: { fr: 'une garantie en cours', en: 'a running warranty' },
    unknown: { fr: "On ne sait pas s'il reste de la garantie.", en: 'It is not known whether any warranty is left.' },
    claimed: { fr: "La garantie est annoncée, sans justificatif pour l'instant.", en: 'A warranty is claimed, with no document so far.' },
    denied: { fr: "L'article n'est plus sous garantie.", en: 'The item is out of warranty.' },
    why: {
      fr: "Sans garantie, toute panne après l'achat est à votre charge.",
      en: 'With no warranty, any fault after the sale is yours to pay for.',
    },
    proof: { fr: 'Voir le document qui donne la date de fin de garantie.', en: "See the document that gives the warranty's end date." },
  },
  working_order: {
    name: { fr: 'le bon fonctionnement', en: 'the working order' },
    asset: { fr: 'un bon fonctionnement', en: 'good working order' },
    unknown: { fr: 'Le vendeur ne dit pas que tout fonctionne.', en: 'The seller does not say that everything works.' },
    claimed: { fr: 'Le bon fonctionnement repose sur la parole du vendeur.', en: "That it works rests on the seller's word." },
    denied: { fr: 'Le vendeur ne garantit pas que tout fonctionne.', en: 'The seller does not vouch that everything works.' },
    why: {
      fr: 'Un bel aspect peut cacher une panne ; seul un essai montre que tout marche.',
      en: 'Good looks can hide a fault; only a test shows that it all works.',
    },
    proof: { fr: "Voir l'article en marche, de vos yeux ou en vidéo.", en: 'See the item running, in person or on video.' },
  },
  accessories: {
    name: { fr: 'les accessoires', en: 'the accessories' },
    asset: { fr: 'des accessoires fournis', en: 'included accessories' },
    unknown: { fr: 'Les accessoires fournis ne sont pas précisés.', en: 'The accessories included are not listed.' },
    claimed: { fr: 'Les accessoires annoncés restent à voir.', en: 'The accessories mentioned remain to be seen.' },
    denied: { fr: 'Il manque au moins un accessoire.', en: 'At least one accessory is missing.' },
    why: { fr: "Racheter un accessoire d'origine peut annuler l'économie.", en: 'Buying an original accessory can wipe out the saving.' },
    proof: {
      fr: 'Voir réunis tous les accessoires compris dans le prix.',
      en: 'See all the accessories that the price includes, together.',
    },
  },
  battery_health: {
    name: { fr: "l'état de la batterie", en: "the battery's health" },
    asset: { fr: 'une batterie en bon état', en: 'a healthy battery' },
    unknown: { fr: "L'état de la batterie n'est pas indiqué.", en: "The battery's health is not given." },
    claimed: {
      fr: "L'état de la batterie est déclaré, sans preuve pour l'instant.",
      en: "The battery's health is stated, with no proof so far.",
    },
    denied: { fr: 'La batterie est fatiguée.', en: 'The battery is worn.' },
    why: {
      fr: "C'est la pièce qui s'use le plus vite, et son remplacement s'ajoute au prix.",
      en: 'It is the part that wears fastest, and replacing it adds to the price.',
    },
    proof: {
      fr: "Voir un relevé de l'état de la batterie, ou mesurer son autonomie.",
      en: "See a reading of the battery's health, or time how long it lasts.",
    },
  },
  account_unlocked: {
    name: { fr: "le déverrouillage de l'appareil", en: "the device's lock status" },
    asset: { fr: 'un appareil sans verrouillage', en: 'an unlocked device' },
    unknown: {
      fr: "Rien ne dit que l'appareil est libre de tout compte ou blocage.",
      en: 'Nothing says that the device is free of accounts and locks.',
    },
    claimed: {
      fr: "L'appareil est dit libre de tout blocage, ce qui reste à constater.",
      en: 'The device is said to be unlocked, which remains to be seen.',
    },
    denied: { fr: "L'appareil est encore lié à un compte ou bloqué.", en: 'The device is still locked or tied to an account.' },
    why: {
      fr: 'Un appareil resté lié à un compte peut devenir inutilisable.',
      en: 'A device left tied to an account can become unusable.',
    },
    proof: {
      fr: "Voir l'appareil démarrer sans demander le compte du vendeur.",
      en: "See the device start without asking for the seller's account.",
    },
  },
  serial_number: {
    name: { fr: 'le numéro de série', en: 'the serial number' },
    asset: { fr: 'un numéro de série consultable', en: 'an available serial number' },
    unknown: { fr: "Le numéro de série n'a pas été communiqué.", en: 'The serial number has not been given.' },
    claimed: {
      fr: "Le numéro de série reste à comparer avec celui de l'article.",
      en: "The serial number remains to be matched with the item's.",
    },
    denied: { fr: "Le numéro de série n'est pas disponible.", en: 'The serial number is not available.' },
    why: {
      fr: "Il relie l'article à ses papiers ; un numéro effacé fait craindre un vol.",
      en: 'It ties the item to its papers; an erased number suggests theft.',
    },
    proof: {
      fr: "Lire le même numéro de série sur l'article et sur ses papiers.",
      en: 'Read the same serial number on the item and on its papers.',
    },
  },
  service_history: {
    name: { fr: "l'entretien", en: 'the servicing' },
    asset: { fr: 'un entretien suivi', en: 'regular servicing' },
    unknown: { fr: "Rien n'est dit de l'entretien.", en: 'Nothing is said about servicing.' },
    claimed: { fr: "L'entretien est annoncé, sans facture montrée.", en: 'Servicing is claimed, with no invoice shown.' },
    denied: { fr: "L'historique d'entretien manque.", en: 'The service history is missing.' },
    why: {
      fr: "Un entretien négligé ne se voit pas à l'essai, mais se paie ensuite.",
      en: 'Skipped servicing does not show in a test, but is paid for later.',
    },
    proof: {
      fr: "Voir les factures d'entretien, avec des dates qui se suivent.",
      en: 'See the service invoices, with no gap between their dates.',
    },
  },
  inspection: {
    name: { fr: 'le contrôle technique', en: 'the roadworthiness inspection' },
    asset: { fr: 'un contrôle technique passé', en: 'a passed inspection' },
    unknown: { fr: "Le contrôle technique n'est pas mentionné.", en: 'The roadworthiness inspection is not mentioned.' },
    claimed: {
      fr: "Le contrôle technique est annoncé, mais son procès-verbal n'a pas été montré.",
      en: 'An inspection is claimed, but its report has not been shown.',
    },
    denied: { fr: "Le contrôle technique n'est pas en règle.", en: 'The inspection is not in order.' },
    why: {
      fr: 'Son procès-verbal liste les défaillances et les kilométrages relevés.',
      en: 'Its report lists the faults and the mileages recorded.',
    },
    proof: {
      fr: 'Lire le procès-verbal du contrôle technique : moins de 6 mois, sans contre-visite.',
      en: 'Read the inspection report: under 6 months old, with no retest due.',
    },
  },
  registration: {
    name: { fr: 'la carte grise', en: 'the registration' },
    asset: { fr: 'des papiers en règle', en: 'papers in order' },
    unknown: {
      fr: 'On ne sait pas si la carte grise est au nom du vendeur.',
      en: "It is not known whether the registration is in the seller's name.",
    },
    claimed: {
      fr: 'La carte grise est dite en règle, ce qui reste à constater.',
      en: 'The registration is said to be in order, which remains to be seen.',
    },
    denied: { fr: "La carte grise n'est pas en règle.", en: 'The registration is not in order.' },
    why: { fr: 'Seul son titulaire peut vous céder le véhicule.', en: 'Only its holder can transfer the vehicle to you.' },
    proof: {
      fr: "Lire le même nom sur la carte grise et sur la pièce d'identité du vendeur.",
      en: "Read the same name on the registration and on the seller's ID.",
    },
  },
  accident_free: {
    name: { fr: "l'historique des accidents", en: 'the accident history' },
    asset: { fr: 'un passé sans accident', en: 'an accident-free history' },
    unknown: { fr: "Rien n'est dit d'un éventuel accident ou choc.", en: 'Nothing is said about any accident or impact.' },
    claimed: { fr: "L'absence d'accident repose sur la parole du vendeur.", en: "That it has had no accident rests on the seller's word." },
    denied: { fr: 'Il y a eu un accident ou une chute.', en: 'There has been an accident or a fall.' },
    why: {
      fr: 'Un choc peut fragiliser la structure sans laisser de trace visible.',
      en: 'An impact can weaken the structure and leave no visible mark.',
    },
    proof: {
      fr: 'Écarter un choc passé : historique, factures de réparation, traces.',
      en: 'Rule out a past impact: history, repair invoices, marks.',
    },
  },
  timing_belt: {
    name: { fr: 'la distribution', en: 'the timing belt' },
    asset: { fr: 'une distribution en ordre', en: 'a timing belt or chain in order' },
    unknown: { fr: 'On ne sait pas où en est la distribution.', en: 'The state of the timing belt or chain is not known.' },
    claimed: {
      fr: 'La distribution est dite en ordre, sans facture montrée.',
      en: 'The timing belt or chain is said to be in order, with no invoice shown.',
    },
    denied: { fr: 'La distribution est à faire.', en: 'The timing belt is due.' },
    why: {
      fr: "Une courroie qui casse peut détruire le moteur, et la changer est un gros poste d'entretien.",
      en: 'A snapped belt can wreck the engine, and changing it is a major service bill.',
    },
    proof: {
      fr: 'Voir la facture de la distribution, ou vérifier que ce moteur est à chaîne.',
      en: "See the timing belt's invoice, or check that this engine has a chain.",
    },
  },
  authenticity: {
    name: { fr: "l'authenticité", en: 'the authenticity' },
    asset: null,
    unknown: { fr: "Rien n'indique la provenance de cet article de marque.", en: 'Nothing shows where this branded item came from.' },
    claimed: {
      fr: "L'authenticité est affirmée par le vendeur, pas démontrée.",
      en: "Authenticity is the seller's claim, not a proven fact.",
    },
    denied: { fr: "Le vendeur ne garantit pas l'authenticité.", en: 'The seller does not vouch for its authenticity.' },
    why: {
      fr: 'Les copies se vendent aussi avec boîte, étiquettes et fausse facture.',
      en: 'Fakes also come with a box, tags and a forged receipt.',
    },
    proof: {
      fr: "Comparer étiquettes, marquages et finitions avec ceux d'un original.",
      en: 'Compare labels, markings and finish with those of an original.',
    },
  },
  measurements: {
    name: { fr: 'les mesures', en: 'the measurements' },
    asset: null,
    unknown: { fr: 'Les mesures exactes ne sont pas données.', en: 'The exact measurements are not given.' },
    claimed: { fr: 'Les mesures sont celles du vendeur.', en: "The measurements are the seller's own." },
    denied: { fr: 'Le vendeur ne donne pas les mesures.', en: 'The seller does not give the measurements.' },
    why: {
      fr: "Un particulier n'a pas à reprendre un article qui ne convient pas.",
      en: 'A private seller need not take back an item that does not fit.',
    },
    proof: {
      fr: "Comparer les mesures en centimètres avec celles qu'il vous faut.",
      en: 'Compare the measurements in centimetres with those you need.',
    },
  },
};
