import type { BuyingMethod, Category, Verdict } from '@analyser/contract/schemas/enums';
import type MaterialIcons from '@expo/vector-icons/MaterialIcons';

export type IconName = keyof typeof MaterialIcons.glyphMap;

export const CATEGORY_ICONS: Record<Category, IconName> = {
  electronics: 'devices',
  vehicles: 'directions-car',
  fashion: 'checkroom',
  appliances: 'local-laundry-service',
  other: 'category',
};

export const METHOD_ICONS: Record<BuyingMethod, IconName> = { pickup: 'handshake', delivery: 'local-shipping' };

export const VERDICT_ICONS: Record<Verdict, IconName> = { buy: 'check-circle', negotiate: 'sell', check_first: 'help', pass: 'dangerous' };
