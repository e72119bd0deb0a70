import sharp, { type Sharp } from 'sharp';

export interface Size {
  width: number;
  height: number;
}

export const greyPixels = (image: Sharp): Promise<Buffer> => image.greyscale().raw().toBuffer();

export const fromPixels = (pixels: Uint8Array, size: Size): Sharp => sharp(pixels, { raw: { ...size, channels: 1 } });

export const enlarge = (pixels: Uint8Array, from: Size, to: Size): Promise<Buffer> =>
  greyPixels(fromPixels(pixels, from).resize({ ...to, fit: 'fill', kernel: 'nearest' }));
