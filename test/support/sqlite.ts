import initSqlJs from 'sql.js';

import type { SqlConnection, SqlValue } from '@/services/database/Database';

/** Opens an in-memory database on real SQLite, compiled to WebAssembly. */
export async function openMemoryConnection(): Promise<SqlConnection> {
  const database = new (await initSqlJs()).Database();
  return {
    async execute(sql) {
      database.run(sql);
    },
    async run(sql, parameters = []) {
      database.run(sql, parameters);
    },
    async query<Row>(sql: string, parameters: SqlValue[] = []) {
      const rows: Row[] = [];
      database.each(
        sql,
        parameters,
        (row) => rows.push(row as Row),
        () => undefined,
      );
      return rows;
    },
  };
}
