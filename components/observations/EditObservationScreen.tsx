import { useState } from 'react';

import { NotFoundScreen } from '@/components/root/NotFoundScreen';
import { useGetRecords } from '@/hooks/useRecords';

import { ObservationFormScreen } from './ObservationFormScreen';

export function EditObservationScreen({ observationId }: { observationId: string }) {
  const getRecords = useGetRecords();
  // The form keeps the version that it opened with, so that a sync or the deletion itself never empties it.
  const [original] = useState(() => getRecords().observations.find(({ id }) => id === observationId));
  return original ? <ObservationFormScreen original={original} /> : <NotFoundScreen />;
}
