import { createStore } from 'zustand';

import { type CalendarDate, toCalendarDate } from '@/lib/dates';
import type { Observation, ObservationInput } from '@/lib/observations/types';
import { IMPORT_HISTORY_KEY } from '@/services/database/accountData';
import type { SqlReader } from '@/services/database/Database';
import { readStoredValue, writeStoredValue } from '@/services/database/storedValues';

import type { StoreFactory } from './container';
import { createRecordsStore } from './recordsStore';

const MAX_IMPORT_COUNT = 5;

export interface ImportRecord {
  id: string;
  fileName: string;
  importedOn: CalendarDate;
  observationIds: string[];
}

interface ImportHistoryState {
  /** The current user's imports, newest first. A guest's move to the account at sign-in. */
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

async function readImports(reader: SqlReader, userId: string | null): Promise<ImportRecord[]> {
  return (await readStoredValue<ImportRecord[]>(reader, userId, IMPORT_HISTORY_KEY)) ?? [];
}

export const createImportHistoryStore: StoreFactory<ImportHistoryState> = ({
  database,
  adapters: { system },
  resolve,
}) =>
  createStore((set) => {
    const recordsStore = resolve(createRecordsStore);
    const getRecords = recordsStore.getState;
    recordsStore.subscribe((state, previousState) => {
      if (state.userId !== previousState.userId) set({ imports: [] });
    });

    function assertCurrentUser(userId: string | null): void {
      if (getRecords().userId !== userId) throw new Error('The current userId changed during saveImport.');
    }

    return {
      imports: [],

      async loadImports() {
        const { userId } = getRecords();
        const imports = await readImports(database, userId);
        if (getRecords().userId === userId) set({ imports });
      },

      async saveImport(fileName, inputs, onProgress) {
        const record = {
          id: system.createId(),
          fileName,
          importedOn: toCalendarDate(system.getCurrentTime()),
          observationIds: inputs.flatMap((input) => input.id ?? []),
        };
        const { userId } = getRecords();
        // The history is written first, so no saved import lacks its undo. After a failed save the entry is not live.
        const imports = await database.runTransaction(async (transaction) => {
          assertCurrentUser(userId);
          const earlierImports = selectLiveImports(await readImports(transaction, userId), getRecords().observations);
          const latestImports = [record, ...earlierImports].slice(0, MAX_IMPORT_COUNT);
          await writeStoredValue(transaction, userId, IMPORT_HISTORY_KEY, latestImports);
          return latestImports;
        });
        assertCurrentUser(userId);
        set({ imports });
        await getRecords().saveObservations(inputs, onProgress);
        return record;
      },

      undoImport: (record) => getRecords().deleteObservations(record.observationIds),
    };
  });
