import {MAX_OPERATION_DELAY_MS} from '../../../entities/sync-operation';
import type {SqlExecutor} from '../../../shared/db';
import {TRANSIENT_FAILURES} from '../model/retryPolicy';

interface QueueSummary {
  pendingCount: number;
  errorCount: number;
  missingCount: number;
  /** The device time at which the next operation can be sent, or null when none can. */
  nextReadyAt: number | null;
}

/** The operations of hidden reminders wait for access, and those of missing ones for an answer. */
const ACTIVE_OPERATIONS = `
  sync_operations CROSS JOIN reminders ON reminders.id = sync_operations.reminder_id
  WHERE is_accessible = 1 AND reminder_id NOT IN (SELECT reminder_id FROM sync_missing_reminders)`;

const IS_SENDABLE = "sync_state <> 'error' AND undo_expires_at IS NULL";

/** Takes the current time as its one parameter. */
const READY_AT = `
  CASE WHEN max(hold_until, retry_at) > CAST(? AS INTEGER) + ${MAX_OPERATION_DELAY_MS} THEN 0
  ELSE max(hold_until, retry_at) END`;

/** Returns the reminder ids of the operations that can be sent at `now`, in queue order. */
export async function listReadyReminderIds(executor: SqlExecutor, now: number): Promise<string[]> {
  const rows = await executor.query<{id: string}>(
    `SELECT reminder_id AS id FROM ${ACTIVE_OPERATIONS}
     AND ${IS_SENDABLE} AND ${READY_AT} <= CAST(? AS INTEGER) ORDER BY sync_operations.id`,
    [now, now],
  );
  return rows.map(({id}) => id);
}

export async function readQueueSummary(executor: SqlExecutor, now: number): Promise<QueueSummary> {
  // A tombstone has no badge, so its operation always counts as pending.
  const hasErrorBadge = "sync_state = 'error' AND state <> 'deleted'";
  const [summary] = await executor.query<QueueSummary>(
    `SELECT count(CASE WHEN NOT (${hasErrorBadge}) THEN 1 END) AS pendingCount,
            count(CASE WHEN ${hasErrorBadge} THEN 1 END) AS errorCount,
            min(CASE WHEN ${IS_SENDABLE} THEN ${READY_AT} END) AS nextReadyAt,
            (SELECT count(*) FROM sync_missing_reminders) AS missingCount
     FROM ${ACTIVE_OPERATIONS}`,
    [now],
  );
  return summary ?? {pendingCount: 0, errorCount: 0, missingCount: 0, nextReadyAt: null};
}

/**
 * Ends the backoff and the error state of the operations that can succeed unchanged: those that
 * timed out or met a server error, tombstones, which have no Retry button, and creates that a
 * project refused, once `defaultProjectId` is writable.
 */
export async function releaseFailedOperations(transaction: SqlExecutor, defaultProjectId: number) {
  const transientKinds = TRANSIENT_FAILURES.map(kind => `'${kind}'`).join(', ');
  const condition = `last_error IS NOT NULL AND (
    last_error IN (${transientKinds})
    OR (SELECT state FROM reminders WHERE reminders.id = reminder_id) = 'deleted'
    OR (op = 'create' AND last_error <> 'rejected' AND EXISTS (
      SELECT 1 FROM sync_projects WHERE id = ? AND is_archived = 0 AND is_read_only = 0)))`;
  const parameters = [defaultProjectId];
  const rows = await transaction.query(
    `SELECT 1 FROM sync_operations WHERE ${condition} LIMIT 1`,
    parameters,
  );
  if (rows.length === 0) return;
  await transaction.execute(
    `UPDATE sync_operations SET retry_at = 0 WHERE ${condition}`,
    parameters,
  );
  await transaction.execute(
    `UPDATE reminders SET sync_state = 'pending'
     WHERE id IN (SELECT reminder_id FROM sync_operations WHERE ${condition})`,
    parameters,
  );
}
