import type {Database, Statement} from 'sql.js';
import {convertParameters} from '../../dev/fakes/androidSqlRules';

/**
 * SQLite with Android's parameter binding. Unlike the fake driver of the other tests, it reuses
 * prepared statements and checks no syntax, which is most of the cost of a run.
 */
export function createSimulatedSqlite(database: Database) {
  const statements = new Map<string, Statement>();
  const listeners = new Set<(sql: string) => void>();
  let isInTransaction = false;
  database.run(
    'PRAGMA journal_mode = MEMORY; PRAGMA locking_mode = EXCLUSIVE; PRAGMA synchronous = OFF',
  );

  function query(sql: string, parameters = []) {
    if (!statements.has(sql)) statements.set(sql, database.prepare(sql));
    const statement = statements.get(sql);
    const rows = [];
    statement.bind(parameters);
    while (statement.step()) rows.push(statement.getAsObject());
    statement.reset();
    return rows;
  }

  return {
    query,
    subscribe: (listener: (sql: string) => void) => listeners.add(listener),

    async execute(sql: string, parameters = []) {
      listeners.forEach(listener => listener(sql));
      // SQLite evaluates a pragma when it is prepared.
      if (sql.startsWith('PRAGMA')) statements.delete(sql);
      const rows = query(sql, convertParameters(sql, parameters));
      if (['BEGIN', 'COMMIT', 'ROLLBACK'].includes(sql)) isInTransaction = sql === 'BEGIN';
      return rows;
    },

    loseOpenTransaction() {
      if (isInTransaction) query('ROLLBACK');
      isInTransaction = false;
    },
  };
}
