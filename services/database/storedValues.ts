import type { SqlConnection, SqlReader } from './Database';
import { getOwnerKey } from './ownerKey';

/** Reads a JSON value, such as a setting or a cached response. With a null `userId`, the value belongs to the device. */
export async function readStoredValue<Value>(
  reader: SqlReader,
  userId: string | null,
  key: string,
): Promise<Value | null> {
  const [row] = await reader.query<{ value: string }>(
    'SELECT value FROM stored_values WHERE owner_key = ? AND key = ?',
    [getOwnerKey(userId), key],
  );
  return row ? (JSON.parse(row.value) as Value) : null;
}

export function writeStoredValue(
  transaction: SqlConnection,
  userId: string | null,
  key: string,
  value: unknown,
): Promise<void> {
  return transaction.run('INSERT OR REPLACE INTO stored_values (owner_key, key, value) VALUES (?, ?, ?)', [
    getOwnerKey(userId),
    key,
    JSON.stringify(value),
  ]);
}
