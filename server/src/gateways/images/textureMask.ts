import { enlarge, fromPixels, greyPixels, type Size } from './pixels.ts';

const CELL_PX = 4;
const NEIGHBOURHOOD_CELLS = 7;
/** 1 when all the cells around are equally busy. Print stays well under it, thanks to the gaps between its lines. */
const TEXTURE_EVENNESS = 0.87;

/** How far apart the greys at the four corners of each cell are. */
function cellContrasts(grey: Buffer, width: number, cells: Size): Uint8Array {
  const [across, down] = [CELL_PX - 1, (CELL_PX - 1) * width];
  return new Uint8Array(cells.width * cells.height).map((_, cell) => {
    const at = CELL_PX * (Math.floor(cell / cells.width) * width + (cell % cells.width));
    const [a, b, c, d] = [grey[at] ?? 0, grey[at + across] ?? 0, grey[at + down] ?? 0, grey[at + down + across] ?? 0];
    return Math.max(a, b, c, d) - Math.min(a, b, c, d);
  });
}

/** Black over gravel, grass or knitwear, white elsewhere. Tesseract would spend half a minute trying each grain as a letter. */
export async function textureMask(grey: Buffer, size: Size): Promise<Buffer> {
  const cells = { width: Math.floor(size.width / CELL_PX), height: Math.floor(size.height / CELL_PX) };
  const localMean = (values: Uint8Array): Promise<Buffer> => greyPixels(fromPixels(values, cells).blur(NEIGHBOURHOOD_CELLS));
  const contrasts = cellContrasts(grey, size.width, cells);
  const [means, meanRoots] = await Promise.all([localMean(contrasts), localMean(contrasts.map(contrast => Math.sqrt(255 * contrast)))]);
  const mask = means.map((mean, cell) => ((meanRoots[cell] ?? 0) ** 2 > TEXTURE_EVENNESS * 255 * (mean + 0.5) ? 0 : 255));
  return enlarge(mask, cells, size);
}
