import { createTaskQueue } from '@/lib/async';

export type SqlValue = string | number | null;

export interface SqlReader {
  query<Row>(sql: string, parameters?: SqlValue[]): Promise<Row[]>;
}

/** One open SQLite connection. */
export interface SqlConnection extends SqlReader {
  /** Runs one or more statements that take no parameters. */
  execute(sql: string): Promise<void>;
  run(sql: string, parameters?: SqlValue[]): Promise<void>;
}

/** Serializes all access to one connection, so that transactions never overlap and reads see only committed rows. */
export class Database implements SqlReader {
  private readonly enqueueOperation = createTaskQueue();

  constructor(private readonly connection: SqlConnection) {}

  query<Row>(sql: string, parameters?: SqlValue[]): Promise<Row[]> {
    return this.enqueueOperation(() => this.connection.query<Row>(sql, parameters));
  }

  /**
   * Commits everything that `operation` writes, or nothing. `operation` must use only its `transaction` argument.
   * `onCommit` runs before the next operation starts, so state that it mirrors in memory changes in commit order.
   */
  runTransaction<Result>(
    operation: (transaction: SqlConnection) => Promise<Result>,
    onCommit?: (result: Result) => void,
  ): Promise<Result> {
    return this.enqueueOperation(async () => {
      const result = await this.commitOrRollBack(operation);
      onCommit?.(result);
      return result;
    });
  }

  private async commitOrRollBack<Result>(operation: (transaction: SqlConnection) => Promise<Result>): Promise<Result> {
    await this.connection.execute('BEGIN IMMEDIATE');
    try {
      const result = await operation(this.connection);
      await this.connection.execute('COMMIT');
      return result;
    } catch (error) {
      // SQLite rolls back by itself after errors such as a full disk, and ROLLBACK then fails.
      await this.connection.execute('ROLLBACK').catch(() => undefined);
      throw error;
    }
  }
}
