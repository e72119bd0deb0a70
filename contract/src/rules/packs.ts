export const SIGNUP_CREDITS = 3;

export interface Pack {
  /** The product's id in both app stores. */
  productId: string;
  size: number;
  amountCents: number;
  currency: string;
}

export const PACKS: readonly Pack[] = [
  { productId: 'credits_10', size: 10, amountCents: 299, currency: 'EUR' },
  { productId: 'credits_30', size: 30, amountCents: 699, currency: 'EUR' },
];

export function findPack(productId: string): Pack | undefined {
  return PACKS.find(pack => pack.productId === productId);
}
