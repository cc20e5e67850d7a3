import { randomBytes } from 'node:crypto';
import type { DataSource } from 'typeorm';
import { createDatabaseIfAbsent, dropDatabase, replaceDatabaseName } from '../../dev/database-admin.js';
import { loadDevelopmentConfig } from '../../dev/development-config.js';
import { connectToDatabase, runMigrations } from '../../src/database/data-source.js';

export interface TemporaryDatabase {
  url: string;
  dataSource: DataSource;
  drop: () => Promise<void>;
}

/** Returns the address of a database that does not exist yet, on the server at `DATABASE_URL`. */
export function createUnusedDatabaseUrl(): string {
  return replaceDatabaseName(loadDevelopmentConfig().DATABASE_URL, `blahake_test_${randomBytes(6).toString('hex')}`);
}

export async function createTemporaryDatabase(): Promise<TemporaryDatabase> {
  const url = createUnusedDatabaseUrl();
  await createDatabaseIfAbsent(url);
  const dataSource = await connectToDatabase({ DATABASE_URL: url, DATABASE_POOL_SIZE: 10 });
  await runMigrations(dataSource);
  async function dropTemporaryDatabase() {
    if (dataSource.isInitialized) await dataSource.destroy();
    await dropDatabase(url);
  }
  return { url, dataSource, drop: dropTemporaryDatabase };
}

export async function listTableNames(dataSource: DataSource): Promise<string[]> {
  const tables = await dataSource.query<{ tablename: string }[]>(
    "SELECT tablename FROM pg_tables WHERE schemaname = 'public' AND tablename <> 'migrations'",
  );
  return tables.map(({ tablename }) => tablename);
}

/** Returns every row of every table as text. */
export async function dumpDatabase(dataSource: DataSource): Promise<string> {
  const selects = (await listTableNames(dataSource)).map((name) => `SELECT stored::text FROM ${name} AS stored`);
  return JSON.stringify(await dataSource.query(selects.join(' UNION ALL ')));
}
