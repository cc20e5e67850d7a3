import type { CalendarDate } from '../dates';
import { hasCoordinates } from '../geography';
import { removeUnstorableCharacters } from '../text';
import { NO_PLACE, type ObservationFields, type ObservationPlace } from './types';
import { type DateErrorCode, validateCount, validateNote, validateObservedOn, validatePlaceName } from './validation';

export interface ObservationDraft {
  speciesId: string | null;
  observedOn: CalendarDate | null;
  place: ObservationPlace | null;
  countText: string;
  note: string;
  isShared: boolean;
}

export interface ObservationErrors {
  species: 'speciesRequired' | null;
  date: DateErrorCode | 'dateRequired' | null;
  place: 'placeRequired' | 'placeNameTooLong' | null;
  count: 'countOutOfRange' | null;
  note: 'noteTooLong' | null;
}

/** Returns null for blank text, and NaN for anything but digits and spaces. */
export function parseCount(countText: string): number | null {
  const digits = countText.replace(/\s/g, '');
  if (digits === '') return null;
  return /^\d+$/.test(digits) ? Number(digits) : NaN;
}

/**
 * A new observation needs a date, a position and a count. When `original` is being edited, a value that it already
 * lacks, as a past tick or an imported record can, may stay empty.
 */
export function validateObservationDraft(
  draft: ObservationDraft,
  today: CalendarDate,
  original: ObservationFields | null,
): ObservationErrors {
  const count = parseCount(draft.countText);
  const place = draft.place ?? NO_PLACE;
  const missingDateError = original?.observedOn === null ? null : 'dateRequired';
  const missingCountError = original?.count === null ? null : 'countOutOfRange';
  const isPlaceMissing = !hasCoordinates(place) && original?.lat !== null;
  return {
    species: draft.speciesId === null ? 'speciesRequired' : null,
    date: draft.observedOn === null ? missingDateError : validateObservedOn(draft.observedOn, today),
    place: isPlaceMissing ? 'placeRequired' : validatePlaceName(place.placeName.trim()),
    count: count === null ? missingCountError : validateCount(count),
    note: validateNote(draft.note.trim()),
  };
}

export function cleanPlace({ lat, lng, siteId, placeName }: ObservationPlace): ObservationPlace {
  return { lat, lng, siteId, placeName: removeUnstorableCharacters(placeName).trim() };
}

/** Converts a valid `draft` to the fields to store. */
export function convertDraftToFields(draft: ObservationDraft, speciesId: string): ObservationFields {
  return {
    speciesId,
    observedOn: draft.observedOn,
    ...cleanPlace(draft.place ?? NO_PLACE),
    count: parseCount(draft.countText),
    note: removeUnstorableCharacters(draft.note).trim(),
    isShared: draft.isShared,
  };
}
