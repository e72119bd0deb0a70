import type { ImageLine, ImageText } from '../../types/image.ts';
import { bottomOf, contentLines, rightOf, rowsOf, sitsUnder, textOf } from '../layout/blocks.ts';
import { toKey } from '../lines.ts';
import { type Role, roleOf } from './adLines.ts';
import { readLabelled, readSummary, readVehicleSentence } from './attributes.ts';
import { findMentions } from './prices.ts';

type Block = [ImageLine, ...ImageLine[]];

/** A browser window is wider than this many characters; a phone is not. */
const DESKTOP_CHARACTERS = 90;
const TITLE_REACH = 3;

const role = ({ text }: ImageLine): Role => roleOf({ text, key: toKey(text) });

const isLabel = ({ text }: ImageLine): boolean => readLabelled(text)?.[1] === '';

const isProse = (line: ImageLine): boolean =>
  role(line) === 'words' && !readLabelled(line.text) && !readSummary(line.text).length && !readVehicleSentence(line.text).length;

const characterWidth = ({ width, text }: ImageLine): number => width / text.length;

/** OCR turns a struck price or an icon beside the price into a few stray signs. */
function tidyPrice(line: ImageLine): ImageLine {
  const [price, struck] = findMentions(toKey(line.text));
  if (price?.start !== 0 || !/[€£$]/.test(line.text) || /\p{Ll}{4}/u.test(line.text)) return line;
  const isIntact = role(line) === 'price' && (!struck || struck.cents > price.cents);
  return isIntact ? line : { ...line, text: line.text.slice(0, price.end) };
}

const tallest = (lines: ImageLine[]): ImageLine | undefined => lines.toSorted((a, b) => b.height - a.height)[0];

/** "4e" may be a misread "4 €" or a shape in the photo, so any other price comes first. */
function priceOf(lines: ImageLine[]): ImageLine | undefined {
  const prices = lines.filter(line => role(line) === 'price');
  return tallest(prices.filter(({ text }) => !/\de$/.test(text))) ?? tallest(prices);
}

/** Each label with its value: beside it or, in a grid, under it. */
function pairLabels(lines: ImageLine[]): Map<ImageLine, ImageLine> {
  const values = new Map<ImageLine, ImageLine>();
  for (const row of rowsOf(lines)) {
    row.forEach((label, index) => {
      if (!isLabel(label)) return;
      const under = lines.find(
        line => line.top > label.top && line.top < bottomOf(label) + 1.5 * label.height && Math.abs(line.left - label.left) < label.height
      );
      const value = row.filter(isLabel).length > 1 ? under : (row[index + 1] ?? under);
      if (value && !isLabel(value)) values.set(label, value);
    });
  }
  return values;
}

/** In a browser window, leaves out the menus and panels beside the column that the price is in. */
function mainColumn(lines: ImageLine[], imageWidth: number): ImageLine[] {
  // A banner beside the ad may show a larger price, but has none of the ad's headings in its column.
  const headings = lines.filter(line => ['descriptionHeading', 'attributesHeading'].includes(role(line)));
  const price = priceOf(lines.filter(line => headings.some(({ left }) => Math.abs(left - line.left) < line.height))) ?? priceOf(lines);
  const typicalWidth = lines.map(characterWidth).sort((a, b) => a - b)[lines.length >> 1] ?? imageWidth;
  if (!price || imageWidth < DESKTOP_CHARACTERS * typicalWidth) return lines;
  const aligned = lines.filter(line => Math.abs(line.left - price.left) < 2 * price.height && line.top > price.top - 6 * price.height);
  const right = Math.max(...aligned.map(rightOf));
  const attributes = new Set([...pairLabels(lines)].flat());
  return lines.filter(line => attributes.has(line) || (rightOf(line) > price.left && line.left < right));
}

/** The line above was full: this one's first word would not have fitted on it. */
function wraps(above: ImageLine, line: ImageLine, margin: number): boolean {
  const firstWord = line.text.split(' ')[0] ?? '';
  const isFull = rightOf(above) + (firstWord.length + 4) * characterWidth(above) > margin;
  const sameSize = Math.abs(above.height - line.height) <= 0.2 * above.height;
  return sitsUnder(line, above) && sameSize && isFull && isProse(above) && isProse(line);
}

/** Paragraphs with their wrapped lines, and labels followed by their values, from top to bottom. */
function blocksOf(lines: ImageLine[]): Block[] {
  const values = pairLabels(lines);
  const placed = new Set(values.values());
  const margin = Math.max(...lines.filter(isProse).map(rightOf));
  const blocks: Block[] = [];
  for (const line of lines.filter(each => !placed.has(each))) {
    const block = blocks.at(-1);
    const above = block?.at(-1);
    const value = values.get(line);
    if (value) blocks.push([line], [value]);
    else if (block && above && !placed.has(above) && wraps(above, line, margin)) block.push(line);
    else if (!isLabel(line)) blocks.push([line]);
  }
  return blocks;
}

/** The largest text just above the price, else the first text under it. */
function titleBlock(blocks: Block[]): Block | undefined {
  const price = priceOf(blocks.flat());
  const at = blocks.findIndex(([line]) => line === price);
  if (at < 0) return undefined;
  const canBeTitle = ([line]: Block): boolean => isProse(line) && line.text.length > 2;
  const above = blocks
    .slice(Math.max(at - TITLE_REACH, 0), at)
    .filter(canBeTitle)
    .reverse();
  const nearest = above[0] ?? blocks.slice(at).find(canBeTitle);
  // Further up, large text is more likely a word in the photo.
  const isHeadline = (block: Block): boolean =>
    nearest !== undefined &&
    block[0].height > 1.15 * nearest[0].height &&
    nearest[0].top - Math.max(...block.map(bottomOf)) < 1.5 * nearest[0].height;
  return above.find(isHeadline) ?? nearest;
}

/** Successive screenshots overlap: drops the lines that end the previous one, and any bar repeated above them. */
function afterOverlap(lines: ImageLine[], previous: ImageLine[]): ImageLine[] {
  const seen = new Set(previous.map(({ text }) => toKey(text)));
  const values = pairLabels(lines);
  return lines.filter(line => !seen.has(toKey((values.get(line) ?? line).text)));
}

/** Sets an ad's screenshots out as the text that copying the page would give. Buttons are left out, since they float over the description. */
export function screenshotText(images: ImageText[]): { text: string; title: string | undefined } {
  const screens = images.map(image =>
    mainColumn(rowsOf(contentLines(image)).flat().map(tidyPrice), image.width).filter(
      line => role(line) !== 'control' || /photos$/.test(line.text)
    )
  );
  const mainPrice = priceOf(screens.flat());
  const holdsPrice = (lines: ImageLine[]): number => Number(lines.some(line => line === mainPrice));
  const ordered = screens.toSorted((a, b) => holdsPrice(b) - holdsPrice(a));
  const blocks = ordered.flatMap((lines, index) => blocksOf(afterOverlap(lines, ordered.slice(0, index).flat())));
  const title = titleBlock(blocks);
  // An amount higher up than the title is part of the photo.
  const titleAt = title ? blocks.indexOf(title) : 0;
  const shown = blocks.filter(([line], index) => index >= titleAt || line === mainPrice || role(line) !== 'price');
  return { text: shown.map(textOf).join('\n'), title: title && textOf(title) };
}
