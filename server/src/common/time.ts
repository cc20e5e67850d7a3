export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

export const SWEDISH_TIME_ZONE = 'Europe/Stockholm';
const LARGEST_UTC_OFFSET_MS = 14 * HOUR_MS;

// The sv-SE locale formats dates as YYYY-MM-DD.
const swedishDateFormat = new Intl.DateTimeFormat('sv-SE', { timeZone: SWEDISH_TIME_ZONE });

export function addMilliseconds(instant: Date, milliseconds: number): Date {
  return new Date(instant.getTime() + milliseconds);
}

export function getSecondsUntil(deadline: Date, now: Date): number {
  return Math.max(1, Math.ceil((deadline.getTime() - now.getTime()) / 1000));
}

/** Returns the calendar date in Sweden at `instant`, moved by `dayOffset` days, as YYYY-MM-DD. */
export function getSwedishDate(instant: Date, dayOffset = 0): string {
  const utcMidnight = new Date(swedishDateFormat.format(instant));
  return formatUtcDate(addMilliseconds(utcMidnight, dayOffset * DAY_MS));
}

/** Returns the latest calendar date that any time zone has reached at `instant`. */
export function getLatestDateOnEarth(instant: Date): string {
  return formatUtcDate(addMilliseconds(instant, LARGEST_UTC_OFFSET_MS));
}

function formatUtcDate(instant: Date): string {
  return instant.toISOString().slice(0, 10);
}
