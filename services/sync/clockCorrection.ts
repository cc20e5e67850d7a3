/** The stored value that holds an account's latest `ClockSample`. */
export const CLOCK_SAMPLE_KEY = 'sync.clockSample';

/** The server's time in a response and the device's time when it arrived, in milliseconds since the epoch. */
export interface ClockSample {
  serverTimeMs: number;
  deviceTimeMs: number;
}

export interface ClockSamples {
  /** The last sample before the edit. Null before the account's first sync on this device. */
  previous: ClockSample | null;
  /** The first sample after the edit. */
  current: ClockSample;
}

function convertToServerTime(deviceTimeMs: number, sample: ClockSample): number {
  return deviceTimeMs + sample.serverTimeMs - sample.deviceTimeMs;
}

/**
 * Returns when an edit was made by the server's clock. The device's clock can have been set before or after the edit,
 * so each sample gives one estimate, and an estimate outside the time between the samples is impossible. Where doubt
 * remains, the latest possible time is taken: the edit is not lost, and any edit after this sync still replaces it.
 */
export function estimateEditTime(editedAtMs: number, { previous, current }: ClockSamples): number {
  const earliestMs = previous?.serverTimeMs ?? 0;
  const possibleTimes = (previous ? [previous, current] : [current])
    .map((sample) => convertToServerTime(editedAtMs, sample))
    .filter((timeMs) => timeMs >= earliestMs && timeMs <= current.serverTimeMs);
  return possibleTimes.length > 0 ? Math.max(...possibleTimes) : current.serverTimeMs;
}
