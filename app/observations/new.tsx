import { useLocalSearchParams } from 'expo-router';

import { ObservationFormScreen } from '@/components/observations/ObservationFormScreen';

export default function LogObservationRoute() {
  const { speciesId, observedOn, siteId } = useLocalSearchParams<{
    speciesId?: string;
    observedOn?: string;
    siteId?: string;
  }>();
  return <ObservationFormScreen key={speciesId} speciesId={speciesId} observedOn={observedOn} siteId={siteId} />;
}
