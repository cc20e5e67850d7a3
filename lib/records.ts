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
