import type { ImageLine, ImageText } from '../../types/image.ts';
import { bottomOf, contentLines, hasStatusBar, rightOf, rowsOf, sitsUnder, textOf } from '../layout/blocks.ts';
import { toKey } from '../lines.ts';
import { COMPOSER, isChatFurniture } from './furniture.ts';
import type { Message, Speaker } from './message.ts';

const SPOKEN = /\?|\b(?:je|tu|vous|moi|oui|bonjour|bonsoir|bjr|salut|coucou|d'accord|you|yes|hi|hello|sorry)\b|\b[jc]'|\bi(?:'| [a-z]{2})/;
const PRICE_BANNER = /^€? ?\d[\d ,.]{0,10}€?(?: ?[-·•]| inclu|$)/;
/** WhatsApp puts the time and its ticks inside the bubble. */
const TIME_IN_BUBBLE = /(?<!\b(?:at|vers|de)| à) \d{1,2}:\d{2}(?: ?[AP]M)?(?: \S{1,2})?$/;
const CONTACT_BAR_SHARE = 0.115;
const AD_BANNER_SHARE = 0.25;

const isSpoken = (text: string): boolean => SPOKEN.test(toKey(text));

/** Leaves out the contact's name and the banner that recalls the ad's title and price. */
function belowHeader(image: ImageText): ImageLine[] {
  const lines = rowsOf(contentLines(image)).flat();
  const headerEnd = lines.findIndex(line => isSpoken(line.text) || bottomOf(line) > AD_BANNER_SHARE * image.height);
  const contactBar = hasStatusBar(image) ? CONTACT_BAR_SHARE * image.height : 0;
  const isHeader = (line: ImageLine): boolean => line.top < contactBar || (line.text.includes('€') && PRICE_BANNER.test(toKey(line.text)));
  return lines.slice(lines.slice(0, Math.max(headerEnd, 0)).findLastIndex(isHeader) + 1);
}

function bubblesOf(lines: ImageLine[]): ImageLine[][] {
  const bubbles: ImageLine[][] = [];
  for (const line of lines) {
    const bubble = bubbles.at(-1);
    const above = bubble?.at(-1);
    if (bubble && above && sitsUnder(line, above)) bubble.push(line);
    else bubbles.push([line]);
  }
  return bubbles;
}

/** The screenshot is the buyer's, so their own bubbles hang on the right. */
function speakerOf(bubble: ImageLine[], width: number): Speaker {
  const leftMargin = Math.min(...bubble.map(({ left }) => left));
  const rightMargin = width - Math.max(...bubble.map(rightOf));
  return leftMargin > 0.14 * width && leftMargin > rightMargin ? 'buyer' : 'seller';
}

const isTimeMark = ({ text }: ImageLine): boolean => /^\d{1,2}:\d{2}\D{0,6}$/.test(text);

export function readChatImage(image: ImageText): Message[] {
  return bubblesOf(belowHeader(image).filter(line => !isTimeMark(line)))
    .map(bubble => ({ speaker: speakerOf(bubble, image.width), text: textOf(bubble) }))
    .filter(({ text }) => !isChatFurniture(toKey(text)) && toKey(text) !== 'message')
    .map(({ speaker, text }) => ({ speaker, text: text.replace(TIME_IN_BUBBLE, '') }));
}

/** A box to type in, or talk on both sides. Such an image is a chat whatever documents it mentions. */
export function hasChatLayout(image: ImageText): boolean {
  if (image.lines.some(line => line.top > image.height / 2 && COMPOSER.test(toKey(line.text)))) return true;
  const messages = readChatImage(image);
  const tableRows = rowsOf(contentLines(image).filter(line => !isTimeMark(line))).filter(row => row.length > 1);
  const buyerTalks = messages.some(({ speaker, text }) => speaker === 'buyer' && isSpoken(text));
  return buyerTalks && messages.some(({ speaker }) => speaker === 'seller') && tableRows.length < 3;
}

/** Somebody addressing somebody, as in a lone text message or an e-mail. */
export const readsAsMessage = (image: ImageText): boolean => image.lines.some(({ text }) => isSpoken(text) || /https?:\/\//.test(text));
