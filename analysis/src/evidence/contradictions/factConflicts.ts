import type { Signal, SignalVariant, Topic } from '../../types/evidence.ts';
import type { Fact, FactName } from '../../types/passage.ts';
import { rankOf } from '../chronology.ts';
import { monthsBetween } from '../facts/dates.ts';
import { contradiction } from './contradiction.ts';

interface Comparison {
  variant: SignalVariant<'contradiction'>;
  topic?: Topic;
  conflicts: (earlier: Fact['value'], later: Fact['value']) => boolean;
}

/** Sellers round the mileage and go on driving. */
const MILEAGE_MARGIN = { share: 0.05, km: 1500 };
const BATTERY_MARGIN_POINTS = 3;
const PURCHASE_MARGIN_MONTHS = 11;
/** How many of the first statements of a fact a later one is held against. */
const STATEMENTS_COMPARED = 8;

const differ: Comparison['conflicts'] = (earlier, later) => earlier !== later;

/** A VIN has no check digit in Europe, so a sign that was misread in a photo goes unnoticed. */
const differBeyondMisreading: Comparison['conflicts'] = (earlier, later) =>
  [...String(earlier)].filter((sign, at) => sign !== String(later)[at]).length > 2;

/** "M / 38 / 10" agrees with "M" and with "38". A letter and a number cannot be compared. */
function sizesDiffer(earlier: Fact['value'], later: Fact['value']): boolean {
  const scale = /\d/.test(String(later)) ? /[2-5]\d/g : /\b(?:X*[SL]|M)\b/g;
  const [stated, corrected] = [earlier, later].map((size): string[] => String(size).match(scale) ?? []);
  return Boolean(stated?.length) && !corrected?.some(size => stated?.includes(size));
}

const COMPARISONS: Partial<Record<FactName, Comparison>> = {
  mileage_km: {
    variant: 'mileage',
    conflicts: (earlier, later) => +later - +earlier > Math.max(Math.min(MILEAGE_MARGIN.km, +earlier / 2), +earlier * MILEAGE_MARGIN.share),
  },
  storage_gb: { variant: 'storage', conflicts: (earlier, later) => Math.abs(Math.log2(+earlier / +later)) > 0.5 },
  ram_gb: { variant: 'storage', conflicts: differ },
  size: { variant: 'size', conflicts: sizesDiffer },
  year: { variant: 'year', conflicts: differ },
  purchase_date: {
    variant: 'year',
    conflicts: (earlier, later) => Math.abs(monthsBetween(String(earlier), String(later))) > PURCHASE_MARGIN_MONTHS,
  },
  battery_percent: {
    variant: 'battery',
    topic: 'battery_health',
    conflicts: (earlier, later) => +earlier - +later > BATTERY_MARGIN_POINTS,
  },
  battery_cycles: { variant: 'battery', topic: 'battery_health', conflicts: (earlier, later) => +later > +earlier * 1.3 + 20 },
  owners: { variant: 'owners', conflicts: (earlier, later) => later > earlier },
  imei: { variant: 'serial', topic: 'serial_number', conflicts: differ },
  vin: { variant: 'serial', topic: 'serial_number', conflicts: differBeyondMisreading },
};

/** A later figure conflicts when it agrees with none of the first source's: an ad may name two drives, a phone has two IMEIs. */
export function factConflicts(facts: Fact[]): Signal[] {
  return Object.entries(COMPARISONS).flatMap(([name, { variant, topic, conflicts }]) => {
    const stated = facts.filter(fact => fact.name === name);
    const [first] = stated;
    if (!first) return [];
    const isOriginal = (fact: Fact): boolean => rankOf(fact) === rankOf(first) && fact.shown === first.shown;
    const originals = stated.filter(isOriginal).slice(0, STATEMENTS_COMPARED);
    const later = stated.find(fact => !isOriginal(fact) && originals.every(({ value }) => conflicts(value, fact.value)));
    return later ? contradiction(variant, first, later, topic) : [];
  });
}
