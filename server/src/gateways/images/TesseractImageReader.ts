import type { ImageLine, ImageText } from '@analyser/analysis/types/image';
import { storableText } from '@analyser/contract/schemas/scalars';
import sharp from 'sharp';
import Tesseract, { type PSM } from 'tesseract.js';
import type { ImageReader } from './ImageReader.ts';
import { inkOf, type Size } from './inkOf.ts';
import { linesOf } from './linesOf.ts';
import { OcrThreads } from './OcrThreads.ts';
import { QrThread } from './QrThread.ts';

interface Threads {
  ocr: OcrThreads;
  qr: QrThread;
}

const IDLE_MS = 20_000;
/** Under this width of a character, as in a desktop screenshot, words are lost unless the image is enlarged. */
const SMALL_PRINT_PX = 7.5;
const SMALLEST_SIDE_PX = 16;
const FEW_LINES = 3;

const countCharacters = (lines: ImageLine[]): number => lines.reduce((sum, { text }) => sum + text.length, 0);

const characterWidth = (lines: ImageLine[]): number => lines.reduce((sum, { width }) => sum + width, 0) / countCharacters(lines);

async function readLines(ocr: OcrThreads, jpeg: Buffer, { width, height }: Size): Promise<ImageLine[]> {
  const readAt = async (scale: number, layout: PSM): Promise<ImageLine[]> => {
    const ink = await inkOf(jpeg, { width: Math.ceil(width * scale), height: Math.ceil(height * scale) });
    return linesOf(await ocr.recognise(ink, layout), scale);
  };
  if (Math.min(width, height) < SMALLEST_SIDE_PX) return [];
  const first = await readAt(1, Tesseract.PSM.AUTO);
  if (first.length > FEW_LINES && characterWidth(first) >= SMALL_PRINT_PX) return first;
  // A close-up of a dial or a tag has a few large words and no page layout.
  const second = await (first.length > FEW_LINES ? readAt(2, Tesseract.PSM.AUTO) : readAt(0.5, Tesseract.PSM.SPARSE_TEXT));
  return countCharacters(second) > countCharacters(first) ? second : first;
}

/** Reads images off the event loop. Its threads start with the first image and stop when none has come for a while. */
export class TesseractImageReader implements ImageReader {
  private readonly reads = new Set<Promise<ImageText>>();
  private threads: Threads | undefined;
  private idleTimer: NodeJS.Timeout | undefined;

  async read(jpeg: Buffer): Promise<ImageText> {
    clearTimeout(this.idleTimer);
    const reading = this.recognise(jpeg);
    this.reads.add(reading);
    try {
      return await reading;
    } catch (error) {
      // A thread may have died; the next image gets new ones.
      await this.close();
      throw error;
    } finally {
      this.reads.delete(reading);
      if (this.reads.size === 0 && this.threads) this.idleTimer = setTimeout(() => void this.close(), IDLE_MS).unref();
    }
  }

  async close(): Promise<void> {
    const { threads } = this;
    this.threads = undefined;
    clearTimeout(this.idleTimer);
    await Promise.allSettled(this.reads);
    await Promise.allSettled([threads?.ocr.close(), threads?.qr.close()]);
  }

  private async recognise(jpeg: Buffer): Promise<ImageText> {
    const { ocr, qr } = (this.threads ??= { ocr: new OcrThreads(), qr: new QrThread() });
    const { width, height } = await sharp(jpeg).metadata();
    const [lines, codes] = await Promise.all([readLines(ocr, jpeg, { width, height }), qr.read(jpeg)]);
    return { width, height, lines, codes: codes.map(storableText) };
  }
}
