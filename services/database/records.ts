import type { CustomList } from '@/lib/lists/types';
import type { Observation } from '@/lib/observations/types';
import type { RecordMetadata, SyncState } from '@/lib/records';

import type { SqlConnection, SqlReader, SqlValue } from './Database';
import { getOwnerKey } from './ownerKey';
import { CUSTOM_LISTS_TABLE, OBSERVATIONS_TABLE, type RecordTable } from './recordTables';

// Rows cross to and from SQLite as JSON arrays, because each native call costs more than the work for one row.
const BATCH_ROW_COUNT = 5000;

export const IS_LIVE = "sync_state IN ('local', 'synced')";
/** The condition of the `_pending` indexes. SQLite uses them only for a query that repeats it exactly. */
export const IS_PENDING = "sync_state IN ('local', 'pending_delete')";
/** Takes one parameter: the ids as a JSON array. */
export const HAS_LISTED_ID = 'id IN (SELECT value FROM json_each(?))';
/** The `updated_at` of the last version of a row that the server can have seen. */
export const LAST_FINAL_UPDATED_AT = 'iif(edited_at_ms IS NULL, updated_at, replaced_updated_at)';

/** A deleted record without its content. It is `deleted` once the server has the deletion. */
export interface TombstoneRow extends Pick<RecordMetadata, 'id' | 'userId' | 'updatedAt'> {
  syncState: 'pending_delete' | 'deleted';
}

export interface RowVersion {
  id: string;
  updatedAt: string;
  syncState: SyncState | 'deleted';
  /** 1 when the row was created on this device and has been neither edited nor synced since. */
  isCreation: 0 | 1;
}

export interface UserRecords {
  observations: readonly Observation[];
  lists: readonly CustomList[];
}

/** Returns one object for each row of `userId` that matches `condition`. `expressions` gives the SQL of each field. */
export async function readRows<Row>(
  reader: SqlReader,
  tableName: string,
  expressions: Record<string, string>,
  userId: string | null,
  condition: string,
  conditionParameters: SqlValue[] = [],
): Promise<Row[]> {
  const jsonFields = Object.entries(expressions).map(([field, expression]) => `'${field}', ${expression}`);
  const batches = await reader.query<{ json: string }>(
    `SELECT json_group_array(json_object(${jsonFields.join(', ')})) AS json
     FROM ${tableName} WHERE owner_key = ? AND ${condition} GROUP BY rowid / ${BATCH_ROW_COUNT}`,
    [getOwnerKey(userId), ...conditionParameters],
  );
  return batches.flatMap((batch) => JSON.parse(batch.json) as Row[]);
}

/** Returns the records of `userId` that match the SQL `condition`. The default condition leaves out deleted records. */
export function readRecords<Item extends RecordMetadata>(
  reader: SqlReader,
  table: RecordTable<Item>,
  userId: string | null,
  condition = IS_LIVE,
  conditionParameters: SqlValue[] = [],
): Promise<Item[]> {
  const expressions = { userId: "nullif(owner_key, '')", ...table.columns, ...table.jsonExpressions };
  return readRows(reader, table.name, expressions, userId, `(${condition})`, conditionParameters);
}

export async function readUserRecords(transaction: SqlConnection, userId: string | null): Promise<UserRecords> {
  return {
    observations: await readRecords(transaction, OBSERVATIONS_TABLE, userId),
    lists: await readRecords(transaction, CUSTOM_LISTS_TABLE, userId),
  };
}

/** Returns the stored version of each of `ids` that has a row, deleted or not. */
export async function readVersions(
  reader: SqlReader,
  tableName: string,
  userId: string | null,
  ids: readonly string[],
): Promise<Map<string, RowVersion>> {
  if (ids.length === 0) return new Map();
  const fields = { id: 'id', updatedAt: 'updated_at', syncState: 'sync_state', isCreation: 'is_creation' };
  const versions = await readRows<RowVersion>(reader, tableName, fields, userId, HAS_LISTED_ID, [JSON.stringify(ids)]);
  return new Map(versions.map((version) => [version.id, version]));
}

interface WriteOptions {
  /** The device's time of a local edit. It marks `updatedAt` as provisional until sync has corrected it. */
  editedAt?: Date;
  /** Applies to the records that have no row yet. See `RowVersion.isCreation`. */
  isCreation?: boolean;
  onProgress?(writtenCount: number): void;
}

/** Inserts `records`, replacing any row with the same owner and id. */
export async function writeRecords<Item extends RecordMetadata>(
  transaction: SqlConnection,
  table: RecordTable<Item>,
  records: readonly (Item | TombstoneRow)[],
  { editedAt, isCreation, onProgress }: WriteOptions = {},
): Promise<void> {
  const columns = Object.values<string>(table.columns);
  const fields = Object.keys(table.columns) as (keyof (Item | TombstoneRow))[];
  const values = fields.map((_field, fieldIndex) => `field_values ->> ${fieldIndex + 1}`);
  const assignments = columns.filter((column) => column !== 'id').map((column) => `${column} = excluded.${column}`);
  // MATERIALIZED parses each record once, and not once for each column.
  // Without a WHERE clause, SQLite would read ON as the start of a join condition.
  const sql = `
    WITH record AS MATERIALIZED (SELECT jsonb(value) AS field_values FROM json_each(?3))
    INSERT INTO ${table.name} (owner_key, edited_at_ms, is_creation, ${columns.join(', ')})
    SELECT field_values ->> 0, ?1, ?2, ${values.join(', ')} FROM record WHERE true
    ON CONFLICT DO UPDATE SET ${assignments.join(', ')}, edited_at_ms = ?1,
      replaced_updated_at = ${LAST_FINAL_UPDATED_AT}, is_creation = 0, rejection_code = NULL`;

  for (let startIndex = 0; startIndex < records.length; startIndex += BATCH_ROW_COUNT) {
    const batch = records.slice(startIndex, startIndex + BATCH_ROW_COUNT);
    const rows = batch.map((record) => [getOwnerKey(record.userId), ...fields.map((field) => record[field])]);
    await transaction.run(sql, [editedAt?.getTime() ?? null, isCreation ? 1 : 0, JSON.stringify(rows)]);
    onProgress?.(startIndex + batch.length);
  }
}

/** Removes rows without leaving a tombstone. */
export function removeRows(
  transaction: SqlConnection,
  tableName: string,
  userId: string | null,
  ids: readonly string[],
): Promise<void> {
  return transaction.run(`DELETE FROM ${tableName} WHERE owner_key = ? AND ${HAS_LISTED_ID}`, [
    getOwnerKey(userId),
    JSON.stringify(ids),
  ]);
}
