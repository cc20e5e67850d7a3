import { createHash } from 'node:crypto';

/** Returns the next value between `min` (default 0) and `max` (default 1). */
export type Random = (min?: number, max?: number) => number;

/** Creates a linear congruential generator whose sequence depends only on `seed`. */
export function createRandom(seed: string): Random {
  let state = createHash('sha256').update(seed).digest().readUInt32BE();
  return (min = 0, max = 1) => {
    state = (Math.imul(state, 1664525) + 1013904223) >>> 0;
    return min + (state / 2 ** 32) * (max - min);
  };
}
