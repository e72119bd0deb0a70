import type { ImageText } from '@analyser/analysis/types/image';
import { storableText } from '@analyser/contract/schemas/scalars';
import type { ImageReader } from './ImageReader.ts';
import { OcrThreads } from './OcrThreads.ts';
import { QrThread } from './QrThread.ts';
import { readLines } from './readLines.ts';

interface Threads {
  ocr: OcrThreads;
  qr: QrThread;
}

/** Starting the threads again costs seconds, and keeping them some 150 MB. */
const IDLE_MS = 60_000;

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
    const [text, codes] = await Promise.all([readLines(ocr, jpeg), qr.read(jpeg)]);
    return { ...text, codes: codes.map(storableText) };
  }
}
