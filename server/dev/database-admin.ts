import { Client, escapeIdentifier } from 'pg';
import { createDatabaseUrlError } from '../src/database/connection-errors.js';

export function replaceDatabaseName(databaseUrl: string, databaseName: string): string {
  const url = new URL(databaseUrl);
  url.pathname = `/${databaseName}`;
  return url.href;
}

export async function createDatabaseIfAbsent(databaseUrl: string): Promise<void> {
  const databaseName = getDatabaseName(databaseUrl);
  await useMaintenanceDatabase(databaseUrl, async (client) => {
    // Processes that start together take turns. The lock ends with the connection.
    await client.query('SELECT pg_advisory_lock(hashtext($1))', [databaseName]);
    const { rowCount } = await client.query('SELECT FROM pg_database WHERE datname = $1', [databaseName]);
    if (rowCount === 0) await client.query(`CREATE DATABASE ${escapeIdentifier(databaseName)}`);
  });
}

export async function dropDatabase(databaseUrl: string): Promise<void> {
  await useMaintenanceDatabase(databaseUrl, async (client) => {
    await client.query(`DROP DATABASE IF EXISTS ${escapeIdentifier(getDatabaseName(databaseUrl))}`);
  });
}

function getDatabaseName(databaseUrl: string): string {
  return decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
}

async function useMaintenanceDatabase(databaseUrl: string, action: (client: Client) => Promise<void>): Promise<void> {
  const client = new Client({
    connectionString: replaceDatabaseName(databaseUrl, 'postgres'),
    connectionTimeoutMillis: 10_000,
  });
  try {
    await client.connect();
    await action(client);
  } catch (error) {
    throw createDatabaseUrlError(error);
  } finally {
    await client.end();
  }
}
