import type { AxiosInstance } from 'axios';

import type { SecureStorageAdapter } from '@/services/device/secureStorage';

import { hasErrorCode } from './ApiError';
import { logOut, refreshTokens } from './auth';
import { deleteTokens, readTokens } from './tokenStorage';

// A sign-out can happen offline. Until it is sent to the server, the session's alerts are still pushed to this device.
const QUEUE_KEY = 'refreshTokensToRevoke';

async function readQueue(secureStorage: SecureStorageAdapter): Promise<string[]> {
  return JSON.parse((await secureStorage.readItem(QUEUE_KEY)) ?? '[]') as string[];
}

function writeQueue(secureStorage: SecureStorageAdapter, queue: string[]): Promise<void> {
  if (queue.length === 0) return secureStorage.deleteItem(QUEUE_KEY);
  return secureStorage.writeItem(QUEUE_KEY, JSON.stringify(queue));
}

/** Takes the stored tokens out of use, and queues their session for `revokeQueuedSessions`. Never fails. */
export async function queueTokenRevocation(secureStorage: SecureStorageAdapter): Promise<void> {
  try {
    const tokens = await readTokens(secureStorage);
    if (!tokens) return;
    await writeQueue(secureStorage, [...(await readQueue(secureStorage)), tokens.refreshToken]);
  } catch {
    // With an unusable keychain, the session is left to expire on the server.
  }
  await deleteTokens(secureStorage);
}

/** Ends the queued sessions on the server. Never fails: a session that remains is tried again by the next call. */
export async function revokeQueuedSessions(
  publicClient: AxiosInstance,
  secureStorage: SecureStorageAdapter,
): Promise<void> {
  async function revokeSession(refreshToken: string) {
    try {
      const { accessToken } = await refreshTokens(publicClient, refreshToken);
      await logOut(publicClient, accessToken);
    } catch (error) {
      if (!hasErrorCode(error, 'invalid_refresh_token')) throw error;
    }
    const remainingTokens = (await readQueue(secureStorage)).filter((token) => token !== refreshToken);
    await writeQueue(secureStorage, remainingTokens);
  }

  try {
    for (const refreshToken of await readQueue(secureStorage)) await revokeSession(refreshToken);
  } catch {
    // The server or the keychain is unavailable.
  }
}
