import { type CalendarDate, EARLIEST_DATE, isCalendarDate } from '../dates';
import { countCodePoints } from '../text';

export const MAX_COUNT = 9999;
export const MAX_NOTE_LENGTH = 1000;
const MAX_PLACE_NAME_LENGTH = 200;

export type DateErrorCode = 'dateInvalid' | 'dateInFuture' | 'dateTooEarly';

export function validateObservedOn(date: string, today: CalendarDate): DateErrorCode | null {
  if (!isCalendarDate(date)) return 'dateInvalid';
  if (date > today) return 'dateInFuture';
  return date < EARLIEST_DATE ? 'dateTooEarly' : null;
}

export function validateCount(count: number): 'countOutOfRange' | null {
  return Number.isInteger(count) && count >= 1 && count <= MAX_COUNT ? null : 'countOutOfRange';
}

export function validateNote(note: string): 'noteTooLong' | null {
  return countCodePoints(note) > MAX_NOTE_LENGTH ? 'noteTooLong' : null;
}

export function validatePlaceName(placeName: string): 'placeNameTooLong' | null {
  return countCodePoints(placeName) > MAX_PLACE_NAME_LENGTH ? 'placeNameTooLong' : null;
}
