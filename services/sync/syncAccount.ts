import type { AxiosInstance } from 'axios';

import type { CustomList } from '@/lib/lists/types';
import type { Observation } from '@/lib/observations/types';
import { ApiError } from '@/services/api/ApiError';
import type { Session } from '@/services/api/Session';
import { syncRecords } from '@/services/api/sync';
import type { Schemas } from '@/services/api/types';
import type { Database, SqlConnection, SqlReader } from '@/services/database/Database';
import { CUSTOM_LISTS_TABLE, OBSERVATIONS_TABLE } from '@/services/database/recordTables';
import { readStoredValue, writeStoredValue } from '@/services/database/storedValues';

import { CLOCK_SAMPLE_KEY, type ClockSample } from './clockCorrection';
import { mergeResponse, type TableChanges } from './mergeResponse';
import { countUnsyncedRecords, readRejectedRecords, readUpload, type Upload, type UploadKind } from './pendingChanges';

const CURSOR_KEY = 'sync.cursor';
const LAST_SYNCED_AT_KEY = 'sync.lastSyncedAt';
const EMPTY_UPLOAD: Upload = { observations: [], lists: [] };

export interface RecordChanges {
  observations: TableChanges<Observation>;
  lists: TableChanges<CustomList>;
}

export interface SyncContext {
  database: Database;
  client: AxiosInstance;
  session: Session;
  getCurrentTime(): Date;
  /** Called after each committed response, before any other database operation. */
  onChanges(changes: RecordChanges): void;
}

async function storeResponse(
  transaction: SqlConnection,
  { session, getCurrentTime }: SyncContext,
  upload: Upload,
  response: Schemas['SyncResponse'],
  currentSample: ClockSample,
): Promise<RecordChanges> {
  // A sign-out can commit while this transaction waits for its turn.
  session.assertActive();
  const { userId } = session;
  const previousSample = await readStoredValue<ClockSample>(transaction, userId, CLOCK_SAMPLE_KEY);
  const context = {
    transaction,
    userId,
    clockSamples: { previous: previousSample, current: currentSample },
    rejections: response.rejectedRecords,
  };
  const changes = {
    observations: await mergeResponse(context, OBSERVATIONS_TABLE, upload.observations, response.observations),
    lists: await mergeResponse(context, CUSTOM_LISTS_TABLE, upload.lists, response.lists),
  };
  await writeStoredValue(transaction, userId, CURSOR_KEY, response.cursor);
  await writeStoredValue(transaction, userId, CLOCK_SAMPLE_KEY, currentSample);
  if (!response.hasMore) await writeStoredValue(transaction, userId, LAST_SYNCED_AT_KEY, getCurrentTime());
  return changes;
}

/** Sends one request and stores its response and cursor atomically. Resolves to whether the server has more. */
async function exchangeRecords(context: SyncContext, upload: Upload): Promise<boolean> {
  const { database, client, session, getCurrentTime, onChanges } = context;
  const cursor = await readStoredValue<string>(database, session.userId, CURSOR_KEY);
  const response = await syncRecords(client, { cursor, ...upload }, session.signal);
  const sample = { serverTimeMs: Date.parse(response.serverTime), deviceTimeMs: getCurrentTime().getTime() };
  await database.runTransaction(
    (transaction) => storeResponse(transaction, context, upload, response, sample),
    onChanges,
  );
  return response.hasMore;
}

/** Identifies an upload by its first record's version. Null when the upload is empty. */
function getUploadKey({ lists, observations }: Upload): string | null {
  const firstRecord = lists[0] ?? observations[0];
  return firstRecord ? `${firstRecord.id} ${firstRecord.updatedAt}` : null;
}

/**
 * Downloads all changes and then uploads all waiting records. The download comes first because it supplies the
 * server's time, which every edit needs before it is sent. Must not run twice at once for one database.
 */
export async function syncAccount(context: SyncContext): Promise<void> {
  const { database, session } = context;
  const readNextUpload = (kind: UploadKind) =>
    database.runTransaction((transaction) => readUpload(transaction, session.userId, kind));

  // A rejection can lapse, as when a date is no longer in the future.
  let hasMore = await exchangeRecords(context, await readNextUpload('rejected'));
  let previousUploadKey: string | null = null;
  for (;;) {
    while (hasMore) hasMore = await exchangeRecords(context, EMPTY_UPLOAD);

    const upload = await readNextUpload('waiting');
    const uploadKey = getUploadKey(upload);
    if (uploadKey === null) return;
    if (uploadKey === previousUploadKey) {
      throw new ApiError('unexpected_response', 'The server neither accepted nor rejected an uploaded record.');
    }
    previousUploadKey = uploadKey;
    hasMore = await exchangeRecords(context, upload);
  }
}

export async function readSyncSummary(reader: SqlReader, userId: string) {
  const rejectedRecords = await readRejectedRecords(reader, userId);
  return {
    rejectedRecords,
    waitingCount: (await countUnsyncedRecords(reader, userId)) - rejectedRecords.length,
    lastSyncedAt: await readStoredValue<string>(reader, userId, LAST_SYNCED_AT_KEY),
  };
}
