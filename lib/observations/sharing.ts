import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';

import type { Species } from '../catalog/types';
import { type CalendarDate, toLocalDate } from '../dates';

/** The server publishes observations from this many calendar days, today included. */
const SHARING_DAY_COUNT = 7;

/** Returns why the server would withhold an observation from the public feed, or null if it would not. */
export function getSharingRestriction(
  species: Species | undefined,
  date: CalendarDate | null,
  today: CalendarDate,
): 'sensitive' | 'tooOld' | null {
  if (species && species.sensitiveGridKm !== null) return 'sensitive';
  const isRecent = date !== null && differenceInCalendarDays(toLocalDate(today), toLocalDate(date)) < SHARING_DAY_COUNT;
  return isRecent ? null : 'tooOld';
}
