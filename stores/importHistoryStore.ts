import { createStore } from 'zustand';

import { type CalendarDate, toCalendarDate } from '@/lib/dates';
import type { Observation, ObservationInput } from '@/lib/observations/types';
import { readStoredValue, writeStoredValue } from '@/services/database/storedValues';

import type { StoreFactory } from './container';
import { createRecordsStore } from './recordsStore';

const STORAGE_KEY = 'imports';
const MAX_IMPORT_COUNT = 5;

export interface ImportRecord {
  id: string;
  fileName: string;
  importedOn: CalendarDate;
  observationIds: string[];
}

interface ImportHistoryState {
  /** Newest first. The history belongs to the device, so that a guest's import can still be undone after sign-in. */
  imports: readonly ImportRecord[];
  loadImports(): Promise<void>;
  /** Saves all of `inputs` or none. */
  saveImport(
    fileName: string,
    inputs: readonly ObservationInput[],
    onProgress?: (writtenCount: number) => void,
  ): Promise<ImportRecord>;
  undoImport(record: ImportRecord): Promise<void>;
}

/** Narrows each import to those of its observations that exist, and omits an import with none. */
export function selectLiveImports(
  imports: readonly ImportRecord[],
  observations: readonly Observation[],
): ImportRecord[] {
  if (imports.length === 0) return [];
  const liveIds = new Set(observations.map((observation) => observation.id));
  return imports
    .map((record) => ({ ...record, observationIds: record.observationIds.filter((id) => liveIds.has(id)) }))
    .filter((record) => record.observationIds.length > 0);
}

export const createImportHistoryStore: StoreFactory<ImportHistoryState> = ({
  database,
  adapters: { system },
  resolve,
}) =>
  createStore((set) => {
    const getRecords = resolve(createRecordsStore).getState;
    const readImports = async () => (await readStoredValue<ImportRecord[]>(database, null, STORAGE_KEY)) ?? [];

    return {
      imports: [],

      async loadImports() {
        set({ imports: await readImports() });
      },

      async saveImport(fileName, inputs, onProgress) {
        const record = {
          id: system.createId(),
          fileName,
          importedOn: toCalendarDate(system.getCurrentTime()),
          observationIds: inputs.flatMap((input) => input.id ?? []),
        };
        const imports = [record, ...selectLiveImports(await readImports(), getRecords().observations)].slice(
          0,
          MAX_IMPORT_COUNT,
        );
        // The history is written first, so no saved import lacks its undo. After a failed save the entry is not live.
        await database.runTransaction((transaction) => writeStoredValue(transaction, null, STORAGE_KEY, imports));
        set({ imports });
        await getRecords().saveObservations(inputs, onProgress);
        return record;
      },

      undoImport: (record) => getRecords().deleteObservations(record.observationIds),
    };
  });
