import { SyncTimer } from '@/services/sync/SyncTimer';

import { createAccountStore } from './accountStore';
import { createConnectivityStore } from './connectivityStore';
import type { Container } from './container';
import { createRecordsStore } from './recordsStore';
import { createSessionStore } from './sessionStore';
import { createSyncStore } from './syncStore';

/** Edits in quick succession share one sync. */
const EDIT_DEBOUNCE_MS = 500;

export interface SyncScheduling {
  requestSync(): void;
  stop(): void;
}

/** Syncs now, and after each edit, sign-in and reconnect. A failed sync is retried with backoff while online. */
export function startSyncScheduling({ resolve }: Container): SyncScheduling {
  const syncStore = resolve(createSyncStore);
  const connectivityStore = resolve(createConnectivityStore);
  const { syncNow, refreshSummary } = syncStore.getState();

  const timer = new SyncTimer(() => {
    if (!connectivityStore.getState().isOnline) return;
    void resolve(createAccountStore).getState().revokeEndedSessions();
    void syncNow();
  });

  function requestSync(delayMs = 0) {
    void refreshSummary();
    timer.requestSync(delayMs);
  }

  const unsubscribers = [
    resolve(createRecordsStore).subscribe(({ editCount, userId }, previous) => {
      if (userId !== null && editCount !== previous.editCount) requestSync(EDIT_DEBOUNCE_MS);
    }),
    resolve(createSessionStore).subscribe(({ session }) => {
      timer.reset();
      if (session) requestSync();
    }),
    connectivityStore.subscribe(({ isOnline }, previous) => {
      if (!isOnline || previous.isOnline) return;
      timer.reset();
      requestSync();
    }),
    syncStore.subscribe(({ isSyncing, failure }, previous) => {
      if (isSyncing || !previous.isSyncing) return;
      if (failure) timer.recordFailure(failure.retryAfterSeconds);
      else timer.recordSuccess();
    }),
  ];
  requestSync();

  return {
    requestSync: () => requestSync(),
    stop() {
      for (const unsubscribe of unsubscribers) unsubscribe();
      timer.reset();
    },
  };
}
