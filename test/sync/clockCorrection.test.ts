import fc from 'fast-check';

import { estimateEditTime } from '@/services/sync/clockCorrection';

const START_MS = Date.UTC(2026, 0);
const OPTIONS = { seed: 1 };
const skew = fc.integer({ min: -1e12, max: 1e12 });
const duration = fc.integer({ min: 0, max: 1e9 });

/** Estimates the time of an edit between two syncs, with the clock's skew given for each of the three moments. */
function estimateWithSkews([skewBefore, skewAtEdit, skewAfter]: number[], beforeMs: number, afterMs: number) {
  const trueEditMs = START_MS + beforeMs;
  const nextSyncMs = trueEditMs + afterMs;
  const estimateMs = estimateEditTime(trueEditMs + skewAtEdit, {
    previous: { serverTimeMs: START_MS, deviceTimeMs: START_MS + skewBefore },
    current: { serverTimeMs: nextSyncMs, deviceTimeMs: nextSyncMs + skewAfter },
  });
  return { estimateMs, trueEditMs, nextSyncMs };
}

it('finds the true time under any constant skew', () => {
  const property = fc.property(skew, duration, duration, (skewMs, beforeMs, afterMs) => {
    const { estimateMs, trueEditMs } = estimateWithSkews([skewMs, skewMs, skewMs], beforeMs, afterMs);
    expect(estimateMs).toBe(trueEditMs);
  });

  fc.assert(property, OPTIONS);
});

it('is never too early when the clock was set once, before or after the edit', () => {
  const property = fc.property(
    skew,
    skew,
    fc.boolean(),
    duration,
    duration,
    (first, second, isSetBefore, beforeMs, afterMs) => {
      const { estimateMs, trueEditMs } = estimateWithSkews(
        [first, isSetBefore ? second : first, second],
        beforeMs,
        afterMs,
      );
      expect(estimateMs).toBeGreaterThanOrEqual(trueEditMs);
    },
  );

  fc.assert(property, OPTIONS);
});

it('stays between the two syncs however the clock was set', () => {
  const property = fc.property(fc.tuple(skew, skew, skew), duration, duration, (skews, beforeMs, afterMs) => {
    const { estimateMs, nextSyncMs } = estimateWithSkews(skews, beforeMs, afterMs);
    expect(estimateMs >= START_MS && estimateMs <= nextSyncMs).toBe(true);
  });

  fc.assert(property, OPTIONS);
});
