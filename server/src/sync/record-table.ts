import type { EntityManager } from 'typeorm';
import { convertToSnakeCase } from '../database/snake-case-naming-strategy.js';
import type { ListRecord, ObservationRecord, Tombstone, VersionedRecord } from './dto/records.dto.js';

type ColumnType = 'uuid' | 'text' | 'text[]' | 'integer' | 'float8' | 'boolean' | 'date' | 'timestamptz';

type Row<Live> = Live & { revision: string; isDeleted: boolean };

export interface Change<Live> {
  revision: number;
  record: Live | Tombstone;
}

/** Bulk reads and writes of one kind of synced record. Every statement is restricted to one user. */
class RecordTable<Live extends VersionedRecord> {
  private readonly selectSql: string;
  private readonly insertSql: string;
  private readonly upsertSql: string;

  constructor(tableName: string, columnTypes: Record<keyof Live, ColumnType>) {
    const fields = Object.entries<ColumnType>(columnTypes).map(([name, type]) => ({
      name: `"${name}"`,
      column: convertToSnakeCase(name),
      type,
    }));
    const joinFields = (format: (field: (typeof fields)[number]) => string) => fields.map(format).join(', ');

    this.selectSql = `
      SELECT revision, is_deleted AS "isDeleted",
        ${joinFields(({ name, column, type }) => `${formatColumn(column, type)} AS ${name}`)}
      FROM ${tableName} WHERE user_id = $1`;
    // A tombstone lacks the content fields, so writing it sets their columns to null.
    this.insertSql = `
      INSERT INTO ${tableName} (user_id, revision, is_deleted, ${joinFields(({ column }) => column)})
      SELECT $1, $2 + ordinality, "syncState" IS NOT NULL, ${joinFields(({ name }) => name)}
      FROM ROWS FROM (
        json_to_recordset($3) AS ("syncState" text, ${joinFields(({ name, type }) => `${name} ${type}`)})
      ) WITH ORDINALITY`;
    this.upsertSql = `${this.insertSql}
      ON CONFLICT (user_id, id) DO UPDATE SET revision = excluded.revision, is_deleted = excluded.is_deleted,
        ${joinFields(({ column }) => `${column} = excluded.${column}`)}`;
  }

  async findByIds(manager: EntityManager, userId: string, ids: string[]): Promise<(Live | Tombstone)[]> {
    if (ids.length === 0) return [];
    // One index probe for each id. With `id = ANY`, outdated statistics make a first upload scan all its rows.
    const rows = await manager.query<Row<Live>[]>(
      `SELECT stored.* FROM unnest($2::uuid[]) AS requested_id,
       LATERAL (${this.selectSql} AND id = requested_id LIMIT 1) AS stored`,
      [userId, ids],
    );
    return rows.map((row) => convertToChange(row).record);
  }

  /** Returns the first `limit` changes with a revision above `afterRevision` and at most `lastRevision`. */
  async listChanges(
    manager: EntityManager,
    userId: string,
    range: { afterRevision: number; lastRevision: number; limit: number },
  ): Promise<Change<Live>[]> {
    const rows = await manager.query<Row<Live>[]>(
      `${this.selectSql} AND revision > $2 AND revision <= $3 ORDER BY revision LIMIT $4`,
      [userId, range.afterRevision, range.lastRevision, range.limit],
    );
    return rows.map(convertToChange);
  }

  /** Writes `records` with consecutive revisions above `baseRevision`. New rows alone take the faster plain insert. */
  async writeRecords(
    transaction: EntityManager,
    userId: string,
    write: { records: (Live | Tombstone)[]; baseRevision: number; areAllNew: boolean },
  ): Promise<void> {
    if (write.records.length === 0) return;
    const sql = write.areAllNew ? this.insertSql : this.upsertSql;
    await transaction.query(sql, [userId, write.baseRevision, JSON.stringify(write.records)]);
  }
}

/** Dates and timestamps leave the database as text, so the time zone of the process never shifts them. */
function formatColumn(column: string, type: ColumnType): string {
  if (type === 'date') return `to_char(${column}::timestamp, 'YYYY-MM-DD')`;
  if (type === 'timestamptz') return `to_char(${column} AT TIME ZONE 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;
  return column;
}

function convertToChange<Live extends VersionedRecord>(row: Row<Live>): Change<Live> {
  const { revision, isDeleted, ...fields } = row;
  return {
    revision: Number(revision),
    record: isDeleted
      ? { id: row.id, updatedAt: row.updatedAt, syncState: 'pending_delete' }
      : (fields as unknown as Live),
  };
}

export const observationTable = new RecordTable<ObservationRecord>('observations', {
  id: 'uuid',
  speciesId: 'text',
  observedOn: 'date',
  lat: 'float8',
  lng: 'float8',
  siteId: 'text',
  placeName: 'text',
  count: 'integer',
  note: 'text',
  isShared: 'boolean',
  createdAt: 'timestamptz',
  updatedAt: 'timestamptz',
});

export const listTable = new RecordTable<ListRecord>('custom_lists', {
  id: 'uuid',
  name: 'text',
  type: 'text',
  startDate: 'date',
  endDate: 'date',
  siteId: 'text',
  speciesIds: 'text[]',
  createdAt: 'timestamptz',
  updatedAt: 'timestamptz',
});
