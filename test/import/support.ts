import { readFileSync } from 'node:fs';
import path from 'node:path';

import { strToU8 } from 'fflate';

import { parseObservationFile } from '@/lib/import/parseObservationFile';
import type { ParseOptions } from '@/lib/import/types';
import type { Observation } from '@/lib/observations/types';

import { createObservation } from '../support/factories';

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

/** Equal in content to the first row of `spreadsheet.csv`, without its note. */
export function createStoredObservation(fields: Partial<Observation> = {}): Observation {
  return createObservation({ observedOn: '2024-05-03', lat: 59.3265, lng: 18.1152, count: 2, ...fields });
}
