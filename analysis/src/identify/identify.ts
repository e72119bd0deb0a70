import type { Category } from '@analyser/contract/schemas/enums';
import type { AdFields } from '../types/ad.ts';
import type { Identity } from '../types/identity.ts';
import { identifyGoods } from './goods/identifyGoods.ts';
import { identifyVehicle } from './vehicles/identifyVehicle.ts';

/** What the ad sells. A category chosen by the buyer overrules whatever was recognised in another. */
export function identify(ad: AdFields, chosenCategory: Category | null): Identity {
  const canBeVehicle = chosenCategory === null || chosenCategory === 'vehicles';
  const identity = (canBeVehicle ? identifyVehicle(ad) : null) ?? identifyGoods(ad);
  if (chosenCategory === null || chosenCategory === identity.category) return identity;
  return { category: chosenCategory, typeId: null, label: null, year: null, oftenFaked: identity.oftenFaked };
}
