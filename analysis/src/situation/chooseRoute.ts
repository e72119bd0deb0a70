import { LEBONCOIN_CEILING_EUROS, ROUTES } from '../knowledge/advice/routes.ts';
import type { Route, Situation } from '../types/situation.ts';

type Deal = Pick<Situation, 'ad' | 'marketplace' | 'buyingMethod' | 'stakeEuros' | 'product'>;

function pickupRoute({ marketplace, product }: Deal): Route {
  if (product.handling === 'vehicle') return ROUTES.vehiclePickup;
  return marketplace === 'leboncoin' ? ROUTES.leboncoinPickup : ROUTES.plainPickup;
}

function deliveryRoute({ ad, marketplace, stakeEuros, product }: Deal): Route {
  if (product.handling === 'vehicle') return ROUTES.vehicleDelivery;
  if (marketplace === 'facebook') return ROUTES.facebookDelivery;
  if (marketplace === 'vinted') return ROUTES.vintedDelivery;
  if (marketplace === null) return ROUTES.unsureDelivery;
  if (stakeEuros >= LEBONCOIN_CEILING_EUROS) return ROUTES.aboveCeilingDelivery;
  return (ad.shippable ?? product.handling === 'parcel') ? ROUTES.leboncoinDelivery : ROUTES.unsureDelivery;
}

export const chooseRoute = (deal: Deal): Route => (deal.buyingMethod === 'pickup' ? pickupRoute(deal) : deliveryRoute(deal));
