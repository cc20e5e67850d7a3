import type { CustomList } from '@/lib/lists/types';
import type { Observation } from '@/lib/observations/types';
import type { RecordMetadata } from '@/lib/records';

export interface RecordTable<Item extends RecordMetadata> {
  name: string;
  /** The column of each field. `userId` is stored as `owner_key`. */
  columns: Record<Exclude<keyof Item, 'userId'>, string>;
  /** The SQL expression that gives a field's JSON value, where the column alone does not. */
  jsonExpressions: Partial<Record<keyof Item, string>>;
}

const METADATA_COLUMNS = { id: 'id', createdAt: 'created_at', updatedAt: 'updated_at', syncState: 'sync_state' };

export const OBSERVATIONS_TABLE: RecordTable<Observation> = {
  name: 'observations',
  columns: {
    ...METADATA_COLUMNS,
    speciesId: 'species_id',
    observedOn: 'observed_on',
    lat: 'lat',
    lng: 'lng',
    siteId: 'site_id',
    placeName: 'place_name',
    count: 'count',
    note: 'note',
    isShared: 'is_shared',
  },
  jsonExpressions: { isShared: "json(iif(is_shared, 'true', 'false'))" },
};

export const CUSTOM_LISTS_TABLE: RecordTable<CustomList> = {
  name: 'custom_lists',
  columns: {
    ...METADATA_COLUMNS,
    name: 'name',
    type: 'type',
    startDate: 'start_date',
    endDate: 'end_date',
    siteId: 'site_id',
    speciesIds: 'species_ids',
  },
  jsonExpressions: { speciesIds: 'json(species_ids)' },
};

export const RECORD_TABLE_NAMES = [OBSERVATIONS_TABLE.name, CUSTOM_LISTS_TABLE.name];
