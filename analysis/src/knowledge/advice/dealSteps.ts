import type { Bilingual } from '../../types/wording.ts';

/** Checklist lines about the deal, whatever the product. */
export const DEAL_STEPS = {
  publicPlace: { fr: 'Donnez rendez-vous dans un lieu public et fréquenté, en journée.', en: 'Meet in a busy public place, in daylight.' },
  publicPlaceBulky: {
    fr: "Retrouvez le vendeur dans un lieu public si l'article se transporte ; sinon, allez à son adresse accompagné, en journée.",
    en: 'Meet in a public place if the item can be moved; otherwise go to the address with someone, in daylight.',
  },
  publicPlaceInstalled: {
    fr: "Retrouvez d'abord le vendeur dans un lieu public, puis allez accompagné voir l'appareil branché à son adresse.",
    en: 'Meet in a public place first, then go with someone to see the appliance plugged in at the address.',
  },
  publicPlaceVehicle: {
    fr: "Donnez rendez-vous de jour dans un lieu public, puis voyez le véhicule, accompagné, à l'adresse de la carte grise.",
    en: 'Meet in a public place in daylight, then see the vehicle, with someone, at the address on its registration.',
  },
  inspect: {
    fr: "Inspectez et testez l'article avant de payer, en le comparant aux photos de l'annonce.",
    en: 'Inspect and test the item before paying, against the photos in the ad.',
  },
  inspectVehicle: {
    fr: "Inspectez et testez le véhicule avant de payer, en le comparant à l'annonce.",
    en: 'Inspect and test the vehicle before paying, against the ad.',
  },
  trackedShipping: {
    fr: 'Choisissez un envoi suivi et gardez le numéro de suivi.',
    en: 'Choose tracked shipping and keep the tracking number.',
  },
  insuredShipping: {
    fr: 'Exigez un envoi suivi, assuré pour sa valeur et remis contre signature ou code.',
    en: 'Insist on tracked shipping, insured for its value and handed over against a signature or a code.',
  },
  trackedFreight: {
    fr: 'Exigez un envoi suivi par un transporteur que vous avez choisi, et notez tout dégât sur le bon de livraison.',
    en: 'Insist on tracked shipping by a carrier that you chose, and note any damage on the delivery slip.',
  },
  stayOnPlatform: {
    fr: 'Ne payez jamais hors de la plateforme par virement, Wero, PayPal entre proches ou lien reçu.',
    en: 'Never pay outside the platform by bank transfer, Wero, PayPal friends and family or a link sent to you.',
  },
  filmOpening: {
    fr: "Filmez l'ouverture du colis sans coupure, étiquette visible.",
    en: 'Film the parcel being opened in one take, with its label in view.',
  },
  reportAd: {
    fr: "N'envoyez ni argent, ni code, ni document ; gardez des captures et signalez l'annonce au site.",
    en: 'Send no money, code or document; keep screenshots and report the ad to the site.',
  },
  alreadyPaid: {
    fr: 'Si vous avez déjà payé, appelez votre banque tout de suite, puis portez plainte (THESEE sur service-public.fr).',
    en: 'If you have already paid, call your bank now, then file a complaint (THESEE on service-public.fr).',
  },
} satisfies Record<string, Bilingual>;
