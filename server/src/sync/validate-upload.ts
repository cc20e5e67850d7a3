import type { z } from 'zod';
import { addMilliseconds, getLatestDateOnEarth, MINUTE_MS } from '../common/time.js';
import {
  listRecordSchema,
  observationRecordSchema,
  type Tombstone,
  tombstoneSchema,
  type VersionedRecord,
} from './dto/records.dto.js';
import type { RejectedRecord, RejectionCode, SyncRequest } from './dto/sync.dto.js';

const MAX_CLOCK_SKEW_MS = 5 * MINUTE_MS;
const MAX_ECHOED_ID_LENGTH = 100;

const REJECTION_CODE_BY_FIELD: Partial<Record<PropertyKey, RejectionCode>> = {
  count: 'invalid_count',
  observedOn: 'invalid_date',
  startDate: 'invalid_date_range',
  endDate: 'invalid_date_range',
  name: 'invalid_name',
  note: 'invalid_note',
  placeName: 'invalid_place_name',
  lat: 'invalid_position',
  lng: 'invalid_position',
  speciesId: 'invalid_species',
  speciesIds: 'invalid_species',
};

/** Splits an upload into valid records and rejections, so one invalid record never blocks the others. */
export function validateUpload(request: SyncRequest, now: Date) {
  const latestTimestamp = addMilliseconds(now, MAX_CLOCK_SKEW_MS);
  const latestUpdatedAt = latestTimestamp.toISOString();
  const latestDate = getLatestDateOnEarth(latestTimestamp);
  const rejectedRecords: RejectedRecord[] = [];

  function findFutureValue(record: VersionedRecord & { observedOn?: string | null }): RejectionCode | undefined {
    if (record.updatedAt > latestUpdatedAt) return 'timestamp_in_future';
    return record.observedOn && record.observedOn > latestDate ? 'date_in_future' : undefined;
  }

  function validateRecords<Live extends VersionedRecord>(inputs: unknown[], schema: z.ZodType<Live>) {
    const records: (Live | Tombstone)[] = [];
    for (const input of inputs) {
      const isDeletion = getField(input, 'syncState') === 'pending_delete';
      const result = isDeletion ? tombstoneSchema.safeParse(input) : schema.safeParse(input);
      const code = result.success ? findFutureValue(result.data) : getRejectionCode(result.error);
      if (code) rejectedRecords.push({ id: getRecordId(input), code });
      else if (result.success) records.push(result.data);
    }
    return records;
  }

  return {
    observations: validateRecords(request.observations, observationRecordSchema),
    lists: validateRecords(request.lists, listRecordSchema),
    rejectedRecords,
  };
}

function getRejectionCode(error: z.ZodError): RejectionCode {
  return REJECTION_CODE_BY_FIELD[error.issues[0]?.path[0] ?? ''] ?? 'invalid_record';
}

function getRecordId(input: unknown): string {
  const id = getField(input, 'id');
  return typeof id === 'string' ? id.slice(0, MAX_ECHOED_ID_LENGTH) : '';
}

function getField(input: unknown, fieldName: string): unknown {
  return typeof input === 'object' && input !== null ? Reflect.get(input, fieldName) : undefined;
}
