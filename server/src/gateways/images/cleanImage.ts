import { LIMITS } from '@analyser/contract/rules/limits';
import { ApiError } from '@analyser/contract/schemas/errors';
import sharp from 'sharp';

export interface CleanImage {
  jpeg: Buffer;
  width: number;
  height: number;
}

/** Told from the first bytes, so that no decoder but those of the accepted formats ever sees an upload. */
const SIGNATURES: [format: string, start: RegExp][] = [
  ['JPEG', /^\xFF\xD8\xFF/],
  ['PNG', /^\x89PNG/],
  ['WebP', /^RIFF.{4}WEBP/s],
  ['AVIF', /^.{4}ftypavi/s],
  ['HEIC', /^.{4}ftyp(?:hei|hev|mif1|msf1)/s],
  ['MP4', /^.{4}ftyp/s],
  ['GIF', /^GIF8/],
  ['TIFF', /^(?:II\*|MM.\*)/s],
  ['BMP', /^BM/],
  ['PDF', /^%PDF/],
  ['SVG', /<svg/],
];
const ACCEPTED = ['JPEG', 'PNG', 'WebP'];

function checkFormat(bytes: Buffer): void {
  const start = bytes.toString('latin1', 0, 256);
  const format = SIGNATURES.find(([, signature]) => signature.test(start))?.[0];
  if (!format) refuseAsCorrupt();
  if (!ACCEPTED.includes(format))
    throw new ApiError('unsupported_image', { format, message: `${format} is not supported: use JPEG, PNG or WebP` });
}

function refuseAsCorrupt(): never {
  throw new ApiError('corrupt_image', { message: 'The file is damaged or is not an image' });
}

/** Decodes an upload and encodes it afresh: upright, no larger than the limit, and with no metadata such as a GPS position. */
export async function cleanImage(bytes: Buffer): Promise<CleanImage> {
  if (bytes.length > LIMITS.imageBytes) throw new ApiError('image_too_large', { message: 'The image is over 10 MB' });
  checkFormat(bytes);

  const image = sharp(bytes, { failOn: 'error', limitInputPixels: false });
  const declared = await image.metadata().catch(refuseAsCorrupt);
  if (declared.width * declared.height > LIMITS.imagePixels)
    throw new ApiError('image_too_large', { message: 'The image has too many pixels' });

  const { data, info } = await image
    .autoOrient()
    .resize(LIMITS.imageLongSide, LIMITS.imageLongSide, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .jpeg({ quality: 88 })
    .toBuffer({ resolveWithObject: true })
    .catch(refuseAsCorrupt);
  return { jpeg: data, width: info.width, height: info.height };
}
