import type { ImageLine } from '@analyser/analysis/types/image';
import type { Line, Page, Word } from 'tesseract.js';

const CONFIDENT = 70;
const CERTAIN = 85;
/** In line heights. A wider gap parts two columns, or a label from its value. */
const COLUMN_GAP = 1.5;

function splitAtColumns({ words, rowAttributes }: Line): Word[][] {
  const runs: Word[][] = [];
  for (const word of words) {
    const run = runs.at(-1);
    const previous = run?.at(-1);
    if (run && previous && word.bbox.x0 - previous.bbox.x1 < COLUMN_GAP * rowAttributes.rowHeight) run.push(word);
    else runs.push([word]);
  }
  return runs;
}

const isLegible = ({ text, confidence }: Word): boolean => confidence >= CONFIDENT && /\p{L}{2}|[\dSML]/u.test(text);

/** Tesseract finds stray letters in any texture, but is hardly ever certain of a whole word or of two short ones in a row. */
const provesText = ({ words }: Line): boolean =>
  /[\p{L}\d]{4}|[\p{L}\d]{3} [\p{L}\d]{2}/u.test(words.map(({ text, confidence }) => (confidence >= CERTAIN ? text : '')).join(' '));

/** The height is that of the type, whether or not these letters rise or drop, so that lines can be compared by size. */
function toImageLine(words: Word[], height: number, scale: number): ImageLine {
  const left = Math.min(...words.map(({ bbox }) => bbox.x0));
  const right = Math.max(...words.map(({ bbox }) => bbox.x1));
  const middle = words.reduce((sum, { bbox }) => sum + (bbox.y0 + bbox.y1) / 2, 0) / words.length;
  const unscaled = (pixels: number): number => Math.round(pixels / scale);
  const text = words.map(word => word.text).join(' ');
  return { text, left: unscaled(left), top: unscaled(middle - height / 2), width: unscaled(right - left), height: unscaled(height) };
}

/** The legible lines of a page that was read at `scale` times the image's size, in the image's own pixels. */
export function linesOf({ blocks }: Page, scale: number): ImageLine[] {
  const lines = (blocks ?? []).flatMap(({ paragraphs }) => paragraphs).flatMap(paragraph => paragraph.lines);
  if (!lines.some(provesText)) return [];
  return lines.flatMap(line =>
    splitAtColumns(line)
      .filter(words => words.some(isLegible))
      .map(words => toImageLine(words, line.rowAttributes.rowHeight, scale))
  );
}
