import { LIMITS } from '@analyser/contract/rules/limits';
import sharp from 'sharp';
import { cleanImage } from './cleanImage.ts';

const canvas = (width, height, background = 'white') => sharp({ create: { width, height, channels: 4, background } });
const greyAt = async (jpeg, left, top) => (await sharp(jpeg).extract({ left, top, width: 1, height: 1 }).raw().toBuffer())[0];

it.each(['jpeg', 'png', 'webp'])('makes a JPEG of a small %s, at its own size', async format => {
  const { jpeg } = await cleanImage(await canvas(60, 40).toFormat(format).toBuffer());
  expect(await sharp(jpeg).metadata()).toMatchObject({ format: 'jpeg', width: 60, height: 40 });
});

it('turns a photo upright and drops its metadata', async () => {
  const blackOnTheLeft = canvas(40, 20).extend({ left: 20, background: 'black' });
  const photo = await blackOnTheLeft
    .withMetadata({ orientation: 6 })
    .withExifMerge({ IFD0: { Artist: 'Camille' } })
    .jpeg()
    .toBuffer();
  expect(photo.includes('Camille')).toBe(true);

  const { jpeg, ...size } = await cleanImage(photo);
  expect(size).toEqual({ width: 20, height: 60 });
  expect(await greyAt(jpeg, 10, 5)).toBeLessThan(20);
  expect((await sharp(jpeg).metadata()).exif).toBeUndefined();
  expect(jpeg.includes('Camille')).toBe(false);
});

it('shrinks the long side to the limit', async () => {
  expect(await cleanImage(await canvas(1000, 4000).jpeg().toBuffer())).toMatchObject({ width: 400, height: 1600 });
});

it('puts a transparent image on white', async () => {
  const { jpeg } = await cleanImage(await canvas(20, 20, '#00000000').png().toBuffer());
  expect(await greyAt(jpeg, 5, 5)).toBe(255);
});

it('drops whatever is appended to an image', async () => {
  const { jpeg } = await cleanImage(Buffer.concat([await canvas(20, 20).jpeg().toBuffer(), Buffer.from('<script>')]));
  expect(jpeg.includes('<script>')).toBe(false);
});

it.each([
  ['bytes', async () => Buffer.concat([await canvas(20, 20).jpeg().toBuffer()], LIMITS.imageBytes + 1)],
  ['pixels', () => canvas(7100, 7100).png({ compressionLevel: 1 }).toBuffer()],
])('refuses too many %s', async (_, make) => {
  await expect(cleanImage(await make())).rejects.toMatchObject({ code: 'image_too_large' });
});

it.each([
  ['an empty file', () => Buffer.alloc(0)],
  ['a web page saved as a photo', () => Buffer.from('<!doctype html><p>Not found')],
  ['text behind a JPEG signature', () => Buffer.from('\xFF\xD8\xFFhello', 'latin1')],
  ['half a JPEG', async () => (await canvas(800, 800).jpeg().toBuffer()).subarray(0, 2000)],
  ['half a PNG', async () => (await canvas(800, 800).png().toBuffer()).subarray(0, 2000)],
])('calls %s corrupt', async (_, make) => {
  await expect(cleanImage(await make())).rejects.toMatchObject({ code: 'corrupt_image' });
});

it.each([
  ['HEIC', '\0\0\0\x18ftypheic'],
  ['AVIF', '\0\0\0\x1Cftypavif'],
  ['MP4', '\0\0\0\x18ftypmp42'],
  ['GIF', 'GIF89a'],
  ['TIFF', 'II*\0'],
  ['PDF', '%PDF-1.7'],
  ['SVG', '<?xml version="1.0"?><svg/>'],
])('names %s as unsupported', async (format, start) => {
  await expect(cleanImage(Buffer.from(start))).rejects.toMatchObject({
    code: 'unsupported_image',
    message: expect.stringContaining(format),
  });
});
