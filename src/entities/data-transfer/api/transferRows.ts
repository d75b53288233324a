import type {SqlExecutor} from '../../../shared/db';
import {splitIntoChunks} from '../../../shared/lib';
import type {SqlValue} from '../../../shared/platform';

/** The number of rows that a transfer reads, or writes, between two progress reports. */
export const TRANSFER_PAGE_SIZE = 1000;

export interface PagedQuery<Row> {
  table: string;
  condition: string;
  /** `clauses` is the SQL after `FROM table`. */
  select: (executor: SqlExecutor, clauses: string, parameters: SqlValue[]) => Promise<Row[]>;
}

export async function countRows(executor: SqlExecutor, table: string, condition = '1') {
  const [row] = await executor.query<{rowCount: number}>(
    `SELECT COUNT(*) AS rowCount FROM ${table} WHERE ${condition}`,
  );
  return row?.rowCount ?? 0;
}

export async function selectIds(executor: SqlExecutor, table: string): Promise<Set<string>> {
  const rows = await executor.query<{id: string}>(`SELECT id FROM ${table}`);
  return new Set(rows.map(({id}) => id));
}

/** Reads in insertion order, which breaks ties in the lists. `executor` must be a transaction. */
export async function forEachPage<Row extends {id: string}>(
  executor: SqlExecutor,
  query: PagedQuery<Row>,
  processPage: (rows: Row[]) => Promise<void> | void,
): Promise<void> {
  const {table, condition} = query;
  // Without NOT INDEXED, an index on `condition` would make each page sort the whole table.
  const clauses = `NOT INDEXED
    WHERE (${condition}) AND rowid > COALESCE((SELECT rowid FROM ${table} WHERE id = ?), 0)
    ORDER BY rowid LIMIT ${TRANSFER_PAGE_SIZE}`;
  let lastId = '';
  for (;;) {
    const rows = await query.select(executor, clauses, [lastId]);
    const lastRow = rows.at(-1);
    if (lastRow === undefined) return;
    await processPage(rows);
    lastId = lastRow.id;
  }
}

export async function insertInPages<Row>(
  rows: readonly Row[],
  insertPage: (page: Row[]) => Promise<void>,
  onProgress: (fraction: number) => void,
): Promise<void> {
  const pages = splitIntoChunks(rows, TRANSFER_PAGE_SIZE);
  for (const [pageIndex, page] of pages.entries()) {
    await insertPage(page);
    onProgress((pageIndex + 1) / pages.length);
  }
}

/** Reads in pages, so that no single result from the native driver is large. */
export async function selectAllRows<Row extends {id: string}>(
  transaction: SqlExecutor,
  table: string,
  select: PagedQuery<Row>['select'],
): Promise<Row[]> {
  const allRows: Row[] = [];
  await forEachPage(transaction, {table, condition: '1', select}, rows => {
    allRows.push(...rows);
  });
  return allRows;
}
