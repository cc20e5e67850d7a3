import { removeAccountData } from '@/services/database/accountData';
import type { SqlConnection } from '@/services/database/Database';
import { IS_LIVE } from '@/services/database/records';
import { RECORD_TABLE_NAMES } from '@/services/database/recordTables';
import { writeStoredValue } from '@/services/database/storedValues';

const OWNER_EMAIL_KEY = 'sync.ownerEmail';

/** Stores the address of an account whose unsynced records stay on the device after a forced sign-out. */
export function writeOwnerEmail(transaction: SqlConnection, userId: string, email: string): Promise<void> {
  return writeStoredValue(transaction, userId, OWNER_EMAIL_KEY, email);
}

/**
 * An address that signs in with a new `userId` has had its account deleted. The unsynced records of that account move to
 * the new one, and its pending deletions are dropped.
 */
export async function transferOrphanedRecords(transaction: SqlConnection, userId: string, email: string) {
  const previousOwners = await transaction.query<{ owner_key: string }>(
    'SELECT owner_key FROM stored_values WHERE key = ? AND value = ? AND owner_key != ?',
    [OWNER_EMAIL_KEY, JSON.stringify(email), userId],
  );
  for (const { owner_key: previousUserId } of previousOwners) {
    for (const tableName of RECORD_TABLE_NAMES) {
      await transaction.run(`UPDATE ${tableName} SET owner_key = ? WHERE owner_key = ? AND ${IS_LIVE}`, [
        userId,
        previousUserId,
      ]);
    }
    await removeAccountData(transaction, previousUserId);
  }
}
