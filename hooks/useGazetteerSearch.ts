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
  if (response?.query === query && response.places.length > 0) return response.places;
  return bundledMatches.slice(0, MAX_RESULT_COUNT).map((match) => match.place);
}
