import { createStore } from 'zustand';

import { getRequestArea } from '@/lib/explore/finds';
import type { FeedSnapshot, SearchArea } from '@/lib/explore/types';
import { fetchSightings } from '@/services/api/sightings';
import { readStoredValue, writeStoredValue } from '@/services/database/storedValues';

import type { StoreFactory } from './container';
import { providePublicClient } from './sessionStore';

const STORAGE_KEY = 'exploreFeed';

export interface FeedState {
  /** The latest successful response. A failure keeps it. */
  snapshot: FeedSnapshot | null;
  status: 'idle' | 'loading' | 'loaded' | 'failed';
  /** Aborts the previous request, so an older response never replaces a newer one. It never rejects. */
  loadFeed(area: SearchArea): Promise<void>;
}

/** A feed that is held in memory only. */
export const createFeedStore: StoreFactory<FeedState> = ({ adapters: { system }, resolve }) => {
  let abortController: AbortController | undefined;

  return createStore((set) => ({
    snapshot: null,
    status: 'idle',

    async loadFeed(searchArea) {
      abortController?.abort();
      abortController = new AbortController();
      const { signal } = abortController;
      const area = getRequestArea(searchArea);
      set({ status: 'loading' });

      const sightings = await fetchSightings(resolve(providePublicClient), area, signal).catch(() => null);
      if (signal.aborted) return;
      if (sightings === null) set({ status: 'failed' });
      else set({ status: 'loaded', snapshot: { area, sightings, fetchedAt: system.getCurrentTime().getTime() } });
    },
  }));
};

/** The feed of the Explore tab. Its latest response is cached in the database. */
export const createExploreFeedStore: StoreFactory<FeedState> = (container) => {
  const { database } = container;
  const store = createFeedStore(container);

  // A failed cache read or write is ignored: the next response replaces the cache.
  readStoredValue<FeedSnapshot>(database, null, STORAGE_KEY).then(
    (cachedSnapshot) => store.setState(({ snapshot }) => ({ snapshot: snapshot ?? cachedSnapshot })),
    () => undefined,
  );
  store.subscribe(({ snapshot, status }, previousState) => {
    if (status !== 'loaded' || snapshot === previousState.snapshot) return;
    database
      .runTransaction((transaction) => writeStoredValue(transaction, null, STORAGE_KEY, snapshot))
      .catch(() => undefined);
  });
  return store;
};
