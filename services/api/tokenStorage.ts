import type { SecureStorageAdapter } from '@/services/device/secureStorage';

import type { Schemas } from './types';

export type AuthTokens = Schemas['AuthTokens'];

// One item, so that both tokens and their owner are always replaced together.
const TOKENS_KEY = 'authTokens';

export async function readTokens(secureStorage: SecureStorageAdapter): Promise<AuthTokens | null> {
  const json = await secureStorage.readItem(TOKENS_KEY);
  return json === null ? null : (JSON.parse(json) as AuthTokens);
}

export function writeTokens(secureStorage: SecureStorageAdapter, tokens: AuthTokens): Promise<void> {
  return secureStorage.writeItem(TOKENS_KEY, JSON.stringify(tokens));
}

/** Never fails: tokens without a signed-in account in SQLite are not used, and the next start deletes them. */
export function deleteTokens(secureStorage: SecureStorageAdapter): Promise<void> {
  return secureStorage.deleteItem(TOKENS_KEY).catch(() => undefined);
}
