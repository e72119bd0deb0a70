import type { Category } from '@analyser/contract/schemas/enums';
import type { ProductType } from '../types/productType.ts';
import { GENERAL_TYPES, SPECIFIC_TYPES } from './registry.ts';

export const PRODUCT_TYPES: readonly ProductType[] = [...SPECIFIC_TYPES, ...Object.values(GENERAL_TYPES)];

/** An unknown product, or one that the buyer moved to another category, gets that category's general checks. */
export function productTypeFor(category: Category, typeId: string | null): ProductType {
  return SPECIFIC_TYPES.find(type => type.id === typeId && type.category === category) ?? GENERAL_TYPES[category];
}
