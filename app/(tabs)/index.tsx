import { useLocalSearchParams, useRouter } from 'expo-router';
import { useMemo } from 'react';

import { ExploreScreen } from '@/components/explore/ExploreScreen';
import { EMPTY_SIGHTING_PARAMS, parseSightingParams } from '@/lib/explore/sightingLink';

export default function ExploreRoute() {
  const router = useRouter();
  const { sightingId, speciesId, lat, lng, observedOn, placeName } = useLocalSearchParams();
  const focusedSighting = useMemo(
    () => parseSightingParams({ sightingId, speciesId, lat, lng, observedOn, placeName }),
    [lat, lng, observedOn, placeName, sightingId, speciesId],
  );
  return (
    <ExploreScreen focusedSighting={focusedSighting} onClearFocus={() => router.setParams(EMPTY_SIGHTING_PARAMS)} />
  );
}
