import { useEffect, useMemo } from 'react';
import { type StoreApi, useStore } from 'zustand';

import type { Coordinates } from '@/lib/catalog/types';
import { type FindContext, getRelevantSnapshot } from '@/lib/explore/finds';
import type { FeedSnapshot, SearchArea } from '@/lib/explore/types';
import { findSpecies } from '@/services/catalog';
import { createConnectivityStore } from '@/stores/connectivityStore';
import type { FeedState } from '@/stores/exploreFeedStore';

import { useAppStore } from './useContainer';
import { useObservations } from './useRecords';
import { useToday } from './useToday';

export interface Feed {
  /** Null when no response describes the area. */
  snapshot: FeedSnapshot | null;
  status: 'loading' | 'loaded' | 'failed' | 'offline';
  reloadFeed(): Promise<void>;
}

/** Loads the sightings of `area` into `store`, again when the area changes or the connection returns. */
export function useFeed(store: StoreApi<FeedState>, area: SearchArea | null): Feed {
  const { snapshot, status, loadFeed } = useStore(store);
  const isOnline = useAppStore(createConnectivityStore, (state) => state.isOnline);
  const today = useToday();

  useEffect(() => {
    if (area && isOnline) void loadFeed(area);
  }, [area, isOnline, loadFeed]);

  const onlineStatus = status === 'idle' ? 'loading' : status;
  return {
    snapshot: useMemo(() => area && getRelevantSnapshot(snapshot, area, today), [area, snapshot, today]),
    status: isOnline ? onlineStatus : 'offline',
    async reloadFeed() {
      if (area && isOnline) await loadFeed(area);
    },
  };
}

export function useFindContext(origin: Coordinates | null): FindContext {
  const observations = useObservations();
  const today = useToday();
  return useMemo(
    () => ({
      origin,
      observations,
      today,
      getRarityClass: (speciesId) => findSpecies(speciesId)?.rarityClass ?? 'common',
    }),
    [observations, origin, today],
  );
}
