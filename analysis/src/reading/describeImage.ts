import type { ImageReading } from '@analyser/contract/schemas/entry';
import type { ImageText } from '../types/image.ts';
import { readImage } from './readImage.ts';

const MAX_EXCERPTS = 5;
const MAX_EXCERPT_CHARS = 160;

const shorten = (text: string): string => (text.length > MAX_EXCERPT_CHARS ? `${[...text].slice(0, MAX_EXCERPT_CHARS).join('')}…` : text);

/** What the buyer is told was read from an image. */
export function describeImage(image: ImageText): ImageReading {
  const { kind, quote, lines, facts, messages } = readImage(image);
  const sellersWords = messages.filter(({ speaker }) => speaker === 'seller').map(({ text }) => text);
  const documentLines = kind === 'text' ? lines : [quote, ...facts.map(fact => fact.quote)];
  const excerpts = new Set([...(kind === 'chat' ? sellersWords : documentLines), ...image.codes]);
  return { kind, excerpts: [...excerpts].filter(Boolean).slice(0, MAX_EXCERPTS).map(shorten) };
}
