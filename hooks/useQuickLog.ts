import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { createTaskQueue } from '@/lib/async';
import { canDecrementEntry, getOutingEntries, incrementEntry, type Outing } from '@/lib/observations/quickLog';
import { getTickKind } from '@/lib/observations/ticks';
import { createToastStore } from '@/stores/toastStore';

import { useAdapters, useAppStore } from './useContainer';
import { useObservationActions } from './useObservationActions';
import { useGetRecords, useObservations } from './useRecords';
import { useGetSpeciesName } from './useSpecies';
import { useRunWrite } from './useToast';

/** Stores each tap at once. `outing` must keep its identity between renders. */
export function useQuickLog(outing: Outing) {
  const { t } = useTranslation();
  const { system } = useAdapters();
  const getRecords = useGetRecords();
  const getSpeciesName = useGetSpeciesName();
  const runWrite = useRunWrite();
  const hideToast = useAppStore(createToastStore, (state) => state.hideToast);
  const { deleteObservation } = useObservationActions();
  const observations = useObservations();
  const [tappedSpeciesIds, setTappedSpeciesIds] = useState<string[]>([]);
  // Each tap reads the count that the previous tap stored, so quick taps are never lost.
  const [enqueueTask] = useState(createTaskQueue);
  const enqueueWrite = (write: () => Promise<unknown>) => void enqueueTask(() => runWrite(write));

  function findEntry(speciesId: string) {
    return getOutingEntries(getRecords().observations, outing).get(speciesId);
  }

  function incrementCount(speciesId: string) {
    // Undoing an earlier removal after this tap would store the species twice.
    hideToast();
    enqueueWrite(async () => {
      const tickKind = getTickKind(getRecords().observations, speciesId, outing.date);
      const input = incrementEntry(findEntry(speciesId), speciesId, outing);
      await getRecords().saveObservations([input]);
      setTappedSpeciesIds((speciesIds) => [...speciesIds, speciesId]);
      system.playHaptic(tickKind ? 'success' : 'selection');
      const tickLabel = tickKind ? t(`species.tickKind.${tickKind}`) : '';
      system.announceMessage(`${getSpeciesName(speciesId)}, ${input.count}. ${tickLabel}`.trim());
    });
  }

  function decrementCount(speciesId: string) {
    setTappedSpeciesIds((speciesIds) => speciesIds.filter((_, index) => index !== speciesIds.lastIndexOf(speciesId)));
    enqueueWrite(async () => {
      const entry = findEntry(speciesId);
      if (!entry?.count || !canDecrementEntry(entry)) return;
      if (entry.count === 1) await deleteObservation(entry);
      else await getRecords().saveObservations([{ ...entry, count: entry.count - 1 }]);
    });
  }

  return {
    entries: useMemo(() => getOutingEntries(observations, outing), [observations, outing]),
    /** The species of the latest tap that has not been undone. */
    lastTappedSpeciesId: tappedSpeciesIds.at(-1),
    incrementCount,
    decrementCount,
  };
}
