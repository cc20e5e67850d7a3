import { format } from 'date-fns/format';
import { enGB } from 'date-fns/locale/en-GB';
import { sv } from 'date-fns/locale/sv';

import type { Language } from './catalog/types';
import { type CalendarDate, getYear, toLocalDate } from './dates';

const DATE_LOCALES = { en: enGB, sv };
const NUMBER_SEPARATORS = { en: { group: ',', decimal: '.' }, sv: { group: '\u00a0', decimal: ',' } };

export function formatNumber(value: number, language: Language, fractionDigitCount = 0): string {
  const { group, decimal } = NUMBER_SEPARATORS[language];
  const [integerPart = '', fractionPart] = value.toFixed(fractionDigitCount).split('.');
  const groupedPart = integerPart.replace(/\B(?=(\d{3})+$)/g, group);
  return fractionPart === undefined ? groupedPart : groupedPart + decimal + fractionPart;
}

export function formatDistance(distanceKm: number, language: Language): string {
  if (distanceKm < 0.1) return `${Math.round(distanceKm * 1000)}\u00a0m`;
  if (distanceKm < 0.995) return `${Math.round(distanceKm * 100) * 10}\u00a0m`;
  return `${formatNumber(distanceKm, language, distanceKm < 9.95 ? 1 : 0)}\u00a0km`;
}

/** `pattern` is a date-fns format string. */
export function formatDate(date: CalendarDate, language: Language, pattern = 'd MMM yyyy'): string {
  return format(toLocalDate(date), pattern, { locale: DATE_LOCALES[language] });
}

/** `month` is from 1 to 12. */
export function formatMonth(month: number, language: Language, width: 'narrow' | 'short' | 'long'): string {
  const pattern = { narrow: 'LLLLL', short: 'LLL', long: 'LLLL' }[width];
  return format(new Date(2000, month - 1), pattern, { locale: DATE_LOCALES[language] }).replace('.', '');
}

/** Leaves out the month and year of `startDate` where `endDate` repeats them: "1–7 May 2026". */
export function formatDateRange(startDate: CalendarDate, endDate: CalendarDate, language: Language): string {
  const endText = formatDate(endDate, language);
  if (startDate === endDate) return endText;
  if (startDate.slice(0, 7) === endDate.slice(0, 7)) return `${formatDate(startDate, language, 'd')}–${endText}`;
  const startPattern = getYear(startDate) === getYear(endDate) ? 'd MMM' : undefined;
  return `${formatDate(startDate, language, startPattern)} – ${endText}`;
}

/** Joins the non-empty `parts` with a middle dot. */
export function joinDetails(...parts: (string | null | undefined | false)[]): string {
  return parts.filter(Boolean).join(' · ');
}

/** Joins `items` as a sentence does: "a, b and c". */
export function formatList(items: readonly string[], language: Language): string {
  const conjunction = language === 'sv' ? ' och ' : ' and ';
  return [items.slice(0, -1).join(', '), items.at(-1)].filter(Boolean).join(conjunction);
}

/** Formats a duration as `m:ss`. */
export function formatDuration(seconds: number): string {
  const wholeSeconds = Math.round(seconds);
  return `${Math.floor(wholeSeconds / 60)}:${String(wholeSeconds % 60).padStart(2, '0')}`;
}

/** Formats the time of day in the device's time zone as `HH:mm`. */
export function formatTime(instant: Date | number | string): string {
  return format(instant, 'HH:mm');
}
