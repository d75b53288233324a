import {selectAttachments, type Attachment} from '../../../entities/attachment';
import {enqueueCreatedReminders} from '../../../entities/sync-operation';
import {
  buildPlaceholders,
  executeForIds,
  insertRows,
  MAX_SQL_PARAMETERS,
  type SqlExecutor,
} from '../../../shared/db';
import {splitIntoChunks} from '../../../shared/lib';

/** A linked reminder, without its content. */
export interface ReminderLink {
  id: string;
  remoteId: number;
  remoteCreatedAt: number;
  projectId: number | null;
  isAccessible: 0 | 1;
  isDeleted: 0 | 1;
}

export function listLinks(executor: SqlExecutor): Promise<ReminderLink[]> {
  return executor.query<ReminderLink>(
    `SELECT id, remote_id AS remoteId, remote_created_at AS remoteCreatedAt,
            project_id AS projectId, is_accessible AS isAccessible, state = 'deleted' AS isDeleted
     FROM reminders WHERE remote_id > 0 ORDER BY remote_id`,
  );
}

export async function countReminders(executor: SqlExecutor, condition: string): Promise<number> {
  const [row] = await executor.query<{count: number}>(
    `SELECT count(*) AS count FROM reminders WHERE ${condition}`,
  );
  return row?.count ?? 0;
}

export function countAccessibleLinks(executor: SqlExecutor): Promise<number> {
  return countReminders(executor, 'is_accessible = 1 AND remote_id > 0');
}

/** Hides the reminders until a pull sees their tasks again. Their rows and operations stay. */
export function markAccessLost(executor: SqlExecutor, ids: readonly string[]): Promise<void> {
  const sql = 'UPDATE reminders SET is_accessible = 0, project_id = NULL WHERE id';
  return executeForIds(executor, sql, ids);
}

/** Makes the reminders local again, and queues them as new tasks. A tombstone is purged. */
export async function unlinkReminders(
  transaction: SqlExecutor,
  ids: readonly string[],
  now: number,
): Promise<void> {
  await executeForIds(transaction, 'DELETE FROM sync_operations WHERE reminder_id', ids);
  await executeForIds(transaction, 'DELETE FROM sync_missing_reminders WHERE reminder_id', ids);
  await executeForIds(
    transaction,
    `UPDATE reminders SET remote_id = NULL, remote_created_at = NULL, remote_updated_at = NULL,
       project_id = NULL, base_snapshot = NULL, is_read_only = 0, is_accessible = 1 WHERE id`,
    ids,
  );
  await enqueueCreatedReminders(transaction, ids, now);
  await executeForIds(
    transaction,
    "DELETE FROM reminders WHERE state = 'deleted' AND undo_expires_at IS NULL AND id",
    ids,
  );
}

/** Deletes the rows, and returns the attachments whose files the caller deletes after the commit. */
export async function purgeReminders(transaction: SqlExecutor, ids: readonly string[]) {
  const attachments: Attachment[] = [];
  for (const chunk of splitIntoChunks(ids, MAX_SQL_PARAMETERS)) {
    const clause = `WHERE reminder_id IN (${buildPlaceholders(chunk.length)})`;
    attachments.push(...(await selectAttachments(transaction, clause, chunk)));
  }
  await executeForIds(transaction, 'DELETE FROM reminders WHERE id', ids);
  return attachments;
}

export async function listMissingReminderIds(executor: SqlExecutor): Promise<string[]> {
  const rows = await executor.query<{id: string}>(
    'SELECT reminder_id AS id FROM sync_missing_reminders',
  );
  return rows.map(({id}) => id);
}

export async function replaceMissingReminders(transaction: SqlExecutor, ids: readonly string[]) {
  await transaction.execute('DELETE FROM sync_missing_reminders');
  await insertRows(
    transaction,
    'sync_missing_reminders',
    ids.map(id => ({reminder_id: id})),
  );
}
