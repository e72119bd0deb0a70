import { type AdLine, seek } from './adLines.ts';
import { readLabelled } from './attributes.ts';
import { findMentions } from './prices.ts';
import { BUYER_PROTECTION, GREETING, LISTED, SHARING_SENTENCE } from './siteWording.ts';

export const TITLE_LABEL = /^(?:titre|title|annonce|objet|article) ?: ?/;

const COST_LABEL =
  /^(?:envoi|livraison|postage|shipping|mondial relay|colissimo|frais .{1,30}|a partir de|des|from|apport.{0,12}|ancien prix|(?:prix|valeur) (?:du )?neu\w+|prix d'achat|achetee?|payee?)\W{0,3}$/;
const PER_MONTH = /^(?:\/ ?|par )mois/;
const PREAMBLE = /^(?:\W{0,12}(?:a vendre|a saisir|vends|urgent|for sale|cause \w+)){1,3}\W{0,12}$/;
const TITLE_REACH = 4;

/** The indexes of the prices that could be an ad's own: the first of each run, and not a cost or an instalment. */
function leadingPrices(lines: AdLine[]): number[] {
  return lines.flatMap(({ role }, index) => {
    const [above, below] = [lines[index - 1], lines[index + 1]];
    return role === 'price' && above?.role !== 'price' && !COST_LABEL.test(above?.key ?? '') && !PER_MONTH.test(below?.key ?? '')
      ? index
      : [];
  });
}

/** Vinted lists other items, each with its fee, above the ad. The ad's price is the last one before its details. */
function findVintedPrice(lines: AdLine[], prices: number[]): number | undefined {
  const feeLineUnder = (index: number): AdLine | undefined => lines.slice(index, index + 4).find(({ key }) => BUYER_PROTECTION.test(key));
  const withFee = prices.filter(index => feeLineUnder(index)?.key.includes('protection'));
  const details = seek(lines, withFee[0] ?? 0, ({ role, text }) => role === 'descriptionHeading' || readLabelled(text) !== null);
  return details < lines.length ? withFee.findLast(index => index < details) : withFee[0];
}

/** The line of the ad's own price, among those of other ads, fees and instalments. */
export function findPriceLine(lines: AdLine[], fromPage: boolean): number | undefined {
  const prices = leadingPrices(lines);
  const end = seek(lines, 0, ({ role }) => role === 'otherAdsHeading' || (fromPage && role === 'descriptionHeading'));
  const isListed = (index: number): boolean => LISTED.test(lines.slice(index, index + 3).find(({ role }) => role !== 'price')?.key ?? '');
  return findVintedPrice(lines, prices) ?? prices.find(isListed) ?? prices.find(index => index < end);
}

function canBeTitle({ role, key }: AdLine): boolean {
  const ownWords = key
    .replace(GREETING, '')
    .replace(SHARING_SENTENCE, '')
    .replace(/https?:\S+/, '');
  return role === 'words' && /\p{L}/u.test(ownWords) && !PREAMBLE.test(key);
}

/** A page repeats its title in the breadcrumb; a town or a seller's name is short, and a sentence ends in a stop. */
function titleLikeness(line: AdLine, lines: AdLine[]): number {
  const isShort = !line.key.includes(' ');
  const isRepeated = !isShort && lines.some(other => other !== line && other.key.endsWith(line.key));
  const isSentence = /[.:]$/.test(line.key) || line.key.length > 130 || findMentions(line.key)[0]?.start === 0;
  return Number(isRepeated) - Number(isShort) - 2 * Number(isSentence);
}

/** The best of the few lines above `pivot`, up to the site's controls; the nearest wins a tie. */
function titleAbove(lines: AdLine[], pivot: number): AdLine | undefined {
  // Vinted and Facebook put nothing unknown between the title and the price, not even a town.
  const adjoins =
    lines[pivot]?.role === 'price' &&
    lines.slice(pivot, pivot + 4).some(({ key }) => BUYER_PROTECTION.test(key) || /^(?:listed|publie il)/.test(key));
  const nearest = lines
    .slice(0, pivot)
    .findLastIndex(line => canBeTitle(line) || (adjoins && line.role === 'place' && !/\d{5}/.test(line.key)));
  if (adjoins) return lines[nearest];
  const start = lines.slice(0, nearest + 1).findLastIndex(line => !canBeTitle(line)) + 1;
  const candidates = lines.slice(start, nearest + 1).slice(-TITLE_REACH);
  return candidates.reverse().sort((a, b) => titleLikeness(b, lines) - titleLikeness(a, lines))[0];
}

/** The line that holds the title; -1 when the text has no words of its own. */
export function findTitleLine(lines: AdLine[], price: number | undefined, fromPage: boolean): number {
  const body = seek(lines, 0, ({ role, key }) => role === 'descriptionHeading' || role === 'attributesHeading' || LISTED.test(key));
  const pivot = Math.min(price ?? body, body);
  const own = lines.slice(
    0,
    seek(lines, price ?? 0, ({ role }) => role === 'otherAdsHeading')
  );
  // Typed first, "Golf 7 - 2015 - 98 000 km" or "Robe Zara, XL" is the title, though it is shaped like a site's line.
  const typedFirst = own.slice(0, 1).find(({ role, text }) => role === 'place' || (role === 'attribute' && !readLabelled(text)));
  const title = fromPage
    ? pivot < lines.length && titleAbove(lines, pivot)
    : (own.slice(0, TITLE_REACH).find(({ key }) => TITLE_LABEL.test(key) && !key.endsWith(':')) ?? typedFirst);
  const found = title || own.find(canBeTitle) || own.find(({ role, key }) => role === 'descriptionHeading' && /: ?\S/.test(key));
  return found ? lines.indexOf(found) : -1;
}
