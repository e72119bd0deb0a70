import { parseAmount } from '@analyser/contract/rules/amounts';
import { LIMITS } from '@analyser/contract/rules/limits';
import { wholly } from '../lines.ts';
import { modelEnding } from './modelNames.ts';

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
  ...Object.entries({ euros: 'EUR', euro: 'EUR', '€': 'EUR', '£': 'GBP', quid: 'GBP', zł: 'PLN', kc: 'CZK', lei: 'RON', kr: 'SEK' }),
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
const MARK_AFTER = String.raw`(?<![\da-z]|\d[.,])(?<number>${NUMBER})(?:[.,]-)?(?:e(?![a-z\d-])|(?<=\d[05]) e(?![a-z\d-]| ?(?:\d|tech|hdi|tron))|(?<kilo> ?k)? ?(?<mark>${MARK}|balles)(?:(?<=€)(?<cents>${CENTS_AFTER_MARK}|uros?)?|(?![a-z])))`;
const MARK_BEFORE = String.raw`(?:(?<![a-z])|(?=[€£$]))(?<markBefore>${MARK}) ?(?<numberAfter>${NUMBER})`;
const MENTION = new RegExp(`${MARK_AFTER}|${MARK_BEFORE}`, 'g');

/** In "taille 38 120 €", the space does not part thousands. */
const NUMBER_OF_THE_ITEM = /\b(?:taille|pointure|size|lot de) \d{1,2} (?=\d{3}(?![\d ]\d))/g;

/** Nor does it where the thousands would be absurd: "TV LG 55 300 €". A Ford Galaxy or a Hermès bag may cost that. */
const SIZE_OF_THE_ITEM =
  /^(?!.{0,20}(?:ford|hermes))(?:\S{1,12} ){0,2}(?:tv|tele|televis\w+|ecran|macbook|imac|iphone|ipad|galaxy|velo|vtt|jantes?|nike|adidas|watch|sac|baskets|chaussures|bottes|robe|veste|manteau|jean)\b[^€]{0,30}? \d{2} (?=\d{3} ?(?:€|e))/g;

/** Few things are worth six figures: "Carrera S 124 900 €" is, "Peugeot 106 800 €" and "Galaxy S23 256 550 €" are not. */
const WORTH_SIX_FIGURES =
  /\b(?:porsche|911|carrera|ferrari|lamborghini|bentley|aston|mclaren|rolls|maserati|corvette|amg|audi (?:r8|rs)|bmw m\d|range rover|camping[- ]car|patek|audemars)/;
const FIRST_OF_SIX_FIGURES = new RegExp(
  String.raw`(?=\d{3} \d{3} ?[€e])(?<=[a-z]\d{0,2} )(?<!\b(?:prix|price|a|de|pour|for|vendue?|asking) )\d{3} (?!0)(?<!${WORTH_SIX_FIGURES.source}.{1,80}[12]\d\d )`,
  'g'
);

const partNumbers = (key: string, pattern: RegExp): string => key.replace(pattern, words => `${words.trimEnd()};`);

const BEFORE_HUNDREDS = /(?<=\d) (?=[1-9]\d\d ?[€e])/g;
const MOST_OVER_NEW_PRICE = 1.5;

/** "JBL Charge 5 100 €" names a model that never cost thousands; "MacBook Pro 1 250 €" does not. */
function partAfterModel(space: string, at: number, key: string): string {
  const thousands = Number(/ (\d+)$/.exec(key.slice(Math.max(at - 4, 0), at))?.[1]);
  const model = thousands ? modelEnding(key.slice(0, at)) : undefined;
  return model && 1000 * thousands > MOST_OVER_NEW_PRICE * model.newPrice ? ';' : space;
}

/** Every amount with a currency in folded text. */
export function findMentions(key: string): Mention[] {
  const parted = [NUMBER_OF_THE_ITEM, SIZE_OF_THE_ITEM, FIRST_OF_SIX_FIGURES]
    .reduce(partNumbers, key)
    .replace(BEFORE_HUNDREDS, partAfterModel);
  return [...parted.matchAll(MENTION)].flatMap(({ 0: text, index: start, groups = {} }) => {
    const amount = parseAmount(groups.number ?? groups.numberAfter ?? '');
    const cents = (amount ?? Infinity) * (groups.kilo ? 1000 : 1) + (Number(groups.cents) || 0);
    const currency = CURRENCIES.get(groups.mark ?? groups.markBefore ?? '') ?? 'EUR';
    return cents <= LIMITS.priceCents ? { cents, currency, start, end: start + text.length } : [];
  });
}

const FREE = wholly(/(?:(?:prix|price) )?(?:gratuit|free|don|don gratuit|a donner|gratis)/);
const WORDS_BESIDE_A_PRICE =
  /\b(?:prix(?: de vente| demande| en baisse)?|(?:asking )?price|tarif|ttc|fermes?|fixe|firm|(?:a|non) (?:debattre|negocier|negociable)|negociable|negotiable|nego|o[bn]o|baisse de|in stock|en stock|disponible|vendu|sold|pending|(?:tres )?bonne affaire|equitable)\b/g;
const STRUCK = /.[\u0335\u0336]|~~[^~]+~~/g;
/** What a site may put on the price's own line. */
const SITE_TAIL =
  /(?<=[\d€])[ ·•|(-]+(?:publiee?|listed|livraison ?:? (?:des|a partir|possible|disponible)|(?:ou|soit|des) (?=.*mois)).*|(?<=€.+€[\d.]*) ?(?:inclu|protection).*/;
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
