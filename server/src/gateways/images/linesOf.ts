import type { ImageLine } from '@analyser/analysis/types/image';
import type { Line, Page, Word } from 'tesseract.js';

const PLAUSIBLE = 40;
const CONFIDENT = 70;
const CERTAIN = 85;
/** In line heights. A wider gap parts two columns, or a label from its value. */
const COLUMN_GAP = 1.1;
/** In line heights. Digits of the line's own type reach 0.7. */
const SMALL_DIGITS = 0.58;

function splitAtColumns({ words, rowAttributes }: Line): Word[][] {
  const runs: Word[][] = [];
  for (const word of words) {
    const run = runs.at(-1);
    const previous = run?.at(-1);
    const isNear = previous && word.bbox.x0 - previous.bbox.x1 < COLUMN_GAP * rowAttributes.rowHeight;
    const isTimeInBubble = /^\d[\d:.-]{2,4}$/.test(word.text) && word.bbox.y1 - word.bbox.y0 < SMALL_DIGITS * rowAttributes.rowHeight;
    if (run && isNear && !isTimeInBubble) run.push(word);
    else runs.push([word]);
  }
  return runs;
}

/** No dictionary holds a link, a serial number or a price, so Tesseract doubts them even when it reads them right. */
const UNSPELLABLE = /https?:|www\.|\b(?=\w*\d\w*\d)[A-Z\d]{10,20}\b|^\d+[.,]\d\d$|^\d[\d ,.]*(?:€|e$)|^[€£]\d/;

const spell = (words: Word[]): string => words.map(({ text }) => text).join(' ');

/** Noise hardly ever spells a whole word, so one needs less confidence than a few signs do. */
const isSure = ({ text, confidence }: Word): boolean =>
  /\p{Ll}{4}/u.test(text) ? confidence >= PLAUSIBLE : confidence >= CONFIDENT && /\p{L}{2}|[\dSML]/u.test(text);

const isMeasure = (words: Word[]): boolean =>
  /^\d[\d ,.]*(?:%|km|G[oB])$/.test(spell(words)) && words.every(({ confidence }) => confidence >= PLAUSIBLE);

const isLegible = (words: Word[]): boolean => words.some(isSure) || isMeasure(words) || UNSPELLABLE.test(spell(words));

/** In sans-serif type, "I", "l" and "|" are one stroke. */
const mendStrokes = (text: string): string =>
  text.replace(/(?<!\S)(?:[Il|][!|]|[l|1][lI])(?= [a-zé])/g, 'Il').replace(/(?<!\S)(?:\|(?= [a-z]|')|l(?='(?:m|ll|ve|d) ))/g, 'I');

/** Tesseract finds stray letters in any texture, but is hardly ever certain of a whole word or of two short ones in a row. */
const provesText = ({ words }: Line): boolean =>
  /[\p{L}\d]{4}|[\p{L}\d]{3} [\p{L}\d]{2}/u.test(words.map(({ text, confidence }) => (confidence >= CERTAIN ? text : '')).join(' '));

/** The height is that of the type, whether or not these letters rise or drop, so that lines can be compared by size. */
function toImageLine(words: Word[], height: number, scale: number): ImageLine {
  const left = Math.min(...words.map(({ bbox }) => bbox.x0));
  const right = Math.max(...words.map(({ bbox }) => bbox.x1));
  const middle = words.reduce((sum, { bbox }) => sum + (bbox.y0 + bbox.y1) / 2, 0) / words.length;
  const unscaled = (pixels: number): number => Math.round(pixels / scale);
  const text = mendStrokes(spell(words));
  return { text, left: unscaled(left), top: unscaled(middle - height / 2), width: unscaled(right - left), height: unscaled(height) };
}

const allLines = ({ blocks }: Page): Line[] => (blocks ?? []).flatMap(({ paragraphs }) => paragraphs).flatMap(({ lines }) => lines);

export const runsVertically = (page: Page): boolean =>
  allLines(page).filter(({ bbox, text }) => text.length > 8 && bbox.y1 - bbox.y0 > 3 * (bbox.x1 - bbox.x0)).length > 1;

/** The legible lines of a page that was read at `scale` times the image's size, in the image's own pixels. */
export function linesOf(page: Page, scale: number): ImageLine[] {
  const lines = allLines(page);
  if (!lines.some(provesText)) return [];
  return lines.flatMap(line =>
    splitAtColumns(line)
      .filter(isLegible)
      .map(words => toImageLine(words, line.rowAttributes.rowHeight, scale))
  );
}
