import { format } from 'date-fns/format';
import { isExists } from 'date-fns/isExists';
import { parseISO } from 'date-fns/parseISO';
import { subDays } from 'date-fns/subDays';

/** A `YYYY-MM-DD` string. It has no time zone, and its string order is date order. */
export type CalendarDate = string;

export const EARLIEST_DATE: CalendarDate = '1900-01-01';

/** Returns the date that `instant` has in the device's time zone. */
export function toCalendarDate(instant: Date): CalendarDate {
  return format(instant, 'yyyy-MM-dd');
}

/** Returns local midnight of `date`, for display and date pickers only. */
export function toLocalDate(date: CalendarDate): Date {
  return parseISO(date);
}

export function getYear(date: CalendarDate): number {
  return Number(date.slice(0, 4));
}

/** Returns the month from 1 to 12. */
export function getMonth(date: CalendarDate): number {
  return Number(date.slice(5, 7));
}

export function getPreviousDate(date: CalendarDate): CalendarDate {
  return toCalendarDate(subDays(toLocalDate(date), 1));
}

export function isCalendarDate(text: string): boolean {
  return /^\d{4}-\d{2}-\d{2}$/.test(text) && isExists(getYear(text), getMonth(text) - 1, Number(text.slice(8)));
}
