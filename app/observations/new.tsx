import { useLocalSearchParams } from 'expo-router';

import { ObservationFormScreen } from '@/components/observations/ObservationFormScreen';

export default function LogObservationRoute() {
  const { speciesId } = useLocalSearchParams<{ speciesId?: string }>();
  return <ObservationFormScreen key={speciesId} speciesId={speciesId} />;
}
