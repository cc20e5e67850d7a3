import type { Session } from '@/services/api/Session';
import { readStoredValue, writeStoredValue } from '@/services/database/storedValues';

import type { Container } from './container';
import { getSession } from './sessionStore';

/**
 * Replaces the account's stored value under `key` in one transaction, and resolves to the previous value. Once `session`
 * has ended it writes nothing and resolves to null, because sign-out has removed the account's values.
 */
export function updateSessionValue<Value>(
  container: Container,
  session: Session,
  key: string,
  update: (previousValue: Value | null) => Value,
): Promise<{ previousValue: Value | null } | null> {
  return container.database.runTransaction(async (transaction) => {
    if (getSession(container) !== session) return null;
    const previousValue = await readStoredValue<Value>(transaction, session.userId, key);
    await writeStoredValue(transaction, session.userId, key, update(previousValue));
    return { previousValue };
  });
}
