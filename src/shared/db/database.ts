import {Mutex} from 'async-mutex';
import {logError} from '../lib';
import type {SqlConnection, SqlRow, SqlValue} from '../platform';

export interface SqlExecutor {
  /** `Row` must describe the selected columns. It is not checked at run time. */
  query<Row = SqlRow>(sql: string, parameters?: readonly SqlValue[]): Promise<Row[]>;
  execute(sql: string, parameters?: readonly SqlValue[]): Promise<void>;
}

export interface Database extends SqlExecutor {
  /**
   * Commits when `work` resolves and rolls back when it rejects. Inside `work`, use `transaction`
   * only: a call on the database itself waits for this transaction, and deadlocks.
   */
  runTransaction<Result>(work: (transaction: SqlExecutor) => Promise<Result>): Promise<Result>;
}

/** Serializes all access, because the driver interleaves statements on its one connection. */
export function createDatabase(connection: SqlConnection): Database {
  const mutex = new Mutex();
  const executor: SqlExecutor = {
    query: async <Row>(sql: string, parameters?: readonly SqlValue[]) =>
      (await connection.execute(sql, parameters)) as Row[],
    async execute(sql, parameters) {
      await connection.execute(sql, parameters);
    },
  };

  return {
    query: (sql, parameters) => mutex.runExclusive(() => executor.query(sql, parameters)),
    execute: (sql, parameters) => mutex.runExclusive(() => executor.execute(sql, parameters)),
    runTransaction: work =>
      mutex.runExclusive(async () => {
        await executor.execute('BEGIN');
        try {
          const result = await work(executor);
          await executor.execute('COMMIT');
          return result;
        } catch (error) {
          // SQLite has already rolled back after some errors, such as a full disk.
          await executor.execute('ROLLBACK').catch(cause => logError('ROLLBACK', cause));
          throw error;
        }
      }),
  };
}
