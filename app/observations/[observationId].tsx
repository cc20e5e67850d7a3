import { useLocalSearchParams } from 'expo-router';

import { EditObservationScreen } from '@/components/observations/EditObservationScreen';

export default function EditObservationRoute() {
  const { observationId } = useLocalSearchParams<{ observationId: string }>();
  return <EditObservationScreen key={observationId} observationId={observationId} />;
}
