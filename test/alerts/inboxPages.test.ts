import { mergeFirstPage } from '@/lib/alerts/inbox';

import { createPayload } from './support';

function createPage(ids: number[], nextCursor: string | null) {
  const fields = { sentAt: '', isRead: false, pushStatus: 'absent' } as const;
  return { alerts: ids.map((id) => ({ ...createPayload(id), ...fields })), nextCursor };
}

it('keeps older pages that continue the first page', () => {
  expect(mergeFirstPage(createPage([4, 3, 2], '2'), createPage([5, 4], '4'))).toEqual(createPage([5, 4, 3, 2], '2'));
});

it('drops older pages when alerts could be missing between them and the first page', () => {
  expect(mergeFirstPage(createPage([2, 1], null), createPage([9, 8], '8'))).toEqual(createPage([9, 8], '8'));
});

it('drops alerts that the server has withdrawn', () => {
  expect(mergeFirstPage(createPage([3, 2, 1], null), createPage([2], null))).toEqual(createPage([2], null));
});
