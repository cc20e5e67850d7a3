import { useEffect, useRef } from 'react';

import { startSyncScheduling, type SyncScheduling } from '@/stores/syncScheduling';

import { useContainer } from './useContainer';
import { useOnForeground } from './useOnForeground';

/** Runs automatic sync for as long as the caller is mounted. Mount it once. */
export function useSyncScheduling(): void {
  const container = useContainer();
  const schedulingRef = useRef<SyncScheduling>(null);

  useEffect(() => {
    schedulingRef.current = startSyncScheduling(container);
    return schedulingRef.current.stop;
  }, [container]);
  useOnForeground(() => schedulingRef.current?.requestSync());
}
