import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import type { Language } from '@/lib/catalog/types';
import { type CalendarDate, getPreviousDate, getYear } from '@/lib/dates';
import { formatDate, formatDateRange, formatDistance, formatMonth, formatNumber } from '@/lib/formatting';

import { useToday } from './useToday';

export function useLanguage(): Language {
  return useTranslation().i18n.language === 'sv' ? 'sv' : 'en';
}

/** The functions of `lib/formatting`, bound to the user's language. */
export function useFormatters() {
  const { t } = useTranslation();
  const language = useLanguage();
  const today = useToday();

  return useMemo(
    () => ({
      formatNumber: (value: number) => formatNumber(value, language),
      formatDistance: (distanceKm: number) => formatDistance(distanceKm, language),
      formatDate: (date: CalendarDate, pattern?: string) => formatDate(date, language, pattern),
      formatMonth: (month: number, width: 'narrow' | 'short' | 'long') => formatMonth(month, language, width),
      formatDateRange: (startDate: CalendarDate, endDate: CalendarDate) =>
        formatDateRange(startDate, endDate, language),
      /** "Today", "Yesterday", "3 May" within this year, or the full date. Null is a past tick. */
      formatRelativeDate(date: CalendarDate | null) {
        if (date === null) return t('common.pastTick');
        if (date === today) return t('common.today');
        if (date === getPreviousDate(today)) return t('common.yesterday');
        return formatDate(date, language, getYear(date) === getYear(today) ? 'd MMM' : undefined);
      },
    }),
    [language, t, today],
  );
}
