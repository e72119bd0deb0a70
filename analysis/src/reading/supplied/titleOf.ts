import { fold } from '../../text/fold.ts';
import { countWords, fitTitle } from '../lines.ts';
import { TITLE_LABEL } from './headline.ts';
import { findMentions } from './prices.ts';
import { DESCRIPTION_HEADING, GREETING, SHARING_SENTENCE, STATE_BADGE } from './siteWording.ts';

const FLATTENED_HEADER = /^(?:.* voir les \d+ photos|accueil ?[>/›»][^€]*? \d{5}) /;
const PREFIXES = [FLATTENED_HEADER, TITLE_LABEL, DESCRIPTION_HEADING, ...Object.values(STATE_BADGE), GREETING, SHARING_SENTENCE];
const SELLING =
  /^(?:(?:cause|suite a|urgent)\b.{0,50}?)?(?:je (?:vends?|mets en vente|me separe de)|nous vendons|vends?|a vendre|(?:i'm |i am )?selling)\b[ :]*(?:(?:mon|ma|mes|notre|my) )?/;
const LEADS_TO_PRICE =
  /(?:(?:^|[\s,:;(|-]+)(?:achete[es]{0,2}|paye[es]{0,2}|vendu[es]{0,2}|prix|price|pour|for|a|asking|paid))*[\s,:;(|/=-]*$/;
const ASKING =
  /^(?:il|elle|on|je|j'|s?he|(?:le |la |the )?(?:vendeur|vendeuse|seller)) ?(?:en |me |is )?(?:demande|veu[tx]|propose|vend|wants|asks|is)$/;
const SENTENCE_END = /(?<=[\p{L}\d)%€]{2} ?)[.!?]+ /gu;
const LONGEST_HEADLINE = 110;
const LONGEST_LEAD = 160;

/** Drops a prefix found in the folded text, however many spaces the original has. */
function without(text: string, prefix: RegExp): string {
  const kept = fold(text).replace(/\s+/g, ' ').replace(prefix, '').replaceAll(' ', '').length;
  const characters = [...text.matchAll(/\S/g)];
  return text.slice(characters[characters.length - kept]?.index ?? text.length);
}

function firstSentence(text: string): string {
  const end = [...text.matchAll(SENTENCE_END)].find(({ index }) => countWords(text.slice(0, index)) > 2);
  return text.slice(0, end?.index);
}

function besidePrice(text: string): string {
  const key = fold(text);
  // "iPhone 16e" reads as a price, so a price with no currency sign counts only late in the line.
  const price = findMentions(key).find(({ start, end }) => !/\de$/.test(key.slice(start, end)) || countWords(key.slice(0, start)) > 3);
  if (!price) return text;
  const before = text.slice(0, key.slice(0, price.start).search(LEADS_TO_PRICE));
  const namesItem = /\p{L}{2}/u.test(before) && !ASKING.test(fold(before));
  return namesItem ? before : text.slice(price.end).replace(/^[\s,:;)|–—-]+(?:(?:pour|for) (?:(?:une?|son|sa|ce|le|la|an?|the) )?)?/, '');
}

/** The title within its line: all of a headline, or the words that name the item in a seller's first sentence. */
export function titleOf(line: string, fromPage: boolean): string {
  const text = PREFIXES.reduce(without, fitTitle(line, 2 * LONGEST_LEAD));
  if (fromPage) return fitTitle(text || line);
  const isHeadline = text.length <= LONGEST_HEADLINE && !text.endsWith('.') && besidePrice(firstSentence(text)) === text;
  return fitTitle((isHeadline ? text : besidePrice(firstSentence(without(text, SELLING))).replace(/\.$/, '')) || line, LONGEST_LEAD);
}
