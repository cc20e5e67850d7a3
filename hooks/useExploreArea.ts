import { useMemo } from 'react';

import type { SearchArea } from '@/lib/explore/types';
import { isApproximateAccuracy } from '@/lib/geography';
import { createExploreStore } from '@/stores/exploreStore';
import { createLocationStore } from '@/stores/locationStore';

import { useAppStore } from './useContainer';

/** The state and actions of the Explore tab, with the area that it searches. `area` is null until there is a centre. */
export function useExploreArea() {
  const state = useAppStore(createExploreStore, (exploreState) => exploreState);
  const accuracyMeters = useAppStore(createLocationStore, ({ lastFix }) => lastFix?.accuracyMeters ?? 0);
  const { chosenPlace, devicePosition, radiusKm } = state.preferences;
  const centre = chosenPlace ?? devicePosition;
  const area = useMemo((): SearchArea | null => centre && { centre, radiusKm }, [centre, radiusKm]);
  return { ...state, area, isApproximate: isApproximateAccuracy(accuracyMeters) };
}
