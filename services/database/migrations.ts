import type { Database } from './Database';

/**
 * Entry N moves the schema from version N to N + 1. A released entry never changes.
 * The content columns are null in a tombstone. docs/sync.md explains the columns from `sync_state` on.
 */
export const MIGRATIONS: readonly string[] = [
  `
  CREATE TABLE observations (
    owner_key TEXT NOT NULL,
    id TEXT NOT NULL,
    species_id TEXT CHECK (species_id IS NOT NULL OR sync_state IN ('pending_delete', 'deleted')),
    observed_on TEXT,
    lat REAL,
    lng REAL,
    site_id TEXT,
    place_name TEXT,
    count INTEGER,
    note TEXT,
    is_shared INTEGER,
    created_at TEXT,
    updated_at TEXT NOT NULL,
    sync_state TEXT NOT NULL CHECK (sync_state IN ('local', 'synced', 'pending_delete', 'deleted')),
    edited_at_ms INTEGER,
    replaced_updated_at TEXT,
    is_creation INTEGER NOT NULL DEFAULT 0,
    rejection_code TEXT,
    PRIMARY KEY (owner_key, id)
  );
  CREATE INDEX observations_pending ON observations (owner_key, edited_at_ms, rejection_code)
    WHERE sync_state IN ('local', 'pending_delete');

  CREATE TABLE custom_lists (
    owner_key TEXT NOT NULL,
    id TEXT NOT NULL,
    name TEXT CHECK (name IS NOT NULL OR sync_state IN ('pending_delete', 'deleted')),
    type TEXT,
    start_date TEXT,
    end_date TEXT,
    site_id TEXT,
    species_ids TEXT,
    created_at TEXT,
    updated_at TEXT NOT NULL,
    sync_state TEXT NOT NULL CHECK (sync_state IN ('local', 'synced', 'pending_delete', 'deleted')),
    edited_at_ms INTEGER,
    replaced_updated_at TEXT,
    is_creation INTEGER NOT NULL DEFAULT 0,
    rejection_code TEXT,
    PRIMARY KEY (owner_key, id)
  );
  CREATE INDEX custom_lists_pending ON custom_lists (owner_key, edited_at_ms, rejection_code)
    WHERE sync_state IN ('local', 'pending_delete');

  CREATE TABLE stored_values (
    owner_key TEXT NOT NULL,
    key TEXT NOT NULL,
    value TEXT NOT NULL,
    PRIMARY KEY (owner_key, key)
  );
  `,
];

/** Applies all pending `migrations` in one transaction, so that a failure leaves the database as it was. */
export function migrateDatabase(database: Database, migrations = MIGRATIONS): Promise<void> {
  return database.runTransaction(async (transaction) => {
    const [row] = await transaction.query<{ user_version: number }>('PRAGMA user_version');
    const schemaVersion = row?.user_version ?? 0;
    if (schemaVersion > migrations.length) {
      throw new Error(`Schema version ${schemaVersion} is newer than the supported version ${migrations.length}.`);
    }
    if (schemaVersion === migrations.length) return;

    for (const migration of migrations.slice(schemaVersion)) await transaction.execute(migration);
    await transaction.execute(`PRAGMA user_version = ${migrations.length}`);
  });
}
