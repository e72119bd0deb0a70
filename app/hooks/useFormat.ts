import { formatCents, toMajorUnits } from '@analyser/contract/rules/money';
import type { Ad } from '@analyser/contract/schemas/ad';
import type { Locale } from '@analyser/contract/schemas/enums';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { preferredLocale } from '../locales/i18n';

export interface Format {
  locale: Locale;
  money: (cents: number, currency?: string) => string;
  /** As it would be typed in a field. */
  amount: (cents: number) => string;
  range: (lowCents: number, highCents: number) => string;
  date: (instant: string) => string;
  dateTime: (instant: string) => string;
  adTitle: (ad: Ad) => string;
}

export function useFormat(): Format {
  const { t, i18n } = useTranslation();
  const locale = preferredLocale([i18n.language]);
  return useMemo(() => {
    const money = (cents: number, currency?: string): string => formatCents(cents, locale, currency);
    return {
      locale,
      money,
      amount: cents => toMajorUnits(cents).toLocaleString(locale, { useGrouping: false, minimumFractionDigits: cents % 100 === 0 ? 0 : 2 }),
      adTitle: ad => ad.title ?? t('adDetail.untitled', { site: t(`marketplace.${ad.marketplace}`) }),
      range: (low, high) => (low === high ? money(low) : `${money(low)} – ${money(high)}`),
      date: instant => t('common.date', { date: new Date(instant) }),
      dateTime: instant => t('common.dateTime', { date: new Date(instant) }),
    };
  }, [locale, t]);
}
