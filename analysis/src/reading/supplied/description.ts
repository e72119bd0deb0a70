import { isSiteNotice } from '../siteNotices.ts';
import { type AdLine, seek } from './adLines.ts';
import { DELIVERY_HEADING, DELIVERY_TERMS } from './siteWording.ts';

const CUT_MARK = /(?:\.{3}|…)?\s?(?:see (?:more|less)|voir (?:plus|moins))$/i;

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
  if (line?.role === 'attributesHeading') return line.key !== 'details' || (below?.role === 'attribute' && !below.text.includes(':'));
  return endsAd(lines, index) || (line?.role === 'control' && below?.role === 'control');
}

/** A link, a price or "Urgent" at the end of a description is the seller's; the site's own wording there is not. */
const isSellers = ({ role, key, text }: AdLine): boolean =>
  role === 'words' ||
  (role !== 'control' && /^https?:|^urgent$/.test(key)) ||
  (/:\s*\S/.test(text) && role !== 'badge' && role !== 'place');

/** The description's lines on a page: under their heading or, where the site has none, the first words after the price and details. */
export function describedOnPage(lines: AdLine[], from: number): AdLine[] {
  const heading = seek(lines, from, ({ role }) => role === 'descriptionHeading' || role === 'otherAdsHeading');
  const limit = seek(lines, from, (_, index) => endsAd(lines, index));
  const start =
    lines[heading]?.role === 'descriptionHeading'
      ? heading
      : Math.min(
          seek(lines, from, ({ role }) => role === 'words'),
          limit
        );
  const run = lines.slice(
    start,
    seek(lines, start, (_, index) => endsDescription(lines, index))
  );
  return run.slice(0, run.findLastIndex(isSellers) + 1);
}

/** In typed text, all is the seller's but a price and attributes at the top and a notice at the bottom. */
export function describedInText(lines: AdLine[], from: number): AdLine[] {
  const run = lines.slice(
    seek(lines, from, line => line.role === 'descriptionHeading' || (isSellers(line) && !/price|attribute/.test(line.role)))
  );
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
