import { createHash } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { readImage } from '@analyser/analysis/reading/readImage';
import { readSupplied } from '@analyser/analysis/reading/readSupplied';
import sharp from 'sharp';
import { qrImage } from '../../../tests/support/qrImage.ts';
import { cleanImage } from './cleanImage.ts';
import { inkOf } from './inkOf.ts';
import { fromPixels } from './pixels.ts';
import { TesseractImageReader } from './TesseractImageReader.ts';

const reader = new TesseractImageReader();
afterAll(() => reader.close());

const read = async bytes => reader.read((await cleanImage(bytes)).jpeg);
/** The files are made-up pages, rendered in a browser. */
const readRender = async name => read(await readFile(new URL(`../../../tests/images/${name}.jpg`, import.meta.url)));

it.each([
  ['sideways-invoice', 'invoice', { purchase_date: '2023-06-03', new_price_cents: 189900, serial: '083021004417' }],
  ['tilted-inspection', 'inspection', { inspection_result: 'failed', inspection_date: '2026-10-17', mileage_km: 148230 }],
  ['dark-settings', 'label', { storage_gb: 128, serial: expect.stringMatching(/^G6TH72/) }],
  ['odometer', 'odometer', { mileage_km: 97412 }],
  ['desktop-battery', 'battery', { battery_percent: 84, battery_cycles: 412 }],
])('reads %s', async (file, expectedKind, expectedFacts) => {
  const { kind, facts } = readImage(await readRender(file));
  expect(kind).toBe(expectedKind);
  expect(Object.fromEntries(facts.map(({ name, value }) => [name, value]))).toMatchObject(expectedFacts);
});

it('reads the coloured bubbles of a dark chat', async () => {
  const { messages } = readImage(await readRender('dark-chat'));
  expect(messages.map(({ speaker }) => speaker)).toEqual(['seller', 'buyer', 'seller', 'buyer', 'seller']);
  expect(messages[2].text).toMatch(/^Je suis en déplacement .* par virement$/);
});

it('reads an ad under its photo', async () => {
  const ad = readSupplied({ pastedText: null, screenshots: [await readRender('dark-ad')] });
  expect(ad).toMatchObject({ title: 'Trench Burberry', askedPriceCents: 21000, totalWithFeesCents: 22120 });
});

it('gives each image its own QR code when several are read at once', async () => {
  const links = ['https://pay.example/1', 'https://pay.example/2'];
  const texts = await Promise.all(links.map(async link => read(await qrImage(link))));
  expect(texts.map(({ codes }) => codes)).toEqual(links.map(link => [link]));
});

it('blanks gravel out, and finds no text in it', async () => {
  const size = { width: 600, height: 600 };
  const grains = createHash('shake256', { outputLength: 150 * 150 })
    .update('gravel')
    .digest();
  const gravel = await fromPixels(grains, { width: 150, height: 150 }).resize(size).jpeg().toBuffer();
  expect((await sharp(await inkOf(gravel, size)).stats()).channels[0].mean).toBeGreaterThan(254);
  expect((await read(gravel)).lines).toEqual([]);
});

it.each([
  [1, 1],
  [16, 16],
  [1600, 16],
])('finds nothing in a blank of %i by %i', async (width, height) => {
  const blank = await fromPixels(new Uint8Array(width * height), { width, height })
    .png()
    .toBuffer();
  expect(await read(blank)).toEqual({ width, height, lines: [], codes: [] });
});

it('goes on after a failed read', async () => {
  await expect(reader.read(Buffer.from('not an image'))).rejects.toThrow();
  expect((await read(await qrImage('hello'))).codes).toEqual(['hello']);
});
