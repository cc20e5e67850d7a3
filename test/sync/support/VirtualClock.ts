export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

/** The true time of a test. It lies in the past, so that the server accepts it, and moves only when told to. */
export class VirtualClock {
  timeMs = Date.UTC(2025, 4, 1);

  advanceTime(durationMs = MINUTE_MS): void {
    this.timeMs += durationMs;
  }
}
