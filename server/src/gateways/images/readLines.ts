import type { ImageLine, ImageText } from '@analyser/analysis/types/image';
import sharp from 'sharp';
import Tesseract from 'tesseract.js';
import { inkOf } from './inkOf.ts';
import { linesOf, runsVertically } from './linesOf.ts';
import type { OcrThreads } from './OcrThreads.ts';

type PageText = Omit<ImageText, 'codes'>;

/** Under this width of a character, as in a desktop screenshot, words are lost unless the image is enlarged. */
const SMALL_PRINT_PX = 9;
/** Small digits are misread, so an enlarged reading is preferred even when it is a little shorter. */
const ENLARGED_WINS_FROM = 0.8;
const SMALLEST_SIDE_PX = 16;
const FEW_LINES = 3;
/** Automatic page layout drops a lone value, such as a price at the end of its row. */
const { SPARSE_TEXT, AUTO } = Tesseract.PSM;

const countCharacters = (lines: ImageLine[]): number => lines.reduce((sum, { text }) => sum + text.length, 0);

const characterWidth = (lines: ImageLine[]): number => lines.reduce((sum, { width }) => sum + width, 0) / countCharacters(lines);

async function readUpright(ocr: OcrThreads, jpeg: Buffer): Promise<PageText> {
  const { width, height } = await sharp(jpeg).metadata();
  let lines: ImageLine[] = [];
  const attempt = async (scale: number, options?: { lettersOnly: boolean }): Promise<void> => {
    const ink = await inkOf(jpeg, { width: Math.ceil(width * scale), height: Math.ceil(height * scale) }, options);
    const found = linesOf(await ocr.recognise(ink, SPARSE_TEXT), scale);
    if (countCharacters(found) > countCharacters(lines) * (scale > 1 ? ENLARGED_WINS_FROM : 1)) lines = found;
  };

  await attempt(1);
  // A pattern around a paper hides its lines from Tesseract.
  if (lines.length <= FEW_LINES) await attempt(1, { lettersOnly: true });
  if (lines.length && characterWidth(lines) < SMALL_PRINT_PX) await attempt(2);
  // A close-up of a dial or a tag has a few large words.
  else if (lines.length <= FEW_LINES) await attempt(0.5, { lettersOnly: true });
  return { width, height, lines };
}

/** The lines of an image, as if it were upright: a phone held flat over a paper cannot tell which way is up. */
export async function readLines(ocr: OcrThreads, jpeg: Buffer): Promise<PageText> {
  const { width, height } = await sharp(jpeg).metadata();
  if (Math.min(width, height) < SMALLEST_SIDE_PX) return { width, height, lines: [] };
  const upright = await readUpright(ocr, jpeg);
  const hasWords = ({ lines }: PageText): boolean => lines.some(({ text }) => /\p{L}{5}/u.test(text));
  if (hasWords(upright) || !runsVertically(await ocr.recognise(await inkOf(jpeg, { width, height }), AUTO))) return upright;
  for (const angle of [270, 90]) {
    const turned = await readUpright(ocr, await sharp(jpeg).rotate(angle).png({ compressionLevel: 1 }).toBuffer());
    if (hasWords(turned)) return turned;
  }
  return upright;
}
