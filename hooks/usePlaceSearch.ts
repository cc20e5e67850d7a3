import { useMemo } from 'react';

import { memoizeValue } from '@/lib/memoize';
import { createPlaceIndex, type PlaceMatch } from '@/lib/places/placeSearch';
import { searchEntries } from '@/lib/search';
import { getAllSites, getAllTowns } from '@/services/catalog';

const getPlaceIndex = memoizeValue(() => createPlaceIndex(getAllSites(), getAllTowns()));

/** Searches the bundled sites and towns. Returns null when `query` is blank. */
export function usePlaceSearch(query: string): PlaceMatch[] | null {
  return useMemo(() => (query.trim() === '' ? null : searchEntries(getPlaceIndex(), query)), [query]);
}
