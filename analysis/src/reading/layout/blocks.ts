import type { ImageLine, ImageText } from '../../types/image.ts';

export const rightOf = (line: ImageLine): number => line.left + line.width;

export const bottomOf = (line: ImageLine): number => line.top + line.height;

const middleOf = (line: ImageLine): number => line.top + line.height / 2;

export const textOf = (lines: ImageLine[]): string => lines.map(({ text }) => text).join(' ');

/** Lines side by side, such as a label and its value: top to bottom, then left to right. */
export function rowsOf(lines: ImageLine[]): ImageLine[][] {
  const rows: ImageLine[][] = [];
  for (const line of lines.toSorted((a, b) => middleOf(a) - middleOf(b))) {
    const row = rows.at(-1);
    const first = row?.[0];
    if (first && middleOf(line) - middleOf(first) < 0.6 * Math.min(line.height, first.height)) row.push(line);
    else rows.push([line]);
  }
  return rows.map(row => row.toSorted((a, b) => a.left - b.left));
}

/** In a grid, the cell under a label. */
export const cellUnder = (label: ImageLine, lines: ImageLine[]): ImageLine | undefined =>
  lines.find(
    line =>
      middleOf(line) > bottomOf(label) &&
      line.top < bottomOf(label) + 2.5 * label.height &&
      line.left < rightOf(label) &&
      rightOf(line) > label.left
  );

/** The next line of the same paragraph: aligned on the left and no further down than line spacing explains. */
export function sitsUnder(line: ImageLine, above: ImageLine): boolean {
  const size = Math.max(line.height, above.height);
  const step = middleOf(line) - middleOf(above);
  return Math.abs(line.left - above.left) < size && step > 0.5 * size && step < 1.85 * size;
}

const STATUS_BAR_SHARE = 0.06;

/** A whole phone screen, as against a crop or a photo. */
export const hasStatusBar = ({ lines, width, height }: ImageText): boolean =>
  height > 1.6 * width && lines.some(line => bottomOf(line) < STATUS_BAR_SHARE * height && /\b\d{1,2}:\d{2}\b/.test(line.text));

/** Without the phone's clock and charge level, which would read as facts. */
export const contentLines = (image: ImageText): ImageLine[] =>
  hasStatusBar(image) ? image.lines.filter(line => bottomOf(line) >= STATUS_BAR_SHARE * image.height) : image.lines;
