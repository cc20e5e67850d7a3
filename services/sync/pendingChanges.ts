import type { RecordMetadata } from '@/lib/records';
import type { Schemas } from '@/services/api/types';
import type { SqlConnection, SqlReader } from '@/services/database/Database';
import { IS_PENDING, readRecords, readRows } from '@/services/database/records';
import {
  CUSTOM_LISTS_TABLE,
  OBSERVATIONS_TABLE,
  RECORD_TABLE_NAMES,
  type RecordTable,
} from '@/services/database/recordTables';

const MAX_UPLOAD_RECORD_COUNT = 1000;

const UPLOAD_CONDITIONS = {
  waiting: `${IS_PENDING} AND edited_at_ms IS NULL AND rejection_code IS NULL`,
  rejected: `${IS_PENDING} AND edited_at_ms IS NULL AND rejection_code IS NOT NULL`,
};

export type Upload = Pick<Schemas['SyncRequest'], 'observations' | 'lists'>;
export type UploadKind = keyof typeof UPLOAD_CONDITIONS;

/** A record as it travels in a sync request or response. */
export type WireRecord<Item> = Omit<Item, 'userId' | 'syncState'> | Schemas['Tombstone'];

export interface RejectedRecord {
  kind: 'observation' | 'list';
  id: string;
  code: Schemas['RejectionCode'];
}

async function readTableUpload<Item extends RecordMetadata>(
  transaction: SqlConnection,
  table: RecordTable<Item>,
  userId: string,
  kind: UploadKind,
  maxCount: number,
): Promise<WireRecord<Item>[]> {
  const condition = `id IN (SELECT id FROM ${table.name} WHERE owner_key = ? AND ${UPLOAD_CONDITIONS[kind]} LIMIT ?)`;
  const records = await readRecords(transaction, table, userId, condition, [userId, maxCount]);
  return records.map(({ userId: _userId, syncState, ...fields }) =>
    syncState === 'pending_delete' ? { id: fields.id, updatedAt: fields.updatedAt, syncState } : fields,
  );
}

/** Returns the records for one request. An edit whose time is still provisional is never among them. */
export async function readUpload(transaction: SqlConnection, userId: string, kind: UploadKind): Promise<Upload> {
  // Lists go first and so together, which lets the server free a deleted list's name for a new list.
  const lists = await readTableUpload(transaction, CUSTOM_LISTS_TABLE, userId, kind, MAX_UPLOAD_RECORD_COUNT);
  const remainingCount = MAX_UPLOAD_RECORD_COUNT - lists.length;
  return { lists, observations: await readTableUpload(transaction, OBSERVATIONS_TABLE, userId, kind, remainingCount) };
}

/** Counts the changes that the server lacks: records that wait, deletions that wait, and rejected records. */
export async function countUnsyncedRecords(reader: SqlReader, userId: string): Promise<number> {
  const counts = RECORD_TABLE_NAMES.map(
    (tableName) => `(SELECT count(*) FROM ${tableName} WHERE owner_key = ?1 AND ${IS_PENDING})`,
  );
  const [row] = await reader.query<{ row_count: number }>(`SELECT ${counts.join(' + ')} AS row_count`, [userId]);
  return row?.row_count ?? 0;
}

export async function readRejectedRecords(reader: SqlReader, userId: string): Promise<RejectedRecord[]> {
  function readTableRejections(tableName: string, kind: RejectedRecord['kind']) {
    const fields = { kind: `'${kind}'`, id: 'id', code: 'rejection_code' };
    return readRows<RejectedRecord>(reader, tableName, fields, userId, UPLOAD_CONDITIONS.rejected);
  }
  return [
    ...(await readTableRejections(CUSTOM_LISTS_TABLE.name, 'list')),
    ...(await readTableRejections(OBSERVATIONS_TABLE.name, 'observation')),
  ];
}
