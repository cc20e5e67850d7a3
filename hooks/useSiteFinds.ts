import { useMemo, useState } from 'react';

import type { Site } from '@/lib/catalog/types';
import { getRelevantSnapshot, listFinds } from '@/lib/explore/finds';
import { createExploreFeedStore, createFeedStore } from '@/stores/exploreFeedStore';

import { useAppStore, useContainer } from './useContainer';
import { useFeed, useFindContext } from './useFinds';

export const SITE_FINDS_RADIUS_KM = 5;

/** The finds near `site`. Until the server answers, and offline, they come from the cache of the Explore tab. */
export function useSiteFinds(site: Site) {
  const container = useContainer();
  const [store] = useState(() => createFeedStore(container));
  const area = useMemo(() => ({ centre: site, radiusKm: SITE_FINDS_RADIUS_KM }), [site]);
  const feed = useFeed(store, area);
  const cachedSnapshot = useAppStore(createExploreFeedStore, (state) => state.snapshot);
  const context = useFindContext(site);

  const snapshot = feed.snapshot ?? getRelevantSnapshot(cachedSnapshot, area, context.today);
  const finds = useMemo(() => listFinds(snapshot?.sightings ?? [], area, context), [area, context, snapshot]);
  return { feed: { ...feed, snapshot }, finds };
}
