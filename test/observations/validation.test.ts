import fc from 'fast-check';

import { parseCount } from '@/lib/observations/observationForm';
import { validateNote, validateObservedOn } from '@/lib/observations/validation';
import { removeUnstorableCharacters } from '@/lib/text';

it.each([
  ['2026-05-15', null],
  ['2026-05-16', 'dateInFuture'],
  ['1900-01-01', null],
  ['1899-12-31', 'dateTooEarly'],
  ['2025-02-29', 'dateInvalid'],
])('validates the date %s as %s', (date, expectedError) => {
  expect(validateObservedOn(date, '2026-05-15')).toBe(expectedError);
});

it('counts the length of a note in code points', () => {
  expect(validateNote('🐦'.repeat(1000))).toBeNull();
});

it.each(['1.5', '1e3', '-2', '0x10', 'två'])('does not read "%s" as a count', (text) => {
  expect(parseCount(text)).toBeNaN();
});

it('reads any count with surrounding spaces', () => {
  fc.assert(
    fc.property(fc.nat(), (count) => parseCount(` ${count} `) === count),
    { seed: 1 },
  );
});

it('removes NUL and unpaired surrogates but keeps emoji', () => {
  expect(removeUnstorableCharacters('a\0b\ud83d🐦')).toBe('ab🐦');
});
