import { expect, it } from 'vitest';

import { normalizeRecordist } from './recordist';

it('decodes HTML entities', () => {
  expect(normalizeRecordist('First &amp; Second')).toBe('First & Second');
});

it('takes the name from the stock sentence about an assumed author', () => {
  const authorField = 'No machine-readable author provided. Recordist assumed (based on copyright claims).';

  expect(normalizeRecordist(authorField)).toBe('Recordist');
});
