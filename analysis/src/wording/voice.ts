import { formatCents } from '@analyser/contract/rules/money';
import type { Locale } from '@analyser/contract/schemas/enums';
import type { Bilingual } from '../types/wording.ts';

/** Writes sentences, amounts and lists in one language. */
export interface Voice {
  locale: Locale;
  say: (text: Bilingual) => string;
  money: (cents: number, currency?: string) => string;
  range: (range: { lowCents: number; highCents: number }) => string;
  number: (value: number) => string;
  month: (isoDate: string) => string;
  list: (items: Bilingual[]) => string;
}

/** French punctuation and units must not start a line on their own. */
const bindPunctuation = (text: string): string => text.replace(/ ([:;?!»%])/g, '\u00A0$1').replaceAll('« ', '«\u00A0');

function createVoice(locale: Locale, region: string): Voice {
  const numbers = new Intl.NumberFormat(region, { maximumFractionDigits: 0 });
  const months = new Intl.DateTimeFormat(region, { month: 'long', year: 'numeric', timeZone: 'UTC' });
  const lists = new Intl.ListFormat(region);
  const money = (cents: number, currency?: string): string => formatCents(cents, locale, currency);
  return {
    locale,
    money,
    say: text => (locale === 'fr' ? bindPunctuation(text.fr) : text.en),
    range: ({ lowCents, highCents }) => [money(lowCents), { fr: 'à', en: 'to' }[locale], money(highCents)].join(' '),
    number: value => numbers.format(value),
    month: isoDate => months.format(new Date(isoDate)),
    list: items => lists.format(items.map(item => item[locale])),
  };
}

export const VOICES: Record<Locale, Voice> = { fr: createVoice('fr', 'fr-FR'), en: createVoice('en', 'en-GB') };
