import { createStore } from 'zustand';

import { applyReadIds, countUnreadAlerts, mergeFirstPage } from '@/lib/alerts/inbox';
import type { InboxPage } from '@/lib/alerts/types';
import { fetchInboxPage, postReadIds } from '@/services/api/alerts';
import type { Session } from '@/services/api/Session';
import { readStoredValue } from '@/services/database/storedValues';
import { serializeRuns } from '@/lib/async';

import type { StoreFactory } from './container';
import { createSessionStore, getSession, provideAuthenticatedClient } from './sessionStore';
import { updateSessionValue } from './sessionValues';

const FIRST_PAGE_KEY = 'alertInbox';
/** The alerts that were read on this device and are not yet sent to the server. */
const PENDING_READ_IDS_KEY = 'alertPendingReadIds';

interface InboxData extends InboxPage {
  /** Whether `alerts` came from the server or the cache. */
  isLoaded: boolean;
  hasRefreshFailed: boolean;
  nextPageStatus: 'idle' | 'loading' | 'failed';
}

interface InboxState extends InboxData {
  /** Loads the cache and then the newest page. Resolves to whether the server answered, and never rejects. */
  refreshInbox(): Promise<boolean>;
  loadNextPage(): Promise<void>;
  /** Marks the alerts at once. Without a connection, the marks are sent at a later refresh. */
  markRead(alertIds: readonly string[]): Promise<void>;
  markAllRead(): Promise<void>;
}

const EMPTY_INBOX: InboxData = {
  alerts: [],
  nextCursor: null,
  isLoaded: false,
  hasRefreshFailed: false,
  nextPageStatus: 'idle',
};

export const createAlertInboxStore: StoreFactory<InboxState> = (container) =>
  createStore((set, get) => {
    const { database, resolve } = container;
    const client = resolve(provideAuthenticatedClient);
    // A response can be older than a read mark, so these are applied to every page.
    const readIds = new Set<string>();

    resolve(createSessionStore).subscribe(() => {
      readIds.clear();
      set(EMPTY_INBOX);
    });

    function updateInbox(session: Session, changes: Partial<InboxData>): void {
      if (getSession(container) !== session) return;
      set({ ...changes, alerts: applyReadIds(changes.alerts ?? get().alerts, readIds) });
    }

    async function readPendingIds(session: Session): Promise<string[]> {
      return (await readStoredValue<string[]>(database, session.userId, PENDING_READ_IDS_KEY)) ?? [];
    }

    function updatePendingIds(session: Session, update: (pendingIds: string[]) => string[]) {
      return updateSessionValue<string[]>(container, session, PENDING_READ_IDS_KEY, (ids) => update(ids ?? []));
    }

    function updateCache(session: Session, getPage: (cachedPage: InboxPage | null) => InboxPage | null) {
      return updateSessionValue<InboxPage | null>(container, session, FIRST_PAGE_KEY, (cachedPage) => {
        const page = getPage(cachedPage);
        return page && { ...page, alerts: applyReadIds(page.alerts, readIds) };
      });
    }

    async function loadCache(session: Session): Promise<void> {
      for (const alertId of await readPendingIds(session)) readIds.add(alertId);
      const cachedPage = await readStoredValue<InboxPage | null>(database, session.userId, FIRST_PAGE_KEY);
      if (cachedPage) updateInbox(session, { ...cachedPage, isLoaded: true });
    }

    /** Ids that cannot be sent stay pending. */
    async function sendPendingIds(session: Session): Promise<void> {
      const sentIds = await readPendingIds(session);
      if (sentIds.length === 0) return;
      try {
        await postReadIds(client, sentIds);
      } catch {
        return;
      }
      await updatePendingIds(session, (pendingIds) => pendingIds.filter((alertId) => !sentIds.includes(alertId)));
    }

    const refreshInbox = serializeRuns(async () => {
      const session = getSession(container);
      if (!session) return false;
      try {
        if (!get().isLoaded) await loadCache(session);
        const firstPage = await fetchInboxPage(client);
        updateInbox(session, { ...mergeFirstPage(get(), firstPage), isLoaded: true, hasRefreshFailed: false });
        await updateCache(session, () => firstPage);
        await sendPendingIds(session);
        return true;
      } catch {
        updateInbox(session, { hasRefreshFailed: true });
        return false;
      }
    });

    const loadNextPage = serializeRuns(async () => {
      const session = getSession(container);
      const cursor = get().nextCursor;
      if (!session || cursor === null) return;
      updateInbox(session, { nextPageStatus: 'loading' });
      try {
        const { alerts, nextCursor } = await fetchInboxPage(client, cursor);
        // A refresh may have replaced the alerts that this page continues.
        const changes = get().nextCursor === cursor && { alerts: [...get().alerts, ...alerts], nextCursor };
        updateInbox(session, { ...changes, nextPageStatus: 'idle' });
      } catch {
        updateInbox(session, { nextPageStatus: 'failed' });
      }
    });

    async function markRead(alertIds: readonly string[]): Promise<void> {
      const session = getSession(container);
      if (!session) return;
      for (const alertId of alertIds) readIds.add(alertId);
      updateInbox(session, {});
      await updatePendingIds(session, (pendingIds) => [...new Set([...pendingIds, ...alertIds])]);
      await updateCache(session, (cachedPage) => cachedPage);
      await sendPendingIds(session);
    }

    return {
      ...EMPTY_INBOX,
      refreshInbox,
      loadNextPage,
      markRead,

      async markAllRead() {
        // The API marks alerts by id, so older pages are loaded until one has no unread alert.
        while (countUnreadAlerts(get().alerts) > 0) {
          await markRead(get().alerts.flatMap(({ alertId, isRead }) => (isRead ? [] : [alertId])));
          await loadNextPage();
        }
      },
    };
  });
