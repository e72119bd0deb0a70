import { type Line, splitLines } from '../lines.ts';
import { isSiteNotice, REMOVED_NOTICE } from '../siteNotices.ts';
import { type Attribute, isCondition, readLabelled, readSummary, readVehicleSentence } from './attributes.ts';
import { type Price, readPriceLine } from './prices.ts';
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

function markAttributes(line: AdLine, next: AdLine | undefined): void {
  const labelled = readLabelled(line.text);
  if (labelled?.[1]) line.attributes = [labelled];
  else if (labelled && next && canBeValue(next)) {
    line.attributes = [[labelled[0], next.text]];
    next.role = 'attribute';
  } else if (isCondition(line.key) && next?.role === 'price') line.attributes = [['État', line.text]];
  else if (line.text.length <= LONGEST_SITE_LINE) line.attributes = [...readSummary(line.text), ...readVehicleSentence(line.text)];
  if (line.attributes.length) line.role = 'attribute';
}

export function readAdLines(source: string): AdLine[] {
  const lines = splitLines(source).map((line): AdLine => ({
    ...line,
    role: roleOf(line),
    prices: readPriceLine(line.key),
    attributes: [],
  }));
  lines.forEach((line, index) => {
    if (line.role === 'words' || line.role === 'place') markAttributes(line, lines[index + 1]);
  });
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
