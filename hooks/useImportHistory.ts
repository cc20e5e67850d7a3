import { useEffect, useMemo } from 'react';

import { createImportHistoryStore, type ImportRecord, selectLiveImports } from '@/stores/importHistoryStore';

import { useAppStore } from './useContainer';
import { useObservations, useUserId } from './useRecords';

/** The latest imports that can still be undone, newest first. */
export function useLiveImports(): ImportRecord[] {
  const { imports, loadImports } = useAppStore(createImportHistoryStore, (state) => state);
  const observations = useObservations();
  const userId = useUserId();
  useEffect(() => {
    // Importing works without the history, which only offers undo.
    loadImports().catch(() => undefined);
  }, [loadImports, userId]);
  return useMemo(() => selectLiveImports(imports, observations), [imports, observations]);
}

export function useUndoImport(): (record: ImportRecord) => Promise<void> {
  return useAppStore(createImportHistoryStore, (state) => state.undoImport);
}
