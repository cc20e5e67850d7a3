import type { AxiosInstance } from 'axios';

import type { Schemas } from './types';

// A full batch is about 300 kB each way, which takes longer than the default timeout on a weak connection.
const SYNC_TIMEOUT_MS = 60_000;

export async function syncRecords(
  authenticatedClient: AxiosInstance,
  body: Schemas['SyncRequest'],
  signal: AbortSignal,
): Promise<Schemas['SyncResponse']> {
  const options = { signal, timeout: SYNC_TIMEOUT_MS };
  return (await authenticatedClient.post<Schemas['SyncResponse']>('/sync', body, options)).data;
}
