import fc from 'fast-check';

import { DAY_MS, HOUR_MS, MINUTE_MS } from '../support/VirtualClock';

export const DEVICE_COUNT = 3;

const STEP_WEIGHTS = {
  create: 3,
  import: 2,
  edit: 9,
  delete: 3,
  undoDeletion: 1,
  sync: 8,
  syncWithDroppedRequest: 1,
  syncWithDroppedResponse: 3,
  syncWithEditInFlight: 2,
  syncWithOtherDeviceInFlight: 2,
  syncWithCrash: 2,
  syncWithExpiredToken: 1,
  restart: 1,
  setClock: 2,
  editAroundClockChange: 2,
  forceSignOut: 1,
};

export type StepKind = keyof typeof STEP_WEIGHTS;

export interface Step {
  kind: StepKind;
  deviceIndex: number;
  /** Selects the record, request, statement or clock skew that the step applies to. */
  selector: number;
  /** The true time that passes before the step. */
  delayMs: number;
}

export const CLOCK_SKEWS_MS = [
  0,
  2 * MINUTE_MS,
  -2 * MINUTE_MS,
  3 * HOUR_MS,
  -3 * HOUR_MS,
  4000 * DAY_MS,
  -4000 * DAY_MS,
];

const stepArbitrary = fc.record<Step>({
  kind: fc.constantFrom(...Object.entries(STEP_WEIGHTS).flatMap(([kind, weight]) => Array(weight).fill(kind))),
  deviceIndex: fc.nat(DEVICE_COUNT - 1),
  selector: fc.nat(9999),
  delayMs: fc.constantFrom(1000, MINUTE_MS, 2 * HOUR_MS),
});

const planArbitrary = fc.record({
  initialSkewsMs: fc.array(fc.constantFrom(...CLOCK_SKEWS_MS), { minLength: DEVICE_COUNT, maxLength: DEVICE_COUNT }),
  steps: fc.array(stepArbitrary, { minLength: 60, maxLength: 60 }),
});

export function createPlan(seed: number) {
  return fc.sample(planArbitrary, { seed, numRuns: 1, unbiased: true })[0]!;
}
