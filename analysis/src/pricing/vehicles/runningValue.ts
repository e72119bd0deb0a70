import { RUNNING_VALUE } from '../../knowledge/catalogue/vehicles/carPriors.ts';
import { marketLevelsAt } from './marketLevels.ts';
import type { Profile } from './profile.ts';

/** The part of a car's price, in euros, that it owes to still running and not to what it cost new. */
export function runningValue({ vehicle, today, ageYears, mileageKm }: Profile): number {
  const { byKind, byMake, byFuel, fourWheelDrive, wornOut, undescribed } = RUNNING_VALUE;
  const usual = marketLevelsAt(today).reduce((sum, level) => sum + level.share * level.runningValue, 0);
  const factors = [
    byKind[vehicle.kind] ?? 1,
    byMake.find(({ makes }) => makes.includes(vehicle.make?.name ?? ''))?.factor ?? 1,
    byFuel[vehicle.fuel ?? 'petrol'] ?? 1,
    ['city', 'suv'].includes(vehicle.kind) && vehicle.trims.includes('fourWheelDrive') ? fourWheelDrive : 1,
    vehicle.undescribed ? undescribed : 1,
  ];
  const loss =
    (wornOut.lossPer10000Km * Math.max(0, mileageKm - wornOut.fromKm)) / 10_000 +
    wornOut.lossPerYear * Math.max(0, ageYears - wornOut.fromYears);
  return factors.reduce((value, factor) => value * factor, usual) * Math.exp(-Math.min(loss, wornOut.largestLoss));
}
