import { buildHistory } from '@/lib/observations/history';

import { createObservation } from '../support/factories';

const OBSERVATIONS = [
  createObservation({ speciesId: 'pica-pica', observedOn: null }),
  createObservation({ speciesId: 'parus-major', observedOn: '2026-05-03', note: 'Sjöng från äppelträdet' }),
  createObservation({ speciesId: 'grus-grus', observedOn: '2026-05-10', placeName: 'Tåkern' }),
];

function listHistory(query, speciesIds = []) {
  return buildHistory(OBSERVATIONS, query, new Set(speciesIds)).map((item) =>
    item.kind === 'date' ? item.date : item.observation.speciesId,
  );
}

it('heads each date, latest first and past ticks last', () => {
  expect(listHistory('')).toEqual(['2026-05-10', 'grus-grus', '2026-05-03', 'parus-major', null, 'pica-pica']);
});

it.each([
  ['place', 'takern', 'grus-grus'],
  ['note', 'ÄPPEL', 'parus-major'],
  ['date', '2026-05-10', 'grus-grus'],
])('finds an observation by its %s', (_field, query, expectedId) => {
  expect(listHistory(query)).toEqual([expect.any(String), expectedId]);
});

it('keeps the species that the query matches', () => {
  expect(listHistory('skata', ['pica-pica'])).toEqual([null, 'pica-pica']);
});
