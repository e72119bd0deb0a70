import { parseAdLink } from '@analyser/contract/rules/links';
import { isSiteNotice } from '../siteNotices.ts';
import { type AdLine, isSitesAttribute, seek } from './adLines.ts';
import { LISTING_DETAIL } from './attributes.ts';
import { DELIVERY_HEADING, DELIVERY_TERMS, LISTED } from './siteWording.ts';

const CUT_MARK = /(?:\.{3}|…)?\s?(?<!pour (?:en )?|to )(?:see (?:more|less|translation)|voir (?:plus|moins|la traduction))$/i;

function opensDelivery(lines: AdLine[], index: number): boolean {
  const below = lines[index + 1];
  return (
    DELIVERY_HEADING.test(lines[index]?.key ?? '') && below !== undefined && (below.role === 'price' || DELIVERY_TERMS.test(below.key))
  );
}

const endsAd = (lines: AdLine[], index: number): boolean =>
  lines[index]?.role === 'afterDescription' || lines[index]?.role === 'otherAdsHeading' || opensDelivery(lines, index);

/** A seller may write "Détails" or "Message" on a line, so such a word ends the description only when more of the site follows. */
function endsDescription(lines: AdLine[], index: number): boolean {
  const [line, below] = [lines[index], lines[index + 1]];
  if (line?.role === 'attributesHeading') return line.key !== 'details' || isSitesAttribute(below);
  if (isSitesAttribute(line) && below?.attributes[0]?.[0] === LISTING_DETAIL) return true;
  return endsAd(lines, index) || (line?.role === 'control' && below?.role === 'control');
}

/** Above the title, a link or "Urgent" is the site's; in the description it is the seller's. */
const isSellersWords = ({ role, key }: AdLine): boolean => role === 'words' || (/^https?:|^urgent$/.test(key) && !parseAdLink(key));

const isSellersRow = ({ role, key }: AdLine): boolean => role !== 'badge' && role !== 'place' && /: ?\S/.test(key);

/** With no heading, Facebook's description follows the details, which follow the date. Vinted's follows the date, its last detail. */
function afterListingHeader(lines: AdLine[], from: number): number {
  const own = lines.slice(
    0,
    seek(lines, from, (_, index) => endsAd(lines, index))
  );
  const listed = seek(own, from, ({ key }) => LISTED.test(key));
  const details = seek(own, listed, ({ role }) => role === 'attributesHeading');
  const uploaded = seek(own, from, line => isSitesAttribute(line) && /^(?:ajoute|uploaded)/.test(line.key));
  const afterUpload = seek(own, uploaded, isSellersWords);
  return [details, listed, afterUpload].find(index => index < own.length) ?? from;
}

function descriptionStart(lines: AdLine[], from: number): number {
  const firstWords = (after: number): number => seek(lines, after, (line, index) => isSellersWords(line) || endsAd(lines, index));
  const heading = seek(lines, from, ({ role }) => role === 'descriptionHeading' || role === 'otherAdsHeading');
  const line = lines[heading];
  if (line?.role !== 'descriptionHeading') return firstWords(afterListingHeader(lines, from));
  return isSitesAttribute(lines[heading + 1]) && !isSellersRow(line) ? firstWords(heading) : heading;
}

/** The description's lines on a page: under their heading or, where the site has none, the first words after the price and details. */
export function describedOnPage(lines: AdLine[], from: number): AdLine[] {
  const start = descriptionStart(lines, from);
  const end = seek(lines, start, (_, index) => endsDescription(lines, index));
  const run = lines.slice(start, end);
  return run.slice(0, run.findLastIndex(line => isSellersWords(line) || isSellersRow(line) || line.role === 'price') + 1);
}

/** In typed text, all is the seller's but a price and attributes at the top and a notice at the bottom. */
export function describedInText(lines: AdLine[], from: number): AdLine[] {
  const run = lines.slice(seek(lines, from, line => line.role === 'descriptionHeading' || isSellersWords(line)));
  const own = run.slice(
    0,
    seek(run, 0, ({ role }) => role === 'otherAdsHeading')
  );
  return own.slice(0, own.findLastIndex(({ role, key }) => role !== 'afterDescription' && role !== 'control' && !isSiteNotice(key)) + 1);
}

/** One unbroken run of the source, without its heading or the site's "See more". */
export function descriptionOf(source: string, run: AdLine[]): string | null {
  const [first] = run;
  if (!first) return null;
  const headingLength = first.role === 'descriptionHeading' ? first.text.indexOf(':') + 1 || first.text.length : 0;
  return (
    source
      .slice(first.start + headingLength, run.at(-1)?.end)
      .replace(CUT_MARK, '')
      .trim() || null
  );
}
