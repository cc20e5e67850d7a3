import { expect, it } from 'vitest';

import { getRarityClass } from './rarityClass';

it.each([
  ['A', 'rarity', 4_000, 'rare'],
  ['A', 'scarce_visitor', 2_499, 'rare'],
  ['A', 'scarce_visitor', 2_500, 'unusual'],
  ['A', 'breeding', 4_999, 'unusual'],
  ['A', 'breeding', 5_000, 'scarce'],
  ['A', 'passage', 50_000, 'common'],
  ['E', null, 1, 'scarce'],
] as const)('classes category %s with status %s and %d reports as %s', (category, status, reportCount, expected) => {
  expect(getRarityClass({ category, status, reportCount })).toBe(expected);
});
