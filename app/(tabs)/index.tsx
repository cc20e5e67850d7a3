import { useLocalSearchParams, useNavigation } from 'expo-router';
import { useMemo } from 'react';

import { ExploreScreen } from '@/components/explore/ExploreScreen';
import { EMPTY_SIGHTING_PARAMS, parseSightingParams } from '@/lib/explore/sightingLink';

export default function ExploreRoute() {
  const navigation = useNavigation<{ setParams(params: object): void }>();
  const { sightingId, speciesId, lat, lng, observedOn, placeName, focusId } = useLocalSearchParams();
  const focusedSighting = useMemo(
    () => parseSightingParams({ sightingId, speciesId, lat, lng, observedOn, placeName }),
    [lat, lng, observedOn, placeName, sightingId, speciesId],
  );
  return (
    <ExploreScreen
      focusedSighting={focusedSighting}
      focusId={String(focusId ?? '')}
      onClearFocus={() => navigation.setParams(EMPTY_SIGHTING_PARAMS)}
    />
  );
}
