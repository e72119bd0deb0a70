import type { VehicleMake } from '../../types/vehicle.ts';

const BADGES: Record<string, { pattern: RegExp; hpPerUnit: number }> = {
  BMW: { pattern: /(?:\b[1-8]|drive ?)([1-5]\d) ?(?:x?[dei]|c[di])a?\b/, hpPerUnit: 8.2 },
  'Mercedes-Benz': { pattern: /\b(?:[abcesv]|cl[aks]|gl[abcek]|ml|slk) ?([1-5]\d0)(?! ?\d{3})/, hpPerUnit: 0.75 },
};
const LITRES = /(?<![\d.,])([1-6])[.,l](\d)(?!\d)/;
/** Since then, turbochargers have cut the link between an engine's size and its power. */
const DOWNSIZING_YEAR = 2013;

export function impliedPower(title: string, make: VehicleMake | null, registered: number | null): number | null {
  const badge = BADGES[make?.name ?? ''];
  const units = badge?.pattern.exec(title)?.[1];
  if (badge && units) return Math.round(Number(units) * badge.hpPerUnit);
  const size = LITRES.exec(title);
  if (!size || registered === null || registered >= DOWNSIZING_YEAR) return null;
  // About 65 hp from 1.2 litres and 130 hp from 2 litres.
  return Math.round(51 * Number(`${size[1]}.${size[2]}`) ** 1.35);
}
