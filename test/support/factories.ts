import type { CustomList } from '@/lib/lists/types';
import type { Observation } from '@/lib/observations/types';
import type { RecordMetadata } from '@/lib/records';

/** Djurgården, Stockholm. */
export const TEST_POSITION = { lat: 59.3257, lng: 18.1416 };

let recordCount = 0;

export function createTestId(): string {
  recordCount += 1;
  return `00000000-0000-4000-8000-${String(recordCount).padStart(12, '0')}`;
}

function createMetadata(): RecordMetadata {
  const timestamp = '2026-05-03T08:00:00.000Z';
  return { id: createTestId(), userId: null, createdAt: timestamp, updatedAt: timestamp, syncState: 'local' };
}

export function createObservation(overrides: Partial<Observation> = {}): Observation {
  return {
    ...createMetadata(),
    ...TEST_POSITION,
    speciesId: 'parus-major',
    observedOn: '2026-05-03',
    siteId: null,
    placeName: 'Djurgården',
    count: 1,
    note: '',
    isShared: false,
    ...overrides,
  };
}

export function createCustomList(overrides: Partial<CustomList> = {}): CustomList {
  return {
    ...createMetadata(),
    name: 'Öland',
    type: 'trip',
    startDate: null,
    endDate: null,
    siteId: null,
    speciesIds: null,
    ...overrides,
  };
}
