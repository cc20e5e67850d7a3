export type SyncState = 'local' | 'synced' | 'pending_delete';

/** The fields that every user record has. A record is keyed by `userId` and `id`. */
export interface RecordMetadata {
  id: string;
  /** Null for a guest's record. */
  userId: string | null;
  /** ISO 8601 in UTC with milliseconds. */
  createdAt: string;
  updatedAt: string;
  syncState: SyncState;
}

/** A record's content before it is saved. With an `id`, it creates, replaces or restores that record. */
export type RecordInput<Fields> = Fields & { id?: string; createdAt?: string };

export function omitRecords<Item extends { id: string }>(records: readonly Item[], ids: readonly string[]): Item[] {
  const omittedIds = new Set(ids);
  return records.filter((record) => !omittedIds.has(record.id));
}

/** Returns `records` with each of `changedRecords` added, or replacing the record with the same id. */
export function mergeRecords<Item extends { id: string }>(
  records: readonly Item[],
  changedRecords: readonly Item[],
): Item[] {
  const changedIds = changedRecords.map((record) => record.id);
  return omitRecords(records, changedIds).concat(changedRecords);
}
