import type { RecordInput, RecordMetadata } from '@/lib/records';

import type { SqlConnection } from './Database';
import { readVersions, removeRows, type TombstoneRow, writeRecords } from './records';
import type { RecordTable } from './recordTables';

export interface EditContext {
  transaction: SqlConnection;
  userId: string | null;
  now: Date;
  createId(): string;
}

/** An input that changes or restores a record which the caller has read names that record's `userId`. */
export type OwnedInput<Input> = Input & { userId?: string | null };

/** An edit is always later than the version it replaces, even if the clock has moved back. */
export function getNextUpdateTime(timestamp: string, previousUpdatedAt: string | null | undefined): string {
  if (!previousUpdatedAt || timestamp > previousUpdatedAt) return timestamp;
  return new Date(Date.parse(previousUpdatedAt) + 1).toISOString();
}

/** Creates, replaces or restores one record for each of `inputs`, marked as waiting for upload. */
export async function saveLocalRecords<Fields>(
  { transaction, userId, now, createId }: EditContext,
  table: RecordTable<Fields & RecordMetadata>,
  inputs: readonly OwnedInput<RecordInput<Fields>>[],
  onProgress?: (writtenCount: number) => void,
): Promise<(Fields & RecordMetadata)[]> {
  const timestamp = now.toISOString();
  const givenIds = inputs.flatMap((input) => input.id ?? []);
  const versions = await readVersions(transaction, table.name, userId, givenIds);
  const records = inputs.map((input): Fields & RecordMetadata => {
    const id = input.id ?? createId();
    const updatedAt = getNextUpdateTime(timestamp, versions.get(id)?.updatedAt);
    return { ...input, id, userId, createdAt: input.createdAt ?? timestamp, updatedAt, syncState: 'local' };
  });
  const isCreation = inputs.every((input) => input.userId === undefined);
  await writeRecords(transaction, table, records, { editedAt: now, isCreation, onProgress });
  return records;
}

/** An account's records become tombstones for sync. A guest's were never uploaded, so their rows are removed. */
export async function deleteLocalRecords<Item extends RecordMetadata>(
  { transaction, userId, now }: EditContext,
  table: RecordTable<Item>,
  ids: readonly string[],
): Promise<void> {
  if (userId === null) return removeRows(transaction, table.name, userId, ids);

  const timestamp = now.toISOString();
  const versions = await readVersions(transaction, table.name, userId, ids);
  const tombstones = [...versions.values()]
    .filter(({ syncState }) => syncState === 'local' || syncState === 'synced')
    .map(({ id, updatedAt }): TombstoneRow => ({
      id,
      userId,
      updatedAt: getNextUpdateTime(timestamp, updatedAt),
      syncState: 'pending_delete',
    }));
  await writeRecords(transaction, table, tombstones, { editedAt: now });
}
