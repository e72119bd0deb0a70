import type { AdState } from '@analyser/contract/schemas/enums';
import { type AdFields, BLANK_AD } from '../../types/ad.ts';
import { categoryOfTrail } from '../siteCategories.ts';
import { REMOVED_NOTICE } from '../siteNotices.ts';
import { type AdLine, isFromPage, readAdLines, seek } from './adLines.ts';
import { LISTING_DETAIL } from './attributes.ts';
import { describedInText, describedOnPage, descriptionOf } from './description.ts';
import { findPriceLine, findTitleLine, TITLE_LABEL } from './headline.ts';
import { findPriceInProse } from './priceInProse.ts';
import { findMentions, type Price } from './prices.ts';
import { BREADCRUMB, BUYER_PROTECTION, STATE_BADGE } from './siteWording.ts';
import { titleOf } from './titleOf.ts';

/** How far from the title or the price the sites put their badges, in lines. */
const BADGE_REACH = 4;

/** A struck price may come first, and is the higher one. An amount far below is a fee and not a reduction. */
function livePrice(lines: AdLine[], price: number): Price | undefined {
  const [first, second] = lines.slice(price, price + 2).flatMap(({ prices }) => prices);
  return first && second && second.cents < first.cents && 2 * second.cents >= first.cents ? second : first;
}

/** Around the price, the amount next to the fee's name is the total, and any other higher one is the former price. */
function otherPrices(lines: AdLine[], price: number, askedCents: number): Pick<AdFields, 'formerPriceCents' | 'totalWithFeesCents'> {
  const around = lines.slice(Math.max(price - 1, 0), price + BADGE_REACH);
  const fee = around.findIndex(({ key }) => BUYER_PROTECTION.test(key));
  const end = fee < 0 ? seek(around, 2, ({ role }) => role !== 'price' && role !== 'badge') : fee + 1;
  const higher = around
    .slice(0, end)
    .filter(({ role }) => role === 'price' || role === 'badge')
    .flatMap(({ key }) => findMentions(key.replaceAll('\u0336', '')))
    .map(({ cents }) => cents)
    .filter(cents => cents > askedCents);
  const totalWithFeesCents = fee < 0 ? null : (higher.pop() ?? null);
  return { formerPriceCents: higher[0] ?? null, totalWithFeesCents };
}

function stateOf(headline: AdLine[]): AdState {
  if (headline.some(({ key }) => REMOVED_NOTICE.test(key))) return 'removed';
  if (headline.some(({ key }) => STATE_BADGE.sold.test(key))) return 'sold';
  return headline.some(({ key }) => STATE_BADGE.reserved.test(key)) ? 'reserved' : 'live';
}

function siteDetails(lines: AdLine[]): Pick<AdFields, 'photosCount' | 'siteCategory' | 'professional' | 'sellerRating'> {
  const page = lines.map(({ key }) => key).join('\n');
  const [, stars, reviews] = /^([0-5](?:[.,]\d)?)\s?\((\d{1,6})(?: avis)?\)$/m.exec(page) ?? [];
  return {
    photosCount: Number(/^(?:voir les (?=\d+ photos)|1 ?\/ ?)(\d{1,2})(?: photos)?$/m.exec(page)?.[1]) || null,
    siteCategory: categoryOfTrail(lines.find(({ key }) => BREADCRUMB.test(key))?.key ?? ''),
    professional: /^(?:pro$|n. sire[nt]\b)/m.test(page),
    sellerRating: stars && reviews ? { score: Math.min(Number(stars.replace(',', '.')) / 5, 1), count: Number(reviews) } : null,
  };
}

/**
 * Reads an ad from text, be it a whole page or one typed line. Title, description and attribute values are unbroken runs of it.
 * `knownTitle` is the line that a screenshot's layout shows to be the title.
 */
export function readAdText(source: string, knownTitle?: string): AdFields | null {
  const lines = readAdLines(source);
  const shown = lines.findIndex(({ text }) => text === knownTitle);
  const fromPage = shown >= 0 || isFromPage(lines);
  const priceAt = findPriceLine(lines, fromPage);
  const titleAt = shown >= 0 ? shown : findTitleLine(lines, priceAt, fromPage);
  const titleLine = lines[titleAt];
  if (!titleLine) return null;

  const title = titleOf(titleLine.text, fromPage && priceAt !== undefined);
  const saysMore = title !== titleLine.text && !TITLE_LABEL.test(titleLine.key) && !(fromPage && titleLine.text.endsWith(title));
  const described = (fromPage ? describedOnPage : describedInText)(lines, saysMore ? titleAt : titleAt + 1);
  const end = seek(lines, titleAt, ({ role }) => role === 'otherAdsHeading');
  const sellers = new Set(described);
  const attributes = lines.slice(fromPage ? titleAt : 0, end).flatMap(line => (sellers.has(line) ? [] : line.attributes));
  const headline = lines.slice(titleAt, Math.min(titleAt + BADGE_REACH, end)).filter(({ role }) => role === 'words');
  const prose = fromPage ? [...headline, ...described] : lines.slice(titleAt, end);
  const price = priceAt === undefined ? findPriceInProse(prose.map(({ key }) => key)) : livePrice(lines, priceAt);

  return {
    ...BLANK_AD,
    ...(fromPage && siteDetails(lines.slice(0, end).filter(line => !sellers.has(line)))),
    ...(price && { askedPriceCents: price.cents, currency: price.currency }),
    ...(price && priceAt !== undefined && otherPrices(lines, priceAt, price.cents)),
    title,
    description: descriptionOf(source, described),
    attributes: Object.fromEntries(attributes.filter(([label]) => label !== LISTING_DETAIL)),
    state: stateOf(lines.slice(Math.max(titleAt - BADGE_REACH, 0), titleAt + BADGE_REACH)),
  };
}
