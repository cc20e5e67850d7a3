import { Database } from '@/services/database/Database';
import { migrateDatabase, MIGRATIONS } from '@/services/database/migrations';
import { readRecords, writeRecords } from '@/services/database/records';
import { OBSERVATIONS_TABLE } from '@/services/database/recordTables';
import { createObservation } from '@/test/support/factories';
import { openMemoryConnection } from '@/test/support/sqlite';

const ADD_COLUMN = 'ALTER TABLE observations ADD COLUMN weather TEXT';

async function openDatabaseWithObservation() {
  const database = new Database(await openMemoryConnection());
  const observation = createObservation();
  await migrateDatabase(database);
  await database.runTransaction((transaction) => writeRecords(transaction, OBSERVATIONS_TABLE, [observation]));
  return { database, observation };
}

it('keeps the records when the schema is already current', async () => {
  const { database, observation } = await openDatabaseWithObservation();

  await migrateDatabase(database);

  expect(await readRecords(database, OBSERVATIONS_TABLE, null)).toEqual([observation]);
});

it('applies only the pending migrations', async () => {
  const { database, observation } = await openDatabaseWithObservation();

  await migrateDatabase(database, [...MIGRATIONS, ADD_COLUMN]);

  expect(await database.query('SELECT id, weather FROM observations')).toEqual([{ id: observation.id, weather: null }]);
});

it('leaves the records and the schema version intact when a later migration fails', async () => {
  const { database, observation } = await openDatabaseWithObservation();

  const migration = migrateDatabase(database, [...MIGRATIONS, 'DELETE FROM observations', 'DROP TABLE missing']);

  await expect(migration).rejects.toThrow('no such table');
  expect(await readRecords(database, OBSERVATIONS_TABLE, null)).toEqual([observation]);
  expect(await database.query('PRAGMA user_version')).toEqual([{ user_version: MIGRATIONS.length }]);
});

it('refuses a schema from a newer release without changing it', async () => {
  const { database, observation } = await openDatabaseWithObservation();
  await migrateDatabase(database, [...MIGRATIONS, ADD_COLUMN]);

  await expect(migrateDatabase(database)).rejects.toThrow('newer than the supported version');

  expect(await readRecords(database, OBSERVATIONS_TABLE, null)).toEqual([observation]);
});
