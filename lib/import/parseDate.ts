import { isCalendarDate } from '@/lib/dates';

import { ImportError } from './ImportError';
import type { DateOrder } from './types';

export const DATE_ORDERS: readonly DateOrder[] = ['dayFirst', 'monthFirst', 'yearFirst'];

const MONTH_PREFIXES = ['jan', 'feb', 'mar', 'apr', 'ma[jy]', 'jun', 'jul', 'aug', 'sep', 'o[ck]t', 'nov', 'dec'].map(
  (prefix) => new RegExp(`^${prefix}`),
);
const ISO_DATE_PATTERN = /^(\d{4})[-/.] ?(\d{1,2})[-/.] ?(\d{1,2})(?!\d)/;
const COMPACT_DATE_PATTERN = /^(\d{4})(\d{2})(\d{2})(?!\d)/;
const NUMERIC_DATE_PATTERN = /^(\d{1,2})(?:[-/. ] ?)(\d{1,2})(?:[-/. ] ?| -)(\d{4}|\d{2})(?![\d:])/;
const DAY_MONTH_NAME_PATTERN =
  /^(?:[a-zåäö]+\.?,? ){0,2}(\d{1,2})(?::[ae]|st|nd|rd|th|\.)?[ -]?([a-z]{3,9})\.?,?[ -]?(\d{4}|\d{2})(?![\d:])/;
const MONTH_NAME_DAY_PATTERN = /^(?:[a-z]+,? )?([a-z]{3,9})\.? (\d{1,2})(?:st|nd|rd|th)?,? (\d{4})(?!\d)/;
const SERIAL_DATE_PATTERN = /^([1-7]\d{4})([.,]\d+)?$/;
const UNIX_EPOCH_SERIAL = 25569;
const MILLISECONDS_PER_DAY = 86_400_000;

/** A two-digit year is the latest such year that is not after `today`. */
function expandYear(year: string, today: string): number {
  if (year.length === 4) return Number(year);
  const currentYear = Number(today.slice(0, 4));
  return currentYear - ((currentYear - Number(year)) % 100);
}

function parseMonth(month: string): number {
  return Number(month) || MONTH_PREFIXES.findIndex((prefix) => prefix.test(month)) + 1;
}

/** Parses `text` as `YYYY-MM-DD`, ignoring a trailing time or interval end. `order` applies only where the text leaves it open. */
export function parseDate(text: string, order: DateOrder, today: string): string | null {
  if (isCalendarDate(text)) return text;

  const buildDate = (yearText = '', monthText = '', dayText = '') => {
    const [year, month, day] = [expandYear(yearText, today), parseMonth(monthText), Number(dayText)];
    const date = `${year}-${String(month).padStart(2, '0')}-${String(day).padStart(2, '0')}`;
    return isCalendarDate(date) ? date : null;
  };
  const value = text
    .toLowerCase()
    .replace(/\s+/g, ' ')
    .replace(/[\u2010-\u2015\u2212]/g, '-')
    .replace(/^'/, '');

  const iso = ISO_DATE_PATTERN.exec(value) ?? COMPACT_DATE_PATTERN.exec(value);
  if (iso) return buildDate(iso[1], iso[2], iso[3]);

  const numeric = NUMERIC_DATE_PATTERN.exec(value);
  if (numeric) {
    const [, first = '', second, third = ''] = numeric;
    // "3.5.2024" and the Swedish "3/5 2024" and "3/5-24" are written only with the day first.
    if (order === 'dayFirst' || /^\d+\.\s?\d+\.\s?\d{4}|^\d+\/\d+[ -]/.test(value))
      return buildDate(third, second, first);
    if (order === 'monthFirst') return buildDate(third, first, second);
    return first.length === 2 && third.length === 2 ? buildDate(first, second, third) : null;
  }

  // Swedish "240503".
  if (/^\d{6}$/.test(value)) return buildDate(value.slice(0, 2), value.slice(2, 4), value.slice(4));

  const dayFirst = DAY_MONTH_NAME_PATTERN.exec(value);
  if (dayFirst) return buildDate(dayFirst[3], dayFirst[2], dayFirst[1]);

  const monthFirst = MONTH_NAME_DAY_PATTERN.exec(value);
  if (monthFirst) return buildDate(monthFirst[3], monthFirst[1], monthFirst[2]);

  const serial = SERIAL_DATE_PATTERN.exec(value);
  return serial && new Date((Number(serial[1]) - UNIX_EPOCH_SERIAL) * MILLISECONDS_PER_DAY).toISOString().slice(0, 10);
}

/** Returns the order that explains every date of a column, and throws when several or none do. */
export function inferDateOrder(cells: Iterable<{ rowNumber: number; value: string }>, today: string): DateOrder {
  let possibleOrders = DATE_ORDERS;
  const orderDependentCells = [];
  for (const cell of cells) {
    if (!NUMERIC_DATE_PATTERN.test(cell.value)) continue;
    const dates = new Map(DATE_ORDERS.map((order) => [order, parseDate(cell.value, order, today)]));
    if (new Set(dates.values()).size === 1) continue;
    orderDependentCells.push({ cell, dates });
    possibleOrders = possibleOrders.filter((order) => dates.get(order));
  }

  const [firstOrder] = possibleOrders;
  const ambiguous = orderDependentCells.find(
    ({ dates }) => !firstOrder || possibleOrders.some((order) => dates.get(order) !== dates.get(firstOrder)),
  );
  if (ambiguous) throw new ImportError('ambiguousDateOrder', ambiguous.cell);
  return firstOrder ?? 'dayFirst';
}
