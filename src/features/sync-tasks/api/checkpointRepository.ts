import {insertRows, type SqlExecutor} from '../../../shared/db';

/** How far the pulls have come. Times are in server time. */
export interface SyncCheckpoint {
  baseUrl: string;
  /** The next pull lists the tasks updated at or after it. */
  cursor: number;
  fullPullAt: number;
  /** The server's task count minus the count of linked, accessible reminders, at `fullPullAt`. */
  countOffset: number;
}

/** Returns null until a first sync with `baseUrl` has completed. */
export async function readCheckpoint(
  executor: SqlExecutor,
  baseUrl: string,
): Promise<SyncCheckpoint | null> {
  const [checkpoint] = await executor.query<SyncCheckpoint>(
    `SELECT base_url AS baseUrl, cursor, full_pull_at AS fullPullAt, count_offset AS countOffset
     FROM sync_checkpoint WHERE base_url = ?`,
    [baseUrl],
  );
  return checkpoint ?? null;
}

export function deleteCheckpoint(executor: SqlExecutor): Promise<void> {
  // Without a condition SQLite writes even to an empty table, which fails on a full disk.
  return executor.execute('DELETE FROM sync_checkpoint WHERE base_url IS NOT NULL');
}

export async function writeCheckpoint(transaction: SqlExecutor, checkpoint: SyncCheckpoint) {
  const {baseUrl, cursor, fullPullAt, countOffset} = checkpoint;
  await deleteCheckpoint(transaction);
  await insertRows(transaction, 'sync_checkpoint', [
    {base_url: baseUrl, cursor, full_pull_at: fullPullAt, count_offset: countOffset},
  ]);
}

/** Makes the next pull list everything. */
export function expireFullPull(executor: SqlExecutor): Promise<void> {
  return executor.execute('UPDATE sync_checkpoint SET full_pull_at = 0');
}
