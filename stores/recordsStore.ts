import { createStore } from 'zustand';

import type { CustomList, CustomListFields, CustomListInput } from '@/lib/lists/types';
import type { Observation, ObservationFields, ObservationInput } from '@/lib/observations/types';
import { mergeRecords, omitRecords } from '@/lib/records';
import {
  deleteLocalRecords,
  type EditContext,
  type OwnedInput,
  saveLocalRecords,
} from '@/services/database/localEdits';
import { readUserRecords } from '@/services/database/records';
import { CUSTOM_LISTS_TABLE, OBSERVATIONS_TABLE } from '@/services/database/recordTables';
import type { TableChanges } from '@/services/sync/mergeResponse';
import type { RecordChanges } from '@/services/sync/syncAccount';

import type { StoreFactory } from './container';

/** The current user's records, mirrored from SQLite. State changes only after the write is committed. */
export interface RecordsState {
  /** Null for a guest. */
  userId: string | null;
  /** In no particular order, without deleted records. */
  observations: readonly Observation[];
  lists: readonly CustomList[];
  /** Grows with each edit on this device, and not with changes from sync. */
  editCount: number;
  loadRecords(userId: string | null): Promise<void>;
  /** Mirrors rows that sync has committed. */
  applySyncChanges(changes: RecordChanges): void;
  /**
   * Saves all of `inputs` or none. Saving a deleted record again restores it. Inputs that name a `userId` are saved for
   * that account even if it has been signed out since, as when a form was open at the time.
   */
  saveObservations(
    inputs: readonly OwnedInput<ObservationInput>[],
    onProgress?: (writtenCount: number) => void,
  ): Promise<Observation[]>;
  deleteObservations(ids: readonly string[]): Promise<void>;
  saveLists(inputs: readonly OwnedInput<CustomListInput>[]): Promise<CustomList[]>;
  deleteLists(ids: readonly string[]): Promise<void>;
}

/** Returns `records` itself when nothing changed, so that nothing derived from them is computed again. */
function applyTableChanges<Item extends { id: string }>(records: readonly Item[], changes: TableChanges<Item>) {
  return changes.changedIds.length === 0
    ? records
    : omitRecords(records, changes.changedIds).concat(changes.liveRecords);
}

export const createRecordsStore: StoreFactory<RecordsState> = ({ database, adapters: { system } }) =>
  createStore((set, get) => {
    async function commitEdit<Result>(
      edit: (context: EditContext) => Promise<Result>,
      getChanges: (state: RecordsState, result: Result) => Partial<RecordsState>,
      ownerId?: string | null,
    ): Promise<Result> {
      const callerUserId = ownerId ?? get().userId;
      const { result } = await database.runTransaction(
        async (transaction) => {
          // An account's edit stays with it across a sign-out. A guest's edit follows the guest's records to an account.
          const userId = callerUserId ?? get().userId;
          const now = system.getCurrentTime();
          return { userId, result: await edit({ transaction, userId, now, createId: system.createId }) };
        },
        (commit) => {
          if (get().userId !== commit.userId) return;
          set((state) => ({ ...getChanges(state, commit.result), editCount: state.editCount + 1 }));
        },
      );
      return result;
    }

    return {
      userId: null,
      observations: [],
      lists: [],
      editCount: 0,

      async loadRecords(userId) {
        await database.runTransaction(
          (transaction) => readUserRecords(transaction, userId),
          (records) => set({ userId, ...records }),
        );
      },

      applySyncChanges: (changes) =>
        set((state) => ({
          observations: applyTableChanges(state.observations, changes.observations),
          lists: applyTableChanges(state.lists, changes.lists),
        })),

      saveObservations: (inputs, onProgress) =>
        commitEdit(
          (context) => saveLocalRecords<ObservationFields>(context, OBSERVATIONS_TABLE, inputs, onProgress),
          (state, savedRecords) => ({ observations: mergeRecords(state.observations, savedRecords) }),
          inputs[0]?.userId,
        ),

      deleteObservations: (ids) =>
        commitEdit(
          (context) => deleteLocalRecords(context, OBSERVATIONS_TABLE, ids),
          (state) => ({ observations: omitRecords(state.observations, ids) }),
        ),

      saveLists: (inputs) =>
        commitEdit(
          (context) => saveLocalRecords<CustomListFields>(context, CUSTOM_LISTS_TABLE, inputs),
          (state, savedRecords) => ({ lists: mergeRecords(state.lists, savedRecords) }),
          inputs[0]?.userId,
        ),

      deleteLists: (ids) =>
        commitEdit(
          (context) => deleteLocalRecords(context, CUSTOM_LISTS_TABLE, ids),
          (state) => ({ lists: omitRecords(state.lists, ids) }),
        ),
    };
  });
