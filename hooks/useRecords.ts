import { useDeferredValue } from 'react';

import type { CustomList } from '@/lib/lists/types';
import { getLifeList, type Ticks } from '@/lib/observations/ticks';
import type { Observation } from '@/lib/observations/types';
import { createRecordsStore, type RecordsState } from '@/stores/recordsStore';

import { useAppStore, useContainer } from './useContainer';

/** After a change, screens render in the background, so that the save's own feedback is never held up by them. */
export function useObservations(): readonly Observation[] {
  return useDeferredValue(useAppStore(createRecordsStore, (state) => state.observations));
}

export function useCustomLists(): readonly CustomList[] {
  return useAppStore(createRecordsStore, (state) => state.lists);
}

export function useLifeList(): Ticks {
  return getLifeList(useObservations());
}

/** Null for a guest. */
export function useUserId(): string | null {
  return useAppStore(createRecordsStore, (state) => state.userId);
}

/** Returns a stable function that gives the current records and their actions, for use in event handlers. */
export function useGetRecords(): () => RecordsState {
  return useContainer().resolve(createRecordsStore).getState;
}
