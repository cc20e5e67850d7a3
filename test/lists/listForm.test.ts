import { validateList } from '@/lib/lists/listForm';

import { createCustomList } from '../support/factories';

const validateFields = (overrides, otherLists = []) => validateList(createCustomList(overrides), otherLists);

it('rejects a blank name', () => {
  expect(validateFields({ name: '  ' }).name).toBe('nameRequired');
});

it('counts the length of a name in code points', () => {
  expect(validateFields({ name: '🐦'.repeat(60) }).name).toBeNull();
  expect(validateFields({ name: '🐦'.repeat(61) }).name).toBe('nameTooLong');
});

it('compares names trimmed, in NFC and without case', () => {
  const otherLists = [createCustomList({ name: 'Öland' })];

  expect(validateFields({ name: ' öLAND '.normalize('NFD') }, otherLists).name).toBe('nameTaken');
});

it('accepts a range of one day', () => {
  expect(validateFields({ startDate: '2026-05-01', endDate: '2026-05-01' }).dates).toBeNull();
});

it('rejects a start after the end', () => {
  expect(validateFields({ startDate: '2026-05-02', endDate: '2026-05-01' }).dates).toBe('startAfterEnd');
});

it('rejects chosen species without any species', () => {
  expect(validateFields({ speciesIds: [] }).species).toBe('speciesRequired');
});
