import type { ImageText } from '@analyser/analysis/types/image';

export interface ImageReader {
  /** The text and QR codes of an image that `cleanImage` made. */
  read(jpeg: Buffer): Promise<ImageText>;
  /** Waits for the reads under way, then frees what they used. */
  close(): Promise<void>;
}
