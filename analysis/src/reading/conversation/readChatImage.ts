import type { ImageLine, ImageText } from '../../types/image.ts';
import { bottomOf, contentLines, hasStatusBar, rightOf, rowsOf, sitsUnder } from '../layout/blocks.ts';
import { toKey } from '../lines.ts';
import { COMPOSER, isChatFurniture } from './furniture.ts';
import type { Message, Speaker } from './message.ts';

const SPOKEN = /\?|\b(?:je|tu|vous|moi|oui|bonjour|bonsoir|bjr|salut|coucou|d'accord|you|yes|hi|hello|sorry)\b|\b[jc]'|\bi(?:'| [a-z]{2})/;
const PRICE_BANNER = /^(?=.*[€£$])[€£$]? ?\d[\d ,.]{0,10}[€£$]?(?: ?[-·•]| ?incl|$)/;
/** WhatsApp puts the time and its ticks inside the bubble. */
const TIME_IN_BUBBLE = /(?<!\b(?:at|vers|de)| à) [0-2]?\d[:.-][0-5]\d(?: ?[AP]M)?(?: ?[^\s€%]{1,2})?$/;
const CUT_LINK = /(?:https?:|www\.)\S*$/;
const CHAT_LIST_HEADING = /^(?:discussions|chats|(?:mes )?messages|messagerie|boite de reception|inbox)$/;
const CONTACT_BAR_SHARE = 0.115;
const AD_BANNER_SHARE = 0.25;

const isSpoken = (text: string): boolean => SPOKEN.test(toKey(text));

/** Leaves out the contact's name and the banner that recalls the ad's title and price. */
function belowHeader(image: ImageText): ImageLine[] {
  const lines = rowsOf(contentLines(image)).flat();
  const headerEnd = lines.findIndex(line => isSpoken(line.text) || bottomOf(line) > AD_BANNER_SHARE * image.height);
  const contactBar = hasStatusBar(image) ? CONTACT_BAR_SHARE * image.height : 0;
  const isHeader = (line: ImageLine): boolean => line.top < contactBar || PRICE_BANNER.test(toKey(line.text));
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

const isTimeMark = ({ text }: ImageLine): boolean => /^[0-2]?\d[:.-][0-5]\d(?:[^\d€%]{1,4}\d?)?$/.test(text);

/** A profile picture, a tick or a blurred time, read as a few signs beside the message. */
const withoutIcons = (row: ImageLine[]): ImageLine[] =>
  row.length > 1 ? row.filter(({ text }) => /[\p{L}\d]{2}/u.test(text) && !/^\d{3,4}(?: [^\d€%]{1,2})?$/.test(text)) : row;

/** The app's notices and dates are centred, in smaller type than the messages. */
function withoutNotices(lines: ImageLine[], width: number): ImageLine[] {
  const isCentred = (line: ImageLine): boolean => Math.abs(line.left + rightOf(line) - width) < 0.07 * width;
  const heights = lines.flatMap(line => (isCentred(line) ? [] : line.height)).sort((a, b) => a - b);
  const usual = heights[heights.length >> 1] ?? 0;
  return lines.filter(line => !isCentred(line) || line.height > 0.85 * usual);
}

/** A link too long for its bubble goes on at the start of the next line. */
function joinLines(bubble: ImageLine[]): string {
  return bubble.reduce((said, { text }, index) => {
    const fillsLine = !bubble[index - 1]?.text.includes(' ') && !text.includes(' ');
    const continuesLink = CUT_LINK.test(said) && (/[-/:]$/.test(said) || /^\S+[./]\w/.test(text) || fillsLine);
    return index === 0 || continuesLink ? said + text : `${said} ${text}`;
  }, '');
}

const talkRows = (lines: ImageLine[]): ImageLine[][] => rowsOf(lines.filter(line => !isTimeMark(line))).map(withoutIcons);

const composerOf = ({ lines, height }: ImageText): ImageLine | undefined =>
  lines.find(line => line.top > height / 2 && COMPOSER.test(toKey(line.text)));

/** A browser window lists the buyer's other conversations to the left of the open one, which starts where its composer does. */
function openConversation(image: ImageText): ImageText {
  const composer = composerOf(image);
  const isListHeading = (line: ImageLine): boolean => rightOf(line) < (composer?.left ?? 0) && CHAT_LIST_HEADING.test(toKey(line.text));
  if (!composer || image.width < image.height || !image.lines.some(isListHeading)) return image;
  const lines = image.lines.filter(line => line.left > composer.left / 2);
  const edge = Math.min(...lines.map(({ left }) => left));
  return { ...image, width: image.width - edge, lines: lines.map(line => ({ ...line, left: line.left - edge })) };
}

export function readChatImage(screen: ImageText): Message[] {
  const image = openConversation(screen);
  return bubblesOf(withoutNotices(talkRows(belowHeader(image)).flat(), image.width))
    .map(bubble => ({ speaker: speakerOf(bubble, image.width), text: joinLines(bubble) }))
    .filter(({ text }) => !isChatFurniture(toKey(text)) && toKey(text) !== 'message')
    .map(({ speaker, text }) => ({ speaker, text: text.replace(TIME_IN_BUBBLE, '') }));
}

/** A box to type in, or talk on both sides. Such an image is a chat whatever documents it mentions. */
export function hasChatLayout(image: ImageText): boolean {
  if (composerOf(image)) return true;
  const messages = readChatImage(image);
  const tableRows = talkRows(contentLines(image)).filter(row => row.length > 1);
  const buyerTalks = messages.some(({ speaker, text }) => speaker === 'buyer' && isSpoken(text));
  return buyerTalks && messages.some(({ speaker }) => speaker === 'seller') && tableRows.length < 3;
}

/** Somebody addressing somebody, as in a lone text message or an e-mail. */
export const readsAsMessage = (image: ImageText): boolean => image.lines.some(({ text }) => isSpoken(text) || /https?:\/\//.test(text));
