import { ENGLISH_STRINGS } from '@/locales/en';
import { SWEDISH_STRINGS } from '@/locales/sv';

/** Maps each key path to the sorted names of its placeholders. */
function listPlaceholders(strings, path = '') {
  if (typeof strings === 'string') return [[path, [...new Set(strings.match(/(?<=\{\{)\w+/g))].sort()]];
  return Object.entries(strings).flatMap(([key, value]) => listPlaceholders(value, `${path}.${key}`));
}

it('has the same keys and placeholders in Swedish and English', () => {
  expect(Object.fromEntries(listPlaceholders(SWEDISH_STRINGS))).toEqual(
    Object.fromEntries(listPlaceholders(ENGLISH_STRINGS)),
  );
});
