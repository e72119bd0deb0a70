import type { Locale } from '@analyser/contract/schemas/enums';
import { COMMON_WORDS } from '../knowledge/language/grammar.ts';
import { fold } from '../text/fold.ts';
import type { AdFields } from '../types/ad.ts';
import { wordSet } from './parsing/words.ts';

const french = wordSet(COMMON_WORDS.fr);
const english = wordSet(COMMON_WORDS.en);

/** French unless the ad is clearly English: product names alone ("The North Face") are English everywhere. */
export function languageOf({ title, description }: AdFields): Locale {
  const words = fold(`${title ?? ''} ${description ?? ''}`).split(/[^a-z]+/);
  const count = (common: Set<string>): number => words.filter(word => common.has(word)).length;
  return count(english) > count(french) + 1 ? 'en' : 'fr';
}
