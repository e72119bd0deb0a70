import { parseAmount } from '@analyser/contract/rules/amounts';
import { LIMITS } from '@analyser/contract/rules/limits';
import { wholly } from '../lines.ts';

export interface Price {
  cents: number;
  currency: string;
}

export interface Mention extends Price {
  start: number;
  end: number;
}

const CODES = 'eur usd gbp chf cad aud sek dkk nok pln czk huf ron mxn'.split(' ');
const CURRENCIES = new Map([
  ...Object.entries({ euros: 'EUR', euro: 'EUR', '€': 'EUR', '£': 'GBP', zł: 'PLN', kc: 'CZK', lei: 'RON', kr: 'SEK' }),
  ...Object.entries({
    ca$: 'CAD',
    c$: 'CAD',
    '$ ca': 'CAD',
    $ca: 'CAD',
    au$: 'AUD',
    a$: 'AUD',
    mx$: 'MXN',
    us$: 'USD',
    $us: 'USD',
    $: 'USD',
  }),
  ...CODES.map(code => [code, code.toUpperCase()] as const),
]);

const MARK = [...CURRENCIES.keys()].join('|').replaceAll('$', '\\$');
const NUMBER = /(?:[1-9]\d{0,2}(?:[ .,']\d{3}){1,2}|\d{1,8})(?:[.,]\d{1,2})?(?!\d)/.source;
const CENTS_AFTER_MARK = String.raw`\d{2}(?![\d%]|[.,]\d| \d{3}| ?€)`;
const MARK_AFTER = String.raw`(?<![\da-z]|\d[.,])(?<number>${NUMBER})(?:e(?![a-z\d-])|(?<kilo> ?k)? ?(?<mark>${MARK}|balles)(?:(?<=€)(?<cents>${CENTS_AFTER_MARK}|uros?)?|(?![a-z])))`;
const MARK_BEFORE = String.raw`(?:(?<![a-z])|(?=[€£$]))(?<markBefore>${MARK}) ?(?<numberAfter>${NUMBER})`;
const MENTION = new RegExp(`${MARK_AFTER}|${MARK_BEFORE}`, 'g');

/** In "iPhone 13 450 €" and "taille 38 120 €", the space does not part thousands. */
const NUMBER_OF_THE_ITEM =
  /\b(?:iphone|ipad|pixel|galaxy|note|playstation|ps|switch|series?|watch|jordan|max|air|pro|mini|hero|quest|taille|pointure|size|lot de) \d{1,2} (?=\d{3}(?![\d ]\d))/g;

/** Nor does it where the thousands would be absurd: "Galaxy S23 256 550 €", "TV LG 55 300 €". A Ford Galaxy is a car. */
const SIZE_OF_THE_ITEM =
  /(?<=[a-z]\d{0,2} )(?<!\b(?:prix|price|a|de|pour|for|vendue?|asking) )\d{3} (?=\d{3} ?(?:€|e))|^(?:(?!ford)\S{1,12} ){0,2}(?:tv|tele|televis\w+|ecran|macbook|imac|iphone|ipad|galaxy|velo|vtt|jantes?|nike|adidas|watch|sac|baskets|chaussures|bottes|robe|veste|manteau|jean)\b[^€]{0,30}? \d{2} (?=\d{3} ?(?:€|e))/g;

const partNumbers = (key: string, pattern: RegExp): string => key.replace(pattern, words => `${words.trimEnd()};`);

/** Every amount with a currency in folded text. */
export function findMentions(key: string): Mention[] {
  const parted = [NUMBER_OF_THE_ITEM, SIZE_OF_THE_ITEM].reduce(partNumbers, key);
  return [...parted.matchAll(MENTION)].flatMap(({ 0: text, index: start, groups = {} }) => {
    const amount = parseAmount(groups.number ?? groups.numberAfter ?? '');
    const cents = (amount ?? Infinity) * (groups.kilo ? 1000 : 1) + (Number(groups.cents) || 0);
    const currency = CURRENCIES.get(groups.mark ?? groups.markBefore ?? '') ?? 'EUR';
    return cents <= LIMITS.priceCents ? { cents, currency, start, end: start + text.length } : [];
  });
}

const FREE = wholly(/(?:(?:prix|price) )?(?:gratuit|free|don|don gratuit|a donner|gratis)/);
const WORDS_BESIDE_A_PRICE =
  /\b(?:prix(?: de vente| demande| en baisse)?|(?:asking )?price|tarif|ttc|fermes?|fixe|firm|(?:a|non) (?:debattre|negocier|negociable)|negociable|negotiable|nego|o[bn]o|baisse de|in stock|en stock|disponible|vendu|sold|pending|livraison (?:possible|disponible)|(?:tres )?bonne affaire|equitable)\b/g;
const STRUCK = /.[\u0335\u0336]|~~[^~]+~~/g;
/** What a site may put on the price's own line. */
const SITE_TAIL =
  /(?<=[\d€])[ ·•|(-]+(?:publiee?|listed|livraison ?:? (?:des|a partir)|(?:ou|soit|des) (?=.*mois)).*|(?<=€.+€[\d.]*) ?(?:inclu|protection).*/;
const LONGEST_PRICE_LINE = 80;

const wordsOf = (text: string): string => text.replace(/[^a-z\d]+/g, ' ').trim();

/** The prices of a line that holds nothing else, as the sites show them under a title: the live one, perhaps a struck one. */
export function readPriceLine(key: string): Price[] {
  if (key.length > LONGEST_PRICE_LINE || key.startsWith('+')) return [];
  const unstruck = key
    .replace(STRUCK, '')
    .replace(SITE_TAIL, '')
    .replace(/^(gratuit|free)(?=\d)/, '$1 ');
  const mentions = findMentions(unstruck);
  const around = [0, ...mentions.map(({ end }) => end)].map((from, index) => unstruck.slice(from, mentions[index]?.start));
  const words = wordsOf(around.join(' ').replace(/[\d.,]{1,5} ?%/g, ''));
  if (FREE.test(words)) return [{ cents: 0, currency: mentions[0]?.currency ?? 'EUR' }, ...mentions];
  return words.replace(WORDS_BESIDE_A_PRICE, '').trim() ? [] : mentions;
}
