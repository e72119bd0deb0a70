import type { Curve, Sector } from '../../types/goods.ts';

/** The month that every catalogue price is for. */
export const REFERENCE_DATE = '2027-01';

/** Model-labelled. */
const PHONE: Curve = { id: 'phone', rate: 0.26, floor: 0.04, usualAgeYears: 4, conditionWeight: 1 };
const COMPUTING: Curve = { id: 'computing', rate: 0.2, floor: 0.05, usualAgeYears: 6, conditionWeight: 1.1 };
const GEAR: Curve = { id: 'gear', rate: 0.15, floor: 0.2, usualAgeYears: 5, conditionWeight: 1.2 };
const APPLIANCE: Curve = { id: 'appliance', rate: 0.16, floor: 0.12, usualAgeYears: 4.5, conditionWeight: 2 };
const EQUIPMENT: Curve = { id: 'equipment', rate: 0.15, floor: 0.25, usualAgeYears: 5, conditionWeight: 1.7 };
const APPAREL: Curve = { id: 'apparel', rate: 0, floor: 1, usualAgeYears: 3, conditionWeight: 2.4 };
const LASTING: Curve = { id: 'lasting', rate: 0, floor: 1, usualAgeYears: 10, conditionWeight: 1.4 };

const ALL: Sector[] = [
  { id: 'phone', category: 'electronics', curve: PHONE, usualKindId: 'smartphone', looselyNamed: true },
  { id: 'tablet', category: 'electronics', curve: COMPUTING, looselyNamed: true },
  { id: 'computer', category: 'electronics', curve: COMPUTING, usualKindId: 'laptop', looselyNamed: true },
  { id: 'component', category: 'electronics', curve: COMPUTING },
  { id: 'peripheral', category: 'electronics', curve: GEAR },
  { id: 'maker', category: 'electronics', curve: COMPUTING, usualKindId: '3d-printer' },
  { id: 'tv', category: 'electronics', curve: COMPUTING },
  { id: 'gaming', category: 'electronics', curve: GEAR, looselyNamed: true },
  { id: 'vr', category: 'electronics', curve: COMPUTING },
  { id: 'photo', category: 'electronics', curve: GEAR, usualKindId: 'camera', looselyNamed: true },
  { id: 'audio', category: 'electronics', curve: GEAR, looselyNamed: true },
  { id: 'wearable', category: 'electronics', curve: PHONE, usualKindId: 'smartwatch', looselyNamed: true },
  { id: 'gadget', category: 'electronics', curve: GEAR },
  { id: 'white', category: 'appliances', curve: APPLIANCE },
  { id: 'kitchen', category: 'appliances', curve: APPLIANCE, looselyNamed: true },
  { id: 'care', category: 'appliances', curve: APPLIANCE, looselyNamed: true },
  { id: 'clothing', category: 'fashion', curve: APPAREL, usualKindId: 'clothes' },
  { id: 'shoes', category: 'fashion', curve: APPAREL, usualKindId: 'shoes', looselyNamed: true, clothingBrandPower: 0.85 },
  { id: 'bag', category: 'fashion', curve: APPAREL, clothingBrandPower: 1.3 },
  { id: 'accessory', category: 'fashion', curve: APPAREL, clothingBrandPower: 1 },
  { id: 'watch', category: 'fashion', curve: LASTING, usualKindId: 'watch', clothingBrandPower: 0.85 },
  { id: 'jewellery', category: 'fashion', curve: LASTING, usualKindId: 'jewellery', clothingBrandPower: 1 },
  { id: 'cycle', category: 'other', curve: EQUIPMENT, usualKindId: 'road-bike', looselyNamed: true },
  { id: 'ride', category: 'other', curve: APPLIANCE, usualKindId: 'electric-scooter' },
  { id: 'baby', category: 'other', curve: EQUIPMENT },
  { id: 'furniture', category: 'other', curve: EQUIPMENT },
  { id: 'home', category: 'other', curve: LASTING },
  { id: 'tool', category: 'other', curve: EQUIPMENT, looselyNamed: true },
  { id: 'garden', category: 'other', curve: EQUIPMENT },
  { id: 'sport', category: 'other', curve: EQUIPMENT },
  { id: 'motor', category: 'other', curve: EQUIPMENT },
  { id: 'music', category: 'other', curve: LASTING, looselyNamed: true },
  { id: 'toy', category: 'other', curve: LASTING, usualKindId: 'toy', looselyNamed: true },
  { id: 'media', category: 'other', curve: LASTING, usualKindId: 'book' },
  { id: 'misc', category: 'other', curve: LASTING },
];

export const SECTORS = new Map(ALL.map(sector => [sector.id, sector]));
