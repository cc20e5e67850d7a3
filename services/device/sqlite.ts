import { openDatabaseAsync } from 'expo-sqlite';

import type { SqlConnection } from '@/services/database/Database';

export async function openSqliteConnection(): Promise<SqlConnection> {
  const database = await openDatabaseAsync('blahake.db');
  await database.execAsync('PRAGMA journal_mode = WAL');
  return {
    execute: (sql) => database.execAsync(sql),
    query: (sql, parameters = []) => database.getAllAsync(sql, parameters),
    run: async (sql, parameters = []) => {
      await database.runAsync(sql, parameters);
    },
  };
}
