import { useEffect, useState } from 'react';

import { fetchPlaces } from '@/services/api/places';
import type { Schemas } from '@/services/api/types';
import { createConnectivityStore } from '@/stores/connectivityStore';
import { providePublicClient } from '@/stores/sessionStore';

import { useAppStore, useContainer } from './useContainer';
import { usePlaceSearch } from './usePlaceSearch';

const DEBOUNCE_DELAY_MS = 250;
const MAX_RESULT_COUNT = 20;

export type GazetteerPlace = Schemas['Place'];

/** A town and a site can share their name and municipality, and would be two identical rows. */
function omitDuplicates(places: GazetteerPlace[]): GazetteerPlace[] {
  return places.filter(
    (place, index) =>
      index ===
      places.findIndex(({ name, municipality }) => name === place.name && municipality === place.municipality),
  );
}

/**
 * Searches the server's gazetteer. The bundled places are returned until it answers, and when it cannot be reached.
 * Returns null when `query` is blank.
 */
export function useGazetteerSearch(query: string): GazetteerPlace[] | null {
  const client = useContainer().resolve(providePublicClient);
  const isOnline = useAppStore(createConnectivityStore, (state) => state.isOnline);
  const bundledMatches = usePlaceSearch(query);
  const [response, setResponse] = useState<{ query: string; places: GazetteerPlace[] } | null>(null);

  useEffect(() => {
    if (!isOnline || query.trim() === '') return;
    const abortController = new AbortController();
    const timer = setTimeout(() => {
      fetchPlaces(client, query.trim(), abortController.signal).then(
        (places) => setResponse({ query, places }),
        () => undefined,
      );
    }, DEBOUNCE_DELAY_MS);
    return () => {
      clearTimeout(timer);
      abortController.abort();
    };
  }, [client, isOnline, query]);

  if (bundledMatches === null) return null;
  const hasServerResults = response?.query === query && response.places.length > 0;
  const places = hasServerResults
    ? response.places
    : bundledMatches.slice(0, MAX_RESULT_COUNT).map((match) => match.place);
  return omitDuplicates(places);
}
