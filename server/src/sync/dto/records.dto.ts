import { z } from 'zod';
import {
  calendarDateSchema,
  countSchema,
  createBoundedArraySchema,
  createTextSchema,
  latitudeSchema,
  longitudeSchema,
  MAX_PLACE_NAME_LENGTH,
  speciesIdSchema,
  timestampSchema,
} from '../../common/field-schemas.js';

export const MAX_LIST_NAME_LENGTH = 60;
const MAX_NOTE_LENGTH = 1000;
const MAX_LIST_SPECIES_COUNT = 2000;

// PostgreSQL returns UUIDs in lower case, so an upper-case id would come back as a second record.
const recordIdSchema = z.guid().lowercase().describe('A UUID in lower case.');
const siteIdSchema = createTextSchema(200).min(1);

export const observationRecordSchema = z
  .object({
    id: recordIdSchema,
    speciesId: speciesIdSchema,
    observedOn: calendarDateSchema.nullable(),
    lat: latitudeSchema.nullable(),
    lng: longitudeSchema.nullable(),
    siteId: siteIdSchema.nullable(),
    placeName: createTextSchema(MAX_PLACE_NAME_LENGTH),
    count: countSchema.nullable(),
    note: createTextSchema(MAX_NOTE_LENGTH),
    isShared: z.boolean().default(false),
    createdAt: timestampSchema,
    updatedAt: timestampSchema,
  })
  .refine(({ lat, lng }) => (lat === null) === (lng === null), { path: ['lat'] })
  .meta({ id: 'ObservationRecord' });

export const listRecordSchema = z
  .object({
    id: recordIdSchema,
    name: z.preprocess(
      (name) => (typeof name === 'string' ? name.trim() : name),
      createTextSchema(MAX_LIST_NAME_LENGTH).min(1),
    ),
    type: z.enum(['trip', 'site', 'project']).meta({ id: 'ListType' }),
    startDate: calendarDateSchema.nullable(),
    endDate: calendarDateSchema.nullable(),
    siteId: siteIdSchema.nullable(),
    speciesIds: createBoundedArraySchema(speciesIdSchema, MAX_LIST_SPECIES_COUNT).nullable(),
    createdAt: timestampSchema,
    updatedAt: timestampSchema,
  })
  .refine(({ startDate, endDate }) => !startDate || !endDate || startDate <= endDate, { path: ['endDate'] })
  .meta({ id: 'ListRecord' });

export const tombstoneSchema = z
  .object({ id: recordIdSchema, updatedAt: timestampSchema, syncState: z.literal('pending_delete') })
  .meta({ id: 'Tombstone' });

export type ObservationRecord = z.infer<typeof observationRecordSchema>;
export type ListRecord = z.infer<typeof listRecordSchema>;
export type Tombstone = z.infer<typeof tombstoneSchema>;

export interface VersionedRecord {
  id: string;
  updatedAt: string;
}

export function isTombstone(record: VersionedRecord): record is Tombstone {
  return 'syncState' in record;
}
