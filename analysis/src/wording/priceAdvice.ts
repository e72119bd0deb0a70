import type { PriceAdvice } from '@analyser/contract/schemas/report';
import { VINTED_FEE } from '../knowledge/advice/routes.ts';
import type { Decision, Offer, Situation } from '../types/situation.ts';
import type { Bilingual } from '../types/wording.ts';
import { priceBasis } from './priceBasis.ts';
import type { Voice } from './voice.ts';

const OFFER_GROUNDS: Record<Offer['ground'], Bilingual> = {
  range_top: {
    fr: 'Cette offre ramène le prix dans la fourchette estimée.',
    en: 'This offer brings the price back within the estimated range.',
  },
  rough_range: {
    fr: 'Une baisse mesurée, car le prix dépasse une estimation qui reste approximative.',
    en: 'A measured cut, since the price exceeds an estimate that is only rough.',
  },
  range_middle: {
    fr: 'Une petite remise rapproche le prix du milieu de la fourchette.',
    en: 'A small discount brings the price towards the middle of the range.',
  },
  repair_cost: {
    fr: 'Cette offre tient compte du coût de réparation cité par le vendeur.',
    en: 'This offer allows for the repair cost that the seller gave.',
  },
  defect: {
    fr: 'Cette offre tient compte de la fourchette et du défaut signalé.',
    en: 'This offer allows for the range and the reported defect.',
  },
  budget: {
    fr: 'Cette offre tient dans votre budget et reste crédible face à la fourchette.',
    en: 'This offer fits your budget and stays credible against the range.',
  },
  already_fair: {
    fr: 'Le prix est déjà sous le milieu de la fourchette : il y a peu à gagner.',
    en: 'The price is already below the middle of the range: there is little to gain.',
  },
  agreed: { fr: "C'est le prix convenu dans vos échanges.", en: 'This is the price agreed in your conversation.' },
  firm_price: {
    fr: 'Le vendeur annonce un prix ferme, qui reste dans la fourchette.',
    en: 'The seller says the price is firm, and it is within the range.',
  },
};

function totalCost({ ad, askedCents, stakeEuros, marketplace, buyingMethod, route, product }: Situation, voice: Voice): Bilingual | null {
  if (!askedCents) return null;
  if (product.handling === 'vehicle')
    return { fr: "Ajoutez la carte grise et l'assurance.", en: 'Add the registration fee and insurance.' };
  if (buyingMethod === 'pickup') return null;
  if (ad.totalWithFeesCents && askedCents === ad.askedPriceCents) {
    const total = voice.money(ad.totalWithFeesCents, ad.currency);
    return { fr: `${total} avec la protection acheteurs, hors frais de port.`, en: `${total} with buyer protection, before postage.` };
  }
  if (marketplace === 'vinted' && ad.currency === 'EUR' && stakeEuros < VINTED_FEE.belowEuros) {
    const total = voice.money(askedCents + VINTED_FEE.fixedCents + Math.round(askedCents * VINTED_FEE.rate));
    return {
      fr: `Environ ${total} avec la protection acheteurs, hors frais de port.`,
      en: `About ${total} with buyer protection, before postage.`,
    };
  }
  return route.cover === 'covered'
    ? {
        fr: "Le port et les frais du site s'ajoutent ; le total s'affiche avant de payer.",
        en: "Postage and the site's fee come on top; the checkout shows the total.",
      }
    : { fr: "Les frais de livraison s'ajoutent : faites-les préciser.", en: 'Delivery costs come on top: have them spelled out.' };
}

export function priceAdvice(situation: Situation, { offer, verdict }: Decision, voice: Voice): PriceAdvice {
  const { ad, askedCents, estimate } = situation;
  const total = verdict === 'pass' ? null : totalCost(situation, voice);
  return {
    askedCents,
    currency: ad.currency,
    lowCents: estimate?.lowCents ?? null,
    highCents: estimate?.highCents ?? null,
    offerCents: offer?.cents ?? null,
    offerReason: offer && voice.say(OFFER_GROUNDS[offer.ground]),
    confidence: estimate?.confidence ?? null,
    basis: priceBasis(situation, voice),
    total: total && voice.say(total),
  };
}
