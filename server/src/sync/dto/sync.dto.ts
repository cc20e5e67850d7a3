import { z } from 'zod';
import { createBoundedArraySchema } from '../../common/field-schemas.js';
import { listRecordSchema, observationRecordSchema, tombstoneSchema } from './records.dto.js';

export const MAX_UPLOAD_RECORD_COUNT = 1000;

/** Documents the record type but accepts anything, because each record is validated and rejected alone. */
function createUploadSchema(componentName: string) {
  const anyOf = [componentName, 'Tombstone'].map((name) => ({ $ref: `#/components/schemas/${name}` }));
  return createBoundedArraySchema(z.unknown().meta({ anyOf }), MAX_UPLOAD_RECORD_COUNT);
}

export const syncRequestSchema = z
  .object({
    cursor: z
      .string()
      .regex(/^\d{1,15}$/)
      .nullable()
      .describe('The cursor of the previous response, or null at first.'),
    observations: createUploadSchema('ObservationRecord'),
    lists: createUploadSchema('ListRecord'),
  })
  .refine(
    ({ observations, lists }) => observations.length + lists.length <= MAX_UPLOAD_RECORD_COUNT,
    `observations and lists must hold at most ${MAX_UPLOAD_RECORD_COUNT} records together`,
  )
  .meta({ id: 'SyncRequest' });

const rejectionCodeSchema = z
  .enum([
    'timestamp_in_future',
    'date_in_future',
    'invalid_count',
    'invalid_date',
    'invalid_date_range',
    'invalid_name',
    'invalid_note',
    'invalid_place_name',
    'invalid_position',
    'invalid_species',
    'invalid_record',
  ])
  .describe('After `timestamp_in_future`, correct `updatedAt` with `serverTime` and send the record again.')
  .meta({ id: 'RejectionCode' });

const rejectedRecordSchema = z.object({ id: z.string(), code: rejectionCodeSchema }).meta({ id: 'RejectedRecord' });

export const syncResponseSchema = z
  .object({
    cursor: z.string(),
    hasMore: z.boolean(),
    serverTime: z.iso.datetime(),
    observations: z.array(z.union([observationRecordSchema, tombstoneSchema])),
    lists: z.array(z.union([listRecordSchema, tombstoneSchema])),
    rejectedRecords: z.array(rejectedRecordSchema),
  })
  .meta({ id: 'SyncResponse' });

export type SyncRequest = z.infer<typeof syncRequestSchema>;
export type SyncResponse = z.infer<typeof syncResponseSchema>;
export type RejectionCode = z.infer<typeof rejectionCodeSchema>;
export type RejectedRecord = z.infer<typeof rejectedRecordSchema>;
