import { parse as parseUuid, v5 as createNameBasedUuid, validate as isUuid } from 'uuid';

import type { Row } from './parseRow';
import type { ImportedObservation, ObservationValues } from './types';

/** Changing this value or a key's format makes every earlier import look new. */
const ID_NAMESPACE = parseUuid('7d0c6a52-3f1e-4b8a-9c47-5e2b1a9d6f30');
const TIMESTAMP_PATTERN = /^\d{4}-\d{2}-\d{2}T\d{2}:\d{2}:\d{2}\.\d{3}Z$/;

type Identity = Pick<ImportedObservation, 'id' | 'createdAt' | 'updatedAt'>;
export type IdentityFactory = (row: Row, speciesKey: string, values: Omit<ObservationValues, 'speciesId'>) => Identity;

/** A service's own id survives edits in that service. A spreadsheet row has only its content. */
function createRowKey(row: Row, speciesKey: string, values: Omit<ObservationValues, 'speciesId'>): string {
  const recordId = row.get('recordId').toLowerCase();
  const { observedOn, lat, lng, placeName, count, note } = values;
  if (recordId && row.source === 'ebird') return `ebird:${recordId}:${speciesKey}`;
  if (recordId && row.source === 'blahake') return recordId;
  if (recordId && (row.source === 'artportalen' || row.source === 'darwinCore')) {
    return `artportalen:${recordId.replace('urn:lsid:artportalen.se:sighting:', '')}`;
  }
  return JSON.stringify([speciesKey, observedOn, lat, lng, placeName, count, note]);
}

function parseTimestamp(text: string): string | undefined {
  return TIMESTAMP_PATTERN.test(text) && !Number.isNaN(Date.parse(text)) ? new Date(text).toISOString() : undefined;
}

/** Derives ids for the rows of one file. Equal rows are numbered, so that they stay separate records. */
export function createIdentityFactory(): IdentityFactory {
  const occurrenceCounts = new Map<string, number>();
  return (row, speciesKey, values) => {
    const key = createRowKey(row, speciesKey, values);
    const occurrenceIndex = occurrenceCounts.get(key) ?? 0;
    occurrenceCounts.set(key, occurrenceIndex + 1);
    if (row.source === 'blahake' && occurrenceIndex === 0 && isUuid(key)) {
      return {
        id: key,
        createdAt: parseTimestamp(row.get('createdAt')),
        updatedAt: parseTimestamp(row.get('updatedAt')),
      };
    }
    return { id: createNameBasedUuid(`${key}#${occurrenceIndex}`, ID_NAMESPACE) };
  };
}
