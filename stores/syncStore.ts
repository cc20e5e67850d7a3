import { createStore } from 'zustand';

import { ApiError, type ApiErrorCode } from '@/services/api/ApiError';
import type { RejectedRecord } from '@/services/sync/pendingChanges';
import { serializeRuns } from '@/lib/async';
import { readSyncSummary, syncAccount } from '@/services/sync/syncAccount';

import type { StoreFactory } from './container';
import { createRecordsStore } from './recordsStore';
import { createSessionStore, provideAuthenticatedClient } from './sessionStore';

export interface SyncFailure {
  /** `device_error` stands for a failure of SQLite or the keychain. */
  code: ApiErrorCode | 'device_error';
  retryAfterSeconds: number | null;
}

export interface SyncStatus {
  isSyncing: boolean;
  /** Why the latest sync failed. Null after a success. */
  failure: SyncFailure | null;
  /** The edits and deletions that wait for upload, without the rejected records. */
  waitingCount: number;
  rejectedRecords: readonly RejectedRecord[];
  /** By the device's clock, in ISO 8601. */
  lastSyncedAt: string | null;
}

interface SyncStoreState extends SyncStatus {
  /** Resolves after a sync that started after this call. A failure is reported in `failure`, never thrown. */
  syncNow(): Promise<void>;
  /** Reads the waiting and rejected records from SQLite again. */
  refreshSummary(): Promise<void>;
}

const INITIAL_STATUS: SyncStatus = {
  isSyncing: false,
  failure: null,
  waitingCount: 0,
  rejectedRecords: [],
  lastSyncedAt: null,
};

function convertToFailure(error: unknown): SyncFailure {
  if (error instanceof ApiError) return { code: error.code, retryAfterSeconds: error.retryAfterSeconds };
  return { code: 'device_error', retryAfterSeconds: null };
}

export const createSyncStore: StoreFactory<SyncStoreState> = ({ database, adapters: { system }, resolve }) =>
  createStore((set) => {
    const sessionStore = resolve(createSessionStore);
    sessionStore.subscribe(() => set(INITIAL_STATUS));

    const refreshSummary = serializeRuns(async () => {
      const { session } = sessionStore.getState();
      if (!session) return;
      // After a read error, the previous summary stays until the next edit or sync.
      const summary = await database
        .runTransaction((transaction) => readSyncSummary(transaction, session.userId))
        .catch(() => null);
      if (summary && !session.signal.aborted) set(summary);
    });

    const syncNow = serializeRuns(async () => {
      const { session } = sessionStore.getState();
      if (!session) return;

      set({ isSyncing: true });
      const failure = await syncAccount({
        database,
        session,
        client: resolve(provideAuthenticatedClient),
        getCurrentTime: system.getCurrentTime,
        onChanges(changes) {
          resolve(createRecordsStore).getState().applySyncChanges(changes);
          void refreshSummary();
        },
      }).then(() => null, convertToFailure);
      await refreshSummary();
      if (!session.signal.aborted) set({ isSyncing: false, failure });
    });

    return { ...INITIAL_STATUS, syncNow, refreshSummary };
  });
