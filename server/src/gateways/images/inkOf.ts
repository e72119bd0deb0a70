import sharp from 'sharp';

export interface Size {
  width: number;
  height: number;
}

const BACKGROUND_SHRINK = 4;
const BACKGROUND_WINDOW = 11;

/**
 * Dark text on white, at the given size, whatever the colours were: each pixel is its distance from the local background.
 * Tesseract sets one threshold for the whole image, and would lose coloured chat bubbles and shadowed paper.
 */
export async function inkOf(jpeg: Buffer, { width, height }: Size): Promise<Buffer> {
  const shrunk = (side: number): number => Math.max(Math.round(side / BACKGROUND_SHRINK), BACKGROUND_WINDOW);
  const full = { width, height, channels: 1 } as const;
  const small = { width: shrunk(width), height: shrunk(height), channels: 1 } as const;

  const grey = await sharp(jpeg).resize(width, height, { fit: 'fill' }).greyscale().raw().toBuffer();
  const blurred = await sharp(grey, { raw: full })
    .resize(small.width, small.height, { fit: 'fill' })
    .median(BACKGROUND_WINDOW)
    .greyscale()
    .raw()
    .toBuffer();
  const background = await sharp(blurred, { raw: small })
    .resize(width, height, { fit: 'fill', kernel: 'nearest' })
    .greyscale()
    .raw()
    .toBuffer();
  const distance = await sharp(grey, { raw: full })
    .composite([{ input: background, raw: full, blend: 'difference' }])
    .extractChannel(0)
    .raw()
    .toBuffer();
  return sharp(distance, { raw: full }).linear(-2, 255).toColourspace('b-w').png({ compressionLevel: 1 }).toBuffer();
}
