import type { Item } from './findItem.ts';

const NUMBER_WORDS = new Map(
  Object.entries({ deux: 2, trois: 3, quatre: 4, cinq: 5, six: 6, huit: 8, dix: 10, douze: 12, two: 2, three: 3, eight: 8 })
);
const LOT_OF =
  /\b(?:lot|lote|lotto|ensemble|set|pack|bundle|serie de) (?:de |of |di |(?!\d{3}))(\d{1,3})\b(?! (?:ans|mois|pieces?|cm|kg|l|v|go|places|pouces))/;
const TIMES = /(?<!\d )\bx (\d\d?)$/;
const VOLUMES = /\b(?:tomes?|t|vol|volumes?) 1 (?:a |au |to )(\d{1,3})\b/;
const COUNTED =
  /\b(\d{1,3}) (?:tomes|volumes|vols|albums|livres|books|romans|mangas|bds?|vinyles|records|dvds?|cds?|cartes|cards|steres)\b/;
const PAIR = /\bpaire?\b/;
const UNCOUNTED_LOT = /\b(?:lot|lote|lotto|integrale|collection complete)\b(?! \d{3})/;
const ITEMS_IN_UNCOUNTED_LOT = 3;
const LARGEST_BARE_COUNT = 30;

/** A count just before a noun, as in "4 chaises". */
export function countBefore(words: string[], position: number): number | null {
  const word = words[position - 1] ?? '';
  const count = NUMBER_WORDS.get(word) ?? Number(word);
  return Number.isInteger(count) && count >= 1 && count <= LARGEST_BARE_COUNT ? count : null;
}

/** How many items the title sells, when it says. */
export function readQuantity({ kind, model, start }: Item, words: string[]): number | null {
  const title = words.join(' ');
  if (model && kind.sector.id !== 'furniture') return Number(/^lot de (\d\d?) /.exec(title)?.[1]) || null;
  if (['furniture', 'home'].includes(kind.sector.id) && PAIR.test(title)) return 2;
  const counted = kind.sector.id === 'media' || ['trading-card', 'firewood'].includes(kind.id) ? COUNTED.exec(title) : null;
  const stated =
    LOT_OF.exec(title) ?? VOLUMES.exec(title) ?? counted ?? (kind.sector.category !== 'electronics' ? TIMES.exec(title) : null);
  const count = Number(stated?.[1]) || (start <= 2 ? (countBefore(words, 1) ?? countBefore(words, start)) : null);
  return count ?? (UNCOUNTED_LOT.test(title) ? Math.max(ITEMS_IN_UNCOUNTED_LOT, kind.usualQuantity) : null);
}
