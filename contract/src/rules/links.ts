import type { Marketplace } from '../schemas/enums.ts';

export interface AdLink {
  marketplace: Marketplace;
  /** Null when the link is on the site but names no ad, as Facebook's share links do. */
  externalId: string | null;
  /** The canonical form: https, the site's main host, no tracking. */
  url: string;
}

interface Address {
  host: string;
  path: string;
  parameters: string[];
}

const VINTED_ENDINGS = 'at be co.uk com com.au cz de dk ee es fi fr gr hr hu ie it lt lu lv nl pl pt ro se si sk'.split(' ');

const SITES: { domain: string; marketplace: Marketplace }[] = [
  { domain: 'leboncoin.fr', marketplace: 'leboncoin' },
  { domain: 'facebook.com', marketplace: 'facebook' },
  ...VINTED_ENDINGS.map(ending => ({ domain: `vinted.${ending}`, marketplace: 'vinted' as const })),
];

/** Each pattern captures the ad's id. */
const AD_PATHS: Record<Marketplace, RegExp[]> = {
  leboncoin: [/^\/(?:ad|offre)\/(?:[\w-]+\/)?(\d+)(?:\.html?)?$/i, /^\/[\w-]+\/(\d+)\.html?$/i, /^\/(?!boutique|profil)[\w-]+\/(\d{9,})$/i],
  vinted: [/^\/items\/(\d+)(?:[-/]|$)/i, /^\/(?!(?:members?|catalog|brands?|help|inbox)\/)(?:[^/\d][^/]*\/)+(\d{6,})-[^/]*$/i],
  facebook: [/^\/(?:marketplace\/(?:[\w-]+\/)?item|commerce\/listing)\/(\d+)(?:\/|$)/i],
};

/** The sites' sign-in and redirect pages carry the real link in one of these. */
const FORWARDING_PARAMETER = /^(?:next|ref_url|u)=/;
const TRACKING_PARAMETER = /^(?:utm_|at_|_|ref|notif_|(?:fbclid|mibextid|rdid|sfnsn|share_id|share_url|xtor|locale)(?:=|$))/i;
const ADDRESS = /^(?:https?:\/\/)?([a-z\d.-]+)(?::(?:80|443))?(\/[^?#]*)?(?:\?([^#]*))?(?:#|$)/i;
/** Spaces, invisible marks, quotes, brackets and emoji. */
const WORD_BREAK = /[\s\u200B-\u200F\u202A-\u202E\u2060-\u2069<>"`«»“”()[\]\u2190-\u2BFF\u{1F000}-\u{1FAFF}]+|\uFE0F/u;
const SENTENCE_PUNCTUATION = ".,;:!?'’…*";

function siteOfHost(host: string): (typeof SITES)[number] | undefined {
  const name = `.${host.toLowerCase().replace(/\.$/, '')}`;
  return SITES.find(({ domain }) => name.endsWith(`.${domain}`));
}

export const marketplaceOfHost = (host: string): Marketplace | null => siteOfHost(host)?.marketplace ?? null;

// React Native's URL class does not parse as the standard does, and the app and the server must agree on every link.
function parseAddress(link: string): Address | null {
  const [, host, path = '', query = ''] = ADDRESS.exec(link) ?? [];
  return host ? { host, path: path.replace(/\/$/, ''), parameters: query.split('&').filter(Boolean) } : null;
}

function forwardedLink({ host, parameters }: Address): string | null {
  const parameter = parameters.find(each => FORWARDING_PARAMETER.test(each));
  if (!parameter) return null;
  const target = parameter.replace(FORWARDING_PARAMETER, '').replace(/%[2-7][\da-f]/gi, decodeURIComponent);
  return target.startsWith('/') ? `${host}${target}` : target;
}

function canonicalPath(marketplace: Marketplace, id: string, path: string): string {
  if (marketplace === 'vinted') return `/items/${id}`;
  if (marketplace === 'facebook') return `/marketplace/item/${id}/`;
  const category = /\/(?!(?:vi|ad|offre)\/)([\w-]+)\//.exec(path.toLowerCase())?.[1];
  return category ? `/ad/${category}/${id}` : `/vi/${id}.htm`;
}

function toAdLink(link: string, forwardsLeft: number): AdLink | null {
  const address = parseAddress(link);
  const site = address && siteOfHost(address.host);
  if (!address || !site) return null;
  const { marketplace } = site;
  const origin = `https://www.${site.domain}`;

  const externalId = AD_PATHS[marketplace].map(pattern => pattern.exec(address.path)?.[1]).find(Boolean);
  if (externalId) return { marketplace, externalId, url: origin + canonicalPath(marketplace, externalId, address.path) };

  const forwarded = forwardedLink(address);
  if (forwarded) return forwardsLeft > 0 ? toAdLink(forwarded, forwardsLeft - 1) : null;

  const query = address.parameters.filter(parameter => !TRACKING_PARAMETER.test(parameter)).sort();
  return { marketplace, externalId: null, url: `${origin}${address.path}/${query.length ? `?${query.join('&')}` : ''}` };
}

/** A link may touch the word before it, but one inside another link's path or query is not the link that was shared. */
function linkInWord(word: string): string {
  const scheme = word.search(/https?:\/\//i);
  const start = scheme > 0 && !/[/=#]/.test(word.slice(0, scheme)) ? scheme : 0;
  let end = word.length;
  while (end > start && SENTENCE_PUNCTUATION.includes(word.charAt(end - 1))) end -= 1;
  return word.slice(start, end);
}

/** The first link to an ad in any shared text, else its first link to a supported site, else null. */
export function parseAdLink(text: string): AdLink | null {
  const links = text.split(WORD_BREAK).flatMap(word => toAdLink(linkInWord(word), 2) ?? []);
  return links.find(link => link.externalId) ?? links[0] ?? null;
}

/** Equal for every link to the same ad. */
export const adKey = (link: AdLink): string => `${link.marketplace}:${link.externalId ?? link.url}`;
