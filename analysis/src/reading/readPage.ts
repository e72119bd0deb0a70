import type { Marketplace } from '@analyser/contract/schemas/enums';
import type { AdFields } from '../types/ad.ts';
import { fitTitle, toKey } from './lines.ts';
import { readFacebookPage } from './pages/facebook.ts';
import { readLeboncoinPage } from './pages/leboncoin.ts';
import { readProductTags } from './pages/productTags.ts';
import { type ScannedPage, scanPage } from './pages/scanPage.ts';
import { readVintedPage } from './pages/vinted.ts';
import { REMOVED_NOTICE } from './siteNotices.ts';

interface PageLink {
  marketplace: Marketplace | null;
  externalId: string | null;
}

const SITE_READERS: Record<Marketplace, (page: ScannedPage, externalId: string | null) => AdFields | null> = {
  leboncoin: readLeboncoinPage,
  facebook: readFacebookPage,
  vinted: readVintedPage,
};

function findAd(page: ScannedPage, { marketplace, externalId }: PageLink): AdFields | null {
  for (const read of marketplace ? [SITE_READERS[marketplace]] : Object.values(SITE_READERS)) {
    const ad = read(page, externalId);
    if (ad) return ad;
  }
  return null;
}

function saysRemoved(page: ScannedPage, html: string): boolean {
  if (html.includes('login_form')) return false;
  return html.includes('CometErrorRoute') || page.texts.some(text => REMOVED_NOTICE.test(toKey(text)));
}

/** Vinted may answer for a removed item with its usual page, minus the item. */
const isEmptyVintedPage = ({ scripts, texts }: ScannedPage): boolean =>
  scripts.some(({ body }) => body.includes('__next_f')) && !texts.some(text => /session|captcha|just a moment/i.test(text));

/** The ad is looked for first: good pages also name the captcha services and hold every error message. */
export function readPage(html: string, link: PageLink): AdFields | 'removed' | 'blocked' {
  const page = scanPage(html);
  const ad = findAd(page, link) ?? (saysRemoved(page, html) ? 'removed' : readProductTags(page));
  if (ad === null) return link.marketplace === 'vinted' && isEmptyVintedPage(page) ? 'removed' : 'blocked';
  return ad === 'removed' ? ad : { ...ad, title: ad.title && fitTitle(ad.title.replace(/\s+/g, ' ')) };
}
