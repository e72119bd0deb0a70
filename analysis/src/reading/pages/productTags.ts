import { parseAdLink } from '@analyser/contract/rules/links';
import { type AdFields, BLANK_AD } from '../../types/ad.ts';
import { categoryOfTrail } from '../siteCategories.ts';
import { at, attributesFrom, centsAt, currencyAt, firstAt, listAt, parseJson, textAt } from './json.ts';
import type { ScannedPage } from './scanPage.ts';

const SITE_SUFFIX = / \| (?:Vinted|Facebook|leboncoin).*/i;
const SITE_TITLE = /^(?:(?:facebook|vinted|leboncoin)(?:\.fr| marketplace)?$|marketplace$|log ?in|se connecter|connectez-vous)/i;

function findProduct({ scripts }: ScannedPage): unknown {
  return scripts
    .filter(({ attributes }) => attributes.type === 'application/ld+json')
    .flatMap(({ body }) => parseJson(body))
    .flatMap(node => listAt(node, '@graph') ?? node)
    .find(node => /^(?:Product|Vehicle|Car|Motorcycle)$/.test(firstAt(textAt, [node], '@type', '@type.0') ?? ''));
}

/** Sign-in and error pages have og tags too, so they count only when they name an ad's own address. */
function adTags({ meta }: ScannedPage): Record<string, string> {
  const address = meta.get('og:url')?.split('?')[0];
  const title = meta.get('og:title') ?? '';
  const repeatsTitle = SITE_SUFFIX.test(title) && meta.get('og:description')?.startsWith(title.replace(SITE_SUFFIX, ''));
  const namesAd = address ? parseAdLink(address)?.externalId : repeatsTitle;
  return namesAd && !SITE_TITLE.test(title) ? Object.fromEntries(meta) : {};
}

/** The ad as told to search engines and link previews: poorer than each site's own data, but steadier. */
export function readProductTags(page: ScannedPage): AdFields | null {
  const product = findProduct(page);
  const tags = adTags(page);
  const title = textAt(product, 'name') ?? textAt(tags, 'og:title')?.replace(SITE_SUFFIX, '');
  if (!title) return null;

  const offer = at(product, 'offers.0') ?? at(product, 'offers');
  const preview = textAt(tags, 'og:description');
  const titlePrefix = `${title} - `;
  return {
    ...BLANK_AD,
    title,
    askedPriceCents: firstAt(centsAt, [offer, tags], 'price', 'product:price:amount', 'og:price:amount'),
    currency: firstAt(currencyAt, [offer, tags], 'priceCurrency', 'product:price:currency', 'og:price:currency') ?? BLANK_AD.currency,
    description: textAt(product, 'description') ?? (preview?.startsWith(titlePrefix) ? preview.slice(titlePrefix.length) : preview),
    photosCount: listAt(product, 'image')?.length ?? null,
    attributes: attributesFrom([
      ['Marque', firstAt(textAt, [product], 'brand.name', 'brand')],
      ['Couleur', textAt(product, 'color')],
    ]),
    state: /SoldOut|OutOfStock/.test(textAt(offer, 'availability') ?? '') ? 'sold' : 'live',
    siteCategory: categoryOfTrail(textAt(product, 'category') ?? ''),
  };
}
