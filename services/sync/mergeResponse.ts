import type { RecordMetadata } from '@/lib/records';
import type { Schemas } from '@/services/api/types';
import type { SqlConnection } from '@/services/database/Database';
import { getNextUpdateTime } from '@/services/database/localEdits';
import {
  HAS_LISTED_ID,
  IS_LIVE,
  IS_PENDING,
  readRecords,
  readRows,
  readVersions,
  type RowVersion,
  type TombstoneRow,
  writeRecords,
} from '@/services/database/records';
import type { RecordTable } from '@/services/database/recordTables';

import { type ClockSamples, estimateEditTime } from './clockCorrection';
import type { WireRecord } from './pendingChanges';

type Version = Pick<RecordMetadata, 'id' | 'updatedAt'>;

export interface MergeContext {
  transaction: SqlConnection;
  userId: string;
  clockSamples: ClockSamples;
  rejections: readonly Schemas['RejectedRecord'][];
}

/** The rows that a response changed. An id without an entry in `liveRecords` is deleted. */
export interface TableChanges<Item> {
  changedIds: string[];
  liveRecords: Item[];
}

function isTombstone(record: Version): record is Schemas['Tombstone'] {
  return 'syncState' in record;
}

/** Mirrors the server's rule: the later `updatedAt` wins, and on a tie a deletion, or else the server's version. */
function isReplacedBy(local: RowVersion | undefined, remote: Version): boolean {
  if (!local) return true;
  // An import repeats ids. Its unedited copy must not undo what was edited on another device.
  if (local.isCreation && !isTombstone(remote)) return true;
  if (remote.updatedAt !== local.updatedAt) return remote.updatedAt > local.updatedAt;
  return isTombstone(remote) ? local.syncState !== 'deleted' : local.syncState === 'local';
}

async function setFinalUpdateTimes({ transaction, userId }: MergeContext, tableName: string, versions: Version[]) {
  if (versions.length === 0) return;
  // MATERIALIZED and the unary plus make SQLite look up each id, instead of scanning `version` for each row.
  await transaction.run(
    `WITH version AS MATERIALIZED (SELECT value ->> 'id' AS id, value ->> 'updatedAt' AS updated_at FROM json_each(?))
     UPDATE ${tableName} SET updated_at = version.updated_at, edited_at_ms = NULL
     FROM version WHERE owner_key = ? AND ${tableName}.id = +version.id`,
    [JSON.stringify(versions), userId],
  );
}

/** Gives each provisional edit its `updatedAt` in server time. It is then fixed, so a repeated upload is a no-op. */
async function finalizeEditTimes(context: MergeContext, tableName: string): Promise<Version[]> {
  const edits = await readRows<{ id: string; editedAtMs: number; replacedUpdatedAt: string | null }>(
    context.transaction,
    tableName,
    { id: 'id', editedAtMs: 'edited_at_ms', replacedUpdatedAt: 'replaced_updated_at' },
    context.userId,
    `${IS_PENDING} AND edited_at_ms IS NOT NULL`,
  );
  const versions = edits.map(({ id, editedAtMs, replacedUpdatedAt }) => {
    const editedAt = new Date(estimateEditTime(editedAtMs, context.clockSamples)).toISOString();
    return { id, updatedAt: getNextUpdateTime(editedAt, replacedUpdatedAt) };
  });
  await setFinalUpdateTimes(context, tableName, versions);
  return versions;
}

/** An upload becomes `synced` here, through its echo. A row edited since then is later than the echo, and stays. */
async function storeRemoteRecords<Item extends RecordMetadata>(
  { transaction, userId }: MergeContext,
  table: RecordTable<Item>,
  remoteRecords: readonly (WireRecord<Item> & Version)[],
): Promise<Version[]> {
  const localVersions = await readVersions(transaction, table.name, userId, getIds(remoteRecords));
  const newerRecords = remoteRecords.filter((record) => isReplacedBy(localVersions.get(record.id), record));
  const rows = newerRecords.map(
    (record) => ({ ...record, userId, syncState: isTombstone(record) ? 'deleted' : 'synced' }) as Item | TombstoneRow,
  );
  await writeRecords(transaction, table, rows);
  return newerRecords;
}

/** Marks the rejected rows that are unchanged since they were sent. Returns the rows whose time was corrected. */
async function storeRejections(context: MergeContext, tableName: string, sentRecords: readonly Version[]) {
  const { transaction, userId, rejections, clockSamples } = context;
  if (rejections.length === 0) return [];

  const sentUpdateTimes = new Map(sentRecords.map(({ id, updatedAt }) => [id, updatedAt]));
  const localVersions = await readVersions(transaction, tableName, userId, getIds(rejections));
  const serverTime = new Date(clockSamples.current.serverTimeMs).toISOString();
  const correctedVersions: Version[] = [];
  for (const { id, code } of rejections) {
    const local = localVersions.get(id);
    if (!local || local.updatedAt !== sentUpdateTimes.get(id)) continue;

    if (code === 'timestamp_in_future') {
      correctedVersions.push({ id, updatedAt: serverTime });
    } else {
      // A deletion is rejected only for an id that the server cannot hold, so nothing is left to delete.
      const assignment = local.syncState === 'pending_delete' ? "sync_state = 'deleted', " : '';
      await transaction.run(`UPDATE ${tableName} SET ${assignment}rejection_code = ? WHERE owner_key = ? AND id = ?`, [
        code,
        userId,
        id,
      ]);
    }
  }
  await setFinalUpdateTimes(context, tableName, correctedVersions);
  return correctedVersions;
}

function getIds(records: readonly { id: string }[]): string[] {
  return records.map(({ id }) => id);
}

/** Merges one table's part of a sync response into SQLite, and reads back the rows that changed. */
export async function mergeResponse<Item extends RecordMetadata>(
  context: MergeContext,
  table: RecordTable<Item>,
  sentRecords: readonly Version[],
  remoteRecords: readonly (WireRecord<Item> & Version)[],
): Promise<TableChanges<Item>> {
  const changedIds = getIds([
    ...(await finalizeEditTimes(context, table.name)),
    ...(await storeRejections(context, table.name, sentRecords)),
    ...(await storeRemoteRecords(context, table, remoteRecords)),
  ]);
  const liveRecords = await readRecords(context.transaction, table, context.userId, `${HAS_LISTED_ID} AND ${IS_LIVE}`, [
    JSON.stringify(changedIds),
  ]);
  return { changedIds, liveRecords };
}
