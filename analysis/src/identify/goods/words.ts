import { fold } from '../../text/fold.ts';

/** These describe the item, where any other "sans" starts a list of what is not sold. */
const LESS = /\b(sans|sin)[ -](?=fil\b|huile|sacs?\b|manches?\b|cable|aceite|bolsa|mangas)/g;

const SENTENCE_REWRITES: [RegExp, string][] = [
  [/[^\S\n]+/g, ' '],
  // Amounts are dropped, so that an asked price repeated in the text is never read as a model or a size.
  [/(?:\ba )?(?:\b(?:1 |\d\d?[.,])(?=\d{3}))?\d{1,6}(?:[.,]\d\d)? ?(?:€|euros?\b|eur\b)|\b(?:prix|price) ?:? ?€? ?\d+|€ ?\d+/g, ' , '],
  [/\b(?:a (?:vendre|saisir|debattre|reparer)|for (?:sale|parts)|pour pieces|para piezas)\b/g, ' , '],
  // Who it is for, where any other "pour" tells what it fits.
  [/\b(?:pour|for) (?=(?:femme|homme|enfant|bebe|fille|garcon|adulte|debutant|women|men|kid|baby|girl|boy|beginner)s?\b)/g, ''],
  // First names are not trousers.
  [/\bjean[- ]{1,3}(?=pierre|paul|luc|marie|claude|jacques|francois|louis|michel|marc|baptiste|christophe|de la )/g, 'jean'],
  [/''|[”″]/g, '"'],
  [/(\d|pro)\+(?![\da-z])/g, '$1 plus'],
  [/\b(\d\d?) ?[/+] ?(64|128|256|512)(?: ?g[ob]|\b)/g, '$1 go $2 go'],
  [/(\d) ?(?:e|eme|ieme|ere|st|nd|rd|th|a|da)? ?gen(?:eration|eracion)?\b/g, '$1 gen'],
  [/\bmk(?=[ \d]|i)/g, 'mark '],
  [/ - |[;|!\n]|(?<!\b(?:[a-z]|dr|st|mr))\. /g, ' , '],
];

const WORD = /[a-zß]+|\d+(?:[.,]\d(?!\d))?|[+,"%]/g;

const SPELLINGS = new Map(
  Object.entries({
    mk: 'mark',
    ii: '2',
    iii: '3',
    iv: '4',
    vi: '6',
    vii: '7',
    gb: 'go',
    giga: 'go',
    gigas: 'go',
    tb: 'to',
    '"': 'pouces',
    pouce: 'pouces',
    inch: 'pouces',
    inches: 'pouces',
    pulgadas: 'pouces',
    iohone: 'iphone',
    iphon: 'iphone',
    ihone: 'iphone',
    ifone: 'iphone',
    ipone: 'iphone',
    iphne: 'iphone',
    ipohne: 'iphone',
    swich: 'switch',
    swith: 'switch',
    termomix: 'thermomix',
    playsation: 'playstation',
    elec: 'electrique',
  })
);

/** Their singular is another word. */
const INVARIABLE = new Set(
  'vans lens bras places entrees pieces sous flats pumps jumelles baskets recettes cartouches medias tires roues'.split(' ')
);

const respell = (word: string): string => SPELLINGS.get(word) ?? (isNumber(word) ? word.replace(',', '.') : word);

const split = (folded: string): string[] =>
  folded.replace(/'s\b/g, '').replaceAll('œ', 'oe').replace(LESS, '$1').match(WORD)?.map(respell) ?? [];

/** Folded words and numbers, split where letters meet digits, with `,` for any break and `+` kept. */
export const wordsOf = (text: string): string[] =>
  split(SENTENCE_REWRITES.reduce((rewritten, [pattern, replacement]) => rewritten.replace(pattern, replacement), fold(text)));

/** The same for a name in the catalogue, which has no prices or asides to remove. */
export const wordsOfName = (name: string): string[] => split(fold(name));

export function isNumber(word = ''): boolean {
  return word >= '0' && word < ':';
}

export function isPlural(word = ''): boolean {
  return word.length > 3 && (word.endsWith('s') || word.endsWith('ux'));
}

/** Extends a phrase's key, which ignores spacing and plurals: "air pod" and "AirPods" share one. */
export function extendKey(key: string, word: string): string {
  if (isNumber(word)) return isNumber(key.at(-1)) ? `${key} ${word}` : key + word;
  return key + (isPlural(word) && !INVARIABLE.has(word) ? word.slice(0, -1) : word);
}

export function keyOf(words: string[]): string {
  return words.reduce(extendKey, '');
}
