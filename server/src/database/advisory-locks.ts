import type { EntityManager } from 'typeorm';

/** A transaction takes its locks in this order: `migration` or `bulkSightings`, a user's row, `alertEvents`. */
const LOCK_KEYS = { migration: 1, bulkSightings: 2, alertEvents: 3 } as const;

/** Waits for a lock that all processes share, and holds it until the transaction ends. */
export async function acquireAdvisoryLock(transaction: EntityManager, name: keyof typeof LOCK_KEYS): Promise<void> {
  await transaction.query('SELECT pg_advisory_xact_lock($1)', [LOCK_KEYS[name]]);
}
