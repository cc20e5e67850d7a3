import type { Coordinates } from '@/lib/catalog/types';
import type { CalendarDate } from '@/lib/dates';
import { unescapeFormula } from '@/lib/export/csv';
import { validateCount, validateNote, validateObservedOn, validatePlaceName } from '@/lib/observations/validation';

import type { Field, Header } from './findHeader';
import { clearPlaceholder, isFalse, isTrue, parseCountCell } from './parseCells';
import { parseCoordinates, parsePosition, parseUnorderedCoordinates } from './parseCoordinates';
import { parseDate } from './parseDate';
import { isInSweden } from './swedishGeography';
import type { DateOrder, ImportSource, ObservationValues, RowProblem } from './types';

export interface Row {
  source: ImportSource;
  has(field: Field): boolean;
  /** The trimmed cell; empty when the column is absent. */
  get(field: Field): string;
  /** Free text, which the app's own export preserves exactly. */
  getText(field: Field): string;
}

export interface DateContext {
  dateOrder: DateOrder;
  today: CalendarDate;
}

const SERVICE_SOURCES: readonly ImportSource[] = ['artportalen', 'ebird', 'darwinCore'];
const SWEDEN_PATTERN = /^(se|swe|sweden|sverige)(-|$)/i;
const NOT_FOUND_PATTERN = /^(0|ej återfunnen|ej funnen|absent)$/i;

export function createRow(cells: readonly string[], { columns, source }: Pick<Header, 'columns' | 'source'>): Row {
  const getCell = (field: Field) => {
    const columnIndex = columns[field];
    return columnIndex === undefined ? '' : (cells[columnIndex] ?? '');
  };
  return {
    source,
    has: (field) => columns[field] !== undefined,
    get: (field) => getCell(field).trim(),
    getText: (field) =>
      source === 'blahake'
        ? unescapeFormula(getCell(field))
        : getCell(field).trim().normalize('NFC').replace(/\r\n/g, '\n'),
  };
}

export function getDateText(row: Row): string {
  if (!row.has('year')) return clearPlaceholder(row.get('date'));
  const [year, month, day] = [row.get('year'), row.get('month'), row.get('day')];
  if (!year && !month && !day) return '';
  return /^\d*$/.test(month) ? `${day}.${month}.${year}` : `${day} ${month} ${year}`;
}

function parseRowCoordinates(row: Row): Coordinates | RowProblem | null {
  const getAxis = (field: Field) => clearPlaceholder(row.get(field));
  const [north, east, x, y, position] = [
    getAxis('north'),
    getAxis('east'),
    getAxis('x'),
    getAxis('y'),
    getAxis('position'),
  ];
  const reject = (value: string): RowProblem => ({ reason: 'coordinatesInvalid', value: value.trim() });
  if (north || east) return parseCoordinates(north, east) ?? reject(`${north} ${east}`);
  if (row.has('x') && row.has('y') && (x || y)) return parseUnorderedCoordinates(x, y) ?? reject(`${x} ${y}`);
  return position ? (parsePosition(position) ?? reject(position)) : null;
}

function isAbroad(row: Row, coordinates: Coordinates | null): boolean {
  const country = row.source === 'ebird' ? row.get('region') : row.get('country');
  if (country) return !SWEDEN_PATTERN.test(country);
  return coordinates !== null && !isInSweden(coordinates);
}

function findStatusProblem(row: Row): RowProblem | null {
  const isNotFound =
    isTrue(row.get('notRefound')) ||
    isTrue(row.get('notFound')) ||
    NOT_FOUND_PATTERN.test(row.get('count')) ||
    NOT_FOUND_PATTERN.test(row.get('occurrenceStatus'));
  if (isNotFound) return { reason: 'notFound' };
  if (isTrue(row.get('uncertain'))) return { reason: 'uncertain' };
  // A checklist names every species and marks those seen.
  return row.has('ticked') && isFalse(row.get('ticked')) && !getDateText(row) ? { reason: 'notTicked' } : null;
}

/** Parses and validates everything in a row except its species. */
export function parseRow(
  row: Row,
  { dateOrder, today }: DateContext,
): Omit<ObservationValues, 'speciesId'> | RowProblem {
  const statusProblem = findStatusProblem(row);
  if (statusProblem) return statusProblem;

  const coordinates = parseRowCoordinates(row);
  if (coordinates && 'reason' in coordinates) return coordinates;
  if (SERVICE_SOURCES.includes(row.source) && isAbroad(row, coordinates)) return { reason: 'outsideSweden' };

  const dateText = getDateText(row);
  const observedOn = dateText ? parseDate(dateText, dateOrder, today) : null;
  const dateError = dateText ? validateObservedOn(observedOn ?? '', today) : null;
  if (dateError) return { reason: dateError, value: dateText };

  const count = parseCountCell(row.get('count'));
  if (count !== null && validateCount(count)) {
    return { reason: count > 0 ? 'countTooLarge' : 'countInvalid', value: row.get('count') };
  }

  const note = [row.getText('note'), row.getText('privateNote')].filter(Boolean).join('\n');
  const placeName = row.getText('placeName');
  const textError = validateNote(note) ?? validatePlaceName(placeName);
  if (textError) return { reason: textError };

  const siteId = (row.source === 'blahake' && row.get('siteId')) || null;
  return { observedOn, lat: coordinates?.lat ?? null, lng: coordinates?.lng ?? null, siteId, placeName, count, note };
}
