import type { Kind, SizeUnit } from '../../types/goods.ts';

interface Measure {
  pattern: RegExp;
  /** Converts the number read to the size's unit. */
  scale?: number;
  /** The number stands without its unit, as only a title writes it. */
  bare?: boolean;
}

const CM_PER_INCH = 2.54;

/** Values outside `range` measure something else, such as a phone's memory or a sofa's depth. */
const SIZES: Record<SizeUnit, { measures: Measure[]; range: [number, number] }> = {
  gb: {
    measures: [
      { pattern: /\b(\d) to\b/g, scale: 1000 },
      { pattern: /\b(\d+) go?\b(?! (?:de )?ram)/g },
      { pattern: /\b(64|128|256|512)\b/g, bare: true },
    ],
    range: [16, 8000],
  },
  in: {
    measures: [
      { pattern: /\b(\d\d)(?:\.\d)? (?:pouces|p)\b/g },
      { pattern: /\b(\d{2,3}) cm\b/g, scale: 1 / CM_PER_INCH },
      { pattern: /\b(19|22|24|27|32|34|40|42|43|48|49|50|55|65|75|77|85)\b(?! hz)/g, bare: true },
    ],
    range: [17, 100],
  },
  kg: { measures: [{ pattern: /\b(\d\d?(?:\.\d)?) (?:kg|kilos?)\b/g }], range: [3, 20] },
  l: { measures: [{ pattern: /\b(\d{2,3}) (?:l|litres?)\b/g }], range: [20, 800] },
  cm: {
    measures: [{ pattern: /\b(\d{2,3}) (?:x|par) (?:190|200)\b/g }, { pattern: /\b(90|120|140|160|180)\b/g, bare: true }],
    range: [60, 200],
  },
  seat: { measures: [{ pattern: /\b(\d) (?:places?|pl|seater|seats?)\b/g }], range: [1, 9] },
};

/** The size that prices this kind, from words joined by spaces. */
export function readSize({ usualSize }: Kind, text: string, written: 'with unit' | 'anyhow' = 'anyhow'): number | null {
  if (!usualSize) return null;
  const { measures, range } = SIZES[usualSize.unit];
  for (const { pattern, scale = 1 } of measures.filter(({ bare }) => !bare || written === 'anyhow')) {
    const sizes = [...text.matchAll(pattern)].map(match => Number(match[1]) * scale).filter(size => size >= range[0] && size <= range[1]);
    if (sizes.length > 0) return Math.round(Math.max(...sizes));
  }
  return null;
}
