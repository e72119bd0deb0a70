import { type Line, splitLines } from '../lines.ts';
import { isSiteNotice, REMOVED_NOTICE } from '../siteNotices.ts';
import { type Attribute, isCondition, isSize, LISTING_DETAIL, readLabelled, readSummary, readVehicleSentence } from './attributes.ts';
import { findMentions, type Price, readPriceLine } from './prices.ts';
import * as wording from './siteWording.ts';

/** `words` is all that is not recognised as the site's: the title and the description are among them. */
export type Role =
  | 'words'
  | 'price'
  | 'attribute'
  | 'control'
  | 'badge'
  | 'place'
  | 'descriptionHeading'
  | 'attributesHeading'
  | 'afterDescription'
  | 'otherAdsHeading';

export interface AdLine extends Line {
  role: Role;
  prices: Price[];
  attributes: Attribute[];
}

const LONGEST_SITE_LINE = 250;
const LONGEST_VALUE = 80;

const ROLES: [Role, ...RegExp[]][] = [
  ['otherAdsHeading', wording.OTHER_ADS_HEADING],
  ['attributesHeading', wording.ATTRIBUTES_HEADING],
  ['afterDescription', wording.AFTER_DESCRIPTION],
  ['control', wording.MENU_ITEM, wording.BUTTON, wording.BREADCRUMB],
  [
    'badge',
    wording.BADGE,
    wording.LISTED,
    wording.BUYER_PROTECTION,
    REMOVED_NOTICE,
    /^.\u0336/,
    ...Object.values(wording.STATE_BADGE).map(onItsOwn),
  ],
];

function onItsOwn({ source }: RegExp): RegExp {
  return new RegExp(`${source}$`);
}

const isMenuBar = (key: string): boolean => key.split(/ ?[·•|] ?/).filter(item => wording.MENU_ITEM.test(item)).length > 1;

/** The role that a line has whatever surrounds it. */
export function roleOf({ text, key }: Pick<Line, 'text' | 'key'>): Role {
  if (wording.DESCRIPTION_HEADING.test(key)) return 'descriptionHeading';
  if (isSiteNotice(key) || /^https?:\S+$/.test(key)) return 'badge';
  if (key.length > LONGEST_SITE_LINE) return 'words';
  if (readPriceLine(key).length) return 'price';
  const role = ROLES.find(([, ...patterns]) => patterns.some(pattern => pattern.test(key)))?.[0];
  if (role) return role;
  if (isMenuBar(key)) return 'control';
  return wording.PLACE.test(text) ? 'place' : 'words';
}

const canBeValue = (line: AdLine): boolean =>
  !/Heading|afterDescription|price/.test(line.role) && line.text.length <= LONGEST_VALUE && !readLabelled(line.text);

/** Sellers write "Marque : Zara"; the sites use no colon. */
export const isSitesAttribute = (line: AdLine | undefined): boolean => line?.role === 'attribute' && !line.text.includes(':');

function mark(line: AdLine, ...attributes: Attribute[]): void {
  line.role = 'attribute';
  line.attributes = attributes;
}

function markKnownAttribute(above: AdLine | undefined, line: AdLine, below: AdLine | undefined): void {
  const labelled = readLabelled(line.text);
  const followsTitle = above?.role === 'words' || above?.role === 'price' || above?.role === 'badge';
  const summary = followsTitle && line.text.length <= LONGEST_SITE_LINE ? readSummary(line.text) : [];
  const stated = labelled?.[1] ? [labelled] : [...summary, ...readVehicleSentence(line.text)];
  if (stated.length) mark(line, ...stated);
  else if (labelled && below && canBeValue(below)) {
    mark(line);
    mark(below, [labelled[0], below.text]);
  }
}

/** Some browsers copy Vinted's size, condition and brand as a line each. */
function markSplitSummary(lines: AdLine[], index: number): void {
  const [size, condition, brand, price] = [-1, 0, 1, 2].map(offset => lines[index + offset]);
  const hasBrand =
    brand?.role === 'words' &&
    price?.role === 'price' &&
    lines.slice(index, index + 6).some(({ key }) => wording.BUYER_PROTECTION.test(key));
  if (condition?.role !== 'words' || !size || !(hasBrand || brand?.role === 'price')) return;
  mark(condition, ['État', condition.text]);
  if (hasBrand) mark(brand, ['Marque', brand.text]);
  if (isSize(size.key)) mark(size, ['Taille', size.text]);
}

/** Two short lines between two of the site's attributes are one more, with a label that is not in our list. */
function markUnknownAttribute([above, label, value, below]: AdLine[]): void {
  if (label?.role !== 'words' || !value || !canBeValue(value) || value.role === 'attribute' || !/^\D{3,30}$/.test(label.text)) return;
  if (!isSitesAttribute(above) || !isSitesAttribute(below) || above?.attributes[0]?.[0] === LISTING_DETAIL) return;
  mark(label);
  mark(value, [label.text, value.text]);
}

function toAdLine(line: Line, index: number, lines: Line[]): AdLine {
  // Sellers misfile goods under rentals, where Facebook shows the price as a rent.
  const rent = wording.RENTALS.test(lines[index + 1]?.key ?? '') ? findMentions(line.key) : [];
  const role = wording.MESSAGE_PROMPT.test(lines[index - 1]?.key ?? '') && line.key.endsWith('?') ? 'control' : roleOf(line);
  return { ...line, role: rent.length ? 'price' : role, prices: role === 'price' ? readPriceLine(line.key) : rent, attributes: [] };
}

export function readAdLines(source: string): AdLine[] {
  const lines = splitLines(source)
    .filter(({ key }) => key !== '·')
    .map(toAdLine);
  lines.forEach((line, index) => {
    if (line.role === 'words' || line.role === 'place') markKnownAttribute(lines[index - 1], line, lines[index + 1]);
    if (isCondition(line.key)) markSplitSummary(lines, index);
  });
  lines.forEach((_, index) => markUnknownAttribute(lines.slice(index, index + 4)));
  return lines;
}

/** The first index from `from` on that passes the test, else the number of lines. */
export function seek(lines: AdLine[], from: number, test: (line: AdLine, index: number) => boolean): number {
  const found = lines.findIndex((line, index) => index >= from && test(line, index));
  return found < 0 ? lines.length : found;
}

/** Copied from a site's page, as against typed or copied from the description alone. */
export const isFromPage = (lines: AdLine[]): boolean =>
  lines.some(({ key }) => wording.LISTED.test(key) || wording.BUYER_PROTECTION.test(key) || wording.BREADCRUMB.test(key)) ||
  lines.filter(({ role }) => ['control', 'attributesHeading', 'afterDescription', 'otherAdsHeading'].includes(role)).length > 1;
