import { useFocusEffect } from 'expo-router';
import { useCallback, useMemo } from 'react';

import type { Site } from '@/lib/catalog/types';
import { createFind, listFinds } from '@/lib/explore/finds';
import type { Sighting } from '@/lib/explore/types';
import { listWithinRadius } from '@/lib/geography';
import { suggestSites } from '@/lib/places/placeSuggestions';
import { getAllSites } from '@/services/catalog';
import { createExploreFeedStore } from '@/stores/exploreFeedStore';

import { useContainer } from './useContainer';
import { useExploreArea } from './useExploreArea';
import { useFeed, useFindContext } from './useFinds';
import { useOnForeground } from './useOnForeground';

/** On a return to the tab or the app, a response older than this is loaded again. */
const MAX_FEED_AGE_MS = 5 * 60_000;

export interface ListedSite {
  item: Site;
  /** Null when there is no area to measure from. */
  distanceKm: number | null;
}

function listFeaturedSites(): ListedSite[] {
  return suggestSites(getAllSites(), null).sites.map((item) => ({ item, distanceKm: null }));
}

/** The finds and sites of the Explore tab after its filters. Without an area, the sites are the best-known ones. */
export function useExploreContent(focusedSighting: Sighting | null) {
  const { area, preferences, refreshPosition } = useExploreArea();
  const { layerFilter, isMissingOnly, devicePosition, chosenPlace } = preferences;
  const { adapters, resolve } = useContainer();
  const feedStore = resolve(createExploreFeedStore);
  const feed = useFeed(feedStore, area);
  const context = useFindContext(area?.centre ?? null);
  const focusContext = useFindContext(devicePosition ?? chosenPlace);

  const updatePosition = useCallback(() => void refreshPosition(), [refreshPosition]);
  useFocusEffect(updatePosition);
  useOnForeground(updatePosition);

  const reloadStaleFeed = useCallback(() => {
    const { snapshot, status, loadFeed } = feedStore.getState();
    const ageMs = adapters.system.getCurrentTime().getTime() - (snapshot?.fetchedAt ?? 0);
    if (area && status !== 'loading' && ageMs > MAX_FEED_AGE_MS) void loadFeed(area);
  }, [adapters, area, feedStore]);
  useFocusEffect(reloadStaleFeed);
  useOnForeground(reloadStaleFeed);

  const sightings = feed.snapshot?.sightings;
  const areaFinds = useMemo(
    () => (area && sightings ? listFinds(sightings, area, context) : []),
    [area, context, sightings],
  );
  const finds = useMemo(
    () => (layerFilter === 'sites' ? [] : areaFinds.filter((find) => !isMissingOnly || find.tickKind !== null)),
    [areaFinds, isMissingOnly, layerFilter],
  );
  const sites = useMemo((): ListedSite[] => {
    if (!area) return listFeaturedSites();
    return layerFilter === 'sightings' ? [] : listWithinRadius(getAllSites(), area.centre, area.radiusKm);
  }, [area, layerFilter]);

  return {
    feed,
    finds,
    sites,
    /** The number of finds before the "Missing for me" filter. */
    areaFindCount: areaFinds.length,
    focusedFind: focusedSighting && createFind(focusedSighting, focusContext),
  };
}

export type ExploreContent = ReturnType<typeof useExploreContent>;
