import type { Marketplace } from '@analyser/contract/schemas/enums';
import { type AdFields, BLANK_AD } from '../types/ad.ts';
import type { ImageText } from '../types/image.ts';
import { readAdText } from './supplied/readAdText.ts';
import { screenshotText } from './supplied/screenshotText.ts';

export interface Supplied {
  pastedText: string | null;
  screenshots: ImageText[];
  /** Not relied on: each site's layout is recognised from the content itself. */
  marketplace?: Marketplace | null;
}

/** Pasted text is exact, so it wins. Without a price it is likely the description alone, and the screenshot has the real title. */
function merge(pasted: AdFields, pictured: AdFields): AdFields {
  const [main, other] = pasted.askedPriceCents === null && pictured.askedPriceCents !== null ? [pictured, pasted] : [pasted, pictured];
  const stated = Object.entries(main).filter(([field, value]) => value !== BLANK_AD[field as keyof AdFields]);
  const displacedTitle = main === pictured && !pasted.description?.includes(pasted.title ?? '') ? pasted.title : null;
  const descriptions = new Set([displacedTitle, pasted.description, pictured.description].filter(Boolean));
  return {
    ...other,
    ...Object.fromEntries(stated),
    description: [...descriptions].join('\n') || null,
    attributes: { ...pictured.attributes, ...pasted.attributes },
  };
}

/** Reads what the buyer supplied in place of the page; null when nothing is readable. */
export function readSupplied({ pastedText, screenshots }: Supplied): AdFields | null {
  const pasted = readAdText(pastedText?.normalize() ?? '');
  const { text, title } = screenshotText(screenshots);
  const pictured = readAdText(text, title);
  return pasted && pictured ? merge(pasted, pictured) : (pasted ?? pictured);
}
