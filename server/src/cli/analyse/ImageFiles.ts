import { readFile } from 'node:fs/promises';
import { cleanImage } from '../../gateways/images/cleanImage.ts';
import { TesseractImageReader } from '../../gateways/images/TesseractImageReader.ts';
import type { OpenedImage } from './CaseRunner.ts';

/** Cleans and reads image files as the server does uploads. */
export class ImageFiles {
  private readonly reader = new TesseractImageReader();

  async open(path: string): Promise<OpenedImage> {
    const { jpeg } = await cleanImage(await readFile(path));
    return { jpeg, text: await this.reader.read(jpeg) };
  }

  close(): Promise<void> {
    return this.reader.close();
  }
}
