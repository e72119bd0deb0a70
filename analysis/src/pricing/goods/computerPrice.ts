import type { ComputerParts, Kind } from '../../types/goods.ts';
import { REFERENCE_YEAR } from './age.ts';

/** Model-labelled: a nearly new laptop with 8 GB and no graphics card, by processor tier. */
const PRICE_BY_TIER: Record<number, number> = { 1: 220, 3: 400, 5: 580, 7: 720, 9: 950 };
const MID_RANGE_PRICE = 580;
const YEARLY_LOSS = 0.15;
const DESKTOP_SHARE = 0.85;
const MEMORY_POWER = 0.22;
const USUAL_AGE_YEARS = 8;
/** A laptop's graphics chip is slower than the card of the same name. */
const LAPTOP_GRAPHICS_SHARE = 0.9;

/** A computer of no known model is worth its platform plus its graphics card. */
export function computerPrice({ typeId }: Kind, { processor, graphics, memoryGb }: ComputerParts): number {
  const isLaptop = typeId === 'laptop';
  const built = processor?.year ?? graphics?.released ?? REFERENCE_YEAR - USUAL_AGE_YEARS;
  const platform = (PRICE_BY_TIER[processor?.tier ?? 0] ?? MID_RANGE_PRICE) * Math.exp(-YEARLY_LOSS * Math.max(0, REFERENCE_YEAR - built));
  const memory = ((memoryGb ?? (graphics ? 16 : 8)) / 8) ** MEMORY_POWER;
  return platform * memory * (isLaptop ? 1 : DESKTOP_SHARE) + (graphics?.usedPrice ?? 0) * (isLaptop ? LAPTOP_GRAPHICS_SHARE : 1);
}
