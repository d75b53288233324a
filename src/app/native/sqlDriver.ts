import SQLite, {type Database} from 'react-native-sqlite-storage';
import type {SqlConnection, SqlDriver, SqlRow} from '../../shared/platform';

/** The library reports a failure as a string, an Error or a plain object. */
function createSqlError(cause: string | {message: string} | undefined): Error {
  return new Error(`SQLite call failed: ${typeof cause === 'object' ? cause.message : cause}`);
}

function createConnection(database: Database): SqlConnection {
  return {
    execute: (sql, parameters = []) =>
      new Promise((resolve, reject) => {
        database.executeSql<SqlRow>(
          sql,
          [...parameters],
          result => resolve(result.rows.raw()),
          error => reject(createSqlError(error)),
        );
      }),
    close: () =>
      new Promise((resolve, reject) => {
        database.close(
          () => resolve(),
          error => reject(createSqlError(error)),
        );
      }),
  };
}

/** Uses callbacks, because in promise mode `openDatabase` resolves even when the open fails. */
export const sqlDriver: SqlDriver = {
  open: () =>
    new Promise((resolve, reject) => {
      SQLite.openDatabase(
        // On iOS, the `default` location is excluded from iCloud backup.
        {name: 'bitbell.db', location: 'default'},
        database => resolve(createConnection(database)),
        error => reject(createSqlError(error)),
      );
    }),
};
