import sharp from 'sharp';
import { eraseLongStrokes } from './eraseLongStrokes.ts';
import { enlarge, fromPixels, greyPixels, type Size } from './pixels.ts';
import { textureMask } from './textureMask.ts';

const BACKGROUND_SHRINK = 4;
const BACKGROUND_WINDOW = 11;
/** How far the median moves the corner of a chat bubble, in shrunk pixels. */
const EDGE_SLACK = 2;
const CONTRAST = 2;

/** The darkest and the lightest value around each pixel. sharp's own erode and dilate handle black and white only. */
function localRange(pixels: Buffer, { width }: Size): Buffer[] {
  const [darkest, lightest] = [Buffer.from(pixels), Buffer.from(pixels)];
  const steps = [-EDGE_SLACK, 0, EDGE_SLACK];
  for (const offset of steps.flatMap(down => steps.map(across => down * width + across))) {
    for (let index = Math.max(-offset, 0); index < pixels.length - Math.max(offset, 0); index += 1) {
      const neighbour = pixels[index + offset] ?? 0;
      darkest[index] = Math.min(darkest[index] ?? 0, neighbour);
      lightest[index] = Math.max(lightest[index] ?? 0, neighbour);
    }
  }
  return [darkest, lightest];
}

/**
 * Dark text on white, at the given size, whatever the colours were. Tesseract sets one threshold for the whole image, and would lose
 * coloured bubbles and shadowed paper. Ink is how far a pixel lies outside the range of the backgrounds around it, so that the edge
 * between two backgrounds leaves no mark.
 */
export async function inkOf(jpeg: Buffer, size: Size, { lettersOnly = false } = {}): Promise<Buffer> {
  const shrink = (side: number): number => Math.max(Math.round(side / BACKGROUND_SHRINK), BACKGROUND_WINDOW);
  const small = { width: shrink(size.width), height: shrink(size.height) };

  const grey = await greyPixels(sharp(jpeg).resize({ ...size, fit: 'fill' }));
  const background = await greyPixels(
    fromPixels(grey, size)
      .resize({ ...small, fit: 'fill' })
      .median(BACKGROUND_WINDOW)
  );
  const [darkest, lightest] = await Promise.all(localRange(background, small).map(pixels => enlarge(pixels, small, size)));

  const pixels = await textureMask(grey, size);
  for (let at = 0; at < pixels.length; at += 1) {
    const shade = grey[at] ?? 0;
    if (pixels[at]) pixels[at] = Math.max((darkest?.[at] ?? 0) - shade, shade - (lightest?.[at] ?? 0), 0);
  }
  if (lettersOnly) eraseLongStrokes(pixels, size);
  return fromPixels(pixels, size).linear(-CONTRAST, 255).toColourspace('b-w').png({ compressionLevel: 1 }).toBuffer();
}
