import type { ComputerParts } from '../../types/goods.ts';
import { scan } from './scan.ts';

const INTEL = /\bi ([3579])\b(?: (?:(1[0-4])\d{2,3}|([2-9])\d{3}|(\d\d?) (?:gen|th|eme))\b)?/;
const RYZEN = /\bryzen ([3579])\b(?: (?:pro )?([1-9])\d{3}\b)?/;
const ENTRY_LEVEL = /\b(?:celeron|pentium|atom|athlon|core 2|n (?:95|100|4020|4500))\b/;
const MEMORY = /\b(2|4|6|8|12|16|24|32|48|64) go\b/g;

/** Intel brought out about one generation a year, as AMD did with its thousands. */
const INTEL_GENERATION_ZERO = 2010;
const RYZEN_GENERATION_ZERO = 2016;

function readProcessor(text: string): ComputerParts['processor'] {
  const intel = INTEL.exec(text);
  const match = intel ?? RYZEN.exec(text);
  if (!match) return ENTRY_LEVEL.test(text) ? { tier: 1, year: null } : null;
  const generation = Number(match.slice(2).find(Boolean));
  return { tier: Number(match[1]), year: generation ? (intel ? INTEL_GENERATION_ZERO : RYZEN_GENERATION_ZERO) + generation : null };
}

/** What a computer of no known model is made of; null when the ad names neither its processor nor its graphics card. */
export function readParts(words: string[]): ComputerParts | null {
  const text = words.join(' ');
  const processor = readProcessor(text);
  const cardAt = words.findIndex(word => ['rtx', 'gtx', 'rx'].includes(word));
  const graphics = cardAt === -1 ? null : (scan(words.slice(cardAt, cardAt + 4)).models[0]?.entry ?? null);
  const memories = [...text.matchAll(MEMORY)].map(match => Number(match[1]));
  return processor || graphics ? { processor, graphics, memoryGb: memories.length > 0 ? Math.max(...memories) : null } : null;
}
