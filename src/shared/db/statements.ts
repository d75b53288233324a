import {splitIntoChunks} from '../lib';
import type {SqlRow} from '../platform';
import type {SqlExecutor} from './database';

/** The most parameters that one statement takes in SQLite 3.9. */
export const MAX_SQL_PARAMETERS = 999;

/** Returns "?, ?, ?" for a count of 3. */
export function buildPlaceholders(count: number): string {
  return Array<string>(count).fill('?').join(', ');
}

/** Inserts rows that all have the same columns, in as few statements as the parameter limit allows. */
export async function insertRows(
  executor: SqlExecutor,
  table: string,
  rows: readonly SqlRow[],
): Promise<void> {
  const [firstRow] = rows;
  if (!firstRow) return;
  const columns = Object.keys(firstRow);
  const rowPlaceholders = `(${buildPlaceholders(columns.length)})`;
  for (const chunk of splitIntoChunks(rows, Math.floor(MAX_SQL_PARAMETERS / columns.length))) {
    await executor.execute(
      `INSERT INTO ${table} (${columns.join(', ')})
       VALUES ${chunk.map(() => rowPlaceholders).join(', ')}`,
      chunk.flatMap(row => columns.map(column => row[column] ?? null)),
    );
  }
}

/** Runs `statement IN (ids)`, in as few statements as the parameter limit allows. */
export async function executeForIds(
  executor: SqlExecutor,
  statement: string,
  ids: readonly string[],
): Promise<void> {
  for (const chunk of splitIntoChunks(ids, MAX_SQL_PARAMETERS)) {
    await executor.execute(`${statement} IN (${buildPlaceholders(chunk.length)})`, chunk);
  }
}
