import { readFileSync } from 'node:fs';
import path from 'node:path';

import { strToU8 } from 'fflate';

import { parseObservationFile } from '@/lib/import/parseObservationFile';
import type { ParseOptions } from '@/lib/import/types';
import type { Observation } from '@/lib/observations/types';

export const TODAY = '2026-06-01';

export function readFixture(fileName: string): Uint8Array {
  return new Uint8Array(readFileSync(path.join(__dirname, 'fixtures', fileName)));
}

export function parseFixture(fileName: string) {
  return parseObservationFile(readFixture(fileName), fileName);
}

export function parseText(text: string, options: ParseOptions = {}) {
  return parseObservationFile(strToU8(text), 'birds.csv', { today: TODAY, ...options });
}

export function createStoredObservation(fields: Partial<Observation> = {}): Observation {
  return {
    id: '0b9d3c1e-6f0a-4c55-8a21-3d7e5f9b1c40',
    userId: null,
    speciesId: 'parus-major',
    observedOn: '2024-05-03',
    lat: 59.3265,
    lng: 18.1152,
    siteId: null,
    placeName: 'Djurgården',
    count: 2,
    note: '',
    isShared: false,
    createdAt: '2024-05-03T08:00:00.000Z',
    updatedAt: '2024-05-03T08:00:00.000Z',
    syncState: 'local',
    ...fields,
  };
}
