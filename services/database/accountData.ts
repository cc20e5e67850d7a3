import type { SqlConnection } from './Database';
import { getOwnerKey } from './ownerKey';
import { IS_LIVE, IS_PENDING, LAST_FINAL_UPDATED_AT } from './records';
import { RECORD_TABLE_NAMES } from './recordTables';

/** The stored value that lists a user's latest imports. */
export const IMPORT_HISTORY_KEY = 'imports';

/**
 * Moves the guest's records and import history to `userId`. Imported records have deterministic ids, so the account
 * can already have a row with the same id. An unedited guest copy then yields to a live row. Otherwise the guest's row
 * is the later edit.
 */
export async function transferGuestRecords(transaction: SqlConnection, userId: string): Promise<void> {
  const parameters = [getOwnerKey(null), userId];
  for (const tableName of RECORD_TABLE_NAMES) {
    await transaction.run(
      `DELETE FROM ${tableName} WHERE owner_key = ?1 AND is_creation
       AND id IN (SELECT id FROM ${tableName} WHERE owner_key = ?2 AND ${IS_LIVE})`,
      parameters,
    );
    await transaction.run(
      `UPDATE ${tableName} AS guest SET is_creation = 0,
         replaced_updated_at = (SELECT ${LAST_FINAL_UPDATED_AT} FROM ${tableName} WHERE owner_key = ?2 AND id = guest.id)
       WHERE owner_key = ?1 AND id IN (SELECT id FROM ${tableName} WHERE owner_key = ?2)`,
      parameters,
    );
    await transaction.run(`UPDATE OR REPLACE ${tableName} SET owner_key = ?2 WHERE owner_key = ?1`, parameters);
  }
  await transaction.run('UPDATE OR REPLACE stored_values SET owner_key = ?2 WHERE owner_key = ?1 AND key = ?3', [
    ...parameters,
    IMPORT_HISTORY_KEY,
  ]);
}

/** Removes every record and stored value of `userId`. */
export async function removeAccountData(transaction: SqlConnection, userId: string): Promise<void> {
  for (const tableName of [...RECORD_TABLE_NAMES, 'stored_values']) {
    await transaction.run(`DELETE FROM ${tableName} WHERE owner_key = ?`, [userId]);
  }
}

/** Removes the records that the server has and the stored values, except `keptValueKey`. Unsynced records stay. */
export async function removeSyncedData(
  transaction: SqlConnection,
  userId: string,
  keptValueKey: string,
): Promise<void> {
  for (const tableName of RECORD_TABLE_NAMES) {
    await transaction.run(`DELETE FROM ${tableName} WHERE owner_key = ? AND NOT ${IS_PENDING}`, [userId]);
  }
  await transaction.run('DELETE FROM stored_values WHERE owner_key = ? AND key != ?', [userId, keptValueKey]);
}
